import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../interfaces/platform';
import type { SessionRecords } from '../storage/sessionRecords';
import type { PasswordHashes } from './passwordHashes';
import type { SavedAccount } from './savedAccount';
import type { SessionState } from './sessionState';
import type { Tokens } from './tokens';

/** What the parts of the session share. */
export interface SessionContext {
  platform: Platform;
  state: StoreApi<SessionState>;
  records: SessionRecords;
  savedAccount: SavedAccount;
  tokens: Tokens;
  hashes: PasswordHashes;
  /** Held through each change of the server, the account or the token. */
  writes: Mutex;
  closing: AbortSignal;
}
