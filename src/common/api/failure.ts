import { problemSchema, type Problem } from './protocol';

export type ApiFailure =
  | { kind: 'cancelled' | 'missingFile' }
  | { kind: 'unreachable' | 'timeout' | 'certificate' | 'redirect' | 'notProtocol' }
  | { kind: 'gateway' | 'busy' | 'serverError'; status: number; retryAfterMs: number }
  | { kind: 'unauthorized' | 'unlicensed' | 'kindDisabled' | 'notFound' | 'tooLarge' | 'notJpeg' }
  | { kind: 'invalidFields'; fields: Record<string, string> }
  | { kind: 'unknownRefs'; refs: string[] }
  | { kind: 'refused'; status: number; detail?: string };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.kind);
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

function refusalOf(status: number, problem: Problem | undefined): ApiFailure {
  switch (problem?.reason) {
    case 'unlicensed':
      return { kind: 'unlicensed' };
    case 'kind_disabled':
      return { kind: 'kindDisabled' };
    case 'not_found':
      return { kind: 'notFound' };
    case 'invalid_fields':
      return { kind: 'invalidFields', fields: problem.fields ?? {} };
    case 'unknown_refs':
      return { kind: 'unknownRefs', refs: problem.refs ?? [] };
    default:
      return problem || status === 403 || status === 422
        ? { kind: 'refused', status, detail: problem?.detail?.slice(0, 300) }
        : { kind: 'notProtocol' };
  }
}

/** Names a reply that is not a success. A proxy's own error page has a status but no problem. */
export function failureOfReply(
  reply: { status: number; body: unknown; retryAfter: string | undefined },
  now: number,
): ApiFailure {
  const { status } = reply;
  const wait = { status, retryAfterMs: retryAfterMs(reply.retryAfter, now) };
  if (status >= 502 && status <= 504) return { kind: 'gateway', ...wait };
  if (status >= 500) return { kind: 'serverError', ...wait };
  if (status === 408 || status === 429) return { kind: 'busy', ...wait };
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 413) return { kind: 'tooLarge' };
  if (status === 415) return { kind: 'notJpeg' };
  if (status >= 400) return refusalOf(status, problemSchema.safeParse(reply.body).data);
  return { kind: status >= 300 ? 'redirect' : 'notProtocol' };
}
