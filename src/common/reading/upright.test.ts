import { printedPage } from '../../../test/receipts/printedPage';
import { SAMPLES } from '../../../test/receipts/samples';
import { onPage, recognizeUpright } from './upright';

const receipt = printedPage(SAMPLES['a tablet register'].print);
const junk = printedPage("00'11$  7V1O1\nXV1 S3TVS  46.00\nNOA XNVHL\n2202/80/10");

it('reads an upright page once', async () => {
  const read = jest.fn(async () => receipt);
  expect(await recognizeUpright(read)).toBe(receipt);
  expect(read.mock.calls).toEqual([[0]]);
});

it.each([1, 2, 3])('turns past junk to a page that needs %i quarter turns', async (needed) => {
  expect(await recognizeUpright(async (turns) => (turns === needed ? receipt : junk))).toEqual({
    ...receipt,
    turns: needed,
  });
});

it('keeps the best reading of a page with little on it', async () => {
  const stub = printedPage('Total 5.00');
  expect(await recognizeUpright(async (turns) => (turns === 3 ? stub : junk))).toEqual({
    ...stub,
    turns: 3,
  });
});

it('keeps the unturned reading if no other is better', async () => {
  const words = printedPage('4111 1111 1111 1111');
  expect(await recognizeUpright(async (turns) => (turns === 0 ? words : junk))).toBe(words);
});

it('is no reading if any turn fails', async () => {
  const stub = printedPage('Total 5.00');
  const failure = new Error('engine');
  await expect(
    recognizeUpright(async (turns) => (turns === 0 ? stub : Promise.reject(failure))),
  ).rejects.toBe(failure);
});

it.each([
  [0, [0, 0, 0.5, 0.25]],
  [1, [0, 0.5, 0.25, 0.5]],
  [2, [0.5, 0.75, 0.5, 0.25]],
  [3, [0.75, 0, 0.25, 0.5]],
] as const)('places a box that was read after %i turns on the unturned page', (turns, place) => {
  expect(onPage([0, 0, 100, 100], { lines: [], width: 200, height: 400, turns })).toEqual(place);
});
