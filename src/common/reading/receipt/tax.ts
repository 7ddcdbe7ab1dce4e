import type { Pausable } from '../../utils/pausable';
import type { Bill } from './bill';
import type { Entry } from './entries';
import { sum } from '../../utils/statistics';
import { Tally } from '../evidence';
import { TAX_WORD, TOTALS } from '../amountLabels';
import { HIGHEST_TAX_SHARE, ofKind, signed } from '../sums';
import { oneEditApart } from '../text';

const LEAST_SCORE = 2;
const TABLE_HEADING = /SUMMARY|RATE|CODE|ANALYSIS|NET/;
const TABLE_ROWS = 5;
const USUAL_HIGHEST_RATE = 0.15;

/** In `TAX ON 12.99 1.07` and `5.00 40.00 2.00 42.00` alike, the tax follows what it is a share of. */
function readTaxCents({ columns, cents, negative }: Entry): number {
  if (negative) return -cents;
  const share = columns.find((amount, at) => amount <= (columns[at - 1] ?? -1) * 0.3);
  const [first = 0] = columns;
  return share ?? (first <= cents * 0.3 ? first : cents);
}

/** Tax lines that follow each other add up. A later block repeats them. */
function weighLines(tally: Tally<number>, { entries, labels }: Bill): void {
  const labelled = new Set(labels.map(({ row }) => row));
  for (const line of ofKind(entries, 'taxTotal')) tally.add(readTaxCents(line), 'total tax', 3.5);
  let block: number[] = [];
  entries.forEach((line, at) => {
    if (line.kind !== 'tax') return;
    block.push(readTaxCents(line));
    tally.add(readTaxCents(line), 'tax lines', 1);
    if (entries[at + 1]?.kind === 'tax') return;
    tally.add(sum(block), 'tax lines', 3);
    // An amount with no label just below shows that the column is a row off.
    const isRowOff = entries
      .slice(at + 1, at + 3)
      .some(({ kind, row }) => kind === 'other' && row <= line.row + 2 && !labelled.has(row));
    if (isRowOff) tally.add(sum(block), 'may be another row', -1.5);
    block = [];
  });
}

/** Where prices include the tax, only a table of rates at the foot gives it. */
function weighTable(tally: Tally<number>, { rows, words, entries }: Bill, total?: number): void {
  const headings = words.map((row) => TABLE_HEADING.test(row) && TAX_WORD.test(row));
  const totalRow = entries.find((entry) => entry.cents === total)?.row ?? Infinity;
  const lines = entries.filter(
    ({ row, columns }) =>
      row > totalRow &&
      columns.length > 1 &&
      headings.slice(Math.max(0, row - TABLE_ROWS), row).includes(true),
  );
  const rates = lines.filter((line) => !/TOTAL/i.test(rows[line.row]?.text ?? ''));
  const rateRows = new Set(rates.map(({ row }) => row));
  // If a row of the table lacks a column, its tax may lie in another row.
  const isEven =
    rates.every(({ columns }) => columns.length === rates[0]?.columns.length) &&
    !entries.some(
      ({ row, columns }) =>
        columns.length === 1 &&
        row > totalRow &&
        (rateRows.has(row - 1) || rateRows.has(row + 1)) &&
        !/[a-z]{3}/i.test(rows[row]?.text.replace(/RATE|NET|VAT|TAX|GST/gi, '') ?? ''),
    );
  if (rates.length > 0 && isEven) tally.add(sum(rates.map(readTaxCents)), 'table', 3);
}

function weighSums(tally: Tally<number>, { sums }: Bill, total?: number): void {
  for (const { base, parts, result } of sums) {
    const named = ofKind(parts, 'tax', 'taxTotal');
    // `Harbor County 1.25`, or a rate with no word beside it.
    const unnamed = ofKind(parts, 'other').filter((part) => !part.negative);
    if (named.length > 0) tally.add(sum(named.map(signed)), 'adds up', 3);
    else if (unnamed.length > 0 && base.kind === 'subtotal' && result.cents === total) {
      tally.add(sum(unnamed.map(readTaxCents)), 'adds up', 2.5);
    }
  }
}

