import fc from 'fast-check';
import { printedPage } from '../../../../test/receipts/printedPage';
import { readReceipt } from '../../../../test/receipts/readReceipt';
import { type Sample, SAMPLES, TODAY } from '../../../../test/receipts/samples';
import { formatCents } from '../../model/money';

const ROW_ENDINGS = {
  sale: (sub, tax) => [
    ['SUBTOTAL', sub],
    ['SALES TAX', tax],
    ['TOTAL', sub + tax],
  ],
  card: (sub, tax) => [...ROW_ENDINGS.sale(sub, tax), ['VISA', sub + tax]],
  cash: (sub, tax) => [...ROW_ENDINGS.sale(sub, tax), ['CASH', sub + tax + 731], ['CHANGE', 731]],
  untaxed: (sub) => [
    ['TOTAL', sub],
    ['DEBIT', sub],
  ],
  noSubtotal: (sub, tax) => [
    ['TAX', tax],
    ['TOTAL', sub + tax],
    ['VISA', sub + tax],
  ],
  supplyHouse: (sub, tax) => [
    ['SUBTOTAL:', sub],
    ['TOTAL TAX:', tax],
    ['INVOICE 4410 TOTAL:', sub + tax],
    ['M/C:', sub + tax],
    ['TOTAL SAVINGS:', 1250],
  ],
  fuel: (sub) => [
    ['PRE-AUTH', 17_500],
    ['FUEL TOTAL', sub],
    ['CREDIT', sub],
  ],
  fuelHoldLast: (sub) => [
    ['TOTAL', sub],
    ['PRE-AUTH', 17_500],
  ],
};

const bills = fc
  .record({
    items: fc.array(fc.integer({ min: 150, max: 40_000 }), { minLength: 1, maxLength: 12 }),
    ending: fc.constantFrom(...Object.values(ROW_ENDINGS)),
    width: fc.integer({ min: 28, max: 48 }),
    footer: fc.constantFrom('', 'THANK YOU', '\nTHANK YOU'),
  })
  .map(({ items, ending, width, footer }) => {
    const subtotal = items.reduce((a, b) => a + b);
    const rows = [
      ...items.map((cents) => ['DECK SCREWS', cents]),
      ...ending(subtotal, Math.round(subtotal * 0.07)),
    ];
    const priced = rows.map(
      ([label, cents]) => label + formatCents(cents).padStart(width - label.length),
    );
    return {
      print: ['     ACME SUPPLY', '     12 MILL RD', '01/04/27 09:15', ...priced, footer].join(
        '\n',
      ),
    };
  });

const photos = fc.record({
  degrees: fc.integer({ min: -12, max: 12 }).map((halves) => halves / 2),
  corners: fc.boolean(),
  curl: fc.oneof(
    fc.constant(0),
    fc.integer({ min: -10, max: 10 }).map((tenths) => tenths / 10),
  ),
  wave: fc.oneof(
    fc.constant(0),
    fc.integer({ min: -8, max: 8 }).map((tenths) => tenths / 10),
  ),
});

it('reads a supply-house ticket whose amounts lie a row below their labels', () => {
  const print = [
    'NORVALE SUPPLY',
    '12 MILL RD',
    'SUMP PUMP                               812.00',
    'CHECK VALVE                              44.50',
    'SUBTOTAL:                               856.50',
    'TOTAL TAX:                               59.96',
    'INVOICE 4410 TOTAL:                     916.46',
    'M/C:                                    916.46',
    'TOTAL SAVINGS THIS TRIP: $12.50',
    'M/C: XXXXXXXXXXXX4821 AMOUNT: 916.46',
  ].join('\n');
  for (const skew of [-1.1, -0.9, 0.9, 1.1]) {
    expect(
      readReceipt([printedPage(print, { skew })], { locale: 'en-US', today: TODAY }),
    ).toMatchObject({ total: '916.46', tax: '59.96' });
  }
});

it('may blank a total or tax when paper is seen from one side, but never changes it', () => {
  const skews = fc.integer({ min: -12, max: 12 }).map((tenths) => tenths / 10);
  const angles = fc.integer({ min: -6, max: 6 });
  fc.assert(
    fc.property(bills, skews, angles, fc.boolean(), ({ print }, skew, degrees, corners) => {
      const context = { locale: 'en-US', today: TODAY };
      expect(readReceipt([printedPage(print)], context)).toMatchObject(
        readReceipt([printedPage(print, { skew, degrees, corners })], context),
      );
    }),
    { seed: 20270105, numRuns: 200 },
  );
});

it('may blank a suggestion when paper is tilted, curled or listed in another order, but never changes it', () => {
  const papers = fc.oneof(bills, fc.constantFrom(...Object.values<Sample>(SAMPLES)));
  fc.assert(
    fc.property(papers, photos, fc.nat(), ({ print, locale = 'en-US' }: Sample, photo, seed) => {
      const context = { locale, today: TODAY };
      const { lines } = printedPage(print, photo);
      const [shuffled] = fc.sample(fc.shuffledSubarray([...lines], { minLength: lines.length }), {
        seed,
        numRuns: 1,
      });
      expect(readReceipt([printedPage(print)], context)).toMatchObject(
        readReceipt([{ lines: shuffled }], context),
      );
    }),
    { seed: 20270105, numRuns: 500 },
  );
});
