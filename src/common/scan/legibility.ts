import type { Bitmap } from '../interfaces/pixels';
import { measureTones } from './patches';
import { countValues, percentile, type Plane } from './planes';

export type Flaw = 'blurred' | 'shaken' | 'dark';

/** A picture whose brightest parts are below this, of 255, holds little but noise. */
const DARKEST = 32;
/** Midway between the crispness of readable photos and that of blurred or shaken copies of them. */
const LEAST_CRISPNESS = 0.19;
/** Faded print is judged against its own contrast alone, and that measure counts for this much. */
const FADED_WEIGHT = 0.66;
/** Of 255, what a sensor adds to any contrast. */
const NOISE = 4;
/** Shaking leaves the edges along its path sharp, so one direction is this much weaker. */
const SHAKEN_SHARE = 0.55;
/** In pixels of the small copy, half of a span that even a blurred edge fits in. */
const EDGE_REACH = 6;
/** Of an edge's whole rise, how much a scene's sharpest edges make in two pixels, if hopeless. */
const HOPELESS_SHARE = 0.42;
/** With less of a rise, a scene is a plain wall or the sky, which has no edges to judge. */
const LEAST_RISE = 24;

/**
 * For each of four directions, the change between the pixels `reach` before and after a place that
 * `share` of places stay within. Every `step`th row is looked at.
 */
function measureSteepness(
  { width, data }: Plane,
  share: number,
  step: number,
  reach: number,
): number[] {
  return [1, width, width + 1, width - 1].map((neighbour, direction) => {
    const counts = new Uint32Array(256);
    const offset = neighbour * reach;
    for (let row = width * reach; row < data.length - width * reach; row += width * step) {
      for (let at = row + reach, end = row + width - reach; at < end; at++) {
        const change = data[at + offset]! - data[at - offset]!;
        counts[change < 0 ? -change : change]!++;
      }
    }
    return percentile(counts, share) / (direction < 2 ? 1 : Math.SQRT2);
  });
}

/**
 * Print has steep edges in every direction. Blur both widens them and pales the strokes, so they
 * are measured against the paper's light and the ink's contrast alike: faded print that is sharp
 * passes, and so does black print that is a little soft.
 */
function judgePatch(patch: Plane): { crispness: number; evenness: number } {
  const { darkest, light } = measureTones(patch);
  const edges = measureSteepness(patch, 0.98, 1, 1);
  const weakest = Math.min(...edges);
  const contrast = light - darkest + NOISE;
  return {
    crispness: Math.max(
      weakest / Math.sqrt(light * contrast),
      (FADED_WEIGHT * (weakest - NOISE / 2)) / contrast,
    ),
    evenness: weakest / Math.max(...edges, 1),
  };
}

/** Goes by each pixel's strongest channel, since a deep blue tarpaulin is not darkness. */
export function isDark({ data }: Bitmap): boolean {
  const counts = new Uint32Array(256);
  for (let at = 0; at < data.length; at += 4 * 17) {
    counts[Math.max(data[at]!, data[at + 1]!, data[at + 2]!)]!++;
  }
  return percentile(counts, 0.995) < DARKEST;
}

/** One tone throughout, as only a drawn picture has. It has no focus to judge. */
export function isOneTone(brightness: Plane): boolean {
  const counts = countValues(brightness.data, 7);
  return percentile(counts, 0.9999) - percentile(counts, 0.0001) <= 2;
}

/** Goes by the second best patch that is not blank, since one may show a sharp edge and no print. */
export function flawOfPrint(patches: Plane[]): Flaw | null {
  const marked = patches.filter((patch) => {
    const { light, darkest } = measureTones(patch);
    return light - darkest > 2 * NOISE;
  });
  const judged = (marked.length > 0 ? marked : patches).map(judgePatch);
  const [best, second = best] = judged.sort((a, b) => b.crispness - a.crispness);
  if (!second || second.crispness >= LEAST_CRISPNESS) return null;
  return second.evenness < SHAKEN_SHARE ? 'shaken' : 'blurred';
}

/** A job photo is questioned only if nothing in it is even roughly in focus. */
export function flawOfScene(brightness: Plane): Flaw | null {
  const sharpest = Math.max(...measureSteepness(brightness, 0.999, 3, 1));
  const rise = Math.max(...measureSteepness(brightness, 0.999, 3, EDGE_REACH));
  return rise >= LEAST_RISE && sharpest < HOPELESS_SHARE * rise ? 'blurred' : null;
}
