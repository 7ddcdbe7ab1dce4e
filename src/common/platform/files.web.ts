import { database, write } from './database.web';
import { blobOf, lendBlob } from './pictures.web';
import type { Files } from './types';

export function createFiles(): Files {
  return {
    async keep(jpeg, name) {
      const bytes = await (await blobOf(jpeg)).arrayBuffer();
      await write('files', (store) => store.put(bytes, name));
    },
    async open(name) {
      const bytes = await (await database()).get('files', name);
      return bytes ? lendBlob(new Blob([bytes], { type: 'image/jpeg' })) : null;
    },
    exists: async (name) => (await (await database()).count('files', name)) > 0,
    list: async () => (await database()).getAllKeys('files'),
    remove: (name) => write('files', (store) => store.delete(name)),
  };
}
