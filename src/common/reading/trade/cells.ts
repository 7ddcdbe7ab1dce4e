import type { Pausable } from '../../utils/pausable';
import type { RecognizedPage } from '../../interfaces/recognizedText';
import { median } from '../../utils/statistics';
import { best } from '../evidence';
import { findRowsWithPauses } from '../rows';
import { LONGEST_ROW } from '../text';
import type { Piece } from '../tilt';
import { respellFormWords } from './formWords';

/** A phrase on the straightened page. Forms are read by what stands beside and below what. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  /** The middle of the print, from the top. */
  y: number;
  height: number;
  /** The height of the print, where 1 is usual for the page. */
  size: number;
  /** How sure the engine is of its most doubtful character. */
  confidence: number;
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
  const rows = yield* findRowsWithPauses(recognized);
  const usualHeight = median(rows.flatMap(({ pieces }) => pieces.map((it) => it.height))) || 1;
  for (const { pieces } of rows) {
    let cell: Cell | undefined;
    for (const piece of pieces) {
      const { x, y, width, height } = piece;
      const text = respellFormWords(piece.text);
      const [left, right, size] = [x - width / 2, x + width / 2, height / usualHeight];
      const confidence = piece.line.leastConfidence ?? 1;
      if (cell && continuesPhrase(cell, piece)) {
        cell.text = `${cell.text} ${text}`.slice(0, LONGEST_ROW);
        cell.right = right;
        cell.confidence = Math.min(cell.confidence, confidence);
      } else {
        cell = { text, left, right, y, height, size, confidence, page, index: page.length };
        page.push(cell);
      }
    }
  }
  yield;
  return page;
}

/** The cell and those that may be its neighbours. */
export function around({ page, index }: Cell): Cell[] {
  return page.slice(Math.max(0, index - REACH), index + REACH);
}

/** The other cells of its row. */
export function findRowMates(cell: Cell): Cell[] {
  const isLevel = ({ y, height }: Cell): boolean =>
    Math.abs(y - cell.y) < (MOST_OFFSET * (height + cell.height)) / 2;
  return around(cell).filter((other) => other.index !== cell.index && isLevel(other));
}

/** How far two cells share their columns. It is negative for the gap between them. */
export function sharedWidth(a: Cell, b: Cell): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

function nextInRow(cell: Cell, side: 1 | -1): Cell | undefined {
  const level = findRowMates(cell).filter(
    (other) => side * (other.left - cell.left) > 0 && sharedWidth(cell, other) < cell.height,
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

/** The cells that are set close under this one, as the lines of an address are. */
export function findLinesBelow(cell: Cell, most: number, widestLeading = 0.9): Cell[] {
  const next = most > 0 ? below(cell) : undefined;
  const isClose = next && next.y - cell.y <= widestLeading * (next.height + cell.height);
  return isClose ? [next, ...findLinesBelow(next, most - 1)] : [];
}
