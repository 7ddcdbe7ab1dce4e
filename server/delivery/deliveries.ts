import { parseDocumentRow, type StoredDocument, type DocumentRow } from '../store/record';
import type { Database } from '../store/database';

/** A stored document, and how far its delivery has come. */
export interface Delivery extends StoredDocument {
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

export interface DocumentFilter {
  /** Milliseconds since 1970. */
  since?: number;
  username?: string;
  undelivered?: boolean;
  /** Keeps the newest so many. */
  limit?: number;
}

const DOCUMENTS_AT_ONCE = 1000;

/** `source` is what follows FROM, and must join `documents` and `deliveries`. */
export function selectDeliveries(
  db: Database,
  source: string,
  ...values: (string | number)[]
): Delivery[] {
  const sql = `SELECT sequence, record, pageFiles, coalesce(state, 'delivered') AS state, stagedIn,
    coalesce((SELECT problem FROM queueProblems WHERE queue = queueId), problem) AS problem,
    coalesce(failures, 0) AS failures, redelivery FROM ${source}`;
  const rows = db.all<DocumentRow<Delivery>>(sql, ...values);
  return rows.map((row) => ({ ...parseDocumentRow(row), redelivery: row.redelivery === 1 }));
}

/** Oldest first. They come as one JSON array, since a million rows would fill the memory. */
export function listSequences(db: Database, filter: DocumentFilter = {}): number[] {
  const { since = 0, username = null, undelivered, limit = -1 } = filter;
  const tables = undelivered ? 'deliveries CROSS JOIN documents USING (sequence)' : 'documents';
  const sql = `SELECT json_group_array(sequence) FROM (SELECT sequence FROM ${tables}
    WHERE receivedAt >= ?1 AND (?2 IS NULL OR userId = (SELECT id FROM users WHERE username = ?2))
    ORDER BY sequence DESC LIMIT ?3)`;
  return (JSON.parse(db.value(sql, since, username, limit) ?? '[]') as number[]).reverse();
}

export function* readDeliveries(db: Database, sequences: number[]): Iterable<Delivery[]> {
  const source = `documents LEFT JOIN deliveries USING (sequence)
    WHERE sequence IN (SELECT value FROM json_each(?)) ORDER BY sequence`;
  for (let at = 0; at < sequences.length; at += DOCUMENTS_AT_ONCE) {
    yield selectDeliveries(db, source, JSON.stringify(sequences.slice(at, at + DOCUMENTS_AT_ONCE)));
  }
}

/** Oldest first, a group at a time. Documents that arrive meanwhile are left out. */
export function readDeliveryGroups(db: Database, filter?: DocumentFilter): Iterable<Delivery[]> {
  return readDeliveries(db, listSequences(db, filter));
}
