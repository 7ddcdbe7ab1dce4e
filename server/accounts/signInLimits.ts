import { Semaphore } from 'async-mutex';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../errors';

/** Each takes a core and 32 MB, and a flood of them must not hold up uploads. */
const CHECKS_AT_ONCE = 2;

/** One IPv6 subscriber has a whole /64 to send from. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return 'parts' in parsed ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

async function secondsBlocked(limiter: RateLimiterMemory, key: string): Promise<number> {
  const state = await limiter.get(key);
  return state?.remainingPoints === 0 ? Math.ceil(state.msBeforeNext / 1000) : 0;
}

/**
 * Counts failed sign-ins, for names that exist and names that do not alike. The tight limit is on
 * one name from one address, so one person's mistakes do not lock out a crew.
 */
export class SignInLimits {
  private readonly byPair = new RateLimiterMemory({ points: 10, duration: 15 * 60 });
  private readonly byAddress = new RateLimiterMemory({ points: 100, duration: 5 * 60 });
  private readonly byName = new RateLimiterMemory({ points: 100, duration: 60 * 60 });
  /** Who has signed in from where. Others' failures do not lock them out there. */
  private readonly familiarPairs = new Set<string>();
  private readonly turns = new Semaphore(CHECKS_AT_ONCE);

  /** Runs `check` unless a limit is reached, and counts it as a failure if it finds nobody. */
  attempt<Found>(
    name: string,
    address: string,
    check: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    const network = networkOf(address);
    const pair = JSON.stringify([network, name]);
    return this.turns.runExclusive(async () => {
      const own = await secondsBlocked(this.byPair, pair);
      const shared = Math.max(
        await secondsBlocked(this.byAddress, network),
        await secondsBlocked(this.byName, name),
      );
      if (own === 0 && (shared === 0 || this.familiarPairs.has(pair))) {
        const found = await check();
        if (found) {
          this.familiarPairs.add(pair);
          await this.byPair.delete(pair);
          return found;
        }
        await this.byPair.penalty(pair);
        await this.byAddress.penalty(network);
        await this.byName.penalty(name);
        if (shared === 0) return undefined;
      }
      throw new Refusal('rate_limited', 'Too many failed sign-ins. Try again later.', {
        retryAfterSeconds: Math.max(own, shared),
      });
    });
  }
}
