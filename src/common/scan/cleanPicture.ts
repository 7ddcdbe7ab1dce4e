import { countValues, percentile, type Plane } from './planes';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { abs, max, min } = Math;

/** The share of the picture that has one brightness, as no lamp or sensor gives it. */
const LEAST_FLAT = 0.5;
/** Dense print leaves less of it, and is known by margins that have that tone throughout. */
const LEAST_FLAT_IF_DENSE = 0.2;
const LEAST_WHITE = 225;
const MOST_BLACK = 50;
/** Light print on a dark screen leaves no more than this share bright. Paper on black does. */
const MOST_SOLID = 0.03;

/**
 * Whether this is a screenshot or a flatbed scan: one exact tone fills most of it, out to its
 * sides. An overexposed sheet on a table has the tone, but not at the sides.
 */
export function isCleanPicture({ width, height, data }: Plane): boolean {
  const counts = countValues(data, 5);
  const tone = counts.indexOf(max(...counts));
  const isTone = (at: number): boolean => abs(data[at]! - tone) <= 1;
  const flat = (counts[tone - 1] ?? 0) + counts[tone]! + (counts[tone + 1] ?? 0);
  const flatShare = (5 * flat) / data.length;
  if (tone >= LEAST_WHITE) {
    let sides = 0;
    for (let first = 0; first < data.length; first += width) {
      // The margin of an app's screen has a tone of its own, a little off its cards'.
      const isMargin = (at: number): boolean =>
        isTone(at) || (data[at]! >= LEAST_WHITE && data[at] === data[at - width]);
      sides += Number(isMargin(first)) + Number(isMargin(first + width - 1));
    }
    return (
      flatShare >= (sides > 1.9 * height ? LEAST_FLAT_IF_DENSE : LEAST_FLAT) && sides > 1.2 * height
    );
  }
  if (flatShare < LEAST_FLAT || tone > MOST_BLACK) return false;
  const brightest = percentile(counts, 0.99);
  let solid = 0;
  for (let at = 0; at < data.length - 3 * width - 3; at += 5) {
    const least = min(data[at]!, data[at + 3]!, data[at + 3 * width]!, data[at + 3 * width + 3]!);
    if (least > (tone + brightest) / 2) solid += 5;
  }
  return brightest > 2 * MOST_BLACK && solid < MOST_SOLID * data.length;
}
