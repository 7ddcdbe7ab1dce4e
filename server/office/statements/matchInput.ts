import { forEachWithPauses, type Pausable } from '../../../src/common/utils/pausable';
import type { Database } from '../../store/database';
import { fromDayNumber, toDayNumber } from './dayNumbers';
import { Holders } from './holders';
import type { MatchInput } from './matching/matchCharges';
import type { Receipt, Receipts } from './receipts';
import {
  buildChargeFacts,
  JOIN_LAST_REQUEST,
  readDayCharges,
  STATE,
  type StoredCharge,
} from './storedCharges';

/** A receipt is looked for this far before and after its charge, by its date and by its arrival. */
const DAYS_AROUND = 31;
/** An explained charge still takes its receipt until there are charges this much newer. */
const DAYS_TO_FIND_EXPLAINED = 92;

/** The days of the charges that still look for a receipt. */
function listWantingDays(db: Database): number[] {
  const sql = `SELECT DISTINCT day FROM charges INDEXED BY untiedCharges ${JOIN_LAST_REQUEST}
    WHERE charges.documentId IS NULL AND ${STATE} = 'open' AND day < ?1
    UNION SELECT day FROM charges INDEXED BY untiedCharges WHERE documentId IS NULL AND day >= ?1`;
  const newest = db.value<string | null>('SELECT max(day) FROM charges');
  if (!newest) return [];
  const recent = fromDayNumber(toDayNumber(newest) - DAYS_TO_FIND_EXPLAINED);
  return db.column<string>(sql, recent).map(toDayNumber);
}

function listDaysAround(days: number[]): number[] {
  const around = new Set<number>();
  for (const day of days) {
    for (let one = day - DAYS_AROUND; one <= day + DAYS_AROUND; one++) around.add(one);
  }
  return [...around].sort((one, other) => one - other);
}

/** The receipts that are not tied and may belong to charges of these days, in order of their days. */
export function* readReceiptsAround(receipts: Receipts, days: number[]): Pausable<Receipt[]> {
  const found = new Map<string, Receipt>();
  for (const day of listDaysAround(days)) {
    const dated = yield* receipts.readDated(day);
    const delayed = yield* receipts.readLongDelayed(day, DAYS_AROUND);
    for (const one of [...dated, ...delayed]) if (!one.isTied) found.set(one.documentId, one);
  }
  return [...found.values()].sort((one, other) => one.dayNumber - other.dayNumber);
}

/** A refusal holds for every version of its receipt. */
function readRefusals(db: Database): Pick<MatchInput, 'isRefused' | 'needsClerk'> {
  const rows = db.all<{ chargeId: string; presentId: string; wasTied: number }>(
    `SELECT chargeId, wasTied, coalesce(present.id, refused.id) AS presentId FROM refusals
     JOIN documents AS refused ON refused.id = documentId JOIN catalog USING (sequence)
     LEFT JOIN catalog AS version ON version.family = catalog.family AND NOT version.replaced
     LEFT JOIN documents AS present ON present.sequence = version.sequence`,
  );
  const refused = new Set(rows.map(({ chargeId, presentId }) => `${chargeId} ${presentId}`));
  const undone = new Set(rows.flatMap((row) => (row.wasTied ? [row.chargeId, row.presentId] : [])));
  return {
    isRefused: ({ charge, receipt }) => refused.has(`${charge.id} ${receipt.documentId}`),
    needsClerk: ({ charge, receipt }) => undone.has(charge.id) || undone.has(receipt.documentId),
  };
}

/** Reads only the weeks around charges that lack a receipt, however many years are stored. */
export function* readMatchInput(db: Database, receipts: Receipts): Pausable<MatchInput> {
  const days = listWantingDays(db);
  const holders = new Holders(db);
  const input: MatchInput = {
    charges: [],
    receipts: yield* readReceiptsAround(receipts, days),
    tied: [],
    ...readRefusals(db),
  };
  const take = (stored: StoredCharge): void => {
    const charge = buildChargeFacts(stored, holders);
    const receipt = stored.documentId && receipts.find(stored.documentId);
    if (receipt) input.tied.push({ charge, receipt });
    // The rest of a statement that is half imported may hold a rival.
    else if (!stored.documentId && stored.firstDay) input.charges.push(charge);
  };
  for (const day of listDaysAround(days)) {
    yield* forEachWithPauses(yield* readDayCharges(db, fromDayNumber(day)), take);
  }
  return input;
}
