import { joinTouchingBoxes } from './joinTouchingBoxes.web';

function drawBox([left, top, right, bottom]: number[], slope = 0) {
  const points = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ].map(([x, y]) => ({ x: x - slope * y, y: y + slope * x }));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y, points };
}

test.each([0, 0.2, -0.2])('at a slope of %d, boxes that overlap on a row become one', (slope) => {
  const words = [
    [190, 100, 370, 130],
    [40, 101, 135, 129],
    [125, 102, 205, 129],
  ];
  const [joined, ...more] = joinTouchingBoxes(words.map((word) => drawBox(word, slope)));
  expect(more).toEqual([]);
  expect(joined.points).toEqual(drawBox([40, 100, 370, 130], slope).points);
});

test.each([
  ['a gap between them', [210, 100, 300, 130]],
  ['the next row', [150, 126, 300, 156]],
  ['much larger print', [190, 80, 400, 150]],
])('boxes stay apart across %s', (_, other) => {
  expect(joinTouchingBoxes([drawBox([40, 100, 200, 130]), drawBox(other)])).toHaveLength(2);
});
