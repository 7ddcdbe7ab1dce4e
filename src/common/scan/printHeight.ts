import type { Paper } from './findPaper';
import { countValues, percentile, type Plane } from './planes';
import { CELL, type Survey } from './survey';

/** In cells. A strip is wide enough to span a letter, and too narrow for a slope to matter. */
const STRIP = 3;
/** The smaller print decides, so that a heading does not shrink the items. */
const SMALL_SHARE = 0.25;
const TALLEST = 40;
/** With less of it written on, a paper's heading outweighs its few small words. */
const LEAST_WRITTEN = 0.1;

/** The height of the paper's smaller letters in pixels of the sample, or 0 if it has too few. */
export function printHeight({ brightness, groundBrightness }: Survey, paper: Paper): number {
  const count = ({ data }: Plane): number => countValues(data, 3)[1]!;
  if (count(paper.writing) < LEAST_WRITTEN * count(paper.mask)) return 0;
  const { width: stride, data } = brightness;
  const { width, height, data: writing } = paper.writing;
  const kept = 1 - (0.45 * paper.inkStrength) / 255;
  const counts = new Uint32Array(TALLEST);
  for (let column = 0; column + STRIP <= width; column += 2 * STRIP) {
    let run = 0;
    for (let y = 0; y < height * CELL; y++) {
      const cell = ((y / CELL) | 0) * width + column;
      let hasInk = false;
      if (writing[cell] || writing[cell + 1] || writing[cell + 2]) {
        const limit = groundBrightness.data[cell + 1]! * kept;
        const first = y * stride + column * CELL;
        for (let at = first; at < first + STRIP * CELL && !hasInk; at++) hasInk = data[at]! < limit;
      }
      if (!hasInk && run < TALLEST) counts[run]! += run;
      run = hasInk ? run + 1 : 0;
    }
  }
  return percentile(counts, SMALL_SHARE);
}
