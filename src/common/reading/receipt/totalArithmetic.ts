import type { Bill } from './bill';
import { sum } from '../../utils/statistics';
import { type Tally } from '../evidence';
import { ADJUSTMENTS, TOTALS } from '../amountLabels';
import { HIGHEST_TAX_SHARE, ofKind } from '../sums';
import { oneEditApart } from '../text';

const THREE_DECIMALS = /\b\d{1,3}[.,]\d{3}(?![\d%]|[.,]\d)/g;
const MOST_FUEL_FIGURES = 6;

/** Gallons times the price of one. */
export function fuelCosts({ rows }: Bill): number[] {
  const figures = rows
    .flatMap((row) => row.text.match(THREE_DECIMALS) ?? [])
    .slice(0, MOST_FUEL_FIGURES)
    .map((figure) => Number(figure.replace(',', '.')));
  return figures.flatMap((a, at) => figures.slice(at + 1).map((b) => 100 * a * b));
}

export function isFuelCost(cents: number, costs: readonly number[]): boolean {
  return cents > 0 && costs.some((cost) => Math.abs(cost - cents) < 1);
}

function weighFuel(tally: Tally<number>, bill: Bill): void {
  const costs = fuelCosts(bill);
  for (const { cents } of bill.entries) {
    if (isFuelCost(cents, costs)) tally.add(cents, 'adds up', 2.5);
  }
}

/** An amount plus the tax, wherever on the receipt that sum is printed. */
function weighTaxAdded(tally: Tally<number>, { entries }: Bill): void {
  const charges = entries.filter((entry) => !entry.negative && entry.cents > 0);
  const taxes = ofKind(charges, 'tax', 'taxTotal').map((tax) => tax.cents);
  const printed = new Set(charges.map((entry) => entry.cents));
  for (const tax of taxes.length > 0 ? [sum(taxes.slice(0, 1)), sum(taxes)] : []) {
    for (const { kind, cents } of ofKind(charges, 'subtotal', ...TOTALS)) {
      const isLikely =
        kind === 'subtotal' ? printed.has(cents + tax) : tally.score(cents + tax) > 2;
      if (isLikely) tally.add(cents + tax, 'adds up', 3);
    }
  }
}

/**
 * A total that lost a digit, or whose `$` was read as one. With any other error, the subtotal or
 * the tax is as likely to be the misread amount.
 */
function weighMisreadTotal(tally: Tally<number>, { entries }: Bill): void {
  entries.forEach((total, at) => {
    const [subtotal, tax] = [entries[at - 2], entries[at - 1]];
    if (subtotal?.kind !== 'subtotal' || tax?.kind !== 'tax') return;
    if (!TOTALS.includes(total.kind) || tax.cents > subtotal.cents * HIGHEST_TAX_SHARE) return;
    const [expected, read] = [String(subtotal.cents + tax.cents), String(total.cents)];
    const items = sum(entries.slice(0, at - 2).map((item) => item.cents));
    if (expected.length === read.length || !oneEditApart(expected, read)) return;
    // It is the subtotal that is misread if the items bear the total out.
    if (items + tax.cents !== total.cents) tally.add(Number(expected), 'repaired', 4.5);
  });
}

function weighSums(tally: Tally<number>, { sums }: Bill): void {
  for (const { base, parts, result } of sums) {
    const isSettlement = ofKind(parts, 'change', 'cash', 'payment', 'refund').length > 0;
    const isAdjusted = ofKind(parts, ...ADJUSTMENTS).length > 0;
    const isTaxed = ofKind(parts, 'tax', 'taxTotal').length > 0 && !base.negative;
    const isFromTotal = [...TOTALS, 'subtotal'].includes(base.kind);
    const isToTotal = [...TOTALS, 'payment', 'cash', 'rounding'].includes(result.kind);
    const isTelling = isTaxed || (isToTotal && (isAdjusted || isFromTotal));
    if (result.cents === 0 || isSettlement || !isTelling) continue;
    tally.add(result.cents, 'adds up', 3);
    // Whatever spoke for the amount before the tip, tax or rounding speaks for the one after.
    if (result.cents !== base.cents && base.kind !== 'other') {
      tally.add(result.cents, 'supersedes', tally.score(base.cents));
    }
  }
}

/** A card slip below the bill adds the tip to an amount that is printed far above. */
function weighTip(tally: Tally<number>, { entries }: Bill): void {
  entries.forEach((tip, at) => {
    const next = entries[at + 1];
    if (tip.kind !== 'tip' || tip.cents === 0 || !next || tally.score(next.cents) === 0) return;
    tally.add(next.cents, 'supersedes', tally.score(next.cents - tip.cents));
  });
}

/** What is still due after a gift card or a deposit is not the total. */
function weighPartPayment(tally: Tally<number>, { entries }: Bill): void {
  entries
    .filter(({ kind }) => kind !== 'aside')
    .forEach((total, at, sale) => {
      const [paid, rest] = [sale[at + 1], sale[at + 2]];
      if (!TOTALS.includes(total.kind) || paid?.kind !== 'payment' || !rest?.cents) return;
      if (paid.cents + rest.cents !== total.cents) return;
      tally.add(total.cents, 'paid in parts', tally.score(rest.cents));
    });
}

/** What is due after a payment is not the total, even where the total itself is unreadable. */
function weighRestAfterPayment(tally: Tally<number>, { entries, labels }: Bill): void {
  const at = labels.findIndex(
    ({ kind, hasAmount }, i) => kind === 'total' && !hasAmount && labels[i + 1]?.kind === 'payment',
  );
  const paidRow =
    at < 0 || ofKind(entries, 'total').length > 0 ? Infinity : (labels[at + 1]?.row ?? Infinity);
  for (const { cents, row } of ofKind(entries, 'due')) {
    if (row > paidRow && row <= paidRow + 2) tally.add(cents, 'only the rest', -Infinity);
  }
}

function weighChange(tally: Tally<number>, { entries }: Bill): void {
  const printed = new Set(entries.flatMap(({ kind, cents }) => (kind === 'change' ? [] : cents)));
  entries.forEach((change, at) => {
    if (change.kind !== 'change' || change.cents === 0) return;
    for (const tendered of entries.slice(Math.max(0, at - 2), at)) {
      const paid = tendered.cents - change.cents;
      const isTender = ['cash', 'payment'].includes(tendered.kind);
      if (paid <= 0 || !(isTender || tally.score(paid) > 0)) continue;
      if (printed.has(paid)) tally.add(paid, 'tendered less change', 4);
      tally.add(tendered.cents, 'more than was owed', -3);
    }
  });
}

/** These add what the receipt's own figures prove. Each builds on the scores before it. */
export const ARITHMETIC = [
  weighFuel,
  weighTaxAdded,
  weighMisreadTotal,
  weighSums,
  weighTip,
  weighPartPayment,
  weighRestAfterPayment,
  weighChange,
];
