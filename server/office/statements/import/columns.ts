import { Headings } from '../../../config/headings';
import type { Row } from '../../../config/table';
import { parseAmount } from './amounts';
import { parseWrittenDate } from './writtenDates';

const BILLED = /^((bill(ed|ing)|posted|usd)amount|amount(in)?usd)$/;
/** For each column, its headings as lower-case letters alone, the most certain first. */
const HEADINGS = {
  date: [
    /^((trans(action)?|txn|tran|purchase|charge)date|dateof(transaction|purchase)|fechade(transaccion|operacion|compra))$/,
    /^(date|fecha)$/,
  ],
  posted: [
    /^((post(ed|ing)?|clear(ed|ing)|settle(d|ment)|process(ed|ing))date|date(posted|processed)|posted)$/,
  ],
  description: [
    /^((trans(action)?|merchant)?description|descripcion|concepto)$/,
    /^(merchant|payee|vendor|supplier)(name)?$/,
    /^((transaction)?details|narrative|comercio)$/,
  ],
  amount: [BILLED, /^(amount(cad)?|importe|monto)$/, /^(trans(action)?|charge)amount$/],
  debit: [/^(debits?(amount)?|charges?|withdrawals?|moneyout|paidout|cargos?)$/],
  credit: [
    /^(credits?(amount)?|payments?(and)?credits?|deposits?|moneyin|paidin|abonos?)$/,
    /^payments?$/,
  ],
  card: [
    /^((account)?card(no|num|number)?(last(four)?(digits)?|ending(in)?)?|last(four)?(digits)?(of)?card|tarjeta)$/,
    /^((account|acct)(no|number)(last(four)?(digits)?)?|last(four)?(digits)?)$/,
  ],
  name: [
    /^((card(holder|member)|member|employee)(name)?|nameoncard|purchasedby|titular)$/,
    /^(account(holder|name)|user|name)$/,
  ],
  type: [
    /^((trans(action)?)?type|debit(or)?credit(indicator|flag)?|credit(or)?debit(indicator|flag)?|drcr|crdr|dc|indicator|transaction|tipo)$/,
  ],
  status: [/^((transaction)?status|estado)$/],
  pending: [/^(is)?pending$/],
  category: [/^category$/],
  currency: [/^((transaction)?currency(code)?|moneda)$/],
};

export type ColumnRole = keyof typeof HEADINGS;
export const COLUMN_ROLES = Object.keys(HEADINGS) as ColumnRole[];

export interface StatementColumns extends Partial<Record<ColumnRole, number>> {
  headings?: Row;
  date: number;
  description: number;
  /** The file has only the day of posting, which then stands as `date`. */
  isDatePosting?: boolean;
}

/** A column with no heading that follows the amounts has their `CR`. */
function findUnheadedMarks({ cells }: Row, amount: number | undefined): number | undefined {
  return amount !== undefined && cells[amount + 1] === '' ? amount + 1 : undefined;
}

function matchHeadings(headings: Row): StatementColumns | undefined {
  const known = new Headings(headings);
  const isPresent = (role: ColumnRole): boolean =>
    HEADINGS[role].some((pattern) => known.findAll(pattern).length > 0);
  const hasSides = isPresent('debit') && isPresent('credit');
  const hasDate = isPresent('date') || isPresent('posted');
  if (!hasDate || !(hasSides || isPresent('amount') || isPresent('debit'))) return undefined;

  const found: Partial<Record<ColumnRole, number>> = Object.fromEntries(
    COLUMN_ROLES.map((role) => [role, known.find(HEADINGS[role])]),
  );
  // Where nothing else describes a line, "Name" is the merchant's.
  const description = found.description ?? known.find([/^name$/]);
  if (description === undefined) return undefined;
  // Beside a billed or second amount, the currency is that of the purchase.
  const isConverted = known.findAll(BILLED).length > 0 || known.findAll(/amount/).length > 1;
  const usesSides = hasSides || found.amount === undefined;
  return {
    ...found,
    ...(usesSides ? { amount: undefined } : { debit: undefined, credit: undefined }),
    headings,
    date: found.date ?? found.posted!,
    posted: found.date === undefined ? undefined : found.posted,
    isDatePosting: found.date === undefined,
    description,
    name: found.name === description ? undefined : found.name,
    currency: isConverted ? undefined : found.currency,
    type: found.type ?? findUnheadedMarks(headings, found.amount),
  };
}

const isDate = (cell: string): boolean => !!parseWrittenDate(cell);
const countLetters = (cells: string[]): number => cells.join('').replace(/\P{L}/gu, '').length;

/** Without headings, a file must have one column of dates, one of amounts and one of words. */
function matchContents(rows: Row[]): StatementColumns | undefined {
  const lines = rows.filter(({ cells }) => cells.some(isDate) && cells.some(parseAmount));
  const [first] = lines;
  const mayBeHeadings = ({ line, cells }: Row): boolean =>
    line < first!.line && cells.filter(Boolean).length > 2 && !cells.some(isDate);
  if (!first || rows.some(mayBeHeadings)) return undefined;

  const columns = first.cells.map((_, at) => lines.map(({ cells }) => cells[at] ?? ''));
  const findOnly = (fits: (cells: string[]) => boolean): number | undefined => {
    const [only, another] = columns.flatMap((cells, at) => (fits(cells) ? at : []));
    return another === undefined ? only : undefined;
  };
  const date = findOnly((cells) => cells.every(isDate));
  const rest = columns.filter((_, at) => at !== date);
  // One damaged cell is for the reading of its row to report.
  const holdsAmounts = (cells: string[]): boolean =>
    cells.filter(parseAmount).length * 2 > cells.length;
  const amount = findOnly((cells) => rest.includes(cells) && holdsAmounts(cells));
  const description = findOnly(
    (cells) => rest.includes(cells) && !holdsAmounts(cells) && countLetters(cells) > cells.length,
  );
  if (date === undefined || amount === undefined || description === undefined) return undefined;
  // A list of codes and counts is no statement.
  return columns[amount]!.some((cell) => /\D/.test(cell))
    ? { date, amount, description }
    : undefined;
}

/** A summary above the headings has some of their words, so a row must name every column that is needed. */
export function findStatementColumns(rows: Row[]): StatementColumns | undefined {
  for (const row of rows) {
    const columns = matchHeadings(row);
    if (columns) return columns;
  }
  return matchContents(rows);
}
