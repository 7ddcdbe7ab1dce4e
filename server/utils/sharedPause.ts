import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

/** Together long jobs then use a third of the thread, and give way to uploads. */
const REST_PER_WORK_BESIDE_PHONES = 2;
/** Without any rest, a command could wait in vain for the database's write lock. */
const REST_PER_WORK_ALONE = 0.2;
/** Long jobs still advance while the server is busy. */
const LONGEST_REST_MS = 40;

/**
 * Returns what long jobs wait for between their steps. They take turns, and rest in proportion to
 * the time that the thread has just worked.
 */
export function createSharedPause(mayPhonesBeSending: () => boolean): () => Promise<void> {
  const turns = new Mutex();
  let workedBefore = 0;
  return () =>
    turns.runExclusive(async () => {
      const worked = performance.eventLoopUtilization().active;
      const restPerWork = mayPhonesBeSending() ? REST_PER_WORK_BESIDE_PHONES : REST_PER_WORK_ALONE;
      const restMs = Math.min((worked - workedBefore) * restPerWork, LONGEST_REST_MS);
      workedBefore = worked;
      await sleep(restMs);
    });
}
