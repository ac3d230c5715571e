import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { DatabaseProvider } from '../context/DatabaseContext.js';
import { EntitlementProvider } from '../context/EntitlementContext.js';
import { ProfileFilterProvider } from '../context/ProfileFilterContext.js';
import { SyncProvider } from '../context/SyncContext.js';
import { ToastProvider } from '../context/ToastContext.js';
import CrashScreen from '../screens/CrashScreen.js';
import DatabaseUpgradeScreen from '../screens/data/DatabaseUpgradeScreen.js';
import RecoveryScreen from '../screens/data/RecoveryScreen.js';
import DataTaskProvider from './DataTaskProvider.js';
import DisplayProviders from './DisplayProviders.js';
import QueryProvider from './QueryProvider.js';

/** The data providers are inside the error boundary, so that a retry remounts them. */
export default function AppProviders({ services, children }) {
  return (
    <DisplayProviders services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => services.logError('render', error)}>
        <ToastProvider>
          <QueryProvider>
            <EntitlementProvider>
              <DatabaseProvider
                UpgradeComponent={DatabaseUpgradeScreen}
                FallbackComponent={RecoveryScreen}
              >
                <SyncProvider>
                  <ProfileFilterProvider>
                    <DataTaskProvider>{children}</DataTaskProvider>
                  </ProfileFilterProvider>
                </SyncProvider>
              </DatabaseProvider>
            </EntitlementProvider>
          </QueryProvider>
        </ToastProvider>
      </ErrorBoundary>
    </DisplayProviders>
  );
}

AppProviders.propTypes = {
  services: PropTypes.shape({ logError: PropTypes.func.isRequired }).isRequired,
  children: PropTypes.node.isRequired,
};
