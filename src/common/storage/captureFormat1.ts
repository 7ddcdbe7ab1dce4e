import * as z from 'zod/mini';
import { captureSchema, versionOf, type Capture } from '../model/capture';

/**
 * Format 1 flagged an edit that came too late, and did not keep the office's values. The next
 * check with the server supplies them, and the time of arrival.
 */
export const captureFormat1: z.ZodMiniType<Capture> = z.pipe(
  z.extend(captureSchema, { contentDiffers: z.optional(z.boolean()) }),
  z.transform(({ contentDiffers, ...capture }) =>
    contentDiffers ? { ...capture, unsentVersion: versionOf(capture) } : capture,
  ),
);
