import { database, write } from './database.web';
import type { Records } from '../../interfaces/platform';

async function getMany(keys: string[]): ReturnType<Records['getMany']> {
  if (keys.length === 0) return {};
  const { store } = (await database()).transaction('records');
  const sorted = [...keys].sort();
  const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const inRange = await store.getAllKeys(range, keys.length + 1);
  // Launch asks for runs of neighbours, and one request for a run costs far less than one for each.
  const [read, values] =
    inRange.length <= keys.length
      ? [inRange, await store.getAll(range)]
      : [keys, await Promise.all(keys.map((key) => store.get(key)))];
  const found = new Map(read.map((key, index) => [key, values[index]]));
  return Object.fromEntries(keys.map((key) => [key, found.get(key) ?? null]));
}

// async-storage's web build reports success before the disk has the data, so it is not used here.
export function createRecords(): Records {
  return {
    getAllKeys: async () => (await database()).getAllKeys('records'),
    getMany,
    setMany: (entries) =>
      write('records', (store) =>
        Promise.all(Object.entries(entries).map(([key, value]) => store.put(value, key))),
      ),
    removeMany: (keys) =>
      write('records', (store) => Promise.all(keys.map((key) => store.delete(key)))),
  };
}
