import type { Cancel, Clock } from '../platform/types';

export const TIMEOUT_MS = 30_000;
/** 64 kbit/s, the slowest link on which a page must still arrive. */
const SLOWEST_BYTES_PER_MS = 8;

export interface Deadlines {
  /** Times one request that sends `bytes`. Call the result when the request ends. */
  start(bytes: number, expire: () => void): Cancel;
}

/**
 * A request's 30 s begin once the most bytes that were in flight beside it have had time to cross
 * the slowest link. Progress events cannot serve: they run ahead of the wire by a socket buffer.
 */
export function createDeadlines(clock: Clock): Deadlines {
  const running = new Set<{ peakBytes: number }>();
  let bytesInFlight = 0;

  return {
    start(bytes, expire) {
      const request = { peakBytes: 0 };
      running.add(request);
      bytesInFlight += bytes;
      running.forEach((other) => (other.peakBytes = Math.max(other.peakBytes, bytesInFlight)));

      let allowedBytes = 0;
      const allowForTraffic = (): void => {
        const moreBytes = request.peakBytes - allowedBytes;
        allowedBytes = request.peakBytes;
        if (moreBytes === 0) expire();
        else cancelTimer = clock.after(moreBytes / SLOWEST_BYTES_PER_MS, allowForTraffic);
      };
      let cancelTimer = clock.after(TIMEOUT_MS, allowForTraffic);

      return () => {
        cancelTimer();
        running.delete(request);
        bytesInFlight -= bytes;
      };
    },
  };
}
