import { hash } from 'node:crypto';
import type { JournalEntry } from '../store/journal';
import { chooseFileEnding, type PageFiles } from '../store/pageFiles';

/** What the `pages` folder would hold. A test may change it, to damage or restore the server. */
export interface PagesFolder {
  files: Map<string, Buffer>;
  journal: JournalEntry[];
  history: string[];
}

export function pageFilesInMemory(folder: PagesFolder): PageFiles {
  let written = 0;

  async function read(file: string): Promise<Buffer> {
    const bytes = folder.files.get(file);
    if (bytes) return bytes;
    throw Object.assign(new Error(`There is no page file ${file}`), { code: 'ENOENT' });
  }

  return {
    read,
    journal: {
      append: async (entries) => void folder.journal.push(...entries),
      async *entries() {
        yield* folder.journal;
      },
    },
    history: {
      create: async () => undefined,
      readLength: () => folder.history.length,
      append: (entries) => void folder.history.push(...entries),
      async *read(from) {
        for (const entry of folder.history.slice(from)) yield JSON.parse(entry);
      },
    },
    begin(ref) {
      const chunks: Buffer[] = [];
      return {
        add: async (chunk) => void chunks.push(chunk),
        suspend: async () => undefined,
        discard: async () => void chunks.splice(0),
        read: async () => Buffer.concat(chunks),
        async keep(pdfPageCount) {
          const file = `${ref}.${++written}.${chooseFileEnding(pdfPageCount)}`;
          const bytes = Buffer.concat(chunks);
          folder.files.set(file, bytes);
          return { file, sha256: hash('sha256', bytes) };
        },
      };
    },
    clearPartial: async () => undefined,
    readSize: async (file) => folder.files.get(file)?.length,
    async move(file, target) {
      folder.files.set(target, await read(file));
      folder.files.delete(file);
    },
    remove: async (file) => void folder.files.delete(file),
  };
}
