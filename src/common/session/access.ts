import { createApi, type Api } from '../api/client';
import type { ApiFailure } from '../api/failure';
import type { Credential } from '../storage/sessionSecrets';
import type { SessionContext } from './context';
import { logUnlessShown } from './logUnlessShown';

/** The signed-in user's way to the server, and its end. The caller holds `writes`. */
export interface Access {
  api(): Api | null;
  start(credential: Credential): void;
  stop(): void;
  /** A failure is logged, and the next launch tries again. */
  retireToken(): Promise<void>;
  /** From here on, coming back takes the user's password. */
  leave(): Promise<void>;
  /** For a user whom the server has turned away. The screens let them finish their document. */
  refuse(): Promise<void>;
}

export function createAccess(context: SessionContext): Access {
  const { platform, state, savedAccount, tokens, hashes, writes } = context;
  const { log } = platform;
  let api: Api | null = null;

  async function refuse(): Promise<void> {
    const account = savedAccount.get();
    if (!account) return;
    await hashes.forget(account).catch((error: unknown) => log.error('hash not removed', error));
    await savedAccount.mark({ refused: true });
  }

  function noteFailure(failure: ApiFailure): void {
    if (failure.kind === 'unlicensed') state.setState({ access: 'unlicensed' });
    if (failure.kind !== 'unauthorized') return;
    state.setState({ access: 'signInNeeded' });
    if (failure.reason !== 'invalid_credentials') return;
    // The user was removed, which is more than a session running out.
    const refusedApi = api;
    void writes.runExclusive(() => (api === refusedApi ? refuse() : undefined));
  }

  function stop(): void {
    api = null;
    state.setState({ access: 'signInNeeded', signInPending: false });
  }

  const retireToken = (): Promise<void> =>
    tokens
      .replace()
      .catch((error: unknown) => logUnlessShown(log, 'retiring a token failed', error));

  return {
    stop,
    refuse,
    retireToken,
    api: () => api,

    start({ baseUrl, token }) {
      // A late answer to an older token says nothing about this one.
      const onFailure = (failure: ApiFailure): void => void (api === own && noteFailure(failure));
      const own = createApi(platform, { baseUrl, token, onFailure });
      api = own;
    },

    async leave() {
      if (!state.getState().account) return;
      stop();
      await savedAccount.mark({ setAside: true, needsPassword: true });
      await retireToken();
    },
  };
}
