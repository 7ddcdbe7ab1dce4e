import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { classifyLabel, type LabelKind } from '../amountLabels';
import { findAmounts, hasAmount, withThousandsJoined } from '../amounts';
import type { Term } from '../sums';
import { loosely, toPlainWords } from '../text';
import { above, type Cell, findCellToLeft, findCellToRight } from './cells';
import { findWordAbove, headsItems } from './labels';

/** What an invoice's labels mean beyond a receipt's. */
export type Role = 'ownTotal' | 'earlierBalance' | 'accountTotal' | 'retainage' | 'earlyDiscount';

/** A labelled amount of an invoice. */
export interface Charge extends Term {
  role?: Role;
  /** As printed. `negative` says instead whether the amount is taken off. */
  hasMinus: boolean;
  cell: Cell;
}

type Meaning = Pick<Charge, 'kind' | 'role'>;

function rule(meaning: Meaning, ...patterns: RegExp[]): { meaning: Meaning; pattern: RegExp } {
  return { meaning, pattern: loosely(...patterns) };
}

/** The first match decides. */
const RULES = [
  rule(
    { kind: 'aside' },
    /DISCOUNTED|(?:WITH|AFTER|NET OF) (?:CASH |EARLY |PROMPT )[A-Z ]*DISC|(?:PAID|RECEIVED|DUE|PAY) AFTER|LATE AMOUNT/,
    /(?:TOTAL|DUE|PAYING) (?:BY|WITH) (?:CREDIT )?CARD|CARD (?:PRICE|TOTAL)|NON CASH (?:PRICE|TOTAL)/,
  ),
  rule({ kind: 'due' }, /^(?!.*GROSS).*PAYING BY (?:CHECK|CASH|ACH)/),
  rule(
    { kind: 'discount', role: 'earlyDiscount' },
    /IF PAID|DEDUCT\b|(?:CASH|PROMPT|EARLY|TERMS|SETTLEMENT)(?: PAY[A-Z]*)? DISC|DISC[A-Z]* (?:AVAIL|ALLOWED|IF|OF\b)/,
  ),
  rule(
    { kind: 'finalTotal', role: 'ownTotal' },
    /CURRENT (?:PAYMENT|AMOUNT) DUE|(?:DUE|PAYABLE|NET|NET AMOUNT) (?:FOR |ON )?THIS (?:INVOICE|PERIOD|APPLICATION|BILL|REQUEST|DRAW)/,
    /(?:DUE|INVOICE|NET|AMOUNT) (?:AFTER|LESS|NET OF) RET(?:AINAGE|ENTION)/,
  ),
  rule(
    { kind: 'aside' },
    /TO DATE|TO FINISH|CONTRACT (?:SUM|AMOUNT|TOTAL|VALUE|PRICE)|CHANGE ORDER|CREDIT LIMIT|^(?!TOTAL|AMOUNT).*\d DAYS|^CURRENT$|ESTIMATE|QUOTE|BUDGET|ORIG[A-Z]* INVOICE|WEIGHT|TONS|HOURS$/,
    /TOTAL (?:CONTRACT|AWARD|EARNED|COMPLETED|(?:YARDS|YDS|GALLONS|PIECES|PCS|UNITS|LOADS|MILES|FEET|LBS)\b)/,
  ),
  rule({ kind: 'discount', role: 'retainage' }, /RETAINAGE|RETENTION|RETAINED|HOLDBACK/),
  rule(
    { kind: 'discount' },
    /PREV[A-Z]* (?:AMOUNT )?(?:BILL|CERT|APPL|INVOICED|PAY)|LESS PR(?:EV|IOR)|^(?:LESS )?(?:AGENCY )?COMMISSION/,
  ),
  rule(
    { kind: 'fee', role: 'earlierBalance' },
    /(?:PREV[A-Z]*|PRIOR|OPENING|BEGINNING|LAST|UNPAID) (?:ACCOUNT |STATEMENT )?(?:BAL|AMOUNT|INVOICE|CHARGES)|BAL[A-Z]* (?:BROUGHT )?(?:FORWARD|FWD)|PAST DUE|OVERDUE/,
  ),
  rule(
    { kind: 'due', role: 'accountTotal' },
    /(?:ACCOUNT|ACCT|CUSTOMER|STATEMENT)(?: TOTAL)? (?:BAL|TOTAL|DUE)|NEW BAL|(?:DUE|BALANCE) ON ACCOUNT|TOTAL OUTSTANDING/,
  ),
  rule({ kind: 'aside' }, /CONTINUED|CARRIED|BROUGHT|PAGE (?:SUB)?TOTAL|THIS PAGE/),
  rule(
    { kind: 'subtotal' },
    /SUB TOTAL|^SUB$|GROSS|SALES? (?:TOTAL|AMOUNT)|TOTAL SALES?$|MERCHANDISE|(?:MATERIALS?|TICKET|PRODUCT|RENTAL) TOTAL|TOTAL MATERIAL/,
  ),
  rule(
    { kind: 'finalTotal', role: 'ownTotal' },
    /INVOICE (?:TOTAL|AMOUNT|AMT)|\bINV (?:TOTAL|AMOUNT|AMT)|TOTAL INVOICE|THIS (?:INVOICE|BILL|STATEMENT)|(?:CURRENT|NEW) (?:CHARGES|INVOICE)|TOTAL CURRENT/,
    /TOTAL CREDIT(?!S)|CREDIT (?:MEMO |NOTE )?(?:TOTAL|AMOUNT|DUE)|(?:AMOUNT|TOTAL) CREDITED|NET CREDIT/,
  ),
  rule(
    { kind: 'payment' },
    /PAYMENTS|CREDITS|DEPOSIT|PREPAID|AMOUNT PAID|TOTAL PAID|PAYMENT (?:RECEIVED|APPLIED|MADE)|^THANK YOU/,
  ),
  rule(
    { kind: 'due' },
    /(?:AMOUNT|AMT|BALANCE|TOTAL|NET|PAYMENT|NOW) (?:DUE|OWED|OWING|PAYABLE|REQUESTED|BILLED)|PAY THIS|PLEASE (?:PAY|REMIT)|TO (?:PAY|BE PAID)\b/,
    /^CHARGE(?:D)?(?: TO ACC[A-Z]*)?$|^ON ACCOUNT$|^TOTAL .*(?:FEES|SERVICES) (?:AND )?(?:EXPENSES|DISB|COSTS)/,
  ),
  rule({ kind: 'finalTotal' }, /FINAL AMOUNT|NET TOTAL|TOTAL BILL|BILL TOTAL/),
  rule({ kind: 'fee' }, /HANDLING|FREIGHT|SHIPPING|^S H\b|TRANSPORT|TOTAL (?:FEES|OTHER|MISC)/),
  // `Amount` alone heads a column, and a sentence or a product may contain any word.
  rule({ kind: 'other' }, /^(?:AMOUNT|AMT|NET)$|^(?!TOTAL).{33}/),
];
const WHOLE_DOLLARS = /((?:[$€£]|USD) ?\d+(?:,\d{3})*)(?:\.-*(?= |$)|(?![.,:/ -]{0,2}\d|[a-z]))/gi;
const MOST_COLUMNS = 6;
const LONGEST_LABEL = 60;
const TAKEN_OFF: readonly LabelKind[] = ['discount', 'payment'];

