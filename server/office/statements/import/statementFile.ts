import { maskCardNumbers } from '../../../../src/common/model/cardNumbers';
import { rowMistake } from '../../../config/table';
import { decodeText } from '../../../config/text';
import { AdminError } from '../../../errors';
import { formatAmount } from '../../../utils/formatAmount';
import { toDayNumber } from '../dayNumbers';
import { COLUMN_ROLES, type ColumnRole, type StatementColumns } from './columns';
import {
  inferChargeSign,
  isPayment,
  markCreditsByType,
  toChargeCents,
  type ChargeSign,
} from './credits';
import { dependsOnOrder, inferDateOrder, listPossibleOrders } from './dateOrder';
import { readFileRows, type FileRow } from './fileRows';
import { refuseHalfSwapped } from './swappedDates';
import type { DateOrder } from './writtenDates';

export const MAX_STATEMENT_BYTES = 20 * 1024 * 1024;
/** Dates that lie further apart have been misread, as when a year of two digits comes first. */
const MOST_YEARS = 3;
const PDF_MARK = '%PDF-';

/** What the clerk says of a file. It counts only where the file leaves a choice. */
export interface FileAnswers {
  dateOrder?: DateOrder;
  chargeSign?: ChargeSign;
  encoding?: string;
}

/** What the file does not tell, with a line to show the clerk. */
export interface Question {
  key: 'dateOrder' | 'chargeSign';
  line: number;
  example: string;
}

export interface StatementLine {
  /** The day of the purchase, or with `isPostingDay` the day of posting. */
  day: string;
  isPostingDay: boolean;
  /** Empty if the file has no such column, as `last4` and `cardName` are. */
  postedDay: string;
  cents: number;
  description: string;
  last4: string;
  cardName: string;
}

/** `dateOrder` and `chargeSign` are absent where the file leaves no choice. */
export interface StatementFile extends Pick<FileAnswers, 'dateOrder' | 'chargeSign'> {
  columns: { role: ColumnRole; heading: string }[];
  /** By day, and there is at least one. */
  lines: StatementLine[];
  leftOut: { payments: number; pending: number; sums: number; zero: number };
}

export type Reading = StatementFile | { question: Question };

function nameColumns(columns: StatementColumns): StatementFile['columns'] {
  return COLUMN_ROLES.flatMap((role) => {
    const at = columns[role];
    if (at === undefined) return [];
    return { role, heading: maskCardNumbers(columns.headings?.cells[at] || `column ${at + 1}`) };
  });
}

function requireNearDays(rows: FileRow[], order: DateOrder): void {
  const countDays = ({ date }: FileRow): number => toDayNumber(date[order]!);
  const [first] = rows as [FileRow];
  const far = rows.find((row) => Math.abs(countDays(row) - countDays(first)) > MOST_YEARS * 366);
  if (!far) return;
  throw rowMistake(
    far,
    `has the date "${far.date.text}", more than ${MOST_YEARS} years from "${first.date.text}" in line ${first.line}. Write dates as 2027-01-31`,
  );
}

function requireOneCurrency(rows: FileRow[]): void {
  const other = rows.find(({ currency }) => currency !== rows[0]!.currency);
  if (!other) return;
  throw rowMistake(
    other,
    `is in another currency than line ${rows[0]!.line}. Give the column of the amounts that the bank billed the heading Billed Amount`,
  );
}

function readStatement(text: string, answers: FileAnswers): Reading {
  const { columns, pending, sums, rows: allRows } = readFileRows(text);
  const rows = markCreditsByType(allRows.filter(({ cents }) => cents !== 0));
  requireOneCurrency(rows);

  const [onlyOrder, otherOrder] = listPossibleOrders(rows);
  const twoWay = otherOrder && rows.find(dependsOnOrder);
  const dateOrder = twoWay && (answers.dateOrder ?? inferDateOrder(rows));
  if (twoWay && !dateOrder) {
    return { question: { key: 'dateOrder', line: twoWay.line, example: twoWay.date.text } };
  }
  const order = dateOrder ?? onlyOrder!;
  requireNearDays(rows, order);
  refuseHalfSwapped(rows, order);

  const unmarked = rows.filter(({ side }) => !side);
  const hasSides = columns.amount === undefined || unmarked.length < rows.length;
  const isSignPlain =
    unmarked.length === 0 || (hasSides && unmarked.every(({ cents }) => cents > 0));
  const chargeSign = isSignPlain
    ? undefined
    : (answers.chargeSign ?? inferChargeSign(unmarked, columns));
  if (!isSignPlain && !chargeSign) {
    const { line, description, cents } = unmarked[0]!;
    const example = `${description} ${formatAmount(cents)}`;
    return { question: { key: 'chargeSign', line, example } };
  }

  const lines = rows.flatMap((row) => {
    const { date, posted, description, last4, cardName } = row;
    const cents = toChargeCents(row, chargeSign ?? 'positive');
    if (isPayment(row, cents)) return [];
    return {
      day: date[order]!,
      isPostingDay: !!columns.isDatePosting,
      postedDay: posted?.[order] ?? '',
      cents,
      description,
      last4,
      cardName,
    };
  });
  if (lines.length === 0) throw new AdminError('it has no posted charges or refunds');
  lines.sort((one, other) => toDayNumber(one.day) - toDayNumber(other.day));
  const leftOut = {
    payments: rows.length - lines.length,
    pending,
    sums,
    zero: allRows.length - rows.length,
  };
  return { dateOrder, chargeSign, columns: nameColumns(columns), lines, leftOut };
}

/** Reads a bank's CSV by its columns. Throws an `AdminError` that names the first line at fault. */
export function parseStatementFile(bytes: Uint8Array, answers: FileAnswers = {}): Reading {
  if (Buffer.from(bytes.subarray(0, PDF_MARK.length)).toString() === PDF_MARK) {
    throw new AdminError('it is a PDF. Download the charges from the bank as CSV');
  }
  try {
    return readStatement(decodeText(bytes, answers.encoding), answers);
  } catch (error) {
    throw error instanceof AdminError ? new AdminError(maskCardNumbers(error.message)) : error;
  }
}
