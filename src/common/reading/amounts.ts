import { MAX_WHOLE_DIGITS } from '../model/money';
import { findMatches } from './text';

export interface Amount {
  cents: number;
  negative: boolean;
  start: number;
  end: number;
}

// Engines may put a space on either side of the decimal mark, and read a zero as a letter.
const NUMBER =
  /(?:\d{1,3}(?:[ .]\d{3})+(?=,)|\d{1,3}(?:(?:, ?|')\d{3})+|\d+|[Oo](?=\.))?(?: ?[.,] ?|:)[\dOo]{2}/g;
const CURRENCY_BEFORE = /(?:[$€£]|RM) {0,2}$/;
const MINUS_BEFORE = /(?:(?:^|[^-\w])-(?:(?:[$€£]|RM) ?)?|(?:[$€£]|RM) ?- ?)$/;
const MINUS_AFTER = /^(?:-(?![-\w])| ?CR\b)/;
// A longer number, a rate, a unit price, a weight, or part of a date or a time.
const NOT_MONEY_AFTER = /^(?:\d|[.,:/]\d| ?%| ?\/ ?[a-z]| ?(?:[ap]m|lbs?|kg|oz|gal)\b)/i;

function isMoney(number: string, before: string, after: string): boolean {
  if (NOT_MONEY_AFTER.test(after) || /\d[.,:/]?$/.test(before)) return false;
  if (number.includes(':')) return /^\d/.test(number) && CURRENCY_BEFORE.test(before);
  if (/[Oo]$/.test(number) && /^[a-z]{2}/i.test(after)) return false;
  // With no whole part, only `.45` standing alone: not `REF.45`, `MAR 3, 26` or `,45`.
  const standsAlone =
    /^ \.\d/.test(number) || (/^\.\d/.test(number) && /(?:^|[\s$€£-])$/.test(before));
  return /^[\dOo]/.test(number) || standsAlone;
}

/** The sums of money in a row, left to right. */
export function findAmounts(text: string): Amount[] {
  const amounts: Amount[] = [];
  for (const { 0: number, index: start } of findMatches(text, NUMBER)) {
    const end = start + number.length;
    const [before, after] = [text.slice(Math.max(0, start - 8), start), text.slice(end, end + 8)];
    if (!isMoney(number, before, after)) continue;
    const cents = Number(number.replace(/[Oo]/g, '0').replace(/\D/g, ''));
    if (cents >= 100 * 10 ** MAX_WHOLE_DIGITS) continue;
    const bracketed = /\([$€£]? ?$/.test(before) && /^ ?\)/.test(after);
    const negative = bracketed || MINUS_BEFORE.test(before) || MINUS_AFTER.test(after);
    amounts.push({ cents, negative, start, end });
  }
  return amounts;
}

export const hasAmount = (text: string): boolean => findAmounts(text).length > 0;

/** `1 380.00` as `1380.00`. */
export function withThousandsJoined(text: string): string {
  return text.replace(
    /(^|[^\w.,/#-]|[^\w]-)([1-9]\d{0,2}(?: \d{3})+)(?=\.\d\d(?!\d))/g,
    (_, before: string, groups: string) => before + groups.replace(/ /g, ''),
  );
}
