import { clamp } from '../../utils/statistics';

/** In pixels. The paper's shade is measured at this spacing, to follow a shadow along the line. */
const SHADE_STEP = 48;
/** The share of a line's pixels that are as dark as its ink, or as light on a dark band. */
const INK_SHARE = 0.01;
/** In grey levels. Stretching less contrast than this would make print of the paper's grain. */
const LEAST_CONTRAST = 32;
/** Whatever is this near the paper's shade, as a share of the ink's contrast, is paper. */
const GRAIN = 0.08;
/** Darkens faint strokes, which cutting off the grain would thin. */
const GAMMA = 1.5;

const findQuantile = (sorted: Float32Array, share: number): number =>
  sorted[Math.floor(share * (sorted.length - 1))]!;

/** The paper's shade at each column: the median around it, since print covers less than half. */
function measurePaper(grey: Float32Array, width: number): number[] {
  const shades = Array.from({ length: Math.ceil(width / SHADE_STEP) + 1 }, (_, step) => {
    const [from, to] = [(step - 1.5) * SHADE_STEP, (step + 1.5) * SHADE_STEP];
    const around = new Uint8Array(grey.length);
    let count = 0;
    for (let row = 0; row < grey.length; row += width) {
      const part = grey.subarray(row + Math.max(0, from), row + Math.min(width, to));
      around.set(part, count);
      count += part.length;
    }
    return around.subarray(0, count).sort()[count >> 1]!;
  });
  return Array.from({ length: width }, (_, x) => {
    const [step, past] = [Math.floor(x / SHADE_STEP), (x % SHADE_STEP) / SHADE_STEP];
    return shades[step]! * (1 - past) + shades[step + 1]! * past;
  });
}

/**
 * A line's RGB pixels as black print on pure white, from -1 to 1. On grey or grainy paper the
 * recognizer reads as it learned to read street signs, and drops spaces and letters.
 */
export function whitenPaper(rgb: Uint8Array, width: number): Float32Array {
  const grey = new Float32Array(rgb.length / 3).map(
    (_, at) => (rgb[3 * at]! + rgb[3 * at + 1]! + rgb[3 * at + 2]!) / 3,
  );
  const paper = measurePaper(grey, width);
  const offPaper = grey.map((shade, at) => shade - paper[at % width]!);
  const sorted = offPaper.slice().sort();
  const darkest = Math.min(findQuantile(sorted, INK_SHARE), -LEAST_CONTRAST);
  const lightest = findQuantile(sorted, 1 - INK_SHARE);
  const ink = lightest > -darkest ? lightest : darkest;
  return offPaper.map((off) => 2 * clamp((1 - off / ink) / (1 - GRAIN), 0, 1) ** GAMMA - 1);
}
