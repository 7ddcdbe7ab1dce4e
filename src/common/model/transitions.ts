import { toDay } from '../utils/days';
import type { DocKind, FieldValues } from './docTypes';
import { toInstant, STATE_SCHEMAS, holdsAllSent, pickVersion } from './capture';
import type { Capture, CaptureFields, Draft, Owner, Routing, SentCapture } from './capture';
import { describeContent } from './content';
import { KINDS } from './kinds';
import { adoptOfficeVersion, isOfficeVersion, type OfficeVersion } from './officeVersion';
import { dropOriginal, mapPages } from './page';
import type { PresentVersion } from './presentVersion';
import { refusesKeptPages, type SendProblem } from './sendProblem';

// Every change of state, or of a field that qualifies one, is made here. Each gives undefined if
// the capture's state forbids it, and only `sendAgain` leads out of `sent`.

const BACKOFF_MINUTES = [1, 5, 15];
const LONGEST_WAIT_MS = 24 * 60 * 60_000;

type Result = Capture | undefined;
type Unsent = Exclude<Capture, { state: 'sent' | 'deleted' }>;

export function isUnsent(capture: Capture): capture is Unsent {
  return capture.state !== 'sent' && capture.state !== 'deleted';
}

/** Drops the fields that the new state does not have. */
function enter(next: CaptureFields): Capture {
  const { shape } = STATE_SCHEMAS[next.state];
  return Object.fromEntries(Object.entries(next).filter(([key]) => key in shape)) as Capture;
}

/** Without `refs`, every page is to be uploaded again. */
function forgetUploads<T extends Capture>(capture: T, refs?: string[]): T {
  return mapPages(capture, (page) =>
    !refs || refs.includes(page.uploadedRef ?? '') ? { ...page, uploadedRef: undefined } : page,
  );
}

export function newDraft(
  ids: Pick<Capture, 'id' | 'clientRequestId'>,
  kind: DocKind,
  { serverId, userId }: Owner,
  now: number,
): Draft {
  const { startsAsToday } = KINDS[kind];
  return {
    ...ids,
    serverId,
    userId,
    kind,
    state: 'draft',
    createdAt: toInstant(now),
    updatedAt: toInstant(now),
    pages: [],
    fieldValues: startsAsToday ? { [startsAsToday]: toDay(now) } : {},
    suggestedKeys: [],
    touchedKeys: [],
    attemptCount: 0,
  };
}

/** A saved capture with a damaged page fails at once, and not only when there is a signal. */
function failIfDamaged(capture: Capture): Capture {
  const index = capture.pages.findIndex((page) => page.damaged);
  if (index < 0 || !isUnsent(capture) || capture.state === 'draft') return capture;
  const lastError: SendProblem = { code: 'damagedPage', page: index + 1 };
  return { ...capture, state: 'failed', lastError, needsUser: true, retryAt: undefined };
}

export function withDamagedPages(capture: Capture, pageIds: string[]): Result {
  if (!isUnsent(capture)) return undefined;
  return failIfDamaged(
    mapPages(capture, (page) => (pageIds.includes(page.id) ? { ...page, damaged: true } : page)),
  );
}

export function queue(capture: Capture, fieldValues: FieldValues, routing: Routing): Result {
  if (capture.state !== 'draft') return undefined;
  const suggestedKeys = capture.suggestedKeys.filter((key) => key in fieldValues);
  const saved = { ...capture, fieldValues, suggestedKeys, routing };
  return failIfDamaged(enter({ ...saved, state: 'queued', attemptCount: 0, automaticRetries: 0 }));
}

export function startSending(capture: Capture): Result {
  if (capture.state !== 'queued') return undefined;
  return { ...capture, state: 'sending', uploadBegun: true };
}

/** Stored before the create call is made, since its answer may never come. */
export function beginCreate(capture: Capture): Result {
  if (capture.state !== 'sending') return undefined;
  return { ...capture, mayHaveArrived: capture.mayHaveArrived ?? 'thisVersion' };
}

/** For a create call that is known to have made nothing. An earlier one stays unanswered. */
export function undoCreate(capture: Capture, before: Capture, droppedRefs: string[]): Result {
  if (!isUnsent(capture)) return undefined;
  return { ...forgetUploads(capture, droppedRefs), mayHaveArrived: before.mayHaveArrived };
}

/** Back to the queue with no attempt charged. */
export function putBack(capture: Capture): Result {
  return capture.state === 'sending' ? { ...capture, state: 'queued' } : undefined;
}

export interface Failure {
  problem: SendProblem;
  needsUser: boolean;
  retryAfterMs?: number;
}

