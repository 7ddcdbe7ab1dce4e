import { TIMEOUT_MS } from '../api/deadlines';
import { ApiError } from '../api/failure';
import type { Cancel, Clock } from '../platform/types';

/** Enough to keep a link full while replies are on their way. */
const FULL_BYTES = 600 * 1024;
/** Eight seconds of the slowest link. */
const LEAST_BYTES = 64 * 1024;
/** 64 kbit/s, the slowest link on which a page must still arrive. */
const SLOWEST_BYTES_PER_MS = 8;
/** A narrowed window widens by this much with each piece that arrives within `QUICK_MS`. */
const GROWTH_BYTES = 32 * 1024;
const QUICK_MS = 5000;
/** Browsers open six connections to a host, and the create call needs one. */
const MOST_PAGES = 5;
/** Starts are paced a little faster than the link, so that pacing never starves it. */
const PACE_GAIN = 1.33;
/** A lead of one round trip is all that a page needs. */
const LONGEST_LEAD_MS = 1000;

/** Gives a page's room back. */
export type Leave = (outcome: { uploaded: boolean }) => void;

/** The part of a page that one request carries. */
export interface Piece {
  bytes: number;
  /** The slowest link may not carry it and its neighbours in time, so a timeout proves no stall. */
  mayBeTooLarge(): boolean;
  arrived(): void;
  /** Halves the window, once for all the pieces that one cut ends. */
  wasCut(): void;
  /** Narrows the window as far as it goes. */
  wasStuck(): void;
}

/** Limits the bytes in flight: enough to fill the link, and few enough to survive its next cut. */
export interface ByteWindow {
  /** Waits in line for room. A page larger than the window goes alone. */
  enter(bytes: number, signal: AbortSignal): Promise<Leave>;
  /** For a page that has room: all that is left of it, or its share of a narrowed window. */
  startPiece(bytesLeft: number): Piece;
}

/**
 * Pages of one size that start together end together, and the link then idles for a round trip.
 * So each page gets a lead over the next: nearly the time that it needs on the link by itself.
 */
export function createByteWindow(clock: Clock): ByteWindow {
  const line: { bytes: number; admit(leave: Leave): void }[] = [];
  const inFlight = { pages: 0, bytes: 0 };
  let limit = FULL_BYTES;
  let msPerByte = 0;
  let cancelLead: Cancel | undefined;

  function hasRoomFor(bytes: number): boolean {
    if (inFlight.pages === 0) return true;
    if (cancelLead || inFlight.pages === MOST_PAGES || bytes > limit) return false;
    // To the nearest page, or pages of just over half the window would go one at a time.
    return inFlight.bytes + bytes / 2 <= limit;
  }

  function endLead(): void {
    cancelLead?.();
    cancelLead = undefined;
    advance();
  }

  function takeRoom(bytes: number): Leave {
    const startedAt = clock.now();
    const leadMs = Math.min((bytes * msPerByte) / PACE_GAIN, LONGEST_LEAD_MS);
    if (leadMs >= 1) cancelLead = clock.after(leadMs, endLead);
    inFlight.pages++;
    inFlight.bytes += bytes;
    return ({ uploaded }) => {
      // About a window's worth crosses the link while one page is in flight.
      if (uploaded) msPerByte = (clock.now() - startedAt) / Math.max(bytes, limit);
      inFlight.pages--;
      inFlight.bytes -= bytes;
      if (inFlight.pages === 0) endLead();
      else advance();
    };
  }

  function advance(): void {
    for (let next = line[0]; next && hasRoomFor(next.bytes); next = line[0]) {
      line.shift();
      next.admit(takeRoom(next.bytes));
    }
  }

  return {
    enter: (bytes, signal) =>
      new Promise((resolve, reject) => {
        const giveUp = (): void => {
          line.splice(line.indexOf(waiter), 1);
          reject(new ApiError({ kind: 'cancelled' }));
          advance();
        };
        const waiter = {
          bytes,
          admit(leave: Leave): void {
            signal.removeEventListener('abort', giveUp);
            resolve(leave);
          },
        };
        line.push(waiter);
        if (signal.aborted) return giveUp();
        signal.addEventListener('abort', giveUp);
        advance();
      }),

    startPiece(bytesLeft) {
      const [startedAt, limitAtStart] = [clock.now(), limit];
      const isFull = limit === FULL_BYTES;
      return {
        bytes: isFull ? bytesLeft : Math.min(bytesLeft, Math.ceil(limit / inFlight.pages)),
        mayBeTooLarge: () =>
          Math.min(limitAtStart, inFlight.bytes) > TIMEOUT_MS * SLOWEST_BYTES_PER_MS,
        arrived() {
          if (clock.now() - startedAt < QUICK_MS)
            limit = Math.min(FULL_BYTES, limit + GROWTH_BYTES);
        },
        wasCut: () => void (limit = Math.max(LEAST_BYTES, Math.min(limit, limitAtStart / 2))),
        wasStuck: () => void (limit = LEAST_BYTES),
      };
    },
  };
}
