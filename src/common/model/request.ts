import * as z from 'zod/mini';
import { docKindSchema, type DocKind } from './docTypes';
import { MAX_VALUE_LENGTH } from './limits';
import { presentVersionSchema } from './presentVersion';

// What the office asks of a user. It crosses the wire, and is stored on the phone, as it is.

const anyRequest = { id: z.string(), askedBy: z.string(), askedAt: z.iso.datetime() };

const retakeRequestSchema = z.object({
  ...anyRequest,
  type: z.literal('retake'),
  note: z.string(),
  kind: docKindSchema,
  document: presentVersionSchema,
  /** The ids of all of the document's versions, oldest first. */
  versionIds: z.array(z.string()),
  /** The one photo that is wanted. Long paper has a ref for each of its pieces. */
  page: z.optional(z.object({ number: z.int(), refs: z.array(z.string()) })),
});
export type RetakeRequest = z.infer<typeof retakeRequestSchema>;

/** A line of the card statement. `cents` is negative for a refund. */
const chargeSchema = z.object({
  merchant: z.string(),
  date: z.iso.date(),
  cents: z.int(),
  last4: z.optional(z.string()),
});
export type Charge = z.infer<typeof chargeSchema>;

const receiptRequestSchema = z.object({
  ...anyRequest,
  type: z.literal('receipt'),
  charge: chargeSchema,
});
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;

export const requestSchema = z.discriminatedUnion('type', [
  retakeRequestSchema,
  receiptRequestSchema,
]);
export type OfficeRequest = z.infer<typeof requestSchema>;

export const DECLINE_REASONS = ['lost', 'noneGiven', 'personal', 'alreadySent', 'notMine'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

/** Why the user cannot send the paper, and the job that a charge was for. */
export const declineSchema = z.object({
  reason: z.enum(DECLINE_REASONS),
  job: z.optional(z.string().check(z.maxLength(MAX_VALUE_LENGTH))),
});
export type Decline = z.infer<typeof declineSchema>;

/** Only a purchase for the company has a job. */
export function needsJob(reason: DeclineReason): boolean {
  return reason === 'lost' || reason === 'noneGiven';
}

/** The number of the one page that is wanted, if the others are to stay. */
export function findAskedPage(request: OfficeRequest | undefined): number | undefined {
  return request?.type === 'retake' ? request.page?.number : undefined;
}

export function findRequestKind(request: OfficeRequest): DocKind {
  return request.type === 'retake' ? request.kind : 'cc_receipt';
}
