import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import type { DocKind } from '../../../src/common/model/docTypes';
import { noonOf } from '../../../src/common/utils/days';
import type { Database } from '../../store/database';
import type { Blocks, Condition, Range, Totals } from './blocks';
import { filterTerm, idTerm, typedTerms } from './terms';

export const LOOKS = ['suggested', 'unreadable', 'duplicate', 'undelivered', 'retake'] as const;
export type Look = (typeof LOOKS)[number];

export interface Filters {
  search?: string;
  kind?: DocKind;
  /** A user's id. */
  person?: string;
  job?: string;
  card?: string;
  /** Days, both included, as `documentDay` gives them. */
  from?: string;
  to?: string;
  look?: Look;
}

/** The looks that come and go, and so are rows of a table and not terms. */
const TABLE_OF_LOOK: Partial<Record<Look, string>> = {
  duplicate: '(SELECT sequence FROM catalog WHERE duplicate = 1)',
  undelivered: 'deliveries',
  retake: 'retakes',
};
const ROWS_PER_TURN = 2000;
const BATCH = 25;
/** An upload takes many turns of the event loop, so one turn between batches is too little. */
const PAUSE_MS = 2;

function isKnown(db: Database, term: string): boolean {
  return db.count('catalogTotals WHERE term = ? AND count > 0', term) > 0;
}

function wordConditions(db: Database, search: string): Condition[] {
  return search.split(/\s+/).flatMap((typed) => {
    if (isKnown(db, idTerm(typed))) return [[idTerm(typed)]];
    // A number is never taken for a start: 216 must not find 2160.00.
    return typedTerms(typed).map((term) => [
      /^\p{L}./u.test(term) && !isKnown(db, term) ? `${term}*` : term,
    ]);
  });
}

/** Whole months where it can, and single days at the edges. */
function dayCondition(db: Database, from = '0000-01-01', to = '9999-12-31'): Condition {
  const known = (unit: 'day' | 'month', least: string, most: string): string[] =>
    db
      .all<{ term: string }>(
        'SELECT DISTINCT term FROM catalogTotals WHERE term BETWEEN ? AND ?',
        filterTerm(unit, least),
        filterTerm(unit, most),
      )
      .map(({ term }) => term);
  const first = from.replaceAll('-', '');
  const last = to
    .replaceAll('-', '')
    .replace(/\d\d$/, (day) => (isLastDayOfMonth(noonOf(to)) ? '31' : day));
  return known('month', first.slice(0, 6), last.slice(0, 6)).flatMap((term) => {
    const [start, end] = [`${term.slice(-6)}01`, `${term.slice(-6)}31`];
    if (first <= start && end <= last) return term;
    return known('day', first > start ? first : start, last < end ? last : end);
  });
}

/** Every condition but the kind, which the totals are kept by. */
function conditionsOf(db: Database, filters: Filters): Condition[] {
  const { search, from, to, look } = filters;
  const conditions = search ? wordConditions(db, search) : [];
  for (const filter of ['person', 'job', 'card'] as const) {
    if (filters[filter]) conditions.push([filterTerm(filter, filters[filter])]);
  }
  if (from || to) conditions.push(dayCondition(db, from, to));
  if (look && !TABLE_OF_LOOK[look]) conditions.push([filterTerm('look', look)]);
  return conditions.length > 0 ? conditions : [[filterTerm('all')]];
}

/** Terms hold no quotes, so nothing typed can become FTS5's syntax. */
function expressionOf(conditions: Condition[]): string {
  const quoted = (term: string): string => term.replace(/[^*]+/, '"$&"');
  return conditions.map((terms) => `(${terms.map(quoted).join(' OR ') || '"_"'})`).join(' AND ');
}

/** The documents that pass some filters, by their sequence. Replaced ones are left out. */
export class Search {
  private readonly conditions: Condition[];
  private readonly withKind: Condition[];
  private readonly expression: string;
  private readonly table: string | undefined;

  constructor(
    private readonly db: Database,
    private readonly blocks: Blocks,
    private readonly filters: Filters,
  ) {
    const { kind, look } = filters;
    this.conditions = conditionsOf(db, filters);
    this.withKind = [...this.conditions, ...(kind ? [[filterTerm('kind', kind)]] : [])];
    this.expression = expressionOf(this.withKind);
    this.table = look && TABLE_OF_LOOK[look];
  }

  /** Newest first. */
  before(sequence: number | undefined, limit: number): number[] {
    return this.sequences(this.select('<'), sequence ?? Number.MAX_SAFE_INTEGER, limit);
  }

