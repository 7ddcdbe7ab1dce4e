import { median, sum } from '../utils/statistics';
import { flatMapWithPauses, forEachWithPauses, type Pausable } from '../utils/pausable';
import { best } from './evidence';
import { tidy } from './text';
import type { Point, RecognizedLine } from '../interfaces/recognizedText';

/** A recognized line on the straightened page. `x` and `y` are its centre. */
export interface Piece {
  line: RecognizedLine;
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** The tilt that is left at this spot, as on curled paper. Known only from corners. */
  slope?: number;
}

/** How many pieces further down to look for one in the same row. It keeps the work linear. */
export const NEIGHBOURS = 12;
/** Margins show their angle only over many rows. */
const FAR = 20;
const STEEPEST = 0.3;
const SLOPE_STEP = 0.01;

export function measureAngle([from, to]: readonly Point[] = []): number {
  return from && to ? Math.atan2(to[1] - from[1], to[0] - from[0]) : 0;
}

function distance(from: Point | undefined, to: Point | undefined): number {
  return from && to ? Math.hypot(to[0] - from[0], to[1] - from[1]) : 0;
}

function rotated(piece: Piece, angle: number): Piece {
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return { ...piece, x: piece.x * cos + piece.y * sin, y: piece.y * cos - piece.x * sin };
}

function boxed(line: RecognizedLine): Piece {
  const [left, top, width, height] = line.box;
  return { line, text: tidy(line.text), x: left + width / 2, y: top + height / 2, width, height };
}

function straightenByCorners(boxes: readonly Piece[]): Piece[] {
  const measured = boxes.map((piece) => {
    const corners = piece.line.corners ?? [];
    const [width, height] = [distance(corners[0], corners[1]), distance(corners[1], corners[2])];
    return { piece: { ...piece, width, height }, angle: measureAngle(corners) };
  });
  // Averaged as directions, since an upside-down page has angles near both 180° and -180°.
  const pageAngle = Math.atan2(
    sum(measured.map(({ piece, angle }) => piece.width * Math.sin(angle))),
    sum(measured.map(({ piece, angle }) => piece.width * Math.cos(angle))),
  );
  return measured.map(({ piece, angle }) => {
    const slope = Math.tan(angle - pageAngle);
    const isTelling = piece.width > 3 * piece.height && Math.abs(slope) < STEEPEST;
    return { ...rotated(piece, pageAngle), slope: isTelling ? slope : undefined };
  });
}

interface Alignment {
  /** The slope at which two pieces line up, and how far from it they still nearly do. */
  slope: number;
  spread: number;
  weight: number;
}

function isInColumn(a: Piece, b: Piece): boolean {
  return Math.abs(b.x - a.x) <= (a.width + b.width) / 2;
}

function measureAlignments(a: Piece, b: Piece, lineHeight: number): Alignment[] {
  const [across, down] = [b.x - a.x, b.y - a.y];
  if (!isInColumn(a, b)) {
    return [{ slope: down / across, spread: (0.35 * lineHeight) / Math.abs(across), weight: 1 }];
  }
  if (down < lineHeight) return [];
  // Rows line up just as well one row off. The margins, at right angles to them, do not.
  return [-1, 1].map((side) => ({
    slope: -(across + (side * (b.width - a.width)) / 2) / down,
    spread: (0.3 * lineHeight) / down,
    weight: 0.15,
  }));
}

function* straightenByAlignment(boxes: readonly Piece[]): Pausable<Piece[]> {
  const pieces = [...boxes].sort((a, b) => a.y - b.y || a.x - b.x);
  const lineHeight = median(pieces.map((piece) => piece.height)) ?? 0;
  const most = Math.round(STEEPEST / SLOPE_STEP);
  const votes = new Array<number>(2 * most + 1).fill(0);
  yield* forEachWithPauses(pieces, (a, at) => {
    const near = pieces.slice(at + 1, at + 1 + NEIGHBOURS);
    const far = pieces.slice(at + FAR, at + FAR + NEIGHBOURS / 2);
    for (const b of [...near, ...far.filter((other) => isInColumn(a, other))]) {
      for (const { slope, spread, weight } of measureAlignments(a, b, lineHeight)) {
        const last = Math.min(most, (slope + spread) / SLOPE_STEP);
        const first = Math.max(-most, Math.ceil((slope - spread) / SLOPE_STEP));
        for (let step = first; step <= last; step++) {
          const miss = (step * SLOPE_STEP - slope) / spread;
          votes[step + most]! += weight * (1 - miss * miss);
        }
      }
    }
  });
  const slopeAt = (index: number): number => (index - most) * SLOPE_STEP;
  const favourLevel = (index: number): number =>
    (1 + (votes[index] ?? 0)) * (1 - 1.5 * Math.abs(slopeAt(index)));
  const slope = slopeAt(best(votes.keys(), favourLevel) ?? most);
  return pieces.map((piece) => ({
    ...rotated(piece, Math.atan(slope)),
    // A level box around tilted text is taller than the text.
    height: Math.max(piece.height - Math.abs(slope) * piece.width, piece.height / 2),
  }));
}

/** Undoes the photo's tilt, and returns the pieces from top to bottom. */
export function* straighten(lines: readonly RecognizedLine[]): Pausable<Piece[]> {
  const usable = lines.filter(({ text, box }) => text.trim() && box.every(Number.isFinite));
  const boxes = yield* flatMapWithPauses(usable, boxed);
  const pieces = usable.every((line) => line.corners?.length === 4)
    ? straightenByCorners(boxes)
    : yield* straightenByAlignment(boxes);
  return pieces.sort((a, b) => a.y - b.y || a.x - b.x);
}
