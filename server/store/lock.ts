import Sqlite from 'libsql';
import type { DataFolder } from './dataFolder';
import { AdminError, getErrorCode } from '../errors';
import { createPrivateFile } from './durable';

/**
 * Two servers on one folder would deliver twice. The lock is SQLite's, which the operating system
 * drops however the process ends. Returns the function that releases it.
 */
export function lockForServing(data: DataFolder): () => void {
  createPrivateFile(data.lock);
  const lock = new Sqlite(data.lock);
  try {
    lock.exec('PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (getErrorCode(error) !== 'SQLITE_BUSY') throw error;
    throw new AdminError(`Another server is already running on ${data.root}. Stop it first.`);
  }
  return () => void lock.close();
}
