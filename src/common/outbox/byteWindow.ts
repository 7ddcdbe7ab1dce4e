import { ApiError } from '../api/failure';
import type { Cancel } from '../platform/types';

/** Enough to keep a link full while replies are on their way, and little to lose if it drops. */
const WINDOW_BYTES = 600 * 1024;

export interface ByteWindow {
  /** Waits in line for room, and resolves with the call that gives it back. A larger page goes alone. */
  enter(bytes: number, signal: AbortSignal): Promise<Cancel>;
}

export function createByteWindow(): ByteWindow {
  const line: { bytes: number; admit(): void }[] = [];
  let inFlight = 0;

  function advance(): void {
    for (let next = line[0]; next; next = line[0]) {
      if (inFlight > 0 && inFlight + next.bytes > WINDOW_BYTES) return;
      line.shift();
      inFlight += next.bytes;
      next.admit();
    }
  }

  return {
    enter: (bytes, signal) =>
      new Promise((resolve, reject) => {
        const leave = (): void => {
          inFlight -= bytes;
          advance();
        };
        const giveUp = (): void => {
          line.splice(line.indexOf(waiter), 1);
          reject(new ApiError({ kind: 'cancelled' }));
          advance();
        };
        const waiter = {
          bytes,
          admit(): void {
            signal.removeEventListener('abort', giveUp);
            resolve(leave);
          },
        };
        line.push(waiter);
        if (signal.aborted) return giveUp();
        signal.addEventListener('abort', giveUp);
        advance();
      }),
  };
}
