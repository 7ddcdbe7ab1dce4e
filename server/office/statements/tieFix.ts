import { formatCents } from '../../../src/common/model/money';
import type { Family } from '../review/family';
import type { Edit } from '../review/officeCorrection';
import type { Charge } from './report';

export const FIXABLE_KEYS = ['total', 'date', 'last4'] as const;
export type FixableKey = (typeof FIXABLE_KEYS)[number];

/** Gives a receipt these values of a charge. */
export function buildFix({ cents, day, last4 }: Charge, keys: readonly FixableKey[]): Edit {
  const charged = { total: formatCents(Math.abs(cents)), date: day, last4 };
  return {
    values: Object.fromEntries(
      keys.filter((key) => charged[key]).map((key) => [key, charged[key]]),
    ),
    refund: keys.includes('total') ? cents < 0 : undefined,
  };
}

/** Takes back the receipt's last change, if that gave it a charge's values after a clerk tied the two. */
export function buildFixReversal(
  { versions, present, entries }: Family,
  charge: Charge,
): Edit | undefined {
  const { corrects, correctedBy, fieldValues, refund } = present.record;
  const before = versions.find(({ record }) => record.serverDocId === corrects)?.record;
  const wasTied = entries.some(
    (one) =>
      one.type === 'tie' &&
      one.byClerk &&
      one.chargeId === charge.id &&
      one.documentId === corrects,
  );
  if (!before || !correctedBy || !wasTied) return undefined;
  const charged = buildFix(charge, FIXABLE_KEYS);
  const fixed = FIXABLE_KEYS.filter((key) => fieldValues[key] === charged.values[key]);
  return {
    values: Object.fromEntries(fixed.map((key) => [key, before.fieldValues[key] ?? ''])),
    refund: !!refund === charged.refund ? !!before.refund : undefined,
  };
}
