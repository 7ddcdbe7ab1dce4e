import type { Api } from '../api/client';
import { failedWith, isConnectionFailure } from '../api/failure';
import type { PasswordChange } from '../api/protocol';
import { connectProblemOf, type ConnectProblem } from './connectProblem';

/** The session goes on. Asking again after a lost reply is safe. */
export async function changePassword(
  api: Api | null,
  change: PasswordChange,
): Promise<'changed' | 'wrongPassword' | ConnectProblem> {
  if (!api) return { code: 'sessionEnded' };
  try {
    await api.changePassword(change);
    return 'changed';
  } catch (error) {
    if (failedWith(error, 'invalidFields')) return 'wrongPassword';
    if (failedWith(error, 'unauthorized')) return { code: 'sessionEnded' };
    if (failedWith(error, 'notFound')) return { code: 'outdated' };
    return isConnectionFailure(error) ? { code: 'changeUnconfirmed' } : connectProblemOf(error);
  }
}
