import { ApiError } from '../api/failure';

/** What happened while an attempt ran. */
export interface Circumstances {
  /** Whose pages the server confirmed new bytes of. */
  progress: 'nobody' | 'others' | 'own';
  /**
   * A lost connection would prove nothing against this document: the network changed, the app was
   * suspended, another document is paying for the dead zone, or smaller pieces have yet to be tried.
   */
  excused: boolean;
}

/** Whether the error fails the document, and so starts its backoff. If not, it just stays queued. */
export function costsAttempt(error: unknown, { progress, excused }: Circumstances): boolean {
  if (!(error instanceof ApiError)) return true;
  const { failure } = error;
  switch (failure.kind) {
    // The user or a pause stopped it, and no other document could go either.
    case 'cancelled':
    case 'unauthorized':
    case 'unlicensed':
    case 'serverFull':
      return false;
    // A link that carries anyone's bytes between its cuts gets every document through in the end.
    case 'unreachable':
    case 'timeout':
      return !excused && progress === 'nobody';
    // Something in between answered, and may turn away this document alone.
    case 'certificate':
    case 'redirect':
    case 'notProtocol':
      return !excused && progress !== 'own';
    // Only the backoff can honour a `Retry-After`.
    case 'gateway':
      return !excused && (progress !== 'own' || failure.retryAfterMs > 0);
    default:
      return true;
  }
}