function classifyCharge(text: string): Meaning {
  const words = toPlainWords(text.slice(-LONGEST_LABEL));
  const known = RULES.find(({ pattern }) => pattern.test(words));
  if (known) return known.meaning;
  const kind = classifyLabel(text);
  if (kind === 'tax' && /INCL/.test(words)) return { kind: 'aside' };
  return { kind: kind === 'totalOrTax' ? 'finalTotal' : kind };
}

function hasWords(text: string): boolean {
  return /[a-z]{3}|S ?& ?H/i.test(text.replace(/USD|CAD/g, ''));
}

function findLabelToLeft(cell: Cell, columns = 0): string {
  const left = columns < MOST_COLUMNS ? findCellToLeft(cell) : undefined;
  if (!left) return '';
  // Words that end in an amount are that amount's label, unless it is a rate of tax.
  if (hasWords(left.text))
    return /\d\.\d\d$/.test(left.text) && !/tax/i.test(left.text) ? '' : left.text;
  const label = findLabelToLeft(left, columns + 1);
  // Beside several figures, a bare `Total` is that of one group of items.
  return hasAmount(left.text) && !/invoice|bill|grand|tax|due/i.test(label) ? '' : label;
}

/** By the words before the amount, the cell on its left, or else the heading above it. */
function findMeaning(cell: Cell, before: string, after: string): Meaning {
  if (/^\W*if (?:paid|received)/i.test(after)) return { kind: 'aside' };
  if (hasWords(before)) return classifyCharge(before);
  // In a row of column totals, the label belongs to the last figure.
  const next = findCellToRight(cell)?.text ?? '';
  const beside = classifyCharge(hasWords(next) || !hasAmount(next) ? findLabelToLeft(cell) : '');
  const heading = beside.kind === 'other' ? above(cell) : undefined;
  if (!heading || hasAmount(heading.text) || headsItems(heading)) return beside;
  return classifyCharge(`${findWordAbove(heading)} ${heading.text}`);
}

function readCharges(cell: Cell, printsCents: boolean): Charge[] {
  const text = withThousandsJoined(cell.text)
    .replace(/(\d)\.(?=\d{3}\.\d\d\b)/g, '$1,')
    // Among amounts with cents, `$1500` has more likely lost its decimal point.
    .replace(WHOLE_DOLLARS, (all, whole: string) =>
      printsCents && /\d{4}/.test(all) ? all : `${whole}.00`,
    );
  return findAmounts(text).map(({ cents, negative: hasMinus, start, end }, at, amounts) => {
    const before = text.slice(amounts[at - 1]?.end ?? 0, start);
    const { kind, role } = findMeaning(cell, before, text.slice(end));
    const negative = TAKEN_OFF.includes(kind) || (hasMinus && kind === 'other');
    return { kind, role, cents, negative, hasMinus, cell };
  });
}

export function findCharges(cells: readonly Cell[]): Pausable<Charge[]> {
  const printsCents = cells.some(({ text }) => /\d\.\d\d\b/.test(text));
  return flatMapWithPauses(cells, (cell) => readCharges(cell, printsCents));
}
