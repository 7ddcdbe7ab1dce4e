import fc from 'fast-check';
import { runAtOnce } from '../../../../src/common/utils/pausable';
import { listConfirmedKeys } from './confirmedKeys';
import { listDifferences } from './differences';
import { matchCharges } from './matchCharges';
import { extractMerchant } from './merchantNames';
import { readPrintedFacts } from './printedFacts';

const DAY = 20_800;

const charge = (changes = {}) => ({
  ...{ id: 'c', dayNumber: DAY, isPostingDay: false, statementDays: [DAY - 15, DAY + 15] },
  ...{
    cents: 6216,
    description: 'SHELL OIL 5744',
    card: '0412',
    digits: ['0412'],
    holderIds: ['ann'],
  },
  ...changes,
});

function receipt({ merchant = 'Shell', printed = [], ...changes } = {}) {
  const pageTexts = [{ lines: printed.map((text) => ({ text })) }];
  return {
    ...{ documentId: 'r', dayNumber: DAY, cents: 6216, merchant, last4: '', senderId: 'ann' },
    ...readPrintedFacts(merchant, pageTexts),
    ...changes,
  };
}

function match(charges, receipts) {
  receipts.sort((one, other) => one.dayNumber - other.dayNumber);
  const input = { charges, receipts, tied: [], isRefused: () => false, needsClerk: () => false };
  return runAtOnce(matchCharges(input));
}

function describeMatches(charges, receipts) {
  const { ties, proposals } = match(charges, receipts);
  const name = ({ charge, receipt }) => `${charge.id}=${receipt.documentId}`;
  return [ties.map(name), proposals.map(name)];
}

test.each([
  ['the same', {}, {}, 'tied', []],
  ['another name', {}, { merchant: 'Corner Mart' }, 'tied', ['merchant']],
  [
    'an order that ships later',
    { description: 'AMZN Mktp US*2K4' },
    { merchant: 'Amazon', dayNumber: DAY - 3 },
    'tied',
    ['date'],
  ],
  [
    "a colleague with the holder's card",
    { cents: 2000 },
    { cents: 2000, senderId: 'bob', last4: '0412' },
    'tied',
    ['sender'],
  ],
  [
    'a day of posting',
    { cents: 2000, isPostingDay: true },
    { cents: 2000, dayNumber: DAY - 2 },
    'tied',
    [],
  ],
  ['a refund', { cents: -6216 }, { cents: -6216 }, 'tied', []],
  ['a tip', { cents: 7400 }, {}, 'proposed', ['tip']],
  [
    'a tip on a card of nobody known',
    { cents: 7400, holderIds: [], digits: [] },
    {},
    'proposed',
    ['tip'],
  ],
  [
    'a misread total',
    {},
    { cents: 10000, printed: ['TOTAL 62.16', 'CASH 100.00'] },
    'proposed',
    ['total'],
  ],
  ['a refund sent as a purchase', { cents: -6216 }, { printed: ['62.16'] }, 'proposed', ['total']],
  [
    'a round sum on another day',
    { cents: 2000 },
    { cents: 2000, dayNumber: DAY - 2 },
    'proposed',
    ['date'],
  ],
  ["last month's equal purchase", {}, { dayNumber: DAY - 30, last4: '0412' }, 'proposed', ['date']],
  [
    "a colleague's round sum",
    { cents: 2000 },
    { cents: 2000, senderId: 'bob' },
    'proposed',
    ['sender'],
  ],
  ['another card', {}, { last4: '7788' }, 'proposed', ['card']],
  [
    "a colleague's own equal purchase",
    { cents: 2000 },
    { cents: 2000, senderId: 'bob', last4: '7788' },
    'neither',
    null,
  ],
  ['another purchase that day', {}, { cents: 1899, merchant: 'Depot' }, 'neither', null],
])('%s', (_, ofCharge, ofReceipt, outcome, differences) => {
  const { ties, proposals } = match([charge(ofCharge)], [receipt(ofReceipt)]);
  const found = { tied: ties.map(listDifferences), proposed: proposals.map(listDifferences) };
  expect(found).toEqual({
    tied: [],
    proposed: [],
    ...(differences && { [outcome]: [differences] }),
  });
});

test('a daily charge goes by its day, and leaves the day without a receipt open', () => {
  const charges = [0, 1, 2].map((at) => charge({ id: `c${at}`, dayNumber: DAY + at }));
  const receipts = [0, 2].map((at) => receipt({ documentId: `r${at}`, dayNumber: DAY + at }));
  expect(describeMatches(charges, receipts)).toEqual([['c0=r0', 'c2=r2'], []]);
});

test('a receipt that fits two merchants alike is only proposed', () => {
  const charges = [charge(), charge({ id: 'd', description: 'PILOT 0048' })];
  expect(describeMatches(charges, [receipt({ merchant: 'Welcome' })])).toEqual([[], ['c=r']]);
});

test('a second copy never hides the lack of an equal charge’s receipt', () => {
  const charges = [charge(), charge({ id: 'd' })];
  const send = (...times) =>
    times.map((time, at) => receipt({ documentId: `r${at}`, printed: [time] }));
  expect(describeMatches(charges, send('10:42', '10:42'))).toEqual([['c=r0'], ['d=r1']]);
  expect(describeMatches(charges, send('10:42', '16:05'))).toEqual([['c=r0', 'd=r1'], []]);
  const nextDay = [charge(), charge({ id: 'd', dayNumber: DAY + 1 })];
  expect(describeMatches(nextDay, send('', ''))).toEqual([['c=r0'], []]);
});

test('nothing is in two matches, and no tie has another amount', () => {
  const common = {
    dayNumber: fc.integer({ min: DAY, max: DAY + 3 }),
    cents: fc.constantFrom(1200, 1380, 475),
  };
  const charges = fc.array(
    fc.record({ ...common, description: fc.constantFrom('SHELL', 'PILOT') }).map(charge),
  );
  const receipts = fc.array(
    fc.record({ ...common, senderId: fc.constantFrom('ann', 'bob') }).map(receipt),
  );
  fc.assert(
    fc.property(charges, receipts, (...input) => {
      const { ties, proposals } = match(...input);
      const sides = [...ties, ...proposals].flatMap(({ charge, receipt }) => [charge, receipt]);
      expect(new Set(sides).size).toBe(sides.length);
      expect(ties.filter(({ charge, receipt }) => charge.cents !== receipt.cents)).toEqual([]);
    }),
    { seed: 27 },
  );
});

test.each([
  [{ last4: '0412', taxCents: 216, printed: ['Subtotal 60.00'] }, 'total tax date merchant last4'],
  [{ last4: '0472', taxCents: 276, printed: ['Subtotal 60.00'], merchant: 'Shel' }, 'total date'],
  [{ cents: 5000, taxCents: 200, printed: ['48.00'], dayNumber: DAY - 1, merchant: 'Oil' }, ''],
])('a charge confirms only what agrees: %j', (changes, keys) => {
  expect(listConfirmedKeys({ charge: charge(), receipt: receipt(changes) }).join(' ')).toBe(keys);
});

test.each([
  ['SHELL OIL 57442255', 'Shell Oil'],
  ['SQ *RIVER CAFE 0412 TULSA', 'River Cafe'],
  ["MCDONALD'S F5271", "Mcdonald's"],
  ['7-ELEVEN #3301', '7-Eleven'],
  ['AMAZON.COM*2K4', 'Amazon.com'],
  ['76 - STATION', '76 - Station'],
])('a holder is asked for "%s" as "%s"', (description, merchant) => {
  expect(extractMerchant(description)).toBe(merchant);
});
