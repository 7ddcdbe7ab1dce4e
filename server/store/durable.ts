import { existsSync, writeFileSync } from 'node:fs';
import { chmod, mkdir, open, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getErrorCode } from '../errors';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

/** Some network file systems have no way to sync a folder. */
const CANNOT_SYNC_FOLDERS = ['EINVAL', 'ENOTSUP', 'EPERM'];

export async function syncFile(file: string): Promise<void> {
  const handle = await open(file, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Makes the names in a folder survive a power cut. */
export async function syncFolder(folder: string): Promise<void> {
  await syncFile(folder).catch((error: unknown) => {
    if (!CANNOT_SYNC_FOLDERS.includes(getErrorCode(error) ?? '')) throw error;
  });
}

/** Writes and syncs a file. Its mode is the one given, whatever the umask. */
export async function writeSynced(
  file: string,
  content: string | AsyncIterable<Uint8Array>,
  mode: number,
): Promise<void> {
  const handle = await open(file, 'w', mode);
  try {
    // A share that is mounted with fixed permissions may refuse; its own then apply.
    await handle.chmod(mode).catch(() => undefined);
    await writeFile(handle, content);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Replaces a file in one step, so that no reader sees half of it. */
export async function replaceFile(file: string, text: string, mode = PRIVATE_FILE): Promise<void> {
  await writeSynced(`${file}.new`, text, mode);
  await rename(`${file}.new`, file);
  await syncFolder(path.dirname(file));
}

/** Creates a folder with exactly this mode. One that exists is left as it is. */
export async function makeFolder(folder: string, mode = PRIVATE_FOLDER): Promise<void> {
  if ((await mkdir(folder, { recursive: true })) === undefined) return;
  await chmod(folder, mode);
  await syncFolder(path.dirname(folder));
}

/** Never opens a file that exists: closing it would drop the locks that SQLite holds on it. */
export function createPrivateFile(file: string): void {
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: PRIVATE_FILE });
}

export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE'].includes(
    getErrorCode(error) ?? '',
  );
}

/** The result of a call on a file, or nothing if the file or its folder is not there. */
export function unlessMissing<Result>(call: Promise<Result>): Promise<Result | undefined> {
  return call.catch((error: unknown) => {
    if (getErrorCode(error) !== 'ENOENT') throw error;
    return undefined;
  });
}

/** Runs a call that needs `folder`. If that is missing, it is made and the call is run again. */
export function inFolder<Result>(folder: string, call: () => Promise<Result>): Promise<Result> {
  return call().catch(async (error: unknown) => {
    if (getErrorCode(error) !== 'ENOENT') throw error;
    await makeFolder(folder);
    return call();
  });
}
