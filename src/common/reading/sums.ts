import { sum } from '../utils/statistics';
import type { LabelKind } from './amountLabels';

/** An amount without its sign, and what its label says that it is. */
export interface Term {
  kind: LabelKind;
  cents: number;
  negative: boolean;
}

export function signed({ cents, negative }: Term): number {
  return negative ? -cents : cents;
}

/** A discount counts against the rest, with or without its minus. */
export function addUp(terms: readonly Term[]): number {
  return sum(terms.map((term) => (term.kind === 'discount' ? -term.cents : signed(term))));
}

export function ofKind<T extends { kind: LabelKind }>(
  items: readonly T[],
  ...kinds: LabelKind[]
): T[] {
  return items.filter((item) => kinds.includes(item.kind));
}

/** A run of entries, `base` and then `parts`, that adds up to the amount printed next. */
export interface Sum<T> {
  base: T;
  parts: T[];
  result: T;
}

const MOST_PARTS = 7;
/** No sales tax or VAT is a larger share of the total. */
export const HIGHEST_TAX_SHARE = 0.25;

function sumFrom<T extends Term>(
  base: T,
  following: readonly T[],
  blind: boolean,
): Sum<T> | undefined {
  const parts: T[] = [];
  let running = signed(base);
  for (const next of following) {
    if (next.cents === running) return parts.length > 0 ? { base, parts, result: next } : undefined;
    const repeatsTaxes = next.kind === 'taxTotal' && ofKind(parts, 'tax').length > 0;
    if (!blind && (next.kind === 'aside' || repeatsTaxes)) continue;
    parts.push(next);
    running += blind ? signed(next) : addUp([next]);
  }
  return undefined;
}

/** Finds the paper's own arithmetic. A `blind` search pays no heed to labels. */
export function findSums<T extends Term>(entries: readonly T[], blind = false): Sum<T>[] {
  return entries.flatMap((base, at) => {
    const isBase = base.cents > 0 && (blind || !['aside', 'change', 'cash'].includes(base.kind));
    return (isBase && sumFrom(base, entries.slice(at + 1, at + 2 + MOST_PARTS), blind)) || [];
  });
}
