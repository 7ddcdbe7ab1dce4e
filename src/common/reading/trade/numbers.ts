import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { isAddress, PHONE } from '../businessNames';
import { Tally } from '../evidence';
import { findDates } from '../printedDates';
import { loosely, toPlainWords } from '../text';
import { above, around, type Cell, isLevel } from './cells';
import {
  headsItems,
  label,
  type Labelled,
  findLabelledValues,
  labelWordAt,
  type Place,
} from './labels';
import { TITLE } from './title';

const LEAST_SCORE = 2;
const LEAST_LEAD = 0.4;
const LONGEST = 26;
const NOT_A_NUMBER =
  /^(?:\d+ ?of ?\d+$|net ?\d|\d+(?:\.\d+)? ?%|\$|[\d,]+\.\d\d$|\d\d?:\d\d|b[o0]x|drawer)/i;
const NO_ORDER =
  /^(?:N ?A|NONE|TBD|PENDING|REQUIRED|NOT|SEE|SAME|YES|COD|CASH|NET|OUR|WILL CALL)\b/;

const INVOICE_LABELS = [
  label(5, /(?:SALES|TAX)?INVOICE(NO)|[I1L]NV(NO)|INVOICEREF(?:ERENCE)?/),
  label(3, /(?:DOCUMENT|DOC|BILL|BILLING|BILLINGDOCUMENT|STATEMENT)(NO)/),
  label(3, /(?:SALES|TAX|SERVICE|RENTAL|CHARGE|COMMERCIAL|PROGRESS|BILLING|FINAL)?INVOICE/),
];
const CREDIT_LABELS = [
  label(7, /(?:CREDIT(?:MEMO|NOTE|INVOICE)?|MEMO|^CM)(NO)/),
  label(6, /CREDIT(?:MEMO|NOTE)/),
];
/** These name the paper's own number only near its title. */
const BARE_LABELS = [label(2.5, /^(?:REF(?:ERENCE)?)?(NO)/)];
const OTHER_INVOICE = loosely(
  /(?:ORIG[A-Z]*|PREV[A-Z]*|PRIOR|LAST|AGAINST|APPL[A-Z]* TO|\bREF|REFERENCE|RELATED|REPLACES|\bFOR|\bON|FROM|YOUR|CREDITED|OPEN|DUE)$/,
);
const PO_LABELS = [
  label(
    5,
    /(?:CUSTOMER|CUST|CLIENT|YOUR|BUYER)S?(?:P[O0]|PURCHASEORDER)(NO)?|PURCH(?:ASE)?ORD(?:ER)?(NO)?|P[O0](?:REF(?:ERENCE)?|(NO))/,
  ),
  label(4, /(?:CUSTOMER|CUST|CLIENT|YOUR|BUYER)S?ORD(?:ER)?(NO)?/),
  label(4, /P[O0](?![A-Z]{5})/),
  label(3.9, /^P[O0]/),
  label(2.5, /(?:CUSTOMER|CUST|CLIENT|YOUR)REF(?:ERENCE)?(NO)?|SUBCONTRACT(NO)/),
];

function isDate(text: string): boolean {
  const [date] = findDates(text);
  return (
    date?.start === 0 &&
    date.readings.some(({ repaired }) => !repaired) &&
    /\/|[a-z]{3}|^\d\d?[.-]\d\d?[.-]20\d\d$|^20\d\d-\d\d-\d\d$/i.test(text)
  );
}

/** The text up to whatever follows a number: a separator, the next label or a date. */
function firstPhrase(text: string): string {
  const [phrase = ''] = text
    .replace(/(\d)([A-Z][a-z]{2}|DATE)/, '$1 $2')
    .split(/[·•|,;(]| \/ | - (?=[a-z]{3})| \d\d?\/\d\d?\/\d\d/i);
  const next = labelWordAt(phrase);
  return (next > 0 ? phrase.slice(0, next) : phrase).replace(/[\s.:*_)/-]+$/, '');
}

function findDocumentNumber(text: string): string | undefined {
  const phrase = firstPhrase(text)
    .replace(/^No\. ?/i, '')
    .replace(/^P0(?=-)/, 'PO')
    .replace(/^[1l]NV/, 'INV')
    .replace(/ ?- ?/g, '-');
  const number =
    /^(?:[A-Z]{1,4} (?=\d))?[\w./-]*\d[\w./-]*(?: (?:[A-Z]{0,3}\d[\w./-]*|[A-Z]\b))*/.exec(
      phrase,
    )?.[0];
  const isOther =
    isDate(phrase) ||
    NOT_A_NUMBER.test(text) ||
    PHONE.test(text.slice(0, 14)) ||
    /^[a-z]{2}/.test(phrase);
  const isStreet = phrase !== number && /^\d+ ?[a-z]/i.test(phrase) && isAddress(phrase);
  return number &&
    !isOther &&
    !isStreet &&
    number.length <= LONGEST &&
    !/^[A-Z][a-z]{3}/.test(number)
    ? number
    : undefined;
}

