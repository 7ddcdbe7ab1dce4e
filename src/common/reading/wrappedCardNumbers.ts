import { digitRunsIn, hasCardNumber, joinSpans, type Span } from '../model/cardNumbers';

const MOST_GROUPS = 5;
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

/** Card numbers that begin at the end of a cell, and go on at the start of one in the next row. */
export function wrappedCardNumbers(upper: string, lower: string): [first: Span, rest: Span][] {
  const firsts = partsIn(upper).filter(
    ({ start, end }) =>
      CELL_END.test(upper.slice(end)) && !INSIDE_FIGURE.test(upper.slice(0, start)),
  );
  if (firsts.length === 0) return [];
  const rests = partsIn(lower).filter(
    ({ start, end }) => CELL_START.test(lower.slice(0, start)) && WORD_END.test(lower.slice(end)),
  );
  return firsts.flatMap((first) =>
    rests
      .filter((rest) => hasCardNumber(first.digits + rest.digits))
      .map((rest): [Span, Span] => [first, rest]),
  );
}
