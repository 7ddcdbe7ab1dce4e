import { asAsciiNumber } from '../utils/digits';

export type MoneyFault =
  'notMoney' | 'negative' | 'tooManyDecimals' | 'ambiguousMoney' | 'misgrouped' | 'tooLarge';
export type ParsedMoney = { cents: number } | { fault: MoneyFault };

export const MAX_WHOLE_DIGITS = 9;
// Only real currency marks: dropping any letters would turn "5k" into 5.00.
const CURRENCY =
  '(?:US|CA|AU|NZ|C|A|R)?\\$|[£¥฿\\u20a0-\\u20c0]|Rs\\.?|USD|CAD|AUD|NZD|EUR|GBP|MXN|CHF|INR';
const CURRENCY_AT_EDGE = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'gi');
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** In lakhs and crores, as `1,18,000.00`. */
const GROUPED_AS_IN_INDIA = /^([1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function stripCurrency(typed: string): string {
  return asAsciiNumber(typed).replace(CURRENCY_AT_EDGE, '').trim();
}

/** Reads an amount as people type it, with either decimal separator. It never guesses. */
export function parseMoney(typed: string): ParsedMoney {
  const text = stripCurrency(typed);
  if (!/\d/.test(text)) return { fault: 'notMoney' };
  if (/^[-–(]|[-–)]$/.test(text)) return { fault: 'negative' };
  if (THOUSANDS_OR_DECIMALS.test(text)) return { fault: 'ambiguousMoney' };

  const plain = PLAIN.exec(text) ?? GROUPED_AS_IN_INDIA.exec(text);
  const grouped = GROUPED.exec(text);
  const whole = (plain ?? grouped)?.[1]?.replace(/\D/g, '');
  if (whole === undefined) return { fault: /^[\d.,'’\s]+$/.test(text) ? 'misgrouped' : 'notMoney' };
  const decimals = plain?.[2] ?? grouped?.[3] ?? '';
  if (decimals.length > 2) return { fault: 'tooManyDecimals' };
  if (whole.length > MAX_WHOLE_DIGITS) return { fault: 'tooLarge' };
  return { cents: Number(whole + decimals.padEnd(2, '0')) };
}

/** A negative amount as it was typed, without its minus or brackets. */
export function withoutMinus(typed: string): string {
  return stripCurrency(stripCurrency(typed).replace(/^[-–(]+|[-–)]+$/g, ''));
}

/** What an ambiguous amount may have meant: `42.505` is `42.50` or `42505.00`. */
export function listInterpretations(ambiguous: string): [asCents: string, asThousands: string] {
  const text = stripCurrency(ambiguous);
  return [text.slice(0, -1), text.replace(/([.,])(\d+)/, (_, mark, rest) => `${rest}${mark}00`)];
}

/** The form in which money travels: 4250 becomes `42.50`. */
export function formatCents(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
