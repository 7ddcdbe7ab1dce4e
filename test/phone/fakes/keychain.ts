import type * as Keychain from 'react-native-keychain';
import { phone } from '../phone';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' as Keychain.STORAGE_TYPE };
const storage = STORAGE_TYPE.AES_GCM_NO_AUTH;

export const setGenericPassword: typeof Keychain.setGenericPassword = async (
  username,
  password,
  { service = '' } = {},
) => {
  if (!username || !password) throw new Error('you passed empty or null username/password');
  phone.keychain.set(service, password);
  return { service, storage };
};

export const getGenericPassword: typeof Keychain.getGenericPassword = async (options) => {
  const service = options?.service ?? '';
  const password = phone.keychain.get(service);
  return password === undefined ? false : { service, storage, username: 'session', password };
};

export const resetGenericPassword: typeof Keychain.resetGenericPassword = async (options) => {
  phone.keychain.delete(options?.service ?? '');
  return true;
};
