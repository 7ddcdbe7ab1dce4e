import {
  outlineLine,
  type RecognizedLine,
  type RecognizedPage,
} from '../interfaces/recognizedText';
import type { Page, PageBox, PageCorners, PageText } from '../model/page';
import { maskedLines, outlineCardNumbers } from '../reading/fullCardNumber';
import { findRowsWithPauses } from '../reading/rows';
import { onPage } from '../reading/upright';
import { measureShareWithin } from '../scan/bars';
import { mapCorners, type Corners } from '../scan/geometry';
import type { Pausable } from '../utils/pausable';
import { listFindings } from './cardFindings';

const rounded = (fraction: number): number => Math.round(fraction * 1000) / 1000;

function placeBox(page: Page, sheet: RecognizedPage, box: RecognizedLine['box']): PageBox {
  return onPage(box, { width: page.widthPx, height: page.heightPx, ...sheet });
}

function roundBox(page: Page, sheet: RecognizedPage, box: RecognizedLine['box']): PageBox {
  // A PDF reaches the office unchanged, so its words serve only to find it.
  if (page.pdf) return [0, 0, 0, 0];
  const [left, top, width, height] = placeBox(page, sheet, box);
  return [rounded(left), rounded(top), rounded(width), rounded(height)];
}

function placeOutline(page: Page, sheet: RecognizedPage, outline: Corners): PageCorners {
  return mapCorners(outline, ([x, y]) => {
    const [left, top] = placeBox(page, sheet, [x, y, 0, 0]);
    return [left, top];
  });
}

/** An edited page keeps its findings, though its own reading may not show them as card numbers. */
function maskFindings(page: Page, sheet: RecognizedPage, line: RecognizedLine): string {
  const findings = listFindings(page);
  if (findings.length === 0 || line.text.includes('*')) return line.text;
  const isFound = measureShareWithin(placeOutline(page, sheet, outlineLine(line)), findings) > 0;
  return isFound ? line.text.replace(/\d/g, '*') : line.text;
}

interface CheckedPage {
  /** What was read, as it may be stored and sent. */
  words: PageText;
  cardBoxes: PageCorners[];
}

/** Finds a page's card numbers and masks them in its words. A photo is one sheet, a PDF several. */
export function* checkSheets(page: Page, sheets: readonly RecognizedPage[]): Pausable<CheckedPage> {
  const lines: PageText['lines'] = [];
  const cardBoxes: PageCorners[] = [];
  for (const sheet of sheets) {
    // The two calls below then find the rows already built.
    yield* findRowsWithPauses(sheet);
    for (const line of maskedLines(sheet)) {
      lines.push({ text: maskFindings(page, sheet, line), box: roundBox(page, sheet, line.box) });
    }
    yield;
    cardBoxes.push(...outlineCardNumbers(sheet).map((it) => placeOutline(page, sheet, it)));
    yield;
  }
  return { words: { lines }, cardBoxes };
}
