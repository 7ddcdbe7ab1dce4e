import type { ChargeFacts, ReceiptFacts } from './facts';

/** So many of the nearest in time are looked at. That bounds the work for a charge in any crowd. */
const MOST_OF_SAME_AMOUNT = 8;
const MOST_OF_SAME_OWNER = 40;
const ANYONE = '';

/** The `most` receipts nearest to a day, of a list that is in order of days. */
function takeNearest(receipts: ReceiptFacts[], dayNumber: number, most: number): ReceiptFacts[] {
  let [from, to] = [0, receipts.length];
  while (from < to) {
    const middle = (from + to) >> 1;
    if (receipts[middle]!.dayNumber < dayNumber) from = middle + 1;
    else to = middle;
  }
  const measure = (at: number): number =>
    Math.abs((receipts[at]?.dayNumber ?? Infinity) - dayNumber);
  while (to - from < Math.min(most, receipts.length)) {
    if (measure(from - 1) <= measure(to)) from--;
    else to++;
  }
  return receipts.slice(from, to);
}

/** Finds the receipts that may be a charge's: those of its amount, its holder or its card. */
export class ReceiptIndex {
  private readonly lists = new Map<string, ReceiptFacts[]>();

  /** Add them in order of their days. */
  add(receipt: ReceiptFacts): void {
    const { senderId, last4, cents } = receipt;
    const owners = last4 ? [ANYONE, senderId, last4] : [ANYONE, senderId];
    for (const key of [...owners, ...owners.map((owner) => `${owner} ${cents}`)]) {
      const list = this.lists.get(key);
      if (list) list.push(receipt);
      else this.lists.set(key, [receipt]);
    }
  }

  findNear({ holderIds, digits, cents, dayNumber }: ChargeFacts): Set<ReceiptFacts> {
    const take = (key: string, most: number): ReceiptFacts[] =>
      takeNearest(this.lists.get(key) ?? [], dayNumber, most);
    const owners = [...holderIds, ...digits];
    return new Set([
      ...[...owners, ANYONE].flatMap((owner) => take(`${owner} ${cents}`, MOST_OF_SAME_AMOUNT)),
      ...(holderIds.length > 0 ? owners : [...owners, ANYONE]).flatMap((owner) =>
        take(owner, MOST_OF_SAME_OWNER),
      ),
    ]);
  }
}
