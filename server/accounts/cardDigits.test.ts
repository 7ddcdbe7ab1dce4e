import { parseStaffList } from './staffList';

const read = (cell) => parseStaffList(`Username\tCards\nann\t${cell}\n`);

test.each([
  ['0412', ['0412']],
  ['412', ['0412']],
  ["'0412", ['0412']],
  ['1,234', ['1234']],
  ['1234.00', ['1234']],
  ['0412, 7788;0412', ['0412', '7788']],
  ['0412 7788 1234', ['0412', '7788', '1234']],
  ['4111, 1111, 1111, 1111', ['4111', '1111']],
  ['Visa x0412 and Amex -41008 / ...7788', ['0412', '1008', '7788']],
  ['**** **** **** 0412', ['0412']],
  ['4111 11XX XXXX 0412', ['0412']],
  ['4111 1111 1111 1111, 378282246310005', ['1111', '0005']],
  ['none', []],
  ['', undefined],
])('the cards "%s" are %j', (cell, cards) => {
  expect(read(cell).members[0].cards).toEqual(cards);
});

test.each([
  ['4.11111E+15', 'Excel has shortened'],
  ['4111111111111110', 'changed to 0'],
  ['4111 1111 1111 1112', 'commas between them'],
  ['1234.567', 'commas between them'],
  ['12345678', 'commas between them'],
])('the cards "%s" are refused, and no full number is shown', (cell, cause) => {
  expect(read(cell).mistakes).toEqual([expect.stringContaining(cause)]);
  expect(read(cell).mistakes[0]).not.toMatch(/1111 ?1111/);
});
