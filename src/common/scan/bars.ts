import type { Box } from '../interfaces/pixels';
import { bend, type Corners, type Point } from './geometry';

/** How many places along a bar are tried, to tell how much of it lies somewhere. */
const PLACES = 16;

/** The level boxes that paint a bar at any tilt: one for each run of like rows of pixels. */
export function sliceBar(bar: Corners, widthPx: number, heightPx: number): Box[] {
  const points = bar.map(([x, y]): Point => [x * widthPx, y * heightPx]);
  const heights = points.map(([, y]) => y);
  const end = Math.min(heightPx, Math.max(...heights));
  const slices: [left: number, top: number, width: number, height: number][] = [];
  for (let row = Math.max(0, Math.floor(Math.min(...heights))); row < end; row++) {
    const reached = points.flatMap(([x, y], at) => {
      const [toX, toY] = points[(at + 1) % 4]!;
      const shares = [row, row + 1].map((edge) => (edge - y) / (toY - y));
      const met = shares.filter((share) => share >= 0 && share <= 1);
      return [
        ...met.map((share) => x + share * (toX - x)),
        ...(y >= row && y <= row + 1 ? [x] : []),
      ];
    });
    const left = Math.floor(Math.min(...reached));
    const width = Math.ceil(Math.max(...reached)) - left;
    const above = slices.at(-1);
    if (above?.[0] === left && above[2] === width) above[3]++;
    else slices.push([left, row, width, 1]);
  }
  return slices.map(([left, top, width, height]) => [
    left / widthPx,
    top / heightPx,
    width / widthPx,
    height / heightPx,
  ]);
}

/** How much of a bar's middle line, from 0 to 1, lies within any of the areas. */
export function measureShareWithin([a, b, c, d]: Corners, areas: readonly Corners[]): number {
  const places = Array.from({ length: PLACES }, (_, at): Point => {
    const share = (at + 0.5) / PLACES;
    const mix = (axis: 0 | 1): number =>
      ((1 - share) * (a[axis] + d[axis]) + share * (b[axis] + c[axis])) / 2;
    return [mix(0), mix(1)];
  });
  const isWithin = (place: Point): boolean =>
    areas.some((area) => area.every((from, at) => bend(from, area[(at + 1) % 4]!, place) >= 0));
  return places.filter(isWithin).length / PLACES;
}

/** The bar of this thickness between two ends. */
export function drawBar([fromX, fromY]: Point, [toX, toY]: Point, thickness: number): Corners {
  const angle = Math.atan2(toY - fromY, toX - fromX);
  const [across, down] = [(-Math.sin(angle) * thickness) / 2, (Math.cos(angle) * thickness) / 2];
  return [
    [fromX - across, fromY - down],
    [toX - across, toY - down],
    [toX + across, toY + down],
    [fromX + across, fromY + down],
  ];
}
