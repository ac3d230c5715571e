import { createContext, useContext, useSyncExternalStore } from 'react';

export const DevicesContext = createContext(null);

export function useDevices() {
  return useContext(DevicesContext);
}

export function useStoreValues(store) {
  return useSyncExternalStore(store.subscribe, store.getState);
}
