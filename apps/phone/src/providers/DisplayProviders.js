import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppBackground from '../components/common/AppBackground.js';
import { ServicesProvider } from '../context/ServicesContext.js';
import { SettingsProvider } from '../context/SettingsContext.js';
import { ThemeProvider } from '../context/ThemeContext.js';
import { i18n } from '../locales/index.js';
import { setLocale } from '../utils/locale.js';

/** Provides the services, locale, settings, theme and safe area that the design system reads. */
export default function DisplayProviders({ services, children }) {
  // An effect would run after the children's first render.
  useMemo(() => setLocale(services.locale), [services.locale]);
  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <SettingsProvider>
          <ThemeProvider>
            <AppBackground>
              <SafeAreaProvider>{children}</SafeAreaProvider>
            </AppBackground>
          </ThemeProvider>
        </SettingsProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}

DisplayProviders.propTypes = {
  services: PropTypes.shape({ locale: PropTypes.shape({}).isRequired }).isRequired,
  children: PropTypes.node.isRequired,
};
