import { TIMEOUT_MS } from '../api/deadlines';
import { ApiError } from '../api/failure';
import type { Clock } from '../interfaces/platform';

/** Enough to keep a link full while replies are on their way. */
export const FULL_BYTES = 600 * 1024;
/** Eight seconds of the slowest link. */
const LEAST_BYTES = 64 * 1024;
/** 64 kbit/s, the slowest link on which a page must still arrive. */
const SLOWEST_BYTES_PER_MS = 8;
/** A narrowed window widens by this much with each piece that arrives within `QUICK_MS`. */
const GROWTH_BYTES = 32 * 1024;
const QUICK_MS = 5000;
/** Browsers open six connections to a host, and the create call needs one. */
const MOST_PAGES = 5;
/** Pages of any size that go at once on a link that has not failed. With fewer, the link idles. */
const FEWEST_PAGES = 3;
/** Once a piece moves at this rate, `MOST_PAGES` go at once, since none delays another much. */
const FAST_BYTES_PER_MS = 200;

/** Takes a page out of the window, so that the next can enter. */
export type Leave = () => void;

/** The part of a page that one request carries. */
export interface Piece {
  bytes: number;
  /** A narrower window would have made it smaller. */
  canShrink: boolean;
  /** The slowest link may not carry it and its neighbours in time, so a timeout proves no stall. */
  mayOutlastTimeout(): boolean;
  arrived(): void;
  /** Halves the window, once for all the pieces that one cut ends. */
  wasCut(): void;
  /** Narrows the window as far as it goes. */
  wasStuck(): void;
}

/** Limits the bytes in flight: enough to fill the link, and few enough to survive its next cut. */
export interface ByteWindow {
  /** Resolves, in the order of the calls, once the page fits in the window. */
  enter(bytes: number, signal: AbortSignal): Promise<Leave>;
  /** For a page in the window: all that is left of it, or its share of a narrowed window. */
  startPiece(bytesLeft: number): Piece;
}

export function createByteWindow(clock: Clock): ByteWindow {
  const waiting: { bytes: number; admit(leave: Leave): void }[] = [];
  const inFlight = { pages: 0, bytes: 0 };
  let limit = FULL_BYTES;
  let isFast = false;

  function fits(bytes: number): boolean {
    if (inFlight.pages === 0) return true;
    if (limit === FULL_BYTES && inFlight.pages < (isFast ? MOST_PAGES : FEWEST_PAGES)) return true;
    // Rounded to the nearest page, or pages of just over half the window would go one at a time.
    return inFlight.pages < MOST_PAGES && inFlight.bytes + bytes / 2 <= limit;
  }

  function occupy(bytes: number): Leave {
    inFlight.pages++;
    inFlight.bytes += bytes;
    return () => {
      inFlight.pages--;
      inFlight.bytes -= bytes;
      admitWaiting();
    };
  }

  function admitWaiting(): void {
    for (let next = waiting[0]; next && fits(next.bytes); next = waiting[0]) {
      waiting.shift();
      next.admit(occupy(next.bytes));
    }
  }

  return {
    enter: (bytes, signal) =>
      new Promise((resolve, reject) => {
        const giveUp = (): void => {
          waiting.splice(waiting.indexOf(waiter), 1);
          reject(new ApiError({ kind: 'cancelled' }));
          admitWaiting();
        };
        const waiter = {
          bytes,
          admit(leave: Leave): void {
            signal.removeEventListener('abort', giveUp);
            resolve(leave);
          },
        };
        waiting.push(waiter);
        if (signal.aborted) return giveUp();
        signal.addEventListener('abort', giveUp);
        admitWaiting();
      }),

    startPiece(bytesLeft) {
      const [startedAt, limitAtStart] = [clock.now(), limit];
      const isFull = limit === FULL_BYTES;
      const bytes = isFull ? bytesLeft : Math.min(bytesLeft, Math.ceil(limit / inFlight.pages));
      return {
        bytes,
        canShrink: bytes > LEAST_BYTES,
        mayOutlastTimeout: () =>
          Math.min(limitAtStart, inFlight.bytes) > TIMEOUT_MS * SLOWEST_BYTES_PER_MS,
        arrived() {
          const tookMs = clock.now() - startedAt;
          isFast = bytes >= tookMs * FAST_BYTES_PER_MS;
          if (tookMs < QUICK_MS) limit = Math.min(FULL_BYTES, limit + GROWTH_BYTES);
        },
        wasCut: () => void (limit = Math.max(LEAST_BYTES, Math.min(limit, limitAtStart / 2))),
        wasStuck: () => void (limit = LEAST_BYTES),
      };
    },
  };
}
