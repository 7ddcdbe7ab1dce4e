import * as Keychain from 'react-native-keychain';
import type { Secrets } from '../../interfaces/platform';

const service = 'field-capture.session';

export const secrets: Secrets = {
  async get() {
    const item = await Keychain.getGenericPassword({ service });
    return item ? item.password : null;
  },
  async set(secret) {
    const saved = await Keychain.setGenericPassword('session', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain refused the secret');
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
