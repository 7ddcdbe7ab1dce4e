import { printedPage } from '../../../../test/receipts/printedPage';
import { type Sample, SAMPLES, TODAY } from '../../../../test/receipts/samples';
import { readReceipt } from '../../../../test/receipts/readReceipt';

const samples = Object.entries<Sample>(SAMPLES);

describe.each(samples)('%s', (_name, { print, locale = 'en-US', expected }) => {
  const context = { locale, today: TODAY };

  it('is read', () => {
    expect(readReceipt([printedPage(print)], context)).toEqual(expected);
  });

  it('is read from lines in any order', () => {
    const lines = [...printedPage(print).lines].sort((a, b) => a.text.localeCompare(b.text));
    expect(readReceipt([{ lines }], context)).toEqual(expected);
  });

  it('is read at any angle from corners', () => {
    for (const degrees of [-25, 8, 90, 180]) {
      expect(readReceipt([printedPage(print, { degrees, corners: true })], context)).toEqual(
        expected,
      );
    }
  });

  it('is read on a tilt from level boxes alone', () => {
    for (const degrees of [-6, -2, 3, 7]) {
      expect(readReceipt([printedPage(print, { degrees })], context)).toEqual(expected);
    }
  });

  it('is read when spread over two pages', () => {
    const rows = print.split('\n');
    const half = Math.floor(rows.length / 2);
    const pages = [rows.slice(0, half), rows.slice(half)].map((part) =>
      printedPage(part.join('\n')),
    );
    expect(readReceipt(pages, context)).toEqual(expected);
  });
});
