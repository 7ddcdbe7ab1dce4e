import sharp from 'sharp';
import type { PageText } from '../../src/common/api/protocol';

const FONT_SIZE = 24;
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
const ROW_HEIGHT = 36;
const MARGIN = 40;

/** A till's print, with the words that a phone would read on it. A bar parts a row's two ends. */
export async function printPaper(rows: string[]): Promise<{ jpeg: Buffer; text: PageText }> {
  const [width, height] = [560, rows.length * ROW_HEIGHT + 2 * MARGIN];
  const lines = rows.flatMap((row, at) =>
    row.split('|').map((text, side, { length: parts }) => {
      const length = text.length * CHARACTER_WIDTH;
      const left = parts === 1 ? (width - length) / 2 : side ? width - MARGIN - length : MARGIN;
      return { text, left, length, top: MARGIN + at * ROW_HEIGHT };
    }),
  );
  const print = lines.map(
    ({ text, left, top }) => `<text x="${left}" y="${top + 0.8 * FONT_SIZE}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#fbfaf6"/>
    <g font-family="monospace" font-size="${FONT_SIZE}" fill="#222">${print.join('')}</g></svg>`;
  return {
    jpeg: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
    text: {
      lines: lines.map(({ text, left, top, length }) => ({
        text,
        box: [left / width, top / height, length / width, FONT_SIZE / height],
      })),
    },
  };
}
