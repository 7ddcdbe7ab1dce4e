import { type Amount, amountsIn } from './amounts';
import { type Kind, kindOf } from './labels';
import type { Row } from './rows';
import { loosely, wordsOf } from './text';

/** A label and its amount. */
export interface Entry {
  kind: Kind;
  label: string;
  /** The last amount after the label, without its sign. */
  cents: number;
  negative: boolean;
  /** Every amount after the label: `TAX ON 12.99 1.07` has two. */
  columns: number[];
  row: number;
}

const WORD = /[a-z]{3}|\b(?:tx|tl|mc|cg)\b/i;
const CURRENCY_CODE = /USD|CAD|AUD|EUR|GBP|SGD|MYR/gi;
const TIP_ADVICE = loosely(/SUGGEST|GUIDE|TIP CALC|CONVENIENCE|ADD TIP|TIP AMOUNT TOTAL|TIP TOTAL/);

function hasWord(text: string): boolean {
  return WORD.test(text.replace(CURRENCY_CODE, '').replace(/([a-z]) (?=[a-z])/gi, '$1'));
}

function entry(label: string, amount: Amount, row: number): Entry {
  const { cents, negative } = amount;
  return { kind: kindOf(label), label, cents, negative, columns: [cents], row };
}

function entriesInRow(text: string, amounts: readonly Amount[], row: number): Entry[] {
  const entries: Entry[] = [];
  amounts.forEach((amount, at) => {
    const label = text.slice(amounts[at - 1]?.end ?? 0, amount.start);
    const previous = entries[entries.length - 1];
    if (previous && !hasWord(label)) {
      previous.columns.push(amount.cents);
      previous.cents = amount.cents;
      previous.negative = amount.negative;
    } else {
      const after = amounts.length === 1 ? text.slice(amount.end) : '';
      entries.push(entry(hasWord(label) || !hasWord(after) ? label : after, amount, row));
    }
  });
  return entries;
}

/** `18% 7.65 50.15`, or `20%: (Tip $8.50 Total $51.00)`: a tip on offer, which nobody has paid. */
function isTipOffer(text: string, above: string, afterOffer: boolean): boolean {
  const rate = /(?:^|[^\d.])(?:1[058]|2[0258]|30)(?:\.00?)? ?%/.test(text);
  if (!rate) return false;
  return afterOffer || TIP_ADVICE.test(wordsOf(above)) || /tip.*total/i.test(text);
}

/** Every amount on the receipt with what its label says, in reading order. */
export function entriesOf(rows: readonly Row[]): Entry[] {
  const amounts = rows.map((row) => amountsIn(row.text));
  let afterOffer = false;
  return rows.flatMap(({ text }, row) => {
    const entries = entriesInRow(text, amounts[row] ?? [], row);
    const above = rows[row - 1];
    afterOffer = isTipOffer(text, `${rows[row - 2]?.text} ${above?.text}`, afterOffer);
    if (afterOffer) return entries.map((offer): Entry => ({ ...offer, kind: 'aside' }));

    // Fuel pumps and card slips print a label above its amount.
    const [first] = entries;
    if (first && above && !hasWord(first.label) && amounts[row - 1]?.length === 0) {
      first.kind = above.text.length < 30 ? kindOf(above.text) : 'other';
    }
    return entries;
  });
}

export function ofKind(entries: readonly Entry[], ...kinds: Kind[]): Entry[] {
  return entries.filter((item) => kinds.includes(item.kind));
}
