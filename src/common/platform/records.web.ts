import { database, write } from './database.web';
import type { Records } from './types';

// async-storage's web build reports success before the disk has the data, so it is not used here.
export function createRecords(): Records {
  return {
    getAllKeys: async () => (await database()).getAllKeys('records'),
    async getMany(keys) {
      const { store } = (await database()).transaction('records');
      const values = await Promise.all(keys.map((key) => store.get(key)));
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) =>
      write('records', (store) =>
        Promise.all(Object.entries(entries).map(([key, value]) => store.put(value, key))),
      ),
    removeMany: (keys) =>
      write('records', (store) => Promise.all(keys.map((key) => store.delete(key)))),
  };
}
