import * as z from 'zod/mini';
import { MAX_FIELDS, MAX_PAGES, MAX_VALUE_LENGTH } from '../../model/limits';
import { pageTextSchema } from '../../model/page';
import { presentVersionSchema } from '../../model/presentVersion';
import { instant, name } from './primitives';

export type { PageText } from '../../model/page';

const pageNumbers = z
  .array(z.int().check(z.gte(1), z.lte(MAX_PAGES)))
  .check(z.maxLength(MAX_PAGES));

const refs = z.array(name).check(z.maxLength(MAX_PAGES));
const fieldKeys = z.array(name).check(z.maxLength(MAX_FIELDS));

export const submissionSchema = z.object({
  serverTypeId: name,
  routeQueueId: name,
  fieldValues: z.record(name, z.string().check(z.maxLength(MAX_VALUE_LENGTH))),
  /** At least one, unless there are `keptPages`. */
  uploadedRefs: refs,
  clientRequestId: z.guid(),
  capturedAt: z.optional(instant),
  suggestedKeys: z.optional(fieldKeys),
  setupVersion: z.optional(name),
  corrects: z.optional(name),
  /** An earlier version to correct, if a restore has lost the one in `corrects`. */
  correctsIfLost: z.optional(name),
  /** The corrected document's pages stay. The uploaded ones replace those of `except`, or go last. */
  keptPages: z.optional(z.object({ except: refs })),
  /** The office's request for it, and the fields whose values only the bank gave. */
  answers: z.optional(z.object({ requestId: name, copiedKeys: fieldKeys })),
  /** The pages, from 1, that could not be checked for a card number. */
  uncheckedPages: z.optional(pageNumbers),
  /** The amounts are money coming back: a refund or a credit memo. */
  refund: z.optional(z.boolean()),
  /** The pages, from 1, that the phone judged unreadable and the user kept. */
  unreadablePages: z.optional(pageNumbers),
  /** The pages, from 1, that continue the one before: pieces of long paper. */
  continuedPages: z.optional(pageNumbers),
  /** One for each page. */
  pageTexts: z.optional(z.array(pageTextSchema).check(z.maxLength(MAX_PAGES))),
  /** The id that the document had, when it is sent again to a server that has lost it. */
  serverDocId: z.optional(name),
});
export type Submission = z.infer<typeof submissionSchema>;

/** The document as the office has it. */
export const documentReplySchema = z.object({
  serverDocId: name,
  receivedAt: instant,
  fieldValues: z.record(z.string(), z.string()),
  pageCount: z.int(),
  /** Without the pages that it kept of another document. */
  uploadedRefs: z.array(name),
  corrects: z.optional(name),
  refund: z.optional(z.boolean()),
  contentDiffers: z.optional(z.boolean()),
});
export type DocumentReply = z.infer<typeof documentReplySchema>;

export const MAX_CANCELLED_PAGES = 100;

export const cancellationSchema = z.object({
  /** The pages to delete, unless a document has claimed them. */
  pageIds: z.optional(z.array(z.guid()).check(z.maxLength(MAX_CANCELLED_PAGES))),
});

export const cancelReplySchema = z.object({
  /** Required, so that a portal's `{}` is not taken for a cancellation. */
  clientRequestId: z.string(),
  /** Given if the request had already made its document. Otherwise it never will. */
  document: z.optional(documentReplySchema),
});
export type CancelReply = z.infer<typeof cancelReplySchema>;

export const MAX_STATUS_IDS = 200;

export const statusRequestSchema = z.object({
  clientRequestIds: z.array(z.guid()).check(z.minLength(1), z.maxLength(MAX_STATUS_IDS)),
});

const requestStatusSchema = z.object({
  clientRequestId: z.string(),
  state: z.enum(['stored', 'damaged', 'missing', 'cancelled']),
  /** With `stored` and `damaged`. */
  document: z.optional(documentReplySchema),
  /** With `damaged`: the pages to upload again, under the ids that they had. */
  damagedRefs: z.optional(z.array(name)),
  /** Given once the document has been corrected, checked or voided, or its pages removed. */
  present: z.optional(presentVersionSchema),
});
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const statusReplySchema = z.object({ documents: z.array(requestStatusSchema) });
export type StatusReply = z.infer<typeof statusReplySchema>;
