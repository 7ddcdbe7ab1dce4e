import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createApi, type Api } from '../api/client';
import { ApiError } from '../api/failure';
import type { Observable } from '../observable';
import type { Platform } from '../platform/types';
import { StorageError } from '../storage/format';
import {
  createSessionRecords,
  type Account,
  type Credential,
  type Lists,
  type ServerConfig,
} from '../storage/sessionRecords';
import { connectProblems, type Trouble } from '../strings/connectProblems';
import { readAddress } from './address';
import { logIn, probeServer, setupOf, type Setup } from './handshake';
import { troubleOf } from './trouble';

export interface SessionState {
  /** Null leads to Server setup. */
  server: ServerConfig | null;
  /** Null leads to Sign-in. With an account the user can capture, whatever `access` says. */
  account: Account | null;
  /** The server judges expiry, since the phone's clock may be wrong. */
  access: 'granted' | 'signInNeeded' | 'unlicensed';
}

export interface Session {
  state: Observable<SessionState>;
  open(): Promise<void>;
  /** Saves the address if a document server answers there. A new address needs a new sign-in. */
  connect(typedAddress: string): Promise<Trouble | null>;
  signIn(username: string, password: string): Promise<Trouble | null>;
  /** Forgets the account. `Services.signOut` deals with its captures first. */
  end(): Promise<void>;
  /** Fetches the profile if it changed. The cached one stays if that fails. */
  refresh(): Promise<void>;
  /** Read from storage on first use. The promise stays the same until the lists change. */
  lists(): Promise<Lists>;
  /** Calls as the signed-in user; null without a token. A 401 or a lost license updates `access`. */
  api(): Api | null;
  close(): Promise<void>;
}

export function createSession(platform: Platform): Session {
  const stored = createSessionRecords(platform);
  const state = createStore<SessionState>(() => ({
    server: null,
    account: null,
    access: 'signInNeeded',
  }));
  const writes = new Mutex();
  const closing = new AbortController();
  let api: Api | null = null;
  let lists: Promise<Lists> | undefined;

  function adopt({ baseUrl, token }: Credential): void {
    const own = createApi(platform, {
      baseUrl,
      token,
      onFailure({ kind }) {
        // A late answer to an older token says nothing about this one.
        if (api !== own) return;
        if (kind === 'unauthorized') state.setState({ access: 'signInNeeded' });
        if (kind === 'unlicensed') state.setState({ access: 'unlicensed' });
      },
    });
    api = own;
  }

  async function saveSetup(setup: Setup): Promise<void> {
    await stored.saveAccount(setup.account, setup.lists);
    if (setup.lists) lists = Promise.resolve(setup.lists);
  }

  async function moveTo(server: ServerConfig): Promise<void> {
    const before = state.getState();
    await stored.saveServer(server);
    if (server.baseUrl === before.server?.baseUrl && server.serverId === before.server.serverId) {
      return state.setState({ server });
    }
    api = null;
    const account = before.account?.serverId === server.serverId ? before.account : null;
    state.setState({ server, account, access: 'signInNeeded' });
    await stored.removeCredential();
  }

  return {
    state,
    api: () => api,

    lists() {
      lists ??= stored.loadLists().catch((error: unknown) => {
        lists = undefined;
        throw error;
      });
      return lists;
    },

    async open() {
      const { server, account, credential } = await stored.load();
      // The iOS keychain outlives a reinstall.
      if (!server) return credential && stored.removeCredential();
      if (account?.serverId !== server.serverId) return state.setState({ server });
      if (credential?.baseUrl === server.baseUrl && credential.userId === account.userId) {
        adopt(credential);
      }
      state.setState({ server, account, access: api ? 'granted' : 'signInNeeded' });
    },

    async connect(typedAddress) {
      const address = readAddress(typedAddress, platform.device.homeServer);
      if (!('baseUrl' in address)) return address;
      try {
        const server = await probeServer(platform, address.baseUrl);
        await writes.runExclusive(() => moveTo(server));
        return null;
      } catch (error) {
        return troubleOf(error);
      }
    },

    async signIn(typedName, password) {
      const { server, account: last } = state.getState();
      if (!server) return connectProblems.emptyAddress;
      const username = typedName.trim();
      try {
        const result = await logIn(platform, server.baseUrl, { username, password }, last);
        await writes.runExclusive(async () => {
          await moveTo(result.server);
          await stored.saveCredential(result.credential);
          await saveSetup(result);
          adopt(result.credential);
          state.setState({ account: result.account, access: 'granted' });
        });
        return null;
      } catch (error) {
        return troubleOf(error);
      }
    },

    end: () =>
      writes.runExclusive(async () => {
        await stored.removeCredential();
        // Signing out must work offline; the token then runs out by itself.
        api?.signOut().catch(() => undefined);
        api = null;
        state.setState({ access: 'signInNeeded' });
        await stored.removeAccount();
        lists = undefined;
        state.setState({ account: null });
      }),

    async refresh() {
      const { account } = state.getState();
      const asked = api;
      if (!asked || !account) return;
      try {
        const fetched = await asked.profile(account.profileEtag, closing.signal);
        await writes.runExclusive(async () => {
          if (api !== asked) return;
          state.setState({ access: 'granted' });
          if (fetched === 'unchanged') return;
          const setup = setupOf(account, fetched);
          await saveSetup(setup);
          state.setState({ account: setup.account });
        });
      } catch (error) {
        if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
      }
    },

    close() {
      closing.abort();
      return writes.waitForUnlock();
    },
  };
}
