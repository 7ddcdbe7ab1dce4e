import { toDay } from '../utils/days';
import {
  belongsTo,
  type Capture,
  type Captures,
  type CaptureState,
  type Owner,
} from '../model/capture';
import { findOriginalId, withPresentValues } from '../model/correction';
import { HISTORY_KEPT_MS } from '../model/limits';

export interface Counts extends Record<Exclude<CaptureState, 'sent' | 'deleted'>, number> {
  /** All of the above: the Outbox's badge, and what signing out would delete. */
  unsent: number;
  /** Sent items that the office has in an earlier version. */
  differing: number;
  /** Unsent captures of other users or servers. Nothing else about them is shown. */
  othersUnsent: number;
}

type View<Result> = (all: Captures, owner: Owner | null) => Result;

/** For a view that walks every capture: it is asked for several times after each write. */
export function oncePerWrite<Result>(view: View<Result>): View<Result> {
  const known = new WeakMap<Captures, { owner: Owner | null; result: Result }>();
  return (all, owner) => {
    const kept = known.get(all);
    if (kept?.owner === owner) return kept.result;
    const result = view(all, owner);
    known.set(all, { owner, result });
    return result;
  };
}

export const countCaptures = oncePerWrite((all, owner): Counts => {
  const counts = { draft: 0, queued: 0, sending: 0, failed: 0 };
  const totals = { unsent: 0, differing: 0, othersUnsent: 0 };
  all.forEach((capture) => {
    if (capture.state === 'deleted') return;
    const own = belongsTo(capture, owner);
    if (capture.state === 'sent') {
      if (own && capture.lateEdits) totals.differing++;
    } else if (own) {
      counts[capture.state]++;
      totals.unsent++;
    } else totals.othersUnsent++;
  });
  return { ...counts, ...totals };
});

/** Without the stored deletes, which no screen shows. */
export function ownCaptures(all: Captures, owner: Owner | null): Capture[] {
  return Array.from(all.values()).filter(
    (capture) => capture.state !== 'deleted' && belongsTo(capture, owner),
  );
}

export function compareInstants(a = '', b = ''): number {
  return Number(a > b) - Number(a < b);
}

/** By the server's clock. For a record of format 1 that is unknown until the server is next asked. */
export function getArrivalTime({ receivedAt, sentAt, updatedAt }: Capture): string {
  return receivedAt ?? sentAt ?? updatedAt;
}

const oldestFirst = (a: Capture, b: Capture): number => compareInstants(a.createdAt, b.createdAt);
const lastSentFirst = (a: Capture, b: Capture): number =>
  compareInstants(getArrivalTime(b), getArrivalTime(a));

/** The owner's document that reached the server last. */
export const lastSent = oncePerWrite((all, owner) =>
  ownCaptures(all, owner)
    .filter(({ state, lost }) => state === 'sent' && !lost)
    .reduce<Capture | undefined>(
      (last, item) => (last && lastSentFirst(last, item) < 0 ? last : item),
      undefined,
    ),
);

/** A phone whose clock is slow can be told of an arrival "tomorrow". */
export function arrivedToday(capture: Capture, today: string): boolean {
  const dayOfInstant = (instant: string): string => toDay(Date.parse(instant));
  const arrived = dayOfInstant(getArrivalTime(capture));
  return (
    arrived === today ||
    (arrived > today && dayOfInstant(capture.sentAt ?? capture.updatedAt) === today)
  );
}

export function awaitsReview({ state, lateEdits }: Capture): boolean {
  return state === 'sent' && lateEdits !== undefined;
}

/** The user reviews their own version, so the Outbox shows that one. */
export function asInOutbox(capture: Capture): Capture {
  return awaitsReview(capture) ? { ...capture, ...capture.lateEdits } : capture;
}

const GROUP_ORDER = ['differing', 'failed', 'sending', 'queued', 'draft', 'sent'] as const;

export interface OutboxGroup {
  name: (typeof GROUP_ORDER)[number];
  items: Capture[];
}

/** The groups that have items, most urgent first. The last holds what was sent today. */
export function outboxGroups(own: Capture[], today: string): OutboxGroup[] {
  const belongsToGroup = (name: OutboxGroup['name'], item: Capture): boolean =>
    name === (awaitsReview(item) ? 'differing' : item.state) &&
    (name !== 'sent' || arrivedToday(item, today));
  return GROUP_ORDER.map((name) => ({
    name,
    items: own
      .filter((item) => belongsToGroup(name, item))
      .sort(name === 'sent' ? lastSentFirst : oldestFirst),
  })).filter(({ items }) => items.length > 0);
}

export function history(own: Capture[], now: number): Capture[] {
  return own
    .filter(({ sentAt }) => sentAt && Date.parse(sentAt) > now - HISTORY_KEPT_MS)
    .sort(lastSentFirst);
}

/** Of these sent documents, the ids of those that another of them corrects. */
export function findReplacedIds(sent: Capture[]): Set<string> {
  return new Set(sent.flatMap((capture) => findOriginalId(capture) ?? []));
}

/** So that a row is not drawn again for each write to another capture. */
const shownAtOffice = new WeakMap<Capture, Capture>();

/** With the office's present values. */
export function asAtOffice(capture: Capture): Capture {
  const shown = shownAtOffice.get(capture) ?? withPresentValues(capture, capture.present);
  shownAtOffice.set(capture, shown);
  return shown;
}

export function pagesUploaded(capture: Capture): number {
  return capture.pages.filter((page) => page.uploadedRef).length;
}
