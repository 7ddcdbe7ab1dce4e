import { ApiError, failedWith, isConnectionFailure } from '../api/failure';
import type { Log } from '../interfaces/platform';
import { StorageError } from '../storage/format';

/** For work that nobody waits for, and that is tried again. What the screens show is not logged. */
export function logUnlessShown(log: Log, event: string, error: unknown): void {
  if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
  const isShown = isConnectionFailure(error) || failedWith(error, 'unauthorized', 'unlicensed');
  if (!isShown && !failedWith(error, 'cancelled')) log.error(event, error);
}
