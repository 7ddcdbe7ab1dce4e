import type { Office } from './office';
import type { Timeline } from './timeline';

const MOST_TRIES = 10;
/** These say nothing of the password. */
const INTERRUPTED = ['killed', 'storage', 'stopped'];
const NO_ANSWER = ['unreachable', 'redirect', 'incompatible', 'serverError'];

/** Checks each sign-in against what its person has done on this phone before. */
export class Passwords {
  /** By user who has got in: wrong tries since then. An interrupted try may or may not count. */
  private readonly tries = new Map<string, { least: number; most: number }>();

  constructor(
    private readonly time: Timeline,
    private readonly office: Office,
  ) {}

  /** `wasIn` is for a user who had not left, whom the device does not judge. */
  note(username: string, isRight: boolean, code: string, wasIn: boolean): void {
    const { time, office } = this;
    const tries = this.tries.get(username);
    const gotIn = code === 'in' || code === 'inOffline';
    time.require(isRight || !gotIn, 'a wrong password lets nobody in');
    time.reach('signed in offline', code === 'inOffline');
    time.reach('used up the offline tries', code === 'noTriesLeft');
    if (gotIn) this.tries.set(username, { least: 0, most: 0 });
    if (!tries) return;
    if (code === 'inOffline') time.require(tries.least < MOST_TRIES, 'offline tries are limited');
    if (code === 'noTriesLeft')
      time.require(tries.most + 1 >= MOST_TRIES, 'a few typos lock nobody out');
    const isKnown = isRight && !wasIn && !office.turnedAway.has(username);
    time.require(!isKnown || !NO_ANSWER.includes(code), 'who has signed in here needs no signal');

    if (code === 'wrongOffline' || code === 'noTriesLeft') tries.least++;
    // The right password may have been accepted before the interruption.
    if (isRight && !gotIn && code !== 'noTriesLeft') tries.least = 0;
    if (code === 'wrongOffline' || code === 'noTriesLeft' || INTERRUPTED.includes(code))
      tries.most++;
  }
}
