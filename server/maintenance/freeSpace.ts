import { statfs } from 'node:fs/promises';
import { MAX_PAGE_BYTES, MAX_PAGES } from '../../src/common/model/limits';
import { AdminError } from '../errors';

const MB = 1024 * 1024;
/** The largest document: 20 pages of 5 MB. */
const LEAST_FREE_BYTES = MAX_PAGES * MAX_PAGE_BYTES;

/** Returns the megabytes that are free. */
export async function requireFreeSpace(folder: string): Promise<number> {
  const { bavail, bsize, files, ffree } = await statfs(folder);
  const free = Math.floor((bavail * bsize) / MB);
  if (bavail * bsize < LEAST_FREE_BYTES) {
    throw new AdminError(`the disk of ${folder} is full, or nearly (${free} MB free)`);
  }
  if (files > 0 && ffree === 0)
    throw new AdminError(`the disk of ${folder} can hold no more files`);
  return free;
}
