import { forEachWithPauses, type Pausable } from '../../utils/pausable';
import { formatCents } from '../../model/money';
import { findAmounts } from '../amounts';
import type { Row } from '../rows';
import { type Bill, unsigned } from './bill';
import { choose, type Option } from './chances';
import { isRefund, movesMoney } from './charge';
import { listPairings, type Pairing } from './pairing';
import { findTaxClues } from './taxClues';
import { findTotalClues } from './totalClues';

type TotalOption = Option & { bill: Bill; cents: number };
/** One that may be a row off keeps its weaker rivals out, but is no answer itself. */
type TaxOption = Option & { isAstray: boolean };
type Amounts = { total: Option[]; tax: TaxOption[]; credit: boolean };

const USUAL_CONFIDENCE = 0.8;

function* listTotals(rows: readonly Row[], pairings: Pairing[]): Pausable<TotalOption[]> {
  const doubts = new Map<number, number>();
  yield* forEachWithPauses(rows, ({ pieces }) => {
    for (const { text, line } of pieces.filter(({ line }) => line.leastConfidence)) {
      const doubt = 4 * (USUAL_CONFIDENCE - line.leastConfidence!);
      for (const { cents } of findAmounts(text)) doubts.set(cents, doubt);
    }
  });
  const options: TotalOption[] = [];
  for (const { bill, clues: shared } of pairings) {
    yield* forEachWithPauses(Array.from(findTotalClues(bill)), ([cents, own]) => {
      const doubt = own.repeated || own.addsUp ? 0 : (doubts.get(cents) ?? 0);
      options.push({ key: formatCents(cents), cents, bill, clues: { ...own, ...shared, doubt } });
    });
  }
  return options;
}

/** The options for the total and, by the one that is chosen, for the tax. */
export function* listAmounts(rows: readonly Row[]): Pausable<Amounts> {
  const pairings = yield* listPairings(rows);
  const total = yield* listTotals(rows, pairings);
  const { bill = pairings[0].bill, cents } = choose('total', total) ?? {};
  if (!movesMoney(bill, cents)) return { total: [], tax: [], credit: false };
  const credit = isRefund(bill, cents);
  const tax: TaxOption[] = [];
  for (const { bill: each, clues } of pairings) {
    yield;
    const shared = { neater: clues.neater ?? 0, rivalPairing: each !== bill };
    for (const [amount, { astray, ...own }] of findTaxClues(credit ? unsigned(each) : each, cents))
      tax.push({ key: formatCents(amount), isAstray: !!astray, clues: { ...own, ...shared } });
  }
  return { total, tax, credit };
}
