import { STATUS_OF_REASON, type Problem, type Reason } from '../src/common/api/protocol';

/** A request that the server turns down. It reaches the client as a problem document. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly reason: Reason,
    detail: string,
    readonly extra: Omit<Problem, 'title' | 'status' | 'detail' | 'reason'> & {
      retryAfterSeconds?: number;
    } = {},
  ) {
    super(detail);
    this.status = STATUS_OF_REASON[reason];
  }
}

/** Something that the administrator can put right. Its message is all that they need to see. */
export class AdminError extends Error {}

// Node's own errors come from another realm under Jest, so `instanceof Error` cannot be relied on.
export function getErrorMessage(error: unknown): string {
  return (error as Partial<Error> | undefined)?.message ?? String(error);
}

export function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}

/** For the log: where a failure came from, as well as what it says. */
export function getErrorStack(error: unknown): string {
  return (error as Partial<Error> | undefined)?.stack ?? String(error);
}
