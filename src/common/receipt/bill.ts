import { type Entry, type Ledger, ledgerOf, ofKind } from './entries';
import { best } from './evidence';
import { TOTALS } from './labels';
import type { Row } from './rows';
import { HIGHEST_TAX_SHARE, realigned, type Sum, sumsIn } from './sums';

/** What the money fields are read from. */
export interface Bill extends Ledger {
  rows: readonly Row[];
  sums: Sum[];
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

export function billOf(rows: readonly Row[]): Bill {
  const ledger = ledgerOf(rows);
  const entries = withTotalOrTaxSettled(realigned(ledger));
  return { rows, labels: ledger.labels, entries, sums: sumsIn(entries) };
}
