import { printedPage } from '../../../test/receipts/printedPage';
import { printCardSlip, printReceipt, STACK } from '../../../test/receipts/stackPapers';
import { runAtOnce } from '../utils/pausable';
import { findStackStarts, readPaper } from './readPaper';

const CONTEXT = { locale: 'en-US', today: '2027-01-05' };
const [HARBOR, SUMMIT, PINE] = STACK;
const [first, second] = [printReceipt(SUMMIT), printReceipt(PINE)];

function findStarts(prints, kind = 'cc_receipt') {
  const photos = prints.map((print) => [printedPage(print)]);
  return runAtOnce(findStackStarts(kind, photos, CONTEXT));
}

const long = printReceipt({ ...PINE, items: 30 }).split('\n');
const cut = (...ranges) => ranges.map((range) => long.slice(...range).join('\n'));
const withTip = printCardSlip(HARBOR, [
  ['TIP', '8.00'],
  ['TOTAL', '51.20'],
]);

describe.each([
  ['a long receipt', cut([0, 15], [15, 30], [30])],
  ['a long receipt in photos that overlap', cut([0, 20], [14, 37], [33])],
  ['a receipt and its card slip', [printReceipt(HARBOR), printCardSlip(HARBOR)]],
  ['a slip with a tip and its receipt', [withTip, printReceipt(HARBOR)]],
  ['a receipt and a slip with a tip', [printReceipt(HARBOR), withTip]],
  ['a slip with a written tip', [printReceipt(HARBOR), printCardSlip(HARBOR, [['TIP', '____']])]],
  ['a slip that repeats the tax', [printReceipt(HARBOR), printCardSlip(HARBOR, [['TAX', '3.20']])]],
  ['a receipt taken twice', [printReceipt(HARBOR), printReceipt(HARBOR)]],
])('%s', (_, prints) => {
  test('stays one', () => expect(findStarts(prints)).toEqual([0]));
  test('stays one in a stack', () =>
    expect(findStarts([first, ...prints, first])).toEqual([0, 1, prints.length + 1]));
});

test('eight receipts are eight', () => {
  expect(findStarts(STACK.map((sale) => printReceipt(sale)))).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test.each([
  ['another total', { total: '18.77', tax: '1.39' }],
  ['the same total, later', { when: '01/04/2027 15:10' }],
  ['the same total, a day before', { when: '01/03/2027 10:42' }],
  ['the same total, in another shop', { merchant: 'Summit Tools', phone: '555-0199' }],
])('a receipt with %s is a second one', (_, change) => {
  expect(findStarts([printReceipt(HARBOR), printReceipt({ ...HARBOR, ...change })])).toEqual([
    0, 1,
  ]);
});

test('two receipts of one day are two, though one prints no address', () => {
  const bare = first.replace(/\n.*\n.*\n.*/, '\nWelcome\nCashier Dana');
  expect([findStarts([bare, second]), findStarts([second, bare])].join(' ')).toBe('0,1 0,1');
});

test('two fills for the same sum on one day are two', () => {
  const fill = printCardSlip({ merchant: 'Ridge Fuel', total: '40.00' });
  expect(findStarts([fill, fill.replace('10:44', '16:05')])).toEqual([0, 1]);
});

test('an unreadable photo is a paper of its own in a stack, and makes none', () => {
  expect(findStarts([first, '', second])).toEqual([0, 1, 2]);
  expect(findStarts(['', first, second])).toEqual([0, 1, 2]);
  expect(findStarts([first, ''])).toEqual([0]);
});

const printTradePaper = (title, number, ...rows) =>
  [
    `Valley Steel Supply          ${title}`,
    `77 Mill Street               ${title} No: ${number}`,
    'Salem, OR 97301              Date: 01/04/2027',
    '(503) 555-0110               PO Number: 26-0417',
    ...rows,
  ].join('\n');

test('invoices are told apart by their numbers, and keep their later pages', () => {
  const pages = [
    printTradePaper('Invoice', '551020', 'Rebar   40.00'),
    printTradePaper('Invoice', '551020', 'Total due   90.00'),
    'Terms and conditions of sale\nAll claims must be made within ten days',
    printTradePaper('Invoice', '551021', 'Page 1 of 2', 'Rebar   40.00'),
    printTradePaper('Invoice', '551O27', 'Page 2 of 2', 'Total due   90.00'),
  ];
  expect(findStarts(pages, 'ap_invoice')).toEqual([0, 3]);
});

test('two loads on one order are two tickets', () => {
  const tickets = ['774120', '774120', '774123'].map((number) => printTradePaper('Ticket', number));
  expect(findStarts(tickets, 'ap_receiver')).toEqual([0, 2]);
});

describe('one photo', () => {
  const read = (print, photo) => readPaper('cc_receipt', [printedPage(print, photo)], CONTEXT);
  const beside = (left, right) =>
    left
      .split('\n')
      .map((row, at) => row.padEnd(34) + (right.split('\n')[at] ?? ''))
      .join('\n');

  test.each([
    ['side by side', beside(first, second), {}],
    ['side by side and tilted', beside(first, second), { degrees: 6, corners: true }],
    ['one above the other', `${first}\n\n\n${second}`, {}],
  ])('of two receipts %s suggests nothing, and says why', (_, print, photo) => {
    expect(read(print, photo)).toMatchObject({ showsTwoReceipts: true });
    expect(read(print, photo).suggestions).toEqual({});
  });

  test('of a receipt with its card slip is read', () => {
    const print = `${printReceipt(HARBOR)}\n\n\n${printCardSlip(HARBOR)}`;
    expect(read(print).suggestions.total).toBe(HARBOR.total);
  });
});
