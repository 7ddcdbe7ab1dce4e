import * as z from 'zod/mini';
import { captureSchema, versionOf, type Capture } from '../model/capture';
import type { SendProblem } from '../model/sendProblem';

/** The one stored message that the outbox acts on: it retries once the kind is on again. */
const KIND_DISABLED_MESSAGE =
  'This kind of document is turned off for your account. Ask your administrator, then retry.';

function problemOf(text: string): SendProblem {
  return text === KIND_DISABLED_MESSAGE ? { code: 'kindDisabled' } : { code: 'storedText', text };
}

/**
 * Format 1 stored a failure as its message. It flagged an edit that came too late, and did not keep
 * the office's values: the next check with the server supplies them, and the time of arrival.
 */
export const captureFormat1: z.ZodMiniType<Capture> = z.pipe(
  z.extend(captureSchema, {
    lastError: z.optional(z.pipe(z.string(), z.transform(problemOf))),
    contentDiffers: z.optional(z.boolean()),
  }),
  z.transform(({ contentDiffers, ...capture }) =>
    contentDiffers ? { ...capture, unsentVersion: versionOf(capture) } : capture,
  ),
);
