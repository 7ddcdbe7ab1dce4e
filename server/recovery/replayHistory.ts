import { applyEntry } from '../office/history/applyEntry';
import type { Entry } from '../office/history/events';
import type { Database } from '../store/database';
import {
  hasHistoryEntry,
  storeHistoryProgress,
  type HistoryJournal,
} from '../store/historyJournal';

const ENTRIES_AT_ONCE = 1000;

/** Applies the journal's entries that the database lacks, in their order. Returns how many. */
export async function replayHistory(db: Database, journal: HistoryJournal): Promise<number> {
  const before = db.count('history');
  const putBack = (entries: Entry[]): void =>
    db.transaction(() => {
      for (const entry of entries) if (!hasHistoryEntry(db, entry.id)) applyEntry(db, entry);
    });
  const journaled = new Set<string>();
  const group: Entry[] = [];
  for await (const entry of journal.read(0)) {
    journaled.add(entry.id);
    if (group.push(entry as Entry) === ENTRIES_AT_ONCE) putBack(group.splice(0));
  }
  putBack(group);
  const count = db.count('history');
  // Entries are numbered from 1 and never deleted. If the journal lacks any, it gets them all again.
  const through = journaled.size === count ? count : 0;
  storeHistoryProgress(db, { through, length: journal.readLength() });
  return count - before;
}
