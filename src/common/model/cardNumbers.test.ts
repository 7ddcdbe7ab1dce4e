import { hasCardNumber, takeLastFour, maskCardNumbers } from './cardNumbers';

test.each([
  ['4111111111111111', '****1111'],
  ['paid with 4111 1111 1111 1111 today', 'paid with ****1111 today'],
  ['4111/1111/1111/1111', '****1111'],
  ['4111, 1111, 1111, 1111', '****1111'],
  ['4111_1111_1111_1111', '****1111'],
  ['٤١١١ ١١١١ ١١١١ ١١١١', '****1111'],
  ['5555-5555-5555-4444', '****4444'],
  ['3782 822463 10005', '****0005'],
  ['41 11 11 11 11 11 11 11', '****1111'],
  ['4111 1111 1111 1111 12/28', '****1111 12/28'],
  ['job 77 4111111111111111', 'job 77 ****1111'],
  ['4111111111111111 6011111111111117', '****1111 ****1117'],
])('masks %s', (text, masked) => {
  expect(maskCardNumbers(text)).toBe(masked);
});

test.each([
  ['a wrong check digit', '4111111111111112'],
  ['no issuer', '1234567890123452'],
  ['a phone number', '415-555-0132'],
  ['a masked card', '************1111'],
  ['a tracking number', '9400111899223197428490'],
])('leaves %s alone', (_, text) => {
  expect(hasCardNumber(text)).toBe(false);
});

test('a last-4 field keeps the last four of a pasted card, and short entries whole', () => {
  expect(takeLastFour('5555 5555 5555 4444 12/28')).toBe('4444');
  expect(takeLastFour('****0005')).toBe('0005');
  expect(takeLastFour('12345')).toBe('12345');
});
