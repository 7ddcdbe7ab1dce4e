/** The share of a line's height, around its middle, that small letters and capitals both cross. */
const MIDDLE_BAND = 1 / 6;
/** So many of the darkest and lightest pixels are taken for specks and glints. */
const OUTLIERS = 0.03;

/** How many strokes of print cross the middle of a line, in a length equal to its height. */
export function measureStrokeDensity(rgb: Uint8Array, width: number): number {
  const height = rgb.length / 3 / width;
  const rows = Math.ceil(height * MIDDLE_BAND);
  const first = Math.floor((height - rows) / 2) * width;
  const greens = new Uint8Array(rows * width).map((_, at) => rgb[3 * (first + at) + 1]!);
  const sorted = greens.slice().sort();
  const skipped = Math.floor(OUTLIERS * sorted.length);
  const halfway = (sorted[skipped]! + sorted.at(-1 - skipped)!) / 2;
  const starts = greens.filter((shade, at) => shade < halfway && greens[at - 1]! >= halfway);
  return (starts.length / greens.length) * height;
}
