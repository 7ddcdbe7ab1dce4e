import { UNNAMED_GLYPH, type PdfPageContent } from '../interfaces/pdfs';
import type { RecognizedPage } from '../interfaces/recognizedText';

/** A scanner app's watermark or a fax header is shorter than this, and is not the page's text. */
const LEAST_CHARACTERS = 80;
/** They are two thirds of a text's letters, and a third where a font's table is shifted. */
const COMMON_LETTERS = /[etaoinsr]/gi;
const LEAST_COMMON_SHARE = 0.45;
/** So many characters on each side of an unnamed glyph find its place in the picture's reading. */
const CONTEXT = 3;
/** A glyph stands for at most this many characters, as the ligature ffi does. */
const LONGEST_LIGATURE = 3;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** Whether a page's text can stand for the page while its picture is unread. */
export function isReadableAlone({ lines, hasLargePicture }: PdfPageContent): boolean {
  const text = lines.map((line) => line.text).join('');
  return (
    !hasLargePicture &&
    count(text, /[a-z\d]/gi) >= Math.max(LEAST_CHARACTERS, text.length / 3) &&
    count(text, COMMON_LETTERS) >= LEAST_COMMON_SHARE * count(text, /[a-z]/gi)
  );
}

export function hasUnnamedGlyphs({ lines }: RecognizedPage): boolean {
  return lines.some(({ text }) => text.includes(UNNAMED_GLYPH));
}

/** What the picture shows between the same neighbours, if it has them. `shown` has no spaces. */
function findShown(before: string, after: string, shown: string): string | undefined {
  const [left, right] = [before.slice(-CONTEXT), after.slice(0, CONTEXT)];
  for (let length = 0; length <= LONGEST_LIGATURE; length++) {
    for (let at = 0, end = length; end <= shown.length; at++, end++) {
      const follows = left ? shown.endsWith(left, at) : at === 0;
      const precedes = right ? shown.startsWith(right, end) : end === shown.length;
      if (follows && precedes) return shown.slice(at, end) || ' ';
    }
  }
  return undefined;
}

/**
 * Names each unnamed glyph by what the picture shows there. Failing that, one between capitals or
 * digits is a hyphen, of which fonts such as Inter have an unnamed form for that place.
 */
export function nameGlyphs(text: string, shown = ''): string {
  const squeeze = (words: string): string => words.normalize('NFKC').replace(/\s/g, '');
  const named = text.split(UNNAMED_GLYPH).reduce((before, after) => {
    const guess = /^[A-Z\d]{2}$/.test(before.slice(-1) + after.slice(0, 1)) ? '-' : ' ';
    return before + (findShown(squeeze(before), squeeze(after), squeeze(shown)) ?? guess) + after;
  });
  return named.trim();
}

/** A page's text as it is read without its picture. */
export function takeLayerAlone({ lines }: RecognizedPage): RecognizedPage {
  const named = lines.map((line) => ({ ...line, text: nameGlyphs(line.text) }));
  return { lines: named.filter(({ text }) => text) };
}
