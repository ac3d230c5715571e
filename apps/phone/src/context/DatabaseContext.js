import { useQuery } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { connectDatabase } from '../database/connection.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';

const [DatabaseContext, useDatabase] = createRequiredContext('DatabaseProvider');

/**
 * Renders children once the database is open and migrated, UpgradeComponent while stored sessions
 * are converted, or FallbackComponent after a failure.
 */
function DatabaseProvider({ UpgradeComponent, FallbackComponent, children }) {
  const { logError, openDatabase } = useServices();
  const [upgradePercent, setUpgradePercent] = useState(null);
  const { data: connection, isFetching, refetch } = useQuery({
    queryKey: ['connection'],
    async queryFn() {
      const onProgress = (fraction) => setUpgradePercent(Math.floor(fraction * 100));
      const result = await connectDatabase(openDatabase, onProgress);
      if (result.kind === 'failed') logError('database.connect', result.error);
      return result;
    },
    staleTime: Infinity,
    structuralSharing: false,
  });

  if (isFetching && upgradePercent !== null) {
    return <UpgradeComponent fraction={upgradePercent / 100} />;
  }
  if (!connection) return null;
  return connection.kind === 'ready'
    ? <DatabaseContext value={connection.database}>{children}</DatabaseContext>
    : <FallbackComponent failure={connection} isRetrying={isFetching} onRetry={() => refetch()} />;
}

DatabaseProvider.propTypes = {
  UpgradeComponent: PropTypes.elementType.isRequired,
  FallbackComponent: PropTypes.elementType.isRequired,
  children: PropTypes.node.isRequired,
};

export { DatabaseProvider, useDatabase };
