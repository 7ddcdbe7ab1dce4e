import type { Database } from '../../store/database';

export interface CatalogRow {
  sequence: number;
  kind: string;
  cents: number;
}

/** Gathers a batch's changes to the terms and their totals, since each write to them is costly. */
export class TermChanges {
  private readonly added = new Map<number, string>();
  private readonly totals = new Map<string, [string, string, count: number, cents: number]>();

  constructor(private readonly db: Database) {}

  add(row: CatalogRow, terms: string[]): void {
    this.added.set(row.sequence, terms.join(' '));
    this.count(row, terms, 1);
  }

  remove(row: CatalogRow): void {
    const where = 'FROM catalogTerms WHERE rowid = ?';
    const terms =
      this.added.get(row.sequence) ??
      this.db.get<{ terms: string }>(`SELECT terms ${where}`, row.sequence)?.terms;
    if (!this.added.delete(row.sequence)) this.db.run(`DELETE ${where}`, row.sequence);
    this.count(row, terms?.split(' ') ?? [], -1);
  }

  save(): void {
    this.db.run(
      'INSERT INTO catalogTerms (rowid, terms) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
      JSON.stringify([...this.added]),
    );
    this.db.run(
      `INSERT INTO catalogTotals
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET count = count + excluded.count, cents = cents + excluded.cents`,
      JSON.stringify([...this.totals.values()]),
    );
  }

  private count({ kind, cents }: CatalogRow, terms: string[], sign: 1 | -1): void {
    for (const term of terms) {
      const key = `${term} ${kind}`;
      const total = this.totals.get(key) ?? [term, kind, 0, 0];
      total[2] += sign;
      total[3] += sign * cents;
      this.totals.set(key, total);
    }
  }
}
