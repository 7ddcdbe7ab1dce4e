import { forEachWithPauses, type Pausable } from '../../../src/common/utils/pausable';
import type { Card, Holders } from './holders';
import type { UnknownCard } from './report';

/** The cards of these charges that nobody is known to hold. */
export function* listUnknownCards(
  charges: (Card & { cents: number })[],
  holders: Holders,
): Pausable<UnknownCard[]> {
  const cards = new Map<string, UnknownCard>();
  yield* forEachWithPauses(charges, (charge) => {
    if (holders.list(charge).length > 0) return;
    const { card, last4, cardName } = charge;
    const { count = 0, cents = 0 } = cards.get(card) ?? {};
    cards.set(card, { card, last4, cardName, count: count + 1, cents: cents + charge.cents });
  });
  return [...cards.values()];
}
