import { createInterface } from 'node:readline';
import * as z from 'zod';
import type { DocKind } from '../src/common/model/docTypes';
import type { PaperPage } from '../src/common/reading';
import type { PhotoReader } from './photoReader';
import type { PictureReader } from './receiptsOcr';

const pointSchema = z.tuple([z.number(), z.number()]);
export const linesSchema = z.array(
  z.object({
    text: z.string(),
    box: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    corners: z.array(pointSchema).optional(),
    leastConfidence: z.number().optional(),
  }),
);
export const contextSchema = z.object({ locale: z.string(), today: z.iso.date() });

let photoReader: Promise<PhotoReader> | undefined;

/** The engine is loaded at the first photo, so that lines alone are answered at once. */
export async function pagesOfPhotos(paths: string[], kind: DocKind): Promise<PaperPage[]> {
  photoReader ??= import('./photoReader').then((module) => module.createPhotoReader());
  const pages: PaperPage[] = [];
  for (const path of paths) pages.push(...(await (await photoReader)(path, kind)));
  return pages;
}

let pictureReader: Promise<PictureReader> | undefined;

export async function readPdfPages(path: string): Promise<PaperPage[]> {
  const { readPdfFile } = await import('./pdfReader');
  return readPdfFile(path, async (picture) => {
    pictureReader ??= import('./receiptsOcr').then((module) => module.createPictureReader());
    return (await pictureReader)(picture);
  });
}

/** Answers each JSON object on stdin with one on stdout. A bad line is named on stderr. */
export async function runFilter(answer: (request: unknown) => Promise<object>): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    if (!line.trim()) continue;
    try {
      const request = JSON.parse(line.trim()) as { id?: unknown };
      console.log(JSON.stringify({ id: request?.id, ...(await answer(request)) }));
    } catch (error) {
      const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      console.error(`Line ${lineNumber}: ${cause}`);
      process.exitCode = 1;
    }
  }
}
