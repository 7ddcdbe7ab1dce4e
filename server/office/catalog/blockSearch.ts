import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../../store/database';
import { ALWAYS_MAPPED, BLOCK_INTS, BLOCK_SIZE, decode, fullBlocks, setBit } from './blocks';
import { filterTerm, quoted, type Condition } from './terms';

export interface Totals {
  count: number;
  cents: number;
}

export interface BlockMatches {
  totals: Totals;
  /** One for each sequence in the full blocks. */
  bits: Int32Array;
}

/** Block numbers, both included. */
type BlockRange = [first: number, last: number];

/** The blocks from the first that has a bit to the last. Nothing if none has. */
function rangeWithBits(bits: Int32Array, [first, last]: BlockRange): BlockRange | undefined {
  let [start, end] = [first * BLOCK_INTS, (last + 1) * BLOCK_INTS - 1];
  while (start <= end && bits[start] === 0) start++;
  while (start <= end && bits[end] === 0) end--;
  return start > end ? undefined : [Math.floor(start / BLOCK_INTS), Math.floor(end / BLOCK_INTS)];
}

function keepCommonBits(bits: Int32Array, other: Int32Array, [first, last]: BlockRange): void {
  for (let at = first * BLOCK_INTS; at < (last + 1) * BLOCK_INTS; at++) {
    bits[at] = (bits[at] ?? 0) & (other[at] ?? 0);
  }
}

/** The highest sequences below `before` whose bits are set, highest first. */
export function lastSetBits(bits: Int32Array, before: number, limit: number): number[] {
  const sequences: number[] = [];
  for (let at = bits.length - 1; at >= 0 && sequences.length < limit; at--) {
    for (let int = bits[at] ?? 0; int !== 0 && sequences.length < limit;) {
      const bit = 31 - Math.clz32(int);
      if (at * 32 + bit < before) sequences.push(at * 32 + bit);
      int ^= 1 << bit;
    }
  }
  return sequences;
}

/** Finds and adds up the matches in the full blocks. */
export class BlockSearch {
  /** A block's amounts never change. A million documents take 8 MB. */
  private readonly amounts: Float64Array[] = [];
  private readonly decoded = new Int32Array(BLOCK_INTS);

  constructor(private readonly db: Database) {}

  /** Each condition is read only in the blocks that the earlier ones have left, so give dates first. */
  async find(conditions: Condition[]): Promise<BlockMatches> {
    const count = fullBlocks(this.db);
    let matches: Int32Array | undefined;
    let range: BlockRange | undefined = [0, count - 1];
    for (const terms of [...conditions, [filterTerm('all')]]) {
      if (!range) break;
      const holders = new Int32Array(count * BLOCK_INTS);
      for (const [at, term] of terms.entries()) {
        if (at > 0) await nextTurn();
        this.markHolders(term, range, holders);
      }
      if (matches) keepCommonBits(holders, matches, range);
      matches = holders;
      range = rangeWithBits(matches, range);
    }
    matches ??= new Int32Array();
    const totals = { count: 0, cents: 0 };
    for (let block = range?.[0] ?? 0; range && block <= range[1]; block++) {
      this.addBlock(totals, block, matches);
    }
    return { totals, bits: matches };
  }

  /** Sets the bits of the documents that have the term. */
  private markHolders(term: string, [first, last]: BlockRange, bits: Int32Array): void {
    const { db, decoded } = this;
    const stored = db.all<{ block: number; bits: string }>(
      'SELECT block, bits FROM catalogBitmaps WHERE term = ? AND block BETWEEN ? AND ? ORDER BY block',
      term,
      first,
      last,
    );
    let next = first;
    for (const { block, bits: text } of stored) {
      this.markRareHolders(term, [next, block - 1], bits);
      Buffer.from(decoded.buffer).write(text, 'base64');
      for (let at = 0, to = block * BLOCK_INTS; at < BLOCK_INTS; at++, to++) {
        bits[to] = (bits[to] ?? 0) | (decoded[at] ?? 0);
      }
      next = block + 1;
    }
    this.markRareHolders(term, [next, last], bits);
  }

  /** For blocks in which the term is too rare to have a bitmap. */
  private markRareHolders(term: string, [first, last]: BlockRange, bits: Int32Array): void {
    if (first > last || ALWAYS_MAPPED.test(term)) return;
    const row = this.db.get<{ sequences: string }>(
      `SELECT json_group_array(rowid) AS sequences FROM catalogTerms WHERE catalogTerms MATCH ?
       AND rowid >= CAST(? AS INTEGER) AND rowid < CAST(? AS INTEGER)`,
      quoted(term),
      first * BLOCK_SIZE,
      (last + 1) * BLOCK_SIZE,
    );
    for (const sequence of JSON.parse(row?.sequences ?? '[]') as number[]) setBit(bits, sequence);
  }

  private addBlock(totals: Totals, block: number, matches: Int32Array): void {
    const amounts = this.amountsOf(block);
    let [count, cents] = [0, 0];
    for (let at = 0; at < BLOCK_INTS; at++) {
      // Each step takes the lowest bit that is set.
      for (let int = matches[block * BLOCK_INTS + at] ?? 0; int !== 0; int &= int - 1) {
        count += 1;
        cents += amounts[at * 32 + 31 - Math.clz32(int & -int)] ?? 0;
      }
    }
    totals.count += count;
    totals.cents += cents;
  }

  private amountsOf(block: number): Float64Array {
    const sql = 'SELECT cents FROM catalogBlocks WHERE block = ?';
    return (this.amounts[block] ??= new Float64Array(
      decode(this.db.get<{ cents: string }>(sql, block)?.cents ?? ''),
    ));
  }
}
