import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';
import type { PdfPageContent } from '../../interfaces/pdfs';
import type { RecognizedLine } from '../../interfaces/recognizedText';

/** A logo covers less of a page than this, and a pasted receipt more. */
const LARGE_PICTURE_SHARE = 0.1;
/** Pieces of text that are closer than these, in line heights, are one word and one line. */
const WORD_GAP = 0.13;
const LINE_GAP = 0.8;
/** In font sizes. A box includes descenders, as those from recognition do. */
const ASCENT = 0.92;
const LINE_HEIGHT = 1.16;
const PICTURE_OPS = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];

type Matrix = [number, number, number, number, number, number];

interface FormField {
  fieldValue?: unknown;
  rect: [number, number, number, number];
}

/** `getTextContent` iterates a stream in a way that Safari lacks. */
async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  const items: TextItem[] = [];
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    for (const item of part.value.items) if ('str' in item && item.str.trim()) items.push(item);
  }
  return items;
}

/** A file may place each word or letter by itself. */
function joinPieces(pieces: RecognizedLine[]): RecognizedLine[] {
  const lines: RecognizedLine[] = [];
  for (const piece of pieces) {
    const last = lines.at(-1);
    const [left, top, width, height] = piece.box;
    const gap = last ? (left - last.box[0] - last.box[2]) / height : Infinity;
    if (last && gap > -0.5 && gap < LINE_GAP && Math.abs(top - last.box[1]) < height / 3) {
      lines[lines.length - 1] = {
        text: last.text + (gap > WORD_GAP ? ' ' : '') + piece.text,
        box: [last.box[0], last.box[1], left + width - last.box[0], last.box[3]],
      };
    } else lines.push(piece);
  }
  return lines;
}

async function readLines(page: PDFPageProxy): Promise<RecognizedLine[]> {
  const items = await readTextItems(page);
  // Boxes are given with the text upright, whichever way the page is turned.
  const characters = [0, 0, 0, 0];
  for (const { str, transform } of items) {
    const [a, b] = transform as Matrix;
    const turns = (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4;
    characters[turns] = (characters[turns] ?? 0) + str.length;
  }
  const rotation = 90 * characters.indexOf(Math.max(...characters));
  const viewport = page.getViewport({ scale: 1, rotation });

  const printed = items.map(({ str, transform, width }): RecognizedLine => {
    const [, , c, d, left, baseline] = Util.transform(viewport.transform, transform) as Matrix;
    const size = Math.hypot(c, d);
    return { text: str, box: [left, baseline - ASCENT * size, width, LINE_HEIGHT * size] };
  });
  const fields = (await page.getAnnotations()) as FormField[];
  const filledLines = fields.flatMap(({ fieldValue, rect }): RecognizedLine[] => {
    if (typeof fieldValue !== 'string' || ['', 'Off'].includes(fieldValue.trim())) return [];
    const corners = viewport.convertToViewportRectangle(rect) as number[];
    const [left = 0, top = 0, right = 0, bottom = 0] = Util.normalizeRect(corners) as number[];
    return [{ text: fieldValue, box: [left, top, right - left, bottom - top] }];
  });
  return [...joinPieces(printed), ...filledLines];
}

/** A picture fills the unit square, so its area is the scale in force when it is drawn. */
async function measurePictureShare(page: PDFPageProxy): Promise<number> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const saved: number[] = [];
  let scale = 1;
  let area = 0;
  const scaleBy = ([a, b, c, d]: Matrix): number => (scale *= Math.abs(a * d - b * c));
  fnArray.forEach((op, at) => {
    const args: unknown = argsArray[at];
    if (op === OPS.save || op === OPS.paintFormXObjectBegin) saved.push(scale);
    if (op === OPS.restore || op === OPS.paintFormXObjectEnd) scale = saved.pop() ?? 1;
    if (op === OPS.transform) scaleBy(args as Matrix);
    if (op === OPS.paintFormXObjectBegin) scaleBy((args as [Matrix?])[0] ?? [1, 0, 0, 1, 0, 0]);
    if (PICTURE_OPS.includes(op)) area += scale;
  });
  const { width, height } = page.getViewport({ scale: 1 });
  return area / (width * height);
}

export async function readPageContent(page: PDFPageProxy): Promise<PdfPageContent> {
  const hasLargePicture = (await measurePictureShare(page)) >= LARGE_PICTURE_SHARE;
  return { lines: await readLines(page), hasLargePicture };
}
