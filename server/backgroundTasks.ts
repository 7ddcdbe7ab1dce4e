import { getErrorStack } from './errors';
import type { Log } from './log';
import { withTimeout } from './utils/withTimeout';

/** How long a stop waits for tasks. One that takes longer is stuck on a network share. */
const STOP_WAIT_MS = 1500;

/** Work that no request waits for. A failure is logged, and the server goes on. */
export class BackgroundTasks {
  private readonly running = new Set<Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: Log) {}

  once(task: () => void | Promise<void>): void {
    const run = (async () => task())()
      .catch((error: unknown) =>
        this.log('error', 'A task failed', { stack: getErrorStack(error) }),
      )
      .finally(() => this.running.delete(run));
    this.running.add(run);
  }

  /** Also runs the task now. Runs never overlap, so a hung task holds only one thread. */
  every(ms: number, task: () => void | Promise<void>): void {
    let busy = false;
    const runUnlessBusy = async (): Promise<void> => {
      if (busy) return;
      busy = true;
      try {
        await task();
      } finally {
        busy = false;
      }
    };
    this.timers.push(setInterval(() => this.once(runUnlessBusy), ms));
    this.once(runUnlessBusy);
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await withTimeout(STOP_WAIT_MS, Promise.all(this.running), () =>
      this.log('warn', 'Stopping without a task that does not end. A share may be hanging.'),
    );
  }
}
