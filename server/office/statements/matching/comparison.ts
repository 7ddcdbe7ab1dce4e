import { fromDayNumber, swapDayAndMonth } from '../dayNumbers';
import type { Pair } from './facts';
import { listNameWords, showsName } from './merchantNames';

/** A tip is written on the slip after it is printed. */
const LARGEST_TIP = 0.35;
const SMALLEST_TIP = 0.05;
/** An order is charged when it ships, and a hotel or a small shop may settle days later. */
const MOST_DAYS_LATER = 7;
const USUAL_DAYS_TO_POST = 4;

/** How each of a receipt's values stands to the charge's. */
export interface Comparison {
  /** `printed`: the total differs, but the amount that was charged is on the page. */
  amount: 'same' | 'printed' | 'tip' | 'oneDigit' | 'other';
  /** `posted`: it fits a day of posting. `near`: the charge is up to a week later, or a day earlier. */
  day: 'same' | 'posted' | 'near' | 'oneDigit' | 'other';
  card: 'same' | 'unknown' | 'oneDigit' | 'other';
  sender: 'holder' | 'unknown' | 'other';
  name: 'same' | 'other';
}

function differInOneDigit(one: string, other: string): boolean {
  if (one.length !== other.length) return false;
  let differing = 0;
  for (let at = 0; at < one.length; at++) if (one[at] !== other[at]) differing++;
  return differing === 1;
}

export function compareAmounts({ charge, receipt }: Pair): Comparison['amount'] {
  if (charge.cents === receipt.cents) return 'same';
  if (receipt.printedCents.includes(Math.abs(charge.cents))) return 'printed';
  const added = (charge.cents - receipt.cents) / receipt.cents;
  if (charge.cents > 0 && added >= SMALLEST_TIP && added <= LARGEST_TIP) return 'tip';
  return differInOneDigit(String(charge.cents), String(receipt.cents)) ? 'oneDigit' : 'other';
}

function compareDays({ charge, receipt }: Pair): Comparison['day'] {
  const later = charge.dayNumber - receipt.dayNumber;
  if (charge.isPostingDay && later >= 0 && later <= USUAL_DAYS_TO_POST) return 'posted';
  if (later === 0) return 'same';
  if (later >= -1 && later <= MOST_DAYS_LATER) return 'near';
  const [charged, printed] = [fromDayNumber(charge.dayNumber), fromDayNumber(receipt.dayNumber)];
  return charged === swapDayAndMonth(printed) || differInOneDigit(charged, printed)
    ? 'oneDigit'
    : 'other';
}

function compareCards({ charge: { digits }, receipt: { last4 } }: Pair): Comparison['card'] {
  if (!last4 || digits.length === 0) return 'unknown';
  if (digits.includes(last4)) return 'same';
  return digits.some((one) => differInOneDigit(one, last4)) ? 'oneDigit' : 'other';
}

function compareSenders({ charge: { holderIds }, receipt }: Pair): Comparison['sender'] {
  if (holderIds.length === 0) return 'unknown';
  return holderIds.includes(receipt.senderId) ? 'holder' : 'other';
}

export function agreesOnDay({ day }: Comparison): boolean {
  return day === 'same' || day === 'posted';
}

/** Whether a charge made on the receipt's day would be on this charge's statement. */
export function isDatedWithinStatement({ charge, receipt }: Pair): boolean {
  const [first, last] = charge.statementDays;
  return receipt.dayNumber >= first && receipt.dayNumber <= last - USUAL_DAYS_TO_POST;
}

/** Give `nameWords` to compare many receipts with one charge. */
export function compare(
  pair: Pair,
  nameWords = listNameWords(pair.charge.description),
): Comparison {
  return {
    amount: compareAmounts(pair),
    day: compareDays(pair),
    card: compareCards(pair),
    sender: compareSenders(pair),
    name: pair.receipt.names.some((text) => showsName(text, nameWords)) ? 'same' : 'other',
  };
}
