// A filter for scoring the reader of invoices and tickets. See docs/reading.md.
import * as z from 'zod';
import { readPaper } from '../src/common/reading/readPaper';
import {
  contextSchema,
  linesSchema,
  pagesOfPhotos,
  readPdfPages,
  runFilter,
} from './readingFilter';

const requestSchema = contextSchema
  .extend({
    kind: z.enum(['ap_invoice', 'ap_receiver']),
    pages: z.array(z.object({ lines: linesSchema })).optional(),
    images: z.array(z.string()).optional(),
    pdf: z.string().optional(),
  })
  .refine(({ pages, images, pdf }) => pages ?? images ?? pdf, 'Give "pages", "images" or "pdf"');

void runFilter(async (request) => {
  const { kind, pages, images = [], pdf, ...context } = requestSchema.parse(request);
  const { suggestions, credit } = readPaper(
    kind,
    pages ?? (await (pdf ? readPdfPages(pdf) : pagesOfPhotos(images, kind))),
    context,
  );
  // The received date is today's, and not read from the paper.
  return kind === 'ap_invoice'
    ? { ...suggestions, credit }
    : { ...suggestions, receivedDate: undefined };
});
