import { hasCardNumber } from '../capture/cardNumbers';
import { Tally } from './evidence';
import { CARD_NAME } from './labels';
import { type Row, rowsOf } from './rows';
import { loosely, wordsOf } from './text';
import type { RecognizedPage } from './types';

const NOT_PAYMENT = loosely(
  /LOYAL|MEMBER|REWARD|GIFT|\bGC\b|CLUB|POINTS|BONUS|PERKS|ADVANTAGE|SAVINGS|SHOPPER|STORE CREDIT|\bEBT\b/,
  /EXTRA|PLUS CARD|MERCH|TERMINAL|\b(?:MID|TID|AID|TERM|TEL|SSN|VIN)\b|PHONE|DRIVER|VEHICLE|LICEN[CS]E|CUSTOMER (?:ID|NO)|\bPRO\b/,
);
const CARD_WORD = loosely(/CARD|ACCOUNT|ACCT|\bPAN\b/);
const LEFT_ON_CARD = loosely(/REMAIN[A-Z]* BAL|^BAL\b|CARD BAL|NEW BAL/);
const END = '(?![\\d/]|[.,:]\\d)';
const MASKED = new RegExp(
  `(?:(?:[X*#•●·×%+] ?-?){3,}|[X*•●]{2}|\\.{3,}|…)[ -]{0,2}\\d?(\\d{4})${END}`,
  'g',
);
const SPELLED_OUT = new RegExp(
  `(?:ENDING(?: ?IN| ?WITH)?|ENDS ?IN|LAST ?(?:4|FOUR)(?: DIGITS)?)[ :#*-]*(\\d{4})${END}`,
  'g',
);
// `Visa 4821 (Contactless)`, `MASTERCARD x4821`, `Card #: 4821`.
const BARE = new RegExp(
  `(?:VISA|CARD|AMEX|EXPRESS|DISCOVER|DEBIT|CREDIT|ACCT|\\bMC)(?: ?N(?:O|UMBER))?[ .:#*X(-]{0,6}(\\d{4})${END}`,
  'g',
);

/** What the nearest words say about the card: on its own row, or else just above or below. */
function contextWeight(rows: readonly Row[], at: number): number {
  const words = (row: number): string => wordsOf(rows[row]?.text ?? '');
  if ([1, 2, 3].some((down) => LEFT_ON_CARD.test(words(at + down))) && !CARD_NAME.test(words(at)))
    return -Infinity;
  for (const row of [at, at - 1, at + 1, at - 2]) {
    const isPayment = CARD_NAME.test(words(row));
    if (row <= at && NOT_PAYMENT.test(words(row)) && !isPayment) return -Infinity;
    if (isPayment) return row === at ? 3 : 2;
  }
  return CARD_WORD.test(words(at)) || CARD_WORD.test(words(at - 1)) ? 1 : 0;
}

/** The last four digits of the card that paid. */
export function findLast4(rows: readonly Row[]): string | undefined {
  const tally = new Tally<string>();
  rows.forEach((row, at) => {
    const text = row.text.toUpperCase();
    for (const pattern of [MASKED, SPELLED_OUT, BARE]) {
      for (const { 0: whole, 1: digits = '' } of text.matchAll(pattern)) {
        const isCardLength = pattern !== MASKED || whole.replace(/ /g, '').length >= 10;
        const weight = pattern === BARE || !isCardLength ? 0 : 2;
        tally.add(digits, 'printed', weight + contextWeight(rows, at));
      }
    }
  });
  return tally.winner(2);
}

/** Whether a full card number is printed on the page. */
export function showsCardNumber(page: RecognizedPage): boolean {
  return rowsOf(page).some((row) => hasCardNumber(row.text));
}
