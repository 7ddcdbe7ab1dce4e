import { whitenPaper } from './whitenPaper.web';

const [WIDTH, HEIGHT] = [480, 48];
const isInk = (at) => at % 8 < 2 && Math.abs(at / WIDTH - HEIGHT / 2) < 12;

test.each([
  ['grey, grainy paper', (at) => 200 + (at % 7), () => 40],
  ['faint print', () => 220, () => 170],
  ['paper that runs into shadow', (at) => 230 - (at % WIDTH) / 8, (at) => 70 - (at % WIDTH) / 8],
  ['white print on a dark band', () => 30, () => 240],
])('%s becomes black print on pure white', (_, paper, ink) => {
  const shades = Array.from({ length: WIDTH * HEIGHT }, (_, at) => (isInk(at) ? ink : paper)(at));
  const rgb = Uint8Array.from(shades.flatMap((shade) => [shade, shade, shade]));
  const whitened = whitenPaper(rgb, WIDTH);
  expect(whitened.filter((value, at) => (isInk(at) ? value > -0.9 : value < 1))).toHaveLength(0);
});
