import { lastSequence } from '../store/documentRows';
import type { DocumentRecord } from '../store/record';
import type { Database } from '../store/database';

/** A stored document, and how far its delivery has come. */
export interface Delivery {
  sequence: number;
  record: DocumentRecord;
  pageFiles: string[];
  /**
   * `waiting`: nothing has been written that counts. `staged`: both files are whole in `stagedIn`,
   * or have left it. `moved`: both have left it, and only the empty folder remains.
   */
  state: 'waiting' | 'staged' | 'moved' | 'delivered';
  /** The staging folder: its path or, where release 1.0 made it, its name in the queue's folder. */
  stagedIn: string | null;
  /** Why its queue waits or, failing that, why it does itself. */
  problem: string | null;
  /** How many times in a row its delivery has failed. */
  failures: number;
  /** The administrator asked for it to be written again. */
  redelivery: boolean;
}

export type DeliveryRow = Omit<Delivery, 'record' | 'pageFiles' | 'redelivery'> & {
  record: string;
  pageFiles: string;
  redelivery: number | null;
};

export interface DocumentFilter {
  /** Milliseconds since 1970. */
  since?: number;
  username?: string;
  undelivered?: boolean;
  /** Keeps the newest so many. */
  limit?: number;
}

const BATCH = 1000;

export const SELECT_DELIVERY = `SELECT sequence, record, pageFiles, coalesce(state, 'delivered') AS state, stagedIn,
  coalesce((SELECT problem FROM queueProblems WHERE queue = queueId), problem) AS problem,
  coalesce(failures, 0) AS failures, redelivery`;

export function deliveryOf(row: DeliveryRow): Delivery {
  const { sequence, state, stagedIn, problem, failures } = row;
  return {
    sequence,
    record: JSON.parse(row.record) as DocumentRecord,
    pageFiles: JSON.parse(row.pageFiles) as string[],
    state,
    stagedIn,
    problem,
    failures,
    redelivery: row.redelivery === 1,
  };
}

/** Oldest first, a batch at a time. Documents that arrive meanwhile are left out. */
export function* deliveryBatches(db: Database, filter: DocumentFilter = {}): Iterable<Delivery[]> {
  const tables = filter.undelivered
    ? 'deliveries CROSS JOIN documents'
    : 'documents LEFT JOIN deliveries';
  const matching = `FROM ${tables} USING (sequence) WHERE receivedAt >= ?1 AND sequence <= ?3
    AND (?2 IS NULL OR userId = (SELECT id FROM users WHERE username = ?2))`;
  const values = [filter.since ?? 0, filter.username ?? null, lastSequence(db)];
  const newestLeftOut =
    filter.limit === undefined
      ? undefined
      : db.get<{ sequence: number }>(
          `SELECT sequence ${matching} ORDER BY sequence DESC LIMIT 1 OFFSET ?4`,
          ...values,
          filter.limit,
        );
  const sql = `${SELECT_DELIVERY} ${matching} AND sequence > ?4 ORDER BY sequence LIMIT ${BATCH}`;
  let rows = db.all<DeliveryRow>(sql, ...values, newestLeftOut?.sequence ?? 0);
  for (let last; (last = rows.at(-1)); rows = db.all<DeliveryRow>(sql, ...values, last.sequence)) {
    yield rows.map(deliveryOf);
  }
}
