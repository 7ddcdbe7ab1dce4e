import { maskCardNumbers } from '../../../../src/common/model/cardNumbers';
import { readLastFour } from '../../../accounts/cardDigits';
import {
  quote,
  readCell,
  readTable,
  requireFit,
  requireUnshortened,
  rowMistake,
  type Row,
  type TableShape,
} from '../../../config/table';
import { AdminError } from '../../../errors';
import { findCurrency, parseAmount, type SignedAmount } from './amounts';
import { findStatementColumns, type StatementColumns } from './columns';
import { namesSum, removeSums } from './sums';
import { parseWrittenDate, type WrittenDate } from './writtenDates';

const MOST_LINES = 100_000;
const MAX_TEXT_LENGTH = 200;
const NOT_POSTED =
  /^(pending|processing|authori[sz]ed|authori[sz]ation|pendiente|declined|cancell?ed|failed)\b/i;
/** These are never pending, and may have only one of the two dates. */
const BANKS_OWN_CHARGE = /\b(fee|interest)\b/i;
const YES = /^(true|yes|y|1|x|verdadero|s[ií])$/i;
/** The line may be the charge that was reversed, or its reversal. */
const REVERSED = /^reversed$/i;
const MARKED_PENDING = /^\W*pending\s*[-:*)\]]/i;

/** A row of the file, before the order of its dates and the sign of its charges are known. */
export interface FileRow extends SignedAmount {
  line: number;
  date: WrittenDate;
  posted?: WrittenDate;
  description: string;
  last4: string;
  cardName: string;
  type: string;
  category: string;
  currency: string;
}

export interface FileRows {
  columns: StatementColumns;
  rows: FileRow[];
  /** How many rows the bank has yet to post. Their amounts and descriptions may still change. */
  pending: number;
  /** How many sums and balances were dated like charges. */
  sums: number;
}

const SHAPE: TableShape<StatementColumns> = {
  mostRows: MOST_LINES,
  findColumns: findStatementColumns,
  noColumns: (firstLine) =>
    `found no columns for the date, the description and the amount; the file begins ${firstLine}. Give them the headings Date, Description and Amount`,
};

function readDate(row: Row, cell: string): WrittenDate {
  const date = parseWrittenDate(cell);
  if (date) return date;
  throw rowMistake(row, `has ${quote(cell)} for a date. Write it with its year, as 2027-01-31`);
}

function readAmount(row: Row, cell: string): SignedAmount {
  requireUnshortened(row, cell);
  const amount = parseAmount(cell);
  if (amount) return amount;
  throw rowMistake(row, `has ${quote(cell)} for an amount. Write it as 1234.50`);
}

/** Banks give credits either sign. A debit keeps its own, since one may be reversed in its column. */
function readSides(row: Row, debitCell: string, creditCell: string): SignedAmount {
  if (!creditCell) return readAmount(row, debitCell);
  const credit = readAmount(row, creditCell).cents;
  const debit = debitCell ? readAmount(row, debitCell).cents : 0;
  if (debit && credit) throw rowMistake(row, 'has both a debit and a credit. Delete one');
  return credit ? { cents: credit, side: 'credit' } : { cents: debit };
}

function readText(row: Row, column: number | undefined): string {
  const text = readCell(row, column);
  if (text.length <= MAX_TEXT_LENGTH) return maskCardNumbers(text);
  throw rowMistake(row, `has a name or description of more than ${MAX_TEXT_LENGTH} characters`);
}

/** The words of a row that has nothing else. Throws if they are a charge whose cells were joined. */
function readTitle(row: Row): string | undefined {
  const [only = '', another] = row.cells.filter(Boolean);
  if (another) return undefined;
  const pieces = only.split(/[,;|]/).map((piece) => piece.trim());
  if (pieces.length > 2 && pieces.some(parseWrittenDate) && pieces.some(parseAmount)) {
    throw rowMistake(row, 'has a whole charge in one cell. Use the file as the bank gave it');
  }
  return parseWrittenDate(only) ? undefined : only;
}

