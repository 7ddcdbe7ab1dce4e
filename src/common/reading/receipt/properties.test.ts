import fc from 'fast-check';
import { printedPage } from '../../../../test/receipts/printedPage';
import { SAMPLES, TODAY } from '../../../../test/receipts/samples';
import { hasCardNumber } from '../../model/cardNumbers';
import { earliestDay, isDay } from '../../utils/days';
import { formatCents } from '../../model/money';
import { readReceipt } from '../../../../test/receipts/readReceipt';
import { showsCardNumber } from '..';

const options = { seed: 20270105, numRuns: 300 };
const context = { locale: 'en-US', today: TODAY };

const sampleRows = Object.values(SAMPLES).flatMap(({ print }) => print.split('\n'));
const token = fc.oneof(
  fc.constantFrom(...sampleRows.flatMap((row) => row.split(/ +/)), '4111 1111 1111 1111'),
  fc.nat(2e11).map(formatCents),
  fc.nat(20_000).map(formatCents),
  fc.tuple(fc.nat(40), fc.nat(40), fc.nat(99)).map((parts) => parts.join('/')),
);
const text = fc.oneof(
  fc.constantFrom(...sampleRows),
  fc.array(token, { maxLength: 5 }).map((tokens) => tokens.join(' ')),
  fc.string({ unit: 'binary' }),
);
const stackedPage = fc
  .array(text, { maxLength: 40, size: 'max' })
  .map((rows) => printedPage(rows.join('\n')));
const coordinate = fc.oneof(fc.integer({ min: -50, max: 400 }), fc.double());
const point = fc.tuple(coordinate, coordinate);
const scatteredPage = fc.record({
  lines: fc.array(
    fc.record({
      text,
      box: fc.tuple(coordinate, coordinate, coordinate, coordinate),
      corners: fc.option(fc.oneof(fc.tuple(point, point, point, point), fc.array(point)), {
        nil: undefined,
      }),
    }),
  ),
});

function expectValid({ date, merchant, total, tax, last4 }: ReturnType<typeof readReceipt>) {
  if (date !== undefined)
    expect(isDay(date) && date <= TODAY && date >= earliestDay(TODAY)).toBe(true);
  for (const money of [total, tax]) expect(money ?? '0.00').toMatch(/^\d{1,9}\.\d\d$/);
  expect(Number(tax ?? 0)).toBeLessThanOrEqual(Number(total ?? Infinity));
  expect(last4 ?? '0000').toMatch(/^\d{4}$/);
  expect(merchant ?? 'none').toMatch(/^\S.{0,59}$/);
  expect(hasCardNumber(merchant ?? '')).toBe(false);
}

it('suggests only what validation accepts, for any text, boxes and locale', () => {
  const pages = fc.array(fc.oneof(stackedPage, scatteredPage), { maxLength: 3 });
  const locale = fc.oneof(fc.constantFrom('en-US', 'en-GB'), fc.string());
  fc.assert(
    fc.property(pages, locale, (pages, locale) => {
      expectValid(readReceipt(pages, { locale, today: TODAY }));
      pages.forEach(showsCardNumber);
    }),
    options,
  );
});

it('reads any bill that adds up, at any slight tilt and in any order of lines', () => {
  const bills = fc.record({
    items: fc.array(fc.integer({ min: 50, max: 90_000 }), { minLength: 1, maxLength: 8 }),
    rate: fc.integer({ min: 0, max: 12 }),
    tip: fc.nat(3000),
    extraCash: fc.nat(5000),
    degrees: fc.integer({ min: -5, max: 5 }),
  });
  fc.assert(
    fc.property(bills, ({ items, rate, tip, extraCash, degrees }) => {
      const subtotal = items.reduce((a, b) => a + b);
      const tax = Math.round((subtotal * rate) / 100);
      const total = subtotal + tax + tip;
      const print = [
        ...items.map((cents) => ['Lumber', cents] as const),
        ...Object.entries({
          Subtotal: subtotal,
          Tax: tax,
          Tip: tip,
          Total: total,
          Cash: total + extraCash,
          Change: extraCash,
        }),
      ].map(([label, cents]) => label.padEnd(16) + formatCents(cents).padStart(10));
      const lines = [...printedPage(print.join('\n'), { degrees }).lines].reverse();
      expect(readReceipt([{ lines }], context)).toEqual({
        total: formatCents(total),
        tax: formatCents(tax),
      });
    }),
    options,
  );
});

// A pattern that backtracks badly would outlast the test's time limit on these.
it('gets through long runs of anything', () => {
  const units = [
    '1',
    '1 ',
    '1,111',
    '1.11 ',
    '*',
    '* ',
    'X-',
    'x',
    'A ',
    'TOTAL ',
    'TOTAL INC ',
    '1/',
    '(',
    'a.com ',
    ' ',
    '18% ',
    'Aa aaa ',
  ];
  for (const unit of units) {
    const row = `${unit.repeat(20_000)}!`;
    const lines = Array.from({ length: 60 }, (_, at) => ({
      text: row,
      box: [0, at * 30, 400, 20] as const,
    }));
    expectValid(readReceipt([{ lines }], context));
    expect(showsCardNumber({ lines })).toBe(false);
  }
});

it('gets through thousands of lines in one spot', () => {
  const lines = Array.from({ length: 3000 }, () => ({
    text: 'Total 5.00',
    box: [0, 0, 90, 20] as const,
  }));
  expect(readReceipt([{ lines }], context)).toEqual({ total: '5.00' });
});
