import { toLocalNoon } from '../utils/days';
import { best } from './evidence';
import type { DateReading, Order, PrintedDate } from './printedDates';
import type { ReadingContext } from './types';

const MONTH_FIRST_REGIONS = /^(?:US|PR|GU|VI|AS|MP|PH|CA)$/;
const RECENT_DAYS = 45;
const DAY_MS = 86_400_000;

function findRegion(locale: string): string {
  const region = /[-_]([a-z]{2})(?:[-_]|$)/i.exec(locale)?.[1]?.toUpperCase();
  return region ?? (/^en/i.test(locale) ? 'US' : '');
}

/** People hand in papers soon, so only a recent day can vouch for a guess. */
export function isRecent(day: string, today: string): boolean {
  const age = toLocalNoon(today).getTime() - toLocalNoon(day).getTime();
  return day <= today && age <= RECENT_DAYS * DAY_MS;
}

/** The likeliest reading. `shown` is the order that the paper itself shows, if it does. */
export function chooseReading(
  { readings }: PrintedDate,
  context: ReadingContext,
  shown?: Order,
): DateReading | undefined {
  const region = findRegion(context.locale);
  const isMonthFirst = MONTH_FIRST_REGIONS.test(region) && !/^fr/i.test(context.locale);
  const order = shown ?? (isMonthFirst ? 'monthFirst' : 'dayFirst');
  const rank = (reading: DateReading): number => {
    const recent = isRecent(reading.day, context.today);
    const usual = (reading.order ?? order) === order;
    if (reading.repaired) return recent && usual ? 3 : -Infinity;
    if (usual) return recent ? 5 : 2;
    // American tills never print the day first; elsewhere, tills of both kinds are in use.
    if (recent) return region === 'US' ? 1.5 : 4;
    return reading.order === 'yearFirst' ? -Infinity : 1;
  };
  return best(readings, rank);
}
