import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Queries read the device, so they never wait for a network, and a failure shows at once. */
const DEFAULT_OPTIONS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

export default function QueryProvider({ children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

QueryProvider.propTypes = { children: PropTypes.node.isRequired };
