import { sum } from '../../utils/statistics';
import { TAX_WORD } from '../amountLabels';
import { addUp, findSums, HIGHEST_TAX_SHARE, ofKind } from '../sums';
import { oneEditApart } from '../text';
import type { Bill, Entry } from './bill';
import { type Clues, collectClues, type Note } from './chances';

const LEVY = /\b(?:state|county|city|local|district|transit)\b/i;
const TABLE_HEADING = /SUMMARY|RATE|CODE|ANALYSIS|NET/;
const TABLE_ROWS = 5;
const USUAL_HIGHEST_SHARE = 0.17;

/** In `TAX ON 12.99 1.07` and `5.00 40.00 2.00 42.00` alike, the tax follows what it is a share of. */
function readTaxCents({ columns, cents, negative }: Entry): number {
  if (negative) return -cents;
  const share = columns.find((amount, at) => amount <= (columns[at - 1] ?? -1) * 0.3);
  const [first = 0] = columns;
  return share ?? (first <= cents * 0.3 ? first : cents);
}

/** Tax lines that follow each other add up. A later block repeats them, unless each night is taxed. */
function noteLines(note: Note, { entries, rows }: Bill, total: number): void {
  const isLine = (entry?: Entry): boolean =>
    entry?.kind === 'tax' || (entry?.kind === 'other' && LEVY.test(rows[entry.row]?.text ?? ''));
  let block: Entry[] = [];
  entries.forEach((line, at) => {
    note(readTaxCents(line), `${line.kind}Label`, ['tax', 'taxTotal'].includes(line.kind));
    if (!isLine(line)) return;
    block.push(line);
    if (isLine(entries[at + 1]) && entries[at + 1]!.row <= line.row + 2) return;
    note(sum(block.map(readTaxCents)), 'wholeBlock', ofKind(block, 'tax').length > 0);
    block = [];
  });
  const taxes = sum(ofKind(entries, 'tax').map(readTaxCents));
  // The heading may quote the nightly rate, so the charges are counted from the bottom up.
  let charged = taxes;
  for (const charge of ofKind(entries, 'other', 'fee').reverse()) {
    charged += addUp([charge]);
    note(taxes, 'addsUp', taxes > 0 && charged === total);
  }
}

/** Where prices include the tax, only a table of rates at the foot gives it. */
function noteTable(note: Note, { rows, entries }: Bill, total: number): void {
  const headings = rows.map(({ words }) => TABLE_HEADING.test(words) && TAX_WORD.test(words));
  const totalRow = entries.find((entry) => entry.cents === total)?.row ?? Infinity;
  const rates = entries.filter(
    ({ row, columns }) =>
      row > totalRow &&
      columns.length > 1 &&
      headings.slice(Math.max(0, row - TABLE_ROWS), row).includes(true) &&
      !/TOTAL/i.test(rows[row]?.text ?? ''),
  );
  const isEven = new Set(rates.map(({ columns }) => columns.length)).size === 1;
  note(sum(rates.map(readTaxCents)), 'inTable', isEven);
}

/** What lies between subtotal and total may have no label, or be misread or a row off. */
function noteGap(note: Note, { entries, labels, rows, sums }: Bill, total: number): void {
  for (const { base, parts } of sums.filter(({ result }) => result.cents === total)) {
    const taxes = ofKind(parts, 'tax', 'taxTotal');
    const unnamed = ofKind(parts, 'other').filter(({ negative }) => !negative);
    if (taxes.length > 0) note(addUp(taxes), 'addsUp');
    else note(addUp(unnamed), 'addsUpWithoutLabel', unnamed.length > 0 && base.kind === 'subtotal');
  }
  const taxLabels = ofKind(labels, 'tax', 'taxTotal');
  const nearLabel = new Set(taxLabels.flatMap(({ row }) => [row - 1, row, row + 1]));
  for (const { parts, result } of findSums(entries, true)) {
    const fits = parts.length <= taxLabels.length && parts.every(({ row }) => nearLabel.has(row));
    note(addUp(parts), 'addsUpNearLabel', fits && result.cents === total);
  }
  const start = entries.findIndex(({ kind }) => kind === 'subtotal');
  const end = entries.findIndex(({ cents }, at) => at > start && cents === total);
  if (start < 0) return;
  const between = entries.slice(start + 1, end < 0 ? undefined : end);
  const gap =
    total - addUp([entries[start]!, ...ofKind(between, 'tip', 'fee', 'discount', 'rounding')]);
  const [printed] = ofKind(between, 'tax');
  // `TAX EXEMPT` is no tax line, but `TAX 00` is one that lost its point.
  const isUnreadable = taxLabels.some(
    ({ row, hasAmount }) => !hasAmount && (gap > 0 || /[\dO]{2}$/.test(rows[row]?.text ?? '')),
  );
  note(gap, 'gapAtBareLabel', !printed && isUnreadable);
  note(gap, 'gapDigitOff', !!printed && oneEditApart(String(gap), String(printed.cents)));
}

/** The taxes that may be a row off: a fee above has no amount, or a likely tax below no label. */
function listAstray({ entries, labels }: Bill, highest: number): number[] {
  const byRow = new Map(labels.map((label) => [label.row, label]));
  return entries.flatMap(({ kind, cents, row }, at) => {
    const [above, next] = [byRow.get(row - 1), entries[at + 1]];
    const isBare = next?.row === row + 1 && !byRow.has(next.row) && next.columns.length === 1;
    const isOff = (above?.kind === 'fee' && !above.hasAmount) || (isBare && next.cents <= highest);
    return kind === 'tax' && isOff ? cents : [];
  });
}

/** Every amount that may be the sum of the tax lines. A receipt with no tax line has none, not zero. */
export function findTaxClues(bill: Bill, total: number | undefined): Map<number, Clues> {
  const { found, note } = collectClues(0);
  for (const noteSome of [noteLines, noteTable, noteGap]) noteSome(note, bill, total ?? NaN);
  const printed = new Set(bill.entries.flatMap(({ columns }) => columns));
  const most = total ?? ofKind(bill.entries, 'subtotal')[0]?.cents ?? Infinity;
  const astray = listAstray(bill, most * HIGHEST_TAX_SHARE);
  for (const [tax, clues] of found) {
    note(tax, 'leavesPrintedAmount', tax > 0 && printed.has((total ?? NaN) - tax));
    note(tax, 'noTotal', total === undefined);
    note(tax, 'zero', tax === 0);
    note(tax, 'highRate', tax > most * USUAL_HIGHEST_SHARE);
    note(tax, 'astray', tax > 0 && astray.includes(tax) && !clues.leavesPrintedAmount);
    if (tax > most * HIGHEST_TAX_SHARE) found.delete(tax);
  }
  return found;
}
