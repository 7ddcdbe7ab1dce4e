import type { Bitmap, Render } from '../../interfaces/pixels';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { ceil, floor, imul, max, min, round } = Math;

/** The perspective and the light change slowly, so they are worked out once for this many pixels. */
const SPAN = 16;
/** Places in the photo are whole numbers of this many parts of a pixel. */
const PARTS = 1 << 14;
const OPAQUE = 0xff000000 | 0;

/** The size of the whole photo, and the place in it of the part that is given. */
interface WholePhoto {
  width: number;
  height: number;
  left: number;
  top: number;
}

function toByte(level: number): number {
  return level > 255 ? 255 : level < 0 ? 0 : level;
}

function asInt32({ data, width, height }: Bitmap): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}

/** Mixes two pixels, taking `share` 256ths of the second. Red and blue share one multiplication. */
function mix(first: number, second: number, share: number): number {
  const rest = 256 - share;
  const outer = imul(first & 0xff00ff, rest) + imul(second & 0xff00ff, share) + 0x800080;
  const green = (first & 0xff00) * rest + (second & 0xff00) * share + 0x8000;
  return ((outer >>> 8) & 0xff00ff) | ((green >>> 8) & 0xff00);
}

/** The colour at a place given in `PARTS` from the first pixel's centre, held to the picture. */
function readBilinear(
  words: Int32Array,
  width: number,
  height: number,
  x: number,
  y: number,
): number {
  const column = x < 0 ? 0 : x >> 14;
  const row = y < 0 ? 0 : y >> 14;
  const right = x < 0 || column >= width - 1 ? 0 : 1;
  const below = y < 0 || row >= height - 1 ? 0 : width;
  const at = (row < height ? row : height - 1) * width + (column < width ? column : width - 1);
  const across = (x >> 6) & 255;
  const upper = mix(words[at]!, words[at + right]!, across);
  const lower = mix(words[at + below]!, words[at + below + right]!, across);
  return mix(upper, lower, (y >> 6) & 255);
}

/** Returns a function that writes x, y and three gains for a place on the page into `into`. */
function createPlaceFinder(
  whole: WholePhoto,
  { toPhoto, lighting }: Render,
): (u: number, v: number, into: Int32Array) => void {
  const [a = 1, b = 0, c = 0, d = 0, e = 1, f = 0, g = 0, h = 0, i = 1] = toPhoto;
  const paper = lighting?.paper ?? { width: 1, height: 1, data: new Uint8Array(4).fill(255) };
  const light = asInt32(paper);
  const gain = (255 * PARTS) / (lighting ? lighting.white - lighting.black : 1);
  const inParts = (share: number, side: number): number => round((share * side - 0.5) * PARTS) | 0;
  return (u, v, into) => {
    const w = g * u + h * v + i;
    const x = (a * u + b * v + c) / w;
    const y = (d * u + e * v + f) / w;
    const { width, height } = paper;
    const colour = readBilinear(light, width, height, inParts(x, width), inParts(y, height));
    into[0] = inParts(x, whole.width) - whole.left * PARTS;
    into[1] = inParts(y, whole.height) - whole.top * PARTS;
    into[2] = gain / (colour & 255);
    into[3] = gain / ((colour >> 8) & 255);
    into[4] = gain / (colour >> 16);
  };
}

/** Draws `count` pixels from `first`, stepping evenly between two results of a place finder. */
function drawSpan(
  page: Int32Array,
  first: number,
  count: number,
  words: Int32Array,
  { width, height }: Bitmap,
  from: Int32Array,
  to: Int32Array,
  offset: number,
): void {
  // Whole numbers in plain variables: this loop runs for every pixel of the page.
  let x = from[0]!;
  let y = from[1]!;
  let redGain = from[2]!;
  let greenGain = from[3]!;
  let blueGain = from[4]!;
  const xStep = ((to[0]! - x) / SPAN) | 0;
  const yStep = ((to[1]! - y) / SPAN) | 0;
  const redStep = ((to[2]! - redGain) / SPAN) | 0;
  const greenStep = ((to[3]! - greenGain) / SPAN) | 0;
  const blueStep = ((to[4]! - blueGain) / SPAN) | 0;
  const least = -PARTS >> 1;
  const mostX = width * PARTS + least;
  const mostY = height * PARTS + least;
  for (let at = first, end = first + count; at < end; at++) {
    if (x >= least && x <= mostX && y >= least && y <= mostY) {
      const colour = readBilinear(words, width, height, x, y);
      const red = toByte((imul(colour & 255, redGain) >> 14) - offset);
      const green = toByte((imul((colour >> 8) & 255, greenGain) >> 14) - offset);
      const blue = toByte((imul(colour >> 16, blueGain) >> 14) - offset);
      page[at] = OPAQUE | (blue << 16) | (green << 8) | red;
    }
    x += xStep;
    y += yStep;
    redGain += redStep;
    greenGain += greenStep;
    blueGain += blueStep;
  }
}

function paintBoxes(page: Int32Array, { widthPx, heightPx, blackBoxes }: Render): void {
  for (const [left, top, width, height] of blackBoxes) {
    const first = max(0, floor(left * widthPx));
    const end = max(0, min(widthPx, ceil((left + width) * widthPx)));
    const bottom = min(heightPx, ceil((top + height) * heightPx));
    for (let row = max(0, floor(top * heightPx)); row < bottom; row++) {
      page.fill(OPAQUE, row * widthPx + first, row * widthPx + end);
    }
  }
}

/** What the shader does, without a graphics processor. `photo` is already shrunk by `photoScale`. */
export function renderPixels(
  photo: Bitmap,
  render: Render,
  whole: WholePhoto = { width: photo.width, height: photo.height, left: 0, top: 0 },
): Uint8ClampedArray<ArrayBuffer> {
  const { widthPx, heightPx, lighting } = render;
  const page = new Int32Array(widthPx * heightPx).fill(-1);
  const offset = lighting ? round((255 * lighting.black) / (lighting.white - lighting.black)) : 0;
  const find = createPlaceFinder(whole, render);
  const words = asInt32(photo);
  const [from, to] = [new Int32Array(5), new Int32Array(5)];
  for (let row = 0; row < heightPx; row++) {
    const v = (row + 0.5) / heightPx;
    find(0.5 / widthPx, v, to);
    for (let column = 0; column < widthPx; column += SPAN) {
      for (let at = 0; at < 5; at++) from[at] = to[at]!;
      find((column + SPAN + 0.5) / widthPx, v, to);
      const count = min(SPAN, widthPx - column);
      drawSpan(page, row * widthPx + column, count, words, photo, from, to, offset);
    }
  }
  paintBoxes(page, render);
  return new Uint8ClampedArray(page.buffer);
}
