import type { Database } from '../../store/database';

/** Of more equal documents than this, only the latest are compared, so that a crowd costs no more. */
const MOST_COMPARED = 40;

/** The rows that share `key`, an SQL expression: the latest, and the row `?1`. */
function selectEquals(key: string): string {
  return `WITH equals AS MATERIALIZED (
    SELECT sequence, userId, card, receivedAt, notDuplicateAt, EXISTS (
      SELECT 1 FROM documents CROSS JOIN charges ON documentId = documents.id
      WHERE documents.sequence = catalog.sequence) AS isTied
    FROM catalog NOT INDEXED WHERE duplicateKey = ${key} AND sequence IN (SELECT ?1 UNION ALL SELECT * FROM (
      SELECT sequence FROM catalog WHERE duplicateKey = ${key} ORDER BY sequence DESC LIMIT ${MOST_COMPARED})))`;
}

/**
 * One that was called no duplicate is the twin of later arrivals only. Two charges are two purchases,
 * and so are two senders' different cards; one sender's may have been misread.
 */
const IS_TWIN = `twin.sequence <> own.sequence AND NOT (own.isTied AND twin.isTied)
  AND own.notDuplicateAt IS NULL AND coalesce(twin.notDuplicateAt, 0) < own.receivedAt
  AND (twin.userId = own.userId OR coalesce(twin.card = own.card, 1))`;

/** Selects the sequences of the likely duplicates of the row `?1`. */
export const SELECT_TWINS = `${selectEquals('(SELECT duplicateKey FROM catalog WHERE sequence = ?1)')}
  SELECT twin.sequence FROM equals AS own, equals AS twin WHERE own.sequence = ?1 AND ${IS_TWIN}`;

/** Marks the likely duplicates again, once the row `changed` has got or lost this key or a tie. */
export function markDuplicates(db: Database, key: string | null, changed: number): void {
  if (key === null) return;
  db.run(
    `${selectEquals('?2')} UPDATE catalog SET duplicate = NOT duplicate
     WHERE sequence IN (SELECT ?1 UNION SELECT sequence FROM equals) AND duplicate <> (sequence IN (
       SELECT sequence FROM equals AS own WHERE EXISTS (SELECT 1 FROM equals AS twin WHERE ${IS_TWIN})))`,
    changed,
    key,
  );
}
