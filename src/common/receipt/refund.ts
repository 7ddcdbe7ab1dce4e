import { type Entry, ofKind } from './entries';
import type { Row } from './rows';
import { loosely, wordsOf } from './text';

const REFUND_HEADING = loosely(
  /^(?:(?:CUSTOMER|SALES?|CARD|CREDIT|DEBIT|VISA|MERCHANDISE|(?:TRANS[A-Z]* )?TYPE) )?(?:REFUND|RETURN)(?: (?:RECEIPT|TRANSACTION|SLIP|INVOICE|APPROVED|CUSTOMER COPY))?$/,
  /^CREDIT (?:MEMO|NOTE|INVOICE)(?: NO)?[ \d]*$/,
);

/** Whether money went back to the buyer. Change from a prepaid pump is no refund. */
export function isRefund(
  rows: readonly Row[],
  entries: readonly Entry[],
  total: number | undefined,
): boolean {
  const totals = ofKind(entries, 'finalTotal', 'total', 'due').filter(
    ({ cents }) => cents === total,
  );
  return (
    (totals.length > 0 && totals.every((entry) => entry.negative)) ||
    ofKind(entries, 'refund').some(({ cents }) => cents > 0 && cents === (total ?? cents)) ||
    rows.some((row) => REFUND_HEADING.test(wordsOf(row.text)))
  );
}
