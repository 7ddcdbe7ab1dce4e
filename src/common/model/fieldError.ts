import * as z from 'zod/mini';

/** What is wrong with a value, as the form or the server finds it. It crosses the wire as it is. */
export const fieldErrorSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('required'), label: z.string() }),
  z.object({ code: z.literal('tooLong'), maxLength: z.number() }),
  z.object({ code: z.literal('ambiguousMoney'), asCents: z.string(), asThousands: z.string() }),
  z.object({ code: z.literal('moreThanLast4'), digitCount: z.number() }),
  z.object({ code: z.enum(['notMoney', 'negative', 'tooManyDecimals', 'misgrouped', 'tooLarge']) }),
  z.object({
    code: z.enum(['notNumber', 'ambiguousNumber', 'notLast4', 'notDate', 'taxAboveTotal']),
  }),
  // Only the form finds these.
  z.object({ code: z.enum(['numberNotKept', 'notChoice', 'notListed', 'futureDate', 'oldDate']) }),
  // Only the server finds these.
  z.object({ code: z.enum(['unknownType', 'wrongQueue', 'unknownField', 'unknownOriginal']) }),
  z.object({ code: z.enum(['pdfNotAlone', 'photosOnly', 'pagesGone', 'keptPdf', 'tooManyPages']) }),
]);
export type FieldError = z.infer<typeof fieldErrorSchema>;
