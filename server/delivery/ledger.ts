import { AdminError } from '../errors';
import type { DocumentRecord } from '../intake/record';
import type { Database } from '../store/database';

export interface LedgerEntry {
  sequence: number;
  record: DocumentRecord;
  pageFiles: string[];
  /**
   * `waiting`: nothing has been written that counts. `staged`: both files are whole in `stagedIn`,
   * or have left it. `moved`: both have left it, and only the empty folder remains.
   */
  state: 'waiting' | 'staged' | 'moved' | 'delivered';
  stagedIn: string | null;
  problem: string | null;
}

type Row = Omit<LedgerEntry, 'record' | 'pageFiles'> & { record: string; pageFiles: string };

export interface DocumentFilter {
  /** Milliseconds since 1970. */
  since?: number;
  username?: string;
  undelivered?: boolean;
  /** Keeps the newest so many. */
  limit?: number;
}

const ENTRY = `SELECT sequence, record, pageFiles, coalesce(state, 'delivered') AS state, stagedIn, problem`;

function entryOf({ sequence, record, pageFiles, state, stagedIn, problem }: Row): LedgerEntry {
  return {
    sequence,
    record: JSON.parse(record) as DocumentRecord,
    pageFiles: JSON.parse(pageFiles) as string[],
    state,
    stagedIn,
    problem,
  };
}

/** The stored documents, and how far the delivery of each has come. */
export class Ledger {
  constructor(private readonly db: Database) {}

  /** Oldest first. */
  list(filter: DocumentFilter = {}): LedgerEntry[] {
    const rows = this.db.all<Row>(
      `${ENTRY} FROM documents LEFT JOIN deliveries USING (sequence)
       WHERE receivedAt >= ?1
         AND (?2 IS NULL OR userId = (SELECT id FROM users WHERE username = ?2))
         AND (NOT ?3 OR queueId IS NOT NULL)
       ORDER BY sequence DESC LIMIT ?4`,
      filter.since ?? 0,
      filter.username ?? null,
      Number(filter.undelivered ?? false),
      filter.limit ?? -1,
    );
    return rows.reverse().map(entryOf);
  }

  busyQueues(): string[] {
    const rows = this.db.all<{ queueId: string }>('SELECT DISTINCT queueId FROM deliveries');
    return rows.map(({ queueId }) => queueId);
  }

  next(queueId: string, after: number): LedgerEntry | undefined {
    const row = this.db.get<Row>(
      `${ENTRY} FROM deliveries JOIN documents USING (sequence)
       WHERE queueId = ? AND sequence > ? ORDER BY sequence LIMIT 1`,
      queueId,
      after,
    );
    return row && entryOf(row);
  }

  async advance(sequence: number, state: 'staged' | 'moved', stagedIn: string): Promise<void> {
    const sql = 'UPDATE deliveries SET state = ?, stagedIn = ?, problem = NULL WHERE sequence = ?';
    await this.db.write(() => this.db.run(sql, state, stagedIn, sequence));
  }

  async finish(sequence: number): Promise<void> {
    const sql = `DELETE FROM deliveries WHERE sequence = ? AND state = 'moved'`;
    await this.db.write(() => this.db.run(sql, sequence));
  }

  /** Notes why a document, or with no `sequence` its whole queue, waits. Says whether that is news. */
  async delay(queueId: string, sequence: number | null, problem: string): Promise<boolean> {
    const sql = `UPDATE deliveries SET problem = ?3
      WHERE queueId = ?1 AND (?2 IS NULL OR sequence = ?2) AND problem IS NOT ?3`;
    return (await this.db.write(() => this.db.run(sql, queueId, sequence, problem))) > 0;
  }

  /** Has these documents delivered again: all of them or, if an id is unknown, none. */
  redeliver(ids: string[]): void {
    this.db.transaction(() => {
      for (const id of ids) {
        const changed = this.db.run(
          `INSERT OR REPLACE INTO deliveries (sequence, queueId)
           SELECT sequence, record ->> 'routeQueueId' FROM documents WHERE id = ?`,
          id.trim().toUpperCase(),
        );
        if (changed === 0) throw new AdminError(`There is no document "${id}".`);
      }
    });
  }
}
