import type { Plane } from './planes';
import type { Survey } from './survey';

/** Of the print's strength, what the faintest writing has. */
const FAINT_SHARE = 0.25;
/** In 255ths. Marks this strong are writing however black the print is, so pencil counts. */
const PENCIL_MARK = 12;
const PENCIL_INK = 28;
/** A logo, a bar code or a pen's stroke is too plain to be a mark, and has this much strength. */
const STROKE_SHARE = 0.75;
/** Marked cells among the 5 × 3 round one, for it to be writing. */
const LEAST_CLUSTER = 4;
/** In cells, how far the paper's own torn or shaded edge reaches in. */
const EDGE = 2;
/** Print has this many blank cells within this many above, below and beside it. */
const LEAST_BLANKS = 2;
const BLANK_REACH = 4;

/** The cells that pass the test and are not alone in it, as a speck of dirt is. */
export function findClusters({ width, height }: Plane, test: (at: number) => boolean): Uint8Array {
  const passed = new Uint8Array(width * height);
  const cells: number[] = [];
  for (let at = 0, end = passed.length; at < end; at++) {
    if (!test(at)) continue;
    passed[at] = 1;
    cells.push(at);
  }
  const kept = new Uint8Array(passed.length);
  for (const at of cells) {
    const column = at % width;
    const last = at + (column + 2 < width ? 2 : width - 1 - column);
    let count = 0;
    for (let near = at - (column < 2 ? column : 2); near <= last && count < LEAST_CLUSTER; near++) {
      count += (passed[near - width] ?? 0) + passed[near]! + (passed[near + width] ?? 0);
    }
    if (count >= LEAST_CLUSTER) kept[at] = 1;
  }
  return kept;
}

/** Whether the same ground is blank nearby, as it is between words and not on leather or carpet. */
export function hasBlankNear(
  { ink, groundBrightness }: Survey,
  at: number,
  blank: number,
): boolean {
  const level = groundBrightness.data[at]!;
  let count = 0;
  for (let away = -BLANK_REACH; away <= BLANK_REACH && count < LEAST_BLANKS; away++) {
    for (let near = at + away, side = 0; side < 2; side++, near = at + away * ink.width) {
      const share = groundBrightness.data[near]! / level;
      if (ink.data[near]! < blank && share > 0.8 && share < 1.25) count++;
    }
  }
  return count >= LEAST_BLANKS;
}

/** By cell, 1 where the paper holds anything that may be writing, however faint. */
export function findWriting(
  { ink, marks }: Survey,
  mask: Plane,
  known: { print: Uint8Array; inkStrength: number; markStrength: number },
): Plane {
  const { print, inkStrength, markStrength } = known;
  const { width, height, data: onPaper } = mask;
  const leastMark = Math.min(PENCIL_MARK, FAINT_SHARE * markStrength);
  const leastInk = Math.min(PENCIL_INK, FAINT_SHARE * inkStrength);
  const isInside = (at: number): boolean =>
    at % width >= EDGE &&
    at % width < width - EDGE &&
    onPaper[at - EDGE]! +
      onPaper[at + EDGE]! +
      onPaper[at - EDGE * width]! +
      onPaper[at + EDGE * width]! ===
      4;
  const isFaint = (at: number): boolean => onPaper[at] === 1 && ink.data[at]! >= leastInk;
  const data = findClusters(mask, (at) => {
    if (!isFaint(at)) return false;
    const isMarked = marks.data[at]! >= leastMark || ink.data[at]! >= STROKE_SHARE * inkStrength;
    return print[at] === 1 || (isMarked && isInside(at));
  });
  // Handwriting is mostly plain strokes. It differs from a crease in turning sharply now and then.
  const strokes = findClusters(mask, (at) => isFaint(at) && isInside(at));
  for (let at = strokes.indexOf(1); at >= 0; at = strokes.indexOf(1, at + 1)) {
    if (marks.data[at]! >= PENCIL_MARK) data[at] = 1;
  }
  return { width, height, data };
}
