/** A browser applies the user's text size only to relative units, which its styles pass through. */
export function textSize(points: number): string {
  return `${points / 16}rem`;
}
