// A filter for scoring the receipt reader. See docs/reading.md.
import * as z from 'zod';
import { readPaper } from '../src/common/reading/readPaper';
import { contextSchema, linesSchema, pagesOfPhotos, runFilter } from './readingFilter';

const requestSchema = contextSchema
  .extend({ lines: linesSchema.optional(), image: z.string().nullish() })
  .refine(({ lines, image }) => lines ?? image, 'Give "lines" or "image"');

void runFilter(async (request) => {
  const { lines, image, ...context } = requestSchema.parse(request);
  const pages =
    image && !lines ? await pagesOfPhotos([image], 'cc_receipt') : [{ lines: lines ?? [] }];
  const { suggestions, credit } = readPaper('cc_receipt', pages, context);
  // In these answers a total is a charge, so a refund has none.
  return credit ? { ...suggestions, total: undefined, tax: undefined, credit } : suggestions;
});
