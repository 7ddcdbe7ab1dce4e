import { dayOf } from '../utils/days';
import type { DocKind, FieldValues } from './docTypes';
import {
  instantOf,
  versionOf,
  type Capture,
  type CaptureState,
  type Owner,
  type Routing,
} from './capture';
import { describeContent } from './content';
import { KINDS } from './kinds';
import { isOfficeVersion, withOfficeVersion, type OfficeVersion } from './officeVersion';
import { dropOriginal } from './page';
import type { SendProblem } from './sendProblem';

// Every change of state is made here. Each gives undefined if the capture's state forbids it, and
// only `sendAgain` leads out of `sent`.

const BACKOFF_MINUTES = [1, 5, 15];
const LONGEST_WAIT_MS = 24 * 60 * 60_000;

const UNSENT: CaptureState[] = ['draft', 'queued', 'sending', 'failed'];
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
  const { startsAsToday } = KINDS[kind];
  return {
    ...ids,
    serverId,
    userId,
    kind,
    state: 'draft',
    createdAt: instantOf(now),
    updatedAt: instantOf(now),
    pages: [],
    fieldValues: startsAsToday ? { [startsAsToday]: dayOf(now) } : {},
    suggestedKeys: [],
    touchedKeys: [],
    attemptCount: 0,
    automaticRetries: 0,
  };
}

/** A saved capture with a damaged page fails at once, and not only when there is a signal. */
function failIfDamaged(capture: Capture): Capture {
  const index = capture.pages.findIndex((page) => page.damaged);
  if (index < 0 || capture.state === 'draft') return capture;
  const lastError: SendProblem = { code: 'damagedPage', page: index + 1 };
  return { ...capture, state: 'failed', lastError, needsUser: true, retryAt: undefined };
}

export function withDamagedPages(capture: Capture, pageIds: string[]): Capture | undefined {
  const pages = capture.pages.map((page) =>
    pageIds.includes(page.id) ? { ...page, damaged: true } : page,
  );
  const marked = move(capture, UNSENT, { pages });
  return marked && failIfDamaged(marked);
}

export function queue(
  capture: Capture,
  fieldValues: FieldValues,
  routing: Routing,
): Capture | undefined {
  const queued = move(capture, ['draft'], {
    state: 'queued',
    fieldValues,
    suggestedKeys: capture.suggestedKeys.filter((key) => key in fieldValues),
    routing,
    correctionBasis: undefined,
    earlierReading: undefined,
    attemptCount: 0,
    automaticRetries: 0,
  });
  return queued && failIfDamaged(queued);
}

export function startSending(capture: Capture): Capture | undefined {
  return move(capture, ['queued'], { state: 'sending' });
}

/** Back to the queue with no attempt charged. */
export function putBack(capture: Capture): Capture | undefined {
  return move(capture, ['sending'], { state: 'queued' });
}

export interface Failure {
  problem: SendProblem;
  needsUser: boolean;
  retryAfterMs?: number;
}

export function fail(capture: Capture, failure: Failure, now: number): Capture | undefined {
  const minutes = failure.needsUser ? undefined : BACKOFF_MINUTES[capture.automaticRetries];
  const askedMs = Math.min(failure.retryAfterMs ?? 0, LONGEST_WAIT_MS);
  return move(capture, ['sending'], {
    state: 'failed',
    attemptCount: capture.attemptCount + 1,
    lastError: failure.problem,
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

/** Keeps only what the server needs to cancel the request and release its pages. */
export function markDeleted(capture: Capture): Capture | undefined {
  return move(capture, UNSENT, {
    state: 'deleted',
    ...NO_FAILURE,
    deletedPageIds: capture.pages.map((page) => page.id),
    pages: [],
    fieldValues: {},
    suggestedKeys: [],
    touchedKeys: [],
    listEntries: undefined,
    readValues: undefined,
    letterhead: undefined,
    earlierReading: undefined,
    correctionBasis: undefined,
    unsentVersion: undefined,
    unsentBasis: undefined,
  });
}

/** From here on the capture shows what the office has. Edits that came too late are set aside. */
export function markSent(
  capture: Capture,
  office: OfficeVersion,
  now: number,
): Capture | undefined {
  const deleted = capture.state === 'deleted';
  const mayDiffer = !deleted && (office.contentDiffers || capture.doubt === 'edited');
  const differs = mayDiffer && !isOfficeVersion(capture, office);
  // An original is kept only while its page is in a draft.
  const lateEdits = { ...versionOf(capture), pages: capture.pages.map(dropOriginal) };
  return move(withOfficeVersion(capture, office), [...UNSENT, 'deleted'], {
    state: 'sent',
    ...NO_FAILURE,
    doubt: undefined,
    earlierReading: undefined,
    sentAt: instantOf(now),
    ...(differs && { unsentVersion: lateEdits }),
    deletedPageIds: undefined,
    deletedTooLate: deleted || undefined,
  });
}

/** Accepts the office's version in place of the edits that came too late. */
export function dismissLateEdits(capture: Capture): Capture | undefined {
  return move(capture, ['sent', ...UNSENT], { unsentVersion: undefined, unsentBasis: undefined });
}

/** Queues a document that the server has lost, or only the pages with `damagedRefs`. */
export function sendAgain(capture: Capture, damagedRefs?: string[]): Capture | undefined {
  if (capture.pages.length === 0) return undefined;
  const isLost = (ref = ''): boolean => damagedRefs?.includes(ref) ?? true;
  return move(capture, ['sent'], {
    state: 'queued',
    sentAt: undefined,
    unsentBasis: capture.unsentVersion && describeContent(capture),
    attemptCount: 0,
    automaticRetries: 0,
    pages: capture.pages.map((page) =>
      isLost(page.uploadedRef) ? { ...page, uploadedRef: undefined } : page,
    ),
  });
}
