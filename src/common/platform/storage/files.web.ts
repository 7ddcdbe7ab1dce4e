import { database, write } from './database.web';
import { getBlob, lendBlob } from '../pictures/pictures.web';
import { isPdfFile } from '../../utils/pdfFile';
import type { Picture } from '../../interfaces/pictures';
import type { Files } from '../../interfaces/platform';

const MAX_THUMBNAIL_BYTES = 32_000;

export function createFiles(): Files {
  // A new thumbnail is shown as soon as it is stored, so it loads while it is being written.
  // The element keeps the loaded picture in the browser's memory.
  let ready: { name: string; picture: Picture; image: HTMLImageElement } | undefined;

  function take(name: string | undefined): Picture | undefined {
    if (!ready || ready.name !== name) return undefined;
    const { picture } = ready;
    ready = undefined;
    return picture;
  }

  function preload(name: string, blob: Blob): void {
    take(ready?.name)?.release();
    const picture = lendBlob(blob);
    ready = { name, picture, image: Object.assign(new Image(), { src: picture.uri }) };
  }

  return {
    async keep(file, name) {
      const blob = await getBlob(file);
      if (blob.size <= MAX_THUMBNAIL_BYTES && !isPdfFile(name)) preload(name, blob);
      const bytes = await blob.arrayBuffer();
      await write('files', (store) => store.put(bytes, name));
    },
    async open(name) {
      const preloaded = take(name);
      if (preloaded) return preloaded;
      const bytes = await (await database()).get('files', name);
      const type = isPdfFile(name) ? 'application/pdf' : 'image/jpeg';
      return bytes ? lendBlob(new Blob([bytes], { type })) : null;
    },
    size: async (name) => (await (await database()).get('files', name))?.byteLength ?? null,
    list: async () => (await database()).getAllKeys('files'),
    remove(name) {
      take(name)?.release();
      return write('files', (store) => store.delete(name));
    },
  };
}
