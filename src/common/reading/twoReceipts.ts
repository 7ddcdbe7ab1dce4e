import type { Pausable } from '../utils/pausable';
import { hasAmount } from './amounts';
import { findRowsWithPauses } from './rows';
import { findPaperStarts, type Read } from './stack';
import type { Piece } from './tilt';
import type { PaperPage } from './types';

/** An engine joins close lines, so two may cross the gap between receipts side by side. */
const AXES = [
  { axis: 'x', size: 'width', crossing: 2, leastGap: 0 },
  { axis: 'y', size: 'height', crossing: 0, leastGap: 1.5 },
] as const;
/** What each receipt has, and on how many lines at least. */
const PARTS: [(text: string) => boolean, number][] = [
  [(text) => /[a-z]{4}/i.test(text), 5],
  [(text) => /t[o0]tal|amount|due|sale/i.test(text), 1],
  [hasAmount, 2],
];

/** How many of the pieces, taken in order, hold all parts of a receipt. */
function countNeeded(pieces: readonly Piece[]): number {
  const counts = PARTS.map(
    ([isPart, least]) => pieces.findIndex(({ text }) => isPart(text) && --least === 0) + 1,
  );
  return counts.includes(0) ? Infinity : Math.max(...counts);
}

/** The pieces on either side of the widest gap that leaves a receipt's parts on both. */
function cutAtGap(pieces: Piece[], along: (typeof AXES)[number]): Piece[][] {
  const { axis, size, crossing, leastGap } = along;
  const getStart = (piece: Piece): number => piece[axis] - piece[size] / 2;
  const sorted = [...pieces].sort((a, b) => getStart(a) - getStart(b));
  const [first, last] = [countNeeded(sorted), sorted.length - countNeeded([...sorted].reverse())];
  let [cut, widest, ends] = [0, 0, [] as number[]];
  sorted.forEach((piece, at) => {
    const gap = getStart(piece) - (ends[crossing] ?? Infinity) - leastGap * piece.height;
    if (at >= first && at <= last && gap > widest) [cut, widest] = [at, gap];
    if (at < last)
      ends = [...ends, getStart(piece) + piece[size]].sort((a, b) => b - a).slice(0, crossing + 1);
  });
  return cut > 0 ? [sorted.slice(0, cut), sorted.slice(cut)] : [];
}

/** Whether a photo shows two receipts, side by side or one above the other. */
export function* showsTwoReceipts(page: PaperPage, read: Read): Pausable<boolean> {
  const pieces = (yield* findRowsWithPauses(page)).flatMap((row) => row.pieces);
  for (const along of AXES) {
    const sides = cutAtGap(pieces, along);
    const photos = sides.map((side) => [{ lines: side.map(({ line }) => line) }]);
    if (photos.length === 0) continue;
    const starts = yield* findPaperStarts('cc_receipt', photos, read, along.axis === 'x');
    if (starts.length > 1) return true;
  }
  return false;
}
