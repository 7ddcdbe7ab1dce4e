import { existsSync } from 'node:fs';
import { hasDatabase, type DataFolder } from '../store/dataFolder';
import { AdminError, getErrorCode, getErrorMessage } from '../errors';
import { Database } from '../store/database';
import { isDiskFull } from '../store/durable';
import { drawOnReserve } from '../store/reserve';

export const WAYS_TO_RECOVER =
  'No page was deleted. Put the newest good server.db in its place, from a backup if need be, then run the recover command. With no such file, recover makes a new one.';

/** The database is missing, empty or damaged. */
export class UnusableDatabase extends AdminError {}

export function lostDatabase(data: DataFolder): UnusableDatabase {
  const state = existsSync(data.database) ? 'is empty' : 'is missing';
  return new UnusableDatabase(`The database ${data.database} ${state}. ${WAYS_TO_RECOVER}`);
}

function damagedDatabase(data: DataFolder, why: string): UnusableDatabase {
  return new UnusableDatabase(
    `The database ${data.database} is damaged (${why}). ${WAYS_TO_RECOVER}`,
  );
}

function explainOpenFailure(data: DataFolder, error: unknown): unknown {
  if (isDiskFull(error)) {
    return new AdminError(`The disk of ${data.database} is full. Free some room, and try again.`);
  }
  const isDamage = /^SQLITE_(CORRUPT|NOTADB)/.test(getErrorCode(error) ?? '');
  return isDamage ? damagedDatabase(data, getErrorMessage(error)) : error;
}

/** Opens the database of a folder that has had one, and never makes a new one in its place. */
export function openDatabase(data: DataFolder): Database {
  if (!hasDatabase(data)) throw lostDatabase(data);
  try {
    return new Database(data.database);
  } catch (error) {
    if (drawOnReserve(data.database, error)) return openDatabase(data);
    throw explainOpenFailure(data, error);
  }
}

/** Reads the whole database, which takes too long for every start. */
export function openSoundDatabase(data: DataFolder): Database {
  const db = openDatabase(data);
  try {
    const outcome = db.value('PRAGMA quick_check(1)');
    if (outcome !== 'ok') throw damagedDatabase(data, String(outcome).replaceAll('\n', ' '));
    return db;
  } catch (error) {
    db.close();
    throw explainOpenFailure(data, error);
  }
}
