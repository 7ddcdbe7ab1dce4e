import fc from 'fast-check';
import { printedPage } from '../../../test/receipts/printedPage';
import { maskedLines, showsCardNumber } from './fullCardNumber';

/** Rows are parted by `|`. */
const page = (rows) => printedPage(rows.replaceAll('|', '\n'));
const masked = (rows) => maskedLines(page(rows)).map(({ text }) => text);

test.each([
  ['5105 10511 0510 5100', '**** ***** **** 5100'],
  ['5105 1051 0510 5108 12/28', '**** **** **** 5108 12/28'],
  ['5105 1051 0510 510812/28', '**** **** **** 510812/28'],
  ['4917 4845 5 8989 7107', '**** **** * **** 7107'],
  ['4539-1488-034-6467  19.25', '****-****-***-6467,19.25'],
  ['4539 1488 0B43 6467', '**** **** *B** 6467'],
  ['1539 14880343 6467', '**** ******** 6467'],
  ['VISA 4539148803436461', 'VISA ************6461'],
  ['Card number:|453914880343646', 'Card number:,***********3646'],
])('%s is questioned and masked', (rows, kept) => {
  expect(showsCardNumber(page(rows))).toBe(true);
  expect(masked(rows).join()).toBe(kept);
});

test('no one character that is changed, doubled or dropped hides a grouped number', () => {
  const numbers = ['4539 1488 0343 6467', '3782 822463 10005', '6205 5000 0000 0000 004'];
  const faults = fc.constantFrom('', '$&$&', ...'0123456789BSZ');
  fc.assert(
    fc.property(fc.constantFrom(...numbers), fc.nat(), faults, (number, place, fault) => {
      const at = place % number.length;
      fc.pre(number[at] !== ' ');
      const read = number.slice(0, at) + number[at].replace(/\d/, fault) + number.slice(at + 1);
      expect(showsCardNumber(page(`TOTAL  19.25|${read}|THANK YOU`))).toBe(true);
      // The first 16 of 19 digits can pass the check digit by themselves.
      const mostLeft = number.length > 19 ? 7 : 4;
      expect(masked(read).join().match(/\d/g).length).toBeLessThanOrEqual(mostLeft);
    }),
    { seed: 21, numRuns: 500 },
  );
});

test.each([
  'Survey code 4539 1488 0343 6461',
  'Gift card 6011 1111 1111 1112',
  '4539 1488 0343 6461 2210 7781',
  '4539    1488    0343    6461',
  '2024 2025 2026 2027',
  '4539148803436461',
  'Account 4539148803436461',
  'VISA  Ref 4539148803436461',
  '4539 14XX XXXX 6467',
  '4539 1488 0343 6461.50',
  'Tel 415 555 0142 415 555',
])('%s is left alone', (rows) => {
  expect(showsCardNumber(page(rows))).toBe(false);
  expect(masked(rows).join()).not.toContain('*');
});
