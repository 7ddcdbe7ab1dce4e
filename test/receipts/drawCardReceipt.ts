import sharp from 'sharp';

type Place = readonly [left: number, top: number, width: number, height: number];

const [WIDTH, HEIGHT] = [600, 720];
const [LEFT, CELL, PITCH] = [48, 19, 36];
const ROWS = [
  'BIRCH LANE SUPPLY',
  '',
  '01/04/2027 10:42 AM',
  '',
  'PIPE CLAMP 10FT      18.00',
  'SUBTOTAL             18.00',
  'SALES TAX             1.25',
  '',
  'TOTAL                19.25',
  'VISA 5105 1051 0510 5100',
  'EXP 12/28',
];
const baseline = (row: number) => 90 + row * PITCH;

const place = (row: number, column: number, length: number): Place => [
  (LEFT + column * CELL) / WIDTH,
  (baseline(row) - 22) / HEIGHT,
  (length * CELL) / WIDTH,
  22 / HEIGHT,
];

/** Where some of its print is, as fractions of the picture. */
export const PLACES = {
  vendor: place(0, 0, 17),
  total: place(8, 21, 5),
  label: place(9, 0, 4),
  number: place(9, 5, 19),
};

/** A flat scan of a till's large, tight print, with a card number right under the total. */
export function drawCardReceipt(): Promise<Buffer> {
  const print = ROWS.flatMap((text, row) =>
    Array.from(
      text,
      (letter, at) => `<text x="${LEFT + (at + 0.5) * CELL}" y="${baseline(row)}">${letter}</text>`,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#fbfaf6"/>
    <g font-family="DejaVu Sans Mono, Liberation Mono, monospace" font-size="30" text-anchor="middle">${print.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** The share of a place that is dark. */
export async function measureInk(picture: Buffer | string, [x, y, across, down]: Place) {
  const { width, height } = await sharp(picture).metadata();
  const [left, top] = [Math.round(x * width), Math.round(y * height)];
  const part = { left, top, width: Math.round(across * width), height: Math.round(down * height) };
  const levels = await sharp(picture).extract(part).greyscale().raw().toBuffer();
  return levels.filter((level) => level < 100).length / levels.length;
}
