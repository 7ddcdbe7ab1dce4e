import type { Clock } from '../interfaces/platform';
import { sleep } from '../interfaces/sleep';
import type { Pausable } from '../utils/pausable';

/** Under a frame's time, so that a key pressed meanwhile shows in the next frame. */
const LONGEST_RUN_MS = 10;

/** Runs steps on the screen's thread, and lets taps, keys and drawing go between them. */
export async function runWithPauses<Result>(
  clock: Clock,
  steps: Pausable<Result>,
): Promise<Result> {
  let started = clock.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    // The wall clock may be set back meanwhile.
    if (Math.abs(clock.now() - started) < LONGEST_RUN_MS) continue;
    await sleep(clock, 0);
    started = clock.now();
  }
}
