import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readdir, rename, rm, stat, chmod } from 'node:fs/promises';
import path from 'node:path';
import { dataFolderAt, PASS_THROUGH_FOLDER, type DataFolder } from './dataFolder';
import { AdminError } from './errors';
import { Database } from './store/database';
import { createPrivateFile, makeFolder, syncFile, syncFolder } from './store/durable';

const PAGES_AT_ONCE = 16;

async function copySynced(from: string, to: string): Promise<void> {
  await makeFolder(path.dirname(to));
  await copyFile(from, to);
  await syncFile(to);
}

/** Copies all but `skipped`, following links, so that the copy stands on its own. */
async function copyTree(
  from: string,
  to: string,
  skipped: (file: string) => boolean,
): Promise<void> {
  await makeFolder(to);
  for (const name of await readdir(from)) {
    const [source, target] = [path.join(from, name), path.join(to, name)];
    if (skipped(source)) continue;
    if ((await stat(source)).isDirectory()) await copyTree(source, target, skipped);
    else await copySynced(source, target);
  }
}

async function syncFolders(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    if (entry.isDirectory()) await syncFolders(path.join(folder, entry.name));
  }
  await syncFolder(folder);
}

/** A claimed page is never changed or deleted, so those that the snapshot names are all there. */
async function copyPages(snapshot: Database, from: DataFolder, to: DataFolder): Promise<void> {
  const sql = `SELECT ref, file FROM pages WHERE ref > ? ORDER BY ref LIMIT ${PAGES_AT_ONCE}`;
  for (let after: string | undefined = ''; after !== undefined;) {
    const pages: { ref: string; file: string }[] = snapshot.all(sql, after);
    await Promise.all(
      pages.map(({ file }) => copySynced(path.join(from.pages, file), path.join(to.pages, file))),
    );
    after = pages.at(-1)?.ref;
  }
}

async function copyData(db: Database, from: DataFolder, to: DataFolder): Promise<number> {
  createPrivateFile(to.database);
  db.run('VACUUM INTO ?', to.database);
  await syncFile(to.database);
  const snapshot = new Database(to.database);
  try {
    // Unclaimed pages may expire while we copy, and a phone sends them again when asked.
    snapshot.run('DELETE FROM pages WHERE claimed = 0');
    // Staged files are not copied, so a restored server stages them again.
    snapshot.run(`DELETE FROM deliveries WHERE state = 'moved'`);
    snapshot.run(`UPDATE deliveries SET state = 'waiting', stagedIn = NULL`);
    await makeFolder(to.pages);
    await copyPages(snapshot, from, to);
    // Folds the journal in, so that the database is one file.
    snapshot.get('PRAGMA journal_mode = DELETE');
    return snapshot.count('documents');
  } finally {
    snapshot.close();
  }
}

/**
 * Writes a copy that is itself a data folder, and returns how many documents it holds. The server
 * may be running. The copy gets its name only once it is whole.
 */
export async function backUp(db: Database, data: DataFolder, target: string): Promise<number> {
  const destination = path.resolve(target);
  if (`${destination}${path.sep}`.startsWith(`${data.root}${path.sep}`)) {
    throw new AdminError('A backup cannot be inside the data folder.');
  }
  if (existsSync(destination) && (await readdir(destination)).length > 0) {
    throw new AdminError(`${destination} is not empty. Give each backup a folder of its own.`);
  }
  if (!existsSync(path.dirname(destination))) {
    throw new AdminError(`The folder ${path.dirname(destination)} does not exist.`);
  }

  const copy = dataFolderAt(await mkdtemp(`${destination}.unfinished-`));
  try {
    const documents = await copyData(db, data, copy);
    const separate = [data.pages, data.queues, data.lock];
    await copyTree(data.root, copy.root, (file) => {
      return file.startsWith(data.database) || separate.includes(file);
    });
    await chmod(copy.root, PASS_THROUGH_FOLDER);
    await syncFolders(copy.root);
    await rename(copy.root, destination);
    await syncFolder(path.dirname(destination));
    return documents;
  } catch (error) {
    await rm(copy.root, { recursive: true, force: true });
    throw error;
  }
}
