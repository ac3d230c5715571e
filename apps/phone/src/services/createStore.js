/** Returns a store with the getState and subscribe that useSyncExternalStore takes. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
