const KEY_PREFIX = 'phone.';

/** A stand-in for AsyncStorage. */
export const keyValueStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};

/** A stand-in for the keychain. */
export const tokenStore = {
  getCredentials: async () => JSON.parse(await keyValueStore.getItem('keychain')),
  setCredentials: (credentials) => keyValueStore.setItem('keychain', JSON.stringify(credentials)),
};

export function clearAppValues() {
  Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .forEach((key) => localStorage.removeItem(key));
}
