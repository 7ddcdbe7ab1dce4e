import { WHOLE } from '../../src/common/scan/geometry';
import { widenCrop } from '../../src/common/scan/widenCrop';

const upperHalf = WHOLE.map(([u, v]) => [u, v / 2]);
const widenFor = (line) => widenCrop(upperHalf, { lines: [line], width: 1000, height: 1000 });

test('a lone character widens the crop only if the engine is sure of it', () => {
  const seven = { text: '7', box: [500, 700, 20, 30] };
  expect(widenFor({ ...seven, leastConfidence: 0.98 })[2][1]).toBeCloseTo(0.76);
  expect(widenFor({ ...seven, leastConfidence: 0.6 })).toBeUndefined();
});

test('a line that would lose only its foot widens the crop', () => {
  expect(widenFor({ text: 'PAID', box: [300, 412, 300, 100] })[2][1]).toBeCloseTo(0.612);
});
