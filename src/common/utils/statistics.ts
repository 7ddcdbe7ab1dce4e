export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, next) => total + next, 0);
}

export function median(numbers: readonly number[]): number | undefined {
  return [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
}

/** Where the limits cross, `least` holds. */
export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}
