import { compare } from './comparison';
import type { Pair } from './facts';

/** Of more equal receipts than this, the latest are enough to compare with. */
const MOST_COMPARED = 8;

function listKeys({ charge, receipt }: Pair): string[] {
  return [receipt.senderId, charge.card].map(
    (who) => `${who} ${receipt.dayNumber} ${receipt.cents}`,
  );
}

function areDifferentPapers(one: Pair, other: Pair): boolean {
  const [times, otherTimes] = [one.receipt.printedTimes, other.receipt.printedTimes];
  const differInTime =
    times.length > 0 && otherTimes.length > 0 && !times.some((time) => otherTimes.includes(time));
  const differInName = (): boolean =>
    compare(one).name === 'same' &&
    compare({ ...one, receipt: other.receipt }).name === 'other' &&
    compare({ ...other, receipt: one.receipt }).name === 'other';
  return (
    differInTime || one.receipt.isNotDuplicate || other.receipt.isNotDuplicate || differInName()
  );
}

/** Knows a second copy of a tied receipt, which would hide the lack of an equal charge's own. */
export class TiedPapers {
  private readonly pairs = new Map<string, Pair[]>();

  add(pair: Pair): void {
    for (const key of listKeys(pair)) {
      this.pairs.set(key, [pair, ...(this.pairs.get(key) ?? [])].slice(0, MOST_COMPARED));
    }
  }

  mayHaveCopy(pair: Pair): boolean {
    return listKeys(pair).some((key) =>
      this.pairs.get(key)?.some((tied) => !areDifferentPapers(pair, tied)),
    );
  }
}
