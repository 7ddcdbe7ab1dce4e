import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { type Entry, type LabelledAmounts, findLabelledAmounts } from './entries';
import { best } from '../evidence';
import { TOTALS } from '../amountLabels';
import type { Row } from '../rows';
import { HIGHEST_TAX_SHARE, ofKind, type Sum, findSums } from '../sums';
import { toPlainWords } from '../text';
import { withDollarSignsDropped } from './dollarSigns';
import { realigned } from './realigned';

/** What the money fields are read from. */
export interface Bill extends LabelledAmounts {
  rows: readonly Row[];
  /** Each row as plain words. */
  words: readonly string[];
  sums: Sum<Entry>[];
}

const LEVY = /\b(?:state|county|city|local|district|transit)\b/i;
const MOST_LEVIES = 4;

function withTotalOrTaxSettled(entries: readonly Entry[]): Entry[] {
  const largest = best(ofKind(entries, ...TOTALS, 'subtotal'), (entry) => entry.cents)?.cents ?? 0;
  return entries.map((entry) => {
    if (entry.kind !== 'totalOrTax') return entry;
    return {
      ...entry,
      kind: entry.cents <= largest * HIGHEST_TAX_SHARE ? 'taxTotal' : 'finalTotal',
    };
  });
}

/** Beside a tax line below the subtotal, `County 1.5%` is a tax too. */
function withLeviesNamed(entries: readonly Entry[], rows: readonly Row[]): Entry[] {
  return entries.map((entry, at) => {
    if (entry.kind !== 'other' || entry.negative || !LEVY.test(rows[entry.row]?.text ?? ''))
      return entry;
    const isBelowSubtotal =
      ofKind(entries.slice(Math.max(0, at - MOST_LEVIES), at), 'subtotal').length > 0;
    const isBesideTax = [entries[at - 1], entries[at + 1]].some((next) => next?.kind === 'tax');
    return isBelowSubtotal && isBesideTax ? { ...entry, kind: 'tax' } : entry;
  });
}

export function* readBill(rows: readonly Row[]): Pausable<Bill> {
  const labelled = yield* findLabelledAmounts(rows);
  const aligned = realigned(labelled);
  yield;
  const entries = withDollarSignsDropped(withLeviesNamed(withTotalOrTaxSettled(aligned), rows));
  const words = yield* flatMapWithPauses(rows, (row) => toPlainWords(row.text));
  return { rows, words, labels: labelled.labels, entries, sums: findSums(entries) };
}

/** A refund prints every amount with a minus. Without them it adds up as a sale does. */
export function unsigned(bill: Bill): Bill {
  const entries = bill.entries.map((entry) => ({ ...entry, negative: false }));
  return { ...bill, entries, sums: findSums(entries) };
}