  /** Oldest first. */
  after(sequence: number, limit: number): number[] {
    return this.sequences(this.select('>'), sequence, limit);
  }

  /** Oldest first, pausing between batches. They are the matches of one moment, whatever arrives. */
  async *batches(): AsyncIterable<number[]> {
    for (const part of await this.unlessReplacedMeanwhile(() => this.allMatches())) {
      for (let at = 0; at < part.length; at += BATCH) {
        yield [...part.subarray(at, at + BATCH)];
        await sleep(PAUSE_MS);
      }
    }
  }

  /** With one condition, the totals are kept ready. With more, the matches are added up. */
  async totals(): Promise<Totals> {
    const [terms = [], another] = this.conditions;
    if (another || this.table || terms[0]?.endsWith('*')) {
      return this.unlessReplacedMeanwhile(() => this.addUpMatches());
    }
    const [{ count, cents }] = this.db.all<Totals>(
      `SELECT total(count) AS count, total(cents) AS cents FROM catalogTotals
       WHERE term IN (SELECT value FROM json_each(?1)) AND (?2 IS NULL OR kind = ?2)`,
      JSON.stringify(terms),
      this.filters.kind ?? null,
    ) as [Totals];
    return { count, cents };
  }

  /** Reads again after a correction, since the first reading may have both versions or neither. */
  private async unlessReplacedMeanwhile<Result>(read: () => Promise<Result>): Promise<Result> {
    const sql = `SELECT (SELECT max(sequence) FROM catalog) - total(count) AS unlisted
      FROM catalogTotals WHERE term = ?`;
    const unlisted = (): unknown =>
      this.db.get<{ unlisted: number }>(sql, filterTerm('all'))?.unlisted;
    for (;;) {
      const before = unlisted();
      const result = await read();
      if (unlisted() === before) return result;
    }
  }

  /** Four bytes for each. */
  private async allMatches(): Promise<Uint32Array[]> {
    const sql = `SELECT json_group_array(sequence) AS sequences FROM (${this.select('>')})`;
    const parts: Uint32Array[] = [];
    for (let last = 0; ; await nextTurn()) {
      const row = this.db.get<{ sequences: string }>(sql, this.expression, last, ROWS_PER_TURN);
      const part = Uint32Array.from(JSON.parse(row?.sequences ?? '[]') as number[]).sort();
      parts.push(part);
      if (part.length < ROWS_PER_TURN) return parts;
      last = part.at(-1) ?? last;
    }
  }

  private async addUpMatches(): Promise<Totals> {
    const everything: Range = [1, Number.MAX_SAFE_INTEGER];
    const { totals, left } = this.table
      ? { totals: { count: 0, cents: 0 }, left: [everything] }
      : this.blocks.addUp(this.withKind);
    const sql = `SELECT count(*) AS count, total(cents) AS cents, max(sequence) AS reached
      FROM (${this.select('>', '?4')}) CROSS JOIN catalog USING (sequence)`;
    for (const [first, last] of left) {
      for (let after = first - 1; ; await nextTurn()) {
        const values = [this.expression, after, ROWS_PER_TURN, last];
        const part = this.db.get<Totals & { reached: number }>(sql, ...values);
        totals.count += part?.count ?? 0;
        totals.cents += part?.cents ?? 0;
        if (part?.count !== ROWS_PER_TURN) break;
        after = part.reached;
      }
    }
    return totals;
  }

  /** FTS5 seeks to a bound only if it is an integer, and libsql binds every number as a real. */
  private select(side: '<' | '>', upTo?: string): string {
    const matching = 'FROM catalogTerms WHERE catalogTerms MATCH ?1';
    const column = this.table ? 'sequence' : 'rowid';
    const rest = `${upTo ? `AND ${column} <= CAST(${upTo} AS INTEGER)` : ''}
      AND ${column} ${side} CAST(?2 AS INTEGER) ORDER BY 1 ${side === '<' ? 'DESC' : 'ASC'} LIMIT ?3`;
    return this.table
      ? `SELECT sequence FROM ${this.table} AS marked
         WHERE EXISTS (SELECT 1 ${matching} AND rowid = marked.sequence) ${rest}`
      : `SELECT rowid AS sequence ${matching} ${rest}`;
  }

  private sequences(sql: string, from: number, limit: number): number[] {
    const rows = this.db.all<{ sequence: number }>(sql, this.expression, from, limit);
    return rows.map(({ sequence }) => sequence);
  }
}
