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

  /** A locked or reset keychain costs a sign-in, not the launch. */
  async function load(): Promise<Secret | undefined> {
    const text = await secrets.get().catch((error: unknown) => {
      log.error('reading the keychain failed', error);
      return null;
    });
    return text ? (decode(secretSchema, text) ?? {}) : undefined;
  }

  function update(change: (secret: Secret) => Secret): Promise<void> {
    return writes.runExclusive(async () => {
      const next = change((await load()) ?? {});
      const isEmpty = !next.token && !next.retired?.length && !next.hashes?.length;
      await writing(isEmpty ? secrets.clear() : secrets.set(encode(next)));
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
    loadHashes: async () => (await load())?.hashes ?? [],
    updateHashes: (change) =>
      update((secret) => ({ ...secret, hashes: change(secret.hashes ?? []) })),
    async clear() {
      if (await load()) await update(() => ({}));
    },
  };
}
