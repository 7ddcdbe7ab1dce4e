import { type Ledger, ledgerOf } from './entries';
import type { Row } from './rows';
import { realigned, type Sum, sumsIn } from './sums';

/** What the money fields are read from. */
export interface Bill extends Ledger {
  rows: readonly Row[];
  sums: Sum[];
}

export function billOf(rows: readonly Row[]): Bill {
  const ledger = ledgerOf(rows);
  const entries = realigned(ledger);
  return { rows, labels: ledger.labels, entries, sums: sumsIn(entries) };
}
