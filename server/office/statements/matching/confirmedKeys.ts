import { compareAmounts } from './comparison';
import type { Pair } from './facts';
import { spellsMerchant } from './merchantNames';

/** Whether the paper prints the total less the tax. Its own total may be the one before a tip. */
function bearsOutTax({ charge, receipt }: Pair): boolean {
  const { taxCents, printedCents } = receipt;
  const isBeforeTip = (cents: number): boolean =>
    compareAmounts({ charge, receipt: { ...receipt, cents } }) === 'tip';
  const totals = [Math.abs(charge.cents), ...printedCents.filter(isBeforeTip)];
  return taxCents !== undefined && totals.some((cents) => printedCents.includes(cents - taxCents));
}

/** The receipt's fields that the charge bears out, so that nobody need check them. */
export function listConfirmedKeys({ charge, receipt }: Pair): string[] {
  const total = receipt.cents === charge.cents;
  const agrees = {
    total,
    tax: total && bearsOutTax({ charge, receipt }),
    date: receipt.dayNumber === charge.dayNumber,
    merchant: spellsMerchant(charge.description, receipt.merchant),
    last4: charge.digits.includes(receipt.last4),
  };
  return Object.entries(agrees).flatMap(([key, agreed]) => (agreed ? key : []));
}
