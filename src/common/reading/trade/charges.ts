import { flatMapWithPauses, type Pausable } from '../../utils/pausable';
import { classifyLabel, type LabelKind } from '../amountLabels';
import { findAmounts, withThousandsJoined } from '../amounts';
import type { Term } from '../sums';
import { loosely, toPlainWords } from '../text';
import { above, type Cell, findCellToLeft, findCellToRight } from './cells';
import { headsItems } from './labels';

/** What an invoice's labels mean beyond a receipt's. */
export type Role =
  'ownTotal' | 'earlierBalance' | 'accountTotal' | 'retainage' | 'earlyDiscount' | 'earlierBilling';

/** A labelled amount of an invoice. */
export interface Charge extends Term {
  role?: Role;
  /** As printed. `negative` says instead whether the amount is taken off. */
  hasMinus: boolean;
}

type Meaning = Pick<Charge, 'kind' | 'role'>;

function rule(
  kind: LabelKind,
  role: Role | undefined,
  ...patterns: RegExp[]
): Meaning & { pattern: RegExp } {
  return { kind, role, pattern: loosely(...patterns) };
}

/** The first match decides. */
const RULES = [
  rule(
    'aside',
    undefined,
    /DISCOUNTED|(?:WITH|AFTER|NET OF) (?:CASH |EARLY |PROMPT )[A-Z ]*DISC|(?:PAID|RECEIVED|DUE|PAY) AFTER|LATE AMOUNT/,
  ),
  rule(
    'discount',
    'earlyDiscount',
    /IF PAID|DEDUCT\b|(?:CASH|PROMPT|EARLY|TERMS|SETTLEMENT)(?: PAY[A-Z]*)? DISC|DISC[A-Z]* (?:AVAIL|ALLOWED|IF|OF\b)/,
  ),
  rule(
    'finalTotal',
    'ownTotal',
    /CURRENT (?:PAYMENT|AMOUNT) DUE|(?:DUE|PAYABLE|NET|NET AMOUNT) (?:FOR |ON )?THIS (?:INVOICE|PERIOD|APPLICATION|BILL|REQUEST|DRAW)/,
    /(?:DUE|INVOICE|NET|AMOUNT) (?:AFTER|LESS|NET OF) RET(?:AINAGE|ENTION)/,
  ),
  rule(
    'aside',
    undefined,
    /TO DATE|TO FINISH|CONTRACT (?:SUM|AMOUNT|TOTAL|VALUE|PRICE)|TOTAL CONTRACT|CHANGE ORDER|TOTAL EARNED|TOTAL COMPLETED|CREDIT LIMIT|\d+ DAYS|^CURRENT$|ESTIMATE|QUOTE|ORIG[A-Z]* INVOICE|WEIGHT|TONS|HOURS$/,
    /TOTAL (?:YARDS|YDS|GALLONS|PIECES|PCS|UNITS|LOADS|MILES|FEET|LBS)\b/,
  ),
  rule('discount', 'retainage', /RETAINAGE|RETENTION|RETAINED|HOLDBACK/),
  rule(
    'discount',
    'earlierBilling',
    /PREV[A-Z]* (?:BILL|CERT|APPL|INVOICED|PAY)|LESS PR(?:EV|IOR)/,
  ),
  rule(
    'fee',
    'earlierBalance',
    /(?:PREV[A-Z]*|PRIOR|OPENING|BEGINNING|LAST|UNPAID) (?:ACCOUNT |STATEMENT )?(?:BAL|AMOUNT|INVOICE|CHARGES)|BAL[A-Z]* (?:BROUGHT )?(?:FORWARD|FWD)|PAST DUE|OVERDUE/,
  ),
  rule(
    'due',
    'accountTotal',
    /(?:ACCOUNT|ACCT|CUSTOMER|STATEMENT)(?: TOTAL)? (?:BAL|TOTAL|DUE)|NEW BAL|(?:DUE|BALANCE) ON ACCOUNT|TOTAL OUTSTANDING/,
  ),
  rule('aside', undefined, /CONTINUED|CARRIED|BROUGHT|PAGE (?:SUB)?TOTAL|THIS PAGE/),
  rule(
    'subtotal',
    undefined,
    /SUB TOTAL|^SUB$|GROSS|SALES? (?:TOTAL|AMOUNT)|TOTAL SALES?$|MERCHANDISE|(?:MATERIALS?|TICKET|PRODUCT|RENTAL) TOTAL|TOTAL MATERIAL/,
  ),
  rule(
    'finalTotal',
    'ownTotal',
    /INVOICE (?:TOTAL|AMOUNT|AMT)|\bINV (?:TOTAL|AMOUNT|AMT)|TOTAL INVOICE|THIS (?:INVOICE|BILL)|(?:CURRENT|NEW) (?:CHARGES|INVOICE)|TOTAL CURRENT/,
    /TOTAL CREDIT(?!S)|CREDIT (?:MEMO |NOTE )?(?:TOTAL|AMOUNT|DUE)|(?:AMOUNT|TOTAL) CREDITED|NET CREDIT/,
  ),
  rule(
    'payment',
    undefined,
    /PAYMENTS|CREDITS|DEPOSIT|PREPAID|AMOUNT PAID|TOTAL PAID|PAYMENT (?:RECEIVED|APPLIED|MADE)/,
  ),
  rule(
    'due',
    undefined,
    /(?:AMOUNT|AMT|BALANCE|TOTAL|NET|PAYMENT) (?:NOW )?(?:DUE|OWED|OWING|PAYABLE)|PAY THIS|PLEASE (?:PAY|REMIT)|AMOUNT TO PAY/,
  ),
  rule('finalTotal', undefined, /FINAL AMOUNT|NET (?:TOTAL|AMOUNT DUE)|TOTAL BILL/),
  rule('due', undefined, /^CHARGE(?:D)?(?: TO ACC[A-Z]*)?$|^ON ACCOUNT$/),
  rule('fee', undefined, /HANDLING|FREIGHT|SHIPPING|^S H\b|TRANSPORT|TOTAL (?:FEES|OTHER|MISC)/),
];
const MOST_COLUMNS = 6;
const LONGEST_LABEL = 60;
const TAKEN_OFF: readonly LabelKind[] = ['discount', 'payment'];

