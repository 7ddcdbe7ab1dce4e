import { ApiError } from '../api/failure';
import type { FieldDef } from '../model/docTypes';
import type { Failure } from '../model/transitions';
import { sendProblems } from '../strings/sendProblems';

/** A fault in the capture itself, found on the phone. Its message is written for the user. */
export class Unsendable extends Error {}

function passing(message: string, retryAfterMs?: number): Failure {
  return { message, needsUser: false, retryAfterMs };
}

function lasting(message: string): Failure {
  return { message, needsUser: true };
}

function listFaults(faults: Record<string, string>, fields: FieldDef[]): string {
  return Object.entries(faults)
    .map(([key, fault]) => `${fields.find((field) => field.key === key)?.label ?? key}: ${fault}.`)
    .join(' ');
}

/** What an attempt's error costs the item: a failure, or only a wait. */
export function sendFailureOf(error: unknown, fields: FieldDef[]): Failure | 'wait' {
  if (error instanceof Unsendable) return lasting(error.message);
  if (!(error instanceof ApiError)) return passing(sendProblems.unexpected);
  const { failure } = error;
  switch (failure.kind) {
    case 'cancelled':
    case 'unauthorized':
    case 'unlicensed':
    case 'serverFull':
      return 'wait';
    case 'unreachable':
    case 'timeout':
    case 'certificate':
    case 'redirect':
    case 'notProtocol':
      return passing(sendProblems[failure.kind]);
    case 'gateway':
    case 'serverError':
      return passing(sendProblems[failure.kind](failure.status), failure.retryAfterMs);
    case 'busy':
      return passing(sendProblems.busy, failure.retryAfterMs);
    case 'quota':
      return passing(sendProblems.quota(failure.detail), failure.retryAfterMs);
    case 'unknownRefs':
    case 'wrongOffset':
      return passing(sendProblems.pagesDropped);
    case 'missingFile':
      // The next attempt looks for the files first, and names the page.
      return passing(sendProblems.unexpected);
    case 'tooLarge':
    case 'notJpeg':
    case 'kindDisabled':
      return lasting(sendProblems[failure.kind]);
    case 'invalidFields':
      return lasting(sendProblems.invalidFields(listFaults(failure.fields, fields)));
    case 'notFound':
      return lasting(sendProblems.refused(404));
    case 'refused':
      return lasting(sendProblems.refused(failure.status, failure.detail));
  }
}
