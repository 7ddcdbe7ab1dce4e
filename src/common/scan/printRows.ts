import { median } from '../utils/statistics';
import type { Paper } from './findPaper';
import { CELL, type Survey } from './survey';

/** More add time and no precision. */
const MOST_POINTS = 1800;
/** Dimmer ground may be a table that was kept in doubt, whose pattern is no guide. */
const DIMMEST_SHARE = 0.7;
/** In 255ths. Small print blurs to about this on the sample, however strong a stamp is. */
const SMALL_PRINT_INK = 40;
/** Of its ink, how much a letter is marked. The long lines of a stamp would outvote the rows. */
const LEAST_MARK_SHARE = 0.08;
const STEEPEST_SLOPE = 0.7;
const SLOPE_STEP = 0.02;
/** How far the best slope must stand out from the others to be believed. */
const LEAST_CLARITY = 1.5;

/** How the rows of print run, in pixels of the sample. */
export interface RowDirection {
  /** The fall to the right of the row through `centre`. */
  slope: number;
  /** How the slope grows for each pixel further down, as perspective makes it. */
  fan: number;
  centre: readonly [number, number];
}

interface Points {
  xs: number[];
  ys: number[];
}

/** The lower edges of marks, which line up along each row's baseline. */
function findLowerEdges(
  { brightness, groundBrightness, ink, marks }: Survey,
  paper: Paper,
): Points {
  const { width: stride, data } = brightness;
  const least = Math.min(SMALL_PRINT_INK, 0.5 * paper.inkStrength);
  const mask = paper.mask.data;
  const xs: number[] = [];
  const ys: number[] = [];
  for (let cell = 0, end = ink.data.length - ink.width; cell < end; cell++) {
    if (ink.data[cell]! < least || !mask[cell] || !mask[cell + ink.width]) continue;
    if (groundBrightness.data[cell]! < DIMMEST_SHARE * paper.level) continue;
    if (marks.data[cell]! < LEAST_MARK_SHARE * ink.data[cell]!) continue;
    const limit = groundBrightness.data[cell]! * (1 - Math.max(least, 0.5 * ink.data[cell]!) / 255);
    const left = (cell % ink.width) * CELL;
    const top = Math.floor(cell / ink.width) * CELL;
    for (let y = top; y < top + CELL; y++) {
      for (let x = left, at = y * stride + left; x < left + CELL; x++, at++) {
        if (data[at]! < limit && data[at + stride]! >= limit) {
          xs.push(x);
          ys.push(y);
        }
      }
    }
  }
  const step = Math.max(1, xs.length / MOST_POINTS);
  const thinned = (all: number[]): number[] =>
    Array.from({ length: all.length / step }, (_, at) => all[Math.floor(at * step)]!);
  return { xs: thinned(xs), ys: thinned(ys) };
}

/** How sharply the points, taken about their centre, fall into rows. */
function measureAlignment({ xs, ys }: Points, slope: number, fan: number, reach: number): number {
  const bins = new Int16Array(2 * reach + 4);
  let total = 0;
  for (let at = 0, end = xs.length; at < end; at++) {
    const x = xs[at]!;
    const bin = ((ys[at]! - slope * x) / (1 + fan * x) + reach + 2) | 0;
    if (bin < 2 || bin > 2 * reach) continue;
    // Adds what this point adds to the sum of squared differences between bins two apart.
    total += 2 * bins[bin]!++ - bins[bin - 2]! - bins[bin + 2]! + 1;
  }
  return total;
}

function listAround(middle: number, step: number, count: number): number[] {
  return Array.from({ length: 2 * count + 1 }, (_, at) => middle + (at - count) * step);
}

function pickBest(candidates: number[], scores: number[]): number {
  return candidates[scores.indexOf(Math.max(...scores))]!;
}

/** Level rows are assumed where the print shows no clear direction. */
export function findRowDirection(found: Survey, paper: Paper): RowDirection {
  const { xs, ys } = findLowerEdges(found, paper);
  const centre = [median(xs) ?? 0, median(ys) ?? 0] as const;
  const points = { xs: xs.map((x) => x - centre[0]), ys: ys.map((y) => y - centre[1] + 0.5) };
  const { width, height } = found.sample;
  const score = (slope: number, fan: number): number =>
    measureAlignment(points, slope, fan, width + height);

  const slopes = listAround(0, SLOPE_STEP, STEEPEST_SLOPE / SLOPE_STEP);
  const scores = slopes.map((slope) => score(slope, 0));
  if (Math.max(...scores) <= LEAST_CLARITY * median(scores)!) return { slope: 0, fan: 0, centre };

  let slope = pickBest(slopes, scores);
  let fan = 0;
  for (const step of [SLOPE_STEP / 2, SLOPE_STEP / 6]) {
    const fans = listAround(fan, (2 * step) / height, 5);
    fan = pickBest(
      fans,
      fans.map((other) => score(slope, other) * (1 - 0.5 * Math.abs(other) * height)),
    );
    const near = listAround(slope, step, 3);
    slope = pickBest(
      near,
      near.map((other) => score(other, fan)),
    );
  }
  return { slope, fan, centre };
}
