import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../services/phone';

const ACCOUNT = 'kunang';

/** A keychain service holds one secret and may have any name, so each key is a service. */
export const keychain: KeyValueStore = {
  async getItem(service) {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async setItem(service, value) {
    const saved = await setGenericPassword(ACCOUNT, value, {
      service,
      // A token can be refreshed while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not save the item');
    }
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
};
