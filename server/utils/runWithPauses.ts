import type { Pausable } from '../../src/common/utils/pausable';

/** An upload may wait this long for its turn. */
const STEP_MS = 3;

/** Runs long work on the main thread, and waits for `pause` every few milliseconds. */
export async function runWithPauses<Result>(
  steps: Pausable<Result>,
  pause: () => Promise<void>,
): Promise<Result> {
  for (let pauseAt = performance.now() + STEP_MS; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < pauseAt) continue;
    await pause();
    pauseAt = performance.now() + STEP_MS;
  }
}
