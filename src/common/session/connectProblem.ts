import { ApiError } from '../api/failure';
import { StorageError } from '../storage/format';
import { connectProblems, type ConnectProblem } from '../strings/connectProblems';
import { OutdatedServerError } from './handshake';

/** Explains why connecting or signing in failed. Anything unforeseen is thrown on. */
export function connectProblemOf(error: unknown): ConnectProblem {
  if (error instanceof StorageError) return connectProblems.storage;
  if (error instanceof OutdatedServerError) return connectProblems.outdated;
  if (!(error instanceof ApiError)) throw error;
  const { failure } = error;
  switch (failure.kind) {
    case 'cancelled':
      return connectProblems.stopped;
    case 'unreachable':
    case 'timeout':
    case 'gateway':
      return connectProblems.unreachable;
    case 'certificate':
      return connectProblems.certificate;
    case 'redirect':
      return connectProblems.redirect;
    case 'unauthorized':
      return connectProblems.invalidCredentials;
    case 'unlicensed':
      return connectProblems.unlicensed;
    case 'busy':
      return failure.status === 429
        ? connectProblems.tooManyTries(failure.retryAfterMs)
        : connectProblems.busy;
    case 'serverError':
      return connectProblems.serverError;
    default:
      return connectProblems.incompatible;
  }
}
