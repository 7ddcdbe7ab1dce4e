import type { Homography } from '../interfaces/pixels';

/** The way back. Its last row is above zero for a place that lies before the horizon. */
export function invertHomography(homography: Homography): Homography {
  const at = (row: number, column: number): number => homography[(row % 3) * 3 + (column % 3)]!;
  const cofactor = (row: number, column: number): number =>
    at(row + 1, column + 1) * at(row + 2, column + 2) -
    at(row + 1, column + 2) * at(row + 2, column + 1);
  const determinant = [0, 1, 2].reduce(
    (sum, column) => sum + at(0, column) * cofactor(0, column),
    0,
  );
  return homography.map((_, index) => cofactor(index % 3, Math.floor(index / 3)) / determinant);
}
