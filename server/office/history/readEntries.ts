import type { Database } from '../../store/database';
import type { Entry } from './events';

function selectEntries(db: Database, where: string, value: string): Entry[] {
  const sql = `SELECT entry FROM history WHERE ${where} ORDER BY number`;
  return db.column<string>(sql, value).map((entry) => JSON.parse(entry) as Entry);
}

/** Oldest first. */
export function readDocumentEntries(db: Database, documentIds: string[]): Entry[] {
  const where = 'documentId IN (SELECT value FROM json_each(?))';
  return selectEntries(db, where, JSON.stringify(documentIds));
}

/** Oldest first. */
export function readChargeEntries(db: Database, chargeId: string): Entry[] {
  return selectEntries(db, 'chargeId = ?', chargeId);
}
