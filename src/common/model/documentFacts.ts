import { isDay } from '../utils/days';
import type { DocKind, FieldDef, FieldValues } from './docTypes';
import { KINDS } from './kinds';
import { parseMoney } from './money';

/** What a capture and the server's record have in common. */
interface FilledDocument {
  kind: DocKind;
  fieldValues: FieldValues;
  refund?: boolean;
}

/** The day on the paper: its date, or else its first date field. */
export function findPaperDay(
  { kind, fieldValues }: FilledDocument,
  fields: FieldDef[],
): string | undefined {
  const key = fields.find(({ type }) => type === 'date')?.key ?? KINDS[kind].startsAsToday ?? '';
  const day = fieldValues.date ?? fieldValues[key] ?? '';
  return isDay(day) ? day : undefined;
}

/** An amount of this document in cents, negative for a refund. */
export function parseSignedCents({ refund }: FilledDocument, amount = ''): number | undefined {
  const money = parseMoney(amount);
  if (!('cents' in money)) return undefined;
  return refund ? 0 - money.cents : money.cents;
}

/** The field that is summed: its total or amount, or else its first money field but tax. */
export function findNetAmountKey(
  { fieldValues }: FilledDocument,
  fields: FieldDef[],
): string | undefined {
  const other = fields.find(({ key, type }) => type === 'money' && key !== 'tax');
  return ['total', 'amount'].find((key) => fieldValues[key] !== undefined) ?? other?.key;
}

/** What the document adds to a sum. */
export function findNetCents(document: FilledDocument, fields: FieldDef[]): number | undefined {
  return parseSignedCents(document, document.fieldValues[findNetAmountKey(document, fields) ?? '']);
}
