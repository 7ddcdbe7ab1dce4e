import { printedPage } from '../../../test/receipts/printedPage';
import { maskedLines, outlineCardNumbers, showsCardNumber } from './fullCardNumber';

/** Rows are parted by `|`. */
const page = (rows) => printedPage(rows.replaceAll('|', '\n'));
const masked = (rows) => maskedLines(page(rows)).map(({ text }) => text);

test.each([
  '4111 1111|1111 1111',
  '41111111|11111111',
  '4111 1111 1111|1111',
  '4111-1111-|1111-1111',
  'CARD NUMBER: 411111111111|1111 EXP 12/28',
  'VISA 4111|1111 1111 1111',
  'Acct 5555 5555 55|55 4444',
  'AMEX 3782 822463|10005',
  'Please charge my card 6011 1111|1111 1117, expiring 12/28',
  'Card number    Amount|55555555    42.50|55554444',
  'Paid 12/28/26    4111 1111|Thank you    1111 1111',
  'Card number|555555|555555|4444',
  'VISA 4111|1111|1111|1111',
  '4111 1111|1111|1111',
  'CARD 6205 5000|0000 0000|004',
  'CARD 6205|5000|0000|0000|004',
  '6205 5000 0000 0000|004',
  'Card no.    Amount|411111    42.50|111111    tip 5.00|1111',
])('a card number that is wrapped as %s is found and masked', (rows) => {
  expect(showsCardNumber(page(rows))).toBe(true);
  expect(masked(rows).join().match(/\*/g).length).toBeGreaterThanOrEqual(11);
});

test('a column of short numbers keeps its digits, though they pass the check digit', () => {
  expect(masked('Item|4111|1111|1111|1111')).toEqual(['Item', '4111', '1111', '1111', '1111']);
});

test('both of its lines are to be blacked out, and its last four digits stay', () => {
  const rows = 'TOTAL 42.50|VISA 5555 5555|5555 4444|THANK YOU';
  expect(outlineCardNumbers(page(rows)).map(([[, top]]) => top)).toEqual([2023, 2049]);
  expect(masked(rows)).toEqual(['TOTAL 42.50', 'VISA **** ****', '**** 4444', 'THANK YOU']);
});

// The digits on either side of each break make a number that passes the check digit.
test.each([
  'Hammer    41111111|Nails    11111111',
  '411111    Net 30|111111    1111',
  'Order 4111 1111|1111 1111',
  'VISA ************4111|111111111111',
  'VISA 12.41|11111111111111',
  'Tel 411-111-1111|111111 Main Street',
  'CARD 411111111111|1111.50',
  'CARD 4111 1111|TOTAL|1111 1111',
  'Item    Qty|4111    Hammer|1111    Nails|1111    Tape|1111    Glue',
  'Order 4111 1111|1111|1111',
])('%s is no card number', (rows) => {
  expect(showsCardNumber(page(rows))).toBe(false);
});
