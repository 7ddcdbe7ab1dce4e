import type { RecognizedLine, RecognizedPage } from '../interfaces/recognizedText';
import type { Page, PageBox } from '../model/page';
import { cardNumberBoxes, maskedLines } from '../reading/fullCardNumber';
import type { StoredText } from '../storage/pageTexts';

const rounded = (fraction: number): number =>
  Math.round(Math.min(1, Math.max(0, fraction)) * 10_000) / 10_000;

/** As fractions of the stored page, however that was turned to be read. */
function boxOnPage(box: RecognizedLine['box'], page: Page, { turns = 0 }: RecognizedPage): PageBox {
  // A PDF reaches the office unchanged, so its words serve only to find it.
  if (page.pdf) return [0, 0, 0, 0];
  const [across, down] = turns % 2 ? [page.heightPx, page.widthPx] : [page.widthPx, page.heightPx];
  let [left, top, width, height] = [box[0] / across, box[1] / down, box[2] / across, box[3] / down];
  for (let turn = 0; turn < turns; turn++) {
    [left, top, width, height] = [top, 1 - left - width, height, width];
  }
  return [rounded(left), rounded(top), rounded(width), rounded(height)];
}

/** What was read on a page, as it may be stored and sent. */
export function wordsOn(page: Page, reading: RecognizedPage): StoredText {
  const lines = maskedLines(reading);
  return { lines: lines.map(({ text, box }) => ({ text, box: boxOnPage(box, page, reading) })) };
}

export function cardBoxesOn(page: Page, reading: RecognizedPage): PageBox[] {
  return cardNumberBoxes(reading).map((box) => boxOnPage(box, page, reading));
}
