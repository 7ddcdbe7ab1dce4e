import { ApiError } from '../api/failure';
import type { Credentials, Invitation } from '../api/protocol';
import { belongsTo, type Owner } from '../model/capture';
import type { Access } from './access';
import { toConnectProblem, type ConnectProblem } from './connectProblem';
import type { SessionContext } from './context';
import { requestSignIn, type SignInResult } from './handshake';
import { findPerson, isSamePerson } from './people';
import type { KnownServer } from './knownServer';
import type { Account, Person } from '../storage/sessionRecords';

/** The link was for another person. Their password is set, and nothing on the device changed. */
export interface OtherPerson {
  code: 'otherPerson';
  displayName: string;
}

/** The ways into an account. The server judges a password when it answers, and else the device. */
export interface SignIn {
  /** Waits its turn at a busy server. A second call stops the first. */
  signIn(username: string, password: string): Promise<ConnectProblem | null>;
  /**
   * Sets the password and signs in. The server and the user change only if that succeeds, and with
   * `onlyAs` only if the link is for that person. It can be repeated with the same password.
   */
  acceptInvitation(
    invitation: Invitation,
    password: string,
    onlyAs?: Account,
  ): Promise<ConnectProblem | OtherPerson | null>;
  /** Puts the password that the device accepted to the server, if `signInPending`. */
  finishPending(): Promise<void>;
  stop(): void;
}

type Code = ConnectProblem['code'];
const REFUSALS: Code[] = ['invalidCredentials', 'unlicensed'];
/** These leave the device nothing to judge. */
const FINAL: Code[] = [...REFUSALS, 'tooManyTries', 'stopped', 'storage'];
/** Asking again would only repeat these, so the user is asked to sign in, and sees them there. */
const NEED_USER: Code[] = [...REFUSALS, 'tooManyTries', 'outdated'];

export function createSignIn(
  context: SessionContext,
  access: Access,
  knownServer: KnownServer,
): SignIn {
  const { platform, state, savedAccount, tokens, hashes, writes } = context;
  let latest: AbortController | undefined;
  /** In memory only, and only while `signInPending`. */
  let pending: Credentials | undefined;
  let finishing: Promise<void> | undefined;

  state.subscribe(({ signInPending }) => {
    if (!signInPending) pending = undefined;
  });

  function startAttempt(): AbortSignal {
    latest?.abort();
    latest = new AbortController();
    return latest.signal;
  }

  function writeUnlessStopped(signal: AbortSignal, write: () => Promise<void>): Promise<void> {
    return writes.runExclusive(() => {
      if (signal.aborted) throw new ApiError({ kind: 'cancelled' });
      return write();
    });
  }

  async function enter(result: SignInResult): Promise<void> {
    await knownServer.store(result.server);
    await tokens.replace(result.credential);
    await savedAccount.save(result, result.server.baseUrl);
    access.start(result.credential);
    savedAccount.publish({
      access: 'granted',
      signInPending: false,
      signInUnanswered: false,
      invitation: null,
    });
  }

  async function askServer(
    baseUrl: string,
    credentials: Credentials,
    signal: AbortSignal,
    mayEnter = (_account: Account): boolean => true,
  ): Promise<ConnectProblem | null> {
    const onBusy = (): void => {
      if (state.getState().signingIn) state.setState({ signingIn: 'waitingTurn' });
    };
    try {
      const result = await requestSignIn(platform, {
        baseUrl,
        credentials,
        last: savedAccount.get(),
        signal,
        onBusy,
      });
      if (!mayEnter(result.account)) return null;
      await hashes.remember(result.account, credentials.password);
      await writeUnlessStopped(signal, () => enter(result));
      return null;
    } catch (error) {
      const problem = toConnectProblem(error);
      // A pending sign-in would fill the log.
      if (state.getState().signingIn) platform.log.error('sign-in failed', error);
      return problem;
    }
  }

  /** Resolves with `serverProblem` where the device cannot judge. */
  async function askDevice(
    person: Person,
    credentials: Credentials,
    signal: AbortSignal,
    serverProblem: ConnectProblem,
  ): Promise<ConnectProblem | null> {
    const verdict = await hashes.judge(person, credentials.password);
    if (verdict.code === 'noHash') return serverProblem;
    if (verdict.code !== 'right') return verdict;
    const account = await context.records.loadAccount(person);
    if (!account) return serverProblem;
    await writeUnlessStopped(signal, async () => {
      access.stop();
      await tokens.replace();
      await savedAccount.save({ account }, person.baseUrl);
      pending = credentials;
      savedAccount.publish({ signInPending: true });
    });
    return null;
  }

  const isSignedIn = (owner: Owner): boolean => belongsTo(owner, state.getState().account);

  /** Shows as `signingIn` while it runs. */
  async function runShown<Outcome>(
    attempt: (signal: AbortSignal) => Promise<Outcome>,
  ): Promise<Outcome | ConnectProblem> {
    const signal = startAttempt();
    state.setState({ signingIn: 'running' });
    try {
      return await attempt(signal);
    } catch (error) {
      return toConnectProblem(error);
    } finally {
      if (latest?.signal === signal) state.setState({ signingIn: null });
    }
  }

  async function finishPending(): Promise<void> {
    const [credentials, { server, signingIn }] = [pending, state.getState()];
    if (!credentials || !server || signingIn) return;
    const problem = await askServer(server.baseUrl, credentials, startAttempt());
    if (!problem || !NEED_USER.includes(problem.code)) return;
    await writes.runExclusive(async () => {
      if (pending !== credentials) return;
      if (REFUSALS.includes(problem.code)) await access.refuse();
      access.stop();
    });
  }

  return {
    stop: () => latest?.abort(),
    finishPending: () => (finishing ??= finishPending().finally(() => (finishing = undefined))),

    async signIn(typedName, password) {
      const { server } = state.getState();
      if (!server) return { code: 'emptyAddress' };
      const credentials = { username: typedName.trim(), password };
      return runShown(async (signal) => {
        const problem = await askServer(server.baseUrl, credentials, signal);
        const person = findPerson(state.getState().people, server.serverId, typedName);
        if (!problem || !person) return problem;
        state.setState({ signInUnanswered: !FINAL.includes(problem.code) });
        if (REFUSALS.includes(problem.code)) await hashes.forgetIfSame(person, password);
        // Someone who has not left goes on capturing anyway, and needs to hear why they cannot send.
        if (FINAL.includes(problem.code) || isSignedIn(person)) return problem;
        return askDevice(person, credentials, signal, problem);
      });
    },

    acceptInvitation: ({ baseUrl, username, code }, password, onlyAs) =>
      runShown(async (signal): Promise<ConnectProblem | OtherPerson | null> => {
        let other: OtherPerson | undefined;
        const credentials = { username, password, invitation: code };
        const problem = await askServer(baseUrl, credentials, signal, (account) => {
          if (!onlyAs || isSamePerson({ ...onlyAs, baseUrl }, account)) return true;
          other = { code: 'otherPerson', displayName: account.displayName };
          return false;
        });
        if (other) return other;
        if (problem?.code === 'invalidCredentials') return { code: 'invitationInvalid' };
        return problem?.code === 'unlicensed' ? { code: 'invitedUnlicensed' } : problem;
      }),
  };
}
