import type { Api } from '../api/client';
import { failedWith, isConnectionFailure } from '../api/failure';
import type { PasswordChange } from '../api/protocol';
import { toConnectProblem, type ConnectProblem } from './connectProblem';
import type { SessionContext } from './context';

export type PasswordOutcome = 'changed' | 'wrongPassword' | ConnectProblem;

/** The session goes on. Asking again after a lost reply is safe. */
export async function changePassword(
  { platform, state, hashes }: SessionContext,
  api: Api | null,
  change: PasswordChange,
): Promise<PasswordOutcome> {
  const { account } = state.getState();
  if (!api || !account) return { code: 'sessionEnded' };
  try {
    await api.changePassword(change);
  } catch (error) {
    if (failedWith(error, 'invalidFields')) return 'wrongPassword';
    if (failedWith(error, 'unauthorized')) return { code: 'sessionEnded' };
    return isConnectionFailure(error) ? { code: 'changeUnconfirmed' } : toConnectProblem(error);
  }
  await hashes
    .remember(account, change.newPassword)
    .catch((error: unknown) => platform.log.error('hash not renewed', error));
  return 'changed';
}
