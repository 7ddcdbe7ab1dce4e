import type { Lighting } from '../interfaces/pixels';
import type { Paper } from './findPaper';
import { findClusters } from './findWriting';
import { closeDarkGaps, flood, widen, type Plane } from './planes';
import { CELL, leastVariation, type Survey } from './survey';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { abs, floor, max, min } = Math;

/** The least contrast that may be print and not a crease: levels of 255, and a share of its light. */
const LEAST_LEVELS = 5;
const LEAST_CONTRAST = 0.14;
/** Of its contrast, how much print varies in its plainest direction. A line varies less. */
const LEAST_VARIATION = 0.09;
/** What a place must keep of its contrast: in the photo, and as raised with no limit of white. */
const KEPT_SHARE = 0.65;
const UNCLIPPED_SHARE = 0.5;
/** Of 255, a contrast that is legible whatever the photo had. */
const AMPLE_LEVELS = 70;
/** How far the ground under faded print is followed from its tone, and from cell to cell. */
const GROUND_SHARE = 0.3;
const EVEN_SHARE = 0.1;
/** In cells, how far that goes on the paper, so that a glint does not leave all of it unlit. */
const PAPER_REACH = 4;
/** Ground with less of the paper's light is a band, though it was taken for paper. */
const PAPER_SHARE = 0.6;

/** Whether a pixel is this much lighter than both sides of it, as the edge of a shadow is not. */
function isPeak({ width, data }: Plane, at: number, contrast: number): boolean {
  const falls = (step: number): boolean =>
    data[at]! - min(data[at + step]!, data[at + 2 * step]!, data[at + 3 * step]!) >= contrast;
  return (falls(1) && falls(-1)) || (falls(width) && falls(-width));
}

/** By cell, 1 where the lighting takes the contrast from something like print. */
function findFaded(found: Survey, { paper, black, white }: Lighting): Uint8Array {
  const { width: stride, data: colours } = found.sample;
  const { data: levels } = found.brightness;
  const [{ width, data: lows }, { data: highs }] = [found.darkest, found.lightest];
  const { data: divisors } = paper;
  const light = (pixel: number, cell: number): number =>
    5 * min(white, max(black, colours[pixel]! / divisors[cell]!)) +
    9 * min(white, max(black, colours[pixel + 1]! / divisors[cell + 1]!)) +
    2 * min(white, max(black, colours[pixel + 2]! / divisors[cell + 2]!));

  return findClusters(found.darkest, (cell) => {
    const contrast = highs[cell]! - lows[cell]!;
    if (contrast < LEAST_LEVELS + LEAST_CONTRAST * highs[cell]!) return false;
    const row = floor(cell / width);
    const first = (row * stride + (cell % width)) * CELL;
    let low = first;
    let high = first;
    for (let start = first; start < first + CELL * stride; start += stride) {
      for (let at = start; at < start + CELL; at++) {
        if (levels[at] === lows[cell]) low = at;
        else if (levels[at] === highs[cell]) high = at;
      }
    }
    const left = (16 * (light(4 * high, 4 * cell) - light(4 * low, 4 * cell))) / (white - black);
    const gain = 255 / divisors[4 * cell + 1]! / (white - black);
    return (
      left < min(AMPLE_LEVELS, contrast * max(KEPT_SHARE, UNCLIPPED_SHARE * gain)) &&
      isPeak(found.brightness, high, 0.6 * contrast) &&
      leastVariation(found.brightness, cell % width, row) >= LEAST_VARIATION * contrast
    );
  });
}

/**
 * Tries the lighting on the small copy. By cell, 1 where it must not be used: on any print that it
 * would fade, whatever was taken for paper, and on the ground under that print.
 */
export function checkLighting(
  found: Survey,
  lighting: Lighting,
  { mask, level }: Paper,
): Uint8Array {
  const { width, height, data: lows } = found.darkest;
  const unlit = { width, height, data: findFaded(found, lighting) };
  const faded: number[] = [];
  for (let at = unlit.data.indexOf(1); at >= 0; at = unlit.data.indexOf(1, at + 1)) faded.push(at);
  if (faded.length === 0) return unlit.data;
  // A patch would show as a blotch, so the ground is followed to its edge.
  const tones = lows.slice();
  const steps = new Uint8Array(lows.length);
  flood(unlit, [...faded], (at, from) => {
    const isSame =
      abs(lows[at]! - lows[from]!) <= LEAST_LEVELS + EVEN_SHARE * lows[from]! &&
      abs(lows[at]! - tones[from]!) <= LEAST_LEVELS + GROUND_SHARE * tones[from]!;
    if (unlit.data[at] || !isSame || steps[from] === PAPER_REACH) return false;
    tones[at] = tones[from]!;
    steps[at] = steps[from]! + (lows[at]! > PAPER_SHARE * level ? mask.data[at]! : 0);
    return Boolean((unlit.data[at] = 1));
  });
  for (const at of widen(unlit, faded, 2)) unlit.data[at] = 1;
  return closeDarkGaps(unlit, PAPER_REACH).data;
}
