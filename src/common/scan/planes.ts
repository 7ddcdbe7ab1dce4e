import type { Bitmap } from '../interfaces/pixels';

/** One byte a pixel, row by row. */
export interface Plane {
  width: number;
  height: number;
  data: Uint8Array;
}

export type Channels = readonly [Plane, Plane, Plane];

export function newPlane(width: number, height: number): Plane {
  return { width, height, data: new Uint8Array(width * height) };
}

export function toBrightnessPlane({ width, height, data }: Bitmap): Plane {
  const plane = newPlane(width, height);
  const out = plane.data;
  for (let at = 0, from = 0, end = out.length; at < end; at++, from += 4) {
    out[at] = (data[from]! * 5 + data[from + 1]! * 9 + data[from + 2]! * 2) >> 4;
  }
  return plane;
}

/** The brightest value within `reach` along each row, transposed. `invert` is 255 to invert it, or 0. */
function spreadRows({ width, height, data }: Plane, reach: number, invert: number): Plane {
  const plane = newPlane(height, width);
  const out = plane.data;
  for (let row = 0; row < height; row++) {
    const start = row * width;
    const last = start + width - 1;
    let best = -1;
    let bestAt = -Infinity;
    for (let at = start, to = row; at <= last; at++, to += height) {
      const end = at + reach < last ? at + reach : last;
      let next = end;
      if (bestAt < at - reach) {
        best = -1;
        next = at - reach > start ? at - reach : start;
      }
      for (; next <= end; next++) {
        if (data[next]! >= best) best = data[(bestAt = next)]!;
      }
      out[to] = best ^ invert;
    }
  }
  return plane;
}

/** A morphological closing: it removes whatever is dark and at most twice `reach` across. */
export function closeDarkGaps(plane: Plane, reach: number): Plane {
  const spread = (from: Plane): Plane => spreadRows(spreadRows(from, reach, 0), reach, 255);
  return spread(spread(plane));
}

/** The lowest value that `share` of those counted do not exceed. `counts` is indexed by value. */
export function percentile(counts: Uint32Array, share: number): number {
  let left = share * counts.reduce((total, count) => total + count, 0);
  return Math.max(
    0,
    counts.findIndex((count) => (left -= count) <= 0),
  );
}

export function countValues(values: Uint8Array, step = 1): Uint32Array {
  const counts = new Uint32Array(256);
  for (let at = 0, end = values.length; at < end; at += step) counts[values[at]!]!++;
  return counts;
}

/** Visits the cells beside those in `cells`, and beside each that `enter` accepts and adds. */
export function flood(
  { width, height }: Plane,
  cells: number[],
  enter: (cell: number, from: number) => boolean,
): void {
  const lastRow = width * (height - 1);
  for (let next = 0; next < cells.length; next++) {
    const at = cells[next]!;
    const column = at % width;
    if (column > 0 && enter(at - 1, at)) cells.push(at - 1);
    if (column < width - 1 && enter(at + 1, at)) cells.push(at + 1);
    if (at >= width && enter(at - width, at)) cells.push(at - width);
    if (at < lastRow && enter(at + width, at)) cells.push(at + width);
  }
}

/** These cells, and those within `reach` steps of them over cells that are `isOpen`. */
export function widen(
  plane: Plane,
  cells: number[],
  reach: number,
  isOpen: (at: number) => boolean = () => true,
): number[] {
  const steps = new Uint8Array(plane.data.length);
  for (const at of cells) steps[at] = 1;
  const widened = [...cells];
  flood(
    plane,
    widened,
    (at, from) =>
      !steps[at] && steps[from]! <= reach && isOpen(at) && Boolean((steps[at] = steps[from]! + 1)),
  );
  return widened;
}

export function makeNegative({ width, height, data }: Bitmap): Bitmap {
  const negative = new Uint8Array(data);
  const words = new Int32Array(negative.buffer);
  for (let at = 0, end = words.length; at < end; at++) words[at] = ~words[at]!;
  return { width, height, data: negative };
}
