import { forEachWithPauses, type Pausable } from '../../utils/pausable';
import { findAmounts, hasAmount } from '../amounts';
import { type LabelKind, TOTALS } from '../amountLabels';
import { best } from '../evidence';
import type { Row } from '../rows';
import { findSums, HIGHEST_TAX_SHARE, ofKind, type Sum, type Term } from '../sums';
import { markTipOffers } from './tipOffers';

/** The last amount after a label. */
export interface Entry extends Term {
  /** Every amount after the label: `TAX ON 12.99 1.07` has two. */
  columns: number[];
  row: number;
}

/** The words that open a row, whether or not an amount follows them. */
export interface Label {
  kind: LabelKind;
  row: number;
  hasAmount: boolean;
}

/** What the money fields are read from. */
export interface Bill {
  rows: readonly Row[];
  sums: Sum<Entry>[];
  entries: Entry[];
  labels: Label[];
}

export type Classify = (label: string) => LabelKind;

const WORD = /[a-z]{3}|\b(?:tx|tl|mc|vs)\b/i;
const CURRENCY_CODE = /USD|CAD|AUD|EUR|GBP|SGD|MYR/gi;
const LONGEST_LABEL = 32;

function hasWord(text: string): boolean {
  if (/[a-z]{4}/i.test(text)) return true;
  return WORD.test(text.replace(CURRENCY_CODE, '').replace(/([a-z])[ .](?=[a-z])/gi, '$1'));
}

function entriesInRow(text: string, row: number, classify: Classify): Entry[] {
  const amounts = findAmounts(text);
  const entries: Entry[] = [];
  amounts.forEach(({ cents, negative, start, end }, at) => {
    const before = text.slice(amounts[at - 1]?.end ?? 0, start);
    const previous = entries[entries.length - 1];
    if (previous && !hasWord(before)) {
      // A folio's last column is the running balance, which the payment clears.
      if (previous.kind === 'payment' && cents === 0) return;
      Object.assign(previous, { cents, negative, columns: [...previous.columns, cents] });
    } else {
      const label = hasWord(before) || amounts.length > 1 ? before : text.slice(end);
      entries.push({ kind: classify(label), cents, negative, columns: [cents], row });
    }
  });
  // `1.07 VAT 20% 6.40` puts the tax before its label, and what it is part of after.
  const [first, second] = entries;
  const isTaxFirst = second?.kind === 'tax' && amounts[0]?.start === 0;
  if (first && isTaxFirst && first.cents < second.cents / 4) return [{ ...first, kind: 'tax' }];
  return entries;
}

/**
 * Invoices set subtotal, tax and total side by side, with the amounts in the row below. They are
 * paired from the right, since long headings on the left run together.
 */
function entriesUnderHeadings(
  rows: readonly Row[],
  row: number,
  classify: Classify,
): Entry[] | undefined {
  const [headings = [], cells = []] = [rows[row - 1]?.cells, rows[row]?.cells];
  const count = Math.min(headings.length, cells.length);
  if (count < 2 || cells.some(hasWord) || hasAmount(headings.join('  '))) return undefined;
  const entries = headings
    .slice(-count)
    .flatMap((heading, at) =>
      /%$|rate/i.test(heading)
        ? []
        : entriesInRow(`${heading} ${cells.slice(-count)[at]}`, row, classify),
    );
  const endsInTotal = ofKind(entries.slice(-1), ...TOTALS).length > 0;
  const isPaired =
    endsInTotal || (headings.length === cells.length && entries.length === cells.length);
  return isPaired && ofKind(entries, 'subtotal', 'partTotal').length > 0 ? entries : undefined;
}

/** Every amount and label on the receipt, in reading order, and the sums among them. */
export function* readBill(rows: readonly Row[], classify: Classify): Pausable<Bill> {
  const [entries, labels]: [Entry[], Label[]] = [[], []];
  const tipOffers = yield* markTipOffers(rows);
  yield* forEachWithPauses(rows, ({ text }, row) => {
    const own = entriesUnderHeadings(rows, row, classify) ?? entriesInRow(text, row, classify);
    const [first] = own;
    if (tipOffers[row]) for (const offer of own) offer.kind = 'aside';

    const above = labels[labels.length - 1];
    if (hasWord(text)) {
      const kind = first?.kind ?? (text.length > LONGEST_LABEL ? 'other' : classify(text));
      labels.push({ kind, row, hasAmount: first !== undefined });
    } else if (first?.kind === 'other' && above?.row === row - 1 && !above.hasAmount) {
      // Fuel pumps and card slips print a label above its amount.
      first.kind = above.kind;
    }
    entries.push(...own);
  });
  const largest = best(ofKind(entries, ...TOTALS, 'subtotal'), ({ cents }) => cents)?.cents ?? 0;
  for (const entry of ofKind(entries, 'totalOrTax'))
    entry.kind = entry.cents <= largest * HIGHEST_TAX_SHARE ? 'taxTotal' : 'finalTotal';
  return { rows, labels, entries, sums: findSums(entries) };
}

/** A refund prints every amount with a minus. Without them it adds up as a sale does. */
export function unsigned(bill: Bill): Bill {
  const entries = bill.entries.map((entry) => ({ ...entry, negative: false }));
  return { ...bill, entries, sums: findSums(entries) };
}
