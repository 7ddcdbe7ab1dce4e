import type { ChargeState, Totals } from './report';

export function createTotals(): Totals {
  const createSum = (): Totals['all'] => ({ count: 0, cents: 0 });
  return { all: createSum(), tied: createSum(), explained: createSum(), open: createSum() };
}

export function addToTotals(
  totals: Totals,
  { state, cents }: { state: ChargeState; cents: number },
): void {
  for (const sum of [totals.all, totals[state]]) {
    sum.count++;
    sum.cents += cents;
  }
}
