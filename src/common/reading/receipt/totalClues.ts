import { ADJUSTMENTS, TOTALS } from '../amountLabels';
import { addUp, findSums, HIGHEST_TAX_SHARE, ofKind } from '../sums';
import { oneEditApart } from '../text';
import type { Bill } from './bill';
import { type Clues, collectClues, type Note } from './chances';

const LABELS = TOTALS.concat('partTotal', 'subtotal', 'payment', 'refund', 'cash');
const THREE_DECIMALS = /\b\d{1,3}[.,]\d{3}(?![\d%]|[.,]\d)/g;
const MOST_FUEL_FIGURES = 6;

function noteLabels(note: Note, { entries, labels }: Bill): void {
  const lastTax = entries.map(({ kind }) => kind).lastIndexOf('tax');
  const hasBlankTip = ofKind(labels, 'tip').some((label) => !label.hasAmount);
  const totals = ofKind(entries, ...TOTALS, 'partTotal').flatMap(({ cents }) => cents || []);
  const [isTotal, last = 0] = [new Set(totals), totals.pop()];
  let [dearest, rungUp] = [0, 0];
  entries.forEach((entry, at) => {
    const { kind, cents, columns } = entry;
    rungUp += addUp(ofKind([entry], 'other', ...ADJUSTMENTS));
    if (kind === 'discount' || kind === 'aside') dearest = 0;
    if (kind === 'other') dearest = Math.max(dearest, cents);
    if (!LABELS.includes(kind)) return;
    const next = entries[at + 1];
    // A product may be called Total or Balance, and a tax summary ends in a total of its own.
    const isAmongItems = ofKind(entries.slice(at + 1, at + 4), 'other').length === 3;
    note(cents, at < lastTax && isAmongItems ? 'labelAmongItems' : `${kind}Label`);
    const isLikeTotal = isTotal.has(cents) || oneEditApart(String(last), String(cents));
    note(cents, 'besideOtherTotal', last > 0 && !isLikeTotal);
    note(cents, 'itemsAddUp', cents === rungUp);
    note(cents, 'inColumns', columns.length > 1);
    note(cents, 'moreToCome', next?.kind === 'tax' && ['subtotal', 'due'].includes(kind));
    note(cents, 'moreToCome', next?.kind === 'other' && kind === 'partTotal' && cents !== last);
    // Amounts that lie a row low leave the last item's beside the label, and the total below it.
    note(cents, 'moreToCome', at > 0 && next?.kind === 'other' && next.cents === rungUp + cents);
    note(cents, 'farBelowItems', TOTALS.includes(kind) && cents < dearest / 2);
    note(cents, 'leftForPen', at === 0 && hasBlankTip);
    if (kind === 'subtotal') dearest = cents;
  });
  note(last, 'lastTotal');
}

function noteSums(note: Note, { entries, sums }: Bill): void {
  // On wavy paper the amounts can lie two rows off their labels, and still add up.
  for (const { base, result } of findSums(entries, true)) {
    const added = result.cents - base.cents;
    if (added <= 0 || added > base.cents * HIGHEST_TAX_SHARE) continue;
    note(result.cents, 'addsUpWithoutLabels');
    note(base.cents, 'superseded', TOTALS.includes(base.kind) && result.kind === 'other');
  }
  for (const { base, parts, result } of sums) {
    const isAdjusted = ofKind(parts, ...ADJUSTMENTS).length > 0;
    const signs = [LABELS.includes(base.kind), isAdjusted, LABELS.includes(result.kind)];
    const isSettlement = ofKind([base, ...parts], 'change', 'cash', 'payment', 'refund').length > 0;
    if (isSettlement || signs.filter(Boolean).length < 2) continue;
    const isChanged = result.cents !== base.cents;
    note(result.cents, 'addsUp');
    note(result.cents, 'followsTotal', isChanged && isAdjusted && TOTALS.includes(base.kind));
    note(base.cents, 'superseded', isChanged && base.kind !== 'other');
  }
}

