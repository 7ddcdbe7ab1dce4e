import { isConnectionFailure } from '../api/failure';
import { canonicalName, type Invitation } from '../api/protocol';
import type { Session } from './session';
import type { SessionState } from './sessionState';

/** What accepting the invitation would replace on this device. */
export function findReplaced(
  invitation: Invitation,
  state: SessionState,
): 'server' | 'user' | null {
  if (state.server && state.server.baseUrl !== invitation.baseUrl) return 'server';
  const last = state.account ?? state.lastAccount;
  return last && last.username !== canonicalName(invitation.username) ? 'user' : null;
}

/**
 * Whether the link is the signed-in user's own, and can set no password: people scan their slip
 * again to open the app. With no connection it could not set one either.
 */
export async function isSpentForOwner(session: Session, invitation: Invitation): Promise<boolean> {
  const [state, api] = [session.state.getState(), session.api()];
  if (!api || findReplaced(invitation, state)) return false;
  const answer = api.checkInvitation({ invitation: invitation.code });
  return answer.then(({ valid }) => !valid, isConnectionFailure);
}
