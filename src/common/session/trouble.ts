import { ApiError } from '../api/failure';
import { StorageError } from '../storage/format';
import { connectProblems, type Trouble } from '../strings/connectProblems';

/** Explains why connecting or signing in failed. Anything unforeseen is thrown on. */
export function troubleOf(error: unknown): Trouble {
  if (error instanceof StorageError) return connectProblems.storage;
  if (!(error instanceof ApiError)) throw error;
  switch (error.failure.kind) {
    case 'cancelled':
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
      return connectProblems.tooManyTries;
    case 'serverError':
      return connectProblems.serverError;
    case 'notProtocol':
    case 'notFound':
    case 'refused':
    case 'tooLarge':
    case 'notJpeg':
    case 'kindDisabled':
    case 'invalidFields':
    case 'unknownRefs':
    case 'missingFile':
      return connectProblems.incompatible;
  }
}
