import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError, failedWith, isConnectionFailure } from '../api/failure';
import type { Log, Platform } from '../interfaces/platform';
import { StorageError } from '../storage/format';
import type { SessionRecords } from '../storage/sessionRecords';
import type { PasswordHashes } from './passwordHashes';
import type { SavedAccount } from './savedAccount';
import type { SessionState } from './sessionState';
import type { Tokens } from './tokens';

/** What the parts of the session share. */
export interface SessionContext {
  platform: Platform;
  state: StoreApi<SessionState>;
  stored: SessionRecords;
  saved: SavedAccount;
  tokens: Tokens;
  hashes: PasswordHashes;
  /** Held through each change of the server, the account or the token. */
  writes: Mutex;
  closing: AbortSignal;
}

/** For work that nobody waits for, and that is tried again. What the screens show is not logged. */
export function logUnlessShown(log: Log, event: string, error: unknown): void {
  if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
  const isShown = isConnectionFailure(error) || failedWith(error, 'unauthorized', 'unlicensed');
  if (!isShown && !failedWith(error, 'cancelled')) log.error(event, error);
}
