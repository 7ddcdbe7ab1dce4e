import * as z from 'zod/mini';
import { docKindSchema, docTypeDefSchema, listEntrySchema } from '../capture/docTypes';
import { MAX_FIELDS, MAX_PAGES, MAX_VALUE_LENGTH } from '../capture/limits';

export const API_PATH = '/api/v1';
/** A client works with any server whose version has the same first number. */
export const API_VERSION = '1.0';

const name = z.string().check(z.minLength(1), z.maxLength(200));
const instant = z.iso.datetime({ offset: true });

export const infoSchema = z.object({
  serverName: z.string(),
  apiVersion: z.string(),
  serverId: name,
});
export type Info = z.infer<typeof infoSchema>;

export const credentialsSchema = z.object({
  username: name,
  password: z.string().check(z.minLength(1), z.maxLength(1000)),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const grantSchema = z.object({
  token: z.string().check(z.minLength(1)),
  expiresAt: instant,
  userId: name,
});
export type Grant = z.infer<typeof grantSchema>;

export const profileSchema = z.object({
  displayName: z.string(),
  enabledKinds: z.array(docKindSchema),
  docTypes: z.array(docTypeDefSchema),
  lists: z.record(z.string(), z.array(listEntrySchema)),
  setupVersion: name,
});
export type Profile = z.infer<typeof profileSchema>;

export const pageReceiptSchema = z.object({ uploadedRef: name });
export type PageReceipt = z.infer<typeof pageReceiptSchema>;

export const submissionSchema = z.object({
  serverTypeId: name,
  routeQueueId: name,
  fieldValues: z.record(name, z.string().check(z.maxLength(MAX_VALUE_LENGTH))),
  uploadedRefs: z.array(name).check(z.minLength(1), z.maxLength(MAX_PAGES)),
  clientRequestId: z.guid(),
  capturedAt: z.optional(instant),
  suggestedKeys: z.optional(z.array(name).check(z.maxLength(MAX_FIELDS))),
  setupVersion: z.optional(name),
  corrects: z.optional(name),
});
export type Submission = z.infer<typeof submissionSchema>;

export const documentReceiptSchema = z.object({
  serverDocId: name,
  contentDiffers: z.optional(z.boolean()),
});
export type DocumentReceipt = z.infer<typeof documentReceiptSchema>;

export const STATUS_OF_REASON = {
  bad_request: 400,
  invalid_credentials: 401,
  session_expired: 401,
  unlicensed: 403,
  kind_disabled: 403,
  not_found: 404,
  too_large: 413,
  not_jpeg: 415,
  invalid_fields: 422,
  unknown_refs: 422,
  rate_limited: 429,
  server_error: 500,
} as const;
export type Reason = keyof typeof STATUS_OF_REASON;

/** An RFC 9457 problem document. `reason` is open, so that a later server may add to the list. */
export const problemSchema = z.object({
  title: z.optional(z.string()),
  status: z.optional(z.int()),
  detail: z.optional(z.string()),
  reason: z.string(),
  /** With `invalid_fields`: what is wrong with each field, by key. */
  fields: z.optional(z.record(z.string(), z.string())),
  /** With `unknown_refs`: the refs to upload again. */
  refs: z.optional(z.array(z.string())),
});
export type Problem = z.infer<typeof problemSchema>;
