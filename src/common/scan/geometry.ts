import type { Homography } from '../interfaces/pixels';
import type { QuarterTurns } from '../interfaces/platform';

export type Point = readonly [number, number];
/** Top left, top right, bottom right, bottom left. */
export type Corners = readonly [Point, Point, Point, Point];

export const WHOLE: Corners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

export function mapCorners([a, b, c, d]: Corners, move: (point: Point) => Point): Corners {
  return [move(a), move(b), move(c), move(d)];
}

export function scaled(corners: Corners, across: number, down: number): Corners {
  return mapCorners(corners, ([x, y]) => [x * across, y * down]);
}

/** The same outline, starting at the corner that comes to the top left when turned clockwise. */
export function turned(corners: Corners, turns: QuarterTurns): Corners {
  const at = (place: number): Point => corners[(place + 4 - turns) % 4]!;
  return [at(0), at(1), at(2), at(3)];
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Positive if the path bends clockwise on the screen. */
export function bend(from: Point, over: Point, to: Point): number {
  return (over[0] - from[0]) * (to[1] - from[1]) - (over[1] - from[1]) * (to[0] - from[0]);
}

/** Whether the corners run clockwise round an area, with no dent and no crossing. */
export function isConvex(corners: Corners): boolean {
  return corners.every(
    (from, at) => bend(from, corners[(at + 1) % 4]!, corners[(at + 2) % 4]!) > 0,
  );
}

/** Takes the corners of the unit square to these. */
export function homographyOnto(corners: Corners): Homography {
  const [[x0, y0], [x1, y1], [x2, y2], [x3, y3]] = corners;
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const h = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  const forX = [x1 - x0 + g * x1, x3 - x0 + h * x3, x0];
  const forY = [y1 - y0 + g * y1, y3 - y0 + h * y3, y0];
  return [...forX, ...forY, g, h, 1];
}

export function project(homography: Homography, [u, v]: Point): Point {
  const row = (at: number): number =>
    homography[at]! * u + homography[at + 1]! * v + homography[at + 2]!;
  return [row(0) / row(6), row(3) / row(6)];
}

/** The band between two heights of the straightened outline, given as fractions. */
export function cutBand(corners: Corners, top: number, bottom: number): Corners {
  const homography = homographyOnto(corners);
  return mapCorners(WHOLE, ([u, v]) => project(homography, [u, v ? bottom : top]));
}

/** The width and height of the straightened outline, in its own units. */
export function measureSize([topLeft, topRight, bottomRight, bottomLeft]: Corners): Point {
  return [
    (distance(topLeft, topRight) + distance(bottomLeft, bottomRight)) / 2,
    (distance(topLeft, bottomLeft) + distance(topRight, bottomRight)) / 2,
  ];
}
