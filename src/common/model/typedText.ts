import { withAsciiDigits } from '../utils/digits';
import { findCards, findUnfinishedCard, replaceSpans, type Span } from './cardNumbers';

// One rule for every field: a card number is stored only once the user says that it is none.

/**
 * Stands in a stored draft for the end of a number that may be a card's. Drafts are searched for this exact
 * text, so it is part of the storage format and is the same in every language.
 */
export const NUMBER_NOT_KEPT = '[number not kept]';

/**
 * How much of a number is stored while it is held back. Once it has a card's length and check digit,
 * that is only the part which names the issuer, since another field may hold its last four.
 */
const KEPT_DIGITS = { unfinished: 11, card: 8 };

/** The card numbers that the user must be asked about. Those already stored were vouched for. */
export function cardsToAskAbout(text: string, stored = ''): Span[] {
  const vouched = findCards(stored).map(({ digits }) => digits);
  return findCards(text).filter(({ digits }) => !vouched.includes(digits));
}

/** Where typing has just changed the text: the end of the part that differs. */
export function caretAfter(before: string, text: string): number {
  let same = 0;
  const most = Math.min(before.length, text.length);
  while (same < most && before[before.length - 1 - same] === text[text.length - 1 - same]) same++;
  return text.length - same;
}

function dropLeadingDigits(text: string, { start, end, digits }: Span, count: number): Span {
  const kept = new RegExp(`^(\\D*\\d){${count}}`).exec(withAsciiDigits(text.slice(start, end)));
  return { start: start + (kept?.[0].length ?? 0), end, digits: digits.slice(count) };
}

/**
 * The text as it may be stored, with a mark for the end of each number that is held back. While the
 * user types at `caret`, that includes one which is a few digits short of a card number.
 */
export function storableText(text: string, stored: string | undefined, caret?: number): string {
  if (text === stored) return text;
  const cards = cardsToAskAbout(text, stored);
  const held = cards.map((card) => dropLeadingDigits(text, card, KEPT_DIGITS.card));
  const unfinished = caret === undefined ? undefined : findUnfinishedCard(text, caret);
  if (unfinished && !stored?.includes(text.slice(unfinished.start, unfinished.end))) {
    if (cards.every(({ start, end }) => end <= unfinished.start || unfinished.end <= start)) {
      held.push(dropLeadingDigits(text, unfinished, KEPT_DIGITS.unfinished));
    }
  }
  held.sort((a, b) => a.start - b.start);
  return replaceSpans(text, held, () => NUMBER_NOT_KEPT);
}
