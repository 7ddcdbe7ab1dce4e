import type { DocKind, FieldValues } from './docTypes';
import { instantOf, type Capture, type CaptureState, type Owner, type Routing } from './model';

// Every change of state is made here. Each gives undefined if the capture's state forbids it, and
// none leads out of `sent`.

const BACKOFF_MINUTES = [1, 5, 15];
const LONGEST_WAIT_MS = 24 * 60 * 60_000;

const NO_FAILURE = { lastError: undefined, needsUser: undefined, retryAt: undefined };

function move(
  capture: Capture,
  from: CaptureState[],
  change: Partial<Capture>,
): Capture | undefined {
  return from.includes(capture.state) ? { ...capture, ...change } : undefined;
}

export function newDraft(
  ids: Pick<Capture, 'id' | 'clientRequestId'>,
  kind: DocKind,
  { serverId, userId }: Owner,
  now: number,
): Capture {
  return {
    ...ids,
    serverId,
    userId,
    kind,
    state: 'draft',
    createdAt: instantOf(now),
    updatedAt: instantOf(now),
    pages: [],
    fieldValues: {},
    suggestedKeys: [],
    touchedKeys: [],
    attemptCount: 0,
    automaticRetries: 0,
  };
}

export function queue(
  capture: Capture,
  fieldValues: FieldValues,
  routing: Routing,
): Capture | undefined {
  return move(capture, ['draft'], {
    state: 'queued',
    fieldValues,
    suggestedKeys: capture.suggestedKeys.filter((key) => key in fieldValues),
    routing,
    attemptCount: 0,
    automaticRetries: 0,
  });
}

export function startSending(capture: Capture): Capture | undefined {
  return move(capture, ['queued'], { state: 'sending' });
}

/** Back to the queue with no attempt charged. */
export function putBack(capture: Capture): Capture | undefined {
  return move(capture, ['sending'], { state: 'queued' });
}

export interface Failure {
  message: string;
  needsUser: boolean;
  retryAfterMs?: number;
}

export function fail(capture: Capture, failure: Failure, now: number): Capture | undefined {
  const minutes = failure.needsUser ? undefined : BACKOFF_MINUTES[capture.automaticRetries];
  const askedMs = Math.min(failure.retryAfterMs ?? 0, LONGEST_WAIT_MS);
  return move(capture, ['sending'], {
    state: 'failed',
    attemptCount: capture.attemptCount + 1,
    lastError: failure.message,
    needsUser: failure.needsUser,
    retryAt: minutes ? instantOf(now + Math.max(minutes * 60_000, askedMs)) : undefined,
  });
}

export function retry(capture: Capture): Capture | undefined {
  return move(capture, ['failed'], { state: 'queued', ...NO_FAILURE });
}

export function retryIfDue(capture: Capture, now: string): Capture | undefined {
  // A clock that was set back since the failure must not put the retry off by that much.
  const due = capture.retryAt && (capture.retryAt <= now || now < capture.updatedAt);
  return due ? retry({ ...capture, automaticRetries: capture.automaticRetries + 1 }) : undefined;
}

export function reopen(capture: Capture): Capture | undefined {
  return move(capture, ['draft', 'failed'], {
    state: 'draft',
    ...NO_FAILURE,
    doubt: capture.doubt && 'edited',
  });
}

export function markSent(
  capture: Capture,
  receipt: Pick<Capture, 'contentDiffers'> & { serverDocId: string },
  now: number,
): Capture | undefined {
  return move(capture, ['draft', 'queued', 'sending', 'failed'], {
    state: 'sent',
    ...NO_FAILURE,
    doubt: undefined,
    serverDocId: receipt.serverDocId,
    contentDiffers: receipt.contentDiffers,
    sentAt: instantOf(now),
  });
}
