import * as fs from 'node:fs';
import { Platform } from 'react-native';
import { phone } from '../phone';
import { failIfDiskFull } from './cache';

type Callback = (error: string | null, result?: unknown) => void;

const isIos = Platform.OS === 'ios';

function answer(callback: Callback, work: () => unknown): void {
  Promise.resolve()
    .then(work)
    .then(
      (result) => callback(null, result),
      (error: Error) => callback(error.message),
    );
}

function refuseToReplaceOnIos(path: string): void {
  if (isIos && fs.existsSync(path)) throw new Error('An item with the same name already exists');
}

export function exists(path: string, callback: (there: boolean, folder: boolean) => void): void {
  const found = fs.statSync(path, { throwIfNoEntry: false });
  callback(Boolean(found), Boolean(found?.isDirectory()));
}

export function stat(path: string, callback: Callback): void {
  answer(callback, () => ({ size: String(fs.statSync(path).size) }));
}

export async function readFile(path: string, encoding: 'base64' | 'utf8'): Promise<string> {
  return fs.readFileSync(path, encoding);
}

/** A full disk leaves part of the copy behind. */
export function cp(from: string, to: string, callback: Callback): void {
  answer(callback, () => {
    refuseToReplaceOnIos(to);
    const bytes = phone.providedFiles.get(from) ?? fs.readFileSync(from);
    fs.writeFileSync(to, bytes.subarray(0, phone.diskFull ? 10 : undefined));
    failIfDiskFull();
  });
}

export function mv(from: string, to: string, callback: Callback): void {
  answer(callback, () => {
    refuseToReplaceOnIos(to);
    fs.renameSync(from, to);
  });
}

/** It makes no folder. On a full disk iOS does not check its writes, and succeeds. */
export async function slice(from: string, to: string, start: number, end: number): Promise<string> {
  fs.writeFileSync(to, fs.readFileSync(from).subarray(start, phone.diskFull ? start : end));
  if (!isIos) failIfDiskFull();
  return to;
}

/** Only Android minds a missing path. */
export function unlink(path: string, callback: Callback): void {
  answer(callback, () => fs.rmSync(path, { recursive: true, force: isIos }));
}

export async function mkdir(path: string): Promise<void> {
  if (fs.existsSync(path)) throw new Error(`Folder '${path}' already exists`);
  fs.mkdirSync(path, { recursive: true });
}

export async function ls(path: string): Promise<string[]> {
  return fs.readdirSync(path);
}

/** Before iOS 17, a URL with a space is nil, and the call then succeeds at nothing. */
export async function excludeFromBackupKey(url: string): Promise<void> {
  if (url.includes(' ')) return;
  const path = decodeURI(url.replace('file://', ''));
  fs.accessSync(path);
  phone.excludedFromBackup.push(path);
}
