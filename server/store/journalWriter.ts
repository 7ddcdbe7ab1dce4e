import { getErrorMessage } from '../errors';
import type { Log } from '../log';
import type { DataFolder } from './dataFolder';
import { readLastSequence, loadJournalEntry } from './documentRows';
import { coalesce } from '../utils/coalesce';
import {
  readJournaledThrough,
  refuseIfDatabaseBehind,
  storeJournaledThrough,
} from './journalComparison';
import { copyHistoryToJournal } from './historyJournal';
import type { Store } from './store';

const DOCUMENTS_AT_ONCE = 200;

/** For a failure to copy what the database already has. The server tries again every minute. */
export function warnOfLateJournal(log: Log): (error: unknown) => void {
  return (error) => log('warn', `The journal may be behind for now: ${getErrorMessage(error)}`);
}

/**
 * Copies documents from the database to the journal, in order. Whatever a crash, a full disk or an
 * earlier release has left out goes with the next. No document is acknowledged or delivered before.
 */
export class JournalWriter {
  private journaledThrough: number;
  /** Those of the later documents that an earlier run has written. */
  private writtenEarlier = new Set<number>();
  private readonly catchUp = coalesce(() => this.appendNewDocuments());

  constructor(private readonly store: Store) {
    this.journaledThrough = readJournaledThrough(store.db);
  }

  /** Call it before serving. Throws if the journal has documents that the database lacks. */
  async open(data: DataFolder): Promise<void> {
    this.writtenEarlier = await refuseIfDatabaseBehind(this.store, data);
  }

  /** Settles once the journal on disk has this document. */
  async catchUpTo(sequence: number): Promise<void> {
    if (sequence > this.journaledThrough) await this.catchUp();
  }

  /** Catches up and notes how far, which spares the next start from reading the journal up to there. */
  async saveProgress(): Promise<void> {
    const { db, pageFiles } = this.store;
    await this.catchUpTo(readLastSequence(db));
    copyHistoryToJournal(db, pageFiles.history);
    await db.write(() => storeJournaledThrough(db, this.journaledThrough));
  }

  private async appendNewDocuments(): Promise<void> {
    const { db, pageFiles } = this.store;
    const sql = `SELECT sequence FROM documents WHERE sequence > ? ORDER BY sequence LIMIT ${DOCUMENTS_AT_ONCE}`;
    for (const last = readLastSequence(db); this.journaledThrough < last;) {
      const group = db.column<number>(sql, this.journaledThrough);
      const lacking = group.filter((sequence) => !this.writtenEarlier.has(sequence));
      const entries = lacking.map((sequence) => loadJournalEntry(db, sequence));
      if (entries.length > 0) await pageFiles.journal.append(entries);
      this.journaledThrough = group.at(-1) ?? last;
    }
    this.writtenEarlier.clear();
  }
}
