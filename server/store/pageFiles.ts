import { randomBytes } from 'node:crypto';
import { open, readdir, readFile, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { dayOf } from '../../src/common/capture/days';
import { coalesce } from '../coalesce';
import type { Clock } from '../time';
import { makeFolder, PRIVATE_FILE, syncFolder } from './durable';

export type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

/** The bytes of pages, under names that are relative to the data folder's `pages`. */
export interface PageFiles {
  /** Returns the new file's name once it is on disk. If `chunks` throws, nothing is left. */
  write(ref: string, chunks: Chunks): Promise<string>;
  read(file: string): Promise<Buffer>;
  remove(file: string): Promise<void>;
  /** The files of the last so many days on which any page arrived. */
  recent(days: number): AsyncIterable<{ ref: string; file: string }>;
}

/** A usual page goes to disk in one write, and 200 large ones at once still fit in memory. */
const WRITE_BUFFER_BYTES = 256 * 1024;

async function copyInto(handle: FileHandle, chunks: Chunks): Promise<void> {
  let held: Buffer[] = [];
  let heldBytes = 0;
  const flush = async (): Promise<void> => {
    const { bytesWritten } = await handle.writev(held);
    if (bytesWritten < heldBytes) throw new Error('The disk is full');
    held = [];
    heldBytes = 0;
  };
  for await (const chunk of chunks) {
    held.push(chunk);
    heldBytes += chunk.length;
    if (heldBytes >= WRITE_BUFFER_BYTES) await flush();
  }
  if (heldBytes > 0) await flush();
  await handle.datasync();
}

/** Keeps a folder for each day. A file counts only once the database names it. */
export function pageFilesIn(root: string, clock: Clock): PageFiles {
  let current: { day: string; sync: () => Promise<void> } | undefined;

  async function todaysFolder(): Promise<NonNullable<typeof current>> {
    const day = dayOf(clock.now());
    if (current?.day === day) return current;
    await makeFolder(path.join(root, day));
    await syncFolder(root);
    if (current?.day !== day) {
      current = { day, sync: coalesce(() => syncFolder(path.join(root, day))) };
    }
    return current;
  }

  const remove = (file: string): Promise<void> => rm(path.join(root, file), { force: true });

  return {
    remove,
    read: (file) => readFile(path.join(root, file)),

    async write(ref, chunks) {
      const { day, sync } = await todaysFolder();
      // A repeat gets a file of its own, so that it cannot damage the one already acknowledged.
      const file = `${day}/${ref}.${randomBytes(6).toString('hex')}.jpg`;
      const handle = await open(path.join(root, file), 'wx', PRIVATE_FILE);
      try {
        await copyInto(handle, chunks);
        await Promise.all([handle.close(), sync()]);
        return file;
      } catch (error) {
        await handle.close();
        await remove(file);
        throw error;
      }
    },

    async *recent(days) {
      const folders = (await readdir(root)).filter((name) => /^\d{4}-\d\d-\d\d$/.test(name));
      for (const day of folders.sort().slice(-days)) {
        for (const name of await readdir(path.join(root, day))) {
          const ref = /^(\w+)\.\w+\.jpg$/.exec(name)?.[1];
          if (ref) yield { ref, file: `${day}/${name}` };
        }
      }
    },
  };
}
