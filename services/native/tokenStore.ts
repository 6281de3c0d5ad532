import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../system';

const KEYCHAIN_ITEM = { service: 'app.sidestage.session' };

export function createTokenStore(): TokenStore {
  // Undefined until the first read. The Android keystore is too slow to read for every request.
  let cachedToken: string | null | undefined;

  return {
    async getToken() {
      if (cachedToken !== undefined) {
        return cachedToken;
      }
      const credentials = await getGenericPassword(KEYCHAIN_ITEM);
      return cacheFirstRead(credentials ? credentials.password : null);
    },
    async setToken(token) {
      await setGenericPassword('session', token, {
        ...KEYCHAIN_ITEM,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      cachedToken = token;
    },
    async clearToken() {
      cachedToken = null;
      await resetGenericPassword(KEYCHAIN_ITEM);
    },
  };

  /** A token that was set or cleared during the read takes precedence over `storedToken`. */
  function cacheFirstRead(storedToken: string | null): string | null {
    if (cachedToken === undefined) {
      cachedToken = storedToken;
    }
    return cachedToken;
  }
}
