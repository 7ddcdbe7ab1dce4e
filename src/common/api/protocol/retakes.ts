import * as z from 'zod/mini';
import { docKindSchema } from '../../model/docTypes';
import { instant, name } from './primitives';

/** A request as an app of 1.1 takes it. A document that `corrects` it, with new photos, answers it. */
const retakeSchema = z.object({
  serverDocId: name,
  kind: docKindSchema,
  fieldValues: z.record(z.string(), z.string()),
  refund: z.optional(z.boolean()),
  note: z.string(),
  askedBy: z.string(),
  askedAt: instant,
});
export type Retake = z.infer<typeof retakeSchema>;

export const retakesReplySchema = z.object({ retakes: z.array(retakeSchema) });
