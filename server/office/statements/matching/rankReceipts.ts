import { flatMapWithPauses, type Pausable } from '../../../../src/common/utils/pausable';
import { compare } from './comparison';
import type { ChargeFacts, ReceiptFacts } from './facts';
import { weigh } from './likelihood';
import { listNameWords } from './merchantNames';

/** The likeliest first, however unlikely that is. Of equals, the nearest in time. */
export function* rankReceipts<Receipt extends ReceiptFacts>(
  charge: ChargeFacts,
  receipts: Receipt[],
): Pausable<Receipt[]> {
  const nameWords = listNameWords(charge.description);
  const weighed = yield* flatMapWithPauses(receipts, (receipt) => ({
    receipt,
    weight: weigh({ ...compare({ charge, receipt }, nameWords), isUsualAmount: false }),
    days: Math.abs(receipt.dayNumber - charge.dayNumber),
  }));
  weighed.sort((one, other) => other.weight - one.weight || one.days - other.days);
  return weighed.map(({ receipt }) => receipt);
}
