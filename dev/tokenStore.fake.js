/** An in-memory stand-in for the keychain. */
export function createFakeTokenStore(initialCredentials = null) {
  let storedCredentials = initialCredentials;
  return {
    getCredentials: async () => storedCredentials,
    async setCredentials(credentials) {
      storedCredentials = credentials;
    },
  };
}
