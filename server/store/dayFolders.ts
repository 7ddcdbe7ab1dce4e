import { readdir } from 'node:fs/promises';
import { unlessMissing } from './durable';

/** The names of the folders of `root` that hold one day's pages each, oldest first. */
export async function listDayFolders(root: string): Promise<string[]> {
  const names = (await unlessMissing(readdir(root))) ?? [];
  return names.filter((name) => /^\d{4}-\d\d-\d\d$/.test(name)).sort();
}
