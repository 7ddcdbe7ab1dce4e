import { forEachWithPauses, type Pausable } from '../../utils/pausable';
import { Tally } from '../evidence';
import { CARD_NAME, CARD_WORD } from '../cardWords';
import type { Row } from '../rows';
import { findMatches, loosely } from '../text';

const STORE_VALUE = loosely(/GIFT|\bGC\b|(?:STORE|MERCH[A-Z]*) CREDIT|\bEBT\b/);
const NOT_PAYMENT = loosely(
  /LOYAL|MEMBER|REWARD|CLUB|POINTS|BONUS|PERKS|ADVANTAGE|SAVINGS|SHOPPER|EXTRA|PLUS CARD|\bPRO\b/,
  /MERCH|TERMINAL|\b(?:MID|TID|AID|TERM|TEL|SSN|VIN)\b|PHONE|DRIVER|VEHICLE|LICEN[CS]E|CUSTOMER (?:ID|NO)/,
);
const LEFT_ON_CARD = loosely(/REMAIN[A-Z]* BAL|\bBAL \d|CARD BAL|NEW BAL/);
const OTHER_TENDER = loosely(/^CASH(?: TEND[A-Z]*)? \d|(?:\bON|STORE|HOUSE) ACCOUNT/);
const CARD_SLIP = loosely(/APPROV|AUTH|CARD|CHIP|SWIPE/);
const LEAST_SCORE = 2;
const SHORTEST_MASKED_CARD = 12;

const NO_MORE_DIGITS = '(?!\\d|[.,:/]\\d|-\\d+(?![\\d.,]))';
// American Express shows five digits, and an engine may put a space among them.
const MASKED = new RegExp(
  `(?:\\d{4,6} ?)?(?:(?:[X*#•●·×%+] ?-?){3,}|[X*•●]{2}|\\.{3,}|…)[ -]{0,2}\\d??(\\d ?\\d ?\\d ?\\d)${NO_MORE_DIGITS}`,
  'g',
);
const SPELLED_OUT = new RegExp(
  `(?:ENDING(?: ?IN| ?WITH)?|ENDS ?IN|LAST ?(?:4|FOUR)(?: DIGITS)?|CARD ?(?:#|NO|NUMBER))[ .:#*-]{0,6}(\\d{4})${NO_MORE_DIGITS}(?! \\d{4})`,
  'g',
);
// `Visa 4821 (Contactless)`, `MASTERCARD x4821`.
const AFTER_NAME = new RegExp(
  `(?:VISA|CARD|AMEX|EXPRESS|DISCOVER|DEBIT|CREDIT|ACCT|FLEET|\\b(?:MC|VS|VIS?|AX|WEX))[ .:#*X×•·(/-]{0,6}(\\d{4})${NO_MORE_DIGITS}(?! \\d{4})`,
  'g',
);
const BEFORE_NAME = /[*X](\d{4}) {0,2}(?:VISA|MASTER|AMEX|DISCOVER|DEBIT)/g;

/** What the nearest words say about the card: on its own row, or else just above or below. */
function contextWeight(rows: readonly Row[], at: number): number {
  const words = (offset: number): string => rows[at + offset]?.words ?? '';
  for (const offset of [0, -1, 1, -2]) {
    const isAbove = offset <= 0;
    if (isAbove && STORE_VALUE.test(words(offset))) return -Infinity;
    if (CARD_NAME.test(words(offset))) return offset === 0 ? 3 : 2;
    if (isAbove && NOT_PAYMENT.test(words(offset))) return -Infinity;
  }
  if ([0, 1, 2, 3].some((offset) => LEFT_ON_CARD.test(words(offset)))) return -Infinity;
  return CARD_WORD.test(words(0)) || CARD_WORD.test(words(-1)) ? 1 : 0;
}

/** On a sale paid in cash or on account, a masked number is a loyalty or trade account's. */
function isPaidWithoutCard(rows: readonly Row[]): boolean {
  const says = (pattern: RegExp): boolean => rows.some(({ words }) => pattern.test(words));
  return says(OTHER_TENDER) && !says(CARD_NAME) && !says(CARD_SLIP);
}

function formatWeight(pattern: RegExp, printed: string): number {
  if (pattern === SPELLED_OUT) return 2;
  if (pattern !== MASKED) return 0;
  return printed.replace(/ /g, '').length >= SHORTEST_MASKED_CARD ? 2 : 1;
}

/** The last four digits of the card that paid. */
export function* findLast4(rows: readonly Row[]): Pausable<string | undefined> {
  if (isPaidWithoutCard(rows)) return undefined;
  const tally = new Tally<string>();
  yield* forEachWithPauses(rows, (row, at) => {
    for (const pattern of [MASKED, SPELLED_OUT, AFTER_NAME, BEFORE_NAME]) {
      for (const [printed, digits = ''] of findMatches(row.text.toUpperCase(), pattern)) {
        const last4 = digits.replace(/ /g, '');
        tally.add(last4, 'printed', formatWeight(pattern, printed) + contextWeight(rows, at));
        // A card that is shown with what is left on it is no bank card, wherever else it is printed.
        if (LEFT_ON_CARD.test(row.words) && !CARD_NAME.test(row.words))
          tally.add(last4, 'store value', -Infinity);
        if (rows.slice(at, at + 3).some(({ words }) => words.includes('DECLINED')))
          tally.add(last4, 'declined', -0.5);
      }
    }
  });
  return tally.winner(LEAST_SCORE);
}
