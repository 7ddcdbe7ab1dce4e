import { ApiError } from '../api/failure';
import { StorageError } from '../storage/format';
import { OutdatedServerError } from './handshake';

/** Why connecting or signing in failed. `connectProblemText` puts it into words. */
export type ConnectProblem =
  | { code: 'emptyAddress' | 'notHttps' | 'notAddress' }
  | { code: 'otherOrigin'; homeServer: string }
  | { code: 'unreachable' | 'certificate' | 'redirect' | 'incompatible' | 'outdated' }
  | { code: 'invalidCredentials' | 'unlicensed' }
  | { code: 'invitationInvalid' | 'invitedUnlicensed' | 'sessionEnded' | 'changeUnconfirmed' }
  | { code: 'tooManyTries'; waitMs: number }
  | { code: 'wrongOffline'; triesLeft: number }
  | { code: 'noTriesLeft' }
  | { code: 'busy' | 'serverError' | 'stopped' | 'storage' };

/** An error that is not the server's, the link's or storage's is thrown again. */
export function toConnectProblem(error: unknown): ConnectProblem {
  if (error instanceof StorageError) return { code: 'storage' };
  if (error instanceof OutdatedServerError) return { code: 'outdated' };
  if (!(error instanceof ApiError)) throw error;
  const { failure } = error;
  switch (failure.kind) {
    case 'cancelled':
      return { code: 'stopped' };
    case 'unreachable':
    case 'timeout':
    case 'gateway':
      return { code: 'unreachable' };
    case 'certificate':
      return { code: 'certificate' };
    case 'redirect':
      return { code: 'redirect' };
    case 'unauthorized':
      return { code: 'invalidCredentials' };
    case 'unlicensed':
      return { code: 'unlicensed' };
    case 'busy':
      return failure.status === 429
        ? { code: 'tooManyTries', waitMs: failure.retryAfterMs }
        : { code: 'busy' };
    case 'serverError':
      return { code: 'serverError' };
    default:
      return { code: 'incompatible' };
  }
}
