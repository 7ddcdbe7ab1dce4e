import { agreesOnDay, isDatedWithinStatement, type Comparison } from './comparison';
import type { Pair } from './facts';

/** Roughly how many times each finding doubles the odds that a receipt is the charge's own. */
const WEIGHTS: { [Key in keyof Comparison]: Record<Comparison[Key], number> } = {
  amount: { same: 10, printed: 8, tip: 3, oneDigit: 4, other: -2 },
  day: { same: 5, posted: 3, near: 0, oneDigit: -1, other: -3 },
  card: { same: 1, unknown: 0, oneDigit: 0, other: -4 },
  sender: { holder: 4, unknown: 0, other: -2 },
  name: { same: 4, other: -1 },
};
/** Many people pay 20.00 at a pump, and one person pays for the same coffee daily. */
const USUAL_AMOUNT_WEIGHT = -4;

/** A pair that weighs less is more likely chance than not. */
export const LEAST_TO_PROPOSE = 10;
/** A rival that weighs this much less leaves no doubt. */
export const CLEAR_LEAD = 4;

export interface Evidence extends Comparison {
  /** The amount is round, or the card was charged it more than once. */
  isUsualAmount: boolean;
}

/** The receipt has the very amount that was charged. */
export function isByAmount({ amount }: Comparison): boolean {
  return amount === 'same' || amount === 'printed';
}

export function weigh(evidence: Evidence): number {
  const { amount, day, card, sender, name, isUsualAmount } = evidence;
  return (
    WEIGHTS.amount[amount] +
    WEIGHTS.day[day] +
    WEIGHTS.card[card] +
    // The card's digits say whose purchase it was, whoever sent the receipt.
    WEIGHTS.sender[card === 'same' ? 'holder' : sender] +
    WEIGHTS.name[name] +
    (isByAmount(evidence) && isUsualAmount ? USUAL_AMOUNT_WEIGHT : 0)
  );
}

/** Whether the pair leaves no doubt, provided that neither has a rival. */
export function isConvincing(pair: Pair, evidence: Evidence): boolean {
  const { amount, day, card, sender, name, isUsualAmount } = evidence;
  if (amount !== 'same' || card === 'other') return false;
  const isOwn = card === 'same' || sender === 'holder';
  if (agreesOnDay(evidence)) return isOwn || (name === 'same' && !isUsualAmount);
  if (day === 'near' && !isUsualAmount) return isOwn || name === 'same';
  // The date is wrong, unless the same thing was bought again on a day that the statement lacks.
  const isNamed = isUsualAmount
    ? name === 'same' && card === 'same'
    : name === 'same' || card === 'same';
  return isOwn && isNamed && isDatedWithinStatement(pair);
}
