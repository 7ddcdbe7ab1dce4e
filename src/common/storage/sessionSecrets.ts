import { Mutex } from 'async-mutex';
import * as z from 'zod/mini';
import type { Platform } from '../interfaces/platform';
import { decode, encode, writing } from './format';
import type { ServerConfig } from './sessionRecords';

/** A token names whose it is, so that a crash between two writes cannot give it to another user. */
const credentialSchema = z.object({ token: z.string(), baseUrl: z.string(), userId: z.string() });
export type Credential = z.infer<typeof credentialSchema> & { serverId: string };

export interface HeldTokens {
  current?: Credential;
  /** No longer in use, and not yet revoked. */
  retired: Credential[];
}

const passwordHashSchema = z.object({
  serverId: z.string(),
  userId: z.string(),
  salt: z.string(),
  rounds: z.int(),
  hash: z.string(),
  /** Since the password was last given. */
  wrongTries: z.int(),
});
export type PasswordHash = z.infer<typeof passwordHashSchema>;

const secretSchema = z.extend(z.partial(credentialSchema), {
  retired: z.optional(z.array(credentialSchema)),
  hashes: z.optional(z.array(passwordHashSchema)),
});
type Secret = z.infer<typeof secretSchema>;

/** What the session keeps in secure storage. A failed write rejects with a `StorageError`. */
export interface SessionSecrets {
  /** Only tokens from the saved address count, so that none goes anywhere else. */
  loadTokens(server: ServerConfig): Promise<HeldTokens>;
  saveTokens(held: HeldTokens): Promise<void>;
  loadHashes(): Promise<PasswordHash[]>;
  updateHashes(change: (hashes: PasswordHash[]) => PasswordHash[]): Promise<void>;
  clear(): Promise<void>;
}

export function createSessionSecrets({
  secrets,
  log,
}: Pick<Platform, 'secrets' | 'log'>): SessionSecrets {
  const writes = new Mutex();
  let lastKnown: string | null = null;

  /**
   * A locked or reset keychain costs a sign-in, not the launch. One that fails later must not pass
   * for empty, or the next write would drop everyone's hash.
   */
  async function load(): Promise<Secret | undefined> {
    try {
      lastKnown = await secrets.get();
    } catch (error) {
      log.error('reading the keychain failed', error);
    }
    return lastKnown ? (decode(secretSchema, lastKnown) ?? {}) : undefined;
  }

  function update(change: (secret: Secret) => Secret): Promise<void> {
    return writes.runExclusive(async () => {
      const next = change((await load()) ?? {});
      const isEmpty = !next.token && !next.retired?.length && !next.hashes?.length;
      const text = isEmpty ? null : encode(next);
      await writing(text ? secrets.set(text) : secrets.clear());
      lastKnown = text;
    });
  }

  return {
    async loadTokens({ baseUrl, serverId }) {
      const { retired = [], ...rest } = (await load()) ?? {};
      const keepOwn = (credentials: z.infer<typeof credentialSchema>[]): Credential[] =>
        credentials.filter((one) => one.baseUrl === baseUrl).map((one) => ({ ...one, serverId }));
      const current = credentialSchema.safeParse(rest).data;
      return { current: current && keepOwn([current])[0], retired: keepOwn(retired) };
    },
    saveTokens: ({ current, retired }) => update(({ hashes }) => ({ ...current, retired, hashes })),
    loadHashes: async () => (await writes.runExclusive(load))?.hashes ?? [],
    updateHashes: (change) =>
      update((secret) => ({ ...secret, hashes: change(secret.hashes ?? []) })),
    async clear() {
      if (await load()) await update(() => ({}));
    },
  };
}
