import type { FileRow } from './fileRows';

const SUM =
  /^((sub|grand )totals?\b|totals?(:| (for|of|debits|credits|charges|purchases|payments|fees|interest|transactions|activity|amount)\b)|(beginning|opening|previous|ending|closing|statement) balance\b)/i;
/** Businesses have these names too. */
const SUM_OR_BUSINESS = /^(totals?|new balance\b.*)$/i;

export const namesSum = (cell: string): boolean => SUM.test(cell) || SUM_OR_BUSINESS.test(cell);

const signCents = ({ cents, side }: FileRow): number =>
  side === 'credit' ? -Math.abs(cents) : cents;

/** Leaves out the sums that have a date. One that may be a business must add up the other rows. */
export function removeSums(rows: FileRow[]): FileRow[] {
  const all = rows.reduce((sum, row) => sum + signCents(row), 0);
  const addsUpOthers = (row: FileRow): boolean =>
    rows.length > 2 && row.cents !== 0 && Math.abs(all - signCents(row)) === Math.abs(row.cents);
  return rows.filter((row) => {
    const mayBeSum = !row.description || SUM_OR_BUSINESS.test(row.description);
    return !SUM.test(row.description) && !(mayBeSum && addsUpOthers(row));
  });
}
