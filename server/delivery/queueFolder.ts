import { access, constants, mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Config, IndexFormat } from '../config/schema';
import type { DataFolder } from '../dataFolder';
import { AdminError, codeOf } from '../errors';
import {
  makeFolder,
  PRIVATE_FOLDER,
  syncFolder,
  unlessMissing,
  writeSynced,
} from '../store/durable';

/** Delivered files are readable by all, so the queue folder's permissions control access. */
const DELIVERED_FILE = 0o644;
/** The importer joins the server's group, to read files and to take them away. */
const OWN_QUEUE_FOLDER = 0o770;
const STAGED_SUFFIX = '.part';
const TIMES = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

export interface Queue {
  id: string;
  folder: string;
  /** The folder is the default one, in the data folder. */
  isOwn: boolean;
  format: IndexFormat;
}

interface DocumentFiles {
  pdf: AsyncIterable<Buffer>;
  index: string;
  /** Delivers them even to a folder that still holds them. */
  evenIfPresent: boolean;
}

export function queueOf(data: DataFolder, config: Config, id: string): Queue | undefined {
  const queue = config.queues[id];
  if (!queue) return undefined;
  const folder = path.resolve(data.root, queue.folder ?? path.join(data.queues, id));
  return { id, folder, isOwn: queue.folder === undefined, format: queue.index };
}

/** A folder that the administrator named is never created: it may be a share that is not mounted. */
export async function openQueue({ folder, isOwn }: Queue): Promise<void> {
  if (isOwn) await makeFolder(folder, OWN_QUEUE_FOLDER);
  await access(`${folder}${path.sep}.`, constants.W_OK).catch((error: unknown) => {
    const state = codeOf(error) === 'ENOENT' ? 'is missing' : 'cannot be written to';
    throw new Error(`the folder ${folder} ${state} (${codeOf(error)})`);
  });
}

/** A document that is sent again after a restore differs from the first only in its times. */
async function isPresent(
  queue: Queue,
  id: string,
  index: string,
  stagedPdf: string,
): Promise<boolean> {
  const present = (extension: string): string => path.join(queue.folder, `${id}.${extension}`);
  const presentIndex = await unlessMissing(readFile(present(queue.format), 'utf8'));
  if (presentIndex?.replace(TIMES, '') !== index.replace(TIMES, '')) return false;
  return (await unlessMissing(stat(present('pdf'))))?.size === (await stat(stagedPdf)).size;
}

/**
 * Writes a document's files to a hidden folder of their own within the queue's, which is sure to
 * be on the same volume. Returns that folder, which is empty if the queue's already holds them.
 */
export async function stage(queue: Queue, id: string, files: DocumentFiles): Promise<string> {
  const staging = path.join(queue.folder, `.staging-${id}`);
  const staged = (extension: string): string =>
    path.join(staging, `${id}.${extension}${STAGED_SUFFIX}`);
  await removeStaging(staging);
  await mkdir(staging, { mode: PRIVATE_FOLDER });
  try {
    await writeSynced(staged('pdf'), files.pdf, DELIVERED_FILE);
    if (!files.evenIfPresent && (await isPresent(queue, id, files.index, staged('pdf')))) {
      await rm(staged('pdf'));
    } else {
      await writeSynced(staged(queue.format), files.index, DELIVERED_FILE);
    }
    await Promise.all([syncFolder(staging), syncFolder(queue.folder)]);
    return staging;
  } catch (error) {
    await removeStaging(staging);
    throw error;
  }
}

/**
 * The queue may have been given another folder since the files were staged. They are finished
 * where they lie, since the importer there may already have one of them.
 */
export async function findStaging(queue: Queue, stagedIn: string): Promise<string> {
  const here = path.join(queue.folder, path.basename(stagedIn));
  return (await unlessMissing(stat(here))) ? here : path.resolve(queue.folder, stagedIn);
}

/**
 * Renames whatever is still staged, the index last. A file that is gone was renamed before a
 * crash. If their folder is gone too, this is not the volume on which they were staged.
 */
export async function moveStaged(staging: string): Promise<void> {
  const folder = path.dirname(staging);
  const found = await unlessMissing(readdir(staging));
  if (!found) {
    throw new AdminError(
      `${staging} is missing. Mount its volume again or, if the importer does not have the document, redeliver it`,
    );
  }
  const isPdf = (file: string): number => Number(file.endsWith(`.pdf${STAGED_SUFFIX}`));
  const staged = found.filter((file) => file.endsWith(STAGED_SUFFIX));
  for (const file of staged.sort((a, b) => isPdf(b) - isPdf(a))) {
    await rename(path.join(staging, file), path.join(folder, path.basename(file, STAGED_SUFFIX)));
    await Promise.all([syncFolder(folder), syncFolder(staging)]);
  }
}

export function removeStaging(staging: string): Promise<void> {
  return rm(staging, { recursive: true, force: true });
}
