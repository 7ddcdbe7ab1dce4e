import type { Database } from '../../store/database';
import { filterTerm } from './terms';

// Adding up matches one by one is slow when many documents match. So each full block of documents
// has their amounts in one row, and a bitmap for each term that is common in it.

export const BLOCK_SIZE = 16_384;
/** A term on fewer of a block's documents gets no bitmap, since FTS5 finds so few quickly. */
const COMMON_FROM = 128;
/** These get a bitmap however rare they are, so a block without one has no such document. */
const ALWAYS_MAPPED = /^_(all|kind|month|day)_/;
const WORDS = BLOCK_SIZE / 32;

export interface Totals {
  count: number;
  cents: number;
}

/** A document needs one of these terms, and never has two. One that ends in * is a word's start. */
export type Condition = string[];

/** Sequences, both included. */
export type Range = [first: number, last: number];

const encode = ({ buffer }: Int32Array | Float64Array): string =>
  Buffer.from(buffer).toString('base64');
/** Copied, since a small Buffer shares its memory with others. */
const decode = (text: string): ArrayBuffer => new Uint8Array(Buffer.from(text, 'base64')).buffer;

function bitmapOf(offsets: number[]): Int32Array {
  const bits = new Int32Array(WORDS);
  for (const at of offsets) bits[at >> 5] = (bits[at >> 5] ?? 0) | (1 << (at & 31));
  return bits;
}

function fullBlocks(db: Database): number {
  const sql = 'SELECT max(block) + 1 AS count FROM catalogBlocks';
  return db.get<{ count: number | null }>(sql)?.count ?? 0;
}

function addBlock(db: Database, block: number): void {
  const rows = db.all<{ at: number; terms: string; cents: number }>(
    `SELECT sequence - ?1 AS at, terms, cents FROM catalog
     CROSS JOIN catalogTerms ON catalogTerms.rowid = sequence WHERE sequence BETWEEN ?1 AND ?2`,
    block * BLOCK_SIZE,
    (block + 1) * BLOCK_SIZE - 1,
  );
  const amounts = new Float64Array(BLOCK_SIZE);
  const holders = new Map<string, number[]>();
  for (const { at, terms, cents } of rows) {
    amounts[at] = cents;
    for (const term of terms.split(' ')) if (!holders.get(term)?.push(at)) holders.set(term, [at]);
  }
  db.run('INSERT INTO catalogBlocks VALUES (?, ?)', block, encode(amounts));
  for (const [term, offsets] of holders) {
    if (offsets.length < COMMON_FROM && !ALWAYS_MAPPED.test(term)) continue;
    db.run('INSERT INTO catalogBitmaps VALUES (?, ?, ?)', term, block, encode(bitmapOf(offsets)));
  }
}

/** Call it within the write that has taken documents into the catalog. */
export function addFullBlocks(db: Database): void {
  const last = db.get<{ n: number | null }>('SELECT max(sequence) AS n FROM catalog')?.n ?? 0;
  for (let block = fullBlocks(db); (block + 1) * BLOCK_SIZE <= last; block++) addBlock(db, block);
}

/** Every search asks for the term "all", so that is the only bitmap to change. */
export function removeFromBlock(db: Database, sequence: number): void {
  const key = [filterTerm('all'), Math.floor(sequence / BLOCK_SIZE)];
  const where = 'WHERE term = ? AND block = ?';
  const row = db.get<{ bits: string }>(`SELECT bits FROM catalogBitmaps ${where}`, ...key);
  if (!row) return;
  const gone = bitmapOf([sequence % BLOCK_SIZE]);
  const bits = new Int32Array(decode(row.bits)).map((word, at) => word & ~(gone[at] ?? 0));
  db.run(`UPDATE catalogBitmaps SET bits = ? ${where}`, encode(bits), ...key);
}

/** The documents that have a term of each list of bitmaps. */
function intersect(conditions: string[][]): Int32Array {
  const matches = new Int32Array(WORDS).fill(-1);
  for (const bitmaps of conditions) {
    const any = new Int32Array(WORDS);
    for (const bitmap of bitmaps) {
      const bits = new Int32Array(decode(bitmap));
      for (let at = 0; at < WORDS; at++) any[at] = (any[at] ?? 0) | (bits[at] ?? 0);
    }
    for (let at = 0; at < WORDS; at++) matches[at] = (matches[at] ?? 0) & (any[at] ?? 0);
  }
  return matches;
}

function addUp(totals: Totals, matches: Int32Array, amounts: Float64Array): void {
  for (let at = 0; at < WORDS; at++) {
    for (let word = matches[at] ?? 0; word !== 0; word &= word - 1) {
      totals.count += 1;
      totals.cents += amounts[at * 32 + 31 - Math.clz32(word & -word)] ?? 0;
    }
  }
}

export class Blocks {
  /** A block's amounts never change. A million documents take 8 MB. */
  private readonly amounts: Float64Array[] = [];

  constructor(private readonly db: Database) {}

  /** The totals of the blocks whose bitmaps settle these conditions, and the ranges that are left. */
  addUp(wanted: Condition[]): { totals: Totals; left: Range[] } {
    const conditions = [...wanted, [filterTerm('all')]];
    const totals = { count: 0, cents: 0 };
    const left: Range[] = [];
    const leave = (first: number, last: number): void => {
      const previous = left.at(-1);
      if (previous?.[1] === first - 1) previous[1] = last;
      else left.push([first, last]);
    };
    const count = fullBlocks(this.db);
    const bitmaps = new Map<string, Map<number, string>>();
    const bitmapAt = (term: string, block: number): string | undefined => {
      if (!bitmaps.has(term)) bitmaps.set(term, this.bitmapsOf(term));
      return bitmaps.get(term)?.get(block);
    };
    const mayBeRare = wanted.flat().filter((term) => !ALWAYS_MAPPED.test(term));
    for (let block = 0; block < count; block++) {
      if (mayBeRare.some((term) => !bitmapAt(term, block))) {
        leave(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE - 1);
        continue;
      }
      const found = conditions.map((terms) => terms.flatMap((term) => bitmapAt(term, block) ?? []));
      if (found.every(({ length }) => length > 0)) {
        addUp(totals, intersect(found), this.amountsOf(block));
      }
    }
    leave(count * BLOCK_SIZE, Number.MAX_SAFE_INTEGER);
    return { totals, left };
  }

  private bitmapsOf(term: string): Map<number, string> {
    const sql = 'SELECT block, bits FROM catalogBitmaps WHERE term = ?';
    const rows = this.db.all<{ block: number; bits: string }>(sql, term);
    return new Map(rows.map(({ block, bits }) => [block, bits]));
  }

  private amountsOf(block: number): Float64Array {
    const sql = 'SELECT cents FROM catalogBlocks WHERE block = ?';
    return (this.amounts[block] ??= new Float64Array(
      decode(this.db.get<{ cents: string }>(sql, block)?.cents ?? ''),
    ));
  }
}
