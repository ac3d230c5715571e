import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import CrashScreen from '../screens/CrashScreen.js';
import RecoveryScreen from '../screens/data/RecoveryScreen.js';
import { DatabaseProvider } from '../context/DatabaseContext.js';
import DisplayProviders from './DisplayProviders.js';
import { EntitlementProvider } from '../context/EntitlementContext.js';
import { ProfileFilterProvider } from '../context/ProfileFilterContext.js';
import QueryProvider from './QueryProvider.js';
import { SyncProvider } from '../context/SyncContext.js';
import { ToastProvider } from '../context/ToastContext.js';

/** The data providers are inside the error boundary, so that a retry remounts them. */
export default function AppProviders({ services, children }) {
  return (
    <DisplayProviders services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => services.logError('render', error)}>
        <ToastProvider>
          <QueryProvider>
            <EntitlementProvider>
              <DatabaseProvider FallbackComponent={RecoveryScreen}>
                <SyncProvider>
                  <ProfileFilterProvider>{children}</ProfileFilterProvider>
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
