import { withAsciiDigits } from '../utils/digits';

const ISSUERS = [
  { prefix: /^4/, lengths: [13, 16, 19] }, // Visa
  { prefix: /^(5[1-5]|2[2-7])/, lengths: [16] }, // Mastercard
  { prefix: /^3[47]/, lengths: [15] }, // American Express
  { prefix: /^3[0689]/, lengths: [14, 16] }, // Diners Club
  { prefix: /^(6011|35|62|64|65)/, lengths: [16, 17, 18, 19] }, // Discover, JCB, UnionPay
  { prefix: /^(690046|707138|7088)/, lengths: [19] }, // WEX and Voyager fuel cards
];
const MOST_GROUPS = 5;
/** Fewer digits than this give no card away. */
const FEWEST_REVEALING = 12;
const USUAL_LENGTH = 16;
const DIGIT_RUN = /\d+(?:[\s.,/\\_|*+·•\-\u00ad\u200b-\u2015\u2212、。،]{1,3}\d+)*/g;

/** Where a number stands in a text, and its digits as 0 to 9. */
export interface Span {
  start: number;
  end: number;
  digits: string;
}

function passesLuhn(digits: string): boolean {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    const value = Number(digits[digits.length - 1 - place]) * (place % 2 === 1 ? 2 : 1);
    sum += value > 9 ? value - 9 : value;
  }
  return sum % 10 === 0;
}

function lengthsFor(digits: string): number[] {
  return ISSUERS.find(({ prefix }) => prefix.test(digits))?.lengths ?? [];
}

function isCard({ digits }: Span): boolean {
  return lengthsFor(digits).includes(digits.length) && passesLuhn(digits);
}

function canBecomeCard({ digits }: Span): boolean {
  const { length } = digits;
  return length >= FEWEST_REVEALING && lengthsFor(digits).some((full) => full > length);
}

/** Each run of digits in the text, as its groups. */
export function findDigitRuns(text: string): Span[][] {
  return Array.from(withAsciiDigits(text).matchAll(DIGIT_RUN), (run) =>
    Array.from(run[0].matchAll(/\d+/g), ({ 0: digits, index }) => {
      const start = run.index + index;
      return { start, end: start + digits.length, digits };
    }),
  );
}

export function joinSpans(first: Span, last: Span): Span {
  return { start: first.start, end: last.end, digits: first.digits + last.digits };
}

/** The numbers that a run may mean: all of it, or a part that is grouped as cards are printed. */
function listCandidateNumbers(groups: Span[]): Span[] {
  const numbers = [groups.reduce(joinSpans)];
  groups.forEach((_, at) => {
    let number: Span | undefined;
    for (const group of groups.slice(at, at + MOST_GROUPS)) {
      number = number ? joinSpans(number, group) : group;
      numbers.push(number);
      if (group.digits.length < 4) break;
    }
  });
  return numbers;
}

/** Plausible full card numbers (issuer prefix, length and check digit), in order. */
export function findCards(text: string): Span[] {
  const cards: Span[] = [];
  for (const card of findDigitRuns(text).flatMap(listCandidateNumbers).filter(isCard)) {
    if (card.start >= (cards[cards.length - 1]?.end ?? 0)) cards.push(card);
  }
  return cards;
}

/** The number at the caret, if a few more digits can make a card number of it. */
export function findUnfinishedCard(text: string, caret: number): Span | undefined {
  const typedUpTo = withAsciiDigits(text.slice(0, caret)).replace(/[^\da-z]{1,3}$/i, '').length;
  return findDigitRuns(text)
    .flatMap(listCandidateNumbers)
    .find((number) => number.start <= caret && typedUpTo <= number.end && canBecomeCard(number));
}

export function hasCardNumber(text: string): boolean {
  return findCards(text).length > 0;
}

/** The spans must be in order and apart. */
export function replaceSpans(text: string, spans: Span[], by: (span: Span) => string): string {
  return spans.reduceRight(
    (result, span) => result.slice(0, span.start) + by(span) + result.slice(span.end),
    text,
  );
}

export function maskCardNumbers(text: string, cards = findCards(text)): string {
  return replaceSpans(text, cards, ({ digits }) => `****${digits.slice(-4)}`);
}

/** What a last-4 field keeps of typed or pasted text. A whole card number leaves its last four. */
export function takeLastFour(text: string): string {
  const card = findCards(text)[0]?.digits;
  const digits = card ?? withAsciiDigits(text).replace(/\D/g, '');
  return card || digits.length >= USUAL_LENGTH ? digits.slice(-4) : digits;
}
