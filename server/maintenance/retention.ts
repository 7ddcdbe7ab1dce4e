import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CoreParts } from '../coreParts';
import type { DataFolder } from '../dataFolder';
import { DeliveredLog } from '../delivery/deliveredLog';
import { lastSequence } from '../delivery/deliveries';
import type { DocumentRecord } from '../intake/record';
import { refOfFile } from '../store/pageFiles';
import { DAY_MS } from '../utils/time';

/** Requests are served between reads, and between writes, of so many documents. */
const READ_AT_ONCE = 1000;
const WRITE_AT_ONCE = 100;
const MOST_IN_A_PASS = 50_000;

interface DocumentWithPages {
  sequence: number;
  receivedAt: number;
  pageFiles: string;
  isDelivered: number;
}

const WITH_PAGES = `SELECT sequence, receivedAt, pageFiles,
    sequence NOT IN (SELECT sequence FROM deliveries) AS isDelivered
  FROM documents WHERE sequence > ? AND sequence <= ?
    AND sequence NOT IN (SELECT sequence FROM removedPages)`;

function filesOf({ pageFiles }: DocumentWithPages): string[] {
  return JSON.parse(pageFiles) as string[];
}

/** Removes the pages of delivered documents once they are older than `keepPagesDays`. */
export class Retention {
  private readonly deliveredLog: DeliveredLog;
  private stopped = false;

  constructor(
    private readonly parts: CoreParts,
    data: DataFolder,
  ) {
    this.deliveredLog = new DeliveredLog(data);
  }

  /** Runs must not overlap. */
  async run(): Promise<void> {
    await this.deleteFilesLeft();
    for (let count; (count = await this.makePass()) > 0;) {
      await this.deleteFilesLeft();
      this.parts.log('info', 'Removed the pages of old delivered documents', { documents: count });
    }
  }

  stop(): void {
    this.stopped = true;
  }

  /** Returns how many documents lost their pages. */
  private async makePass(): Promise<number> {
    const { db, clock, settings } = this.parts;
    const days = settings.current.config.keepPagesDays;
    if (days === undefined || this.stopped) return 0;
    const cutoff = clock.now() - days * DAY_MS;
    const last = lastSequence(db);

    const due = new Map<number, string[]>();
    for await (const document of this.documentsWithPages(last)) {
      if (document.isDelivered && document.receivedAt <= cutoff)
        due.set(document.sequence, filesOf(document));
      if (due.size === MOST_IN_A_PASS) break;
    }
    if (due.size === 0) return 0;

    // A correction may use the pages of an older document, so the documents that use each file are counted.
    const useCounts = new Map([...due.values()].flat().map((file) => [file, 0]));
    const countUses = (files: string[], change: number): void => {
      for (const file of new Set(files)) {
        const count = useCounts.get(file);
        if (count !== undefined) useCounts.set(file, count + change);
      }
    };
    for await (const document of this.documentsWithPages(last)) countUses(filesOf(document), 1);

    let [counted, removed] = [last, 0];
    for (const left = [...due]; left.length > 0 && !this.stopped;) {
      await db.write(() => {
        for (const arrived of db.all<DocumentWithPages>(
          WITH_PAGES,
          counted,
          Number.MAX_SAFE_INTEGER,
        )) {
          countUses(filesOf(arrived), 1);
          counted = Math.max(counted, arrived.sequence);
        }
        for (const [sequence, files] of left.splice(0, WRITE_AT_ONCE)) {
          if (db.count('deliveries WHERE sequence = ?', sequence) > 0) continue;
          countUses(files, -1);
          this.markRemoved(
            sequence,
            files.filter((file) => useCounts.get(file) === 0),
          );
          removed += 1;
        }
      });
    }
    return removed;
  }

  private async *documentsWithPages(last: number): AsyncIterable<DocumentWithPages> {
    for (let after = 0; after < last && !this.stopped; after += READ_AT_ONCE) {
      yield* this.parts.db.all<DocumentWithPages>(
        WITH_PAGES,
        after,
        Math.min(after + READ_AT_ONCE, last),
      );
      await nextTurn();
    }
  }

  /** A page without a row is never reported as damaged, so no phone sends it again. */
  private markRemoved(sequence: number, files: string[]): void {
    const { db } = this.parts;
    db.run('INSERT INTO removedPages VALUES (?, ?)', sequence, JSON.stringify(files));
    for (const file of files) {
      db.run('DELETE FROM pages WHERE ref = ? AND file = ?', refOfFile(file), file);
    }
  }

  /** Also finishes what a crash interrupted. */
  private async deleteFilesLeft(): Promise<void> {
    const { db, pageFiles } = this.parts;
    type Row = { sequence: number; record: string; filesLeft: string };
    const sql = `SELECT sequence, record, filesLeft FROM removedPages CROSS JOIN documents
      USING (sequence) WHERE filesLeft IS NOT NULL LIMIT ${WRITE_AT_ONCE}`;
    for (let rows: Row[]; !this.stopped && (rows = db.all<Row>(sql)).length > 0;) {
      for (const { record, filesLeft } of rows) {
        await this.deliveredLog.addPagesRemoved(JSON.parse(record) as DocumentRecord);
        for (const file of JSON.parse(filesLeft) as string[]) await pageFiles.remove(file);
      }
      const finished = JSON.stringify(rows.map(({ sequence }) => sequence));
      const finish = `UPDATE removedPages SET filesLeft = NULL
        WHERE sequence IN (SELECT value FROM json_each(?))`;
      await db.write(() => db.run(finish, finished));
    }
  }
}
