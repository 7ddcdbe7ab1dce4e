import type { Database } from '../store/database';

/** Whether the retention setting has removed this document's pages. */
export function arePagesRemoved(db: Database, sequence: number): boolean {
  return db.count('removedPages WHERE sequence = ?', sequence) > 0;
}
