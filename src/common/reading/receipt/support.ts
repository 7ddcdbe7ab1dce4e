import { sum } from '../../utils/statistics';
import { ADJUSTMENTS, TOTALS } from '../amountLabels';
import { HIGHEST_TAX_SHARE, ofKind, signed } from '../sums';
import type { Bill } from './bill';
import { withoutDollarSign } from './dollarSigns';
import { fuelCosts, isFuelCost } from './totalArithmetic';

const MOST_TERMS = 16;
const NEAR_ROWS = 4;

/** Printed twice, or what two other amounts come to. A repaired total is the result of a sum. */
function isConfirmed(total: number, { entries, sums }: Bill): boolean {
  const printed = entries.flatMap(({ columns }) => columns);
  const rest = new Set(printed.filter((cents) => cents > 0 && cents !== total));
  const terms = entries
    .filter(({ kind, cents }) => kind !== 'other' && rest.has(cents))
    .slice(-MOST_TERMS);
  return (
    printed.filter((cents) => cents === total).length !== 1 ||
    sums.some(({ base, result }) => base.cents === total || result.cents === total) ||
    terms.some(({ cents }) =>
      [total - cents, total + cents, cents - total].some(
        (other) => other !== cents && rest.has(other),
      ),
    )
  );
}

/**
 * Whether the rest of the page bears the total out. Where no other sum is printed, as on a card slip,
 * its label does. Otherwise the arithmetic must agree, or at least a tax, subtotal or the items fit.
 */
export function isSupported(total: number, bill: Bill): boolean {
  if (isConfirmed(total, bill) || isFuelCost(total, fuelCosts(bill))) return true;
  const row = bill.entries.find(({ cents }) => cents === total)?.row ?? 0;
  const isNear = (other: { row: number }): boolean => other.row >= row - NEAR_ROWS;
  const others = bill.entries.filter(
    ({ kind, cents }) => kind !== 'aside' && cents > 0 && cents !== total,
  );
  const [subtotal] = ofKind(others, 'subtotal');
  const items = sum(ofKind(others, 'other').map(signed));
  const fits = (amount: number | undefined, base: number): boolean =>
    amount !== undefined && base <= amount && amount - base <= amount * HIGHEST_TAX_SHARE;
  if (ofKind(others, ...TOTALS, 'payment').some(isNear) || fits(withoutDollarSign(total), items))
    return false;
  if (ofKind(others, 'cash').some(({ cents }) => cents < total)) return false;
  if (subtotal) return fits(total, subtotal.cents) && ofKind(others, ...ADJUSTMENTS).length === 0;
  if (ofKind(bill.labels, 'subtotal').some((label) => isNear(label) && !label.hasAmount))
    return false;
  const taxes = sum(ofKind(others, 'tax').map(signed));
  return taxes > 0
    ? fits(total, total - taxes)
    : ofKind(others, 'other').every((item) => item.negative) || fits(total, items);
}
