import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { fontFor } from './fonts';

type Pdf = PDFKit.PDFDocument;

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter();
/** Direction marks and variation selectors have no shape. Joiners stay, since they change shapes. */
const NOT_DRAWN = /[\p{Bidi_Control}\p{Variation_Selector}]/gu;
/** fontkit reverses any text that has one of these scripts, its digits included. */
const REVERSED_BY_FONTKIT =
  /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}\p{Script=Nko}]/u;
/** Most lines are this, which is one run and need not be taken apart. */
const PRINTABLE_ASCII = /^[ -~]+$/;
const ON_BASELINE = { lineBreak: false, baseline: 'alphabetic' } as const;

/** Text in one font and one direction. */
interface Run {
  font: Font;
  text: string;
  /** Odd is right to left. */
  level: number;
  /** Where it starts in the line. */
  index: number;
}

export function splitGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

function inShapingOrder({ text, level }: Run): string {
  const isRightToLeft = level % 2 === 1;
  if (!isRightToLeft && !REVERSED_BY_FONTKIT.test(text)) return text;
  const letters = splitGraphemes(text).map(
    (letter) => (isRightToLeft && bidi.getMirroredCharacter(letter)) || letter,
  );
  return (isRightToLeft === REVERSED_BY_FONTKIT.test(text) ? letters : letters.reverse()).join('');
}

/** From left to right. */
function splitIntoRuns(line: string): Run[] {
  if (PRINTABLE_ASCII.test(line))
    return [{ font: fontFor(' ') as Font, text: line, level: 0, index: 0 }];
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const runs: Run[] = [];
  for (const { segment, index } of segmenter.segment(line)) {
    const drawn = segment.replace(NOT_DRAWN, '');
    if (!drawn) continue;
    const found = fontFor(drawn);
    const [font, text] = found ? [found, drawn] : [fontFor('\uFFFD') as Font, '\uFFFD'];
    const level = embedding.levels[index] ?? 0;
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.text += text;
    else runs.push({ font, text, level, index });
  }
  const places = new Map(bidi.getReorderedIndices(line, embedding).map((index, at) => [index, at]));
  const getPosition = ({ index }: Run): number => places.get(index) ?? 0;
  return runs
    .map((run) => ({ ...run, text: inShapingOrder(run) }))
    .sort((a, b) => getPosition(a) - getPosition(b));
}

/** pdfkit shapes word by word, from a cache, unless it is given features. That would misorder words. */
function optionsFor(text: string): PDFKit.Mixins.TextOptions {
  return REVERSED_BY_FONTKIT.test(text) ? { ...ON_BASELINE, features: [] } : ON_BASELINE;
}

function widthOfRun(pdf: Pdf, { font, text }: Run, size: number): number {
  // pdfkit takes an opened font, which its typings lack.
  return pdf.font(font as unknown as Buffer, size).widthOfString(text, optionsFor(text));
}

export function widthOfLine(pdf: Pdf, line: string, size: number): number {
  return splitIntoRuns(line).reduce((sum, run) => sum + widthOfRun(pdf, run, size), 0);
}

/** Draws one line in any mix of scripts and directions. `width` stretches it to fit. */
export function drawLine(
  pdf: Pdf,
  line: string,
  place: { x: number; baseline: number; size: number; width?: number },
): void {
  const { baseline, size } = place;
  const runs = splitIntoRuns(line);
  const natural = runs.reduce((sum, run) => sum + widthOfRun(pdf, run, size), 0);
  if (natural === 0) return;
  pdf.save().transform((place.width ?? natural) / natural, 0, 0, 1, place.x, baseline);
  let x = 0;
  for (const run of runs) {
    const width = widthOfRun(pdf, run, size);
    pdf.text(run.text, x, 0, optionsFor(run.text));
    x += width;
  }
  pdf.restore();
}
