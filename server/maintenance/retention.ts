import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ServerContext } from '../context';
import type { DataFolder } from '../store/dataFolder';
import { DeliveredLog, PAGES_REMOVED } from '../delivery/deliveredLog';
import { readLastSequence } from '../store/documentRows';
import type { DocumentRecord } from '../store/record';
import { forgetPage, listFilesLeft } from '../store/removedPages';
import { isDiskFull } from '../store/durable';
import { DAY_MS } from '../utils/time';

/** Requests are served between reads, and between writes, of so many documents. */
const READ_AT_ONCE = 1000;
const WRITE_AT_ONCE = 100;
const MOST_IN_A_PASS = 50_000;
const RUN_EVERY_MS = DAY_MS / 4;
const RETRY_MS = 60_000;

interface DocumentWithPages {
  sequence: number;
  receivedAt: number;
  pageFiles: string;
  isDelivered: number;
}

interface Removal {
  sequence: number;
  /** Those of its files that no other document needs. */
  files: string[];
}

const WITH_PAGES = `SELECT sequence, receivedAt, pageFiles,
    sequence NOT IN (SELECT sequence FROM deliveries) AS isDelivered
  FROM documents WHERE sequence > ? AND sequence <= ?
    AND sequence NOT IN (SELECT sequence FROM removedPages)`;

function parsePageFiles({ pageFiles }: DocumentWithPages): string[] {
  return JSON.parse(pageFiles) as string[];
}

/** Removes the pages of delivered documents once they are older than `keepPagesDays`. */
export class Retention {
  private readonly deliveredLog: DeliveredLog;
  private stopped = false;
  private nextRun: { at: number; days?: number } = { at: 0 };

  constructor(
    private readonly context: ServerContext,
    data: DataFolder,
  ) {
    this.deliveredLog = new DeliveredLog(data);
  }

  /** A run is due when its time has come, or the setting has changed. */
  isDue(): boolean {
    const { clock, settings } = this.context;
    const { at, days } = this.nextRun;
    return clock.now() >= at || days !== settings.current.config.keepPagesDays;
  }

  /** Runs must not overlap. */
  async run(): Promise<void> {
    const { clock, settings, log } = this.context;
    const days = settings.current.config.keepPagesDays;
    this.nextRun = { at: clock.now() + RETRY_MS, days };
    for (let count; (count = await this.makePass().finally(() => this.deleteFilesLeft())) > 0;) {
      log('info', 'Removed the pages of old delivered documents', { documents: count });
    }
    this.nextRun = { at: clock.now() + RUN_EVERY_MS, days };
  }

  stop(): void {
    this.stopped = true;
  }

  /** Returns how many documents lost their pages. */
  private async makePass(): Promise<number> {
    const { db, clock, settings } = this.context;
    const days = settings.current.config.keepPagesDays;
    if (days === undefined || this.stopped) return 0;
    const cutoff = clock.now() - days * DAY_MS;
    const last = readLastSequence(db);

    const due = new Map<number, string[]>();
    for await (const document of this.documentsWithPages(last)) {
      if (document.isDelivered && document.receivedAt <= cutoff)
        due.set(document.sequence, parsePageFiles(document));
      if (due.size === MOST_IN_A_PASS) break;
    }
    if (due.size === 0) return 0;

    // A correction may use the pages of an older document, so a file goes with the last that uses it.
    const goesWith = new Map(
      [...due].flatMap(([sequence, files]) => files.map((file) => [file, sequence] as const)),
    );
    const spare = (files: string[]): void => files.forEach((file) => goesWith.delete(file));
    for await (const document of this.documentsWithPages(last)) {
      if (!due.has(document.sequence)) spare(parsePageFiles(document));
    }

    const sequences = [...due.keys()];
    /** Allows for the documents that have arrived, or are to be delivered again, since they were read. */
    const listRemovals = (from: number): Removal[] => {
      const arrived = db.all<DocumentWithPages>(WITH_PAGES, last, Number.MAX_SAFE_INTEGER);
      spare(arrived.flatMap(parsePageFiles));
      return sequences.slice(from, from + WRITE_AT_ONCE).flatMap((sequence) => {
        const files = due.get(sequence) ?? [];
        if (db.count('deliveries WHERE sequence = ?', sequence) === 0) {
          return { sequence, files: files.filter((file) => goesWith.get(file) === sequence) };
        }
        spare(files);
        return [];
      });
    };

    let removed = 0;
    for (let marked = 0, deleted = 0; marked < due.size && !this.stopped;) {
      try {
        removed += await db.write(() => this.markRemoved(listRemovals(marked)));
        marked += WRITE_AT_ONCE;
      } catch (error) {
        // On a full disk, files go ahead of their marks until there is room for those.
        deleted = Math.max(deleted, marked);
        if (!isDiskFull(error) || deleted >= due.size) throw error;
        await this.deleteFiles(listRemovals(deleted).flatMap(({ files }) => files));
        deleted += WRITE_AT_ONCE;
      }
    }
    return removed;
  }

  private async *documentsWithPages(last: number): AsyncIterable<DocumentWithPages> {
    for (let after = 0; after < last && !this.stopped; after += READ_AT_ONCE) {
      yield* this.context.db.all<DocumentWithPages>(
        WITH_PAGES,
        after,
        Math.min(after + READ_AT_ONCE, last),
      );
      await nextTurn();
    }
  }

  /** Returns how many. */
  private markRemoved(removals: Removal[]): number {
    const { db } = this.context;
    for (const { sequence, files } of removals) {
      db.run('INSERT INTO removedPages VALUES (?, ?)', sequence, JSON.stringify(files));
      for (const file of files) forgetPage(db, file);
    }
    return removals.length;
  }

  private async deleteFiles(files: string[]): Promise<void> {
    for (const file of files) if (!this.stopped) await this.context.pageFiles.remove(file);
  }

  /** Also finishes what a crash interrupted. All files go first, since what follows needs room. */
  private async deleteFilesLeft(): Promise<void> {
    const { db } = this.context;
    if (!this.stopped) await this.deleteFiles(listFilesLeft(db));

    type Row = { sequence: number; record: string };
    const sql = `SELECT sequence, record FROM removedPages CROSS JOIN documents USING (sequence)
      WHERE filesLeft IS NOT NULL LIMIT ${WRITE_AT_ONCE}`;
    const finish = 'UPDATE removedPages SET filesLeft = NULL WHERE sequence = ?';
    for (let rows: Row[]; !this.stopped && (rows = db.all<Row>(sql)).length > 0;) {
      for (const { record } of rows) {
        await this.deliveredLog.add(JSON.parse(record) as DocumentRecord, PAGES_REMOVED);
      }
      await db.write(() => rows.forEach(({ sequence }) => db.run(finish, sequence)));
    }
  }
}
