import { sum } from '../utils/statistics';

export type Clue = readonly [holds: boolean, weight: number];

export function weigh(clues: readonly Clue[]): number {
  return sum(clues.map(([holds, weight]) => (holds ? weight : 0)));
}

/** The item with the highest score. The first wins a tie. */
export function best<T>(items: Iterable<T>, score: (item: T) => number): T | undefined {
  let winner: T | undefined;
  let top = -Infinity;
  for (const item of items) {
    const points = score(item);
    if (points > top) [winner, top] = [item, points];
  }
  return winner;
}

/** Weights by candidate value. One kind of evidence counts once, however often it is printed. */
export class Tally<T> {
  private readonly weights = new Map<T, Map<string, number>>();

  add(value: T, reason: string, weight: number): void {
    const reasons = this.weights.get(value) ?? new Map<string, number>();
    this.weights.set(value, reasons.set(reason, Math.max(weight, reasons.get(reason) ?? weight)));
  }

  score(value: T): number {
    return sum(Array.from(this.weights.get(value)?.values() ?? []));
  }

  values(): T[] {
    return Array.from(this.weights.keys());
  }

  winner(leastScore: number): T | undefined {
    const top = best(this.values(), (value) => this.score(value));
    return top !== undefined && this.score(top) >= leastScore ? top : undefined;
  }
}
