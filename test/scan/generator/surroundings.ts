import type { Point } from '../../../src/common/scan/geometry';
import type { Chance, Colour } from './chance';

/** SVG of a table: plain, grained like wood, speckled like stone, or tiled. */
export function drawTable(chance: Chance, [width, height]: Point, colour?: Colour): string {
  const ground = colour ?? chance.colour(25, 240, chance.pick([0.15, 0.7]));
  const shade = (): string =>
    `stroke="${chance.pick(['#000', '#000', '#fff'])}" stroke-opacity="${chance.between(0.04, 0.22)}"`;
  const repeat = (count: number, draw: (at: number) => string): string =>
    Array.from({ length: count }, (_, at) => draw(at)).join('');
  const place = (): string => `${chance.between(0, width)} ${chance.between(0, height)}`;
  const slant = chance.between(-300, 300);
  const patterns = [
    () => '',
    () =>
      repeat(120, () => {
        const path = `M${chance.between(-300, width + 300)} 0q${chance.between(-60, 60)} ${height / 2} ${slant} ${height}`;
        return `<path d="${path}" fill="none" ${shade()} stroke-width="${chance.between(1, 9)}"/>`;
      }),
    () =>
      repeat(
        3000,
        () => `<path d="M${place()}l4 3" ${shade()} stroke-width="${chance.between(2, 8)}"/>`,
      ),
    () =>
      repeat(
        6,
        (at) =>
          `<path d="M0 ${at * 410}l${width} ${slant / 2}M${at * 410} 0l${-slant / 1.5} ${height}" ${shade()} stroke-width="9"/>`,
      ),
  ];
  return `<rect width="100%" height="100%" fill="rgb(${ground})"/>${chance.pick(patterns)()}`;
}

/** SVG of the light: dim or tinted throughout, and often a shadow with a soft or hard edge. */
export function drawLight(chance: Chance): string {
  const depth = chance.happens(0.7) ? chance.between(0.1, 0.6) : 0;
  const [start, softness] = [chance.between(0.25, 0.7), chance.pick([0.01, 0.06, 0.3])];
  const colour = chance.pick(['#000', '#000', '#001030']);
  return `<linearGradient id="shadow" gradientTransform="rotate(${chance.between(0, 360)} 0.5 0.5)">
      <stop offset="${start}" stop-color="${colour}" stop-opacity="0"/>
      <stop offset="${start + softness}" stop-color="${colour}" stop-opacity="${depth}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
    <rect width="100%" height="100%" fill="rgb(${chance.colour(0, 70)})" opacity="${chance.between(0, 0.25)}"/>`;
}
