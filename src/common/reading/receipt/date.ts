import { forEachWithPauses, type Pausable } from '../../utils/pausable';
import { earliestDay } from '../../utils/days';
import { chooseReading, isRecent } from '../dateChoice';
import { Tally } from '../evidence';
import { findDates, type PrintedDate } from '../printedDates';
import type { Row } from '../rows';
import { loosely, toPlainWords } from '../text';
import type { ReadingContext } from '../types';

const OTHER_EVENT = loosely(
  /EXPIR|\bEXP\b|VALID\b|UNTIL|THRU|THROUGH|BEFORE|\bBY$|\bDUE\b|\bENDS?\b|SINCE|RETURN|REDEEM|OFFER|PROMO|COUPON/,
  /WARRANTY|EFFECTIVE|\bDOB\b|BIRTH|\bAS OF\b|NEXT|ORIG|PROMISED|(?:SHIP|DELIVERY|REQUIRED) DATE/,
);
// These count only if nothing else is dated: a stay, a rental or an order is paid for when it ends.
const SIDE_EVENT = loosely(
  /PRINT|ARRIV|CHECK IN\b|^IN$|ENTERED|ENTRY|START|RENT(?:AL|ED)? OUT|ORDER DATE/,
);
const END_OF_STAY = loosely(/DEPART(?!M)|CHECK OUT/);
const TIME = /\d ?: ?[0-5]\d|\d ?[AP]M\b/i;
const LONGEST_LABEL = 30;

/** The words before the date, or else the heading of its column. */
function findDateLabel(date: PrintedDate, rows: readonly Row[], at: number): string {
  const before = rows[at]?.text.slice(0, date.start) ?? '';
  const headings = rows[at - 1]?.cells ?? [];
  const isColumn =
    headings.length > 1 &&
    headings.length === rows[at]?.cells.length &&
    /date/i.test(headings.join()) &&
    !/\d/.test(headings.join());
  const cells = before.split('  ');
  if (isColumn) return toPlainWords(headings[cells.length - 1] ?? '');
  const own = cells.pop() ?? '';
  // In `Arrival 03/04/26  Departure 03/06/26`, each label has its own value.
  const isSecondLabel = /[a-z]{4}/i.test(own) && /\d/.test(cells.join());
  return toPlainWords((isSecondLabel ? own : before).slice(-LONGEST_LABEL));
}

function weighDate(date: PrintedDate, rows: readonly Row[], at: number): number {
  const [above = '', text = '', below = ''] = [at - 1, at, at + 1].map((row) => rows[row]?.text);
  const label = findDateLabel(date, rows, at);
  const isDated = /DATE$/.test(label) || END_OF_STAY.test(label);
  if (OTHER_EVENT.test(label) && !(TIME.test(text) && /DRIVE THRU/.test(label))) return 0;
  if (SIDE_EVENT.test(label)) return 1;
  if (TIME.test(text)) return isDated ? 5 : 4;
  if (isDated) return 3;
  if (OTHER_EVENT.test(rows[at - 1]?.words ?? '') && findDates(above).length === 0) return 0;
  return TIME.test(above) || TIME.test(below) ? 3 : 2;
}

/** The day of the purchase. If that is out of the allowed window, no other date stands in for it. */
export function* findDate(
  rows: readonly Row[],
  context: ReadingContext,
): Pausable<string | undefined> {
  const tally = new Tally<string>();
  yield* forEachWithPauses(rows, (row, at) => {
    for (const date of findDates(row.text)) {
      const reading = chooseReading(date, context);
      const weight = reading ? weighDate(date, rows, at) : 0;
      if (!reading || weight === 0 || reading.day > context.today) continue;
      tally.add(reading.day, 'printed', weight - (reading.repaired ? 1 : 0));
      if (isRecent(reading.day, context.today)) tally.add(reading.day, 'recent', 2.5);
    }
  });
  const day = tally.winner(1);
  return day && day >= earliestDay(context.today) ? day : undefined;
}
