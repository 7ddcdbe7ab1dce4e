import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { folders, phone } from '../phone';

export function failIfDiskFull(): void {
  if (phone.diskFull) throw new Error('write failed: ENOSPC (No space left on device)');
}

/** Writes a library's temporary file and returns its plain path. */
export function writeToCache(folder: string, bytes: Buffer): string {
  failIfDiskFull();
  mkdirSync(`${folders.CacheDir}/${folder}`, { recursive: true });
  const path = `${folders.CacheDir}/${folder}/${randomUUID()}.jpg`;
  writeFileSync(path, bytes);
  return path;
}

/** The picture libraries find nothing at a plain path. */
export function pathOfFileUri(uri: string): string {
  if (!uri.startsWith('file:///')) throw new Error(`Not a file URI: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length));
}