function classifyCharge(text: string): Meaning {
  const words = toPlainWords(text.slice(-LONGEST_LABEL));
  const known = RULES.find(({ pattern }) => pattern.test(words));
  if (known) return { kind: known.kind, role: known.role };
  // `Amount` alone heads a column, and a sentence or a product may contain any word.
  const kind = /^(?:AMOUNT|AMT)$/.test(words) || words.length > 32 ? 'other' : classifyLabel(text);
  if (kind === 'tax' && /INCL/.test(words)) return { kind: 'aside' };
  return { kind: kind === 'totalOrTax' ? 'finalTotal' : kind };
}

function hasWords(text: string): boolean {
  return /[a-z]{3}|S ?& ?H/i.test(text.replace(/USD|CAD/g, ''));
}

/** In a row of column totals, the label belongs to the last figure. */
function isLastFigure(cell: Cell): boolean {
  const next = findCellToRight(cell);
  return !next || hasWords(next.text) || findAmounts(next.text).length === 0;
}

function findLabelToLeft(cell: Cell, columns: number): string {
  const left = columns > 0 ? findCellToLeft(cell) : undefined;
  if (!left) return '';
  if (hasWords(left.text))
    return findAmounts(left.text).some(({ end }) => end === left.text.length) &&
      columns === MOST_COLUMNS &&
      !/tax/i.test(left.text)
      ? ''
      : left.text;
  const label = findLabelToLeft(left, columns - 1);
  // Beside several figures, a bare `Total` is that of one group of items.
  return findAmounts(left.text).length > 0 && !/invoice|grand|tax|due/i.test(label) ? '' : label;
}

/** By the words before the amount, the cell on its left, or else the heading above it. */
function meaningAt(cell: Cell, before: string): Meaning {
  if (hasWords(before)) return classifyCharge(before);
  const beside = classifyCharge(isLastFigure(cell) ? findLabelToLeft(cell, MOST_COLUMNS) : '');
  const heading = beside.kind === 'other' ? above(cell) : undefined;
  if (!heading || findAmounts(heading.text).length > 0 || headsItems(heading)) return beside;
  const first = above(heading);
  const isSecondLine =
    first &&
    !heading.text.includes(' ') &&
    !/\d/.test(first.text) &&
    heading.y - first.y < 1.4 * heading.height;
  return classifyCharge(isSecondLine ? `${first.text} ${heading.text}` : heading.text);
}

function chargesOn(cell: Cell): Charge[] {
  const text = withThousandsJoined(cell.text);
  return findAmounts(text).map(({ cents, negative, start, end }, at, amounts) => {
    const meaning = meaningAt(cell, text.slice(amounts[at - 1]?.end ?? 0, start));
    const isConditional = /^\W*if (?:paid|received)/i.test(text.slice(end));
    const isTakenOff = TAKEN_OFF.includes(meaning.kind) || (negative && meaning.kind === 'other');
    return {
      ...(isConditional ? { kind: 'aside' as const } : meaning),
      cents,
      negative: isTakenOff,
      hasMinus: negative,
    };
  });
}

export function findCharges(cells: readonly Cell[]): Pausable<Charge[]> {
  return flatMapWithPauses(cells, chargesOn);
}
