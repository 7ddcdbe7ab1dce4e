import type { RecognizedLine, RecognizedPage } from '../interfaces/recognizedText';
import type { Page, PageBox, PageCorners, PageText } from '../model/page';
import { maskedLines, outlineCardNumbers } from '../reading/fullCardNumber';
import { onPage } from '../reading/upright';
import { mapCorners } from '../scan/geometry';

const rounded = (fraction: number): number => Math.round(fraction * 1000) / 1000;

function placeBox(page: Page, sheet: RecognizedPage, box: RecognizedLine['box']): PageBox {
  return onPage(box, { width: page.widthPx, height: page.heightPx, ...sheet });
}

function boxOn(page: Page, sheet: RecognizedPage, box: RecognizedLine['box']): PageBox {
  // A PDF reaches the office unchanged, so its words serve only to find it.
  if (page.pdf) return [0, 0, 0, 0];
  const [left, top, width, height] = placeBox(page, sheet, box);
  return [rounded(left), rounded(top), rounded(width), rounded(height)];
}

/** What was read on a page, as it may be stored and sent. A photo is one sheet, a PDF several. */
export function wordsOn(page: Page, sheets: readonly RecognizedPage[]): PageText {
  const lines = sheets.flatMap((sheet) =>
    maskedLines(sheet).map(({ text, box }) => ({ text, box: boxOn(page, sheet, box) })),
  );
  return { lines };
}

export function cardBoxesOn(page: Page, sheets: readonly RecognizedPage[]): PageCorners[] {
  return sheets.flatMap((sheet) =>
    outlineCardNumbers(sheet).map((outline) =>
      mapCorners(outline, ([x, y]) => {
        const [left, top] = placeBox(page, sheet, [x, y, 0, 0]);
        return [left, top];
      }),
    ),
  );
}
