export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

export const systemClock: Clock = { now: () => Date.now() };
