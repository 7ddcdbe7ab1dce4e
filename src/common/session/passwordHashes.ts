import { Mutex } from 'async-mutex';
import type { Platform } from '../interfaces/platform';
import { belongsTo, type Owner } from '../model/capture';
import type { PasswordHash, SessionSecrets } from '../storage/sessionSecrets';

/** After these only the server can judge. A wait would not do, since anyone can move the clock. */
export const MAX_WRONG_TRIES = 10;

export type Verdict =
  | { code: 'right' }
  | { code: 'noHash' }
  | { code: 'wrongOffline'; triesLeft: number }
  | { code: 'noTriesLeft' };

/** A salted hash of the password that the server last accepted from each person on this device. */
export interface PasswordHashes {
  remember(owner: Owner, password: string): Promise<void>;
  has(owner: Owner): Promise<boolean>;
  judge(owner: Owner, password: string): Promise<Verdict>;
  /** For a password that the server has refused. A typo leaves the hash alone. */
  forgetIfSame(owner: Owner, password: string): Promise<void>;
  forget(owner: Owner): Promise<void>;
}

export function createPasswordHashes(
  { passwordHasher, newId }: Pick<Platform, 'passwordHasher' | 'newId'>,
  secrets: SessionSecrets,
): PasswordHashes {
  const turns = new Mutex();

  async function hash(password: string, salt: string, rounds: number): Promise<string> {
    // As on the server: keyboards differ in how they compose accented letters.
    const bytes = await passwordHasher.derive(password.normalize('NFKC'), salt, rounds);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  const find = async (owner: Owner): Promise<PasswordHash | undefined> =>
    (await secrets.loadHashes()).find((one) => belongsTo(one, owner));

  const matches = async (stored: PasswordHash, password: string): Promise<boolean> =>
    (await hash(password, stored.salt, stored.rounds)) === stored.hash;

  const store = (owner: Owner, next?: PasswordHash): Promise<void> =>
    secrets.updateHashes((all) => all.filter((one) => !belongsTo(one, owner)).concat(next ?? []));

  return {
    has: async (owner) => (await find(owner)) !== undefined,

    remember: ({ serverId, userId }, password) =>
      turns.runExclusive(async () => {
        const [salt, { rounds }] = [newId(), passwordHasher];
        const next = { serverId, userId, salt, rounds, hash: await hash(password, salt, rounds) };
        await store(next, { ...next, wrongTries: 0 });
      }),

    judge: (owner, password) =>
      turns.runExclusive(async (): Promise<Verdict> => {
        const stored = await find(owner);
        if (!stored) return { code: 'noHash' };
        if (stored.wrongTries >= MAX_WRONG_TRIES) return { code: 'noTriesLeft' };
        // Counted first, so that neither a kill nor a full disk gives a free try.
        await store(owner, { ...stored, wrongTries: stored.wrongTries + 1 });
        if (await matches(stored, password)) {
          await store(owner, { ...stored, wrongTries: 0 });
          return { code: 'right' };
        }
        const triesLeft = MAX_WRONG_TRIES - stored.wrongTries - 1;
        return triesLeft > 0 ? { code: 'wrongOffline', triesLeft } : { code: 'noTriesLeft' };
      }),

    forgetIfSame: (owner, password) =>
      turns.runExclusive(async () => {
        const stored = await find(owner);
        if (stored && (await matches(stored, password))) await store(owner);
      }),

    forget: (owner) =>
      turns.runExclusive(async () => {
        if (await find(owner)) await store(owner);
      }),
  };
}
