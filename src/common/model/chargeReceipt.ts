import type { Capture, Draft, Owner } from './capture';
import { buildPrefilledDraft, type DraftSource } from './correction';
import type { FieldDef, FieldValues } from './docTypes';
import { formatCents } from './money';
import type { Charge, ReceiptRequest } from './request';
import { validate } from './validation';

// The receipt that answers a card charge starts with the bank's values. They are only suggestions,
// which the paper's reading replaces, since the bank cannot vouch for what the paper says.

/** A bank has its own name for a merchant, so a different one says nothing. */
const COMPARED_KEYS = ['date', 'total', 'last4'];

export function listChargeValues({ merchant, date, cents, last4 }: Charge): FieldValues {
  return { merchant, date, total: formatCents(Math.abs(cents)), ...(last4 && { last4 }) };
}

export function buildChargeReceipt(
  request: ReceiptRequest,
  fields: readonly FieldDef[],
  owner: Owner,
  source: DraftSource,
): Draft {
  const { values } = validate(fields, listChargeValues(request.charge));
  const refund = request.charge.cents < 0 || undefined;
  const version = {
    ...{ pages: [], fieldValues: values, suggestedKeys: Object.keys(values), touchedKeys: [] },
    ...{ refund, refundSuggested: refund },
  };
  const ref = { ...owner, kind: 'cc_receipt' } as const;
  return { ...buildPrefilledDraft(ref, { version, basis: version }, source), request };
}

/** The bank's values for the fields that the paper reads otherwise, unless the form agrees with the bank. */
export function findChargeDifferences({ request, readValues, fieldValues }: Capture): FieldValues {
  if (request?.type !== 'receipt') return {};
  const differs = ([key, charged]: [string, string]): boolean =>
    COMPARED_KEYS.includes(key) &&
    [readValues?.[key], fieldValues[key]].every((value) => value && value !== charged);
  return Object.fromEntries(Object.entries(listChargeValues(request.charge)).filter(differs));
}

/** The fields whose values only the bank has given: nobody has confirmed them, and the paper did not. */
export function listCopiedKeys(capture: Capture): string[] {
  const { request, suggestedKeys, fieldValues, carriedValues, readValues } = capture;
  if (request?.type !== 'receipt') return [];
  return suggestedKeys.filter(
    (key) => fieldValues[key] === carriedValues?.[key] && fieldValues[key] !== readValues?.[key],
  );
}
