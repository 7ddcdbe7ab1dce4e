import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { type Entry, type LabelledAmounts, findLabelledAmounts } from './entries';
import { best } from '../evidence';
import { TOTALS } from '../amountLabels';
import type { Row } from '../rows';
import { HIGHEST_TAX_SHARE, ofKind, type Sum, findSums } from '../sums';
import { toPlainWords } from '../text';

/** What the money fields are read from. */
export interface Bill extends LabelledAmounts {
  rows: readonly Row[];
  /** Each row as plain words. */
  words: readonly string[];
  sums: Sum<Entry>[];
}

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

export function* readBill(rows: readonly Row[]): Pausable<Bill> {
  const labelled = yield* findLabelledAmounts(rows);
  const entries = withTotalOrTaxSettled(labelled.entries);
  const words = yield* flatMapWithPauses(rows, (row) => toPlainWords(row.text));
  return { rows, words, labels: labelled.labels, entries, sums: findSums(entries) };
}

/** A refund prints every amount with a minus. Without them it adds up as a sale does. */
export function unsigned(bill: Bill): Bill {
  const entries = bill.entries.map((entry) => ({ ...entry, negative: false }));
  return { ...bill, entries, sums: findSums(entries) };
}
