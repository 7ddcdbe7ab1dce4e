import type { Pausable } from '../../utils/pausable';
import { type LabelKind, TOTALS } from '../amountLabels';
import { Tally } from '../evidence';
import { ofKind, signed, type Sum, findSums } from '../sums';
import { oneEditApart } from '../text';
import { sum } from '../../utils/statistics';
import type { Charge, Role } from './charges';

const LEAST_SCORE = 3;
const LEAST_LEAD = 0.2;
const LABEL_WEIGHTS: Partial<Record<LabelKind, number>> = { finalTotal: 5, due: 5, total: 4 };
const MOST_OF_A_ROLE = 6;
/** Freight and fees may stand between a total and the tax on it. */
const MOST_BEFORE_TAX = 2;

function withRole(charges: readonly Charge[], role: Role): number[] {
  const found = charges.filter((charge) => charge.role === role && charge.cents > 0);
  return Array.from(new Set(found.map(({ cents }) => cents))).slice(0, MOST_OF_A_ROLE);
}

function hasTax(charges: readonly Charge[]): boolean {
  return ofKind(charges, 'tax', 'taxTotal').some(({ cents }) => cents > 0);
}

function weighLabels(tally: Tally<number>, charges: readonly Charge[]): void {
  const totals = ofKind(charges, ...TOTALS).filter(
    ({ cents, role }) => cents > 0 && role !== 'accountTotal',
  );
  for (const { kind, role, cents } of totals) {
    tally.add(cents, role ?? kind, role === 'ownTotal' ? 6 : (LABEL_WEIGHTS[kind] ?? 0));
  }
  const last = totals[totals.length - 1];
  if (last) tally.add(last.cents, 'printed last', 0.5);
}

/** With no label that is known, the total is the last amount, if no other is larger. */
function weighLastAmount(tally: Tally<number>, charges: readonly Charge[]): void {
  const [last, ...earlier] = charges.filter(({ cents }) => cents > 0).reverse();
  if (!last || !['other', 'fee', 'partTotal'].includes(last.kind) || last.role) return;
  const { text, page, index } = last.cell;
  if (page.slice(index + 1).some((later) => /^(?:total|continued)/i.test(later.text))) return;
  const rest = earlier.map(({ cents }) => cents);
  const isOnlySign = !earlier.some(({ cell }) => /[$€£]/.test(cell.text));
  const isRestated = /[$€£]/.test(text) && (isOnlySign || rest.includes(last.cents));
  if (rest.every((cents) => cents <= last.cents) && (isRestated || sum(rest) === last.cents))
    tally.add(last.cents, 'last and largest', LEAST_SCORE);
}

function weighSum(tally: Tally<number>, found: Sum<Charge>, isLast: boolean): void {
  const { base, parts, result } = found;
  const counted = parts.filter(({ cents }) => cents > 0);
  const terms = [base, ...counted];
  const earlier = terms.filter(({ role }) => role === 'earlierBalance');
  if (earlier.length > 0 && sum([...earlier, ...ofKind(terms, 'payment')].map(signed)) !== 0)
    tally.add(result.cents, 'includes an earlier balance', -Infinity);
  if (earlier.length > 0 || terms.some(({ role }) => role === 'earlyDiscount')) return;
  // Whatever stands beside it, a sum is the total if two of these hold.
  const isTaxed = ofKind([base], 'subtotal', 'total').length > 0 && hasTax(counted);
  const signs = [result.kind === 'other', isTaxed, isLast].filter(Boolean);
  const isTotal = TOTALS.includes(result.kind) || signs.length >= 2;
  if (result.cents === 0 || !isTotal || result.role === 'accountTotal') return;
  tally.add(result.cents, 'adds up', 3);
  // A total that tax is added to, or retainage or a deposit taken from, is not the last.
  const isStep = base.kind !== 'other' && counted.some(({ kind }) => !TOTALS.includes(kind));
  if (isStep && base.cents !== result.cents) tally.add(base.cents, 'superseded', -Infinity);
}

/** Wherever they are printed, two amounts that differ by one of these show which is payable. */
function weighDifferences(tally: Tally<number>, charges: readonly Charge[]): void {
  const printed = new Set(charges.filter(({ kind }) => kind !== 'aside').map(({ cents }) => cents));
  const paid = sum(ofKind(charges, 'payment').map(({ cents }) => cents));
  const balances = withRole(charges, 'earlierBalance');
  const owed = balances.includes(paid) ? [] : [...balances, ...balances.map((it) => it - paid)];
  const retained = withRole(charges, 'retainage');
  const discounts = withRole(charges, 'earlyDiscount');
  for (const { cents: total, kind } of ofKind(charges, ...TOTALS)) {
    const own = owed
      .map((balance) => total - balance)
      .find((cents) => cents > 0 && printed.has(cents) && cents !== paid);
    const isBeforeRetainage = retained.some((held) => tally.score(total - held) > 0);
    const isIfPaidEarly = discounts.some((discount) => tally.score(total + discount) > 0);
    if (own !== undefined) tally.add(own, 'without the earlier balance', 3);
    if (own !== undefined || isBeforeRetainage || isIfPaidEarly)
      tally.add(total, 'superseded', -Infinity);
    if (kind === 'due' && owed.length > 0) tally.add(total, 'may include an earlier balance', -2);
  }
}

/** Whether the amounts around a total show that it is misread, or that the real one was not read. */
function isContradicted(total: number, charges: readonly Charge[], addsUp: boolean): boolean {
  const amounts = charges.map(({ cents }) => cents);
  const at = amounts.lastIndexOf(total);
  const before = charges.slice(0, at);
  const isTaxedLater = !hasTax(before) && hasTax(charges.slice(at + 1, at + 2 + MOST_BEFORE_TAX));
  const isPart = ofKind(charges.slice(at), 'subtotal').some(({ cents }) => cents > total);
  if (charges[at]?.kind === 'total' && (isTaxedLater || isPart)) return true;
  const [subtotal] = ofKind(before, 'subtotal').slice(-1);
  if (addsUp || !subtotal) return false;
  const parts = before.slice(before.indexOf(subtotal));
  const isOneDigitOff = oneEditApart(String(sum(parts.map(signed))), String(total));
  const isTakenOff = amounts.includes(subtotal.cents - total) || charges.some((it) => it.negative);
  return (
    (isOneDigitOff && parts.length > 1 && amounts.indexOf(total) === at) ||
    (total < subtotal.cents && !isTakenOff)
  );
}

/** The invoice's own total payable: after retainage, without an earlier balance or early discount. */
export function* findAmount(charges: readonly Charge[]): Pausable<number | undefined> {
  const tally = new Tally<number>();
  const sums = findSums(charges);
  yield;
  weighLabels(tally, charges);
  for (const found of sums) weighSum(tally, found, found.result === charges[charges.length - 1]);
  if (tally.values().length === 0) weighLastAmount(tally, charges);
  yield;
  weighDifferences(tally, charges);
  const total = tally.winner(LEAST_SCORE, LEAST_LEAD);
  const addsUp = sums.some(({ result }) => result.cents === total);
  return total === undefined || isContradicted(total, charges, addsUp) ? undefined : total;
}
