import { hasCardNumber } from '../../src/common/model/cardNumbers';
import { withAsciiDigits } from '../../src/common/utils/digits';
import { requireUnshortened, rowMistake, type Row } from '../config/table';

/** A spreadsheet keeps 15 digits of a number, and writes zeros for the rest. */
const ROUNDED_OFF = /^\d{15}0+$/;
/** What a spreadsheet's number format adds: `1,234` or `1234.00`. */
const FORMATTED_NUMBER = /^-?(\d{1,5}|\d{1,2}[.,' ]\d{3})(?:[.,]00?)?$/;
/** The issuer's digits before those that are hidden: `4111 11XX XXXX `. */
const HIDDEN_MIDDLE = /^\d{4}[ -]?\d{0,2}[ -]?(?:[x*•][ -]?){6,}/i;
const BETWEEN_CARDS = /[,;/|&+]/;
/** American Express names a card by its last five. */
const ONE_CARD = /^\d{4,5}$/;
const FEWEST_IN_FULL_NUMBER = 13;

/** The last four digits of the one card in a cell, with any zeros that a spreadsheet has dropped. */
export function readLastFour(row: Row, cell: string): string {
  requireUnshortened(row, cell.replace(/^-/, ''));
  if (ROUNDED_OFF.test(cell) && !hasCardNumber(cell)) {
    throw rowMistake(
      row,
      'has a card number whose last digit Excel has changed to 0. Format its column as text',
    );
  }
  const number = FORMATTED_NUMBER.exec(cell)?.[1] ?? withAsciiDigits(cell);
  const digits = number.replace(/\D/g, '');
  return digits && digits.slice(-4).padStart(4, '0');
}

function readSpacedCards(row: Row, text: string): string[] {
  const groups = text.replace(HIDDEN_MIDDLE, '').match(/\d+/g) ?? [];
  const mayBeFullNumber =
    groups.join('').length >= FEWEST_IN_FULL_NUMBER && !/\d.*\p{L}.*\d/u.test(text);
  if (mayBeFullNumber && (groups.length === 1 || hasCardNumber(text))) {
    return [readLastFour(row, groups.join(''))];
  }
  if (!mayBeFullNumber && groups.every((group) => ONE_CARD.test(group))) {
    return groups.map((group) => group.slice(-4));
  }
  // The cell is not quoted, since it may hold a mistyped full number.
  throw rowMistake(
    row,
    'has cards that cannot be read. Give the last four digits of each, with commas between them',
  );
}

/** The last four digits of each card in a cell of the staff list, or nothing if it is blank. */
export function readCardList(row: Row, cell: string): string[] | undefined {
  if (!cell) return undefined;
  requireUnshortened(row, cell);
  if (FORMATTED_NUMBER.test(cell)) return [readLastFour(row, cell)];
  const pieces = withAsciiDigits(cell).split(BETWEEN_CARDS);
  return [...new Set(pieces.flatMap((piece) => readSpacedCards(row, piece.trim())))];
}