/** A tax line between subtotal and total that is unreadable, or one digit off their difference. */
function weighGap(tally: Tally<number>, { entries, labels, rows }: Bill, total?: number): void {
  const at = labels.findIndex(
    ({ kind }, i) =>
      kind === 'tax' &&
      labels[i - 1]?.kind === 'subtotal' &&
      TOTALS.includes(labels[i + 1]?.kind ?? 'other'),
  );
  const [subtotal, tax, next] = [at - 1, at, at + 1].map((i) =>
    entries.find((entry) => entry.row === labels[i]?.row),
  );
  if (at < 0 || !subtotal || total === undefined || (next && next.cents !== total)) return;
  const gap = total - subtotal.cents;
  if (gap < 0 || gap > subtotal.cents * USUAL_HIGHEST_RATE) return;
  if (!tax) {
    // `TAX EXEMPT` is no tax line, but `TAX 00` is one that lost its point.
    const hasDigits = /[\dO]{2}$/.test(rows[labels[at]?.row ?? -1]?.text ?? '');
    if (gap > 0 || hasDigits) tally.add(gap, 'repaired', LEAST_SCORE);
    return;
  }
  const items = entries.slice(0, entries.indexOf(subtotal));
  const isSubtotalSure = sum(items.map(signed)) === subtotal.cents;
  const isTotalSure = entries.filter((entry) => entry.cents === total).length > 1;
  const isTaxMisread = tax.cents > total * HIGHEST_TAX_SHARE || (isSubtotalSure && isTotalSure);
  if (isTaxMisread && oneEditApart(String(gap), String(tax.cents))) tally.add(gap, 'repaired', 4);
}

/** A hotel bill taxes each night where it stands, so all the lines count if the bill then adds up. */
function weighScattered(tally: Tally<number>, { entries }: Bill, total?: number): void {
  const lines = ofKind(entries, 'tax');
  if (lines.length < 2) return;
  const taxes = sum(lines.map(readTaxCents));
  // The heading may quote the nightly rate, so the charges are counted from the bottom up.
  let charged = taxes;
  for (const charge of ofKind(entries, 'other', 'fee').reverse()) {
    charged += signed(charge);
    if (taxes > 0 && charged === total) tally.add(taxes, 'whole bill adds up', 4);
  }
}

function weighAgainstTotal(tally: Tally<number>, { entries }: Bill, total?: number): void {
  const printed = new Set(entries.flatMap((entry) => entry.columns));
  const subtotals = entries.filter(
    ({ kind, cents }, at) => kind === 'subtotal' && cents > 0 && entries[at + 1]?.kind === 'tax',
  );
  const most = total ?? ofKind(entries, 'subtotal')[0]?.cents ?? Infinity;
  for (const tax of tally.values()) {
    if (tax < 0 || tax > most * HIGHEST_TAX_SHARE) tally.add(tax, 'impossible', -Infinity);
    if (subtotals.some(({ cents }) => cents < tax) && !printed.has((total ?? 0) - tax))
      tally.add(tax, 'impossible', -Infinity);
    if (total && tax > 0 && printed.has(total - tax)) tally.add(tax, 'leaves a printed amount', 2);
  }
}

/** The sum of the tax lines, in cents. A receipt with no tax line has none, not zero. */
export function* findTax(bill: Bill, total: number | undefined): Pausable<number | undefined> {
  const tally = new Tally<number>();
  for (const weigh of [
    weighLines,
    weighTable,
    weighSums,
    weighGap,
    weighScattered,
    weighAgainstTotal,
  ]) {
    weigh(tally, bill, total);
    yield;
  }
  return tally.winner(LEAST_SCORE);
}
