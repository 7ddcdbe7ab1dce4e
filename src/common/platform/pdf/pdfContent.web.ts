import {
  OPS,
  Util,
  type PageViewport,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFOperatorList, TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';
import { UNNAMED_GLYPH, type PdfPageContent } from '../../interfaces/pdfs';
import type { QuarterTurns } from '../../interfaces/platform';
import type { RecognizedLine, RecognizedPage } from '../../interfaces/recognizedText';
import { joinPieces } from './joinPieces.web';

/** A logo covers less of a page than this, and a pasted receipt more. */
const LARGE_PICTURE_SHARE = 0.1;
/** In font sizes. A box includes descenders, as those from recognition do. */
const ASCENT = 0.92;
const LINE_HEIGHT = 1.16;
const PICTURE_OPS = [
  OPS.paintImageXObject,
  OPS.paintImageXObjectRepeat,
  OPS.paintInlineImageXObject,
  OPS.paintInlineImageXObjectGroup,
  OPS.paintImageMaskXObject,
  OPS.paintImageMaskXObjectGroup,
  OPS.paintImageMaskXObjectRepeat,
];
/** A rounded box is drawn with fewer numbers than this, and most letters' outlines with more. */
const INTRICATE_PATH = 56;
/** What a font gives for a glyph that has no character: a control code, or a private one. */
const NO_CHARACTER = /[\p{Cc}\p{Co}]/gu;

type Matrix = [number, number, number, number, number, number];

interface Annotation {
  subtype: string;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  /** The lines that it shows, where the viewer finds them in its appearance. */
  textContent?: string[];
  contentsObj?: { str: string };
  hidden?: boolean;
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

/** What was filled into a form field, or typed on the page. A sticky note's text is not shown. */
function listTypedLines(annotation: Annotation): string[] {
  const { subtype, fieldType = '', fieldValue, textContent, contentsObj, hidden } = annotation;
  const isField = ['Tx', 'Ch'].includes(fieldType);
  if (hidden || !(isField || subtype === 'FreeText')) return [];
  const typed = textContent ?? [(isField ? fieldValue : contentsObj?.str) ?? []].flat();
  return typed.flatMap((text) => text.split(/[\r\n]+/)).filter((text) => text.trim());
}

function placeTypedLines(annotation: Annotation, viewport: PageViewport): RecognizedLine[] {
  const corners = viewport.convertToViewportRectangle(annotation.rect) as number[];
  const [left = 0, top = 0, right = 0, bottom = 0] = Util.normalizeRect(corners) as number[];
  const typed = listTypedLines(annotation);
  const height = (bottom - top) / typed.length;
  return typed.map((text, row) => ({
    text,
    box: [left, top + row * height, right - left, height],
  }));
}

async function readTextLayer(page: PDFPageProxy): Promise<Required<RecognizedPage>> {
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
    const text = str.replace(NO_CHARACTER, UNNAMED_GLYPH);
    return { text, box: [left, baseline - ASCENT * size, width, LINE_HEIGHT * size] };
  });
  const annotations = (await page.getAnnotations()) as Annotation[];
  return {
    lines: [...joinPieces(printed), ...annotations.flatMap((it) => placeTypedLines(it, viewport))],
    width: viewport.width,
    height: viewport.height,
    turns: (((rotation - page.rotate + 360) / 90) % 4) as QuarterTurns,
  };
}

/** A picture fills the unit square, so its area is the scale in force when it is drawn. */
function measurePictureArea({ fnArray, argsArray }: PDFOperatorList): number {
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
  return area;
}

function hasArtwork({ fnArray, argsArray }: PDFOperatorList): boolean {
  return fnArray.some((op, at) => {
    if (op !== OPS.constructPath) return PICTURE_OPS.includes(op);
    const [, [path]] = argsArray[at] as [number, [Float32Array | null]];
    return (path?.length ?? 0) > INTRICATE_PATH;
  });
}

export async function readPageContent(page: PDFPageProxy): Promise<PdfPageContent> {
  const drawing = await page.getOperatorList();
  const layer = await readTextLayer(page);
  const pictureShare = measurePictureArea(drawing) / (layer.width * layer.height);
  return {
    ...layer,
    hasArtwork: hasArtwork(drawing),
    hasLargePicture: pictureShare >= LARGE_PICTURE_SHARE,
  };
}

/** A dynamic form keeps its content and fields apart, and has one page that says so. */
export async function isPlaceholder(pdf: PDFDocumentProxy): Promise<boolean> {
  const info = (await pdf.getMetadata()).info as Record<string, unknown>;
  return Boolean(info.IsXFAPresent) && !info.IsAcroFormPresent && pdf.numPages === 1;
}
