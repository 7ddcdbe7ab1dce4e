import { database, write } from './database.web';
import { blobOf, lendBlob } from './pictures.web';
import type { Files } from './types';

/** A page and its thumbnail. */
const FILES_AT_HAND = 2;

export function createFiles(): Files {
  // What was just stored is shown next, and reading it back would cost a frame or two.
  let atHand: { name: string; blob: Blob }[] = [];
  return {
    async keep(jpeg, name) {
      const blob = await blobOf(jpeg);
      const bytes = await blob.arrayBuffer();
      await write('files', (store) => store.put(bytes, name));
      atHand = [{ name, blob }, ...atHand].slice(0, FILES_AT_HAND);
    },
    async open(name) {
      const known = atHand.find((file) => file.name === name);
      if (known) return lendBlob(known.blob);
      const bytes = await (await database()).get('files', name);
      return bytes ? lendBlob(new Blob([bytes], { type: 'image/jpeg' })) : null;
    },
    exists: async (name) => (await (await database()).count('files', name)) > 0,
    list: async () => (await database()).getAllKeys('files'),
    remove(name) {
      atHand = atHand.filter((file) => file.name !== name);
      return write('files', (store) => store.delete(name));
    },
  };
}
