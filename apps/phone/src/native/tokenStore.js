import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'com.tinless.app.entitlement';

/** Keeps the anonymous user's `{ anonymousUserId, token }` in the platform keychain. */
export const tokenStore = {
  async getCredentials() {
    const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return entry ? { anonymousUserId: entry.username, token: entry.password } : null;
  },

  async setCredentials({ anonymousUserId, token }) {
    await setGenericPassword(anonymousUserId, token, {
      service: KEYCHAIN_SERVICE,
      // A watch transfer can launch the app while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