/** Crews give a job's name or their own as the PO, so one that stands alone may have words. */
function findOrderNumber(text: string, place: Place): string | undefined {
  const bare = text.replace(/^P\.? ?O\.?(?: ?#| No\.?|:)? (?=\w*\d)|^P\.?O\.?#/, '');
  const phrase = firstPhrase(bare);
  const number = findDocumentNumber(bare);
  if (
    NO_ORDER.test(toPlainWords(bare)) ||
    (!number && labelWordAt(bare) >= 0 && !/^JOB ?\d/i.test(bare))
  )
    return undefined;
  const isWhole = place !== 'inline' && phrase === bare && phrase.length <= LONGEST;
  const isOther =
    isDate(bare) || NOT_A_NUMBER.test(bare) || isAddress(bare) || /:|^[a-z]|^.?$/.test(bare);
  const isCapitals = /^[A-Z][A-Z\d -]{3,20}$/.test(bare) && !/^[BE][O0]X/.test(bare);
  return !isOther && (isWhole || isCapitals) && phrase !== number && !/^P0/.test(phrase)
    ? phrase
    : number;
}

/**
 * A number that is printed again, as on each page or on the stub, outweighs a misread one. One that
 * stands only in lines that the engine guessed at is left out.
 */
function likeliest(
  found: readonly Pick<Labelled<string>, 'value' | 'weight'>[],
  cells: readonly Cell[],
): string | undefined {
  const tally = new Tally<string>();
  const counts = new Map<string, number>();
  for (const { value, weight } of found) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    tally.add(value, 'label', weight);
    tally.add(value, 'repeated', 1.2 - 1.2 / count);
  }
  const number = tally.winner(LEAST_SCORE, LEAST_LEAD);
  const printings = cells.filter(({ text }) => number !== undefined && text.includes(number));
  return printings.length > 0 && printings.every((cell) => cell.isGuessed) ? undefined : number;
}

function isNearTitle(cell: Cell): boolean {
  return around(cell).some(
    (other) =>
      other.text.length < 30 &&
      TITLE.test(toPlainWords(other.text)) &&
      Math.abs(other.y - cell.y) < 5 * Math.max(other.height, cell.height),
  );
}

/** Cells that are a number and say by their prefix what it numbers. */
function prefixed(
  cells: readonly Cell[],
  prefix: RegExp,
  weight: number,
): Pausable<{ value: string; weight: number }[]> {
  return flatMapWithPauses(cells, (cell) => {
    const value = prefix.test(cell.text) && findDocumentNumber(cell.text);
    return value && !/item|part|sku|code|orig/i.test(above(cell)?.text ?? '')
      ? [{ value, weight }]
      : [];
  });
}

export function* findInvoiceNumber(
  cells: readonly Cell[],
  credit: boolean,
): Pausable<string | undefined> {
  const labels = [...(credit ? CREDIT_LABELS : []), ...INVOICE_LABELS, ...BARE_LABELS];
  const labelled = yield* findLabelledValues(cells, {
    labels,
    notAfter: OTHER_INVOICE,
    parse: findDocumentNumber,
  });
  const found = labelled.filter(({ value, weight, label: cell, place }) => {
    if (place === 'below' && headsItems(cell)) return false;
    if (weight < 5 && (value.length < 3 || /^\d{3,5} /.test(value))) return false;
    return weight !== BARE_LABELS[0]?.weight || isNearTitle(cell);
  });
  return likeliest(
    [
      ...found,
      ...(yield* prefixed(cells, credit ? /^C[MN]-?\d+$/ : /^INV-?\d[\d-]+$/, credit ? 3.5 : 2)),
    ],
    cells,
  );
}

/** Any words may happen to stand by a label whose value is blank, so words need a clearer place. */
function canBeWords(cell: Cell, place: Place): boolean {
  if (place === 'inline') return /[:#]/.test(cell.text);
  const row = around(cell).filter((other) => isLevel(cell, other));
  const headings = row.filter(({ text }) => labelWordAt(text) >= 0 && !/[\d:]/.test(text));
  if (place === 'below') return row.some(({ text }) => labelWordAt(text) >= 0);
  // In a row of headings, the words beside one are the next.
  return (
    cell.text.endsWith(':') || headings.length === 0 || row.some(({ text }) => /\d/.test(text))
  );
}

export function* findPoNumber(cells: readonly Cell[]): Pausable<string | undefined> {
  const labelled = yield* findLabelledValues(cells, {
    labels: PO_LABELS,
    notAfter: /\bOUR$|VENDOR$/,
    parse: findOrderNumber,
  });
  const found = labelled.flatMap(({ value, weight, label: cell, place }) => {
    const hasDigit = /\d/.test(value);
    // Without a mark after it, `PO` may be the start of a word or of a part number.
    const isSetOff =
      /\bP[. /]{0,2}[O0]\.?(?:[ :#)/]|$|N[Oou]|(?=\d{2,}-))|purchase|order|ref|subcontract|(?:cust|your)/i.test(
        cell.text,
      );
    if (/^P[O0]-/.test(cell.text) || !isSetOff) return [];
    if (!hasDigit && (weight < 3.5 || !canBeWords(cell, place))) return [];
    if (weight < 3 && !/^\S*\d{3}\S*$/.test(value)) return [];
    return [{ value, weight: hasDigit ? weight : weight - 1.5 }];
  });
  return likeliest(
    [...found, ...(yield* prefixed(cells, /^P[O0]-\d[\w-]+$|^PO\d{4,}$/, 3))],
    cells,
  );
}
