import { Mutex } from 'async-mutex';
import { type Remote, wrap } from 'comlink';
import type { ImageWorker } from './imageWorker.web';

interface Thread {
  remote: Remote<ImageWorker>;
  rejectJob?(error: Error): void;
}

// One for the tab, shared by the camera and the pages.
let thread: Thread | undefined;
const queue = new Mutex();

/** Call at launch: with no offline copy of the app, the script may be out of reach later. */
export function startImageThread(): Thread {
  if (thread) return thread;
  const worker = new Worker(new URL('./imageWorker.web.ts', import.meta.url), { type: 'module' });
  worker.onerror = (): void => {
    worker.terminate();
    thread?.rejectJob?.(new Error('The image worker stopped.'));
    thread = undefined;
  };
  thread = { remote: wrap<ImageWorker>(worker) };
  return thread;
}

/** Runs jobs in order, off the screen's thread. A worker that fails is replaced for the next. */
export function onImageThread<T>(job: (worker: Remote<ImageWorker>) => Promise<T>): Promise<T> {
  return queue.runExclusive(
    () =>
      new Promise<T>((resolve, reject) => {
        const running = startImageThread();
        running.rejectJob = reject;
        job(running.remote).then(resolve, reject);
      }),
  );
}
