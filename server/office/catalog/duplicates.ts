import type { Database } from '../../store/database';

/** Whether the row `own` has a twin. One that was called no duplicate is the twin of later arrivals only. */
export const IS_TWIN = `twin.duplicateKey = own.duplicateKey AND twin.sequence <> own.sequence
  AND own.notDuplicateAt IS NULL AND coalesce(twin.notDuplicateAt, 0) < own.receivedAt`;

/**
 * Marks the likely duplicates again, once the row `changed` has got or lost this key. Two more rows
 * are enough to look at: where there are others still, each keeps a twin.
 */
export function markDuplicates(db: Database, key: string | null, changed: number): void {
  if (key === null) return;
  db.run(
    `UPDATE catalog AS own SET duplicate = EXISTS (SELECT 1 FROM catalog AS twin WHERE ${IS_TWIN})
     WHERE sequence = ?2 OR sequence IN (
       SELECT sequence FROM catalog WHERE duplicateKey = ?1 AND notDuplicateAt IS NULL LIMIT 2)`,
    key,
    changed,
  );
}
