import { hasCardNumber, type Span } from '../model/cardNumbers';

/** Where cards' numbers have their gaps, by length. */
const LAYOUTS = [
  { length: 16, gaps: [4, 8, 12] },
  { length: 19, gaps: [4, 8, 12, 16] },
  { length: 15, gaps: [4, 10] },
  { length: 14, gaps: [4, 10] },
];
const MOST_GROUPS = 6;
const DIGITS = Array.from('0123456789');
/** Digits, with any single letters among them. */
const GROUP = /(?:\b[a-z])?\d+(?:[a-z]\d+)*(?:[a-z]\b)?/gi;
/** Two spaces part the cells of a row. */
const GAP = /^(?: {1,2}|\.| ?- ?)$/;
const YEARS = /^(?:(?:19|20)\d\d)+$/;
/** What follows the start of an amount, a date or a time. */
const FIGURE_GOES_ON = /^[,/:]\d|^\.\d\d(?!\d)/;

/** What the engine read of a number, as `digits`, may hold a letter. */
export interface MisreadNumber extends Span {
  /** It has a card's gaps, or all but one, within one cell. */
  isGrouped: boolean;
}

/** Every number of this length that one character changed, added or dropped makes of the text. */
function listCorrections(text: string, length: number): string[] {
  const inserted = text.length > length ? [''] : DIGITS;
  const dropped = text.length < length ? 0 : 1;
  return Array.from({ length: text.length + 1 - dropped }).flatMap((_, at) =>
    inserted.map((digit) => text.slice(0, at) + digit + text.slice(at + dropped)),
  );
}

/** The layout of a card's number that one misread character would turn into these groups. */
function findLayout(groups: readonly string[]): (typeof LAYOUTS)[number] | undefined {
  const text = groups.join('');
  if (YEARS.test(text)) return undefined;
  return LAYOUTS.find(({ length, gaps }) => {
    const surplus = text.length - length;
    const isInPlace = (_: string, at: number): boolean => {
      const gap = groups.slice(0, at).join('').length;
      return at === 0 || gaps.includes(gap) || gaps.includes(gap - surplus);
    };
    return (
      Math.abs(surplus) <= 1 &&
      groups.every(isInPlace) &&
      listCorrections(text, length).some((number) => /^\d+$/.test(number) && hasCardNumber(number))
    );
  });
}

/** Each series of groups that only gaps part. */
function findRuns(row: string): Span[][] {
  const runs: Span[][] = [];
  for (const { 0: digits, index: start } of row.matchAll(GROUP)) {
    const group = { start, end: start + digits.length, digits };
    if (FIGURE_GOES_ON.test(row.slice(group.end))) continue;
    const last = runs.at(-1)?.at(-1);
    if (last && GAP.test(row.slice(last.end, start))) runs.at(-1)?.push(group);
    else runs.push([group]);
  }
  return runs;
}

/** The numbers in a row that are at most one character away from a card's. */
export function findMisreadCardNumbers(row: string): MisreadNumber[] {
  return findRuns(row).flatMap((run) => {
    // A further group of four makes it a longer code or a table. A short one may be an expiry.
    const isEnd = (beyond: Span | undefined): boolean => beyond?.digits.length !== 4;
    return run.flatMap(({ start }, first) => {
      if (!isEnd(run[first - 1])) return [];
      return run.slice(first, first + MOST_GROUPS).flatMap(({ end }, more) => {
        const groups = run.slice(first, first + more + 1).map(({ digits }) => digits);
        const layout = isEnd(run[first + more + 1]) && findLayout(groups);
        if (!layout) return [];
        const hasGaps = more >= Math.max(2, layout.gaps.length - 1);
        const isGrouped = hasGaps && !row.slice(start, end).includes('  ');
        return { start, end, digits: groups.join(''), isGrouped };
      });
    });
  });
}
