import { toDay } from '../../src/common/utils/days';
import type { DataFolder } from './dataFolder';
import { AdminError } from '../errors';
import type { Database } from './database';
import { refuseIfHistoryBehind } from './historyJournal';
import type { JournalEntry } from './journal';
import { DAY_MS } from '../utils/time';
import type { Store } from './store';

export function findSequence(db: Database, { record }: JournalEntry): number | undefined {
  const { serverDocId, userId, clientRequestId } = record;
  const sql = 'SELECT sequence FROM documents WHERE id = ? OR (userId = ? AND requestId = ?)';
  return db.value<number>(sql, serverDocId, userId, clientRequestId);
}

export function readJournaledThrough(db: Database): number {
  return db.value<number>('SELECT journaledThrough FROM server') ?? 0;
}

export function storeJournaledThrough(db: Database, sequence: number): void {
  db.run('UPDATE server SET journaledThrough = ?1 WHERE journaledThrough <> ?1', sequence);
}

/**
 * Throws if the journals have what the database lacks. Reads that of the documents from the arrival of the
 * document `fromSequence`, or all of it for 0, and returns the sequences of the documents in it.
 */
export async function refuseIfDatabaseBehind(
  { db, pageFiles }: Store,
  data: DataFolder,
  fromSequence = readJournaledThrough(db),
): Promise<Set<number>> {
  const sql = 'SELECT min(receivedAt) FROM documents WHERE sequence >= ?';
  const since = fromSequence && db.value<number | null>(sql, fromSequence);
  const lost = new Set<string>();
  const journaled = new Set<number>();
  // A day more, since the journal's days are local and the time zone may have changed.
  for await (const entry of pageFiles.journal.entries(since ? toDay(since - DAY_MS) : '')) {
    const sequence = findSequence(db, entry);
    if (sequence) journaled.add(sequence);
    else lost.add(entry.record.serverDocId);
  }
  if (lost.size > 0)
    throw new AdminError(
      `The database ${data.database} is older than the pages beside it: it lacks acknowledged documents (${lost.size}). No page was deleted. Put the newer server.db back, or run the recover command, which adds them to this one.`,
    );
  await refuseIfHistoryBehind(db, pageFiles.history);
  return journaled;
}
