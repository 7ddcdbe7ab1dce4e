import { isDay } from '../utils/days';
import { findMatches } from './text';

export type Order = 'monthFirst' | 'dayFirst' | 'yearFirst';

/** One way to read something that looks like a date. */
export interface DateReading {
  day: string;
  /** Absent if the print allows no other order. */
  order?: Order;
  /** True if it took a guess at a misread or missing character. */
  repaired: boolean;
}

export interface PrintedDate {
  start: number;
  end: number;
  readings: DateReading[];
}

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MONTH = `(${MONTHS.join('|').replace(/O/g, '[O0]').replace(/B/g, '[B8]').replace(/L/g, '[L1I]')})[A-Z]{0,7}`;
// French, German and Spanish months that start otherwise. Each is as long as what replaces it.
const FOREIGN_MONTHS = Object.entries({
  JAN: /\bENE|JÄN/g,
  FEB: /F[EÉ]V/g,
  MAR: /MÄR|MRZ|MAE(?=RZ)/g,
  SEP: /SET(?=IEMBRE)/g,
  APR: /A[BV]R/g,
  MAY: /MAI\b/g,
  JUNE: /JUIN/g,
  JULY: /JUIL/g,
  AUG: /AO[UÛ]|\bAGO/g,
  OCT: /OKT/g,
  DEC: /DÉC|DEZ|\bDIC/g,
});
const GAP = '[ .,\'"*/-]{0,3}';
// Two digits are a year only if they end there or run into a time: `MAR12'2609:15AM`. In
// `12 DECKING 26.50` they start a price.
const YEAR = '(20\\d\\d(?!:)|\\d\\d(?![.,]\\d\\d(?![\\d:]))(?=$|[^:\\d]|\\d\\d?:))';
const MONTH_THEN_DAY = new RegExp(
  `${MONTH}${GAP}(?:THE )?(\\d\\d?)(?: ?(?:ST|ND|RD|TH)|(?!\\d)|(?=20\\d\\d))${GAP}(?:DEL? |OF )?${YEAR}`,
  'g',
);
// `3RD OF MAY`, `1ER MAI`, `3 DE MAYO DE 2026`.
const DAY_THEN_MONTH = new RegExp(
  `(\\d\\d?)(?: ?(?:ST|ND|RD|TH|ER|RO|TEN|[ÈE]ME|[º°EO]))?${GAP}(?:(?:DAY ?)?OF ?|DE ?)?${MONTH}${GAP}(?:DEL? ?|OF ?)?${YEAR}`,
  'g',
);
// `DEC28'26` less its apostrophe. `DEC2026` is only a month.
const RUN_TOGETHER = new RegExp(`${MONTH} ?(?!20)(\\d\\d)(\\d\\d)`, 'g');
// As a Unix clock prints it: `MAR 12 09:15:30 2026`.
const TIME_THEN_YEAR = new RegExp(
  `${MONTH} ?(\\d\\d?) +\\d\\d:[\\d:]+ +(?:[A-Z]{3} )?(20\\d\\d)`,
  'g',
);
// The year may run into the hour, as in `03/08/2611:42`, but not into more of a part number.
const NUMERIC =
  /(20\d\d|\d\d?) ?([/.-]) ?(\d\d?) ?\2 ?(\d{4}(?!:)|\d\d?)(?=\d\d?:|$|(?!\2\d+(?![\d:]))\D|\d{4})/g;
// A slash read as 7 or 1, or lost: `05/1472026`, `05 14/2026`.
const BROKEN = /(\d\d?)(?:\/(\d\d)[71 .,-]?|[71 .,-]?(\d\d)\/|[7 ](\d\d)[7 ])(20\d\d|\d\d(?!\d))/g;
const COMPACT = /\b(20\d\d)(\d\d)(\d\d)\b/g;
function reading(year = '', month = '', date = '', order?: Order): DateReading[] {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? [{ day, order, repaired: false }] : [];
}

function withMonthName(year?: string, name = '', date?: string): DateReading[] {
  const month = MONTHS.indexOf(name.replace('0', 'O').replace('8', 'B').replace(/[1I]$/, 'L')) + 1;
  return reading(year, String(month), date);
}

function inAnyOrder(a = '', b = '', c = ''): DateReading[] {
  if (a.length === 4) return reading(a, b, c.slice(0, 2));
  return [
    ...reading(c, a, b, 'monthFirst'),
    ...reading(c, b, a, 'dayFirst'),
    ...(c.length === 2 ? reading(a, b, c, 'yearFirst') : []),
  ];
}

function asRepaired(readings: DateReading[]): DateReading[] {
  return readings.map((guess) => ({ ...guess, repaired: true }));
}

/** A slashed zero reads as 8 or 6. Only digits that are impossible where they stand are changed. */
function withZerosRestored(a = '', b = '', c = ''): DateReading[] {
  const [first, second] = [a, b].map((part) => part.replace(/^[689](?=\d)/, '0'));
  const year = c.replace(/^2[689](?=\d\d)/, '20').replace(/^[68](?=\d$)/, '0');
  const isSame = first === a && second === b && year === c;
  return isSame ? [] : asRepaired(inAnyOrder(first, second, year));
}

const FORMATS: readonly (readonly [RegExp, (parts: string[]) => DateReading[]])[] = [
  [NUMERIC, ([, a, , b, c]) => [...inAnyOrder(a, b, c), ...withZerosRestored(a, b, c)]],
  [MONTH_THEN_DAY, ([, month, date, year]) => withMonthName(year, month, date)],
  [DAY_THEN_MONTH, ([, date, month, year]) => withMonthName(year, month, date)],
  [TIME_THEN_YEAR, ([, month, date, year]) => withMonthName(year, month, date)],
  [RUN_TOGETHER, ([, month, date, year]) => asRepaired(withMonthName(year, month, date))],
  [BROKEN, ([, a, b1, b2, b3, c]) => asRepaired(inAnyOrder(a, b1 ?? b2 ?? b3, c))],
  [COMPACT, ([, year, month, date]) => asRepaired(reading(year, month, date))],
];

/** Everything in a row that could be a date. */
export function findDates(row: string): PrintedDate[] {
  if (!/\d/.test(row)) return [];
  const text = FOREIGN_MONTHS.reduce(
    (all, [month, name]) => all.replace(name, month),
    row.toUpperCase(),
  )
    .replace(/(\d\d)[.,](\d\d)[.,](20\d\d)/g, '$1.$2.$3')
    .replace(/O(?=\d[/.-]|[/.-]\d|\d\d\b)/g, '0')
    .replace(/([\d/])[IL](?=[\d/])/g, '$11');
  const dates: PrintedDate[] = [];
  for (const [pattern, read] of FORMATS) {
    for (const match of findMatches(text, pattern)) {
      const [start, end] = [match.index, match.index + match[0].length];
      // The broken format would find another date inside a plain one.
      if (pattern === BROKEN && dates.some((date) => date.start < end && start < date.end))
        continue;
      const readings = read(match);
      if (readings.length > 0) dates.push({ start, end, readings });
    }
  }
  return dates;
}
