import * as z from 'zod/mini';
import { letterheadSchema } from './learnedNames';

/** Among values that were read, this key stands for the Refund switch, and has a value if it is on. */
export const REFUND_KEY = 'refund';

/** On a draft whose pages changed after the user had typed or confirmed values. */
export const earlierReadingSchema = z.object({
  /** What was read before the change. */
  values: z.record(z.string(), z.string()),
  letterhead: z.optional(letterheadSchema),
  /** The fields that the user had settled by then, and has not changed since. */
  keys: z.array(z.string()),
  /** What the paper now says against those fields. Absent while all of the paper is new and unread. */
  differences: z.optional(z.record(z.string(), z.string())),
});
export type EarlierReading = z.infer<typeof earlierReadingSchema>;
