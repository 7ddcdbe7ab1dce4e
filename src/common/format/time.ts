import { dayBefore, dayOf, noonOf } from '../capture/days';
import { strings } from '../strings';

const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const LONG_DAY = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
});

export function formatTime(instant: string): string {
  return TIME.format(new Date(instant));
}

/** To stand inside a sentence: "today at 2:41 PM". */
export function formatMoment(instant: string, today: string): string {
  const day = dayOf(new Date(instant));
  const time = formatTime(instant);
  if (day === today) return strings.time.todayAt(time);
  if (day === dayBefore(today)) return strings.time.yesterdayAt(time);
  return strings.time.dayAt(DAY.format(noonOf(day)), time);
}

/** To stand as a heading: "Yesterday". */
export function formatDay(day: string, today: string): string {
  if (day === today) return strings.time.today;
  return day === dayBefore(today) ? strings.time.yesterday : LONG_DAY.format(noonOf(day));
}
