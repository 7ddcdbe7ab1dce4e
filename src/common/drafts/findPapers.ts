import type { Platform } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import type { Capture } from '../model/capture';
import type { Page, PageText } from '../model/page';
import { groupByPhoto } from '../model/stack';
import type { PaperPage, ReadingContext } from '../reading/types';
import { readPageTexts } from '../storage/pageTexts';
import { toDay } from '../utils/days';
import { runAtOnce, type Pausable } from '../utils/pausable';
import { loadReaders } from './loadReaders';

/** By page id. A photo is one sheet, and a PDF has one for each of its pages. */
export type Texts = Map<string, RecognizedPage[]>;

/** What was read of each photo, for the readers. */
export function listPhotoTexts(pages: readonly Page[], texts: Texts): PaperPage[][] {
  return groupByPhoto(pages).map((photo) =>
    photo.flatMap(({ id }, at) =>
      (texts.get(id) ?? []).map((sheet) => ({ ...sheet, continues: at > 0 })),
    ),
  );
}

/** The page ids of each paper. A page with no text counts as unreadable. */
export async function findPapers(
  { kind, pages }: Capture,
  texts: Texts,
  hints: ReadingContext,
  run: (steps: Pausable<number[]>) => Promise<number[]> | number[],
): Promise<string[][]> {
  const { findStackStarts } = await loadReaders();
  const photos = groupByPhoto(pages).map((photo) => photo.map(({ id }) => id));
  const starts = await run(findStackStarts(kind, listPhotoTexts(pages, texts), hints));
  return starts.map((start, at) => photos.slice(start, starts[at + 1]).flat());
}

function scaleToPage({ widthPx, heightPx }: Page, { lines }: PageText): RecognizedPage {
  return {
    lines: lines.map(({ text, box: [left, top, width, height] }) => ({
      text,
      box: [left * widthPx, top * heightPx, width * widthPx, height * heightPx],
    })),
  };
}

/** For a document that was saved before it had been read, from the words that were stored since. */
export async function findSavedPapers(
  { clock, device, records }: Platform,
  capture: Capture,
): Promise<string[][]> {
  const { pages } = capture;
  const stored = await readPageTexts(records, pages);
  if (stored.every(({ lines }) => lines.length === 0)) return [pages.map(({ id }) => id)];
  const texts = new Map(pages.map((page, at) => [page.id, [scaleToPage(page, stored[at]!)]]));
  const hints = { locale: device.locale(), today: toDay(clock.now()) };
  // Android fires no timer once the app is left, so a pause could keep the document from going.
  return findPapers(capture, texts, hints, runAtOnce);
}
