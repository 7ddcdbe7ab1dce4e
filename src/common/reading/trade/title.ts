import { hasAmount } from '../amounts';
import { loosely, toPlainWords } from '../text';
import { type Cell, findRowMates } from './cells';

const CREDIT_TITLE = loosely(
  /^(?:SALES |VENDOR |CUSTOMER |RETURN )?CREDIT (?:MEMO(?:RANDUM)?|NOTE|INVOICE|ADVICE)(?: NO| NUMBER| DATE)?(?: [A-Z]{0,4} ?\d.*| DO NOT PAY)?$/,
  /^(?:CREDIT|RETURN CREDIT|THIS IS A CREDIT.*|CREDIT DO NOT PAY|DO NOT PAY CREDIT.*)$/,
);

/** What a paper calls itself. */
export const TITLE = loosely(
  /INVOICE|CREDIT (?:MEMO|NOTE|$)|STATEMENT|PACKING (?:LIST|SLIP)|PACK (?:LIST|SLIP)|(?:DELIVERY|SHIP(?:PING)?|PICK|SCALE|WEIGHT?|LOAD|BATCH|COUNTER) (?:TICKET|RECEIPT|NOTE|SLIP|ORDER)/,
  /BILL OF LADING|PROOF OF DELIVERY|APPLICATION (?:AND|FOR)|SALES ORDER|WORK ORDER|RENTAL (?:AGREEMENT|CONTRACT|OUT)/,
);

/** Words that also name a line of the bill, a column or a way to pay count only as a title. */
export function isCreditTitle(cell: Cell): boolean {
  const words = toPlainWords(cell.text);
  const isLarge = cell.size > 1.3;
  if (!CREDIT_TITLE.test(words)) return isLarge && /^CREDIT ?(?:MEMO|NOTE)/.test(words);
  const isPriced = [cell, ...findRowMates(cell)].some(
    (it) => it.left >= cell.left && hasAmount(it.text),
  );
  return isPriced ? isLarge && /MEMO|NOTE/.test(words) : isLarge || words.length > 6;
}

const OTHER_INVOICES = loosely(
  /^(?:OUTSTANDING|OPEN|UNPAID|PREVIOUS|PRIOR|PAST DUE) (?:INVOICES|ITEMS)|^(?:ACCOUNT )?AGING/,
);

/** The page down to any list of the account's other invoices, with their numbers, dates and total. */
export function ownPart(page: readonly Cell[]): readonly Cell[] {
  const list = page.findIndex(
    ({ text }) => text.length < 32 && OTHER_INVOICES.test(toPlainWords(text)),
  );
  const isAfterTotal = page.slice(0, Math.max(0, list)).some(({ text }) => /total|due/i.test(text));
  return isAfterTotal ? page.slice(0, list) : page;
}
