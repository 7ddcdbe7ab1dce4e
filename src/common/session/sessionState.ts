import type { Invitation } from '../api/protocol';
import { fold } from '../utils/fold';
import type { Account, Person, ServerConfig } from '../storage/sessionRecords';

export interface SessionState {
  /** Null leads to Server setup. */
  server: ServerConfig | null;
  /** Null leads to Sign-in. With an account the user can capture, whatever `access` says. */
  account: Account | null;
  /** While `account` is null: the user who left last. */
  lastAccount: Account | null;
  /** The server judges expiry, since the phone's clock may be wrong. */
  access: 'granted' | 'signInNeeded' | 'unlicensed';
  /** The device has accepted the user's password, which goes to the server once that answers. */
  signInPending: boolean;
  /** `unchecked` after an upgrade of the app, until the server says whether it has kept up. */
  serverVersion: 'current' | 'unchecked' | 'outdated';
  /** The server gave no verdict on the last password that was typed. */
  signInUnanswered: boolean;
  /** `waitingTurn` once the server has said that it is busy with other sign-ins. */
  signingIn: 'running' | 'waitingTurn' | null;
  /** Everyone who has signed in on this device. */
  people: Person[];
  /** The link that Sign-in is showing. */
  invitation: Invitation | null;
}

export const INITIAL_STATE: SessionState = {
  server: null,
  account: null,
  lastAccount: null,
  access: 'signInNeeded',
  signInPending: false,
  serverVersion: 'current',
  signInUnanswered: false,
  signingIn: null,
  people: [],
  invitation: null,
};

export function isAnotherName(typedName: string, account: Account): boolean {
  const name = fold(typedName);
  return name !== '' && name !== fold(account.username);
}

/**
 * Who may go on from Sign-in without a password: a user who has not left. So may one who left under
 * release 1.1, while the server does not answer, since the device has no hash to judge them by.
 */
export function offlineAccount(state: SessionState, typedName = ''): Account | null {
  const account = state.account ?? (state.signInUnanswered ? state.lastAccount : null);
  if (!account || account.needsPassword || account.refused || state.signingIn) return null;
  return isAnotherName(typedName, account) ? null : account;
}
