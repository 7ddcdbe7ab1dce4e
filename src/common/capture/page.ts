import * as z from 'zod/mini';

/** A page's capture and order are its place in `Capture.pages`. Its files never change. */
export const pageSchema = z.object({
  id: z.string(),
  /** Names in the page files, never paths. */
  localUri: z.string(),
  thumbnailUri: z.string(),
  widthPx: z.number(),
  heightPx: z.number(),
  bytes: z.number(),
  uploadedRef: z.optional(z.string()),
  /** On receipts: the page is yet to be read, or a full card number was read on it. */
  cardCheck: z.optional(z.enum(['pending', 'found'])),
});
export type Page = z.infer<typeof pageSchema>;
