import type { Database } from '../../store/database';
import { filterTerm } from './terms';

// Adding up matches one by one is slow when many documents match. So each full block of documents
// has their amounts in one row, and a bitmap for each term that is common in it.

export const BLOCK_SIZE = 16_384;
/** A term on fewer of a block's documents gets no bitmap, since FTS5 finds so few quickly. */
const COMMON_FROM = 128;
/** These get a bitmap however rare they are, so a block without one has no such document. */
export const ALWAYS_MAPPED = /^_(all|kind|month|day)_/;
/** How many 32-bit numbers a block's bitmap has. */
export const BLOCK_INTS = BLOCK_SIZE / 32;

const encode = ({ buffer }: Int32Array | Float64Array): string =>
  Buffer.from(buffer).toString('base64');
/** Copied, since a small Buffer shares its memory with others. */
export const decode = (text: string): ArrayBuffer =>
  new Uint8Array(Buffer.from(text, 'base64')).buffer;

export function setBit(bits: Int32Array, at: number): void {
  bits[at >> 5] = (bits[at >> 5] ?? 0) | (1 << (at & 31));
}

function bitmapOf(offsets: number[]): Int32Array {
  const bits = new Int32Array(BLOCK_INTS);
  for (const at of offsets) setBit(bits, at);
  return bits;
}

export function fullBlocks(db: Database): number {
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
  const bits = new Int32Array(decode(row.bits)).map((int, at) => int & ~(gone[at] ?? 0));
  db.run(`UPDATE catalogBitmaps SET bits = ? ${where}`, encode(bits), ...key);
}
