import type { Capture } from '../capture/model';
import { awaitsReading, type Recognition } from '../capture/recognition';
import type { Cancel, Clock } from '../platform/types';

const LONGEST_HOLD_MS = 30_000;

export interface ReadingHolds {
  /** Whether a receipt must still wait to be checked for a card number. Asking starts the check. */
  holds(capture: Capture): boolean;
  cancel(): void;
}

export function createReadingHolds(
  clock: Clock,
  recognition: Recognition,
  onRelease: () => void,
): ReadingHolds {
  const timers = new Map<string, Cancel>();
  /** By page, so that a page added in a later edit is waited for afresh. */
  const waitedFor = new Set<string>();

  function hold({ id, pages }: Capture): void {
    const release = (): void => {
      timers.get(id)?.();
      timers.delete(id);
      pages.forEach((page) => waitedFor.add(page.id));
      onRelease();
    };
    timers.set(id, clock.after(LONGEST_HOLD_MS, release));
    void recognition.run(id).then(release);
  }

  return {
    holds(capture) {
      if (!awaitsReading(capture) || capture.pages.every(({ id }) => waitedFor.has(id)))
        return false;
      if (!timers.has(capture.id)) hold(capture);
      return true;
    },
    cancel: () => timers.forEach((cancel) => cancel()),
  };
}
