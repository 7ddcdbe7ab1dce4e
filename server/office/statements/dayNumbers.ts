import { DAY_MS } from '../../utils/time';

/** Days since 1970, which subtract to a number of days in any time zone. */
export function toDayNumber(day: string): number {
  return Date.parse(day) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}
