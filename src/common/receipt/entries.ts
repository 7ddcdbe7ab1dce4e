import { type Amount, amountsIn } from './amounts';
import { type Kind, kindOf } from './labels';
import type { Row } from './rows';
import { loosely, wordsOf } from './text';

/** An amount, and what its label says that it is. */
export interface Entry {
  kind: Kind;
  /** The last amount after the label, without its sign. */
  cents: number;
  negative: boolean;
  /** Every amount after the label: `TAX ON 12.99 1.07` has two. */
  columns: number[];
  row: number;
}

/** The words that open a row, whether or not an amount follows them. */
export interface Label {
  kind: Kind;
  row: number;
  hasAmount: boolean;
}

export interface Ledger {
  entries: Entry[];
  labels: Label[];
}

const WORD = /[a-z]{3}|\b(?:tx|tl|mc|cg)\b/i;
const CURRENCY_CODE = /USD|CAD|AUD|EUR|GBP|SGD|MYR/gi;
const TIP_RATE = /(?:^|[^\d.])(?:1[0258]|2[0258]|30)(?:\.00?)? ?%/;
const TIP_ADVICE = loosely(
  /SUGGEST|GUIDE|TIP CALC|CONVENIENCE|ADD (?:A )?TIP|TIP (?:AMOUNT )?TOTAL/,
);
const LONGEST_LABEL = 32;

function hasWord(text: string): boolean {
  return WORD.test(text.replace(CURRENCY_CODE, '').replace(/([a-z])[ .](?=[a-z])/gi, '$1'));
}

function entriesInRow(text: string, amounts: readonly Amount[], row: number): Entry[] {
  const entries: Entry[] = [];
  amounts.forEach(({ cents, negative, start, end }, at) => {
    const before = text.slice(amounts[at - 1]?.end ?? 0, start);
    const previous = entries[entries.length - 1];
    if (previous && !hasWord(before)) {
      Object.assign(previous, { cents, negative, columns: [...previous.columns, cents] });
    } else {
      const label = hasWord(before) || amounts.length > 1 ? before : text.slice(end);
      entries.push({ kind: kindOf(label), cents, negative, columns: [cents], row });
    }
  });
  return entries;
}

/** `18% 7.65 50.15`, or `20%: (Tip $8.50 Total $51.00)`: a tip on offer, which nobody has paid. */
function isTipOffer(rows: readonly Row[], at: number, followsOffer: boolean): boolean {
  const [twoUp = '', above = '', text = ''] = [at - 2, at - 1, at].map((row) => rows[row]?.text);
  if (!TIP_RATE.test(text)) return false;
  return (
    followsOffer ||
    /(?:tip|grat|%.*\d\.\d\d).*total/i.test(text) ||
    TIP_ADVICE.test(wordsOf(`${twoUp} ${above}`))
  );
}

/** Every amount and label on the receipt, in reading order. */
export function ledgerOf(rows: readonly Row[]): Ledger {
  const ledger: Ledger = { entries: [], labels: [] };
  let isOffer = false;
  rows.forEach(({ text }, row) => {
    const amounts = amountsIn(text);
    const entries = entriesInRow(text, amounts, row);
    const [first] = entries;
    isOffer = isTipOffer(rows, row, isOffer);
    if (isOffer) for (const offer of entries) offer.kind = 'aside';

    const above = ledger.labels[ledger.labels.length - 1];
    if (hasWord(text)) {
      const kind = first?.kind ?? (text.length > LONGEST_LABEL ? 'other' : kindOf(text));
      ledger.labels.push({ kind, row, hasAmount: first !== undefined });
    } else if (first?.kind === 'other' && above?.row === row - 1 && !above.hasAmount) {
      // Fuel pumps and card slips print a label above its amount.
      first.kind = above.kind;
    }
    ledger.entries.push(...entries);
  });
  return ledger;
}

export function ofKind<T extends { kind: Kind }>(items: readonly T[], ...kinds: Kind[]): T[] {
  return items.filter((item) => kinds.includes(item.kind));
}
