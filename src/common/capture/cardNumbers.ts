const ISSUERS = [
  /^4(\d{12}|\d{15}|\d{18})$/, // Visa
  /^(5[1-5]|2[2-7])\d{14}$/, // Mastercard
  /^3[47]\d{13}$/, // American Express
  /^3[0689]\d{12}(\d{2})?$/, // Diners Club
  /^(6011\d{12}|(35|62|64|65)\d{14})\d{0,3}$/, // Discover, JCB, UnionPay
  /^(690046|707138|7088\d\d)\d{13}$/, // WEX and Voyager fuel cards
];
const MOST_GROUPS = 5;
const DIGIT_RUN = /\d+(?:[\s.\-–]{1,3}\d+)*/g;
const LONG_RUN = /\d(?:[\s.\-–]{0,3}\d){11}/;

interface Span {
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

function asCard(groups: Span[]): Span | undefined {
  const digits = groups.map((group) => group.digits).join('');
  const [first] = groups;
  const last = groups[groups.length - 1];
  const plausible = ISSUERS.some((issuer) => issuer.test(digits)) && passesLuhn(digits);
  return plausible && first && last ? { start: first.start, end: last.end, digits } : undefined;
}

/** Finds a card that runs into other digits, such as its expiry date, if it is grouped as printed. */
function cardAtStart(groups: Span[]): Span | undefined {
  for (let count = 1; count <= groups.length; count++) {
    const card = asCard(groups.slice(0, count));
    if (card || (groups[count - 1]?.digits.length ?? 0) < 4) return card;
  }
  return undefined;
}

function findCards(text: string): Span[] {
  const cards: Span[] = [];
  for (const run of text.matchAll(DIGIT_RUN)) {
    const groups = Array.from(run[0].matchAll(/\d+/g), ({ 0: digits, index }) => {
      const start = run.index + index;
      return { start, end: start + digits.length, digits };
    });
    let covered = 0;
    groups.forEach((group, at) => {
      if (group.start < covered) return;
      const card =
        (at === 0 ? asCard(groups) : undefined) ?? cardAtStart(groups.slice(at, at + MOST_GROUPS));
      if (!card) return;
      cards.push(card);
      covered = card.end;
    });
  }
  return cards;
}

/** Whether the text holds a plausible full card number: issuer prefix, length and check digit. */
export function hasCardNumber(text: string): boolean {
  return findCards(text).length > 0;
}

export function maskCardNumbers(text: string): string {
  return findCards(text).reduceRight(
    (masked, card) =>
      `${masked.slice(0, card.start)}****${card.digits.slice(-4)}${masked.slice(card.end)}`,
    text,
  );
}

/** Twelve digits in a run may be a card number that is still being typed. */
export function hasLongDigitRun(text: string): boolean {
  return LONG_RUN.test(text);
}

export function withoutLongDigitRuns(text: string): string {
  return text.replace(DIGIT_RUN, (run) => (hasLongDigitRun(run) ? '' : run));
}

/** What a last-4 field keeps of typed or pasted text. A pasted card number leaves its last four. */
export function lastFourOf(text: string): string {
  const digits = findCards(text)[0]?.digits ?? text.replace(/\D/g, '');
  return hasLongDigitRun(digits) ? digits.slice(-4) : digits;
}
