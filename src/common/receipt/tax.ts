import { type Entry, ofKind } from './entries';
import { sum, Tally } from './evidence';
import type { Sum } from './sums';

const HIGHEST_SHARE = 0.3;
const LEAST_SCORE = 2;

/** In `TAX ON 12.99 1.07` and `6% 78.30 4.70 83.00` alike, the tax is the smallest amount. */
function taxIn(entry: Entry): number {
  const amounts = entry.columns;
  const last = amounts[amounts.length - 1] ?? 0;
  return amounts.length === 2 && last < 3 * (amounts[0] ?? 0) ? last : Math.min(...amounts);
}

/** Tax lines that follow each other add up. A later block repeats them. */
function blocksOf(entries: readonly Entry[]): Entry[][] {
  const blocks: Entry[][] = [];
  for (const line of ofKind(entries, 'tax')) {
    const block = blocks[blocks.length - 1];
    if (block && block[block.length - 1]?.row === line.row - 1) block.push(line);
    else blocks.push([line]);
  }
  return blocks;
}

export function findTax(
  entries: readonly Entry[],
  sums: readonly Sum[],
  total: number | undefined,
): number | undefined {
  const tally = new Tally<number>();
  for (const line of ofKind(entries, 'taxTotal')) tally.add(taxIn(line), 'total tax', 3.5);
  for (const block of blocksOf(entries)) {
    tally.add(sum(block.map(taxIn)), 'tax lines', 3);
    for (const line of block) tally.add(taxIn(line), 'tax lines', 1);
  }
  for (const { base, parts, result } of sums) {
    const named = ofKind(parts, 'tax', 'taxTotal');
    const unnamed = ofKind(parts, 'other');
    if (named.length > 0) tally.add(sum(named.map(taxIn)), 'adds up', 3);
    else if (unnamed.length > 0 && base.kind === 'subtotal' && result.cents === total) {
      tally.add(sum(unnamed.map(taxIn)), 'adds up', 2.5);
    }
  }
  if (total !== undefined) {
    const printed = new Set(entries.flatMap((entry) => entry.columns));
    for (const tax of tally.values()) {
      if (tax > total * HIGHEST_SHARE) tally.add(tax, 'too much', -Infinity);
      if (tax > 0 && printed.has(total - tax)) tally.add(tax, 'leaves a printed amount', 2);
    }
  }
  return tally.winner(LEAST_SCORE);
}
