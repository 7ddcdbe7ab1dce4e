import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { clamp } from '../../utils/statistics';
import { TOTALS } from '../amountLabels';
import { findAmounts, withThousandsJoined } from '../amounts';
import type { Row } from '../rows';
import { ofKind } from '../sums';
import { type Bill, readBill } from './bill';
import type { Clues } from './chances';

/** One way to take the rows, and what speaks for it. */
export interface Pairing {
  bill: Bill;
  clues: Clues;
}

const BARE_AMOUNT = /^[^a-z]*(?:[a-z][^a-z]*){0,2}$/i;
/** Engines read `$` as 5, 8 or 3, and a decimal point as a space or a dash. */
const REPAIRS = [
  ['dollarsRestored', /(^|[^$] )[358](?=(?:[1-9]\d*|0(?!\.00))\.\d\d$)/, '$1$$'],
  ['pointsRestored', /([ $]\d{1,4})[ -](\d\d)$/, '$1.$2'],
] as const;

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
function* shift(rows: readonly Row[], count: number): Pausable<Row[]> {
  const parts = yield* flatMapWithPauses(rows, split);
  return yield* flatMapWithPauses(rows, (row, at) => {
    const cells = [...(parts[at]?.label ?? []), ...(parts[at - count]?.amount ?? [])];
    return cells.length > 0 ? { ...row, cells, text: cells.join('  ') } : [];
  });
}

function rewrite(rows: readonly Row[], change: (cell: string) => string): Pausable<Row[]> {
  return flatMapWithPauses(rows, (row) => ({
    ...row,
    text: change(row.text),
    cells: row.cells.map(change),
  }));
}

/** Counts what a column that is a row off leaves: labels with no amount, and amounts with no label. */
function countUnpaired({ labels, entries }: Bill): number {
  const paired = new Set(entries.flatMap(({ kind, row }) => (kind === 'other' ? [] : row)));
  // A street's `St` reads as a subtotal, but no bill starts above its first amount.
  const named = labels.filter(
    ({ kind, row }) => kind !== 'other' && row >= (entries[0]?.row ?? 0) - 1,
  );
  const [first = ofKind(named, 'partTotal')[0]] = ofKind(named, ...TOTALS, 'subtotal');
  const total = first?.row ?? Infinity;
  const bare = named.filter(({ hasAmount, row }) => !hasAmount && row >= total - 1);
  return (
    bare.length +
    ofKind(entries, 'other').filter(({ row }) => row > total && paired.has(row - 1)).length
  );
}

/**
 * The bill as it lies, and its rivals if it leaves something over or does not add up. On tilted or
 * curled paper the amounts can sit a row off their labels, and in `1 380.00` the 1 may be a count.
 */
export function* listPairings(printed: readonly Row[]): Pausable<[Pairing, ...Pairing[]]> {
  const rows = yield* rewrite(printed, withThousandsJoined);
  const bill = yield* readBill(rows);
  const unpaired = countUnpaired(bill);
  const addsUp = bill.sums.some(({ result }) => TOTALS.includes(result.kind));
  if (addsUp && unpaired === 0) return [{ bill, clues: {} }];
  const variants: [clue: string, rows: readonly Row[]][] = [['countsApart', printed]];
  for (const count of [-1, 1]) variants.push(['movedOneRow', yield* shift(rows, count)]);
  for (const [clue, pattern, meant] of addsUp ? [] : REPAIRS) {
    variants.push([clue, yield* rewrite(rows, (text) => text.replace(pattern, meant))]);
  }
  const pairings: [Pairing, ...Pairing[]] = [{ bill, clues: {} }];
  for (const [clue, other] of variants) {
    if (other.every(({ text }, at) => text === rows[at]?.text)) continue;
    const rival = yield* readBill(other);
    const neater = clamp(unpaired - countUnpaired(rival), -2, 2);
    pairings.push({ bill: rival, clues: { [clue]: true, neater } });
  }
  return pairings;
}
