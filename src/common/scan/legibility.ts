import { countValues, percentile, type Plane } from './planes';

export type Flaw = 'blurred' | 'shaken' | 'dark';

/** A picture whose brightest hundredth is below this, of 255, holds little but noise. */
const DARKEST = 28;
/** Readable photos measured 0.22 and more, and spoilt ones 0.19 and less. */
const LEAST_CRISPNESS = 0.19;
/** Shaking leaves the edges along its path sharp, so one direction is this much weaker. */
const SHAKEN_SHARE = 0.55;
/** Of a scene's contrast, how much its sharpest edges cross in two pixels of the small copy. */
const HOPELESS_SHARE = 0.11;
/** With less contrast a scene is a plain wall or the sky, which has no edges to judge. */
const LEAST_SCENE_CONTRAST = 40;

/** For each of four directions, the change over two pixels that `share` of places stay within. */
function steepness({ width, data }: Plane, share: number, step: number): number[] {
  return [1, width, width + 1, width - 1].map((offset, direction) => {
    const counts = new Uint32Array(256);
    for (let first = width; first < data.length - width; first += width * step) {
      for (let at = first + 1, end = first + width - 1; at < end; at++) {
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
  const counts = countValues(patch.data);
  const darkest = percentile(counts, 0.02);
  const light = Math.max(percentile(counts, 0.9), 1);
  const edges = steepness(patch, 0.98, 1);
  const contrast = light - darkest + 4;
  return {
    crispness: Math.min(...edges) / Math.sqrt(light * contrast),
    evenness: Math.min(...edges) / Math.max(...edges, 1),
  };
}

export function isDark(brightness: Plane): boolean {
  return percentile(countValues(brightness.data, 7), 0.99) < DARKEST;
}

/** One tone throughout, as only a drawn picture has. It has no focus to judge. */
export function isOneTone(brightness: Plane): boolean {
  const counts = countValues(brightness.data, 7);
  return percentile(counts, 0.9999) - percentile(counts, 0.0001) <= 2;
}

/** Goes by the second best patch, since one may show a sharp thing that is no print. */
export function flawOfPrint(patches: Plane[]): Flaw | null {
  const [best, second = best] = patches.map(judgePatch).sort((a, b) => b.crispness - a.crispness);
  if (!second || second.crispness >= LEAST_CRISPNESS) return null;
  return second.evenness < SHAKEN_SHARE ? 'shaken' : 'blurred';
}

/** A job photo is questioned only if nothing in it is even roughly in focus. */
export function flawOfScene(brightness: Plane): Flaw | null {
  const counts = countValues(brightness.data, 7);
  const contrast = percentile(counts, 0.99) - percentile(counts, 0.01);
  const sharpest = Math.max(...steepness(brightness, 0.999, 3));
  return contrast >= LEAST_SCENE_CONTRAST && sharpest < HOPELESS_SHARE * contrast
    ? 'blurred'
    : null;
}
