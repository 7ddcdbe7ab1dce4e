import type { RecognizedPage } from '../interfaces/recognizedText';
import { isUnchecked, withPage, type Page, type PageCorners } from '../model/page';
import { removePageText, writePageText } from '../storage/pageTexts';
import { runAtOnce, type Pausable } from '../utils/pausable';
import { checkSheets } from './pageWords';
import { runWithPauses } from './runWithPauses';
import { wantsSuggestions, type ReadingContext } from './suggestFields';

/**
 * Stores a page's words, and resolves with the outlines of its card numbers. `photoText` is what was
 * read of the page before it was cropped, and counts if only that shows a number.
 */
export async function storeWords(
  { platform, captures, isStopped }: ReadingContext,
  id: string,
  page: Page,
  sheets: readonly RecognizedPage[],
  photoText?: RecognizedPage,
): Promise<PageCorners[]> {
  const isKept = (): boolean => captures.get(id)?.pages.some(({ id }) => id === page.id) ?? false;
  // Android fires no timer once the app is left, so a pause could keep a saved photo from going.
  const isUrgent = captures.get(id)?.state === 'queued' && !page.pdf;
  const run = async <Result>(steps: Pausable<Result>): Promise<Result> =>
    isUrgent ? runAtOnce(steps) : runWithPauses(platform.clock, steps);
  const own = await run(checkSheets(page, sheets));
  const onPhoto =
    photoText && own.cardBoxes.length === 0 ? await run(checkSheets(page, [photoText])) : own;
  const { words, cardBoxes } = onPhoto.cardBoxes.length > 0 ? onPhoto : own;
  try {
    if (words.lines.length > 0 && isKept() && !isStopped()) {
      await writePageText(platform.records, page, words);
      if (!isKept()) await removePageText(platform.records, page);
    }
  } catch (error) {
    // A page goes without its words rather than not at all.
    platform.log.error('page text not stored', error, { pageId: page.id });
  }
  return cardBoxes;
}

/** Stores the words of a page that has been read whole, and whether they hold a card number. */
export async function checkPage(...read: Parameters<typeof storeWords>): Promise<void> {
  const [{ captures, isStopped }, id, page] = read;
  const cardBoxes = await storeWords(...read);
  if (isStopped()) return;
  const boxes = page.pdf ? [] : cardBoxes;
  await captures.update(id, (capture) => {
    const stored = capture.pages.find((other) => other.id === page.id);
    if (!stored || !isUnchecked(stored) || capture.state === 'sent') return undefined;
    return withPage(capture, page.id, {
      cardCheck: cardBoxes.length > 0 ? { result: 'found', boxes } : { result: 'clear' },
      awaitsSuggestions: wantsSuggestions(capture) || undefined,
    });
  });
}
