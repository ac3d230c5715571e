import { useQuery } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { connectDatabase } from '../database/connection.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';

const [DatabaseContext, useDatabase] = createRequiredContext('DatabaseProvider');

/** Renders children once the database is open and migrated, or FallbackComponent if it fails. */
function DatabaseProvider({ FallbackComponent, children }) {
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
    : <FallbackComponent failure={connection} isRetrying={isFetching} onRetry={() => refetch()} />;
}

DatabaseProvider.propTypes = {
  FallbackComponent: PropTypes.elementType.isRequired,
  children: PropTypes.node.isRequired,
};

export { DatabaseProvider, useDatabase };
