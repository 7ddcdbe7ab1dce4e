import { printedPage } from '../../../test/receipts/printedPage';
import { measureShareWithin } from '../scan/bars';
import { outlineCardNumbers } from './fullCardNumber';

const ROWS = ['TOTAL 1700.00 USD PAID IN FULL', 'VISA 4111 1111 1111 1111 12/28', 'THANK YOU'];

/** The same print with all but one stretch of one row left blank, to give that stretch's corners. */
function findPrint(row: number, text: string, degrees: number) {
  const print = '\n'.repeat(row) + ' '.repeat(ROWS[row].indexOf(text)) + text;
  return printedPage(print, { degrees, corners: true }).lines[0].corners;
}

const withCentres = (line) => ({
  ...line,
  centres: Array.from(line.text, (_, at) => (at + 0.5) / line.text.length),
});

test.each([0, 4, -12, 90, 180])(
  'at %d°, an outline holds the number and no other print',
  (degrees) => {
    const { lines } = printedPage(ROWS.join('\n'), { degrees, corners: true });
    const outlines = outlineCardNumbers({ lines: lines.map(withCentres) });
    const covered = (row, text) => measureShareWithin(findPrint(row, text, degrees), outlines);
    expect(covered(1, '4111 1111 1111 1111')).toBe(1);
    const others = [
      covered(0, ROWS[0]),
      covered(1, 'VISA'),
      covered(1, '12/28'),
      covered(2, ROWS[2]),
    ];
    expect(others).toEqual([0, 0, 0, 0]);
  },
);

test('its margin stops halfway to the next row, and a line with no characters placed is outlined whole', () => {
  const [[topLeft, , bottomRight]] = outlineCardNumbers(printedPage(ROWS.join('\n')));
  expect([topLeft, bottomRight]).toEqual([
    [1995, 2023],
    [2365, 2049],
  ]);
});
