import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

const REST_PER_WORK = 2;
/** Long jobs still advance while the server is busy. */
const LONGEST_REST_MS = 40;

/**
 * Returns what long jobs wait for between their steps. They take turns, and rest twice as long as
 * the thread has just worked, so that together they use a third of it and give way to uploads.
 */
export function createSharedPause(): () => Promise<void> {
  const turns = new Mutex();
  let workedBefore = 0;
  return () =>
    turns.runExclusive(async () => {
      const worked = performance.eventLoopUtilization().active;
      const restMs = Math.min((worked - workedBefore) * REST_PER_WORK, LONGEST_REST_MS);
      workedBefore = worked;
      await sleep(restMs);
    });
}
