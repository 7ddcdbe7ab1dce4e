import type { Bitmap, Photo } from '../interfaces/pixels';
import { closeDarkGaps, newPlane, type Channels, type Plane } from './planes';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { floor, max, min, sqrt } = Math;

/** About 480 × 360. A fixed area keeps the time fixed, and leaves a long picture some width. */
const SAMPLE_AREA = 172_800;
/** The side of a cell, in pixels of the sample. */
export const CELL = 3;
/** In cells. Print is thinner than twice this, and shadows are wider. */
const STROKE_REACH = 3;
/** Ink below this, in 255ths, is the grain of the paper or the sensor. */
const FAINTEST_INK = 20;
/** Of 255, the variation that is the sensor's. On a dark table it would make a seam look like print. */
const NOISE = 1;

/** What is measured once on the small copy, for every decision to use. */
export interface Survey {
  sample: Bitmap;
  brightness: Plane;
  /** By cell, its colour, and the brightness of its darkest and lightest pixels. */
  colour: Channels;
  darkest: Plane;
  lightest: Plane;
  /** By cell, the colour with dark print taken away. */
  ground: Channels;
  groundBrightness: Plane;
  /** By cell, how much of the ground's light its darkest pixel lacks, in 255ths. */
  ink: Plane;
  /** By cell, how much it looks like print: its contrast in its plainest direction, in 255ths. */
  marks: Plane;
}

export function takeSample(photo: Photo): Promise<Bitmap> {
  const { widthPx, heightPx } = photo;
  const scale = min(1, sqrt(SAMPLE_AREA / widthPx / heightPx));
  const side = (length: number): number =>
    min(length, max(1, floor((length * scale) / CELL)) * CELL);
  return photo.sample([0, 0, widthPx, heightPx], side(widthPx), side(heightPx));
}

/**
 * The lesser axis of the gradients in a cell. Letters vary in every direction, while the paper's
 * edge, a crease or the grain of wood is constant along one.
 */
export function leastVariation(
  { width, height, data }: Plane,
  column: number,
  row: number,
): number {
  const left = min(max(column * CELL, 1), width - CELL - 1);
  const top = min(max(row * CELL, 1), height - CELL - 1);
  let xx = 0;
  let yy = 0;
  let xy = 0;
  for (let first = top * width + left, end = first + CELL * width; first < end; first += width) {
    for (let at = first; at < first + CELL; at++) {
      const across = data[at + 1]! - data[at - 1]!;
      const down = data[at + width]! - data[at - width]!;
      xx += across * across;
      yy += down * down;
      xy += across * down;
    }
  }
  const spread = sqrt((xx - yy) ** 2 + 4 * xy * xy);
  // A slanted line of single pixels varies a little along itself, in step with its contrast.
  return sqrt(max(0, xx + yy - 1.15 * spread) / (2 * CELL * CELL));
}

export function survey(sample: Bitmap, brightness: Plane): Survey {
  const width = floor(sample.width / CELL);
  const height = floor(sample.height / CELL);
  const blank = (): Plane => newPlane(width, height);
  const [red, green, blue, ink, groundBrightness] = [blank(), blank(), blank(), blank(), blank()];
  const [darkest, lightest] = [blank(), blank()];
  const { data: colours, width: stride } = sample;
  const { data: levels } = brightness;
  for (let row = 0, cell = 0; row < height; row++) {
    for (let column = 0; column < width; column++, cell++) {
      const first = (row * stride + column) * CELL;
      let low = 255;
      let high = 0;
      for (let at = first, end = first + CELL * stride; at < end; at += stride) {
        for (let near = at; near < at + CELL; near++) {
          const level = levels[near]!;
          if (level < low) low = level;
          if (level > high) high = level;
        }
      }
      darkest.data[cell] = low;
      lightest.data[cell] = high;
      // The cell's diagonal stands for its colour, at a third of the work.
      const a = first * 4;
      const b = a + (stride + 1) * 4;
      const c = b + (stride + 1) * 4;
      red.data[cell] = (colours[a]! + colours[b]! + colours[c]!) / 3;
      green.data[cell] = (colours[a + 1]! + colours[b + 1]! + colours[c + 1]!) / 3;
      blue.data[cell] = (colours[a + 2]! + colours[b + 2]! + colours[c + 2]!) / 3;
    }
  }
  const withoutPrint = (plane: Plane): Plane => closeDarkGaps(plane, STROKE_REACH);
  const ground: Channels = [withoutPrint(red), withoutPrint(green), withoutPrint(blue)];
  const [{ data: reds }, { data: greens }, { data: blues }] = ground;
  const marks = blank();
  for (let cell = 0; cell < width * height; cell++) {
    const level = (reds[cell]! * 5 + greens[cell]! * 9 + blues[cell]! * 2) >> 4;
    groundBrightness.data[cell] = level;
    // The added 8 keeps the noise of a black background from counting as ink.
    ink.data[cell] = max(0, (255 * (level - darkest.data[cell]!)) / (level + 8));
    if (ink.data[cell]! < FAINTEST_INK) continue;
    const variation = leastVariation(brightness, cell % width, floor(cell / width));
    marks.data[cell] = min(255, (255 * max(0, variation - NOISE)) / (level + 8));
  }
  const colour: Channels = [red, green, blue];
  return { sample, brightness, colour, darkest, lightest, ground, groundBrightness, ink, marks };
}
