/** A phone scales points by the user's text size itself. */
export function textSize(points: number): number {
  return points;
}
