import { messageOf } from './errors';
import type { Log } from './log';

/** Work that no request waits for. A failure is logged, and the server goes on. */
export class Chores {
  private readonly running = new Set<Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: Log) {}

  once(chore: () => Promise<void>): void {
    const run = chore()
      .catch((error: unknown) => this.log('error', messageOf(error)))
      .finally(() => this.running.delete(run));
    this.running.add(run);
  }

  /** Runs it now, too. */
  every(ms: number, chore: () => Promise<void>): void {
    this.timers.push(setInterval(() => this.once(chore), ms));
    this.once(chore);
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.running);
  }
}
