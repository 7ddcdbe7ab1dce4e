import { dayBefore, toDay, toLocalNoon } from '../utils/days';
import { dateLocale, strings } from '../strings';

// No formatter is kept, because each holds on to the time zone in which it was made.
const TIME = { hour: 'numeric', minute: '2-digit' } as const;
const DAY = { month: 'short', day: 'numeric' } as const;
const LONG_DAY = { weekday: 'long', month: 'long', day: 'numeric' } as const;

function format(date: Date, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(dateLocale(), options).format(date);
}

export function formatTime(instant: string): string {
  return format(new Date(instant), TIME);
}

/** A search of History asks for the day of every document, and a formatter is slow to make. */
const shortDays = new Map<string, string>();

export function formatShortDay(day: string): string {
  const key = `${dateLocale()} ${day}`;
  const text = shortDays.get(key) ?? format(toLocalNoon(day), DAY);
  shortDays.set(key, text);
  return text;
}

/** To stand inside a sentence: "today at 2:41 PM". */
export function formatMoment(instant: string, today: string): string {
  const day = toDay(new Date(instant));
  const time = formatTime(instant);
  if (day === today) return strings().time.todayAt(time);
  if (day === dayBefore(today)) return strings().time.yesterdayAt(time);
  return strings().time.dayAt(formatShortDay(day), time);
}

/** To stand as a heading: "Yesterday". */
export function formatDay(day: string, today: string): string {
  if (day === today) return strings().time.today;
  return day === dayBefore(today) ? strings().time.yesterday : format(toLocalNoon(day), LONG_DAY);
}
