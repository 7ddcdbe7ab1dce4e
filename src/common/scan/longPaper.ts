import { homographyOnto, project, type Corners } from './geometry';
import type { Plane } from './planes';

/** A cut is looked for in this last part of each page. */
const SEARCHED_SHARE = 0.12;
const POINTS_ACROSS = 90;
/** The paper's sides and the table beyond them say nothing about its rows. */
const SIDE_SHARE = 0.12;
/** A change between neighbouring points, of 255, that means print. */
const LEAST_CHANGE = 16;
/** Of the paper's width, how much two pages share where no straight cut misses the print. */
const OVERLAP_SHARE = 0.1;

/** Top and bottom, as fractions of the straightened paper. */
export type Band = readonly [number, number];

/** For each height, how many changes of brightness a straight cut across the paper would meet. */
function countPrintCrossed(brightness: Plane, outline: Corners, heights: number[]): number[] {
  const { width, height, data } = brightness;
  const homography = homographyOnto(outline);
  return heights.map((v) => {
    const [fromX, fromY] = project(homography, [SIDE_SHARE, v]);
    const [toX, toY] = project(homography, [1 - SIDE_SHARE, v]);
    let changes = 0;
    let before: number | undefined;
    for (let step = 0; step <= POINTS_ACROSS; step++) {
      const x = Math.floor((fromX + ((toX - fromX) * step) / POINTS_ACROSS) * width);
      const y = Math.floor((fromY + ((toY - fromY) * step) / POINTS_ACROSS) * height);
      const level = x < 0 || x >= width ? undefined : data[y * width + x];
      if (Math.abs((level ?? NaN) - (before ?? NaN)) > LEAST_CHANGE) changes++;
      before = level;
    }
    return changes;
  });
}

/** The fewest pages that hold paper this many pages long, leaving room to choose each cut. */
export function pagesNeeded(length: number): number {
  return length <= 1 ? 1 : Math.ceil(length / longestPaper(1));
}

/** In pages, the longest paper that surely fits when split into this many. */
export function longestPaper(pageCount: number): number {
  return pageCount / (1 + 2 * SEARCHED_SHARE);
}

/**
 * Cuts paper into bands of about equal length, each cut in the widest gap between rows near it.
 * `shape` is the paper's width over its length.
 */
export function splitBetweenRows(
  brightness: Plane,
  outline: Corners,
  { count, shape }: { count: number; shape: number },
): Band[] {
  const reach = SEARCHED_SHARE / 2 / count;
  const steps = Math.max(2, Math.ceil(2 * reach * Math.max(brightness.width, brightness.height)));
  const bands: Band[] = [];
  let top = 0;
  for (let page = 1; page < count; page++) {
    const first = page / count - reach;
    const heights = Array.from({ length: steps + 1 }, (_, at) => first + (2 * reach * at) / steps);
    const crossed = countPrintCrossed(brightness, outline, heights);
    const nearby = crossed.map((_, at) =>
      [-2, -1, 0, 1, 2].reduce(
        (total, away) => total + (crossed[at + away] ?? POINTS_ACROSS) / 8 ** Math.abs(away),
        0,
      ),
    );
    const at = nearby.indexOf(Math.min(...nearby));
    const overlap = crossed[at] === 0 ? 0 : Math.min((OVERLAP_SHARE * shape) / 2, reach);
    bands.push([top, heights[at]! + overlap]);
    top = heights[at]! - overlap;
  }
  return [...bands, [top, 1]];
}
