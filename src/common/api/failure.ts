import { problemSchema, type Problem } from './protocol';

export type ApiFailure =
  | { kind: 'cancelled' | 'missingFile' }
  | { kind: 'unreachable' | 'timeout' | 'certificate' | 'redirect' | 'notProtocol' }
  | { kind: 'gateway' | 'busy' | 'serverError'; status: number; retryAfterMs: number }
  | { kind: 'unauthorized'; reason?: string }
  | { kind: 'quota'; detail?: string; retryAfterMs: number }
  | { kind: 'serverFull' | 'wrongOffset' }
  | { kind: 'unlicensed' | 'kindDisabled' | 'notFound' | 'tooLarge' | 'notJpeg' }
  | { kind: 'pdfRefused'; fault: 'damaged' | 'locked' | 'tooManyPages' | 'tooComplex' }
  | ({ kind: 'invalidFields' } & Pick<Problem, 'fields' | 'fieldErrors'>)
  | { kind: 'unknownRefs'; refs: string[] }
  | { kind: 'refused'; status: number; reason: string; detail?: string };

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    options?: { cause: unknown },
  ) {
    super('status' in failure ? `${failure.kind} ${failure.status}` : failure.kind, options);
  }
}

export function failedWith(error: unknown, ...kinds: ApiFailure['kind'][]): error is ApiError {
  return error instanceof ApiError && kinds.includes(error.failure.kind);
}

/** Whether the request never got through to the document server, or its answer never got back. */
export function isConnectionFailure(error: unknown): boolean {
  return failedWith(
    error,
    'unreachable',
    'timeout',
    'certificate',
    'redirect',
    'notProtocol',
    'gateway',
  );
}

/** `Retry-After` holds either seconds or a date. */
function retryAfterMs(header: string | undefined, now: number): number {
  if (!header) return 0;
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now) || 0;
}

type Wait = { status: number; retryAfterMs: number };

function classifyProblem(problem: Problem, wait: Wait): ApiFailure {
  const { status } = wait;
  const { reason } = problem;
  const detail = problem.detail?.slice(0, 300);
  switch (reason) {
    case 'unlicensed':
      return { kind: 'unlicensed' };
    case 'kind_disabled':
      return { kind: 'kindDisabled' };
    case 'not_found':
      return { kind: 'notFound' };
    case 'not_jpeg':
      return { kind: 'notJpeg' };
    case 'pdf_damaged':
      return { kind: 'pdfRefused', fault: 'damaged' };
    case 'pdf_locked':
      return { kind: 'pdfRefused', fault: 'locked' };
    case 'pdf_too_long':
      return { kind: 'pdfRefused', fault: 'tooManyPages' };
    case 'pdf_too_complex':
      return { kind: 'pdfRefused', fault: 'tooComplex' };
    case 'invalid_fields':
      return { kind: 'invalidFields', fields: problem.fields, fieldErrors: problem.fieldErrors };
    case 'unknown_refs':
      return { kind: 'unknownRefs', refs: problem.refs ?? [] };
    case 'offset_mismatch':
      return { kind: 'wrongOffset' };
    case 'storage_full':
      return { kind: 'serverFull' };
    case 'quota_exceeded':
      return { kind: 'quota', detail, retryAfterMs: wait.retryAfterMs };
  }
  if (status === 401) return { kind: 'unauthorized', reason };
  if (status === 408 || status === 429 || status === 503) return { kind: 'busy', ...wait };
  if (status >= 500) return { kind: 'serverError', ...wait };
  return { kind: 'refused', status, reason, detail };
}

/** A portal's or proxy's status says nothing about the user or the document. */
function failureInBetween(wait: Wait): ApiFailure {
  const { status } = wait;
  if (status >= 300 && status < 400) return { kind: 'redirect' };
  // 511 is a portal's call to sign in to the network.
  const isOutage = status === 408 || status === 429 || (status >= 500 && status !== 511);
  return isOutage ? { kind: 'gateway', ...wait } : { kind: 'notProtocol' };
}

/** Names a reply that is not a success. Only our server sends a problem that repeats its status. */
export function failureOfReply(
  reply: { status: number; body: unknown; retryAfter: string | undefined; sentBody: boolean },
  now: number,
): ApiFailure {
  const { status } = reply;
  // A size limit stops the document for good, whoever set it.
  if (status === 413 && reply.sentBody) return { kind: 'tooLarge' };
  const wait = { status, retryAfterMs: retryAfterMs(reply.retryAfter, now) };
  const problem = problemSchema.safeParse(reply.body).data;
  return problem?.status === status ? classifyProblem(problem, wait) : failureInBetween(wait);
}
