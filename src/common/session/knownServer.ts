import type { ServerConfig } from '../storage/sessionRecords';
import type { Access } from './access';
import type { SessionContext } from './context';
import { logUnlessShown } from './logUnlessShown';
import { judgeVersion, probeServer, toSetup } from './handshake';

/** Keeps what is stored of the server, and of the user's profile there, up to date. */
export interface KnownServer {
  /** Resolves with whether the server or its address has changed. The caller holds `writes`. */
  store(server: ServerConfig): Promise<boolean>;
  checkVersion(): Promise<void>;
  refreshProfile(): Promise<void>;
}

export function createKnownServer(context: SessionContext, access: Access): KnownServer {
  const { platform, state, records, savedAccount, tokens, writes, closing } = context;

  async function store(server: ServerConfig): Promise<boolean> {
    const before = state.getState().server;
    const isAnother = server.serverId !== before?.serverId;
    const moved = isAnother || server.baseUrl !== before.baseUrl;
    await records.saveServer(server);
    if (moved) access.stop();
    // Or typing the old address again would lead back in.
    if (isAnother && state.getState().account)
      await savedAccount.mark({ setAside: true, needsPassword: true });
    savedAccount.publish({ server, serverVersion: judgeVersion(server) });
    if (moved) await tokens.forget();
    return moved;
  }

  async function fetchProfile(): Promise<void> {
    const asked = access.api();
    const { account, server } = state.getState();
    if (!asked || !account || !server) return;
    const fetched = await asked.profile(account.profileEtag, closing);
    await writes.runExclusive(async () => {
      const latest = savedAccount.get();
      if (access.api() !== asked || !latest) return;
      state.setState({ access: 'granted' });
      if (fetched === 'unchanged') return;
      await savedAccount.save(toSetup(latest, fetched), server.baseUrl);
      savedAccount.publish();
    });
  }

  return {
    store,

    async checkVersion() {
      const known = state.getState().server;
      if (!known) return;
      try {
        const server = await probeServer(platform, known.baseUrl, closing);
        await writes.runExclusive(async () => {
          if (state.getState().server !== known) return;
          // Another server at this address is taken up at the next sign-in.
          const isSame = server.serverId === known.serverId;
          if (isSame && server.apiVersion !== known.apiVersion) await store(server);
          else state.setState({ serverVersion: judgeVersion(server) });
        });
      } catch (error) {
        logUnlessShown(platform.log, 'version check failed', error);
      }
    },

    refreshProfile: () =>
      fetchProfile().catch((error: unknown) =>
        logUnlessShown(platform.log, 'profile refresh failed', error),
      ),
  };
}
