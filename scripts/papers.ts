// A filter for scoring the reader of invoices and tickets. See docs/reading.md.
import * as z from 'zod';
import { readPaper } from '../src/common/reading/readPaper';
import { contextSchema, linesSchema, pagesOfPhotos, runFilter } from './readingFilter';

const requestSchema = contextSchema
  .extend({
    kind: z.enum(['ap_invoice', 'ap_receiver']),
    pages: z.array(z.object({ lines: linesSchema })).optional(),
    images: z.array(z.string()).optional(),
  })
  .refine(({ pages, images }) => pages ?? images, 'Give "pages" or "images"');

void runFilter(async (request) => {
  const { kind, pages, images = [], ...context } = requestSchema.parse(request);
  const { suggestions, credit } = readPaper(
    kind,
    pages ?? (await pagesOfPhotos(images, kind)),
    context,
  );
  // The received date is today's, and not read from the paper.
  return kind === 'ap_invoice'
    ? { ...suggestions, credit }
    : { ...suggestions, receivedDate: undefined };
});
