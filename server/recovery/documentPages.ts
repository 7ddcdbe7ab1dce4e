import type { Database } from '../store/database';
import { refOfFile } from '../store/pageFiles';

export interface DocumentPage {
  /** Of its document. */
  sequence: number;
  file: string;
  /** Null for a page that release 1.0 stored, until it is first checked. */
  bytes: number | null;
  /** For messages: the page's number, its document and its file. */
  name: string;
}

/** Few, since each of their pages may be in memory at once. */
const DOCUMENTS_AT_ONCE = 4;

/** The pages of every document that still has them, a few documents at a time. Two may have a page in common. */
export function* documentPages(db: Database): Iterable<DocumentPage[]> {
  type Row = { sequence: number; id: string; pageFiles: string };
  const sql = `SELECT sequence, id, pageFiles FROM documents
    WHERE sequence > ? AND sequence NOT IN (SELECT sequence FROM removedPages)
    ORDER BY sequence LIMIT ${DOCUMENTS_AT_ONCE}`;
  const bytesOf = (file: string): number | null =>
    db.value<number | null>('SELECT bytes FROM pages WHERE ref = ?', refOfFile(file)) ?? null;
  let rows = db.all<Row>(sql, 0);
  for (let last; (last = rows.at(-1)); rows = db.all<Row>(sql, last.sequence)) {
    yield rows.flatMap(({ sequence, id, pageFiles }) =>
      (JSON.parse(pageFiles) as string[]).map((file, at) => ({
        sequence,
        file,
        bytes: bytesOf(file),
        name: `Page ${at + 1} of ${id} (pages/${file})`,
      })),
    );
  }
}

/** The retention setting may remove a document's pages while a command goes through them. */
export function hasPagesRemoved(db: Database, sequence: number): boolean {
  return db.count('removedPages WHERE sequence = ?', sequence) > 0;
}

/** The files that the retention setting has given up, and may not have deleted yet. */
export function listFilesLeft(db: Database): string[] {
  const sql = 'SELECT filesLeft FROM removedPages WHERE filesLeft IS NOT NULL';
  return db.column<string>(sql).flatMap((files) => JSON.parse(files) as string[]);
}

/** Tells a copy of the database that the retention setting has removed this file of a document. */
export function markPagesRemoved(db: Database, sequence: number, file: string): void {
  db.run('INSERT OR IGNORE INTO removedPages (sequence) VALUES (?)', sequence);
  db.run('DELETE FROM deliveries WHERE sequence = ?', sequence);
  db.run('DELETE FROM pages WHERE ref = ? AND file = ?', refOfFile(file), file);
}
