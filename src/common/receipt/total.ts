import { type Entry, ofKind } from './entries';
import { sum, Tally } from './evidence';
import type { Kind } from './labels';
import type { Sum } from './sums';

const LABEL_WEIGHTS: Partial<Record<Kind, number>> = {
  finalTotal: 5,
  total: 4,
  due: 3,
  partTotal: 2.5,
  payment: 2.5,
  cash: 1,
};
const ADDITIONS: readonly Kind[] = ['tax', 'taxTotal', 'tip', 'fee', 'rounding', 'discount'];
const LEAST_SCORE = 2.5;

function weighLabels(tally: Tally<number>, entries: readonly Entry[]): void {
  for (const { kind, cents, columns } of entries) {
    const weight = LABEL_WEIGHTS[kind];
    // A total with several columns closes a table, such as a tax summary.
    if (weight && cents > 0) tally.add(cents, kind, columns.length > 1 ? weight / 2 : weight);
  }
}

function weighChange(tally: Tally<number>, entries: readonly Entry[]): void {
  entries.forEach((change, at) => {
    if (change.kind !== 'change' || change.cents === 0) return;
    for (const tendered of entries.slice(Math.max(0, at - 2), at)) {
      const paid = tendered.cents - change.cents;
      if (paid <= 0 || tally.score(paid) === 0) continue;
      tally.add(paid, 'tendered less change', 4);
      tally.add(tendered.cents, 'more than was owed', -3);
    }
  });
}

function weighSums(tally: Tally<number>, sums: readonly Sum[]): void {
  for (const { base, parts, result } of sums) {
    if (
      result.cents === 0 ||
      (['cash', 'subtotal'].includes(result.kind) &&
        parts.every((part) => !ADDITIONS.includes(part.kind)))
    )
      continue;
    const adjusts = parts.some((part) => ADDITIONS.includes(part.kind));
    if (!adjusts && base.kind !== 'subtotal') continue;
    if (parts.some((part) => part.kind === 'change')) continue;
    tally.add(result.cents, 'adds up', 3);
    if (result.cents === base.cents || !adjusts) continue;
    // Whatever spoke for the amount before the tip, tax or rounding speaks for the one after.
    if (base.kind !== 'other') tally.add(result.cents, 'supersedes', tally.score(base.cents));
  }
}

/** Subtotal and tax, where the printed total is unreadable or is not next to them. */
function weighSubtotal(tally: Tally<number>, entries: readonly Entry[]): void {
  const taxes = ofKind(entries, 'tax').map((tax) => tax.cents);
  const printed = new Set(entries.map((item) => item.cents));
  for (const subtotal of ofKind(entries, 'subtotal')) {
    for (const tax of [taxes[0], sum(taxes.slice(0, 4))]) {
      if (tax && printed.has(subtotal.cents + tax)) tally.add(subtotal.cents + tax, 'adds up', 3);
    }
  }
}

/** The final amount in cents, with any printed tip. */
export function findTotal(entries: readonly Entry[], sums: readonly Sum[]): number | undefined {
  const tally = new Tally<number>();
  weighLabels(tally, entries);
  weighSubtotal(tally, entries);
  weighSums(tally, sums);
  weighChange(tally, entries);
  return tally.winner(LEAST_SCORE);
}
