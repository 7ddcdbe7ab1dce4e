import { randomUUID } from 'node:crypto';
import { readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { toDay } from '../../src/common/utils/days';
import { coalesce } from '../utils/coalesce';
import { systemClock } from '../utils/time';
import { inFolder, syncFolder, unlessMissing } from './durable';
import { openHistoryJournal, type HistoryJournal } from './historyJournal';
import { openJournal, type Journal } from './journal';
import { PartialFile } from './partialFile';

/** Holds the pages that are still arriving. Nothing in it has been acknowledged. */
export const PARTIAL_FOLDER = 'partial';

export type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

/** The bytes of a page that is still arriving. */
export interface PartialPage {
  add(chunk: Buffer): Promise<void>;
  /** Frees what it holds while it waits for another request. */
  suspend(): Promise<void>;
  /** All that was added. */
  read(): Promise<Buffer>;
  /** Returns the new file's name and hash once it is on disk. Only a PDF has a page count. */
  keep(pdfPageCount?: number): Promise<{ file: string; sha256: string }>;
  discard(): Promise<void>;
}

/** The bytes of pages, under names that are relative to the data folder's `pages`. */
export interface PageFiles {
  journal: Journal;
  history: HistoryJournal;
  begin(ref: string): PartialPage;
  /** Deletes what an earlier run left of its partial pages. */
  clearPartial(): Promise<void>;
  read(file: string): Promise<Buffer>;
  /** Nothing if the file is missing. */
  readSize(file: string): Promise<number | undefined>;
  /** Gives `file` the name `target` in one step, in place of any file of that name. */
  move(file: string, target: string): Promise<void>;
  remove(file: string): Promise<void>;
}

export function refOfFile(file: string): string {
  return path.posix.basename(file).replace(/\..*/, '');
}

/** A PDF's page count is in its name, so that it survives wherever the file does. */
export function chooseFileEnding(pdfPageCount: number | undefined): string {
  return pdfPageCount ? `${pdfPageCount}.pdf` : 'jpg';
}

/** Nothing if the file is a photo. */
export function readPdfPageCount(file: string): number | undefined {
  return Number(/\.(\d+)\.pdf$/.exec(file)?.[1]) || undefined;
}

export function isPageFileName(name: string): boolean {
  return /^\w+\.\w+\.(jpg|\d+\.pdf)$/.test(name);
}

/** Keeps a folder for each day. */
export function openPageFiles(root: string, clock = systemClock): PageFiles {
  const locate = (...names: string[]): string => path.join(root, ...names);
  const folderSyncs = new Map<string, () => Promise<void>>();

  async function move(file: string, target: string): Promise<void> {
    const folder = path.dirname(locate(target));
    await inFolder(folder, () => rename(locate(file), locate(target)));
    // The first sync of a folder also covers its own name, whoever made it.
    let sync = folderSyncs.get(folder);
    if (!sync) {
      await syncFolder(root);
      sync = folderSyncs.get(folder) ?? coalesce(() => syncFolder(folder));
      folderSyncs.set(folder, sync);
    }
    await sync();
  }

  return {
    move,
    journal: openJournal(root, clock),
    history: openHistoryJournal(root),
    read: (file) => readFile(locate(file)),
    readSize: async (file) => (await unlessMissing(stat(locate(file))))?.size,
    remove: (file) => rm(locate(file), { force: true }),
    clearPartial: () => rm(locate(PARTIAL_FOLDER), { recursive: true, force: true }),

    begin(ref) {
      // A repeat gets a file of its own, so that it cannot damage the one already acknowledged.
      const name = `${ref}.${randomUUID().slice(-12)}`;
      const partialName = `${PARTIAL_FOLDER}/${name}.part`;
      const partial = new PartialFile(locate(partialName));
      return {
        add: (chunk) => partial.add(chunk),
        suspend: () => partial.close({ sync: false }),
        discard: () => partial.discard(),
        read: () => partial.close({ sync: false }).then(() => readFile(partial.location)),
        async keep(pdfPageCount) {
          await partial.close({ sync: true });
          const file = `${toDay(clock.now())}/${name}.${chooseFileEnding(pdfPageCount)}`;
          await move(partialName, file);
          return { file, sha256: partial.sha256() };
        },
      };
    },
  };
}
