export type MoneyFault =
  'notMoney' | 'negative' | 'tooManyDecimals' | 'ambiguousMoney' | 'tooLarge';
export type ParsedMoney = { cents: number } | { fault: MoneyFault };

const MAX_WHOLE_DIGITS = 9;
// Only real currency marks: dropping any letters would turn "5k" into 5.00.
const CURRENCY = '(?:US|CA|AU|NZ|C|A)?\\$|[€£¥]|USD|CAD|AUD|NZD|EUR|GBP|MXN|CHF';
const CURRENCY_AT_EDGE = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'gi');
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads an amount as people type it, with either decimal separator. It never guesses. */
export function parseMoney(typed: string): ParsedMoney {
  const text = typed.trim().replace(CURRENCY_AT_EDGE, '').trim();
  if (!/\d/.test(text)) return { fault: 'notMoney' };
  if (/^[-−(]|[-−)]$/.test(text)) return { fault: 'negative' };
  if (THOUSANDS_OR_DECIMALS.test(text)) return { fault: 'ambiguousMoney' };

  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  const whole = (plain ?? grouped)?.[1]?.replace(/\D/g, '');
  if (whole === undefined) return { fault: 'notMoney' };
  const decimals = plain?.[2] ?? grouped?.[3] ?? '';
  if (decimals.length > 2) return { fault: 'tooManyDecimals' };
  if (whole.length > MAX_WHOLE_DIGITS) return { fault: 'tooLarge' };
  return { cents: Number(whole + decimals.padEnd(2, '0')) };
}

/** The form in which money travels: 4250 becomes `42.50`. */
export function formatCents(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
