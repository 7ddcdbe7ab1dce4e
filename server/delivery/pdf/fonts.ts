import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

/** In order of preference. Unifont is coarse, but has Chinese, Japanese, Korean and most else. */
const FONT_FILES = [
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff',
  '@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff',
  '@fontsource/noto-sans-thai/files/noto-sans-thai-thai-400-normal.woff',
  // The woff2 file of this font gives blank glyphs in a PDF.
  '@fontsource/unifont/files/unifont-latin-400-normal.woff',
];

const opened = new Map<string, Font>();

function loadFont(file: string): Font {
  const font = opened.get(file) ?? (create(readFileSync(require.resolve(file))) as Font);
  opened.set(file, font);
  return font;
}

/** The first font that can draw a letter with its marks. Each is opened when first needed. */
export function fontFor(grapheme: string): Font | undefined {
  const codePoints = Array.from(grapheme, (character) => character.codePointAt(0) ?? 0);
  const file = FONT_FILES.find((name) =>
    codePoints.every((codePoint) => loadFont(name).hasGlyphForCodePoint(codePoint)),
  );
  return file === undefined ? undefined : loadFont(file);
}
