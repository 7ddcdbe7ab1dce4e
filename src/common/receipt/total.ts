import type { Bill } from './bill';
import { ofKind } from './entries';
import { sum, Tally } from './evidence';
import { ADJUSTMENTS, type Kind, TOTALS } from './labels';
import { oneSlipApart } from './text';

const LABEL_WEIGHTS: Partial<Record<Kind, number>> = {
  finalTotal: 5,
  total: 4,
  due: 3,
  partTotal: 2.5,
  payment: 2.5,
  cash: 1,
};
const LEAST_SCORE = 2.5;
const THREE_DECIMALS = /\b\d{1,3}[.,]\d{3}(?![\d%]|[.,]\d)/g;

type Weigh = (tally: Tally<number>, bill: Bill) => void;

const weighLabels: Weigh = (tally, { entries }) => {
  for (const { kind, cents, columns } of entries) {
    const weight = LABEL_WEIGHTS[kind];
    // A total with several columns closes a table, such as a tax summary.
    if (weight && cents > 0) tally.add(cents, kind, columns.length > 1 ? weight * 0.7 : weight);
  }
};

/** Gallons times the price of one. */
const weighFuel: Weigh = (tally, { rows, entries }) => {
  const figures = rows
    .flatMap((row) => row.text.match(THREE_DECIMALS) ?? [])
    .slice(0, 6)
    .map((figure) => Number(figure.replace(',', '.')));
  const costs = figures.flatMap((a, at) => figures.slice(at + 1).map((b) => 100 * a * b));
  for (const { cents } of entries) {
    if (cents > 0 && costs.some((cost) => Math.abs(cost - cents) < 1))
      tally.add(cents, 'adds up', 2.5);
  }
};

/** Subtotal plus tax, wherever that amount is printed, or printed with one character wrong. */
const weighSubtotal: Weigh = (tally, { entries }) => {
  const taxes = ofKind(entries, 'tax').map((tax) => tax.cents);
  const printed = new Set(entries.map((entry) => entry.cents));
  for (const subtotal of ofKind(entries, 'subtotal')) {
    for (const tax of [taxes[0], sum(taxes.slice(0, 4))]) {
      if (tax && subtotal.cents > 0 && printed.has(subtotal.cents + tax))
        tally.add(subtotal.cents + tax, 'adds up', 3);
    }
  }
  entries.forEach((total, at) => {
    const [subtotal, tax] = [entries[at - 2], entries[at - 1]];
    if (subtotal?.kind !== 'subtotal' || tax?.kind !== 'tax' || !TOTALS.includes(total.kind))
      return;
    const expected = subtotal.cents + tax.cents;
    const isSlip = oneSlipApart(String(expected), String(total.cents));
    // Any of the three may be the misread one, unless the total lost or gained a digit.
    if (
      isSlip &&
      String(expected).length !== String(total.cents).length &&
      tax.cents < subtotal.cents / 4
    ) {
      tally.add(expected, 'repaired', 4.5);
    }
  });
};

const weighSums: Weigh = (tally, { sums }) => {
  for (const { base, parts, result } of sums) {
    const isAdjusted = ofKind(parts, ...ADJUSTMENTS).length > 0;
    const isSettlement = ofKind(parts, 'change', 'cash', 'payment', 'refund').length > 0;
    if (result.cents === 0 || isSettlement || !(isAdjusted || base.kind === 'subtotal')) continue;
    if (result.kind === 'subtotal' && ofKind(parts, 'tax').length === 0) continue;
    tally.add(result.cents, 'adds up', 3);
    // Whatever spoke for the amount before the tip, tax or rounding speaks for the one after.
    if (isAdjusted && result.cents !== base.cents && base.kind !== 'other') {
      tally.add(result.cents, 'supersedes', tally.score(base.cents));
    }
  }
};

/** A card slip below the bill adds the tip to an amount that is printed far above. */
const weighTip: Weigh = (tally, { entries }) => {
  entries.forEach((tip, at) => {
    const next = entries[at + 1];
    if (tip.kind !== 'tip' || tip.cents === 0 || !next || tally.score(next.cents) === 0) return;
    tally.add(next.cents, 'supersedes', tally.score(next.cents - tip.cents));
  });
};

const weighChange: Weigh = (tally, { entries }) => {
  entries.forEach((change, at) => {
    if (change.kind !== 'change' || change.cents === 0) return;
    for (const tendered of entries.slice(Math.max(0, at - 2), at)) {
      const paid = tendered.cents - change.cents;
      if (tally.score(paid) === 0) continue;
      tally.add(paid, 'tendered less change', 4);
      tally.add(tendered.cents, 'more than was owed', -3);
    }
  });
};

/** A slip whose tip and total are left for a pen prints the charge as its subtotal. */
const weighUnsignedSlip: Weigh = (tally, { entries, labels }) => {
  const [only, ...others] = entries;
  const hasBlankTip = ofKind(labels, 'tip').some((label) => !label.hasAmount);
  if (only?.kind === 'subtotal' && hasBlankTip && ofKind(others, 'tax').length === 0) {
    tally.add(only.cents, 'only amount', LEAST_SCORE);
  }
};

/** In this order: the later ones build on the scores so far. */
const EVIDENCE = [
  weighLabels,
  weighFuel,
  weighSubtotal,
  weighSums,
  weighTip,
  weighChange,
  weighUnsignedSlip,
];

/** The final amount in cents, with any printed tip. */
export function findTotal(bill: Bill): number | undefined {
  const tally = new Tally<number>();
  for (const weigh of EVIDENCE) weigh(tally, bill);
  return tally.winner(LEAST_SCORE);
}
