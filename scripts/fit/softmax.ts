import type { Option } from '../../src/common/reading/receipt/chances';

export type Weights = Record<string, number>;

/** One field of one receipt. If no option is right, the field should stay blank. */
export interface Example {
  options: (Option & { isRight: boolean })[];
  importance: number;
}

interface Term {
  weight: number;
  slope: number;
  /** Running means of the slope and its square. */
  mean: number;
  square: number;
}

interface Choice {
  isRight: boolean;
  clues: { term: Term; value: number }[];
  odds: number;
}

const STEPS = 200;
const STEP_SIZE = 0.2;
/** Holds a clue that few receipts show near zero. */
const SHRINKAGE = 0.3;

/** Adds how the example's log loss changes with each weight. */
function addSlopes(choices: readonly Choice[], importance: number): void {
  let [all, right] = [0, 0];
  for (const choice of choices) {
    choice.odds = Math.exp(
      choice.clues.reduce((so, { term, value }) => so + term.weight * value, 0),
    );
    all += choice.odds;
    if (choice.isRight) right += choice.odds;
  }
  for (const { odds, isRight, clues } of choices) {
    const error = importance * (odds / all - (isRight ? odds / right : 0));
    for (const { term, value } of clues) term.slope += error * value;
  }
}

/** The weights under which the right answers are likeliest, by gradient descent with Adam's steps. */
export function fitWeights(examples: readonly Example[]): Weights {
  const terms = new Map<string, Term>();
  const toChoice = ({ isRight, clues }: Example['options'][number]): Choice => ({
    isRight,
    odds: 0,
    clues: Object.entries(clues).flatMap(([name, value]) => {
      const term = terms.get(name) ?? { weight: 0, slope: 0, mean: 0, square: 0 };
      terms.set(name, term);
      return value ? { term, value: Number(value) } : [];
    }),
  });
  const choices = examples.map(({ options }) => {
    const none = { key: '', clues: { none: true }, isRight: !options.some((it) => it.isRight) };
    return [...options, none].map(toChoice);
  });
  for (let step = 0; step < STEPS; step++) {
    for (const term of terms.values()) term.slope = SHRINKAGE * term.weight;
    examples.forEach(({ importance }, at) => addSlopes(choices[at]!, importance));
    for (const term of terms.values()) {
      term.mean = 0.8 * term.mean + 0.2 * term.slope;
      term.square = 0.9 * term.square + 0.1 * term.slope ** 2;
      term.weight -= (STEP_SIZE * (1 - step / STEPS) * term.mean) / (Math.sqrt(term.square) + 1e-8);
    }
  }
  const names = [...terms.keys()].sort();
  return Object.fromEntries(
    names.map((name) => [name, Number(terms.get(name)!.weight.toFixed(2))]),
  );
}
