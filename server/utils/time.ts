import { lightFormat } from 'date-fns/lightFormat';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

export const systemClock: Clock = { now: () => Date.now() };

/** In the server's time zone. */
export function formatMoment(instant: string | number): string {
  return lightFormat(new Date(instant), 'yyyy-MM-dd HH:mm');
}
