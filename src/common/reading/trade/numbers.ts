import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { LEAST_CONFIDENCE, Tally } from '../evidence';
import { loosely, toPlainWords } from '../text';
import { above, around, type Cell, findRowMates } from './cells';
import {
  findLabelledValues,
  findWordAbove,
  headsItems,
  isHeading,
  label,
  type Labelled,
} from './labels';
import { findDocumentNumber, findOrderNumber } from './numberText';
import { TITLE } from './title';

type Weighed = Pick<Labelled<string>, 'value' | 'weight'>;

const LEAST_SCORE = 2;
const LEAST_LEAD = 0.4;
const INVOICE_LABELS = [
  label(5, /(?:SALES|TAX)?INVOICE(NO)|[I1L]NV(NO)|INVOICEREF(?:ERENCE)?/),
  label(3, /(?:DOCUMENT|DOC|BILL|BILLING|BILLINGDOCUMENT|STATEMENT)(NO)/),
  label(3, /(?:SALES|TAX|SERVICE|RENTAL|CHARGE|COMMERCIAL|PROGRESS|BILLING|FINAL)?INVOICE/),
];
/** On a credit memo, an invoice's number is the paper's own only if there is no other. */
const CREDIT_LABELS = [
  label(7, /(?:CREDIT(?:MEMO|NOTE|INVOICE)?|MEMO|^CM)(NO)/),
  label(6, /CREDIT(?:MEMO|NOTE)/),
  label(4, /(?:DOCUMENT|DOC|TRANSACTION|ADJUSTMENT|RETURN)(NO)/),
  ...INVOICE_LABELS.map((rule) => ({ ...rule, weight: LEAST_SCORE })),
];
const BARE_LABELS = [
  label(2.6, /^(NO)/, isNearTitle),
  label(2.1, /^(?:OUR)?REF(?:ERENCE)?(NO)/, isNearTitle),
];
const OTHER_INVOICE = loosely(
  /(?:ORIG[A-Z]*|PREV[A-Z]*|PRIOR|LAST|AGAINST|APPL[A-Z]* TO|\bREF|REFERENCE|RELATED|REPLACES|\bFOR|\bON|FROM|YOUR|CREDITED|OPEN|DUE)$/,
);
const PO_LABELS = [
  label(5, /(?:CUSTOMER|CUST|CLIENT|YOUR|BUYER)S?(?:P[O0]|PURCHASEORDER)(NO)?/),
  label(5, /PURCH(?:ASE)?ORD(?:ER)?(NO)?|P[O0](?:REF(?:ERENCE)?|(NO))/),
  label(4, /(?:CUSTOMER|CUST|CLIENT|YOUR|BUYER)S?ORD(?:ER)?(NO)?/),
  label(4, /^P[O0]|P[O0](?![A-Z]{5})/),
  label(3, /SUBCONTRACT(NO)/),
  label(4, /^ORDER(NO)?/, (cell) => /^(?:cust|your|purchase)/i.test(findWordAbove(cell))),
];
/** Without a mark after it, `PO` may be the start of a word or of a part number. */
const SET_OFF_PO =
  /^(?!P[O0]-).*(?:\bP[. /]{0,2}[O0]\.?(?:[ :#)/]|$|N[Oou]|(?=\d{2,}-))|purchase|order|ref|subcontract|cust|your)/i;

/**
 * A number that is printed again, as on each page or on the stub, outweighs a misread one. One that
 * stands only in lines that the engine guessed at is left out.
 */
function chooseNumber(found: readonly Weighed[], cells: readonly Cell[]): string | undefined {
  const tally = new Tally<string>();
  for (const { value, weight } of found) {
    if (tally.score(value) > 0) tally.add(value, 'repeated', 0.6);
    tally.add(value, 'label', weight);
  }
  const number = tally.winner(LEAST_SCORE, LEAST_LEAD);
  const printings = cells.filter(({ text }) => number && text.includes(number));
  const isGuessed =
    printings.length > 0 && printings.every((it) => it.confidence < LEAST_CONFIDENCE);
  return isGuessed ? undefined : number;
}

function isNearTitle(cell: Cell): boolean {
  return around(cell).some(
    ({ text, y, height }) =>
      text.length < 30 &&
      Math.abs(y - cell.y) < 5 * Math.max(height, cell.height) &&
      TITLE.test(toPlainWords(text)),
  );
}

/** Cells that are a number and say by their prefix what it numbers. */
function findPrefixed(cells: readonly Cell[], prefix: RegExp, weight: number): Pausable<Weighed[]> {
  return flatMapWithPauses(cells, (cell) => {
    const isItem = (): boolean => /item|part|sku|code|orig/i.test(above(cell)?.text ?? '');
    return prefix.test(cell.text) && !isItem() ? { value: cell.text, weight } : [];
  });
}

export function* findInvoiceNumber(
  cells: readonly Cell[],
  credit: boolean,
): Pausable<string | undefined> {
  const labelled = yield* findLabelledValues(cells, {
    labels: [...(credit ? CREDIT_LABELS : INVOICE_LABELS), ...BARE_LABELS],
    notAfter: OTHER_INVOICE,
    parse: findDocumentNumber,
  });
  const found = labelled.filter(({ value, weight, label: cell, place }) => {
    if (place === 'below' && headsItems(cell)) return false;
    const isFragment = (value.length < 3 && place !== 'inline') || /^\d{3,5} /.test(value);
    return weight >= 5 || !isFragment;
  });
  const prefix = credit ? /^C[MN]-?\d+$/ : /^INV-?\d[\d-]+$/;
  const prefixed = yield* findPrefixed(cells, prefix, credit ? 3.5 : LEAST_SCORE);
  return chooseNumber([...found, ...prefixed], cells);
}

/** Any words may happen to stand by a label whose value is blank, so words need a clearer place. */
function canBeWords({ label: cell, place }: Labelled<string>): boolean {
  if (/:/.test(cell.text) || place === 'inline') return /[:#]/.test(cell.text);
  const row = findRowMates(cell);
  // In a row of headings, the words beside one are the next.
  const isHeadingRow = row.some(isHeading) && !row.some(({ text }) => /\d/.test(text));
  return place === 'below' ? row.some(isHeading) : !isHeadingRow;
}

export function* findPoNumber(
  cells: readonly Cell[],
  invoiceNumber?: string,
): Pausable<string | undefined> {
  const labelled = yield* findLabelledValues(cells, {
    labels: PO_LABELS,
    notAfter: /\bOUR$|VENDOR$/,
    parse: findOrderNumber,
  });
  const found = labelled.flatMap((one) => {
    // An engine cannot tell `PO4471` from `P04471`, or `O-12` from `0-12`.
    const isDoubtful =
      one.label.confidence < 1 && /\bP0\d| 0-/.test(`${one.label.text} ${one.value}`);
    if (isDoubtful || one.value === invoiceNumber || !SET_OFF_PO.test(one.label.text)) return [];
    if (/^(?![A-Z][a-z]+ ).*\d/.test(one.value)) return one;
    return canBeWords(one) ? { ...one, weight: one.weight - 1.5 } : [];
  });
  const prefixed = yield* findPrefixed(cells, /^PO(?:-\d[\w-]+|\d{4,})$/, 3);
  return chooseNumber([...found, ...prefixed], cells);
}
