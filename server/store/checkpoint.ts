import { pathToFileURL } from 'node:url';
import Sqlite from 'libsql';

/**
 * Copies the write-ahead log into the database, while a second connection keeps all writers out.
 * SQLite's own checkpoints let them in, and before 3.51.3 one that overlaps a commit can lose later
 * commits (the WAL-reset bug). The modes that exclude writers also wait for readers, so none will do.
 */
export function checkpoint(sqlite: Sqlite.Database, file: string): void {
  let lock: Sqlite.Database | undefined;
  try {
    lock = new Sqlite(`${pathToFileURL(file).href}?mode=rw`);
    lock.exec('BEGIN IMMEDIATE');
    sqlite.exec('PRAGMA wal_checkpoint(PASSIVE)');
  } catch {
    // Another writer is at work, or the disk is full. Every commit is safe in the log meanwhile.
  } finally {
    lock?.close();
  }
}
