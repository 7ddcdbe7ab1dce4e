import { sum } from '../../utils/statistics';
import { best } from '../evidence';
import FITTED from './weights.json';

/** What speaks for or against a value, by name. `npm run receipts:fit` gives each a weight. */
export type Clues = Record<string, number | boolean>;
export type Note = (cents: number, clue: string, holds?: boolean) => void;
export type Field = keyof typeof LEAST_CHANCE;

/** Options with one key give the same answer, by different evidence. */
export interface Option {
  key: string;
  clues: Clues;
}

export const LEAST_CHANCE = { total: 0.65, tax: 0.65, merchant: 0.35 };

/** `note` adds a clue to an amount in `found`, if the clue holds. */
export function collectClues(leastCents: number): { found: Map<number, Clues>; note: Note } {
  const found = new Map<number, Clues>();
  const note: Note = (cents, clue, holds = true) => {
    if (holds && cents >= leastCents)
      found.set(cents, Object.assign(found.get(cents) ?? {}, { [clue]: true }));
  };
  return { found, note };
}

/**
 * The best option for the likeliest answer, if that is likely enough. Chances are a softmax of the
 * weighted clues, in which the weight `none` stands for no option being right.
 */
export function choose<T extends Option>(
  field: Field,
  options: readonly T[],
  leastChance = LEAST_CHANCE[field],
  weights: Record<string, number> = FITTED[field],
): T | undefined {
  const odds = options.map(({ clues }) =>
    Math.exp(sum(Object.keys(clues).map((name) => Number(clues[name]) * (weights[name] ?? 0)))),
  );
  const byKey = new Map<string, number>();
  options.forEach(({ key }, at) => byKey.set(key, (byKey.get(key) ?? 0) + odds[at]!));
  const [key, top = 0] = best(byKey, ([, whole]) => whole) ?? [];
  if (top < leastChance * (sum(odds) + Math.exp(weights.none ?? 0))) return undefined;
  return options[best(odds.keys(), (at) => (options[at]!.key === key ? odds[at]! : 0)) ?? -1];
}
