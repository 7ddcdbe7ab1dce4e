import { forEachWithPauses, type Pausable } from '../../utils/pausable';
import { findAmounts } from '../amounts';
import { type LabelKind, classifyLabel, TOTALS } from '../amountLabels';
import type { Row } from '../rows';
import { ofKind, type Term } from '../sums';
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

export interface LabelledAmounts {
  entries: Entry[];
  labels: Label[];
}

const WORD = /[a-z]{3}|\b(?:tx|tl|mc|vs)\b/i;
const CURRENCY_CODE = /USD|CAD|AUD|EUR|GBP|SGD|MYR/gi;
const LONGEST_LABEL = 32;

function hasWord(text: string): boolean {
  return WORD.test(text.replace(CURRENCY_CODE, '').replace(/([a-z])[ .](?=[a-z])/gi, '$1'));
}

function entriesInRow(text: string, row: number): Entry[] {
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
      entries.push({ kind: classifyLabel(label), cents, negative, columns: [cents], row });
    }
  });
  // `1.07 VAT 20% 6.40` puts the tax before its label, and what it is part of after.
  const [first, second] = entries;
  if (
    first &&
    second?.kind === 'tax' &&
    amounts[0]?.start === 0 &&
    first.cents < second.cents / 4
  ) {
    return [{ ...first, kind: 'tax' }];
  }
  return entries;
}

/**
 * Invoices set subtotal, tax and total side by side, with the amounts in the row below. They are
 * paired from the right, since long headings on the left run together.
 */
function entriesUnderHeadings(rows: readonly Row[], row: number): Entry[] | undefined {
  const [headings = [], cells = []] = [rows[row - 1]?.cells, rows[row]?.cells];
  const count = Math.min(headings.length, cells.length);
  if (count < 2 || cells.some(hasWord) || findAmounts(headings.join('  ')).length > 0)
    return undefined;
  const entries = headings
    .slice(-count)
    .flatMap((heading, at) =>
      /%$|rate/i.test(heading) ? [] : entriesInRow(`${heading} ${cells.slice(-count)[at]}`, row),
    );
  const endsInTotal = ofKind(entries.slice(-1), ...TOTALS).length > 0;
  const isPaired =
    endsInTotal || (headings.length === cells.length && entries.length === cells.length);
  return isPaired && ofKind(entries, 'subtotal', 'partTotal').length > 0 ? entries : undefined;
}

/** Every amount and label on the receipt, in reading order. */
export function* findLabelledAmounts(rows: readonly Row[]): Pausable<LabelledAmounts> {
  const labelled: LabelledAmounts = { entries: [], labels: [] };
  const tipOffers = yield* markTipOffers(rows);
  yield* forEachWithPauses(rows, ({ text }, row) => {
    const entries = entriesUnderHeadings(rows, row) ?? entriesInRow(text, row);
    const [first] = entries;
    if (tipOffers[row]) for (const offer of entries) offer.kind = 'aside';

    const above = labelled.labels[labelled.labels.length - 1];
    if (hasWord(text)) {
      const kind = first?.kind ?? (text.length > LONGEST_LABEL ? 'other' : classifyLabel(text));
      labelled.labels.push({ kind, row, hasAmount: first !== undefined });
    } else if (first?.kind === 'other' && above?.row === row - 1 && !above.hasAmount) {
      // Fuel pumps and card slips print a label above its amount.
      first.kind = above.kind;
    }
    labelled.entries.push(...entries);
  });
  return labelled;
}
