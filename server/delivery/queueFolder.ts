import { access, constants, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config, IndexFormat } from '../config/schema';
import type { DataFolder } from '../dataFolder';
import { codeOf } from '../errors';
import { makeFolder, PRIVATE_FOLDER, syncFolder, writeSynced } from '../store/durable';

/** Whoever may enter the queue's folder can read what is in it, so the folder is the gate. */
const DELIVERED_FILE = 0o644;
/** The importer joins the server's group, to read files and to take them away. */
const OWN_QUEUE_FOLDER = 0o770;
const STAGED_SUFFIX = '.part';

export interface Queue {
  folder: string;
  format: IndexFormat;
}

/** A folder that the administrator named is never created: it may be a share that is not mounted. */
export async function openQueue(data: DataFolder, config: Config, queueId: string): Promise<Queue> {
  const queue = config.queues[queueId];
  if (!queue) throw new Error(`config.yaml no longer has the queue "${queueId}"`);
  const folder = path.resolve(data.root, queue.folder ?? path.join(data.queues, queueId));
  if (queue.folder === undefined) await makeFolder(folder, OWN_QUEUE_FOLDER);
  await access(`${folder}${path.sep}.`, constants.W_OK).catch((error: unknown) => {
    const state = codeOf(error) === 'ENOENT' ? 'is missing' : 'cannot be written to';
    throw new Error(`the folder ${folder} ${state} (${codeOf(error)})`);
  });
  return { folder, format: queue.index };
}

/**
 * Writes a document's files to a hidden folder of their own within the queue's, which is sure to
 * be on the same volume. Returns that folder's name.
 */
export async function stage(
  queue: Queue,
  id: string,
  files: { pdf: AsyncIterable<Buffer>; index: string },
): Promise<string> {
  const name = `.staging-${id}`;
  const staging = path.join(queue.folder, name);
  const staged = (extension: string): string =>
    path.join(staging, `${id}.${extension}${STAGED_SUFFIX}`);
  await removeStaging(queue, name);
  await mkdir(staging, { mode: PRIVATE_FOLDER });
  try {
    await writeSynced(staged('pdf'), files.pdf, DELIVERED_FILE);
    await writeSynced(staged(queue.format), files.index, DELIVERED_FILE);
    await Promise.all([syncFolder(staging), syncFolder(queue.folder)]);
    return name;
  } catch (error) {
    await removeStaging(queue, name);
    throw error;
  }
}

/**
 * Renames whatever is still staged, the index last. A file that is gone was renamed before a
 * crash. If their folder is gone too, this is not the volume on which they were staged.
 */
export async function moveStaged(queue: Queue, name: string): Promise<void> {
  const staging = path.join(queue.folder, name);
  const found = await readdir(staging).catch((error: unknown) => {
    if (codeOf(error) !== 'ENOENT') throw error;
    throw new Error(
      `${staging} is missing. Mount its volume again or, if the importer does not have the document, redeliver it`,
    );
  });
  const isPdf = (file: string): number => Number(file.endsWith(`.pdf${STAGED_SUFFIX}`));
  const staged = found.filter((file) => file.endsWith(STAGED_SUFFIX));
  for (const file of staged.sort((a, b) => isPdf(b) - isPdf(a))) {
    const delivered = path.join(queue.folder, path.basename(file, STAGED_SUFFIX));
    await rename(path.join(staging, file), delivered);
    await Promise.all([syncFolder(queue.folder), syncFolder(staging)]);
  }
}

export function removeStaging(queue: Queue, name: string): Promise<void> {
  return rm(path.join(queue.folder, name), { recursive: true, force: true });
}
