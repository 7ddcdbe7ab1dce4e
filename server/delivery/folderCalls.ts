const LOOK_EVERY_MS = 1000;
export const SILENCE_MS = 5000;

export function describeSilence(folder: string): string {
  return `the folder ${folder} does not answer, or is very slow`;
}

/** Nobody waits for a call any longer, though it may yet finish. */
export class CallAbandoned extends Error {}

interface Watcher {
  /** Called once, when the call has taken long. */
  onSilence(): void;
  /** Asked every second. */
  shouldAbandon(): boolean;
}

/**
 * A file call on a share that hangs cannot be cancelled, and holds a thread. So a caller may leave
 * it behind, and no other call is made in its folder until it has returned.
 */
export class FolderCalls {
  private readonly abandoned = new Set<{ folder: string }>();

  async run<Result>(
    folder: string,
    call: () => Promise<Result>,
    watcher: Watcher,
  ): Promise<Result> {
    if ([...this.abandoned].some((earlier) => earlier.folder === folder)) {
      watcher.onSilence();
      throw new CallAbandoned();
    }
    const thisCall = { folder };
    const silence = setTimeout(watcher.onSilence, SILENCE_MS);
    let looking: NodeJS.Timeout | undefined;
    try {
      return await new Promise<Result>((resolve, reject) => {
        looking = setInterval(() => {
          if (!watcher.shouldAbandon()) return;
          this.abandoned.add(thisCall);
          reject(new CallAbandoned());
        }, LOOK_EVERY_MS);
        void call()
          .then(resolve, reject)
          .finally(() => this.abandoned.delete(thisCall));
      });
    } finally {
      clearTimeout(silence);
      clearInterval(looking);
    }
  }
}
