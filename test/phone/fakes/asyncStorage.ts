import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { phone } from '../phone';
import { failIfDiskFull } from './cache';

type Used = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>;

export function createAsyncStorage(): Used {
  const { records } = phone;
  return {
    async getAllKeys() {
      if (phone.recordsUnreadable) throw new Error('database is locked');
      return [...records.keys()];
    },
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, records.get(key) ?? null])),
    async setMany(entries) {
      failIfDiskFull();
      for (const [key, value] of Object.entries(entries)) records.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) records.delete(key);
    },
  };
}
