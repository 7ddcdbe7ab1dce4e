import { chmod, mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { INDEX_FORMATS } from '../config/schema';
import { AdminError } from '../errors';
import { PRIVATE_FOLDER, syncFolder, unlessMissing, writeSynced } from '../store/durable';
import type { DeliveryName } from './fileNames';
import type { Queue } from './queues';

/** Delivered files are readable by all, so the queue folder's permissions control access. */
const DELIVERED_FILE = 0o644;
const STAGED_SUFFIX = '.part';
/** Staged beside the files, so that they go where they were meant to if the settings change. */
const SUBFOLDERS_FILE = 'subfolders';
const TIMES = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

interface DocumentFiles {
  name: DeliveryName;
  /** Every index holds it, so it tells this document's files from another's. */
  requestId: string;
  pdf: AsyncIterable<Buffer>;
  /** Undefined if the queue has no index. */
  index: string | undefined;
  /** Delivers them even to a folder that still holds them. */
  evenIfPresent: boolean;
}

function deliveredPath(queue: Queue, name: DeliveryName, extension: string): string {
  return path.join(queue.folder, ...name.subfolders, `${name.stem}.${extension}`);
}

/**
 * The index that the folder already holds under this name. Throws if one is another document's,
 * whose lost id of release 1.0 this one has named. That may be in a format that the queue has left.
 */
async function findOwnIndex(
  queue: Queue,
  { name, requestId }: DocumentFiles,
): Promise<string | undefined> {
  let own: string | undefined;
  for (const format of INDEX_FORMATS) {
    const file = deliveredPath(queue, name, format);
    const index = await unlessMissing(readFile(file, 'utf8'));
    if (index?.includes('clientRequestId') && !index.toLowerCase().includes(requestId)) {
      throw new AdminError(
        `${file} belongs to another document with this id. Move it and its PDF out of the folder`,
      );
    }
    if (format === queue.format) own = index;
  }
  return own;
}

/** A document that is sent again after a restore differs from the first only in its times. */
async function isPresent(queue: Queue, files: DocumentFiles, stagedPdf: string): Promise<boolean> {
  const presentIndex = await findOwnIndex(queue, files);
  if (presentIndex?.replace(TIMES, '') !== files.index?.replace(TIMES, '')) return false;
  const presentPdf = await unlessMissing(stat(deliveredPath(queue, files.name, 'pdf')));
  return presentPdf?.size === (await stat(stagedPdf)).size;
}

/**
 * Writes a document's files to a hidden folder of their own within the queue's, which is sure to
 * be on the same volume. Returns that folder, which is empty if the queue's already holds them.
 */
export async function stage(queue: Queue, id: string, files: DocumentFiles): Promise<string> {
  const staging = path.join(queue.folder, `.staging-${id}`);
  const staged = (extension: string): string =>
    path.join(staging, `${files.name.stem}.${extension}${STAGED_SUFFIX}`);
  await removeStaging(staging);
  await mkdir(staging, { mode: PRIVATE_FOLDER });
  try {
    await writeSynced(staged('pdf'), files.pdf, DELIVERED_FILE);
    if ((await isPresent(queue, files, staged('pdf'))) && !files.evenIfPresent) {
      await rm(staged('pdf'));
    } else if (files.index !== undefined) {
      await writeSynced(staged(queue.format), files.index, DELIVERED_FILE);
    }
    const subfolders = files.name.subfolders.join('/');
    if (subfolders)
      await writeSynced(path.join(staging, SUBFOLDERS_FILE), subfolders, DELIVERED_FILE);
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

/** Each gets the permissions of the folder above it, so that the importer can take files from it. */
async function makeSubfolders(staging: string): Promise<string> {
  let folder = path.dirname(staging);
  for (const name of (await readFile(path.join(staging, SUBFOLDERS_FILE), 'utf8')).split('/')) {
    const parent = folder;
    folder = path.join(parent, name);
    if ((await mkdir(folder, { recursive: true })) === undefined) continue;
    // A share that is mounted with fixed permissions may refuse; its own then apply.
    await chmod(folder, (await stat(parent)).mode).catch(() => undefined);
    await syncFolder(parent);
  }
  return folder;
}

/**
 * Renames whatever is still staged, the index last. A file that is gone was renamed before a
 * crash. If their folder is gone too, this is not the volume on which they were staged.
 */
export async function moveStaged(staging: string): Promise<void> {
  const found = await unlessMissing(readdir(staging));
  if (!found) {
    throw new AdminError(
      `${staging} is missing. Mount its volume again or, if the importer does not have the document, redeliver it`,
    );
  }
  const isPdf = (file: string): number => Number(file.endsWith(`.pdf${STAGED_SUFFIX}`));
  const staged = found.filter((file) => file.endsWith(STAGED_SUFFIX));
  const hasSubfolders = staged.length > 0 && found.includes(SUBFOLDERS_FILE);
  const folder = hasSubfolders ? await makeSubfolders(staging) : path.dirname(staging);
  for (const file of staged.sort((a, b) => isPdf(b) - isPdf(a))) {
    await rename(path.join(staging, file), path.join(folder, path.basename(file, STAGED_SUFFIX)));
    await Promise.all([syncFolder(folder), syncFolder(staging)]);
  }
}

export function removeStaging(staging: string): Promise<void> {
  return rm(staging, { recursive: true, force: true });
}
