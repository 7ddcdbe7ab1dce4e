import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createApi, type Api } from '../api/client';
import { ApiError, failedWith, isConnectionFailure, type ApiFailure } from '../api/failure';
import type { Credentials, Invitation } from '../api/protocol';
import { belongsTo } from '../model/capture';
import type { Observable } from '../utils/observable';
import type { Platform } from '../interfaces/platform';
import { StorageError } from '../storage/format';
import {
  createSessionRecords,
  type Account,
  type Credential,
  type Lists,
  type ServerConfig,
} from '../storage/sessionRecords';
import { readAddress } from './address';
import {
  isOutdated,
  logIn,
  OutdatedServerError,
  probeServer,
  setupOf,
  type SignInResult,
} from './handshake';
import { isSamePerson, personOf } from './people';
import { createSavedAccount } from './savedAccount';
import { isAnotherName, offlineAccount, type SessionState } from './sessionState';
import { createTokens, type BeforeRevoking } from './tokens';
import { connectProblemOf, type ConnectProblem } from './connectProblem';

/** The link was for another person. Their password is set, and nothing on the device changed. */
export interface OtherPerson {
  code: 'otherPerson';
  displayName: string;
}

export interface Session {
  state: Observable<SessionState>;
  open(): Promise<void>;
  /** Saves the address if a document server answers there. A new address needs a new sign-in. */
  connect(typedAddress: string): Promise<ConnectProblem | null>;
  /** Waits its turn at a busy server. A second call stops the first. */
  signIn(username: string, password: string): Promise<ConnectProblem | null>;
  /** Leads to Sign-in, and changes nothing else. Null puts the invitation away. */
  showInvitation(invitation: Invitation | null): void;
  /**
   * Sets the password and signs in. The server and the user change only if that succeeds, and with
   * `onlyAs` only if the link is for that person. It can be repeated with the same password.
   */
  acceptInvitation(
    invitation: Invitation,
    password: string,
    onlyAs?: Account,
  ): Promise<ConnectProblem | OtherPerson | null>;
  /** Leads to Sign-in and retires the token. The user's captures stay. */
  switchUser(): Promise<void>;
  /** Returns to `lastAccount` without a token, if `offlineAccount` allows it. */
  continueOffline(): Promise<void>;
  /** Forgets the account and retires its token. `Services.signOut` deals with its captures first. */
  end(): Promise<void>;
  beforeRevoking(hook: BeforeRevoking): void;
  /** Fetches the profile if it changed, and revokes retired tokens. A failure changes nothing. */
  refresh(): Promise<void>;
  /** Asks the server for its version, and updates `serverOutdated`. */
  checkVersion(): Promise<void>;
  /** Read from storage on first use. The promise stays the same until the lists change. */
  lists(): Promise<Lists>;
  /** Calls as the signed-in user; null without a token. A 401 or a lost license updates `access`. */
  api(): Api | null;
  close(): Promise<void>;
}

