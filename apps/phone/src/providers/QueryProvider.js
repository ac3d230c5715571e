import {
  focusManager, MutationCache, QueryCache, QueryClient, QueryClientProvider,
} from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext.js';
import { DATABASE_QUERY_KEY } from '../hooks/useDatabaseQuery.js';

/** Most queries read the device, so by default they neither wait for a network nor retry. */
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

/** Returns the constant that names a query. Later items of queryKey can hold a player's name. */
function getQueryName(queryKey) {
  return queryKey.find((item) => !DATABASE_QUERY_KEY.includes(item));
}

function createQueryClient(logError) {
  return new QueryClient({
    defaultOptions: DEFAULT_OPTIONS,
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logError(`query.${getQueryName(queryKey)}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError('mutation', error) }),
  });
}

export default function QueryProvider({ children }) {
  const { logError } = useServices();
  const [queryClient] = useState(() => createQueryClient(logError));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

QueryProvider.propTypes = { children: PropTypes.node.isRequired };
