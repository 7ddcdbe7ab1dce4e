import type { Pausable } from '../../utils/pausable';
import type { Bill } from './bill';
import { ofKind } from '../sums';
import { Tally } from '../evidence';
import { type LabelKind, TOTALS } from '../amountLabels';
import { ARITHMETIC } from './totalArithmetic';

const LABEL_WEIGHTS: Partial<Record<LabelKind, number>> = {
  finalTotal: 5,
  total: 4,
  due: 3,
  partTotal: 2.5,
  payment: 2.5,
  refund: 2.5,
  subtotal: 1.5,
  cash: 1,
};
const LEAST_SCORE = 2.5;

function weighLabels(tally: Tally<number>, { entries }: Bill): void {
  const kinds = entries.map((entry) => entry.kind);
  const [firstSubtotal, lastTax] = [kinds.indexOf('subtotal'), kinds.lastIndexOf('tax')];
  entries.forEach(({ kind, cents, columns }, at) => {
    const weight = LABEL_WEIGHTS[kind];
    if (!weight || cents === 0) return;
    // A product may be called Total or Balance, and a tax summary ends in a total of its own.
    const isAmongItems =
      at < lastTax &&
      (kind === 'payment'
        ? at < firstSubtotal
        : ofKind(entries.slice(at + 1, at + 4), 'other').length === 3);
    tally.add(cents, kind, weight * (isAmongItems ? 0.5 : 1) * (columns.length > 1 ? 0.7 : 1));
  });
}

function weighPosition(tally: Tally<number>, { entries }: Bill): void {
  entries.forEach(({ kind, cents }, at) => {
    const next = entries[at + 1];
    if (!next?.cents || cents === 0) return;
    if (next.cents === cents && ['cash', 'payment'].includes(next.kind)) {
      tally.add(cents, 'paid exactly', 1.5);
    }
    if (['subtotal', 'due'].includes(kind) && next.kind === 'tax') {
      tally.add(cents, 'tax is still to come', -1.5);
    }
  });
  const last = ofKind(entries, ...TOTALS)
    .filter(({ cents, columns }) => cents > 0 && columns.length === 1)
    .pop();
  if (last) tally.add(last.cents, 'printed last', 0.25);
}

/** A total far below what was just rung up, with no discount between, is on the wrong row. */
function weighSize(tally: Tally<number>, { entries }: Bill): void {
  let dearest = 0;
  for (const { kind, cents } of entries) {
    if (kind === 'discount' || kind === 'aside') dearest = 0;
    if (kind === 'subtotal') dearest = cents;
    if (kind === 'other') dearest = Math.max(dearest, cents);
    if (TOTALS.includes(kind) && cents < dearest / 2) tally.add(cents, 'too little', -2);
  }
}

/** A slip whose tip and total are left for a pen prints the charge as its subtotal. */
function weighUnsignedSlip(tally: Tally<number>, { entries, labels }: Bill): void {
  const [first] = entries;
  const hasBlankTip = ofKind(labels, 'tip').some((label) => !label.hasAmount);
  if (first?.kind === 'subtotal' && hasBlankTip) tally.add(first.cents, 'only amount', 1);
}

/** The final amount in cents, with any printed tip. */
export function* findTotal(bill: Bill): Pausable<number | undefined> {
  const tally = new Tally<number>();
  for (const weigh of [weighLabels, weighPosition, weighUnsignedSlip, ...ARITHMETIC, weighSize]) {
    weigh(tally, bill);
    yield;
  }
  return tally.winner(LEAST_SCORE);
}
