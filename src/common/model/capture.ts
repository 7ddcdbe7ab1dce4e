import * as z from 'zod/mini';
import { contentSchema } from './content';
import { docKindSchema, listEntrySchema } from './docTypes';
import { earlierReadingSchema } from './earlierReading';
import { letterheadSchema } from './learnedNames';
import { fileNamesOfPage, pageSchema, type Page } from './page';
import { sendProblemSchema } from './sendProblem';

export type { Page };

/** UTC, as `toISOString` writes it, so that instants compare correctly as text. */
const instant = z.iso.datetime();

export function instantOf(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

const routingSchema = z.object({
  serverTypeId: z.string(),
  routeQueueId: z.string(),
  setupVersion: z.string(),
});
export type Routing = z.infer<typeof routingSchema>;

/** What the user can change about a document. */
const versionSchema = z.object({
  pages: z.array(pageSchema),
  fieldValues: z.record(z.string(), z.string()),
  suggestedKeys: z.array(z.string()),
  /** Fields that the user typed in, cleared or confirmed. Recognition leaves them alone. */
  touchedKeys: z.array(z.string()),
  /** A refund or credit memo. The amounts stay at or above zero. */
  refund: z.optional(z.boolean()),
  /** `refund` comes from the paper, and the user has neither changed nor confirmed it. */
  refundSuggested: z.optional(z.boolean()),
  /** By field, the labelled list entry that its value last was. */
  listEntries: z.optional(z.record(z.string(), listEntrySchema)),
  /** What was read from the pages, whatever the user made of it. Duplicates are found by it. */
  readValues: z.optional(z.record(z.string(), z.string())),
});
export type Version = z.infer<typeof versionSchema>;

export const captureSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  userId: z.string(),
  kind: docKindSchema,
  /** `deleted` lasts until the server has cancelled the request id. */
  state: z.enum(['draft', 'queued', 'sending', 'sent', 'failed', 'deleted']),
  clientRequestId: z.string(),
  createdAt: instant,
  updatedAt: instant,
  ...versionSchema.shape,
  /** The setup under which it was last saved. */
  routing: z.optional(routingSchema),
  /** The `serverDocId` of the document that this one corrects. */
  corrects: z.optional(z.string()),
  /** On a correction until it is saved: what the office has. */
  correctionBasis: z.optional(contentSchema),
  /** The business's name and marks as they were read, under which Save learns a corrected name. */
  letterhead: z.optional(letterheadSchema),
  earlierReading: z.optional(earlierReadingSchema),
  /** The first page's fingerprint at Save, kept for finding duplicates after the page is gone. */
  fingerprint: z.optional(z.string()),

  /** Failed attempts since it was last saved, and how many retries the timer has started. */
  attemptCount: z.number(),
  automaticRetries: z.number(),
  lastError: z.optional(sendProblemSchema),
  /** It failed for a reason that trying again will not mend. */
  needsUser: z.optional(z.boolean()),
  retryAt: z.optional(instant),
  /** An attempt has begun, so the server may hold part of a page. */
  uploadBegun: z.optional(z.boolean()),
  /** A create call began and its outcome is unknown; `edited` if it was reopened since. */
  doubt: z.optional(z.enum(['unanswered', 'edited'])),

  /** The pages that the server is to release. */
  deletedPageIds: z.optional(z.array(z.string())),

  /** Also on an unsent capture, while it is sent again to a server that has lost it. */
  serverDocId: z.optional(z.string()),
  /** When the phone learned of the arrival, by its own clock. Retention runs from it. */
  sentAt: z.optional(instant),
  /** When it arrived, by the server's clock. */
  receivedAt: z.optional(instant),
  /** Edits that came too late. A sent capture's own values and pages are the office's. */
  unsentVersion: z.optional(versionSchema),
  /** What the office had beside `unsentVersion`, while the capture is sent again and may be edited. */
  unsentBasis: z.optional(contentSchema),
  deletedTooLate: z.optional(z.boolean()),
  /** The server lacks all or part of it, and the phone has no pages to send again. */
  lost: z.optional(z.boolean()),
  /** The user has dismissed Home's notice of that. */
  lostSeen: z.optional(z.boolean()),
});
export type Capture = z.infer<typeof captureSchema>;
export type CaptureState = Capture['state'];

export type Owner = Pick<Capture, 'serverId' | 'userId'>;

export function belongsTo(item: Owner, owner: Owner | null): boolean {
  return item.userId === owner?.userId && item.serverId === owner.serverId;
}

export function versionOf(version: Version): Version {
  const { pages, fieldValues, suggestedKeys, touchedKeys } = version;
  const { refund, refundSuggested, listEntries, readValues } = version;
  const further = { refund, refundSuggested, listEntries, readValues };
  return { pages, fieldValues, suggestedKeys, touchedKeys, ...further };
}

export function fileNamesOf({ pages, unsentVersion }: Capture): string[] {
  return [...pages, ...(unsentVersion?.pages ?? [])].flatMap(fileNamesOfPage);
}

/** The stored pages' ids, then those of pages that are yet to be stored. */
export function pageIdsOf(stored: readonly Page[] = [], pending: readonly string[] = []): string[] {
  return Array.from(new Set([...stored.map((page) => page.id), ...pending]));
}

export function withPage(capture: Capture, pageId: string, change: Partial<Page>): Capture {
  const pages = capture.pages.map((page) => (page.id === pageId ? { ...page, ...change } : page));
  return { ...capture, pages };
}

/** The index of the first page that shows a full card number, or -1. */
export function pageWithCardNumber(capture: Capture): number {
  return capture.pages.findIndex((page) => page.cardCheck === 'found');
}

/** A view of the store, not a copy: a new object after each write, to be read and not kept. */
export type Captures = Pick<
  ReadonlyMap<string, Capture>,
  'size' | 'get' | 'has' | 'keys' | 'values' | 'forEach'
>;
