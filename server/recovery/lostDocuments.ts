import { existsSync } from 'node:fs';
import path from 'node:path';
import type { CoreParts } from '../coreParts';
import type { DataFolder } from '../dataFolder';
import { AdminError } from '../errors';
import type { Database } from '../store/database';
import { dayFoldersIn } from '../store/dayFolders';
import { JOURNAL_FILE, type JournalEntry } from '../store/journal';

type Store = Pick<CoreParts, 'db' | 'pageFiles'>;

export function hasDocument(db: Database, { record }: JournalEntry): boolean {
  const { serverDocId, userId, clientRequestId } = record;
  const same = 'documents WHERE id = ? OR (userId = ? AND requestId = ?)';
  return db.count(same, serverDocId, userId, clientRequestId) > 0;
}

/** The days that have a journal, oldest first. */
export async function journalDays(data: DataFolder): Promise<string[]> {
  const days = await dayFoldersIn(data.pages);
  return days.filter((day) => existsSync(path.join(data.pages, day, JOURNAL_FILE)));
}

async function countLost({ db, pageFiles }: Store, fromDay?: string): Promise<number> {
  let lost = 0;
  for await (const entry of pageFiles.journal.entries(fromDay))
    lost += Number(!hasDocument(db, entry));
  return lost;
}

/** Throws if the journal beside the pages has documents that the database lacks. */
export async function refuseIfAnyLost(store: Store, data: DataFolder): Promise<void> {
  const lost = await countLost(store);
  if (lost === 0) return;
  throw new AdminError(
    `The database ${data.database} is older than the pages beside it: it lacks acknowledged documents (${lost}). No page was deleted. Put the newer server.db back, or run the recover command, which adds them to this one.`,
  );
}

/** A quick `refuseIfAnyLost`: it reads only the newest journals, which an older database lacks. */
export async function refuseIfDatabaseBehind(store: Store, data: DataFolder): Promise<void> {
  // Two days, since a crash may have left the newest journal with no whole line.
  const [fromDay] = (await journalDays(data)).slice(-2);
  if ((await countLost(store, fromDay)) > 0) await refuseIfAnyLost(store, data);
}
