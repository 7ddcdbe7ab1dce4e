import { parseMoney, withoutMinus } from '../../../../src/common/model/money';
import { withPlainPunctuation } from '../../../../src/common/utils/fold';

export interface SignedAmount {
  cents: number;
  /** What a `CR` or `DR` beside the number says. */
  side?: 'credit' | 'debit';
}

const SIDE_MARK = /^[CD]R ?| ?[CD]R\.?$/i;
/** A bank may write 62.16 as 62.1600, and a spreadsheet as 62.159999999999997. */
const FLOATING_POINT = /^(\d+)[.,](\d\d(?:00|(?:0{4}|9{4})\d*))$/;
/** How an accounting format shows zero. */
const DASH_FOR_ZERO = /^[$€£]? ?-{1,2} ?[$€£]?$/;

/** Reads an amount with a sign of any usual form. Nothing if it is none, or could mean two things. */
export function parseAmount(cell: string): SignedAmount | undefined {
  const plain = withPlainPunctuation(cell.normalize('NFKC'));
  if (DASH_FOR_ZERO.test(plain)) return { cents: 0 };
  const mark = SIDE_MARK.exec(plain)?.[0];
  const signed = plain.replace(SIDE_MARK, '');
  const size = withoutMinus(signed.replace(/^\+/, '')).replace(FLOATING_POINT, (_, whole, part) =>
    Number(`${whole}.${part}`).toFixed(2),
  );
  const money = parseMoney(size);
  if ('fault' in money) return undefined;
  const cents = /[-(]/.test(signed) ? 0 - money.cents : money.cents;
  return mark ? { cents, side: /c/i.test(mark) ? 'credit' : 'debit' } : { cents };
}

/** The currency that an amount, or a cell beside it, names. A dollar is as good as none. */
export function findCurrency(cell: string): string {
  const letters = cell.replace(SIDE_MARK, '').replace(/[^\p{L}\p{Sc}]/gu, '');
  return letters.toUpperCase().replace(/^(USD|US\$|\$)$/, '');
}
