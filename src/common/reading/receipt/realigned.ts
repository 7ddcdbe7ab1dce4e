import { ADJUSTMENTS, TOTALS } from '../amountLabels';
import { HIGHEST_TAX_SHARE, ofKind, findSums } from '../sums';
import type { Entry, Label, LabelledAmounts } from './entries';

/** Whether labels from top to bottom read as the end of a bill: subtotal, tax or tip, total. */
function closesBill(run: readonly (Entry | Label)[]): boolean {
  return (
    ofKind(run.slice(1, -1), ...ADJUSTMENTS).length > 0 &&
    (run[0]?.kind === 'subtotal' || ofKind(run.slice(-1), ...TOTALS).length > 0)
  );
}

function fits(labels: readonly Label[], run: readonly Entry[], total: number): boolean {
  return (
    labels.length === run.length &&
    closesBill(labels) &&
    labels.every(({ kind, row }, at) => {
      const { row: amountRow = NaN, cents = 0 } = run[at] ?? {};
      return (
        Math.abs(row - amountRow) <= 1 && (kind !== 'tax' || cents <= total * HIGHEST_TAX_SHARE)
      );
    })
  );
}

/**
 * On curled paper the amounts can sit a whole row off their labels. If the bill adds up only
 * once they are moved back, this moves them.
 */
export function realigned({ entries, labels }: LabelledAmounts): Entry[] {
  const runs = findSums(entries, true).map(({ base, parts, result }) => [base, ...parts, result]);
  if (runs.some(closesBill)) return entries;
  const labelAt = new Map(labels.map((label, at) => [label.row, at]));
  for (const run of runs) {
    const { row = 0, cents = 0 } = run[run.length - 1] ?? {};
    for (const last of [row - 1, row, row + 1].flatMap((near) => labelAt.get(near) ?? [])) {
      const moved = labels.slice(Math.max(0, last + 1 - run.length), last + 1);
      if (!fits(moved, run, cents)) continue;
      return entries.map((entry) => {
        const lostLabel = moved.some((label) => label.row === entry.row);
        return {
          ...entry,
          kind: moved[run.indexOf(entry)]?.kind ?? (lostLabel ? 'other' : entry.kind),
        };
      });
    }
  }
  return entries;
}
