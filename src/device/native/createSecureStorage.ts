import type * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../storage';

/** Each key is one keychain service. */
export function createSecureStorage(keychain: typeof Keychain): SecureStorage {
  return {
    async getItem(key) {
      const credentials = await keychain.getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const result = await keychain.setGenericPassword(key, value, {
        service: key,
        // Both options keep the item readable while the device is locked.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`keychain write failed: key=${key}`);
      }
    },
    async removeItem(key) {
      await keychain.resetGenericPassword({ service: key });
    },
  };
}
