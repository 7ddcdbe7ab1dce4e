import type { Pair } from './facts';
import { spellsMerchant } from './merchantNames';

/** The receipt's fields that the charge bears out, so that nobody need check them. */
export function listConfirmedKeys({ charge, receipt }: Pair): string[] {
  const { cents, taxCents, printedCents } = receipt;
  const total = cents === charge.cents;
  const agrees = {
    total,
    tax: total && taxCents !== undefined && printedCents.includes(Math.abs(cents) - taxCents),
    date: receipt.dayNumber === charge.dayNumber,
    merchant: spellsMerchant(charge.description, receipt.merchant),
    last4: charge.digits.includes(receipt.last4),
  };
  return Object.entries(agrees).flatMap(([key, agreed]) => (agreed ? key : []));
}
