import type { Panels } from './findPanels';
import type { Paper } from './findPaper';
import { bend, isConvex, scaled, WHOLE, type Corners, type Point } from './geometry';
import type { Plane } from './planes';
import type { RowDirection } from './printRows';
import { CELL } from './survey';

/** In pixels of the sample, kept beyond the paper on every side. */
const MARGIN = 1;
/** Of the photo's mean side, the blank kept beyond all writing where the paper's end is unknown. */
const BLANK_MARGIN = 0.02;
/** The most that perspective is believed to tilt a side away from square to the rows. */
const MOST_LEAN = 0.2;
/** A slope that is not worth the softness of turning a picture. */
const LEVEL = 0.008;

/** The points where `across` x + `down` y = `offset`. */
interface Line {
  across: number;
  down: number;
  offset: number;
}

function convexHull(points: Point[]): Point[] {
  const half = (ordered: Point[]): Point[] => {
    const chain: Point[] = [];
    for (const point of ordered) {
      while (chain.length > 1 && bend(chain.at(-2)!, chain.at(-1)!, point) <= 0) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  const ordered = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [...half(ordered), ...half([...ordered].reverse())];
}

/** The outer ends of the mask's rows, in pixels of the sample. */
function findRowEnds({ width, height, data }: Plane): Point[] {
  const ends: Point[] = [];
  for (let row = 0; row < height; row++) {
    const cells = data.subarray(row * width, (row + 1) * width);
    if (!cells.includes(1)) continue;
    for (const column of [cells.indexOf(1), cells.lastIndexOf(1) + 1]) {
      ends.push([column * CELL, row * CELL], [column * CELL, (row + 1) * CELL]);
    }
  }
  return ends;
}

/** The line that faces this way and has the whole hull behind it. */
function findTouchingLine(hull: Point[], across: number, down: number, margin: number): Line {
  const offset = Math.max(...hull.map(([x, y]) => across * x + down * y)) + margin;
  return { across, down, offset };
}

function intersect(a: Line, b: Line): Point {
  const determinant = a.across * b.down - b.across * a.down;
  return [
    (a.offset * b.down - b.offset * a.down) / determinant,
    (a.across * b.offset - b.across * a.offset) / determinant,
  ];
}

/** Rows on wavy paper run several ways. Two long, parallel sides are then the better guide. */
function squaredToSides(rows: RowDirection, hull: Point[]): RowDirection {
  const heights = hull.map(([, y]) => y);
  const length = Math.max(...heights) - Math.min(...heights);
  const measureLean = (way: number): number => {
    const at = hull.findIndex(
      ([, y], from) => way * (hull[(from + 1) % hull.length]![1] - y) > 0.4 * length,
    );
    const [from, to] = [hull[at], hull[(at + 1) % hull.length]!];
    return from ? (to[0] - from[0]) / (to[1] - from[1]) : NaN;
  };
  const [left, right] = [measureLean(-1), measureLean(1)];
  const slope = -(left + right) / 2;
  // Sides that are exactly upright may be the frame's own.
  const areGuide = Math.abs(left - right) < MOST_LEAN / 4 && left !== 0 && right !== 0;
  const isOff = Math.abs(slope - rows.slope) > MOST_LEAN && Math.abs(slope) < 0.5;
  return areGuide && isOff ? { ...rows, slope, fan: 0 } : rows;
}

/**
 * Four corners round all of the paper, as fractions of the photo. The top and bottom follow the
 * rows of print, which a torn edge does not. A side follows the paper unless it runs off the frame.
 */
export function findOutline(
  { mask, writing }: Paper,
  panels: Panels,
  print: RowDirection,
): Corners {
  const [width, height] = [mask.width * CELL, mask.height * CELL];
  // A note that overhangs the paper is kept, but is no guide to the way its sides run.
  const sheet = convexHull(findRowEnds(mask));
  const hull = convexHull([...sheet, ...findRowEnds(panels.kept)]);
  const rows = squaredToSides(print, sheet);
  const [centreX, centreY] = rows.centre;
  const levels = hull.map(([x, y]) => y - centreY - rows.slope * (x - centreX));
  const [highest, lowest] = [Math.min(...levels), Math.max(...levels)];
  const isOnFrame = ([x, y]: Point): boolean => x <= 0 || y <= 0 || x >= width || y >= height;
  const written = convexHull([...findRowEnds(writing), ...findRowEnds(panels.writing)]);
  const isWhole = hull.filter(isOnFrame).length < 3 || written.length === 0;
  const blank = BLANK_MARGIN * Math.sqrt(width * height);
  const marginFor = (line: Line): Line => {
    const reached = hull.filter(([x, y]) => line.across * x + line.down * y > line.offset - 0.01);
    const offset = line.offset + (reached.every(isOnFrame) ? 0 : MARGIN);
    const furthest = isWhole
      ? offset
      : findTouchingLine(written, line.across, line.down, blank).offset;
    return { ...line, offset: Math.min(offset, furthest) };
  };
  const evened = (slope: number): number => (Math.abs(slope) < LEVEL ? 0 : slope);

  const end = (level: number, way: number): Line =>
    marginFor(findTouchingLine(hull, -way * evened(rows.slope + rows.fan * level), way, 0));

  const side = (way: number): Line => {
    const square = -evened(rows.slope);
    const middleY = centreY + (highest + lowest) / 2;
    const leans = sheet.flatMap((from, at) => {
      const to = sheet[(at + 1) % sheet.length]!;
      const lean = (to[0] - from[0]) / (to[1] - from[1]);
      const isSide = way * (to[1] - from[1]) > 0 && !(isOnFrame(from) && lean === 0);
      return isSide && Math.abs(lean - square) < MOST_LEAN ? [lean] : [];
    });
    const lines = [square, ...leans].map((lean) => findTouchingLine(sheet, way, -way * lean, 0));
    const reach = (line: Line): number => line.offset - line.down * middleY;
    const closest = lines.reduce((a, b) => (reach(b) < reach(a) - 1 ? b : a));
    return marginFor(findTouchingLine(hull, closest.across, closest.down, 0));
  };

  const [top, right, bottom, left] = [end(highest, -1), side(1), end(lowest, 1), side(-1)];
  const corners: Corners = [
    intersect(top, left),
    intersect(top, right),
    intersect(bottom, right),
    intersect(bottom, left),
  ];
  return isConvex(corners) ? scaled(corners, 1 / width, 1 / height) : WHOLE;
}
