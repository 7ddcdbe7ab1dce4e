import { median, sum } from '../utils/statistics';
import { runForEach, runAtOnce, type Pausable } from '../utils/pausable';
import { best } from './evidence';
import { LONGEST_ROW, toPlainWords } from './text';
import { NEIGHBOURS, type Piece, straighten } from './tilt';
import type { RecognizedPage } from '../interfaces/recognizedText';
import type { PaperPage } from './types';

export interface Row {
  /** The row's separate phrases, left to right. */
  cells: string[];
  /** The cells, two spaces apart. */
  text: string;
  /** The text as plain words. */
  words: string;
  /** The height of the print, where 1 is usual for the page. */
  size: number;
  /** The recognized lines that make up the row, left to right. */
  pieces: Piece[];
}

type Pair = { a: Piece; b: Piece; offset: number };

const MOST_IN_ROW = 12;
/** In line heights. */
const MOST_OFFSET = 0.7;
/** How many rows two pieces of one long paper may share. */
const MOST_REPEATED = 6;

function overlap(a: Piece, b: Piece): boolean {
  const shared = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  return shared > Math.min(Math.min(a.width, b.width) / 2, Math.max(a.height, b.height));
}

function slopeAround(pieces: readonly Piece[], at: number): number {
  const near = pieces.slice(Math.max(0, at - NEIGHBOURS / 2), at + NEIGHBOURS / 2);
  const weigh = ({ slope, width }: Piece): number => (slope === undefined ? 0 : width ** 2);
  return sum(near.map((piece) => (piece.slope ?? 0) * weigh(piece))) / (sum(near.map(weigh)) || 1);
}

/** Each with how far the two are from level. */
function findLevelPairs(pieces: readonly Piece[]): Pair[] {
  const pairs: Pair[] = [];
  pieces.forEach((a, at) => {
    const slope = slopeAround(pieces, at);
    for (const b of pieces.slice(at + 1, at + 1 + NEIGHBOURS)) {
      const offset = Math.abs(b.y - a.y - slope * (b.x - a.x)) / ((a.height + b.height) / 2);
      if (offset < MOST_OFFSET && !overlap(a, b)) pairs.push({ a, b, offset });
    }
  });
  return pairs.sort((one, other) => one.offset - other.offset);
}

/** Joins the most level pairs first, and never puts one piece above another in a row. */
function group(pieces: readonly Piece[]): Piece[][] {
  const rowByPiece = new Map(pieces.map((piece) => [piece, [piece]]));
  for (const { a, b } of findLevelPairs(pieces)) {
    const [one = [], other = []] = [rowByPiece.get(a), rowByPiece.get(b)];
    if (one === other || one.length + other.length > MOST_IN_ROW) continue;
    if (one.some((mine) => other.some((theirs) => overlap(mine, theirs)))) continue;
    one.push(...other);
    for (const piece of other) rowByPiece.set(piece, one);
  }
  return Array.from(new Set(rowByPiece.values()));
}

/** Engines split a phrase at a wide space. Pieces that close, in one size of print, are one cell. */
function splitPhrases(row: readonly Piece[]): string[] {
  const cells: string[] = [];
  row.forEach((piece, at, pieces) => {
    const left = pieces[at - 1];
    const gap = left ? piece.x - left.x - (piece.width + left.width) / 2 : Infinity;
    const [low = 0, high = 0] = [piece.height, left?.height ?? 0].sort((a, b) => a - b);
    cells.push(gap < 1.2 * high && high < 1.6 * low ? `${cells.pop()} ${piece.text}` : piece.text);
  });
  return cells;
}

function rowsFrom(pieces: readonly Piece[]): Row[] {
  const usualHeight = median(pieces.map((piece) => piece.height)) || 1;
  return group(pieces)
    .map((row) => ({ row, y: sum(row.map((piece) => piece.y)) / row.length }))
    .sort((a, b) => a.y - b.y)
    .map(({ row }) => {
      const cells = splitPhrases(row.sort((a, b) => a.x - b.x));
      const height = best(row, (piece) => piece.width)?.height ?? 0;
      const text = cells.join('  ').slice(0, LONGEST_ROW);
      return { cells, text, words: toPlainWords(text), size: height / usualHeight, pieces: row };
    });
}

/** The card check and every later reading of a document share each page's rows. */
const knownRows = new WeakMap<RecognizedPage['lines'], readonly Row[]>();

export function* findRowsWithPauses({ lines }: RecognizedPage): Pausable<readonly Row[]> {
  const known = knownRows.get(lines);
  if (known) return known;
  const pieces = yield* straighten(lines);
  yield;
  const rows = rowsFrom(pieces);
  knownRows.set(lines, rows);
  yield;
  return rows;
}

/** Rebuilds the printed rows from geometry alone, whatever order the lines came in. */
export function buildRows(page: RecognizedPage): readonly Row[] {
  return runAtOnce(findRowsWithPauses(page));
}

/** The rows of all pages in turn. Pieces of one long paper overlap, and a row counts once. */
export function* rowsOfAll(pages: readonly PaperPage[]): Pausable<Row[]> {
  const toRowKey = (row: Row): string => row.text.replace(/\W/g, '');
  return (yield* runForEach(pages, findRowsWithPauses)).flatMap((rows, at, all) => {
    if (!pages[at]?.continues) return rows;
    const seen = new Set(all[at - 1]?.slice(-MOST_REPEATED).map(toRowKey));
    return rows.filter((row, place) => place >= MOST_REPEATED || !seen.has(toRowKey(row)));
  });
}
