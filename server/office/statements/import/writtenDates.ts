import { isDay } from '../../../../src/common/utils/days';
import { fold } from '../../../../src/common/utils/fold';
import { fromDayNumber, toDayNumber } from '../dayNumbers';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a cell means in each order in which it means one. */
export interface WrittenDate extends Partial<Record<DateOrder, string>> {
  text: string;
  /** The year comes first or the month is named, so that the order plays no part. */
  isPlain: boolean;
}

const MONTHS = 'jan|ene feb mar apr|abr may jun jul aug|ago sep|set oct nov dec|dic'
  .split(' ')
  .map((names) => new RegExp(`^(?:${names})`));
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME = /(?:,? |t)\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^(20\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d\d|\d{4})$/;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th)?(?: de |[-/. ]*)([a-z]{3,})(?: de |[-/., ]*)(\d\d|\d{4})$/;
const NAME_THEN_DAY = /^([a-z]{3,})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d\d|\d{4})$/;
/** A spreadsheet's own count of days, as it writes a date that has lost its format: 2009 to 2064. */
const SERIAL_NUMBER = /^[45]\d{4}$/;
const SERIAL_NUMBER_ZERO = toDayNumber('1899-12-30');

function buildDay(year = '', month = '', day = ''): string | undefined {
  const text = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) && text.startsWith('20') ? text : undefined;
}

function buildNamedDay(year = '', name = '', day = ''): string | undefined {
  return buildDay(year, String(MONTHS.findIndex((month) => month.test(name)) + 1), day);
}

function parsePlainDate(text: string): string | undefined {
  if (SERIAL_NUMBER.test(text)) return fromDayNumber(SERIAL_NUMBER_ZERO + Number(text));
  const numbers = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
  if (numbers) return buildDay(...numbers);
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return buildNamedDay(dayFirst[3], dayFirst[2], dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(text);
  return nameFirst ? buildNamedDay(nameFirst[3], nameFirst[1], nameFirst[2]) : undefined;
}

/** Reads a date as a bank or a spreadsheet writes it. A time beside it is ignored. */
export function parseWrittenDate(cell: string): WrittenDate | undefined {
  const text = fold(cell).replace(WEEKDAY, '').replace(TIME, '');
  const plain = parsePlainDate(text);
  if (plain) return { text: cell, isPlain: true, 'month-first': plain, 'day-first': plain };
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return undefined;
  const [monthFirst, dayFirst] = [buildDay(year, first, second), buildDay(year, second, first)];
  if (!monthFirst && !dayFirst) return undefined;
  return { text: cell, isPlain: false, 'month-first': monthFirst, 'day-first': dayFirst };
}
