import { useQuery } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { createContext, useContext } from 'react';
import { connectDatabase } from '../database/connection.js';
import { useServices } from './ServicesContext.js';

const DatabaseContext = createContext(null);

/** Renders children once the database is open and migrated. */
export function DatabaseProvider({ children }) {
  const { openDatabase } = useServices();
  const { data: connection } = useQuery({
    queryKey: ['connection'],
    queryFn: () => connectDatabase(openDatabase),
    staleTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
  });

  if (!connection) return null;
  if (connection.kind !== 'ready') throw new Error(connection.reason ?? connection.kind);
  return (
    <DatabaseContext.Provider value={connection.database}>{children}</DatabaseContext.Provider>
  );
}

DatabaseProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

export function useDatabase() {
  return useContext(DatabaseContext);
}
