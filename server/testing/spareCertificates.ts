import { chmod, mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PASS_THROUGH_FOLDER, type DataFolder } from '../store/dataFolder';
import { initialize } from '../maintenance/initialize';
import { PRIVATE_FOLDER } from '../store/durable';

type TlsFiles = Map<string, { bytes: Buffer; mode: number }>;

/** The certificates of stopped test servers. Two servers that run at once never share one. */
const spare: TlsFiles[] = [];

async function writeTlsFiles(data: DataFolder, files: TlsFiles): Promise<void> {
  // `initialize` leaves the mode of a folder that is not empty.
  await chmod(data.root, PASS_THROUGH_FOLDER);
  await mkdir(data.tls, { mode: PRIVATE_FOLDER });
  for (const [name, { bytes, mode }] of files) {
    await writeFile(path.join(data.tls, name), bytes);
    await chmod(path.join(data.tls, name), mode);
  }
}

/**
 * Fills an empty data folder, with a spare certificate if there is one, since making one is a third
 * of a test server's cost. Returns what makes the certificate spare again.
 */
export async function initializeWithSpareCertificate(data: DataFolder): Promise<() => void> {
  const files: TlsFiles = spare.pop() ?? new Map();
  if (files.size > 0) await writeTlsFiles(data, files);
  await initialize(data);
  for (const name of await readdir(data.tls)) {
    const file = path.join(data.tls, name);
    files.set(name, { bytes: await readFile(file), mode: (await stat(file)).mode });
  }
  let isSpare = false;
  return () => {
    if (!isSpare) spare.push(files);
    isSpare = true;
  };
}
