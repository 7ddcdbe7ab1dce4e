import { isConvex, homographyOnto, project, turned, WHOLE } from '../scan/geometry';
import { invertHomography } from '../scan/invertHomography';
import { checkScan, reuseText } from './checkScan';

const rectangle = (left, top, right, bottom) =>
  WHOLE.map(([u, v]) => [u ? right : left, v ? bottom : top]);
const middle = { corners: rectangle(0.2, 0.3, 0.8, 0.9) };
const line = (text, left, top) => ({ text, box: [left, top, 300, 40] });
const BODY = [line('Invoice date 1/5/27', 300, 800), line('Total amount 42.50', 300, 900)];
const photoOf = (lines, more = {}) => ({ lines, width: 1000, height: 2000, ...more });

function holds(crop, point) {
  const onPage = project(invertHomography(homographyOnto(crop)), point);
  return onPage.every((share) => share >= -1e-6 && share <= 1 + 1e-6);
}

test('a crop that holds all the text stands, whatever specks are read beside it', () => {
  expect(checkScan(middle, photoOf([...BODY, line('- 1', 0, 0)]))).toBeUndefined();
});

test('only the side that would cut text moves, and the light is left alone', () => {
  const { crop, keepsLight } = checkScan(middle, photoOf([line('HILLTOP', 300, 200), ...BODY]));
  expect(crop.flat()).toEqual(
    rectangle(0.2, 0.08, 0.8, 0.9)
      .flat()
      .map((it) => expect.closeTo(it)),
  );
  expect(keepsLight).toBe(true);
});

test('a slanted crop takes in a line from anywhere on the photo', () => {
  const corners = [
    [0.42, 0.3],
    [0.6, 0.33],
    [0.9, 0.7],
    [0.15, 0.62],
  ];
  for (let top = 0; top <= 1960; top += 140) {
    for (const left of [0, 350, 700]) {
      const { crop = corners } = checkScan({ corners }, photoOf([line('PAID', left, top)])) ?? {};
      const letters = rectangle(left + 10, top + 10, left + 290, top + 30);
      const wanted = [...corners, ...letters.map(([x, y]) => [x / 1000, y / 2000])];
      expect([isConvex(crop), wanted.filter((point) => !holds(crop, point))]).toEqual([true, []]);
    }
  }
});

test('text that was read upside down is placed on the photo as it lies, and turns the page', () => {
  const { crop, turns } = checkScan(
    middle,
    photoOf([line('HILLTOP', 300, 60), ...BODY], { turns: 2 }),
  );
  expect([turns, holds(crop, [0.5, 0.96]), holds(crop, [0.5, 0.04])]).toEqual([2, true, false]);
});

test.each([0, 1, 2, 3])('an engine that reads text as it lies turns the page %i times', (turns) => {
  const corners = turned(rectangle(400, 800, 500, 900), turns);
  const lines = BODY.map((it) => ({ ...it, corners }));
  expect(checkScan(middle, photoOf(lines))?.turns ?? 0).toBe(turns);
});

test('junk turns nothing, and neither does text against the user’s own turn', () => {
  expect(checkScan(middle, photoOf([line('0S.24 8.00', 300, 800)], { turns: 2 }))).toBeUndefined();
  expect(checkScan(middle, photoOf(BODY, { turns: 2 }), 0)).toBeUndefined();
});

test('the photo’s lines are carried onto its page, unless it is split or its print is small', () => {
  const page = { page: { widthPx: 300, heightPx: 600 } };
  const scan = { pages: [page], shown: [middle.corners] };
  const [first] = reuseText(scan, photoOf(BODY)).lines;
  expect(first.box.map(Math.round)).toEqual([50, 100, 150, 20]);
  expect(reuseText({ ...scan, pages: [page, page] }, photoOf(BODY))).toBeUndefined();
  expect(reuseText(scan, photoOf([{ text: 'Total', box: [300, 800, 100, 12] }]))).toBeUndefined();
});
