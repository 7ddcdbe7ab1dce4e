import { isConnectionFailure } from '../api/failure';
import type { Invitation } from '../api/protocol';
import type { Session } from './session';
import { changeMadeBy } from './sessionState';

/**
 * Whether the link is the signed-in user's own, and can set no password: people scan their slip
 * again to open the app. With no connection it could not set one either.
 */
export async function isSpentForOwner(session: Session, invitation: Invitation): Promise<boolean> {
  const [state, api] = [session.state.getState(), session.api()];
  if (!api || changeMadeBy(invitation, state)) return false;
  const answer = api.checkInvitation({ invitation: invitation.code });
  return answer.then(({ valid }) => !valid, isConnectionFailure);
}
