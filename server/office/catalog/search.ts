import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../store/database';
import { lastSetBits, type BlockMatches, type BlockSearch, type Totals } from './blockSearch';
import { conditionsOf, TABLE_OF_LOOK, type Filters } from './conditions';
import { filterTerm, quoted, type Condition } from './terms';

const ROWS_PER_TURN = 2000;
const BATCH = 25;
/** An upload takes many turns of the event loop, so one turn between batches is too little. */
const PAUSE_MS = 2;

interface Matches extends BlockMatches {
  /** The sequences beyond those that `bits` covers. */
  later: number[];
}

function expressionOf(conditions: Condition[]): string {
  return conditions.map((terms) => `(${terms.map(quoted).join(' OR ') || '"_"'})`).join(' AND ');
}

/** The documents that pass some filters, by their sequence. Replaced ones are left out. */
export class Search {
  private readonly conditions: Condition[];
  private readonly withKind: Condition[];
  private readonly expression: string;
  private readonly table: string | undefined;
  /** FTS5 then reads all matches anew for each query, so they must be taken in one. */
  private readonly hasWildcard: boolean;
  private readonly rowsPerTurn: number;

  constructor(
    private readonly db: Database,
    private readonly blockSearch: BlockSearch,
    private readonly filters: Filters,
  ) {
    const { kind, look } = filters;
    this.conditions = conditionsOf(db, filters);
    this.withKind = [...this.conditions, ...(kind ? [[filterTerm('kind', kind)]] : [])];
    this.expression = expressionOf(this.withKind);
    this.table = look && TABLE_OF_LOOK[look];
    this.hasWildcard = this.expression.includes('*');
    this.rowsPerTurn = this.hasWildcard ? Number.MAX_SAFE_INTEGER : ROWS_PER_TURN;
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

  async totals(): Promise<Totals> {
    return (await this.page(undefined, 0)).totals;
  }

  /** What `before` gives, and the totals of all matches. */
  async page(
    before: number | undefined,
    limit: number,
  ): Promise<{ sequences: number[]; totals: Totals }> {
    const ready = this.readyTotals();
    if (ready) return { sequences: this.before(before, limit), totals: ready };
    const { totals, bits, later } = await this.unlessReplacedMeanwhile(() => this.addUpMatches());
    const end = before ?? Infinity;
    const newest = later
      .filter((sequence) => sequence < end)
      .sort((a, b) => b - a)
      .slice(0, limit);
    return { sequences: [...newest, ...lastSetBits(bits, end, limit - newest.length)], totals };
  }

  /** The catalog keeps the totals of each term, which answer a search with one condition. */
  private readyTotals(): Totals | undefined {
    const [terms = [], another] = this.conditions;
    // A document has only one of several days or months, but may have two words with one start.
    const mayOverlap = terms.length > 1 && !this.filters.from && !this.filters.to;
    if (another || mayOverlap || this.table || this.hasWildcard) return undefined;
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
      const row = this.db.get<{ sequences: string }>(sql, this.expression, last, this.rowsPerTurn);
      const part = Uint32Array.from(JSON.parse(row?.sequences ?? '[]') as number[]).sort();
      parts.push(part);
      if (part.length < this.rowsPerTurn) return parts;
      last = part.at(-1) ?? last;
    }
  }

  private async addUpMatches(): Promise<Matches> {
    const { totals, bits } =
      this.table || this.hasWildcard
        ? { totals: { count: 0, cents: 0 }, bits: new Int32Array() }
        : await this.blockSearch.find(this.withKind);
    const sql = `SELECT json_group_array(sequence) AS sequences, total(cents) AS cents,
      max(sequence) AS reached FROM (${this.select('>')}) CROSS JOIN catalog USING (sequence)`;
    const later: number[] = [];
    for (let after = bits.length * 32 - 1; ; await nextTurn()) {
      type Part = { sequences: string; cents: number; reached: number };
      const part = this.db.get<Part>(sql, this.expression, after, this.rowsPerTurn) as Part;
      const sequences = JSON.parse(part.sequences) as number[];
      for (const sequence of sequences) later.push(sequence);
      totals.count += sequences.length;
      totals.cents += part.cents;
      if (sequences.length < this.rowsPerTurn) return { totals, bits, later };
      after = part.reached;
    }
  }

  /** FTS5 seeks to a bound only if it is an integer, and libsql binds every number as a real. */
  private select(side: '<' | '>'): string {
    const matching = 'FROM catalogTerms WHERE catalogTerms MATCH ?1';
    const rest = `${side} CAST(?2 AS INTEGER) ORDER BY 1 ${side === '<' ? 'DESC' : 'ASC'} LIMIT ?3`;
    if (!this.table) return `SELECT rowid AS sequence ${matching} AND rowid ${rest}`;
    const matches = this.hasWildcard
      ? `+sequence IN (SELECT rowid ${matching})`
      : `EXISTS (SELECT 1 ${matching} AND rowid = marked.sequence)`;
    return `SELECT sequence FROM ${this.table} AS marked WHERE ${matches} AND sequence ${rest}`;
  }

  private sequences(sql: string, from: number, limit: number): number[] {
    const rows = this.db.all<{ sequence: number }>(sql, this.expression, from, limit);
    return rows.map(({ sequence }) => sequence);
  }
}
