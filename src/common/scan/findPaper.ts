import { findClusters, findWriting, hasBlankNear } from './findWriting';
import { flood, newPlane, percentile, type Plane } from './planes';
import type { Survey } from './survey';

// Looked up once, since a global is slow to reach from a loop over pixels.
const { abs, log, max, min, round } = Math;

/** Changes in the logarithm of a channel across two cells: any steep one, or a sudden slight one. */
const STEEP_EDGE = 0.16;
const SUDDEN_EDGE = 0.045;
/** Of the main print's strength, what other marks need to count as print. */
const PRINT_SHARE = 0.4;
/** Of a region's cells, how many hold print if it is paper and not a speckled table. */
const LEAST_PRINTED = 0.03;
/** In cells, about a word. */
const LEAST_LONE_PRINT = 5;
/** The share of its light that paper keeps in a shadow indoors, and in one cast by the sun. */
const USUAL_SHADOW = 0.3;
const DEEPEST_SHADOW = 0.14;
/** How far a shadow changes the logarithm of the paper's tint: at all, and from warm to blue. */
const TINT_CHANGE = 0.25;
const SKYLIGHT_CHANGE = 0.6;
/** Ground with this share of the main paper's light is not in shadow. */
const BRIGHT_SHARE = 0.8;
/** Of the print's strength, the ink that a blank cell stays under. */
const BLANK_SHARE = 0.2;
/** In cells: the widest fold, band or shadow's edge that the paper is followed across. */
const WIDEST_GAP = 6;
/** In cells, the paper kept round print that lies outside the kept regions. */
const STRAY_MARGIN = 3;
/** How bright a cell on a region's edge is, beside the region, if it is mostly paper. */
const RIM_SHARE = 0.6;

/** The share of the photo above which a darker region is a shadow or a table, and no logo. */
const WIDE_REGION = 0.02;

const LOG = Float32Array.from({ length: 256 }, (_, level) => log(level + 12));

export interface Paper {
  /** By cell, 1 on the paper. */
  mask: Plane;
  /** By cell, 1 where the paper holds anything that may be writing, however faint. */
  writing: Plane;
  /** By cell, 1 on wide ground that may be paper in shadow. */
  shaded: Uint8Array;
  /** The strength of typical print, in 255ths of the paper's light. */
  inkStrength: number;
  /** How bright the ground is under most of the print. */
  level: number;
}

/** A stretch of ground with no edge in it. */
interface Region {
  cells: number[];
  /** Its cells that hold ink and lie away from its edge, where a paper's own shadow looks alike. */
  inked: number[];
}

function findEdges({ ground }: Survey): Uint8Array {
  const { width, height } = ground[0];
  const edges = new Uint8Array(width * height);
  for (const { data } of ground) {
    for (let row = 0, at = 0; row < height; row++) {
      const up = row > 0 ? width : 0;
      const down = row < height - 1 ? width : 0;
      for (let column = 0; column < width; column++, at++) {
        if (edges[at]) continue;
        const twice = 2 * LOG[data[at]!]!;
        const left = LOG[data[column > 0 ? at - 1 : at]!]!;
        const right = LOG[data[column < width - 1 ? at + 1 : at]!]!;
        const above = LOG[data[at - up]!]!;
        const below = LOG[data[at + down]!]!;
        const steep = (right - left) ** 2 + (below - above) ** 2;
        const sudden = (left + right - twice) ** 2 + (above + below - twice) ** 2;
        if (steep > STEEP_EDGE * STEEP_EDGE || sudden > SUDDEN_EDGE * SUDDEN_EDGE) edges[at] = 1;
      }
    }
  }
  return edges;
}

function findRegions({ marks }: Survey, edges: Uint8Array): Region[] {
  const taken = edges.slice();
  const take = (cell: number): boolean => !taken[cell] && Boolean((taken[cell] = 1));
  const { width, data } = marks;
  const isInked = (at: number): boolean =>
    data[at]! > 0 && !(edges[at - 1] || edges[at + 1] || edges[at - width] || edges[at + width]);
  const regions: Region[] = [];
  for (let first = taken.indexOf(0); first >= 0; first = taken.indexOf(0, first)) {
    const cells = [first];
    take(first);
    flood(marks, cells, take);
    regions.push({ cells, inked: cells.filter(isInked) });
  }
  return regions;
}

/** Strong marks on a bright ground count for most. */
function weighPrint({ inked }: Region, { marks, groundBrightness }: Survey): number {
  return inked.reduce(
    (total, at) => total + (marks.data[at]! * groundBrightness.data[at]!) ** 2,
    0,
  );
}

