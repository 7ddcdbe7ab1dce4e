import type { Entry } from './entries';

/** A run of entries, `base` and then `parts`, that adds up to the amount printed next. */
export interface Sum {
  base: Entry;
  parts: Entry[];
  result: Entry;
}

const MOST_PARTS = 7;
const RESTATED = ['subtotal', 'total', 'finalTotal', 'partTotal', 'due'];

function signed({ kind, cents, negative }: Entry): number {
  return negative || kind === 'discount' ? -cents : cents;
}

/** Finds the receipt's own arithmetic. It holds even where labels are misread or a row is off. */
export function sumsIn(entries: readonly Entry[]): Sum[] {
  const sums: Sum[] = [];
  entries.forEach((base, at) => {
    if (base.cents === 0 || ['aside', 'change', 'cash'].includes(base.kind)) return;
    const parts: Entry[] = [];
    let running = base.cents;
    for (const next of entries.slice(at + 1, at + 2 + MOST_PARTS)) {
      if (next.kind === 'aside') continue;
      if (next.cents === running && parts.length > 0) {
        sums.push({ base, parts, result: next });
        return;
      }
      if (next.cents === running && RESTATED.includes(next.kind)) return;
      if (next.kind === 'taxTotal' && running - base.cents === next.cents && parts.length > 0)
        continue;
      parts.push(next);
      running += signed(next);
    }
  });
  return sums;
}
