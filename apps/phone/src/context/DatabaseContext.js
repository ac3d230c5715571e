import { useQuery } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { connectDatabase } from '../database/connection.js';
import RecoveryScreen from '../screens/data/RecoveryScreen.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';

const [DatabaseContext, useDatabase] = createRequiredContext('DatabaseProvider');

/** Renders children once the database is open and migrated, or the recovery screen if it fails. */
function DatabaseProvider({ children }) {
  const { openDatabase } = useServices();
  const { data: connection, isFetching, refetch } = useQuery({
    queryKey: ['connection'],
    queryFn: () => connectDatabase(openDatabase),
    staleTime: Infinity,
    structuralSharing: false,
  });

  if (!connection) return null;
  return connection.kind === 'ready'
    ? <DatabaseContext value={connection.database}>{children}</DatabaseContext>
    : <RecoveryScreen failure={connection} isRetrying={isFetching} onRetry={() => refetch()} />;
}

DatabaseProvider.propTypes = { children: PropTypes.node.isRequired };

export { DatabaseProvider, useDatabase };
