import { isDay } from '../../../../src/common/utils/days';
import { rowMistake } from '../../../config/table';
import { swapDayAndMonth, toDayNumber } from '../dayNumbers';
import type { FileRow } from './fileRows';
import type { DateOrder } from './writtenDates';

/** The dates of one statement lie no further apart. */
const MOST_DAYS_APART = 62;
/** Fewer stray days than this may be purchases that were posted late. */
const TELLING_STRAYS = 3;

function measureSpan(days: string[]): number {
  const numbers = [...new Set(days)].map(toDayNumber);
  return Math.max(...numbers) - Math.min(...numbers);
}

/** `1/2/26` and `11/12/26` are spelled alike, and `1/2/2026` is not. */
const describeSpelling = (text: string): string =>
  text.replace(/\d{4}|\p{L}+/gu, 'word').replace(/\d+/g, '0');

/**
 * A spreadsheet that expects the other order swaps day and month in the first twelve days of a
 * month, and leaves the later days as text. It shows in their spelling, or their scatter.
 */
export function refuseHalfSwapped(rows: FileRow[], order: DateOrder): void {
  const dates = rows.flatMap(({ line, date, posted = date }) =>
    [date, posted].map(({ text, isPlain, [order]: day = '' }) => ({ line, text, isPlain, day })),
  );
  const isEarly = (day: string): boolean => isDay(swapDayAndMonth(day));
  const late = dates.filter(({ day, isPlain }) => !isPlain && !isEarly(day));
  const early = dates.filter(({ day }) => isEarly(day) && swapDayAndMonth(day) !== day);
  if (!early[0] || late.length === 0) return;

  const asRead = measureSpan(dates.map(({ day }) => day));
  const ifSwapped = measureSpan(
    dates.map(({ day }) => (isEarly(day) ? swapDayAndMonth(day) : day)),
  );
  if (asRead <= MOST_DAYS_APART && asRead < ifSwapped) return;
  const lateSpellings = new Set(late.map(({ text }) => describeSpelling(text)));
  const isRespelled = early.every(({ text }) => !lateSpellings.has(describeSpelling(text)));
  const isScattered =
    new Set(early.map(({ day }) => day)).size >= TELLING_STRAYS &&
    ifSwapped <= MOST_DAYS_APART &&
    asRead > MOST_DAYS_APART;
  if (!isRespelled && !isScattered) return;
  throw rowMistake(
    early[0],
    `has the date "${early[0].text}", whose day and month a spreadsheet seems to have swapped. Use the file as the bank gave it, or write every date as 2027-01-31`,
  );
}