export function createSession(platform: Platform): Session {
  const { log } = platform;
  const stored = createSessionRecords(platform);
  const tokens = createTokens(platform, stored);
  const state = createStore<SessionState>(() => ({
    server: null,
    account: null,
    lastAccount: null,
    access: 'signInNeeded',
    serverOutdated: false,
    serverUnreachable: false,
    signingIn: null,
    people: [],
    invitation: null,
  }));
  const writes = new Mutex();
  const closing = new AbortController();
  const saved = createSavedAccount(stored, state, log);
  let api: Api | null = null;
  let signingIn: AbortController | undefined;

  /** For work that nobody waits for, and that is tried again. What the screens show is not logged. */
  function logUnlessShown(event: string, error: unknown): void {
    if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
    const isShown = isConnectionFailure(error) || failedWith(error, 'unauthorized', 'unlicensed');
    if (!isShown && !failedWith(error, 'cancelled')) log.error(event, error);
  }

  function noteFailure(failure: ApiFailure): void {
    if (failure.kind === 'unlicensed') state.setState({ access: 'unlicensed' });
    if (failure.kind !== 'unauthorized') return;
    state.setState({ access: 'signInNeeded' });
    if (failure.reason !== 'invalid_credentials') return;
    // The user was removed, which is more than a session running out.
    const refusedApi = api;
    void writes.runExclusive(() =>
      api === refusedApi ? saved.mark({ refused: true }) : undefined,
    );
  }

  function startUsingToken({ baseUrl, token }: Credential): void {
    // A late answer to an older token says nothing about this one.
    const onFailure = (failure: ApiFailure): void => void (api === own && noteFailure(failure));
    const own = createApi(platform, { baseUrl, token, onFailure });
    api = own;
  }

  function stopUsingToken(): void {
    api = null;
    state.setState({ access: 'signInNeeded' });
  }

  function retireToken(): Promise<void> {
    return tokens
      .replace()
      .catch((error: unknown) => logUnlessShown('retiring a token failed', error));
  }

  /** Resolves with whether the server or its address differs from the one saved before. */
  async function storeServer(server: ServerConfig): Promise<boolean> {
    const before = state.getState().server;
    await stored.saveServer(server);
    const moved = server.baseUrl !== before?.baseUrl || server.serverId !== before.serverId;
    if (moved) stopUsingToken();
    saved.publish({ server, serverOutdated: isOutdated(server) });
    if (moved) await tokens.forget();
    return moved;
  }

  async function storeSignIn(result: SignInResult, signal: AbortSignal): Promise<void> {
    if (signal.aborted) throw new ApiError({ kind: 'cancelled' });
    await storeServer(result.server);
    await tokens.replace(result.credential);
    await saved.save(result, result.server.baseUrl);
    startUsingToken(result.credential);
    saved.publish({ access: 'granted', serverUnreachable: false, invitation: null });
  }

  async function noteRefusal(typedName: string): Promise<void> {
    const last = saved.get();
    const isLastUser = last && !isAnotherName(typedName, last);
    if (isLastUser && state.getState().access !== 'granted') await saved.mark({ refused: true });
  }

  async function signInAt(
    baseUrl: string,
    credentials: Credentials,
    mayStore = (_account: Account): boolean => true,
  ): Promise<ConnectProblem | null> {
    signingIn?.abort();
    const attempt = (signingIn = new AbortController());
    state.setState({ signingIn: 'running' });
    try {
      const result = await logIn(platform, {
        baseUrl,
        credentials,
        last: saved.get(),
        signal: attempt.signal,
        onBusy: () => state.setState({ signingIn: 'waitingTurn' }),
      });
      if (mayStore(result.account))
        await writes.runExclusive(() => storeSignIn(result, attempt.signal));
      return null;
    } catch (error) {
      log.error('sign-in failed', error);
      // A stale link, or one for another server, says nothing about the user of this device.
      if (!credentials.invitation && failedWith(error, 'unauthorized', 'unlicensed')) {
        await writes.runExclusive(() => noteRefusal(credentials.username));
      }
      return connectProblemOf(error);
    } finally {
      if (signingIn === attempt) state.setState({ signingIn: null });
    }
  }

  async function checkVersion(): Promise<void> {
    const known = state.getState().server;
    if (!known) return;
    try {
      const server = await probeServer(platform, known.baseUrl, closing.signal);
      await writes.runExclusive(async () => {
        if (state.getState().server !== known) return;
        // Another server at this address is taken up at the next sign-in.
        const isSame = server.serverId === known.serverId;
        if (isSame && server.apiVersion !== known.apiVersion) await storeServer(server);
        else state.setState({ serverOutdated: isOutdated(server) });
      });
    } catch (error) {
      logUnlessShown('version check failed', error);
    }
  }

  async function refreshProfile(): Promise<void> {
    const asked = api;
    const { account, server } = state.getState();
    if (!asked || !account || !server) return;
    const fetched = await asked.profile(account.profileEtag, closing.signal);
    await writes.runExclusive(async () => {
      const latest = saved.get();
      if (api !== asked || !latest) return;
      state.setState({ access: 'granted', serverUnreachable: false });
      if (fetched === 'unchanged') return;
      await saved.save(setupOf(latest, fetched), server.baseUrl);
      saved.publish();
    });
  }

  return {
    state,
    checkVersion,
    api: () => api,
    beforeRevoking: tokens.beforeRevoking,
    lists: saved.lists,

    async open() {
      const { server, account, people, held } = await stored.load();
      if (!server) return;
      tokens.open(held);
      saved.open(server, account, people);
      const { current } = held;
      if (current && !saved.get()?.setAside && belongsTo(current, saved.get()))
        startUsingToken(current);
      // A kill came between leaving the account and retiring its token.
      else if (current) await retireToken();
      saved.publish({ server, access: api ? 'granted' : 'signInNeeded' });
    },

    async connect(typedAddress) {
      const address = readAddress(typedAddress, platform.device.homeServer);
      if (!('baseUrl' in address)) return address;
      try {
        const server = await probeServer(platform, address.baseUrl, closing.signal);
        if (isOutdated(server)) throw new OutdatedServerError();
        await writes.runExclusive(async () => (await storeServer(server)) && signingIn?.abort());
        return null;
      } catch (error) {
        log.error('connecting failed', error);
        return connectProblemOf(error);
      }
    },

    async signIn(typedName, password) {
      const { server } = state.getState();
      if (!server) return { code: 'emptyAddress' };
      return signInAt(server.baseUrl, { username: typedName.trim(), password });
    },

    showInvitation(invitation) {
      if (state.getState().invitation) signingIn?.abort();
      state.setState({ invitation });
    },

    async acceptInvitation({ baseUrl, username, code }, password, onlyAs) {
      let other: OtherPerson | undefined;
      const problem = await signInAt(
        baseUrl,
        { username, password, invitation: code },
        (account) => {
          if (!onlyAs || isSamePerson(personOf(onlyAs, baseUrl), account)) return true;
          other = { code: 'otherPerson', displayName: account.displayName };
          return false;
        },
      );
      if (other) return other;
      if (problem?.code === 'invalidCredentials') return { code: 'invitationInvalid' };
      return problem?.code === 'unlicensed' ? { code: 'invitedUnlicensed' } : problem;
    },

    switchUser: () =>
      writes.runExclusive(async () => {
        if (!state.getState().account) return;
        stopUsingToken();
        await saved.mark({ setAside: true });
        await retireToken();
      }),

    continueOffline: () =>
      writes.runExclusive(async () => {
        if (offlineAccount(state.getState())?.setAside) await saved.mark({ setAside: undefined });
      }),

    end: () =>
      writes.runExclusive(async () => {
        await tokens.replace();
        stopUsingToken();
        await saved.remove();
      }),

    async refresh() {
      tokens.revokeRetired();
      const { server, serverOutdated } = state.getState();
      if (server && (serverOutdated || isOutdated(server))) await checkVersion();
      if (state.getState().serverOutdated) return;
      await refreshProfile().catch((error: unknown) => {
        state.setState({ serverUnreachable: isConnectionFailure(error) });
        logUnlessShown('profile refresh failed', error);
      });
    },

    async close() {
      closing.abort();
      signingIn?.abort();
      await writes.waitForUnlock();
      await tokens.close();
    },
  };
}
