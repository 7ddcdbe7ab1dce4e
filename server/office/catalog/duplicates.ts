import type { Database } from '../../store/database';

/** Of more equal documents than this, the older ones keep their mark until it is their own turn. */
const MOST_MARKED = 50;

const writeTieTest = (row: string): string => `EXISTS (SELECT 1 FROM documents AS tied
  CROSS JOIN charges ON charges.documentId = tied.id WHERE tied.sequence = ${row}.sequence)`;

/**
 * Whether the row `own` has a twin. One that was called no duplicate is the twin of later arrivals
 * only. Two charges, or two senders' different cards, are two purchases; one sender's card may be misread.
 */
export const IS_TWIN = `twin.duplicateKey = own.duplicateKey AND twin.sequence <> own.sequence
  AND own.notDuplicateAt IS NULL AND coalesce(twin.notDuplicateAt, 0) < own.receivedAt
  AND (twin.userId = own.userId OR coalesce(twin.card = own.card, 1))
  AND NOT (${writeTieTest('own')} AND ${writeTieTest('twin')})`;

/** Marks the likely duplicates again, once the row `changed` has got or lost this key or a tie. */
export function markDuplicates(db: Database, key: string | null, changed: number): void {
  if (key === null) return;
  db.run(
    `UPDATE catalog AS own SET duplicate = NOT duplicate
     WHERE (sequence = ?2 OR sequence IN (
         SELECT sequence FROM catalog WHERE duplicateKey = ?1 ORDER BY sequence DESC LIMIT ${MOST_MARKED}))
       AND duplicate <> EXISTS (SELECT 1 FROM catalog AS twin WHERE ${IS_TWIN})`,
    key,
    changed,
  );
}
