import * as z from 'zod/mini';

export const STATUS_OF_REASON = {
  bad_request: 400,
  invalid_credentials: 401,
  session_expired: 401,
  unlicensed: 403,
  kind_disabled: 403,
  not_found: 404,
  offset_mismatch: 409,
  page_differs: 409,
  request_cancelled: 409,
  unsupported_version: 412,
  too_large: 413,
  unsupported_type: 415,
  not_jpeg: 415,
  pdf_damaged: 415,
  pdf_locked: 415,
  pdf_too_long: 415,
  pdf_too_complex: 415,
  invalid_fields: 422,
  unknown_refs: 422,
  rate_limited: 429,
  quota_exceeded: 429,
  server_error: 500,
  busy: 503,
  storage_full: 507,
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
  /** With a document's `invalid_fields`: the same, each as a code with its parameters. */
  fieldErrors: z.optional(z.record(z.string(), z.looseObject({ code: z.string() }))),
  /** With `unknown_refs`: the refs to upload again. */
  refs: z.optional(z.array(z.string())),
});
export type Problem = z.infer<typeof problemSchema>;
