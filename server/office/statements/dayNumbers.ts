import { DAY_MS } from '../../utils/time';

/** Days since 1970, which subtract to a number of days in any time zone. */
export function toDayNumber(day: string): number {
  return Date.parse(day) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** The result is a day only if the day of the month was 12 or less. */
export function swapDayAndMonth(day: string): string {
  return day.replace(/(\d\d)-(\d\d)$/, '$2-$1');
}
