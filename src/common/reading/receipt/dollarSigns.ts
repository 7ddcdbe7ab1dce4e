import { TOTALS } from '../amountLabels';
import { best } from '../evidence';
import { ofKind, findSums } from '../sums';
import type { Entry } from './entries';

const USUAL_RATE = 0.08;

/** What an amount is if its first digit is a misread `$`. */
export function withoutDollarSign(cents: number): number | undefined {
  const rest = /^[358]((?:[1-9]\d*|0)\d\d)$/.exec(String(cents))?.[1];
  return rest === undefined ? undefined : Number(rest);
}

function listPossibleCents(entry: Entry | undefined): number[] {
  return entry ? [entry.cents, withoutDollarSign(entry.cents) ?? []].flat() : [];
}

/** The amounts of a subtotal, tax and total that add up only once a first digit is dropped. */
function provenByTheBill(entries: readonly Entry[]): number[] {
  const at = entries.findIndex(
    ({ kind }, i) => kind === 'subtotal' && entries[i + 1]?.kind === 'tax',
  );
  const [subtotal, tax] = [entries[at], entries[at + 1]];
  const totals = new Set(
    ofKind(entries.slice(at, at + 5), ...TOTALS, 'payment').flatMap(listPossibleCents),
  );
  const runs = listPossibleCents(subtotal).flatMap((base) =>
    listPossibleCents(tax).map((part) => [base, part, base + part] as const),
  );
  // A subtotal alone may as well be right, beside a total that lost its first digit.
  const isTelling = ([base, part, total]: readonly number[]): boolean =>
    base === subtotal?.cents ||
    part !== tax?.cents ||
    !entries.some(({ cents }) => cents === total);
  const proven = runs.filter((run) => totals.has(run[2]) && isTelling(run));
  return [...(best(proven, ([base, part]) => -Math.abs(part / base - USUAL_RATE)) ?? [])];
}

/** With no subtotal, the payment, if the total is that amount behind a first digit. */
function provenByThePayment(entries: readonly Entry[]): number[] {
  const [total, payment, more] = ofKind(entries, ...TOTALS, 'payment', 'cash', 'subtotal');
  if (!total || payment?.kind !== 'payment' || !TOTALS.includes(total.kind) || more) return [];
  return withoutDollarSign(total.cents) === payment.cents ? [payment.cents] : [];
}

/** Engines read `$` as 5, 8 or 3. The digit is dropped only where the arithmetic then agrees. */
export function withDollarSignsDropped(entries: readonly Entry[]): Entry[] {
  if (findSums(entries).some(({ base }) => base.kind === 'subtotal')) return [...entries];
  const proven = [...provenByTheBill(entries), ...provenByThePayment(entries)];
  return entries.map((entry) => {
    const cents = withoutDollarSign(entry.cents);
    const isMisread =
      cents !== undefined && proven.includes(cents) && !proven.includes(entry.cents);
    return isMisread && entry.kind !== 'other' ? { ...entry, cents, columns: [cents] } : entry;
  });
}
