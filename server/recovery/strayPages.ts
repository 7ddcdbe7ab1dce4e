import { existsSync } from 'node:fs';
import { readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../context';
import type { DataFolder } from '../store/dataFolder';
import type { Database } from '../store/database';
import { listDayFolders } from '../store/dayFolders';
import { isDiskFull, makeFolder } from '../store/durable';
import { isPageFileName, refOfFile } from '../store/pageFiles';
import { listFilesLeft } from '../store/removedPages';

/** A start looks this far back, so that it stays quick. `check` and `recover` look at every day. */
const DAYS_AT_START = 3;

/** Each is named as the database would name it. */
async function* pageFilesUnder(root: string, lastDays = Infinity): AsyncIterable<string> {
  for (const day of (await listDayFolders(root)).slice(-lastDays)) {
    for (const name of await readdir(path.join(root, day))) {
      if (isPageFileName(name)) yield `${day}/${name}`;
    }
  }
}

function isKnown(db: Database, file: string): boolean {
  return db.count('pages WHERE ref = ? AND file = ?', refOfFile(file), file) > 0;
}

async function move(file: string, from: string, to: string): Promise<void> {
  await makeFolder(to);
  await makeFolder(path.dirname(path.join(to, file)));
  await rename(path.join(from, file), path.join(to, file));
}

/** The page files that the database does not know. A crash leaves some, and an older database many. */
export async function* findStrayPages(
  db: Database,
  data: DataFolder,
  lastDays?: number,
): AsyncIterable<string> {
  const givenUp = new Set(listFilesLeft(db));
  for await (const file of pageFilesUnder(data.pages, lastDays)) {
    if (!isKnown(db, file) && !givenUp.has(file)) yield file;
  }
}

/** Moves strays to `set-aside`, and returns how many. No upload may be under way. */
export async function setStraysAside(
  db: Database,
  data: DataFolder,
  lastDays?: number,
): Promise<number> {
  let count = 0;
  for await (const file of findStrayPages(db, data, lastDays)) {
    await move(file, data.pages, data.setAside);
    count += 1;
  }
  return count;
}

/** Once the right database is back, so are the pages that were set aside. Returns how many. */
export async function takeKnownPagesBack(db: Database, data: DataFolder): Promise<number> {
  let count = 0;
  for await (const file of pageFilesUnder(data.setAside)) {
    if (!isKnown(db, file) || existsSync(path.join(data.pages, file))) continue;
    await move(file, data.setAside, data.pages);
    count += 1;
  }
  return count;
}

export async function reconcilePagesAtStart(
  { db, log }: ServerContext,
  data: DataFolder,
): Promise<void> {
  const takenBack = await takeKnownPagesBack(db, data);
  if (takenBack > 0) log('info', `Page files were taken back from ${data.setAside}`, { takenBack });
  // A new folder needs room, and the server must start in order to make some.
  const files = await setStraysAside(db, data, DAYS_AT_START).catch((error: unknown) => {
    if (!isDiskFull(error)) throw error;
    return 0;
  });
  if (files === 0) return;
  log(
    'warn',
    `Page files that server.db does not know were moved to ${data.setAside}. After a crash they are unfinished uploads. If server.db was replaced by an older one, put the newer one back, and they return at the next start.`,
    { files },
  );
}
