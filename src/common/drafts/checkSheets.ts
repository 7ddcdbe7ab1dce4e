import type { RecognizedPage } from '../interfaces/recognizedText';
import type { Page, PageCorners, PageText } from '../model/page';
import { findRowsWithPauses } from '../reading/rows';
import type { Pausable } from '../utils/pausable';
import { cardBoxesOn, wordsOn } from './pageWords';

export interface CheckedPage {
  words: PageText;
  cardBoxes: PageCorners[];
}

/** Finds a page's card numbers and masks them in its words, a sheet at a time. */
export function* checkSheets(page: Page, sheets: readonly RecognizedPage[]): Pausable<CheckedPage> {
  const words: PageText[] = [];
  const cardBoxes: PageCorners[] = [];
  for (const sheet of sheets) {
    // The two calls below then find the rows already built.
    yield* findRowsWithPauses(sheet);
    words.push(wordsOn(page, [sheet]));
    yield;
    cardBoxes.push(...cardBoxesOn(page, [sheet]));
    yield;
  }
  return { words: { lines: words.flatMap(({ lines }) => lines) }, cardBoxes };
}
