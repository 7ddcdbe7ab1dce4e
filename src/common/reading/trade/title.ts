import { loosely, toPlainWords } from '../text';
import type { Cell } from './cells';

const CREDIT_TITLE = loosely(
  /^(?:SALES |VENDOR |CUSTOMER |RETURN )?CREDIT (?:MEMO(?:RANDUM)?|NOTE|INVOICE|ADVICE)(?: NO| NUMBER| DATE)?(?: [A-Z]{0,4} ?\d.*| DO NOT PAY)?$/,
  /^(?:CREDIT|RETURN CREDIT|THIS IS A CREDIT.*|CREDIT DO NOT PAY|DO NOT PAY CREDIT.*)$/,
);

/** What a paper calls itself. */
export const TITLE = loosely(
  /INVOICE|CREDIT (?:MEMO|NOTE)|STATEMENT|PACKING (?:LIST|SLIP)|PACK (?:LIST|SLIP)|(?:DELIVERY|SHIP(?:PING)?|PICK|SCALE|WEIGHT?|LOAD|BATCH|COUNTER) (?:TICKET|RECEIPT|NOTE|SLIP|ORDER)/,
  /BILL OF LADING|PROOF OF DELIVERY|APPLICATION (?:AND|FOR)|SALES ORDER|WORK ORDER|RENTAL (?:AGREEMENT|CONTRACT|OUT)/,
);

/** A lone `Credit` counts only in a title's print: it also heads columns and names a way to pay. */
export function isTitledCredit(firstPage: readonly Cell[], usualHeight: number): boolean {
  return firstPage.some(({ text, height }) => {
    const words = toPlainWords(text);
    const isListed = /\d\.\d\d\b/.test(text);
    return (
      CREDIT_TITLE.test(words) && !isListed && (words.length > 6 || height > 1.3 * usualHeight)
    );
  });
}

const OTHER_INVOICES = loosely(
  /^(?:OUTSTANDING|OPEN|UNPAID|PREVIOUS|PRIOR|PAST DUE) (?:INVOICES|ITEMS)|^(?:ACCOUNT )?AGING/,
);

function headsOtherInvoices({ text }: Cell): boolean {
  return text.length < 32 && OTHER_INVOICES.test(toPlainWords(text));
}

/** The page down to any list of the account's other invoices, with their numbers, dates and total. */
export function ownPart(page: readonly Cell[]): readonly Cell[] {
  const list = page.findIndex(headsOtherInvoices);
  const isAfterTotal = page.slice(0, Math.max(0, list)).some(({ text }) => /total|due/i.test(text));
  return isAfterTotal ? page.slice(0, list) : page;
}
