import type { Timeline } from './timeline';

/** One life of the app's process. Nothing reaches it while it is frozen, or once it is dead. */
export class Launch {
  alive = true;
  private overdue?: (() => void)[];
  private readonly listeners = new Set<{ topic: string; hear(value: never): void }>();

  constructor(private readonly time: Timeline) {}

  get frozen(): boolean {
    return this.overdue !== undefined;
  }

  after(delayMs: number, run: () => void): () => void {
    let cancelled = false;
    const fire = () => {
      if (cancelled || !this.alive) return;
      if (this.overdue) this.overdue.push(fire);
      else run();
    };
    const cancel = this.time.after(delayMs, fire);
    return () => {
      cancelled = true;
      cancel();
    };
  }

  /** Rejects with whatever `run` throws, and never settles if the process dies first. */
  later<T>(delayMs: number, run: () => T): Promise<T> {
    return new Promise((resolve, reject) =>
      this.after(delayMs, () => {
        try {
          const result = run();
          if (this.alive) resolve(result);
        } catch (error) {
          reject(error);
        }
      }),
    );
  }

  freeze(): void {
    this.overdue ??= [];
  }

  thaw(): void {
    this.overdue?.forEach((fire) => this.time.after(0, fire));
    this.overdue = undefined;
  }

  watch(topic: string, hear: (value: never) => void): () => void {
    const listener = { topic, hear };
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  tell(topic: string, value: unknown): void {
    for (const listener of this.listeners) {
      if (listener.topic === topic) listener.hear(value as never);
    }
  }
}