function notePayments(note: Note, { entries }: Bill): void {
  const printed = new Set(entries.flatMap(({ kind, cents }) => (kind === 'change' ? [] : cents)));
  const sale = entries.filter(({ kind }) => kind !== 'aside');
  sale.forEach(({ kind, cents }, at) => {
    const [before, next] = [sale[at - 1], sale[at + 1]];
    if (kind === 'change' && cents > 0 && before) {
      note(before.cents - cents, 'tenderedLessChange', printed.has(before.cents - cents));
      note(before.cents, 'tendered', !TOTALS.includes(before.kind));
      note(before.cents + cents, 'tendered', next?.cents === before.cents + cents);
    }
    const isRoundedUp = before?.kind === 'total' && cents > before.cents && cents % 100 === 0;
    note(cents, 'tendered', kind === 'payment' && isRoundedUp);
    if (kind === 'payment' && before && next?.cents && cents + next.cents === before.cents) {
      note(before.cents, 'paidInParts');
      for (const part of [cents, next.cents]) note(part, 'partPayment');
    }
  });
}

/** Sets each amount against the items, and against the subtotal with all that is added to it. */
function noteExpected(note: Note, { entries, labels }: Bill, amounts: readonly number[]): void {
  const findEnd = (from: number): number => {
    const end = entries.findIndex(({ kind }, at) => at >= from && LABELS.includes(kind));
    return end < 0 ? entries.length : end;
  };
  const start = entries.map(({ kind }) => kind).lastIndexOf('subtotal') + 1;
  const [subtotal, printed] = [entries[start - 1], entries[findEnd(start)]];
  const items = addUp(ofKind(entries.slice(0, findEnd(0)), 'other', ...ADJUSTMENTS));
  const added = subtotal ? ofKind(entries.slice(start, findEnd(start)), ...ADJUSTMENTS) : [];
  const expected = (subtotal?.cents ?? items) + addUp(added);
  const isDigitOff = (cents = 0): boolean => oneEditApart(String(cents), String(expected));
  if (added.length > 0 && addUp(added) <= expected * HIGHEST_TAX_SHARE) {
    const lengthDiffers = String(printed?.cents).length !== String(expected).length;
    note(expected, 'expected');
    note(expected, 'expectedByItems', subtotal?.cents === items);
    note(expected, 'totalUnreadable', !printed && ofKind(labels, ...TOTALS, 'payment').length > 0);
    note(expected, 'digitLostOrGained', lengthDiffers && isDigitOff(printed?.cents));
  }
  // A tax alone says nothing of how large the sale is.
  const hasGoods = !!subtotal || ofKind(entries.slice(0, findEnd(0)), 'other').length > 0;
  for (const cents of amounts) {
    note(cents, 'digitOff', added.length > 0 && isDigitOff(cents));
    note(cents, 'farAboveSum', hasGoods && expected > 0 && cents > 4 * expected);
    note(cents, 'belowSubtotal', cents !== expected && cents < (subtotal?.cents ?? 0));
  }
}

/** Gallons times the price of one. */
function listFuelCosts({ rows }: Bill): number[] {
  const figures = rows
    .flatMap((row) => row.text.match(THREE_DECIMALS) ?? [])
    .slice(0, MOST_FUEL_FIGURES)
    .map((figure) => Number(figure.replace(',', '.')));
  return figures.flatMap((a, at) => figures.slice(at + 1).map((b) => 100 * a * b));
}

/** Every amount that may be the total, in cents, with what the bill says about it. */
export function findTotalClues(bill: Bill): Map<number, Clues> {
  const { found, note } = collectClues(1);
  const fuelCosts = listFuelCosts(bill).flatMap((cost) => [Math.floor(cost), Math.ceil(cost)]);
  const printings = new Map<number, number>();
  let [largest, isBelowItems] = [0, false];
  for (const { kind, cents } of bill.entries) {
    // An item's price is no earlier printing of a total.
    isBelowItems ||= kind !== 'other';
    printings.set(cents, (printings.get(cents) ?? 0) + Number(isBelowItems));
    note(cents, 'fuelCost', fuelCosts.includes(cents));
    if (!['aside', 'cash', 'change'].includes(kind)) largest = Math.max(largest, cents);
  }
  for (const noteSome of [noteLabels, noteSums, notePayments]) noteSome(note, bill);
  noteExpected(note, bill, Array.from(found.keys()));
  for (const [cents, clues] of found) {
    // What adds up on the way to a later amount is no likelier to be the total for it.
    if (clues.superseded) Object.assign(clues, { addsUp: 0, expected: 0, itemsAddUp: 0 });
    if (clues.addsUpWithoutLabels) clues.farAboveSum = false;
    note(cents, 'unprinted', !printings.has(cents));
    note(cents, 'repeated', (printings.get(cents) ?? 0) > 1);
    note(cents, 'dollarAsDigit', printings.has(Number(/^[358](\d{3,})/.exec(`${cents}`)?.[1])));
    note(cents, 'largest', cents >= largest);
  }
  return found;
}
