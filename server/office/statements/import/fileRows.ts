import { maskCardNumbers } from '../../../../src/common/model/cardNumbers';
import { readLastFour } from '../../../accounts/cardDigits';
import {
  readCell,
  readTable,
  requireFit,
  requireUnshortened,
  rowMistake,
  type Row,
  type TableShape,
} from '../../../config/table';
import { AdminError } from '../../../errors';
import { parseAmount, type SignedAmount } from './amounts';
import { findStatementColumns, type StatementColumns } from './columns';
import { parseWrittenDate, type WrittenDate } from './writtenDates';

const MOST_LINES = 100_000;
const MAX_TEXT_LENGTH = 200;
const PENDING = /^(pending|processing|authori[sz]ed|authori[sz]ation|pendiente|declined)\b/i;
const SUMMARY =
  /^((sub|grand )?totals?(:|$| (for|of|debits|credits|charges|activity|amount)\b)|(beginning|opening|previous|ending|closing|new|statement) balance\b)/i;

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
}

export interface FileRows {
  columns: StatementColumns;
  rows: FileRow[];
  /** How many rows the bank has yet to post. Their amounts and descriptions may still change. */
  pending: number;
}

const SHAPE: TableShape<StatementColumns> = {
  mostRows: MOST_LINES,
  findColumns: findStatementColumns,
  noColumns: (firstLine) =>
    `found no columns for the date, the description and the amount; the file begins "${firstLine}". Give them the headings Date, Description and Amount`,
};

function readDate(row: Row, cell: string): WrittenDate {
  const date = parseWrittenDate(cell);
  if (date) return date;
  throw rowMistake(
    row,
    `has "${cell.slice(0, 40)}" for a date. Write it with its year, as 2027-01-31`,
  );
}

function readAmount(row: Row, cell: string): SignedAmount {
  requireUnshortened(row, cell);
  const amount = parseAmount(cell);
  if (amount) return amount;
  throw rowMistake(row, `has "${cell.slice(0, 40)}" for an amount. Write it as 1234.50`);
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

/** A title, a sum or the headings again. Any other row with an amount must be read or refused. */
function belongsToReport({ cells }: Row, columns: StatementColumns): boolean {
  const { date, amount, debit, credit, description, headings } = columns;
  if (headings && cells[date] === headings.cells[date]) return true;
  const filled = cells.filter(Boolean);
  const hasAmount = [amount, debit, credit].some((at) => at !== undefined && cells[at]);
  if (parseWrittenDate(cells[date] ?? ''))
    return !hasAmount && SUMMARY.test(cells[description] ?? '');
  if (cells[date]) return SUMMARY.test(cells[date]) || (!hasAmount && filled.length <= 2);
  return !hasAmount || SUMMARY.test(filled[0] ?? '') || filled.every(parseAmount);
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
  return {
    line: row.line,
    date: readDate(row, cell(columns.date)),
    posted: postedText ? readDate(row, postedText) : undefined,
    ...(columns.amount === undefined
      ? readSides(row, cell(columns.debit), cell(columns.credit))
      : readAmount(row, cell(columns.amount))),
    description: readText(row, columns.description),
    last4: readLastFour(row, cell(columns.card)),
    cardName: readText(row, columns.name),
    type: row.cells[columns.type ?? -1] ?? '',
    category: row.cells[columns.category ?? -1] ?? '',
  };
}

/** Reads the rows of a bank's CSV. The first that cannot be read stops it. */
export function readFileRows(text: string): FileRows {
  const rows: FileRow[] = [];
  let found: StatementColumns | undefined;
  let pending = 0;
  let first: Row | undefined;
  readTable(text, SHAPE, (row, columns) => {
    found = columns;
    const { date, posted, status } = columns;
    if ([status, posted, date].some((at = -1) => PENDING.test(row.cells[at] ?? ''))) pending++;
    else if (!belongsToReport(row, columns)) {
      requireFit(row, columns);
      requireSameWidth(row, (first ??= row), columns);
      rows.push(readRow(row, columns));
    }
  });
  if (!found) throw new AdminError('it has no lines below its headings');
  const posted = rows.some((row) => row.posted) ? rows.filter((row) => row.posted) : rows;
  return { columns: found, rows: posted, pending: pending + rows.length - posted.length };
}