/** Tells whether a cell's ground could be the main region's paper under other light. */
function createPaperTest(
  main: Region,
  { ground, groundBrightness }: Survey,
): (at: number) => boolean {
  const [{ data: red }, { data: green }, { data: blue }] = ground;
  const mean = (data: Uint8Array): number =>
    round(main.inked.reduce((total, at) => total + data[at]!, 0) / main.inked.length);
  const redTint = LOG[mean(red)]! - LOG[mean(green)]!;
  const blueTint = LOG[mean(blue)]! - LOG[mean(green)]!;
  const level = mean(groundBrightness.data);
  return (at) => {
    const share = groundBrightness.data[at]! / level;
    const middle = LOG[green[at]!]!;
    const redder = LOG[red[at]!]! - middle - redTint;
    const bluer = LOG[blue[at]!]! - middle - blueTint;
    const skylight = min(SKYLIGHT_CHANGE, max(0, -redder) + max(0, bluer));
    const change = abs(redder) + abs(bluer) - skylight;
    // A second slip of another colour is about as bright as the first; a table rarely is.
    return share >= DEEPEST_SHADOW && change < TINT_CHANGE * (share > BRIGHT_SHARE ? 3 : 1);
  };
}

/**
 * Finds the region with the most print, and adds every other that could be paper and holds print.
 * It needs no corners, and an edge that it misses only makes it keep more. Null if there is no ink.
 */
export function findPaper(found: Survey): Paper | null {
  const { ink, marks } = found;
  const edges = findEdges(found);
  const regions = findRegions(found, edges).filter(({ inked }) => inked.length > 0);
  const weights = regions.map((region) => weighPrint(region, found));
  const main = regions[weights.indexOf(max(...weights))];
  if (!main) return null;

  const typical = ({ data }: Plane): number => {
    const counts = new Uint32Array(256);
    for (const at of main.inked) counts[data[at]!]! += marks.data[at]!;
    return percentile(counts, 0.5);
  };
  const inkStrength = typical(ink);
  const markStrength = typical(marks);
  const levels = found.groundBrightness.data;
  const level = typical(found.groundBrightness);
  const couldBePaper = createPaperTest(main, found);
  const print = findClusters(
    ink,
    (at) =>
      marks.data[at]! >= PRINT_SHARE * markStrength &&
      ink.data[at]! >= PRINT_SHARE * inkStrength &&
      couldBePaper(at) &&
      (levels[at]! > BRIGHT_SHARE * level || hasBlankNear(found, at, BLANK_SHARE * inkStrength)),
  );

  const mask = newPlane(ink.width, ink.height);
  const shaded = new Uint8Array(mask.data.length);
  const kept: number[] = [];
  const stray: number[] = [];
  for (const region of regions) {
    const printed = region.inked.filter((at) => print[at]);
    const isPaper =
      region === main || printed.length >= max(3, LEAST_PRINTED * region.cells.length);
    const isWide = region.cells.length > WIDE_REGION * mask.data.length;
    const middle = region.cells[region.cells.length >> 1]!;
    if (isWide && levels[middle]! > USUAL_SHADOW * level && couldBePaper(middle)) {
      for (const at of region.cells) shaded[at] = 1;
    }
    // A few words alone in a shadow are kept, though the rest of their region is in doubt.
    const words = printed.length >= LEAST_LONE_PRINT ? printed : [];
    for (const at of isPaper ? region.cells : words) {
      mask.data[at] = 1;
      kept.push(at);
      if (!isPaper) stray.push(at);
    }
  }

  // Creases and the edges of shadows belong to no region, and may carry print.
  const steps = mask.data.slice();
  const isRim = (at: number, from: number): boolean =>
    levels[at]! > RIM_SHARE * levels[from]! && couldBePaper(at);
  flood(mask, kept, (at, from) => {
    if (steps[at] || steps[from]! > WIDEST_GAP) return false;
    steps[at] = print[at] ? 2 : steps[from]! + 1;
    if (print[at]) stray.push(at);
    if (print[at] || (steps[from] === 1 && isRim(at, from))) mask.data[at] = 1;
    return true;
  });
  // Only the strongest parts of a word count as print, so stray print keeps some paper round it.
  steps.fill(0);
  flood(mask, stray, (at, from) => {
    if (steps[at] || steps[from]! >= STRAY_MARGIN || !isRim(at, from)) return false;
    steps[at] = steps[from]! + 1;
    mask.data[at] = 1;
    return true;
  });
  const writing = findWriting(found, mask, { print, inkStrength, markStrength });
  return { mask, writing, shaded, inkStrength, level };
}
