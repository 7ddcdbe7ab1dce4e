import { Mutex } from 'async-mutex';
import { type Remote, wrap } from 'comlink';
import type { ImageWorker } from './imageWorker.web';

export type ImageThread = <Result>(
  job: (worker: Remote<ImageWorker>) => Promise<Result>,
) => Promise<Result>;

/**
 * Runs jobs in order, off the screen's thread. The worker starts at once, while its script can
 * still be fetched, and again for the next job if it fails.
 */
export function startImageThread(): ImageThread {
  let running: ReturnType<typeof start> | undefined = start();
  const queue = new Mutex();

  function start(): { remote: Remote<ImageWorker>; rejectJob?: (error: Error) => void } {
    const worker = new Worker(new URL('./imageWorker.web.ts', import.meta.url), { type: 'module' });
    worker.onerror = (): void => {
      worker.terminate();
      running?.rejectJob?.(new Error('The image worker stopped.'));
      running = undefined;
    };
    return { remote: wrap<ImageWorker>(worker) };
  }

  return (job) =>
    queue.runExclusive(
      () =>
        new Promise((resolve, reject) => {
          running ??= start();
          running.rejectJob = reject;
          job(running.remote).then(resolve, reject);
        }),
    );
}
