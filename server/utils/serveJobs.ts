import { parentPort, Worker } from 'node:worker_threads';
import { MOST_CPU_SECONDS, MOST_MEMORY_MB, type Outcome } from './limitedProcess';

const WATCH_EVERY_MS = 10;

const memoryMb = (): number => process.memoryUsage.rss() / 1024 / 1024;
/** `process.exit` would wait for native code that is still decoding. */
const endNow = (): boolean => process.kill(process.pid, 'SIGKILL');

/** The main thread does no parsing, so it is always free to end a job that passes a limit. */
function watchJobs(script: string): void {
  const worker = new Worker(script);
  let timer: NodeJS.Timeout | undefined;
  const reply = (outcome: Outcome<unknown>): void => {
    clearInterval(timer);
    process.send?.({ ...outcome, memoryMb: memoryMb() }, () => 'failure' in outcome && endNow());
  };
  worker.on('message', (result) => reply({ result }));
  process.on('disconnect', endNow).on('message', (bytes) => {
    const start = process.cpuUsage();
    timer = setInterval(() => {
      const { user, system } = process.cpuUsage(start);
      const isOver = memoryMb() > MOST_MEMORY_MB || user + system > MOST_CPU_SECONDS * 1e6;
      if (isOver) reply({ failure: 'overLimit' });
    }, WATCH_EVERY_MS);
    worker.postMessage(bytes);
  });
}

/** The other end of `LimitedProcess`. Give the caller's `__filename`, which runs on both threads. */
export function serveJobs(script: string, job: (bytes: Uint8Array) => Promise<unknown>): void {
  const port = parentPort;
  if (!port) return watchJobs(script);
  // PDF.js reads ahead and leaves failures there unhandled. Only a job's own may end the process.
  process.on('unhandledRejection', () => undefined);
  port.on('message', (bytes: Uint8Array) => {
    job(bytes).then(
      (result) => port.postMessage(result),
      (error: unknown) =>
        process.nextTick(() => {
          throw error;
        }),
    );
  });
}
