import { ApiError } from '../api/failure';
import type { FieldDef } from '../model/docTypes';
import { fieldErrorSchema } from '../model/fieldError';
import type { SendProblem } from '../model/sendProblem';
import type { Failure } from '../model/transitions';

/** A fault in the capture itself, found on the phone. */
export class UnsendableError extends Error {
  constructor(
    readonly problem: SendProblem,
    readonly needsUser = true,
  ) {
    super(problem.code);
  }
}

function retryable(problem: SendProblem, retryAfterMs?: number): Failure {
  return { problem, needsUser: false, retryAfterMs };
}

function needingUser(problem: SendProblem): Failure {
  return { problem, needsUser: true };
}

/** The failure to store for an error that costs an attempt. */
export function describeFailure(error: unknown, fields: FieldDef[], pdfName?: string): Failure {
  if (error instanceof UnsendableError)
    return { problem: error.problem, needsUser: error.needsUser };
  if (!(error instanceof ApiError)) return retryable({ code: 'unexpected' });
  const { failure } = error;
  switch (failure.kind) {
    case 'unreachable':
    case 'timeout':
    case 'certificate':
    case 'redirect':
    case 'notProtocol':
      return retryable({ code: failure.kind });
    case 'gateway':
    case 'serverError':
      return retryable({ code: failure.kind, status: failure.status }, failure.retryAfterMs);
    case 'busy':
      return retryable({ code: 'busy' }, failure.retryAfterMs);
    case 'quota':
      return retryable({ code: 'quota', detail: failure.detail }, failure.retryAfterMs);
    case 'unknownRefs':
    case 'wrongOffset':
      return retryable({ code: 'pagesDropped' });
    // The first four cost no attempt. After a missing file, the next attempt names the page.
    case 'cancelled':
    case 'unauthorized':
    case 'unlicensed':
    case 'serverFull':
    case 'missingFile':
      return retryable({ code: 'unexpected' });
    case 'pdfRefused':
      return needingUser({ code: 'pdfRefused', fault: failure.fault, name: pdfName ?? 'PDF' });
    case 'tooLarge':
    case 'notJpeg': {
      if (pdfName === undefined) return needingUser({ code: failure.kind });
      const fault = failure.kind === 'tooLarge' ? 'overServerLimit' : 'unsupported';
      return needingUser({ code: 'pdfRefused', fault, name: pdfName });
    }
    case 'kindDisabled':
      return needingUser({ code: failure.kind });
    case 'invalidFields': {
      const faults = Object.entries(failure.fields ?? {}).map(([key, fault]) => {
        const field = fields.find((other) => other.key === key);
        const known = fieldErrorSchema.safeParse(failure.fieldErrors?.[key]).data;
        return { label: field?.label ?? key, labels: field?.labels, fault, error: known };
      });
      return needingUser({ code: 'invalidFields', faults });
    }
    case 'notFound':
      return needingUser({ code: 'refused', status: 404 });
    case 'refused': {
      const { status, reason, detail } = failure;
      return needingUser({ code: 'refused', status, reason, detail });
    }
  }
}
