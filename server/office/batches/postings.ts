import type { DocKind } from '../../../src/common/model/docTypes';
import type { Database } from '../../store/database';
import type { Person } from '../../store/record';
import type { Entry } from '../history/events';

/** One row of a batch. `cents` is null for a document that a restore has lost. */
export interface Posting {
  documentId: string;
  cents: number | null;
  reversal?: true;
}

export interface KindTotal {
  kind: DocKind;
  rows: number;
  cents: number;
}

export interface BatchEvent {
  type: 'batch';
  number: number;
  postings: Posting[];
  /** The file, exactly as it is downloaded. */
  csv: string;
  totals: KindTotal[];
  /** How many of its documents needed a look when it was made. */
  needingLook: number;
}

export type BatchSummary = Omit<Entry<BatchEvent>, 'postings' | 'csv'>;

/** Gives rows of the catalog the amount that the books hold for them, or null if they hold none. */
const UPDATE_POSTED = `UPDATE catalog SET postedCents = (
    SELECT iif(reversal, NULL, coalesce(postings.cents, catalog.cents))
    FROM documents JOIN postings ON documentId = id WHERE documents.sequence = catalog.sequence
    ORDER BY place DESC LIMIT 1)`;

export function applyBatch(
  db: Database,
  { postings, csv: _, ...summary }: Entry<BatchEvent>,
): void {
  const { number, id } = summary;
  db.run('INSERT INTO batches VALUES (?, ?, ?)', number, id, JSON.stringify(summary));
  db.run(
    `INSERT INTO postings (batch, documentId, cents, reversal)
     SELECT ?, value ->> 'documentId', value ->> 'cents', value ->> 'reversal' IS NOT NULL
     FROM json_each(?)`,
    number,
    JSON.stringify(postings),
  );
  const posted = 'SELECT sequence FROM postings JOIN documents ON id = documentId WHERE batch = ?';
  db.run(`${UPDATE_POSTED} WHERE sequence IN (${posted})`, number);
}

/** For a new row of the catalog, since after a recovery or a restore its postings come first. */
export function applyEarlierPostings(db: Database, sequence: number, documentId: string): void {
  if (db.count('postings WHERE documentId = ?', documentId) === 0) return;
  db.run(`${UPDATE_POSTED} WHERE sequence = ?`, sequence);
}

export function readLastBatchNumber(db: Database): number {
  return db.value<number | null>('SELECT max(number) FROM batches') ?? 0;
}

/** The batch that holds the document now. Nothing if none has posted it, or the last reversed it. */
export function findPostingBatch(db: Database, documentId: string): number | undefined {
  const last = listPostings(db, [documentId]).at(-1);
  return last?.reversal ? undefined : last?.batch;
}

/** 0 if none of these documents was ever posted. */
export function findLastPostingBatch(db: Database, documentIds: string[]): number {
  const sql = `SELECT max(+batch) FROM postings
    WHERE documentId IN (SELECT value FROM json_each(?)) AND NOT reversal`;
  return db.value<number | null>(sql, JSON.stringify(documentIds)) ?? 0;
}

export interface PastPosting {
  documentId: string;
  batch: number;
  reversal: boolean;
  at: string;
  by: Person | null;
}

/** Each time that one of these documents was posted or reversed, oldest first. */
export function listPostings(db: Database, documentIds: string[]): PastPosting[] {
  const rows = db.all<{ documentId: string; batch: number; reversal: number; summary: string }>(
    `SELECT documentId, batch, reversal, summary FROM postings JOIN batches ON number = batch
     WHERE documentId IN (SELECT value FROM json_each(?)) ORDER BY place`,
    JSON.stringify(documentIds),
  );
  return rows.map(({ documentId, batch, reversal, summary }) => {
    const { at, by } = JSON.parse(summary) as BatchSummary;
    return { documentId, batch, reversal: !!reversal, at, by };
  });
}
