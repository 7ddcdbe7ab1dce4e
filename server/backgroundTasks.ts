import { stackOf } from './errors';
import type { Log } from './log';
import { within } from './within';

/** A chore that takes longer at a stop is waiting for a share that hangs. */
const STOP_WAIT_MS = 1500;

/** Work that no request waits for. A failure is logged, and the server goes on. */
export class BackgroundTasks {
  private readonly running = new Set<Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: Log) {}

  once(task: () => void | Promise<void>): void {
    const run = (async () => task())()
      .catch((error: unknown) => this.log('error', 'A task failed', { stack: stackOf(error) }))
      .finally(() => this.running.delete(run));
    this.running.add(run);
  }

  /** Runs it now, too. A turn is skipped while the last is under way, so a hung one holds one thread. */
  every(ms: number, task: () => void | Promise<void>): void {
    let busy = false;
    const turn = async (): Promise<void> => {
      if (busy) return;
      busy = true;
      try {
        await task();
      } finally {
        busy = false;
      }
    };
    this.timers.push(setInterval(() => this.once(turn), ms));
    this.once(turn);
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await within(STOP_WAIT_MS, Promise.all(this.running), () =>
      this.log('warn', 'Stopping without a task that does not end. A share may be hanging.'),
    );
  }
}
