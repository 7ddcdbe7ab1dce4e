import { agreesOnDay, compare } from './comparison';
import type { Pair } from './facts';

export const DIFFERENCE_WORDS = {
  tip: 'a tip',
  total: 'another total',
  date: 'another date',
  sender: 'another sender',
  card: 'another card',
  merchant: 'another name',
  duplicate: 'may be a second copy',
};

export type Difference = keyof typeof DIFFERENCE_WORDS;

/** In what the receipt and the charge disagree. Whether it is a duplicate depends on other ties. */
export function listDifferences(pair: Pair): Difference[] {
  const comparison = compare(pair);
  const { amount, card, sender, name } = comparison;
  const differs: Partial<Record<Difference, boolean>> = {
    tip: amount === 'tip',
    total: amount !== 'same' && amount !== 'tip',
    date: !agreesOnDay(comparison),
    sender: sender === 'other',
    card: card === 'oneDigit' || card === 'other',
    merchant: name === 'other',
  };
  return (Object.keys(differs) as Difference[]).filter((difference) => differs[difference]);
}
