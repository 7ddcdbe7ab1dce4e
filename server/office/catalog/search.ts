import type { DocKind } from '../../../src/common/model/docTypes';
import {
  isIdTerm,
  makeIdTerm,
  parseSearch,
  type Condition,
} from '../../../src/common/model/searchTerms';
import { fold } from '../../../src/common/utils/fold';
import { FLAGS, NEEDS_LOOK } from './flags';

/** `any` is all that has a flag. */
export const LOOKS = ['any', ...FLAGS, 'undelivered', 'retake', 'void'] as const;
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
  /** The earliest arrival, in milliseconds since 1970. */
  since?: number;
  look?: Look;
}

export interface Totals {
  count: number;
  cents: number;
}

export type Query = [sql: string, ...values: (string | number)[]];

/** A connection to the database, on this thread or another. */
export interface Reader {
  all<Row>(...query: Query): Row[] | Promise<Row[]>;
}

const LOOK_TABLES: Partial<Record<Look, string>> = { undelivered: 'deliveries', retake: 'retakes' };

/** A void document has no flag, unless a phone has corrected it since. */
function writeLookTest(look: Look | undefined, hasWords: boolean): string {
  if (!look) return 'voided = 0';
  if (look === 'void') return 'voided = 1';
  if (look === 'any') return NEEDS_LOOK;
  const table = LOOK_TABLES[look];
  if (!table) return `${look} = 1 AND ${NEEDS_LOOK}`;
  // The plus keeps SQLite from running the word search again for each row of the table.
  return `voided = 0 AND ${hasWords ? '+' : ''}sequence IN (SELECT sequence FROM ${table})`;
}

/** No term is a lone full stop, so that is what an empty condition asks for. */
function writeMatch(conditions: Condition[]): string {
  const writeOne = (starts: Condition): string => starts.map((start) => `"${start}"*`).join(' OR ');
  return conditions.map((starts) => `(${writeOne(starts) || '"."'})`).join(' AND ');
}

/** The documents that pass some filters, by their sequence. Replaced and void ones are left out. */
export class Search {
  private source: Promise<Query> | undefined;

  constructor(
    private readonly reader: Reader,
    private readonly filters: Filters,
    private readonly termTables = ['catalogTerms'],
  ) {}

  async totals(): Promise<Totals> {
    const [source, ...values] = await this.prepareSource();
    const sql = `SELECT count(*) AS count, total(cents * NOT voided) AS cents FROM ${source}`;
    return (await this.reader.all<Totals>(sql, ...values))[0] as Totals;
  }

  /** Newest first. */
  before(sequence: number | undefined, limit: number): Promise<number[]> {
    return this.list('<', sequence ?? Number.MAX_SAFE_INTEGER, limit);
  }

  /** Oldest first. */
  after(sequence: number, limit: number): Promise<number[]> {
    return this.list('>', sequence, limit);
  }

  /** Oldest first. They are the matches of one moment, whatever arrives. */
  all(): Promise<number[]> {
    return this.after(0, Number.MAX_SAFE_INTEGER);
  }

  /** FTS5 seeks to a bound only if it is an integer, and libsql binds every number as a real. */
  private async list(side: '<' | '>', bound: number, limit: number): Promise<number[]> {
    const [source, ...values] = await this.prepareSource();
    const [row] = await this.reader.all<{ sequences: string }>(
      `SELECT json_group_array(sequence) AS sequences FROM (
         SELECT sequence FROM ${source} AND sequence ${side} CAST(? AS INTEGER)
         ORDER BY sequence ${side === '<' ? 'DESC' : 'ASC'} LIMIT ?)`,
      ...[...values, bound, limit],
    );
    return JSON.parse(row?.sequences ?? '[]') as number[];
  }

  /** What follows FROM, up to the end of its WHERE. */
  private prepareSource(): Promise<Query> {
    return (this.source ??= this.writeSource());
  }

  private async writeSource(): Promise<Query> {
    const { search = '', kind, person, job, card, from, to, since, look } = this.filters;
    const conditions = await Promise.all(parseSearch(search).map((one) => this.addLatestIds(one)));
    const hasWords = conditions.length > 0;
    const [tables, ...values]: Query = hasWords ? this.joinTerms(conditions) : ['catalog'];
    const tests = ['replaced = 0', writeLookTest(look, hasWords)];
    for (const [test, value] of Object.entries({
      'kind = ?': kind,
      'userId = ?': person,
      'job = ?': job && fold(job),
      'card = ?': card && fold(card),
      'day >= ?': from,
      'day <= ?': to,
      'receivedAt >= ?': since,
    })) {
      if (value === undefined) continue;
      tests.push(test);
      values.push(value);
    }
    return [`${tables} WHERE ${tests.join(' AND ')}`, ...values];
  }

  private joinTerms(conditions: Condition[]): Query {
    const selects = this.termTables.map((table) => `SELECT rowid AS sequence FROM ${table}(?)`);
    const sql = `(${selects.join(' UNION ')}) CROSS JOIN catalog USING (sequence)`;
    return [sql, ...selects.map(() => writeMatch(conditions))];
  }

  /** The id of any version stands for the latest as well. */
  private async addLatestIds(starts: Condition): Promise<Condition> {
    if (!starts.some(isIdTerm)) return starts;
    const [named, ...values] = this.joinTerms([starts.filter(isIdTerm)]);
    const latest = await this.reader.all<{ id: string }>(
      `SELECT id FROM catalog CROSS JOIN documents USING (sequence)
       WHERE replaced = 0 AND family IN (SELECT family FROM ${named})`,
      ...values,
    );
    return [...starts, ...latest.map(({ id }) => makeIdTerm(id))];
  }
}
