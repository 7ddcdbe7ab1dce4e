import { setImmediate } from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;
export const EPOCH = Date.UTC(2027, 0, 5, 12);
const MOST_EVENTS = 100_000;

export class Violation extends Error {}

/** Virtual time. One event runs at a time, and all that it sets off ends before the next. */
export class Timeline {
  now = 0;
  /** What happened, in order. The same scenario always gives the same trace. */
  readonly trace: string[] = [];
  readonly reached = new Set<string>();
  private readonly events: { due: number; run(): unknown }[] = [];
  private violation?: Violation;
  private eventsRun = 0;
  private draws = 0;

  constructor(private readonly jitter: number[]) {}

  /** A whole number of milliseconds from 1 to `most`, chosen by the scenario. */
  upTo(most: number): number {
    const share = (this.jitter[this.draws++ % this.jitter.length] ?? 0) / 100;
    return 1 + Math.floor(share * (most - 1));
  }

  /** If `run` returns a promise, time stands still until it settles. */
  after(delayMs: number, run: () => unknown): () => void {
    const event = { due: this.now + Math.max(0, Math.ceil(delayMs)), run };
    this.events.splice(this.events.findLastIndex(({ due }) => due <= event.due) + 1, 0, event);
    return () => void (event.run = () => undefined);
  }

  /** Says whether `done` came true in time. */
  async runUntil(done: () => boolean, limitMs: number): Promise<boolean> {
    const end = this.now + limitMs;
    for (;;) {
      await setImmediate();
      this.require(this.eventsRun++ < MOST_EVENTS, 'the app comes to rest');
      if (this.violation) throw this.violation;
      if (done()) return true;
      const [event] = this.events;
      if (!event || event.due > end) break;
      this.events.shift();
      this.now = event.due;
      await event.run();
    }
    this.now = end;
    return false;
  }

  async pass(ms: number): Promise<void> {
    await this.runUntil(() => false, ms);
  }

  log(line: string): void {
    this.trace.push(`${(this.now / SECOND).toFixed(3).padStart(10)}  ${line}`);
  }

  /** Notes a state worth reaching, to show that the runs are not all easy ones. */
  reach(state: string, condition: unknown): void {
    if (condition) this.reached.add(state);
  }

  /** It does not throw, since the app could catch that. The run ends before the next event. */
  require(condition: unknown, promise: string): void {
    if (condition) return;
    this.violation ??= new Violation(`Broken: ${promise}\n${this.trace.join('\n')}`);
  }
}
