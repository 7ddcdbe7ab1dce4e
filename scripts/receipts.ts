// A filter for scoring the receipt reader: one JSON object a line in, one out. See docs/receipts.md.
import { createInterface } from 'node:readline';
import * as z from 'zod';
import { readReceipt } from '../src/common/reading';
import type { PictureReader } from './receiptsOcr';

const lineSchema = z.object({
  text: z.string(),
  box: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  corners: z.array(z.tuple([z.number(), z.number()])).optional(),
});
const requestSchema = z
  .object({
    locale: z.string(),
    today: z.iso.date(),
    lines: z.array(lineSchema).optional(),
    image: z.string().nullish(),
  })
  .refine(({ lines, image }) => lines ?? image, 'Give "lines" or "image"');

let pictureReader: Promise<PictureReader> | undefined;

async function suggest(request: unknown): Promise<object> {
  const { lines, image, ...context } = requestSchema.parse(request);
  if (lines || !image) return readReceipt([{ lines: lines ?? [] }], context);
  pictureReader ??= import('./receiptsOcr').then((ocr) => ocr.createPictureReader());
  return readReceipt([await (await pictureReader)(image)], context);
}

async function main(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (!line.trim()) continue;
    try {
      const request = JSON.parse(line.trim()) as { id?: unknown };
      console.log(JSON.stringify({ id: request?.id, ...(await suggest(request)) }));
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      console.error(`Line ${lineNumber}: ${cause}`);
      process.exitCode = 1;
    }
  }
}

void main();
