import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';
import { Refusal } from '../errors';

/** Each takes a core and 32 MB, and a flood of them must not hold up uploads. */
const CHECKS_AT_ONCE = 2;
/** Well inside the 30 s after which the app gives up on a request. */
const LONGEST_WAIT_MS = 20_000;

/** Gives password checks their turns, in order of arrival. */
export class SignInQueue {
  private readonly busy = new Refusal('busy', 'Many people are signing in. Try again.', {
    retryAfterSeconds: 1,
  });
  private readonly turns: SemaphoreInterface;

  constructor(longestWaitMs = LONGEST_WAIT_MS) {
    this.turns = withTimeout(new Semaphore(CHECKS_AT_ONCE), longestWaitMs, this.busy);
  }

  /** Refuses as busy, without running `check`, if the turn comes too late or the client has left. */
  run<Result>(check: () => Promise<Result>, isAbandoned: () => boolean): Promise<Result> {
    return this.turns.runExclusive(() => {
      if (isAbandoned()) throw this.busy;
      return check();
    });
  }
}
