import { digitRunsIn, hasCardNumber, joinSpans, type Span } from '../model/cardNumbers';

const MOST_GROUPS = 5;
const USUAL_DIGITS = 16;
/** An amount's cents, a time's minutes and a masked card's last four begin no number. */
const INSIDE_FIGURE = /(?:\d[.,:/]|[*•] ?|xx ?)$/i;
const CELL_END = /^-?(?: {2}|$)/;
const CELL_START = /(?:^| {2})-?$/;
const WORD_END = /^(?:$| |[.,;)](?!\d))/;

/** Neighbouring groups of digits. A line break can leave a short group only at either end. */
function partsIn(row: string): Span[] {
  return digitRunsIn(row).flatMap((groups) =>
    groups.flatMap((first, at) => {
      const parts = [first];
      for (const group of groups.slice(at + 1, at + MOST_GROUPS)) {
        parts.unshift(joinSpans(parts[0] ?? first, group));
        if (group.digits.length < 4) break;
      }
      return parts;
    }),
  );
}

function continued(begun: Span[][], parts: Span[]): Span[][] {
  return begun.flatMap((earlier) => parts.map((part) => [...earlier, part]));
}

const digitsOf = (parts: Span[]): string => parts.map(({ digits }) => digits).join('');

/** Whether the part is all of its row's first or last cell. */
function fillsOuterCell(row: string, { start, end }: Span): boolean {
  const isOuter = start <= 1 || end >= row.length - 1;
  return isOuter && CELL_END.test(row.slice(end)) && !row.slice(start, end).includes('  ');
}

/**
 * Card numbers that begin at the end of a cell in `first`, and go on at the start of one in the
 * rows that follow. Each is given as its parts, one for a row.
 */
export function wrappedCardNumbers(first: string, following: readonly string[]): Span[][] {
  let begun = partsIn(first)
    .filter(
      ({ start, end }) =>
        CELL_END.test(first.slice(end)) && !INSIDE_FIGURE.test(first.slice(0, start)),
    )
    .map((part) => [part]);
  const found: Span[][] = [];
  for (const [at, row] of following.entries()) {
    if (begun.length === 0) break;
    const parts = partsIn(row).filter(({ start }) => CELL_START.test(row.slice(0, start)));
    // Past two rows only outer cells count, since a table of numbers would give countless paths.
    const outer = parts.filter((part) => fillsOuterCell(row, part));
    const lasts = at > 0 ? outer : parts.filter(({ end }) => WORD_END.test(row.slice(end)));
    for (const whole of continued(begun, lasts))
      if (hasCardNumber(digitsOf(whole))) found.push(whole);
    begun = continued(begun, outer).filter((open) => digitsOf(open).length < USUAL_DIGITS);
  }
  return found;
}