/** A title, a sum or the headings again. Any other row with an amount must be read or refused. */
function belongsToReport({ cells }: Row, columns: StatementColumns): boolean {
  const { date, amount, debit, credit, description, headings } = columns;
  if (headings && cells[date] === headings.cells[date]) return true;
  const filled = cells.filter(Boolean);
  const isBare = [amount, debit, credit].every((at = -1) => !cells[at]);
  if (parseWrittenDate(cells[date] ?? '')) return isBare && namesSum(cells[description] ?? '');
  if (cells[date]) return namesSum(cells[date]) || (isBare && filled.length <= 2);
  return isBare || namesSum(filled[0] ?? '') || filled.every(parseAmount);
}

function isPending({ cells }: Row, columns: StatementColumns): boolean {
  const { date, posted, status, type, description, pending = -1 } = columns;
  const isMarked = [status, type, posted, date].some((at = -1) => NOT_POSTED.test(cells[at] ?? ''));
  return (
    isMarked || YES.test(cells[pending] ?? '') || MARKED_PENDING.test(cells[description] ?? '')
  );
}

/** Some banks end every row with a separator. But one row that is wider has had its cells shifted. */
function requireSameWidth(row: Row, first: Row, { headings }: StatementColumns): void {
  const wider = row.cells.length > first.cells.length ? row : first;
  if (row.cells.length === first.cells.length) return;
  if (headings && wider.cells.length <= headings.cells.length) return;
  throw rowMistake(
    wider,
    'has more cells than other rows. Put quotes around text that holds a separator',
  );
}

function readRow(row: Row, columns: StatementColumns): FileRow {
  const cell = (column: number | undefined): string => readCell(row, column);
  const postedText = cell(columns.posted);
  if (REVERSED.test(row.cells[columns.status ?? -1] ?? '')) {
    throw rowMistake(
      row,
      'is marked as reversed. Delete it if the bank does not bill it, or else clear its status',
    );
  }
  return {
    line: row.line,
    date: readDate(row, cell(columns.date) || postedText),
    posted: postedText ? readDate(row, postedText) : undefined,
    ...(columns.amount === undefined
      ? readSides(row, cell(columns.debit), cell(columns.credit))
      : readAmount(row, cell(columns.amount))),
    description: readText(row, columns.description),
    last4: readLastFour(row, cell(columns.card)),
    cardName: readText(row, columns.name),
    type: row.cells[columns.type ?? -1] ?? '',
    category: row.cells[columns.category ?? -1] ?? '',
    currency: findCurrency(cell(columns.currency) || cell(columns.amount)),
  };
}

/** Reads the rows of a bank's CSV. The first that cannot be read stops it. */
export function readFileRows(text: string): FileRows {
  const rows: FileRow[] = [];
  let found: StatementColumns | undefined;
  let pending = 0;
  let first: Row | undefined;
  let isBelowPendingTitle = false;
  readTable(text, SHAPE, (row, columns) => {
    found = columns;
    const title = readTitle(row);
    if (title) isBelowPendingTitle = /^pending\b/i.test(title);
    else if (isBelowPendingTitle || isPending(row, columns)) pending++;
    else if (!belongsToReport(row, columns)) {
      requireFit(row, columns);
      requireSameWidth(row, (first ??= row), columns);
      rows.push(readRow(row, columns));
    }
  });
  if (!found) throw new AdminError('it has no lines below its headings');
  const lines = removeSums(rows);
  const hasPostingDays = lines.some((row) => row.posted);
  const posted = lines.filter(
    (row) => !hasPostingDays || row.posted || BANKS_OWN_CHARGE.test(row.description),
  );
  pending += lines.length - posted.length;
  return { columns: found, rows: posted, pending, sums: rows.length - lines.length };
}
