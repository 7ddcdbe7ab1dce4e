import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../errors';

/** One IPv6 subscriber has a whole /64 to send from. */
function toNetwork(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return 'parts' in parsed ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

async function countSecondsBlocked(limiter: RateLimiterMemory, key: string): Promise<number> {
  const state = await limiter.get(key);
  return state?.remainingPoints === 0 ? Math.ceil(state.msBeforeNext / 1000) : 0;
}

function makeLockoutRefusal(retryAfterSeconds: number): Refusal {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const detail = `Too many failed sign-ins. Try again in ${minutes} min.`;
  return new Refusal('rate_limited', detail, { retryAfterSeconds });
}

export interface Attempt {
  name: string;
  /** The user's present one, if there is such a user. */
  passwordHash: string | undefined;
  address: string;
}

/**
 * Counts failed sign-ins, for names that exist and names that do not alike. The tight limit is on
 * one name from one address, so one person's mistakes do not lock out a crew. A name is counted
 * together with its password's hash, so a new password, which another process sets, starts afresh.
 */
export class SignInLimits {
  private readonly byPair = new RateLimiterMemory({ points: 10, duration: 15 * 60 });
  private readonly byAddress = new RateLimiterMemory({ points: 100, duration: 5 * 60 });
  private readonly byName = new RateLimiterMemory({ points: 100, duration: 60 * 60 });
  /** Who has signed in from where. Others' failures do not lock them out there. */
  private readonly signedInFrom = new Set<string>();
  /** The password hash that each user had when they were last locked out. */
  private readonly hashesAtLockout = new Map<string, string>();

  /** Runs `check` unless a limit is reached, and counts it as a failure if it gives false. */
  async attempt(
    { name, passwordHash, address }: Attempt,
    check: () => Promise<boolean>,
  ): Promise<boolean> {
    const network = toNetwork(address);
    const nameAtAddress = JSON.stringify([network, name]);
    const account = JSON.stringify([name, passwordHash]);
    const pair = network + account;
    const own = await countSecondsBlocked(this.byPair, pair);
    const shared = Math.max(
      await countSecondsBlocked(this.byAddress, network),
      await countSecondsBlocked(this.byName, account),
    );
    const hashAtLockout = this.hashesAtLockout.get(name);
    const hasNewPassword = passwordHash && hashAtLockout && hashAtLockout !== passwordHash;
    const exempt = hasNewPassword || this.signedInFrom.has(nameAtAddress);
    const wait = exempt ? own : Math.max(own, shared);
    if (wait > 0) {
      if (passwordHash) this.hashesAtLockout.set(name, passwordHash);
      throw makeLockoutRefusal(wait);
    }

    if (await check()) {
      this.signedInFrom.add(nameAtAddress);
      this.hashesAtLockout.delete(name);
      await this.byPair.delete(pair);
      return true;
    }
    await this.byPair.penalty(pair);
    await this.byAddress.penalty(network);
    await this.byName.penalty(account);
    // Any other answer would tell a guesser that this name exists.
    if (shared > 0) throw makeLockoutRefusal(shared);
    return false;
  }
}
