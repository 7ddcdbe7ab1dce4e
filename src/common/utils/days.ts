import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

// A day is a local calendar day, written `2027-01-05`. Days compare correctly as text.

export function toDay(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Local noon, which no daylight-saving change can move to another day. */
export function toLocalNoon(day: string): Date {
  return parseISO(`${day}T12:00:00`);
}

export function isDay(text: string): boolean {
  // `Date` refuses a day that does not exist, or moves it into the next month.
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function dayBefore(day: string): string {
  return toDay(addDays(toLocalNoon(day), -1));
}

export function earliestDay(today: string): string {
  return toDay(subYears(toLocalNoon(today), 1));
}
