import { DOC_KINDS, type DocKind } from '../../../src/common/model/docTypes';
import {
  isIdTerm,
  makeIdTerm,
  parseSearch,
  type Condition,
} from '../../../src/common/model/searchTerms';
import { buildJobKey } from './facts';
import { chooseIndex, writeTests, type Filters } from './filters';
import { FLAGS, NEEDS_LOOK, type Flag } from './flags';
import { parseSort } from './order';
import type { Query, Reader } from './reader';
import {
  parseJobSearch,
  writeMatch,
  writePrefixPhrase,
  writeWholePhrases,
  type PhraseWriter,
} from './termMatch';

export type { Filters };

/** What needs a look is mostly recent, so a word's older matches need not be read. */
const FROM_OLDEST_FLAGGED = `sequence >= (
  SELECT coalesce(min(sequence), ${Number.MAX_SAFE_INTEGER}) FROM catalog INDEXED BY catalogNeedsLook WHERE ${NEEDS_LOOK})`;

export interface Totals {
  count: number;
  /** The kinds that have documents. */
  kinds: { kind: DocKind; count: number; cents: number }[];
}

/** The documents that pass some filters, by their sequence. Replaced and void ones are left out. */
export class Search {
  private listSource: Promise<Query> | undefined;

  constructor(
    private readonly reader: Reader,
    private readonly filters: Filters,
    private readonly termTables = ['catalogTerms'],
  ) {}

  /** In one pass, since GROUP BY would sort every row. */
  async totals(): Promise<Totals> {
    const sums = await this.addUp(
      DOC_KINDS.flatMap((kind) =>
        ['count(*)', 'total(cents * NOT voided)'].map(
          (sum) => `${sum} FILTER (WHERE kind = '${kind}')`,
        ),
      ),
    );
    const kinds = DOC_KINDS.map((kind, at) => {
      const [count = 0, cents = 0] = sums.slice(2 * at);
      return { kind, count, cents };
    }).filter(({ count }) => count > 0);
    return { count: kinds.reduce((sum, { count }) => sum + count, 0), kinds };
  }

  /** A document may have several flags, and is counted once under `any`. */
  async countFlags(): Promise<Record<Flag | 'any', number>> {
    const sums = ['count(*)', ...FLAGS.map((one) => `total(${one})`)];
    const [any, ...counts] = await this.addUp(sums, FROM_OLDEST_FLAGGED);
    const entries = [['any', any], ...FLAGS.map((flag, at) => [flag, counts[at]])];
    return Object.fromEntries(entries) as Record<Flag | 'any', number>;
  }

  /**
   * The matches on one side of the document `from` in the filters' order, nearest first. That
   * document need not match. Without it, `next` starts at the top.
   */
  async list(
    side: 'next' | 'previous',
    from: number | undefined,
    limit: number,
  ): Promise<number[]> {
    const { column, descending } = parseSort(this.filters.sort);
    const [beyond, direction] = descending === (side === 'next') ? ['<', 'DESC'] : ['>', 'ASC'];
    const [source, ...values] = await (this.listSource ??= this.writeSource(this.filters));
    // FTS5 seeks to a bound only if it is an integer, and libsql binds every number as a real.
    const bySequence = `sequence ${beyond} CAST(? AS INTEGER)`;
    const key = `(SELECT ${column} FROM catalog WHERE sequence = ?)`;
    // Apart, each of these is a seek. Compared as a pair, SQLite would walk all rows of equal key.
    const stretches: Query[] = !from
      ? [['1']]
      : column === 'sequence'
        ? [[bySequence, from]]
        : [
            [`${column} = ${key} AND ${bySequence}`, from, from],
            [`${column} ${beyond} ${key}`, from],
          ];
    const columns = [...new Set([column, 'sequence'])];
    const selects = stretches.map(
      ([test]) => `SELECT ${columns.join()} FROM ${source} AND ${test}`,
    );
    return this.selectSequences([
      `${selects.join(' UNION ALL ')} ORDER BY ${columns.map((one) => `${one} ${direction}`).join()} LIMIT ?`,
      ...stretches.flatMap(([, ...bounds]) => [...values, ...bounds]),
      limit,
    ]);
  }

  /** Oldest first. One query finds them, so they are the matches of one moment. */
  async all(): Promise<number[]> {
    const unsorted = { ...this.filters, sort: undefined };
    const [source, ...values] = await this.writeSource(unsorted, writePrefixPhrase);
    return this.selectSequences([`SELECT sequence FROM ${source} ORDER BY sequence`, ...values]);
  }

  private async selectSequences([select, ...values]: Query): Promise<number[]> {
    const sql = `SELECT json_group_array(sequence) AS sequences FROM (${select})`;
    const [row] = await this.reader.all<{ sequences: string }>(sql, ...values);
    return JSON.parse(row?.sequences ?? '[]') as number[];
  }

  private async addUp(sums: string[], test = '1'): Promise<number[]> {
    const unsorted = { ...this.filters, sort: undefined };
    const [source, ...values] = await this.writeSource(unsorted);
    const sql = `SELECT json_array(${sums.join()}) AS sums FROM ${source} AND ${test}`;
    const [row] = await this.reader.all<{ sums: string }>(sql, ...values);
    return JSON.parse(row?.sums ?? '[]') as number[];
  }

  /** What follows FROM, up to the end of its WHERE. */
  private async writeSource(
    filters: Filters,
    writePhrases: PhraseWriter = (start) => writeWholePhrases(this.reader, start),
  ): Promise<Query> {
    const { search = '', job } = filters;
    const conditions = await Promise.all(parseSearch(search).map((one) => this.addLatestIds(one)));
    const jobWords = job && !(await this.isKnownJob(job)) ? parseJobSearch(job) : [];
    const words = [...conditions, ...jobWords];
    const tested = jobWords.length > 0 ? { ...filters, job: undefined } : filters;
    const [tests, ...values] = writeTests(tested, words.length > 0);
    const index = chooseIndex(tested);
    const [tables, ...matches]: Query =
      words.length > 0
        ? this.joinTerms(await writeMatch(words, writePhrases))
        : [`catalog ${index ? `INDEXED BY ${index}` : 'NOT INDEXED'}`];
    return [`${tables} WHERE ${tests}`, ...matches, ...values];
  }

  private async isKnownJob(job: string): Promise<boolean> {
    const sql = 'SELECT 1 FROM catalog WHERE job = ? LIMIT 1';
    return (await this.reader.all(sql, buildJobKey(job))).length > 0;
  }

  private joinTerms(match: string): Query {
    const selects = this.termTables.map((table) => `SELECT rowid AS sequence FROM ${table}(?)`);
    const sql = `(${selects.join(' UNION ')}) CROSS JOIN catalog NOT INDEXED USING (sequence)`;
    return [sql, ...selects.map(() => match)];
  }

  /** The id of any version stands for the latest as well. */
  private async addLatestIds(starts: Condition): Promise<Condition> {
    if (!starts.some(isIdTerm)) return starts;
    const match = await writeMatch([starts.filter(isIdTerm)], writePrefixPhrase);
    const [named, ...values] = this.joinTerms(match);
    const latest = await this.reader.all<{ id: string }>(
      `SELECT id FROM catalog CROSS JOIN documents USING (sequence)
       WHERE replaced = 0 AND family IN (SELECT family FROM ${named})`,
      ...values,
    );
    return [...starts, ...latest.map(({ id }) => makeIdTerm(id))];
  }
}
