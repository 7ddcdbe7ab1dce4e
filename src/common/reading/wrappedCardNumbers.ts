import { findDigitRuns, hasCardNumber, joinSpans, type Span } from '../model/cardNumbers';

const MOST_GROUPS = 5;
const MOST_DIGITS = 19;
/** An amount's cents, a time's minutes and a masked card's last four begin no number. */
const INSIDE_FIGURE = /(?:\d[.,:/]|[*•] ?|xx ?)$/i;
const CELL_END = /^-?(?: {2}|$)/;
const CELL_START = /(?:^| {2})-?$/;
const WORD_END = /^(?:$| |[.,;)](?!\d))/;
/** In fours or as 4-6-5, with any of the gaps lost. A product's barcode has 13 digits at most. */
export const CARD_SHAPE =
  /^\d{4}(?:(?:[ ./-]{0,3}\d{4}){3}(?: ?\d{3})?|[ ./-]{0,3}\d{6}[ ./-]{0,3}\d{4,5})$/;

/** One row's share of a number. */
interface Part extends Span {
  /** The row's index. */
  row: number;
  printed: string;
}

export interface WrappedNumber {
  /** One for each row, from the top. */
  parts: Part[];
  /** The parts as they are printed, end to end. */
  printed: string;
}

/** Neighbouring groups of digits. A line break can leave a short group only at either end. */
function findParts(text: string, row: number): Part[] {
  const spans = findDigitRuns(text).flatMap((groups) =>
    groups.flatMap((first, at) => {
      const parts = [first];
      for (const group of groups.slice(at + 1, at + MOST_GROUPS)) {
        parts.unshift(joinSpans(parts[0] ?? first, group));
        if (group.digits.length < 4) break;
      }
      return parts;
    }),
  );
  // A part that spans cells must be all of its row, or a table would give countless parts.
  return spans
    .map((span) => ({ ...span, row, printed: text.slice(span.start, span.end) }))
    .filter(({ printed }) => printed === text || !printed.includes('  '));
}

function extend(begun: readonly WrappedNumber[], parts: readonly Part[]): WrappedNumber[] {
  return begun.flatMap((earlier) =>
    parts.map((part) => ({
      parts: [...earlier.parts, part],
      printed: earlier.printed + part.printed,
    })),
  );
}

const joinDigits = ({ parts }: WrappedNumber): string => parts.map(({ digits }) => digits).join('');

/** Past two rows a part fills its row's first or last cell, and a number keeps to one of them. */
function findSides(text: string, { start, end, printed }: Part): boolean[] {
  const fillsCell = CELL_END.test(text.slice(end)) && !printed.includes('  ');
  return [fillsCell && start <= 1, fillsCell && end >= text.length - 1];
}

/** Card numbers that begin at the end of a cell, and go on at the start of one in the next rows. */
export function findWrappedCardNumbers(rows: readonly string[]): WrappedNumber[] {
  const found: WrappedNumber[] = [];
  /** The numbers that reach the end of the row above, and can still grow. */
  let open: WrappedNumber[] = [];
  const isOnSide = (side: number) => (part: Part) => findSides(rows[part.row]!, part)[side];
  for (const [row, text] of rows.entries()) {
    const parts = findParts(text, row);
    const following = parts.filter(({ start }) => CELL_START.test(text.slice(0, start)));
    const longer = [0, 1].flatMap((side) =>
      extend(
        open.filter((number) => number.parts.slice(1).every(isOnSide(side))),
        following.filter(isOnSide(side)),
      ),
    );
    // A row of one cell is on both sides.
    const distinct = new Map(
      longer.map((it) => [it.parts.map(({ start }) => start) + it.printed, it]),
    );
    const ended = [
      ...extend(
        open.filter((number) => number.parts.length === 1),
        following.filter(({ end }) => WORD_END.test(text.slice(end))),
      ),
      ...Array.from(distinct.values()).filter((number) => number.parts.length > 2),
    ];
    found.push(
      ...ended.filter((it) => CARD_SHAPE.test(it.printed) && hasCardNumber(joinDigits(it))),
    );
    const begun = parts.filter(
      ({ start, end }) =>
        CELL_END.test(text.slice(end)) && !INSIDE_FIGURE.test(text.slice(0, start)),
    );
    open = [...distinct.values(), ...extend([{ parts: [], printed: '' }], begun)].filter(
      (number) => number.parts.length < MOST_GROUPS && joinDigits(number).length < MOST_DIGITS,
    );
  }
  return found;
}
