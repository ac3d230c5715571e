import PropTypes from 'prop-types';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppBackground from './src/components/common/AppBackground.js';
import { ServicesProvider } from './src/context/ServicesContext.js';
import { SettingsProvider } from './src/context/SettingsContext.js';
import { ThemeProvider } from './src/context/ThemeContext.js';
import { i18n } from './src/locales/index.js';
import PrivacyScreen from './src/screens/pro/PrivacyScreen.js';

/** The privacy policy, as Health Connect opens it. It runs beside App, so it opens no data. */
export default function PrivacyApp({ services }) {
  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <SettingsProvider>
          <ThemeProvider>
            <AppBackground>
              <SafeAreaProvider>
                <PrivacyScreen />
              </SafeAreaProvider>
            </AppBackground>
          </ThemeProvider>
        </SettingsProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}

PrivacyApp.propTypes = { services: PropTypes.shape({}).isRequired };
