import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { DocKind } from '../../../src/common/model/docTypes';
import { toLocalNoon } from '../../../src/common/utils/days';
import { NEEDS_LOOK } from '../catalog/flags';
import type { Reader } from '../catalog/reader';

/** The rest of the new documents go into the next batch. Changes to posted ones are never held back. */
export const MAX_NEW_IN_BATCH = 10_000;

/** The books and the catalog differ. Written exactly as the index `catalogDue` has it. */
const IS_DUE = 'postedCents IS NOT iif(replaced OR voided, NULL, cents)';
const COUNTS = 'NOT replaced AND NOT voided';

export interface BatchFilters {
  kind?: DocKind;
  /** Only documents whose first version arrived on this day or earlier. */
  through?: string;
}

export interface DueRow {
  sequence: number;
  kind: DocKind;
  /** The amount that is posted, or that is taken back by a reversal. */
  cents: number;
  reversal: number;
  needsLook: number;
}

export interface DueTotal {
  kind: DocKind;
  added: number;
  reversed: number;
  cents: number;
  needingLook: number;
}

/** What the next batch holds, by arrival. A reversal stands just before the row that replaces it. */
export async function findDueRows(
  reader: Reader,
  { kind, through }: BatchFilters,
): Promise<DueRow[]> {
  return reader.all<DueRow>(
    `WITH due AS NOT MATERIALIZED (SELECT * FROM catalog WHERE ${IS_DUE} AND ?1 IN ('', kind)),
       reversed AS (SELECT * FROM due WHERE postedCents IS NOT NULL),
       replacing AS (SELECT sequence FROM due WHERE ${COUNTS}
         AND (sequence IN (SELECT sequence FROM reversed) OR family IN (SELECT family FROM reversed))),
       fresh AS (SELECT sequence FROM due WHERE ${COUNTS} AND (receivedAt < ?2
           OR EXISTS (SELECT 1 FROM catalog WHERE family = due.family AND receivedAt < ?2))
         ORDER BY sequence LIMIT ${MAX_NEW_IN_BATCH})
     SELECT sequence, kind, postedCents AS cents, 1 AS reversal, 0 AS needsLook, coalesce(
       (SELECT sequence FROM catalog WHERE family = reversed.family AND NOT replaced), sequence) AS place
     FROM reversed
     UNION ALL
     SELECT sequence, kind, cents, 0, ${NEEDS_LOOK}, sequence FROM catalog
     WHERE sequence IN (SELECT * FROM replacing UNION SELECT * FROM fresh)
     ORDER BY place, reversal DESC`,
    kind ?? '',
    through ? startOfDay(addDays(toLocalNoon(through), 1)).getTime() : Number.MAX_SAFE_INTEGER,
  );
}

/** All that has yet to be posted, by kind. */
export async function sumDueRows(reader: Reader): Promise<DueTotal[]> {
  return reader.all<DueTotal>(
    `SELECT kind, sum(${COUNTS}) AS added, count(postedCents) AS reversed,
       total(cents * (${COUNTS})) - total(postedCents) AS cents,
       sum(${COUNTS} AND ${NEEDS_LOOK}) AS needingLook
     FROM catalog WHERE ${IS_DUE} GROUP BY kind`,
  );
}
