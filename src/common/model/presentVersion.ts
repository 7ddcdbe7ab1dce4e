import * as z from 'zod/mini';

/** The version of a document that counts at the office, after any correction, check or void. */
export const presentVersionSchema = z.object({
  serverDocId: z.string(),
  fieldValues: z.record(z.string(), z.string()),
  refund: z.optional(z.boolean()),
  /** By field key, the label that the value has in its pick list. */
  listLabels: z.optional(z.record(z.string(), z.string())),
  /** What nobody has confirmed: the keys of fields, and `refund`. */
  suggestedKeys: z.array(z.string()),
  pageRefs: z.array(z.string()),
  pagesRemoved: z.optional(z.boolean()),
  fixedByOffice: z.optional(z.boolean()),
  voided: z.optional(z.boolean()),
});
export type PresentVersion = z.infer<typeof presentVersionSchema>;
