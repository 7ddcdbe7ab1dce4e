import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { clamp } from '../../utils/statistics';
import { classifyLabel, type LabelKind, TOTALS } from '../amountLabels';
import { hasAmount, withThousandsJoined } from '../amounts';
import type { Row } from '../rows';
import { findSums, HIGHEST_TAX_SHARE, ofKind, type Sum } from '../sums';
import { toPlainWords } from '../text';
import { type Bill, type Classify, type Entry, readBill } from './bill';
import type { Clues } from './chances';

/** One way to take the rows, and what speaks for it. */
export interface Pairing {
  bill: Bill;
  clues: Clues;
}

type Parts = Record<'label' | 'amount', string[]>;

const BARE_AMOUNT = /^[^a-z]*(?:[a-z][^a-z]*){0,2}$/i;
/** Engines read `$` as 5, 8 or 3, and a decimal point as a space or a dash. */
const REPAIRS = [
  ['dollarsRestored', /(^|[^$] )[358](?=(?:[1-9]\d*|0(?!\.00))\.\d\d$)/, '$1$$'],
  ['pointsRestored', /([ $]\d{1,4})[ -](\d\d)$/, '$1.$2'],
] as const;

/** A row's cells without its last line, and that line, if it is an amount on its own. */
function split({ cells, pieces }: Row): Parts {
  const last = pieces[pieces.length - 1]?.text ?? '';
  const text = cells.join('  ');
  const amount = [cells[cells.length - 1] ?? '', last].find(
    (end) => text.endsWith(end) && BARE_AMOUNT.test(end) && hasAmount(end),
  );
  return amount
    ? { label: text.slice(0, -amount.length).trim().split('  ').filter(Boolean), amount: [amount] }
    : { label: cells, amount: [] };
}

/** The rows with the column of amounts moved down, or up for a negative count. */
function shift(rows: readonly Row[], parts: readonly Parts[], count: number): Pausable<Row[]> {
  return flatMapWithPauses(rows, (row, at) => {
    const cells = [...(parts[at]?.label ?? []), ...(parts[at - count]?.amount ?? [])];
    const text = cells.join('  ');
    if (text === row.text) return row;
    return cells.length > 0 ? { ...row, cells, text, words: toPlainWords(text) } : [];
  });
}

function rewrite(rows: readonly Row[], change: (cell: string) => string): Pausable<Row[]> {
  return flatMapWithPauses(rows, (row) => {
    const text = change(row.text);
    return text === row.text ? row : { ...row, text, cells: row.cells.map(change) };
  });
}

/** The pairings of one receipt share their labels, so each is classified once. */
function createClassifier(): Classify {
  const kinds = new Map<string, LabelKind>();
  return (printed) => {
    const label = printed.trim();
    if (!kinds.has(label)) kinds.set(label, classifyLabel(label));
    return kinds.get(label)!;
  };
}

const isSmallRise = ({ base, result }: Sum<Entry>): boolean =>
  result.cents <= base.cents * (1 + HIGHEST_TAX_SHARE);

/** Some amounts add up by chance, but few as a subtotal, a likely tax and a total do. */
function isTaxedSale(sum: Sum<Entry>): boolean {
  const isTaxed = ofKind(sum.parts, 'tax', 'taxTotal').length > 0;
  return (
    sum.base.kind === 'subtotal' && isTaxed && isSmallRise(sum) && TOTALS.includes(sum.result.kind)
  );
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
 * curled paper the amounts can sit rows off their labels, and in `1 380.00` the 1 may be a count.
 */
export function* listPairings(printed: readonly Row[]): Pausable<[Pairing, ...Pairing[]]> {
  const rows = yield* rewrite(printed, withThousandsJoined);
  const classify = createClassifier();
  const bill = yield* readBill(rows, classify);
  const unpaired = countUnpaired(bill);
  const addsUp = bill.sums.some(({ result }) => TOTALS.includes(result.kind));
  const pairings: [Pairing, ...Pairing[]] = [{ bill, clues: {} }];
  if (addsUp && unpaired === 0) return pairings;
  function* offer(clue: string, other: readonly Row[], needsProof = false): Pausable<void> {
    if (other.every((row, at) => row === rows[at])) return;
    const rival = yield* readBill(other, classify);
    const neater = clamp(unpaired - countUnpaired(rival), -2, 2);
    if (!needsProof || rival.sums.some(isTaxedSale))
      pairings.push({ bill: rival, clues: { [clue]: true, neater } });
  }
  yield* offer('countsApart', printed);
  const mayBeTwoRowsOff =
    !bill.sums.some(isTaxedSale) && findSums(bill.entries, true).some(isSmallRise);
  const parts = yield* flatMapWithPauses(rows, split);
  for (const count of mayBeTwoRowsOff ? [-1, 1, -2, 2] : [-1, 1])
    yield* offer('moved', yield* shift(rows, parts, count), Math.abs(count) > 1);
  for (const [clue, pattern, meant] of addsUp ? [] : REPAIRS)
    yield* offer(clue, yield* rewrite(rows, (text) => text.replace(pattern, meant)));
  return pairings;
}
