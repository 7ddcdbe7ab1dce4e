import { rowMistake } from '../../../config/table';
import { toDayNumber } from '../dayNumbers';
import type { FileRow } from './fileRows';
import { DATE_ORDERS, type DateOrder } from './writtenDates';

export const MOST_DAYS_TO_POST = 14;
/** So many days of one month are not the same day of so many months. */
const TELLING_DAYS = 5;

function findImpossible(rows: FileRow[], order: DateOrder): FileRow | undefined {
  return rows.find(({ date, posted }) => !date[order] || (posted && !posted[order]));
}

export function dependsOnOrder({ date }: FileRow): boolean {
  return date['month-first'] !== date['day-first'];
}

function postsPromptly(rows: FileRow[], order: DateOrder): boolean {
  return rows.every(({ date, posted = date }) => {
    const days = toDayNumber(posted[order]!) - toDayNumber(date[order]!);
    return days >= 0 && days <= MOST_DAYS_TO_POST;
  });
}

function fillsOneMonth(rows: FileRow[], order: DateOrder): boolean {
  const days = new Set(rows.map(({ date }) => date[order]!));
  const months = new Set([...days].map((day) => day.slice(0, 7)));
  return days.size >= TELLING_DAYS && months.size === 1;
}

/** The orders in which every date of the file is a day. Throws if there is none. */
export function listPossibleOrders(rows: FileRow[]): DateOrder[] {
  const [dayFirst, monthFirst] = DATE_ORDERS.map((order) => findImpossible(rows, order));
  if (dayFirst && monthFirst) {
    throw rowMistake(
      dayFirst,
      `has a date with the day first, and line ${monthFirst.line} one with the month first. Use the file as the bank gave it`,
    );
  }
  return DATE_ORDERS.filter((order) => !findImpossible(rows, order));
}

/** Which order the dates have when both are possible, or nothing if the file does not tell. */
export function inferDateOrder(rows: FileRow[]): DateOrder | undefined {
  for (const fits of [postsPromptly, fillsOneMonth]) {
    const [only, other] = DATE_ORDERS.filter((order) => fits(rows, order));
    if (only && !other) return only;
  }
  return undefined;
}
