import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/client';
import type { Invitation, PasswordChange } from '../api/protocol';
import { belongsTo } from '../model/capture';
import type { Observable } from '../utils/observable';
import type { Platform } from '../interfaces/platform';
import { createSessionRecords, type Lists } from '../storage/sessionRecords';
import { createSessionSecrets } from '../storage/sessionSecrets';
import { createAccess } from './access';
import { readAddress } from './address';
import { toConnectProblem, type ConnectProblem } from './connectProblem';
import { judgeVersion, probeServer, requireCurrent } from './handshake';
import { changePassword, type PasswordOutcome } from './passwordChange';
import { createPasswordHashes, type PasswordHashes } from './passwordHashes';
import { createSavedAccount } from './savedAccount';
import { createKnownServer } from './knownServer';
import { INITIAL_STATE, offlineAccount, type SessionState } from './sessionState';
import { createSignIn, type SignIn } from './signIn';
import { createTokens, type BeforeRevoking } from './tokens';

export interface Session extends Pick<SignIn, 'signIn' | 'acceptInvitation'> {
  state: Observable<SessionState>;
  /** Whoever has a hash here can sign in with no connection. */
  hashes: Pick<PasswordHashes, 'has' | 'forget'>;
  open(): Promise<void>;
  /** Saves the address if a document server answers there. A new address needs a new sign-in. */
  connect(typedAddress: string): Promise<ConnectProblem | null>;
  /** Leads to Sign-in, and changes nothing else. Null puts the invitation away. */
  showInvitation(invitation: Invitation | null): void;
  /** Leads to Sign-in and retires the token. The captures stay, behind the user's password. */
  switchUser(): Promise<void>;
  /** Returns to `lastAccount` without a token, if `offlineAccount` allows it. */
  continueOffline(): Promise<void>;
  changePassword(change: PasswordChange): Promise<PasswordOutcome>;
  beforeRevoking(hook: BeforeRevoking): void;
  /**
   * Finishes a pending sign-in or fetches the profile if it changed, and revokes retired tokens.
   * A failure changes nothing.
   */
  refresh(): Promise<void>;
  /** Read from storage on first use. The promise stays the same until the lists change. */
  lists(): Promise<Lists>;
  /** Calls as the signed-in user; null without a token. A 401 or a lost license updates `access`. */
  api(): Api | null;
  close(): Promise<void>;
}

export function createSession(platform: Platform): Session {
  const records = createSessionRecords(platform.records);
  const secrets = createSessionSecrets(platform);
  const state = createStore<SessionState>(() => INITIAL_STATE);
  const savedAccount = createSavedAccount(records, state, platform.log);
  const tokens = createTokens(platform, secrets);
  const hashes = createPasswordHashes(platform, secrets);
  const writes = new Mutex();
  const closing = new AbortController();
  const context = {
    platform,
    state,
    records,
    savedAccount,
    tokens,
    hashes,
    writes,
    closing: closing.signal,
  };
  const access = createAccess(context);
  const knownServer = createKnownServer(context, access);
  const signIn = createSignIn(context, access, knownServer);

  return {
    state,
    hashes,
    api: access.api,
    lists: savedAccount.lists,
    signIn: signIn.signIn,
    acceptInvitation: signIn.acceptInvitation,
    beforeRevoking: tokens.beforeRevoking,
    changePassword: (change) => changePassword(context, access.api(), change),

    async open() {
      const { server, account, people } = await records.load();
      // The iOS keychain outlives a reinstall.
      if (!server) return secrets.clear();
      const held = await secrets.loadTokens(server);
      tokens.open(held);
      savedAccount.open(server, account, people);
      const { current } = held;
      if (current && !savedAccount.get()?.setAside && belongsTo(current, savedAccount.get()))
        access.start(current);
      // A kill came between leaving the account and retiring its token.
      else if (current) await access.retireToken();
      savedAccount.publish({
        server,
        access: access.api() ? 'granted' : 'signInNeeded',
        serverVersion: judgeVersion(server) === 'current' ? 'current' : 'unchecked',
      });
    },

    async connect(typedAddress) {
      const address = readAddress(typedAddress, platform.device.homeServer);
      if (!('baseUrl' in address)) return address;
      try {
        const server = requireCurrent(await probeServer(platform, address.baseUrl, closing.signal));
        await writes.runExclusive(async () => (await knownServer.store(server)) && signIn.stop());
        return null;
      } catch (error) {
        platform.log.error('connecting failed', error);
        return toConnectProblem(error);
      }
    },

    showInvitation(invitation) {
      if (state.getState().invitation) signIn.stop();
      state.setState({ invitation });
    },

    switchUser: () =>
      writes.runExclusive(() => {
        // A pending sign-in must not bring the user back.
        if (state.getState().signInPending) signIn.stop();
        return access.leave();
      }),

    continueOffline: () =>
      writes.runExclusive(async () => {
        if (offlineAccount(state.getState())?.setAside)
          await savedAccount.mark({ setAside: undefined });
      }),

    async refresh() {
      tokens.revokeRetired();
      const { serverVersion, signInPending } = state.getState();
      if (signInPending) return signIn.finishPending();
      if (serverVersion !== 'current') await knownServer.checkVersion();
      if (state.getState().serverVersion === 'current') await knownServer.refreshProfile();
    },

    async close() {
      closing.abort();
      signIn.stop();
      await writes.waitForUnlock();
      await tokens.close();
    },
  };
}
