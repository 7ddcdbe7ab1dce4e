import type { Platform } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import type { Capture } from '../model/capture';
import { awaitsCardCheck, type Page, type PageText } from '../model/page';
import { groupByPaper, groupByPhoto, maySplit } from '../model/stack';
import { isUnsent } from '../model/transitions';
import type { PaperPage, ReadingContext } from '../reading/types';
import type { CaptureStore } from '../storage/captureStore';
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

/** Whether its photos are yet to be compared. */
export function mayHideStack(capture: Capture): boolean {
  return maySplit(capture) && !groupByPaper(capture);
}

function scaleToPage({ widthPx, heightPx }: Page, { lines }: PageText): RecognizedPage {
  return {
    lines: lines.map(({ text, box: [left, top, width, height] }) => ({
      text,
      box: [left * widthPx, top * heightPx, width * widthPx, height * heightPx],
    })),
  };
}

/**
 * Stores the papers of a document that was saved before it had been read, from the words that were
 * stored since. If that fails, the document goes as the user saved it.
 */
export async function findSavedPapers(
  { clock, device, log, records }: Platform,
  captures: CaptureStore,
  id: string,
): Promise<void> {
  const capture = captures.get(id);
  if (!capture || capture.state === 'draft' || awaitsCardCheck(capture)) return;
  if (!mayHideStack(capture)) return;
  const { pages } = capture;
  const stored = await readPageTexts(records, pages);
  if (stored.every(({ lines }) => lines.length === 0)) return;
  const texts = new Map(pages.map((page, at) => [page.id, [scaleToPage(page, stored[at]!)]]));
  const hints = { locale: device.locale(), today: toDay(clock.now()) };
  // Android fires no timer once the app is left, so a pause could keep the document from going.
  const papers = await findPapers(capture, texts, hints, runAtOnce).catch((error: unknown) =>
    log.error('papers not counted', error, { captureId: id }),
  );
  if (papers) await captures.update(id, (it) => (isUnsent(it) ? { ...it, papers } : undefined));
}
