import * as z from 'zod/mini';
import { MAX_FIELDS, MAX_PAGES, MAX_VALUE_LENGTH } from '../../capture/limits';
import { instant, name } from './primitives';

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
