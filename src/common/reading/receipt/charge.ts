import type { Bill } from './bill';
import { ofKind } from '../sums';
import { TOTALS } from '../amountLabels';
import { loosely, toPlainWords } from '../text';

const HEADING = loosely(
  /^(?:CUSTOMER |SALES? |MERCHANDISE )?(?:REFUND|RETURN)(?: RECEIPT| TRANSACTION| SLIP| INVOICE| [A-Z]+ COPY)?$/,
);
const CREDIT_NOTE = loosely(/^CREDIT (?:MEMO|NOTE|INVOICE)(?: NO)?[ \d]*$/);
// A lone "void" only strikes out the item beside it.
const VOIDED = loosely(
  /^(?:VOID(?:ED)?|CANCEL+ED) (?:SALE|TRANSACTION|RECEIPT)$|^(?:SALE|TRANSACTION) (?:VOID(?:ED)?|CANCEL+ED)$/,
);
const CARD_REFUND = loosely(
  /^(?:CARD|CREDIT|DEBIT|VISA|MASTERCARD|(?:TRANS[A-Z]* )?TYPE) [X\d ]*(?:REFUND|RETURN)$|^REFUND APPROVED/,
);
const HOLD = loosely(/^PRE AUTH(?:ORI[SZ]ATION)?$/);

export function isRefund({ entries, rows }: Bill, total: number | undefined): boolean {
  const words = rows.map((row) => row.words);
  const [printed] = ofKind(entries, ...TOTALS).filter(({ cents }) => cents === total);
  if ((printed ?? ofKind(entries, 'subtotal')[0])?.negative) return true;
  // What a prepaid pump gives back is only change.
  if (words.some((row) => /PRE ?PA/.test(row))) return false;
  // Below the total, a lone "refund" is the tail of a returns policy.
  const above = words.slice(0, printed?.row);
  const heading = above.findIndex((row) => HEADING.test(row));
  // An exchange lists what came back, with a minus, and then the sale.
  const isExchange =
    above.includes('SALE', heading) && ofKind(entries, 'other').some((item) => item.negative);
  const cells = rows.slice(0, above.length).flatMap((row) => row.cells);
  return (
    ofKind(entries, 'refund').some(({ cents }) => cents > 0 && cents === (total ?? cents)) ||
    (heading >= 0 && !isExchange) ||
    cells.some((cell) => CREDIT_NOTE.test(toPlainWords(cell))) ||
    words.some((row) => CARD_REFUND.test(row))
  );
}

/** False for a voided or declined sale, and a slip that only holds a round amount. */
export function movesMoney(bill: Bill, total: number | undefined): boolean {
  const says = (pattern: RegExp): boolean => bill.rows.some(({ words }) => pattern.test(words));
  const isDeclined = says(/^(?:TRANSACTION )?DECLINED$/) && !says(/APPROVED|CASH/);
  const isHold =
    says(HOLD) && bill.entries.every(({ cents }) => cents === total && cents % 100 === 0);
  return !isDeclined && !isHold && !says(VOIDED);
}
