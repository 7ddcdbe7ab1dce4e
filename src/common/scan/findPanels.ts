import type { Lettering } from './findLettering';
import type { Paper } from './findPaper';
import { closeDarkGaps, flood, newPlane, widen, type Plane } from './planes';
import type { Survey } from './survey';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { abs, max, min } = Math;

/** How much an even ground varies from cell to cell: levels of 255, and a share of its light. */
const EVEN_LEVELS = 5;
const EVEN_SHARE = 0.06;
/** In cells, the ground kept round print, and half the widest gap that print leaves in a ground. */
const MARGIN = 3;
/** In cells, the size of a large letter, and of the paper's print, the least strength of its ink. */
const LETTER_REACH = 10;
const INK_SHARE = 0.3;
/** Of the paper's light, the contrast of print that widens the crop. */
const LEAST_CONTRAST = 0.08;
/** Shares of the photo. A smaller ground is a gap in a pattern, and a larger one takes in the table. */
const SMALLEST_PANEL = 0.004;
const LARGEST_PANEL = 0.25;
/** Of a ground's print, the share that is light if the ground is to keep its colour. */
const LIGHT_SHARE = 0.2;
/** A thin bar has at most this share of the light that the survey gives its ground. */
const BAR_SHARE = 0.8;

/** What holds print besides the plain paper: bands, side panels, notes, and paper in deep shade. */
export interface Panels {
  /** By cell, 1 on what the crop must hold. */
  kept: Plane;
  /** By cell, 1 on the print itself. */
  writing: Plane;
  /** By cell, 1 on a ground of dark print, which may be whitened as paper is. */
  tinted: Uint8Array;
  /** By cell, 1 on a ground of light print, which must not be. */
  reversed: Uint8Array;
  /** The brightness of the lightest such print, and of the darkest ground under it. */
  lightest: number;
  darkest: number;
  /** Whether the paper has light words beyond doubt. */
  hasLightPrint: boolean;
}

/** A stretch of one even colour, and the print on it. */
interface Ground {
  cells: number[];
  lettering: Lettering[];
}

function findGrounds({ colour, darkest, lightest }: Survey, lettering: Lettering[]): Ground[] {
  const [{ data: red }, { data: green }, { data: blue }] = colour;
  const [{ data: lows }, { data: highs }] = [darkest, lightest];
  const grounds: Ground[] = [];
  const owners = new Int32Array(lows.length);
  for (const word of lettering) {
    const ordered = [...word.grounds].sort((a, b) => lows[a]! - lows[b]!);
    const first = ordered[ordered.length >> 1]!;
    if (!owners[first]) {
      const cells = [first];
      const owner = (owners[first] = grounds.push({ cells, lettering: [] }));
      flood(darkest, cells, (at, from) => {
        if (owners[at]) return false;
        const limit = EVEN_LEVELS + EVEN_SHARE * lows[from]!;
        const change = max(
          abs(red[at]! - red[from]!),
          abs(green[at]! - green[from]!),
          abs(blue[at]! - blue[from]!),
        );
        if (change > limit || highs[at]! - lows[at]! > limit) return false;
        owners[at] = owner;
        return true;
      });
    }
    grounds[owners[first]! - 1]!.lettering.push(word);
  }
  return grounds;
}

function mark({ data }: Plane, cells: number[]): void {
  for (const at of cells) data[at] = 1;
}

function gatherCells(lettering: Lettering[]): number[] {
  return lettering.flatMap(({ cells }) => cells);
}

function reachesFrame({ cells }: Ground, { width, data }: Plane): boolean {
  return cells.some((at) => at < width || at >= data.length - width || (at + 1) % width < 2);
}

/** A ground that the frame does not cut needs only a trace of print. Any other needs a plain word. */
function isPrinted(ground: Ground, { mask, level }: Paper): boolean {
  const clear = ground.lettering.filter(({ contrast }) => contrast >= LEAST_CONTRAST * level);
  if (clear.some(({ isWordLike }) => isWordLike)) return true;
  const isWide = ground.cells.length >= SMALLEST_PANEL * mask.data.length;
  return clear.length > 0 && isWide && !reachesFrame(ground, mask);
}

/** The survey takes a thin bar for ink, so it is lit by the paper round it, as it should be. */
function isOnBar(
  { grounds }: Lettering,
  { lightest, groundBrightness }: Survey,
  { mask }: Paper,
): boolean {
  return grounds.every(
    (at) => mask.data[at] && lightest.data[at]! < BAR_SHARE * groundBrightness.data[at]!,
  );
}

/** Follows each ground that holds print out to its edge. */
export function findPanels(found: Survey, paper: Paper, lettering: Lettering[]): Panels {
  const { width, height, data: onPaper } = paper.mask;
  const blank = (): Plane => newPlane(width, height);
  const [kept, writing, tinted, reversed] = [blank(), blank(), blank(), blank()];
  const isPlain = ({ isLight, grounds }: Lettering): boolean =>
    !isLight && grounds.every((at) => onPaper[at]);
  const gatherLight = (words: Lettering[]): number[] =>
    gatherCells(words.filter((word) => word.isLight && !isOnBar(word, found, paper)));
  const plain = lettering.filter(isPlain);
  const printed: Lettering[] = [];
  let hasLightPrint = false;
  for (const ground of findGrounds(
    found,
    lettering.filter((word) => !isPlain(word)),
  )) {
    const own = new Set(ground.cells);
    const words = [...ground.lettering, ...plain.filter(({ grounds }) => own.has(grounds[0]!))];
    const isReversed = gatherLight(words).length > LIGHT_SHARE * gatherCells(words).length;
    if (isReversed) mark(reversed, ground.cells);
    if (!isPrinted(ground, paper)) continue;
    printed.push(...ground.lettering);
    if (!isReversed) mark(tinted, ground.cells);
    if (ground.cells.length <= LARGEST_PANEL * onPaper.length) mark(kept, ground.cells);
    hasLightPrint ||=
      words.some((word) => word.isLight && word.isWordLike) && !reachesFrame(ground, kept);
  }
  // Only parts of large letters are found, so their ink is followed.
  const isInked = (at: number): boolean => found.ink.data[at]! >= INK_SHARE * paper.inkStrength;
  const dark = gatherCells(printed.filter(({ isLight }) => !isLight));
  const letters = [...gatherCells(printed), ...widen(kept, dark, LETTER_REACH, isInked)];
  mark(writing, [...letters, ...gatherCells(plain.filter(({ isWordLike }) => isWordLike))]);
  mark(kept, widen(kept, letters, MARGIN));

  const light = gatherLight(lettering);
  mark(reversed, widen(reversed, light, 1));
  const under = printed.filter(({ isLight }) => isLight).flatMap(({ grounds }) => grounds);
  return {
    kept,
    writing,
    tinted: tinted.data,
    reversed: (light.length > 0 ? closeDarkGaps(reversed, MARGIN) : reversed).data,
    lightest: light.reduce((most, at) => max(most, found.lightest.data[at]!), 0),
    darkest: under.reduce((least, at) => min(least, found.darkest.data[at]!), 255),
    hasLightPrint,
  };
}
