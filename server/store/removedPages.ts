import type { Database } from './database';
import { refOfFile } from './pageFiles';

/** The retention setting may remove a document's pages while a command goes through them. */
export function hasPagesRemoved(db: Database, sequence: number): boolean {
  return db.count('removedPages WHERE sequence = ?', sequence) > 0;
}

/** The files that the retention setting has given up, and may not have deleted yet. */
export function listFilesLeft(db: Database): string[] {
  const sql = 'SELECT filesLeft FROM removedPages WHERE filesLeft IS NOT NULL';
  return db.column<string>(sql).flatMap((files) => JSON.parse(files) as string[]);
}

/** A page without a row is never reported as damaged, so no phone sends it again. */
export function forgetPage(db: Database, file: string): void {
  db.run('DELETE FROM pages WHERE ref = ? AND file = ?', refOfFile(file), file);
}

/** Tells a copy of the database that the retention setting has removed this file of a document. */
export function markPagesRemoved(db: Database, sequence: number, file: string): void {
  db.run('INSERT OR IGNORE INTO removedPages (sequence) VALUES (?)', sequence);
  db.run('DELETE FROM deliveries WHERE sequence = ?', sequence);
  forgetPage(db, file);
}
