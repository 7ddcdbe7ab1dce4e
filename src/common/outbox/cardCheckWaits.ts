import type { Capture } from '../model/capture';
import { awaitsCardCheck } from '../model/page';
import type { Recognition } from '../drafts/recognition';
import type { Cancel, Clock } from '../interfaces/platform';

const READ_AGAIN_MS = 10_000;

export interface CardCheckWaits {
  /** Whether a document must still be checked for a card number. Asking starts the check. */
  mustWait(capture: Capture): boolean;
  cancel(): void;
}

export function createCardCheckWaits(
  clock: Clock,
  recognition: Recognition,
  onRelease: () => void,
): CardCheckWaits {
  /** The captures that are being read, or wait to be read again. */
  const waits = new Map<string, Cancel | undefined>();
  let cancelled = false;

  async function check(id: string): Promise<void> {
    waits.set(id, undefined);
    await recognition.run(id);
    if (cancelled || !waits.has(id)) return;
    const readAgain = (): void => {
      waits.delete(id);
      onRelease();
    };
    waits.set(id, clock.after(READ_AGAIN_MS, readAgain));
  }

  return {
    mustWait(capture) {
      const { id } = capture;
      if (awaitsCardCheck(capture)) {
        if (!waits.has(id)) void check(id);
        return true;
      }
      waits.get(id)?.();
      waits.delete(id);
      return false;
    },
    cancel() {
      cancelled = true;
      waits.forEach((cancel) => cancel?.());
    },
  };
}
