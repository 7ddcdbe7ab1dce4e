import type { Cancel, Clock } from '../interfaces/platform';

export const TIMEOUT_MS = 30_000;

export interface Deadline {
  /** The server has confirmed more of this request's bytes. */
  extend(): void;
  end(): void;
}

export interface Deadlines {
  start(expire: () => void): Deadline;
}

/**
 * A request has 30 s from the last progress that the server confirmed: its own, or that of an older
 * request, whose bytes may be ahead of it in the link's buffer. Progress events cannot serve, since
 * they run ahead of the wire by a socket buffer.
 */
export function createDeadlines(clock: Clock): Deadlines {
  /** Oldest first. */
  const running: { expire(): void; cancelTimer: Cancel }[] = [];

  return {
    start(expire) {
      const request = { expire, cancelTimer: clock.after(TIMEOUT_MS, expire) };
      running.push(request);
      return {
        extend() {
          if (!running.includes(request)) return;
          for (const waiting of running.slice(running.indexOf(request))) {
            waiting.cancelTimer();
            waiting.cancelTimer = clock.after(TIMEOUT_MS, waiting.expire);
          }
        },
        end() {
          request.cancelTimer();
          running.splice(running.indexOf(request), 1);
        },
      };
    },
  };
}
