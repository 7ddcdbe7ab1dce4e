// Room that is kept back beside the database. A full disk would otherwise let nobody read what is
// stored: SQLite needs 32 kB to open the database, and a clerk's sign-in a little less.
import { randomBytes } from 'node:crypto';
import { appendFileSync, statSync, truncateSync } from 'node:fs';
import { isDiskFull, PRIVATE_FILE } from './durable';

const RESERVE_BYTES = 1024 * 1024;
const PORTION_BYTES = 64 * 1024;

function findReserve(database: string): { file: string; size: number } {
  const file = `${database}-reserve`;
  return { file, size: statSync(file, { throwIfNoEntry: false })?.size ?? 0 };
}

/** As far as there is room. The bytes are random, since some file systems store zeros in no space. */
export function fillReserve(database: string): void {
  const { file, size } = findReserve(database);
  try {
    appendFileSync(file, randomBytes(Math.max(0, RESERVE_BYTES - size)), { mode: PRIVATE_FILE });
  } catch (error) {
    if (!isDiskFull(error)) throw error;
  }
}

/** Frees a portion if `error` says that the disk is full. Says whether to try again. */
export function drawOnReserve(database: string, error: unknown): boolean {
  const { file, size } = findReserve(database);
  if (!isDiskFull(error) || size === 0) return false;
  truncateSync(file, Math.max(0, size - PORTION_BYTES));
  return true;
}
