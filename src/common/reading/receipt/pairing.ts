import { flatMapWithPauses, runForEach, type Pausable } from '../../utils/pausable';
import { ADJUSTMENTS, TOTALS } from '../amountLabels';
import { findAmounts } from '../amounts';
import type { Row } from '../rows';
import { ofKind } from '../sums';
import { type Bill, readBill } from './bill';

/** A "tax" that is a larger share of the total is more likely the last item, a row off. */
const USUAL_TAX_SHARE = 0.18;
const SHIFTS = [-1, 1];
const BARE_AMOUNT = /^[^a-z]*(?:[a-z][^a-z]*){0,2}$/i;

/** A row's cells without its last line, and that line, if it is an amount on its own. */
function split({ cells, pieces }: Row): { label: string[]; amount: string[] } {
  const last = pieces[pieces.length - 1]?.text ?? '';
  const text = cells.join('  ');
  const amount = [cells[cells.length - 1] ?? '', last].find(
    (end) => text.endsWith(end) && BARE_AMOUNT.test(end) && findAmounts(end).length > 0,
  );
  return amount
    ? { label: text.slice(0, -amount.length).trim().split('  ').filter(Boolean), amount: [amount] }
    : { label: cells, amount: [] };
}

/** The rows with the column of amounts moved down, or up for a negative count. */
function* shifted(rows: readonly Row[], count: number): Pausable<Row[]> {
  const parts = yield* flatMapWithPauses(rows, split);
  return yield* flatMapWithPauses(rows, (row, at) => {
    const cells = [...(parts[at]?.label ?? []), ...(parts[at - count]?.amount ?? [])];
    return cells.length > 0 ? { ...row, cells, text: cells.join('  ') } : [];
  });
}

/** Whether labels and arithmetic agree that amounts lead up to a total. */
function addsUp({ sums }: Bill): boolean {
  return sums.some(
    ({ base, parts, result }) =>
      TOTALS.includes(result.kind) &&
      result.cents > base.cents &&
      ofKind(parts, ...ADJUSTMENTS).length > 0 &&
      ofKind(parts, 'subtotal', 'cash', 'change').length === 0 &&
      ofKind(parts, 'tax').every(({ cents }) => cents <= result.cents * USUAL_TAX_SHARE),
  );
}

/** Whether what was paid, less any change, is what a total says. */
function isPaid({ entries }: Bill): boolean {
  const change = ofKind(entries, 'change')[0]?.cents ?? 0;
  const paid = new Set(ofKind(entries, 'payment', 'cash').map(({ cents }) => cents - change));
  return ofKind(entries, ...TOTALS).some(({ cents }) => cents > 0 && paid.has(cents));
}

function isSumOfItems({ sums, labels }: Bill): boolean {
  const isUntaxed = ofKind(labels, 'subtotal', ...ADJUSTMENTS).length === 0;
  return (
    isUntaxed &&
    sums.some(({ base, result }) => base.kind === 'other' && TOTALS.includes(result.kind))
  );
}

/** 2 if the bill adds up, 1 if only a payment or the items agree with its total, or else 0. */
function rateProof(bill: Bill): number {
  return addsUp(bill) ? 2 : Number(isPaid(bill) || isSumOfItems(bill));
}

/** Counts what a column that is a row off leaves: labels with no amount, and amounts with no label. */
function unpairedCount({ labels, entries }: Bill): number {
  const paired = new Set(entries.flatMap(({ kind, row }) => (kind === 'other' ? [] : row)));
  // A street's `St` reads as a subtotal, but no bill starts above its first amount.
  const named = labels.filter(
    ({ kind, row }) => kind !== 'other' && row >= (entries[0]?.row ?? 0) - 1,
  );
  const total = ofKind(named, ...TOTALS, 'partTotal', 'subtotal')[0]?.row ?? Infinity;
  const bare = named.filter(({ hasAmount, row }) => !hasAmount && row >= total - 1);
  return (
    bare.length +
    ofKind(entries, 'other').filter(({ row }) => row > total && paired.has(row - 1)).length
  );
}

/**
 * On tilted or curled paper the amounts can sit a whole row off their labels. This gives the bill
 * that adds up or, if none does, the bill as it lies and every rival that leaves less unpaired.
 */
export function* likelyBills(rows: readonly Row[]): Pausable<[Bill, ...Bill[]]> {
  const bill = yield* readBill(rows);
  const [proof, unpaired] = [rateProof(bill), unpairedCount(bill)];
  if (proof > 0 && unpaired === 0) return [bill];
  const moved = yield* runForEach(SHIFTS, (count) => shifted(rows, count));
  const rivals = yield* runForEach(moved, readBill);
  const neater = rivals.filter((rival) => unpairedCount(rival) < unpaired);
  const proven =
    neater.find((rival) => addsUp(rival) && (proof === 0 || unpairedCount(rival) === 0)) ??
    rivals.find((rival) => proof === 0 && addsUp(rival) && unpairedCount(rival) === unpaired);
  if (proven) return [proven];
  return [bill, ...neater.filter((rival) => proof === 0 || addsUp(rival))];
}
