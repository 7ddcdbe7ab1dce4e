import { flood } from './planes';
import { leastVariation, type Survey } from './survey';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { abs, ceil, floor, max, min } = Math;

/** In cells, how far from a letter its blank ground is looked for. */
const REACH = 6;
/** Of 255, the range of brightness in a cell that is the sensor's. */
const NOISE = 3;
/** Of the lighter tone, the least contrast between a letter and its ground. */
const LEAST_CONTRAST = 0.1;
/** Of a letter's contrast, how much its blank ground may vary. */
const BLANK_SHARE = 0.25;
/** Of its contrast, how much a letter varies in its plainest direction. A line varies less. */
const LEAST_VARIATION = 0.09;
/** In cells, the size of the smallest word. A lone digit has less, and counts if it is crisp. */
const LEAST_CELLS = 4;
/** What most words reach, and few glints or knots on a table: size, variation, and a smooth ground. */
const WORD = { cells: 8, variation: 0.17, grain: 0.13 };
/** The strokes of large letters are too plain to vary that much. */
const HEADING = { cells: 16, grain: 0.06 };
const MOST_JUDGED = 40;

/** A word or a block of words, as cells. */
export interface Lettering {
  cells: number[];
  /** For each of the cells, a blank one near it. */
  grounds: number[];
  isLight: boolean;
  /** Of 255. */
  contrast: number;
  /** False if it may as well be a table's pattern. */
  isWordLike: boolean;
}

function average(cells: number[], measure: (at: number) => number): number {
  return cells.reduce((sum, at) => sum + measure(at), 0) / cells.length;
}

/**
 * Finds print of any colour on any ground, by the blank of one tone on both sides of it. Which of
 * the two tones is the ink follows from that, and is not assumed.
 */
export function findLettering({ brightness, darkest, lightest }: Survey): Lettering[] {
  const { width, height, data: lows } = darkest;
  const { data: highs } = lightest;

  /** The nearest blank cell within `count` steps, or -1. */
  function findBlank(from: number, step: number, count: number, limit: number): number {
    for (let at = from + step, left = min(count, REACH); left > 0; left--, at += step) {
      if (highs[at]! - lows[at]! <= limit) return at;
    }
    return -1;
  }

  // By cell, 1 for a light mark and -1 for a dark one.
  const tones = new Int8Array(lows.length);
  const grounds = new Int32Array(lows.length);
  const marked: number[] = [];
  function judge(at: number, step: number, before: number, after: number): boolean {
    const limit = max(NOISE, BLANK_SHARE * (highs[at]! - lows[at]!));
    const first = findBlank(at, -step, before, limit);
    const second = first < 0 ? -1 : findBlank(at, step, after, limit);
    if (second < 0 || abs(lows[first]! - lows[second]!) > limit) return false;
    const lighter = highs[at]! - max(highs[first]!, highs[second]!);
    const darker = min(lows[first]!, lows[second]!) - lows[at]!;
    if (max(lighter, darker) < NOISE + LEAST_CONTRAST * highs[at]!) return false;
    tones[at] = lighter > darker ? 1 : -1;
    grounds[at] = first;
    return true;
  }
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      if (highs[at]! - lows[at]! < NOISE + LEAST_CONTRAST * highs[at]!) continue;
      const isMark =
        judge(at, width, row, height - 1 - row) || judge(at, 1, column, width - 1 - column);
      if (isMark) marked.push(at);
    }
  }

  const measureRange = (at: number): number => highs[at]! - lows[at]!;
  const measureVariation = (at: number): number =>
    leastVariation(brightness, at % width, floor(at / width));
  const found: Lettering[] = [];
  for (const first of marked) {
    const tone = tones[first];
    if (!tone) continue;
    const cells = [first];
    tones[first] = 0;
    flood(darkest, cells, (at) => tones[at] === tone && !(tones[at] = 0));
    if (cells.length < 2) continue;
    const blanks = cells.map((at) => grounds[at]!);
    // A long line of print is judged by part of its cells, which saves time.
    const judged = cells.filter((_, at) => at % ceil(cells.length / MOST_JUDGED) === 0);
    const contrast = average(judged, measureRange);
    const variation = average(judged, measureVariation) / contrast;
    if (variation < LEAST_VARIATION) continue;
    const grain = average(blanks, measureRange) / contrast;
    const isCrisp = variation >= WORD.variation && grain <= HEADING.grain;
    if (cells.length < LEAST_CELLS && !isCrisp) continue;
    const isWordLike =
      cells.length >= WORD.cells &&
      grain <= WORD.grain &&
      (variation >= WORD.variation || (cells.length >= HEADING.cells && grain <= HEADING.grain));
    found.push({ cells, grounds: blanks, isLight: tone > 0, contrast, isWordLike });
  }
  return found;
}

/** Whether light print outweighs dark by far, as on a screen in dark mode. */
export function isMostlyLight(lettering: Lettering[]): boolean {
  const balance = lettering
    .filter(({ isWordLike }) => isWordLike)
    .reduce((sum, { cells, isLight }) => sum + cells.length * (isLight ? 1 : -2), 0);
  return balance > 0;
}
