import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppBackground from '../components/common/AppBackground.js';
import { i18n } from '../locales/index.js';
import CrashScreen from '../screens/CrashScreen.js';
import { DatabaseProvider } from './DatabaseContext.js';
import { EntitlementProvider } from './EntitlementContext.js';
import { ProfileFilterProvider } from './ProfileFilterContext.js';
import QueryProvider from './QueryProvider.js';
import { ServicesProvider } from './ServicesContext.js';
import { SettingsProvider } from './SettingsContext.js';
import { SyncProvider } from './SyncContext.js';
import { ThemeProvider } from './ThemeContext.js';
import { ToastProvider } from './ToastContext.js';

/** The data providers sit inside the error boundary, so that a retry starts them afresh. */
export default function AppProviders({ services, children }) {
  const dataProviders = (
    <QueryProvider>
      <EntitlementProvider>
        <DatabaseProvider>
          <SyncProvider>
            <ProfileFilterProvider>{children}</ProfileFilterProvider>
          </SyncProvider>
        </DatabaseProvider>
      </EntitlementProvider>
    </QueryProvider>
  );

  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <SettingsProvider>
          <ThemeProvider>
            <AppBackground>
              <SafeAreaProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <ToastProvider>{dataProviders}</ToastProvider>
                </ErrorBoundary>
              </SafeAreaProvider>
            </AppBackground>
          </ThemeProvider>
        </SettingsProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}

AppProviders.propTypes = {
  services: PropTypes.shape({}).isRequired,
  children: PropTypes.node.isRequired,
};
