import * as z from 'zod/mini';
import { fieldErrorSchema } from './fieldError';

/** Why sending a capture failed. It is stored with the capture, and worded when it is shown. */
export const sendProblemSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'unreachable',
      'timeout',
      'certificate',
      'redirect',
      'notProtocol',
      'busy',
      'pagesDropped',
      'originalUnsent',
      'tooLarge',
      'notJpeg',
      'kindDisabled',
      'unexpected',
    ]),
  }),
  z.object({ code: z.enum(['gateway', 'serverError']), status: z.number() }),
  // `page` counts from 1.
  z.object({ code: z.enum(['damagedPage', 'cardNumber']), page: z.number() }),
  z.object({ code: z.literal('separatePapers'), count: z.number() }),
  z.object({
    code: z.literal('pdfRefused'),
    fault: z.enum([
      'damaged',
      'locked',
      'tooManyPages',
      'tooComplex',
      'overServerLimit',
      'unsupported',
    ]),
    name: z.string(),
  }),
  // `detail` and `fault` are the server's English, shown where there is no known `reason` or `error`.
  z.object({ code: z.literal('quota'), detail: z.optional(z.string()) }),
  z.object({
    code: z.literal('refused'),
    status: z.number(),
    reason: z.optional(z.string()),
    detail: z.optional(z.string()),
  }),
  z.object({
    code: z.literal('invalidFields'),
    faults: z.array(
      z.object({
        label: z.string(),
        labels: z.optional(z.record(z.string(), z.string())),
        fault: z.string(),
        error: z.optional(fieldErrorSchema),
      }),
    ),
  }),
  // Storage format 1 kept the finished message.
  z.object({ code: z.literal('storedText'), text: z.string() }),
]);
export type SendProblem = z.infer<typeof sendProblemSchema>;

/** The office cannot keep its pages for this correction, which therefore needs them all. */
export function refusesKeptPages(problem: SendProblem | undefined): boolean {
  return (
    problem?.code === 'invalidFields' && problem.faults.some(({ label }) => label === 'keptPages')
  );
}
