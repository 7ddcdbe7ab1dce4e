import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { folders, iosTemporaryFolder, phone } from '../phone';

export function failIfDiskFull(): void {
  if (phone.diskFull) throw new Error('write failed: ENOSPC (No space left on device)');
}

/** Where the camera and the picker write. */
export const temporaryFolder = Platform.OS === 'ios' ? iosTemporaryFolder : folders.CacheDir;

export function writeFile(path: string, bytes: Buffer): string {
  failIfDiskFull();
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return path;
}

/** Writes a library's temporary file and returns its plain path. */
export function writeToCache(folder: string, bytes: Buffer): string {
  return writeFile(`${folders.CacheDir}/${folder}/${randomUUID()}.jpg`, bytes);
}

export function writeShot(bytes: Buffer): string {
  const id = randomUUID().toUpperCase();
  const name = Platform.OS === 'ios' ? `${id}.jpeg` : `VisionCamera_${id}.jpg`;
  return writeFile(`${temporaryFolder}/${name}`, bytes);
}

/** The picture libraries find nothing at a plain path. */
export function pathOfFileUri(uri: string): string {
  if (!uri.startsWith('file:///')) throw new Error(`Not a file URI: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length));
}
