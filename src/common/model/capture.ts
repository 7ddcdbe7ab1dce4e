import * as z from 'zod/mini';
import { contentSchema } from './content';
import { docKindSchema, listEntrySchema } from './docTypes';
import { earlierReadingSchema } from './earlierReading';
import type { Exclusive } from './exclusive';
import { letterheadSchema } from './learnedNames';
import { fileNamesOfPage, pageSchema, type Page } from './page';
import { presentVersionSchema } from './presentVersion';
import { requestSchema } from './request';
import { sendProblemSchema } from './sendProblem';

export type { Page };

/** UTC, as `toISOString` writes it, so that instants compare correctly as text. */
const instant = z.iso.datetime();

export function toInstant(epochMs: number): string {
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
  /** A correction keeps the office's pages. Its own replace those with the refs in `except`, or go last. */
  keptPages: z.optional(z.object({ except: z.array(z.string()) })),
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

/** Edits that came too late. A sent capture's own values and pages are the office's. */
const lateEditsSchema = z.extend(versionSchema, {
  /** What the office had when it was last asked. Release 1.0 did not keep that. */
  basis: z.optional(contentSchema),
});
export type LateEdits = z.infer<typeof lateEditsSchema>;

const inAnyState = {
  id: z.string(),
  serverId: z.string(),
  userId: z.string(),
  kind: docKindSchema,
  clientRequestId: z.string(),
  createdAt: instant,
  updatedAt: instant,
  ...versionSchema.shape,
  /** The `serverDocId` of the document that this one corrects. */
  corrects: z.optional(z.string()),
  /** If that was not sent from this phone: an earlier version, in case a restore loses the later one. */
  correctsIfLost: z.optional(z.string()),
  /** The office's request that it answers. */
  request: z.optional(requestSchema),
  /** Unconfirmed values from the office or the bank. Each stays until a reading gives another. */
  carriedValues: z.optional(z.record(z.string(), z.string())),
  /** The business's name and marks as they were read, under which Save learns a corrected name. */
  letterhead: z.optional(letterheadSchema),
  /** The first page's fingerprint at Save, kept for finding duplicates after the page is gone. */
  fingerprint: z.optional(z.string()),
  /** A checksum of the times and long numbers that were read. It tells two like forms apart. */
  figuresChecksum: z.optional(z.number()),
  /** The setup under which it was last saved, and the attempts that have failed since. */
  routing: routingSchema,
  attemptCount: z.number(),
  /** Once it has been sent, these three stay while it goes again to a server that has lost it. */
  serverDocId: z.optional(z.string()),
  lateEdits: z.optional(lateEditsSchema),
  /** What the office has made of it, if anything. */
  present: z.optional(presentVersionSchema),
};

const whileUnsent = {
  ...inAnyState,
  /** The page ids of each paper that its pages were read as. */
  papers: z.optional(z.array(z.array(z.string()))),
  /** The user has said that its pages belong together. */
  isOneDocument: z.optional(z.boolean()),
  /** An attempt has begun, so the server may hold part of a page. */
  uploadBegun: z.optional(z.boolean()),
  /** A create call began and its outcome is unknown. After an Edit, that was an earlier version. */
  mayHaveArrived: z.optional(z.enum(['thisVersion', 'earlierVersion'])),
};

/** `automaticRetries` counts those that the timer has started since Save. */
const onItsWay = { ...whileUnsent, automaticRetries: z.number() };

/** The fields of each state. Only `transitions.ts` changes the state, or what qualifies it. */
export const STATE_SCHEMAS = {
  draft: z.object({
    ...whileUnsent,
    state: z.literal('draft'),
    /** Absent if it has never been saved, so that the server cannot have heard of it. */
    routing: z.optional(routingSchema),
    /** On a correction, or the receipt for a charge: what the office has. */
    correctionBasis: z.optional(contentSchema),
    earlierReading: z.optional(earlierReadingSchema),
    /** The ids of the drafts that were taken in together, its own among them, in order. */
    stack: z.optional(z.array(z.string())),
    /** One of its photos shows two receipts, so nothing is suggested. */
    showsTwoReceipts: z.optional(z.boolean()),
  }),
  queued: z.object({ ...onItsWay, state: z.literal('queued') }),
  sending: z.object({ ...onItsWay, state: z.literal('sending') }),
  failed: z.object({
    ...onItsWay,
    state: z.literal('failed'),
    lastError: sendProblemSchema,
    /** Trying again will not mend it. */
    needsUser: z.boolean(),
    retryAt: z.optional(instant),
  }),
  sent: z.object({
    ...inAnyState,
    state: z.literal('sent'),
    serverDocId: z.string(),
    /** When the phone learned of the arrival, by its own clock. Retention runs from it. */
    sentAt: instant,
    /** When it arrived, by the server's clock. Release 1.0 did not keep that. */
    receivedAt: z.optional(instant),
    deletedTooLate: z.optional(z.boolean()),
    /** The server lacks some of it and the phone has no pages. Home says so until it is `seen`. */
    lost: z.optional(z.enum(['unseen', 'seen'])),
  }),
  /** It lasts until the server has cancelled the request id and released these pages. */
  deleted: z.object({
    ...inAnyState,
    state: z.literal('deleted'),
    deletedPageIds: z.array(z.string()),
  }),
};

const { draft, queued, sending, failed, sent, deleted } = STATE_SCHEMAS;
export const captureSchema = z.discriminatedUnion('state', [
  draft,
  queued,
  sending,
  failed,
  sent,
  deleted,
]);
export type CaptureFields = z.infer<typeof captureSchema>;
export type Capture = Exclusive<CaptureFields>;
export type CaptureState = Capture['state'];
export type Draft = Extract<Capture, { state: 'draft' }>;
export type SentCapture = Extract<Capture, { state: 'sent' }>;

/** A new draft's id comes from `platform.newId()`. It is stored with its first page. */
export type DraftRef = Pick<Capture, 'id' | 'kind'>;
export type Owner = Pick<Capture, 'serverId' | 'userId'>;

export function belongsTo(item: Owner, owner: Owner | null): boolean {
  return item.userId === owner?.userId && item.serverId === owner.serverId;
}

export function pickVersion(version: Version): Version {
  const { pages, fieldValues, suggestedKeys, touchedKeys } = version;
  const { keptPages, refund, refundSuggested, listEntries, readValues } = version;
  const further = { keptPages, refund, refundSuggested, listEntries, readValues };
  return { pages, fieldValues, suggestedKeys, touchedKeys, ...further };
}

/** Whether the phone has all that it sent, so that it could send it again. */
export function holdsAllSent({ pages, keptPages }: Version): boolean {
  return pages.length > 0 || keptPages !== undefined;
}

export function listFileNames({ pages, lateEdits }: Capture): string[] {
  return [...pages, ...(lateEdits?.pages ?? [])].flatMap(fileNamesOfPage);
}

/** The stored pages' ids, then those of pages that are yet to be stored. */
export function listPageIds(
  stored: readonly Page[] = [],
  pending: readonly string[] = [],
): string[] {
  return Array.from(new Set([...stored.map((page) => page.id), ...pending]));
}

/** A view of the store, not a copy: a new object after each write, to be read and not kept. */
export type Captures = Pick<
  ReadonlyMap<string, Capture>,
  'size' | 'get' | 'has' | 'keys' | 'values' | 'forEach'
>;