export function fail(capture: Capture, failure: Failure, now: number): Result {
  if (capture.state !== 'sending') return undefined;
  const minutes = failure.needsUser ? undefined : BACKOFF_MINUTES[capture.automaticRetries];
  const askedMs = Math.min(failure.retryAfterMs ?? 0, LONGEST_WAIT_MS);
  return {
    ...capture,
    state: 'failed',
    attemptCount: capture.attemptCount + 1,
    lastError: failure.problem,
    needsUser: failure.needsUser,
    retryAt: minutes ? toInstant(now + Math.max(minutes * 60_000, askedMs)) : undefined,
  };
}

export function retry(capture: Capture): Result {
  return capture.state === 'failed' ? enter({ ...capture, state: 'queued' }) : undefined;
}

export function retryIfDue(capture: Capture, now: string): Result {
  if (capture.state !== 'failed' || !capture.retryAt) return undefined;
  // A clock that was set back since the failure must not put the retry off by that much.
  const due = capture.retryAt <= now || now < capture.updatedAt;
  return due ? retry({ ...capture, automaticRetries: capture.automaticRetries + 1 }) : undefined;
}

export function reopen(capture: Capture): Result {
  if (capture.state !== 'draft' && capture.state !== 'failed') return undefined;
  const mayHaveArrived = capture.mayHaveArrived && 'earlierVersion';
  const keptPages = refusesKeptPages(capture.lastError) ? undefined : capture.keptPages;
  return enter({ ...capture, state: 'draft', mayHaveArrived, keptPages });
}

/** Keeps only what the server needs. A draft that was never saved is removed instead. */
export function markDeleted(capture: Capture): Result {
  if (!isUnsent(capture) || !capture.routing) return undefined;
  return enter({
    ...capture,
    ...pickVersion({ pages: [], fieldValues: {}, suggestedKeys: [], touchedKeys: [] }),
    state: 'deleted',
    routing: capture.routing,
    deletedPageIds: capture.pages.map((page) => page.id),
    letterhead: undefined,
    lateEdits: undefined,
    request: undefined,
    carriedValues: undefined,
    present: undefined,
  });
}

/** From here on the capture shows what the office has. Edits that came too late are set aside. */
export function markSent(capture: Capture, office: OfficeVersion, now: number): Result {
  const { state, routing, mayHaveArrived } = capture;
  if (state === 'sent' || !routing) return undefined;
  const known = adoptOfficeVersion(capture, office);
  const deleted = state === 'deleted';
  const mayDiffer = !deleted && (office.contentDiffers || mayHaveArrived === 'earlierVersion');
  const own = { ...mapPages(pickVersion(capture), dropOriginal), basis: describeContent(known) };
  return enter({
    ...capture,
    ...known,
    state: 'sent',
    routing,
    sentAt: toInstant(now),
    lateEdits: mayDiffer && !isOfficeVersion(capture, office) ? own : known.lateEdits,
    deletedTooLate: deleted || undefined,
  });
}

/** Accepts the office's version in place of the edits that came too late. */
export function dismissLateEdits(capture: Capture): Result {
  return capture.lateEdits && { ...capture, lateEdits: undefined };
}

/** Queues a document that the server has lost, or only the pages with `damagedRefs`. */
export function sendAgain(capture: Capture, damagedRefs?: string[]): Result {
  if (capture.state !== 'sent' || !holdsAllSent(capture)) return undefined;
  const counts = { attemptCount: 0, automaticRetries: 0 };
  return enter({
    ...forgetUploads(capture, damagedRefs),
    ...counts,
    state: 'queued',
    uploadBegun: true,
  });
}

interface ServerStatus {
  state: string;
  document?: OfficeVersion;
  damagedRefs?: string[];
  present?: PresentVersion;
}

/** What the server's answer changes about a capture that shows as sent. */
export function applyServerStatus(sent: SentCapture, status: ServerStatus): Capture {
  const { document, present } = status;
  const known = { ...sent, ...(document && adoptOfficeVersion(sent, document)), present };
  if (status.state === 'stored') return { ...known, lost: undefined };
  const queued = sendAgain(known, status.state === 'damaged' ? status.damagedRefs : undefined);
  return queued ?? { ...known, lost: known.lost ?? 'unseen' };
}

export function markLossSeen(capture: Capture): Result {
  return capture.lost && { ...capture, lost: 'seen' };
}

/** For a user whom the server knows by a new id. An uploaded page belongs to the id that sent it. */
export function changeOwner(capture: Capture, { serverId, userId }: Owner): Capture {
  return { ...(capture.state === 'sent' ? capture : forgetUploads(capture)), serverId, userId };
}
