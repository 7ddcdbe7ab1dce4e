import type { RecognizedPage } from '../interfaces/recognizedText';
import { isUnchecked, withPage, type Page } from '../model/page';
import { removePageText, writePageText } from '../storage/pageTexts';
import { runAtOnce } from '../utils/pausable';
import { checkSheets } from './pageWords';
import { runWithPauses } from './runWithPauses';
import { wantsSuggestions, type ReadingContext } from './suggestFields';

/** Stores a page's words, and whether they hold a card number. */
export async function checkPage(
  { platform, captures, isStopped }: ReadingContext,
  id: string,
  page: Page,
  sheets: readonly RecognizedPage[],
): Promise<void> {
  const isKept = (): boolean => captures.get(id)?.pages.some(({ id }) => id === page.id) ?? false;
  const steps = checkSheets(page, sheets);
  // Android fires no timer once the app is left, so a pause could keep a saved photo from going.
  const isUrgent = captures.get(id)?.state === 'queued' && !page.pdf;
  const { words, cardBoxes } = isUrgent
    ? runAtOnce(steps)
    : await runWithPauses(platform.clock, steps);
  if (isStopped()) return;
  try {
    if (words.lines.length > 0 && isKept()) {
      await writePageText(platform.records, page, words);
      if (!isKept()) await removePageText(platform.records, page);
    }
  } catch (error) {
    // A page goes without its words rather than not at all.
    platform.log.error('page text not stored', error, { pageId: page.id });
  }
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
