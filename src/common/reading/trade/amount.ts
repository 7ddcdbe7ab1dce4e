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
  const amounts = charges.flatMap((charge) =>
    charge.role === role && charge.cents > 0 ? charge.cents : [],
  );
  return Array.from(new Set(amounts)).slice(0, MOST_OF_A_ROLE);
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

function weighSums(tally: Tally<number>, sums: readonly Sum<Charge>[]): void {
  for (const { base, parts, result } of sums) {
    const counted = parts.filter(({ cents }) => cents > 0);
    // Nothing but the invoice's total is the sum of a total and its tax, whatever stands beside it.
    const isTaxed = ofKind([base], 'subtotal', 'total').length > 0 && hasTax(counted);
    const isTotal = TOTALS.includes(result.kind) || (result.kind === 'other' && isTaxed);
    if (result.cents === 0 || !isTotal || result.role === 'accountTotal') continue;
    if (
      [base, ...counted].some(({ role }) => role === 'earlierBalance' || role === 'earlyDiscount')
    )
      continue;
    tally.add(result.cents, 'adds up', 3);
    // A total that tax is added to, or retainage or a deposit taken from, is not the last.
    const isStep = base.kind !== 'other' && counted.some(({ kind }) => !TOTALS.includes(kind));
    if (isStep && base.cents !== result.cents) tally.add(base.cents, 'superseded', -Infinity);
  }
}

/** Wherever they are printed, two amounts that differ by one of these show which is payable. */
function weighDifferences(tally: Tally<number>, charges: readonly Charge[]): void {
  const printed = new Set(charges.filter(({ kind }) => kind !== 'aside').map(({ cents }) => cents));
  const paid = sum(
    ofKind(charges, 'payment')
      .slice(0, MOST_OF_A_ROLE)
      .map(({ cents }) => cents),
  );
  const balances = withRole(charges, 'earlierBalance');
  const owed = [...balances, ...balances.map((balance) => balance - paid)].filter(
    (cents) => cents !== 0,
  );
  const [retained, discounts] = [
    withRole(charges, 'retainage'),
    withRole(charges, 'earlyDiscount'),
  ];
  const isSettled = balances.includes(paid);
  for (const total of new Set(ofKind(charges, ...TOTALS).map(({ cents }) => cents))) {
    const own = owed
      .map((balance) => total - balance)
      .find((cents) => cents > 0 && printed.has(cents) && cents !== paid);
    if (own !== undefined && !isSettled) {
      tally.add(total, 'includes an earlier balance', -Infinity);
      tally.add(own, 'without the earlier balance', 3);
    }
    for (const held of retained) {
      if (tally.score(total - held) > 0) tally.add(total, 'includes retainage', -Infinity);
    }
    for (const discount of discounts) {
      if (tally.score(total + discount) > 0) tally.add(total, 'only if paid early', -Infinity);
    }
  }
}

/** What is due after an earlier balance may include it, even where no printed amount shows that. */
function weighUnexplainedBalance(
  tally: Tally<number>,
  charges: readonly Charge[],
  sums: readonly Sum<Charge>[],
): void {
  for (const { base, parts, result } of sums) {
    const terms = [base, ...parts];
    const earlier = terms.filter(({ role }) => role === 'earlierBalance');
    const owed = sum([...earlier, ...ofKind(terms, 'payment')].map(signed));
    if (earlier.some(({ cents }) => cents > 0) && owed !== 0)
      tally.add(result.cents, 'includes an earlier balance', -Infinity);
  }
  if (withRole(charges, 'earlierBalance').length === 0) return;
  for (const { cents } of ofKind(charges, 'due'))
    tally.add(cents, 'may include an earlier balance', -2);
}

/** A total that is printed once, and is one digit off what its parts come to, may be misread. */
function isMisread(
  total: number,
  charges: readonly Charge[],
  sums: readonly Sum<Charge>[],
): boolean {
  const [printed, again] = charges.filter(({ cents }) => cents === total);
  if (!printed || again || sums.some(({ result }) => result === printed)) return false;
  const before = charges.slice(0, charges.indexOf(printed));
  const run = before.slice(before.map(({ kind }) => kind).lastIndexOf('subtotal'));
  return (
    run[0]?.kind === 'subtotal' &&
    run.length > 1 &&
    oneEditApart(String(sum(run.map(signed))), String(total))
  );
}

/** A bare `Total` above the paper's first tax is that of the goods, even if the real one was not read. */
function isBeforeTax(total: number, charges: readonly Charge[]): boolean {
  const at = charges.map(({ cents }) => cents).lastIndexOf(total);
  return (
    charges[at]?.kind === 'total' &&
    !hasTax(charges.slice(0, at)) &&
    hasTax(charges.slice(at + 1, at + 2 + MOST_BEFORE_TAX))
  );
}

/** A total below the subtotal, where nothing is taken off, has lost a digit or is another row's. */
function isBelowSubtotal(total: number, charges: readonly Charge[]): boolean {
  const subtotal = ofKind(charges, 'subtotal').pop()?.cents ?? 0;
  const printed = new Set(charges.map(({ cents }) => cents));
  return (
    total < subtotal && !printed.has(subtotal - total) && !charges.some(({ negative }) => negative)
  );
}

/** The invoice's own total payable: after retainage, without an earlier balance or early discount. */
export function* findAmount(charges: readonly Charge[]): Pausable<number | undefined> {
  const tally = new Tally<number>();
  const sums = findSums(charges);
  yield;
  weighLabels(tally, charges);
  weighSums(tally, sums);
  yield;
  weighDifferences(tally, charges);
  yield;
  weighUnexplainedBalance(tally, charges, sums);
  const total = tally.winner(LEAST_SCORE, LEAST_LEAD);
  if (total === undefined || isMisread(total, charges, sums)) return undefined;
  const addsUp = sums.some(({ result }) => result.cents === total);
  return isBeforeTax(total, charges) || (!addsUp && isBelowSubtotal(total, charges))
    ? undefined
    : total;
}
