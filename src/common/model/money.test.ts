import fc from 'fast-check';
import { formatCents, parseMoney } from './money';

test.each([
  ['42.5', 4250],
  ['42,50', 4250],
  ['42.50', 4250],
  ['42', 4200],
  ['42.', 4200],
  ['.5', 50],
  ['0', 0],
  ['007.10', 710],
  ['19.99', 1999],
  ['$1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234,50 €', 123450],
  ['1\u202f234,50', 123450],
  ["1'234.50", 123450],
  ['1,234,567', 123456700],
  [' usd 12.00 ', 1200],
  ['٤٢٫٥٠', 4250],
  ['\u200f۱٬۲۳۴٫۵', 123450],
  ['४२.५०', 4250],
  ['４２．５０', 4250],
  ['1,18,000.00', 11800000],
  ['₹ 1,00,00,000', 1000000000],
  ['Rs. 450', 45000],
])('%s is %i cents', (typed, cents) => {
  expect(parseMoney(typed)).toEqual({ cents });
});

test.each([
  ['1,234', 'ambiguousMoney'],
  ['1.234', 'ambiguousMoney'],
  ['0.555', 'tooManyDecimals'],
  ['1,234.567', 'tooManyDecimals'],
  ['-5', 'negative'],
  ['-$5', 'negative'],
  ['$-5', 'negative'],
  ['(5.00)', 'negative'],
  ['5.00-', 'negative'],
  ['1234567890', 'tooLarge'],
  ['', 'notMoney'],
  ['.', 'notMoney'],
  ['5k', 'notMoney'],
  ['1e3', 'notMoney'],
  ['42 50', 'misgrouped'],
  ['1,23,4.00', 'misgrouped'],
  ['1.234.50', 'misgrouped'],
  ['4²', 'notMoney'],
])('%s is refused as %s', (typed, fault) => {
  expect(parseMoney(typed)).toEqual({ fault });
});

test('an amount means the same as any locale writes it', () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'es-MX',
    'en-IN',
    'ar-EG',
    'fa-IR',
    'bn-BD',
    'my-MM',
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000_000 }), locales, (cents, locale) => {
      const typed = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseMoney(typed)).toEqual({ cents });
      expect(parseMoney(formatCents(cents))).toEqual({ cents });
    }),
    { seed: 1 },
  );
});
