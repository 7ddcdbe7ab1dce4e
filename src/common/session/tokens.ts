import { Mutex } from 'async-mutex';
import { createApi, type Api } from '../api/client';
import { failedWith } from '../api/failure';
import type { Owner } from '../model/capture';
import type { Cancel, Platform } from '../interfaces/platform';
import type { Credential, HeldTokens, SessionSecrets } from '../storage/sessionSecrets';
import { logUnlessShown } from './logUnlessShown';

/** A link that has just come back often fails its first request, so the first retry is soon. */
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Does what needs a user's token before it is revoked. If it rejects, both are tried later. */
export type BeforeRevoking = (owner: Owner, api: Api) => Promise<unknown>;

/** The token in use, and retired ones that the server has yet to revoke. */
export interface Tokens {
  open(stored: HeldTokens): void;
  /** Stores `next` as the token in use, and retires the one before it. */
  replace(next?: Credential): Promise<void>;
  /** Drops them all unrevoked, since their address may no longer be the company's server. */
  forget(): Promise<void>;
  /** Tries now, and then at growing intervals while any is left. */
  revokeRetired(): void;
  beforeRevoking(hook: BeforeRevoking): void;
  close(): Promise<void>;
}

export function createTokens(platform: Platform, stored: SessionSecrets): Tokens {
  const writes = new Mutex();
  const closing = new AbortController();
  let held: HeldTokens = { retired: [] };
  const hooks: BeforeRevoking[] = [];
  let revoking = false;
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry: Cancel | undefined;

  function save(change: () => HeldTokens): Promise<void> {
    return writes.runExclusive(async () => {
      const next = change();
      await stored.saveTokens(next);
      held = next;
    });
  }

  async function revoke({ baseUrl, token, serverId, userId }: Credential): Promise<void> {
    const api = createApi(platform, { baseUrl, token });
    try {
      for (const prepare of hooks) {
        await prepare({ serverId, userId }, api).catch((error: unknown) => {
          // Without a license, signing out is all that the token can still do.
          if (!failedWith(error, 'unlicensed')) throw error;
        });
      }
      await api.signOut(closing.signal);
      // A Wi-Fi login page can answer 204 too. Only our server's 401 to a repeat proves the end.
      await api.signOut(closing.signal);
      return;
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
    }
    if (closing.signal.aborted) return;
    await save(() => ({ ...held, retired: held.retired.filter((old) => old.token !== token) }));
  }

  async function revokeAll(): Promise<void> {
    const tried = new Set<Credential>();
    for (;;) {
      const next = held.retired.find((credential) => !tried.has(credential));
      if (!next || closing.signal.aborted) return;
      tried.add(next);
      await revoke(next).catch((error: unknown) =>
        logUnlessShown(platform.log, 'revoking a token failed', error),
      );
    }
  }

  function revokeUntilDone(): void {
    if (revoking || held.retired.length === 0 || closing.signal.aborted) return;
    cancelRetry?.();
    revoking = true;
    void revokeAll().then(() => {
      revoking = false;
      if (held.retired.length === 0 || closing.signal.aborted) return;
      cancelRetry = platform.clock.after(retryMs, revokeUntilDone);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    });
  }

  function revokeRetired(): void {
    retryMs = FIRST_RETRY_MS;
    revokeUntilDone();
  }

  return {
    revokeRetired,
    open: (credentials) => void (held = credentials),
    beforeRevoking: (hook) => void hooks.push(hook),
    forget: () => save(() => ({ retired: [] })),

    async replace(current) {
      await save(() => ({ current, retired: held.retired.concat(held.current ?? []) }));
      revokeRetired();
    },

    close() {
      closing.abort();
      cancelRetry?.();
      return writes.waitForUnlock();
    },
  };
}
