import { flatMapWithPauses, runForEach, type Pausable } from '../../utils/pausable';
import { formatCents } from '../../model/money';
import { withThousandsJoined } from '../amounts';
import type { Row } from '../rows';
import type { Findings } from '../types';
import { type Bill, unsigned } from './bill';
import { isRefund, movesMoney } from './charge';
import { likelyBills } from './pairing';
import { isSupported } from './support';
import { findTax } from './tax';
import { findTotal } from './total';

interface Money {
  total?: number;
  tax?: number;
  credit: boolean;
}

function* moneyOn(bill: Bill): Pausable<Money> {
  const total = yield* findTotal(bill);
  if (!movesMoney(bill, total)) return { credit: false };
  yield;
  const credit = isRefund(bill, total);
  yield;
  const sale = credit ? unsigned(bill) : bill;
  return {
    total: total && isSupported(total, sale) ? total : undefined,
    tax: yield* findTax(sale, total),
    credit,
  };
}

/** What all the likely pairings of labels and amounts agree on. */
function* readMoney(rows: readonly Row[]): Pausable<Money> {
  const [bill, ...rivals] = yield* likelyBills(rows);
  const money = yield* moneyOn(bill);
  const others = yield* runForEach(rivals, moneyOn);
  const isAgreed = others.every(({ total = money.total }) => total === money.total);
  return {
    total: isAgreed ? money.total : undefined,
    tax:
      isAgreed && others.every(({ tax = money.tax }) => tax === money.tax) ? money.tax : undefined,
    credit: money.credit,
  };
}

/** In `1 380.00` the space may part thousands, or a count from its price. Thousands are tried first. */
export function* findMoney(rows: readonly Row[]): Pausable<Findings> {
  const joined = yield* flatMapWithPauses(rows, (row) => ({
    ...row,
    text: withThousandsJoined(row.text),
    cells: row.cells.map(withThousandsJoined),
  }));
  const isAmbiguous = joined.some(({ text }, at) => text !== rows[at]?.text);
  const first = yield* readMoney(joined);
  const { total, tax, credit } =
    isAmbiguous && first.total === undefined ? yield* readMoney(rows) : first;
  const shown = (cents: number | undefined): string | undefined =>
    cents === undefined ? undefined : formatCents(cents);
  return { suggestions: { total: shown(total), tax: shown(tax) }, credit };
}
