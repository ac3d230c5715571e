/** Returns an object of values that React's useSyncExternalStore can follow. */
export function createStore(initialValues) {
  const listeners = new Set();
  let values = initialValues;

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getValues: () => values,
    subscribe,
    updateValues(changes) {
      values = { ...values, ...changes };
      listeners.forEach((listener) => listener(changes));
    },
    /** Calls listener with the value of name, now and after each update of it. */
    observeValue(name, listener) {
      listener(values[name]);
      subscribe((changes) => name in changes && listener(values[name]));
    },
  };
}
