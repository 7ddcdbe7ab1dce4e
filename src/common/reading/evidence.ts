import { sum } from '../utils/statistics';

/** Below this, the engine itself holds a character more likely wrong than right. */
export const LEAST_CONFIDENCE = 0.5;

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

  /** The best value, if it has enough and is at least `leastLead` ahead of every other. */
  winner(leastScore: number, leastLead = 0): T | undefined {
    const top = best(this.values(), (value) => this.score(value));
    if (top === undefined || this.score(top) < leastScore) return undefined;
    const isClose = (value: T): boolean => this.score(top) - this.score(value) < leastLead;
    return this.values().some((value) => value !== top && isClose(value)) ? undefined : top;
  }
}
