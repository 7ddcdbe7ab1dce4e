import type { Pausable } from '../../utils/pausable';
import type { RecognizedPage } from '../../interfaces/recognizedText';
import { best, LEAST_CONFIDENCE } from '../evidence';
import { findRowsWithPauses } from '../rows';
import { LONGEST_ROW } from '../text';
import type { Piece } from '../tilt';

/** A phrase on the straightened page. Forms are read by what stands beside and below what. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  /** The middle of the print, from the top. */
  y: number;
  height: number;
  /** Whether the engine only guessed at one of its characters. */
  isGuessed: boolean;
  /** All cells of the page from top to bottom, and this one's place among them. */
  page: readonly Cell[];
  index: number;
}

/** How many cells before and after one can be its neighbours. It keeps the work linear. */
const REACH = 30;
/** In line heights. */
const WIDEST_SPACE = 0.55;
const MOST_OFFSET = 0.72;
const WIDEST_LEADING = 3.2;

function continuesPhrase(cell: Cell, { text, x, y, width, height }: Piece): boolean {
  const [low, high] = [Math.min(height, cell.height), Math.max(height, cell.height)];
  const isClose =
    x - width / 2 - cell.right <
    Math.max(WIDEST_SPACE * low, Math.min(low, (1.3 * width) / text.length));
  return isClose && high < 1.5 * low && Math.abs(y - cell.y) < 0.4 * low;
}

export function* splitIntoCells(recognized: RecognizedPage): Pausable<Cell[]> {
  const page: Cell[] = [];
  for (const { pieces } of yield* findRowsWithPauses(recognized)) {
    let cell: Cell | undefined;
    for (const piece of pieces) {
      const { text, x, y, width, height } = piece;
      const isGuessed = (piece.line.leastConfidence ?? 1) < LEAST_CONFIDENCE;
      if (cell && continuesPhrase(cell, piece)) {
        cell.text = `${cell.text} ${text}`.slice(0, LONGEST_ROW);
        cell.right = x + width / 2;
        cell.isGuessed ||= isGuessed;
      } else {
        cell = {
          text,
          left: x - width / 2,
          right: x + width / 2,
          y,
          height,
          isGuessed,
          page,
          index: 0,
        };
        page.push(cell);
      }
    }
  }
  page.forEach((cell, index) => (cell.index = index));
  yield;
  return page;
}

export function around({ page, index }: Cell): Cell[] {
  return page
    .slice(Math.max(0, index - REACH), index + REACH)
    .filter((cell) => cell.index !== index);
}

export function isLevel(a: Cell, b: Cell): boolean {
  return Math.abs(a.y - b.y) < (MOST_OFFSET * (a.height + b.height)) / 2;
}

/** How far two cells share their columns. It is negative for the gap between them. */
export function sharedWidth(a: Cell, b: Cell): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

function nextInRow(cell: Cell, side: 1 | -1): Cell | undefined {
  const level = around(cell).filter(
    (other) =>
      isLevel(cell, other) &&
      side * (other.left - cell.left) > 0 &&
      sharedWidth(cell, other) < cell.height,
  );
  const nearest = best(level, (other) => sharedWidth(cell, other));
  const stacked = level.filter((other) => nearest && sharedWidth(nearest, other) > 0);
  return best(stacked, (other) => -Math.abs(other.y - cell.y));
}

function nextInColumn(cell: Cell, side: 1 | -1): Cell | undefined {
  const near = around(cell).filter((other) => {
    const drop = (side * (other.y - cell.y) * 2) / (cell.height + other.height);
    return drop > 0.5 && drop < WIDEST_LEADING && sharedWidth(cell, other) > 0;
  });
  const nearest = best(near, (other) => -Math.abs(other.y - cell.y));
  const level = near.filter(
    (other) => nearest && Math.abs(other.y - nearest.y) <= nearest.height / 3,
  );
  return best(level, (other) => sharedWidth(cell, other));
}

export const findCellToRight = (cell: Cell): Cell | undefined => nextInRow(cell, 1);
export const findCellToLeft = (cell: Cell): Cell | undefined => nextInRow(cell, -1);
export const below = (cell: Cell): Cell | undefined => nextInColumn(cell, 1);
export const above = (cell: Cell): Cell | undefined => nextInColumn(cell, -1);

/** A stretch of a cell's text, placed as if all characters were equally wide. */
export function sliceCell(cell: Cell, start: number, end: number): Cell {
  const step = (cell.right - cell.left) / cell.text.length;
  const [left, right] = [cell.left + start * step, cell.left + end * step];
  return { ...cell, text: cell.text.slice(start, end), left, right };
}

/** The cells that follow one another downwards from this one, as the lines of an address do. */
export function linesBelow(cell: Cell, most: number): Cell[] {
  const next = most > 0 ? below(cell) : undefined;
  return next ? [next, ...linesBelow(next, most - 1)] : [];
}
