import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import type { Config, IndexFormat } from '../config/schema';
import { getErrorCode } from '../errors';
import type { DataFolder } from '../store/dataFolder';
import { makeFolder } from '../store/durable';

/** The importer joins the server's group, to read files and to take them away. */
const OWN_QUEUE_FOLDER = 0o770;

export interface Queue {
  id: string;
  folder: string;
  /** The folder is the default one, in the data folder. */
  isOwn: boolean;
  format: IndexFormat | 'none';
  /** The pattern for names and subfolders. Without one, a file is named by its document's id. */
  fileName?: string;
}

export function findQueue(data: DataFolder, config: Config, id: string): Queue | undefined {
  const queue = config.queues[id];
  if (!queue) return undefined;
  const folder = path.resolve(data.root, queue.folder ?? path.join(data.queues, id));
  return {
    id,
    folder,
    isOwn: queue.folder === undefined,
    format: queue.index,
    fileName: queue.fileName,
  };
}

export function listQueues(data: DataFolder, config: Config): Queue[] {
  return Object.keys(config.queues).flatMap((id) => findQueue(data, config, id) ?? []);
}

/** A folder that the administrator named is never created: it may be a share that is not mounted. */
export async function openQueue({ folder, isOwn }: Queue): Promise<void> {
  if (isOwn) await makeFolder(folder, OWN_QUEUE_FOLDER);
  await access(`${folder}${path.sep}.`, constants.W_OK).catch((error: unknown) => {
    const state = getErrorCode(error) === 'ENOENT' ? 'is missing' : 'cannot be written to';
    throw new Error(`the folder ${folder} ${state} (${getErrorCode(error)})`);
  });
}
