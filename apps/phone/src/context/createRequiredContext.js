import { createContext, useContext } from 'react';

/** Returns `[Context, useContextValue]`. The hook throws when called outside providerName. */
export function createRequiredContext(providerName) {
  const Context = createContext(null);

  function useContextValue() {
    const value = useContext(Context);
    if (value === null) throw new Error(`The calling component must be inside ${providerName}`);
    return value;
  }

  return [Context, useContextValue];
}
