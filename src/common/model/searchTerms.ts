import { fold } from '../utils/fold';
import { formatCents, parseMoney } from './money';

// A document is found by its terms: `walmart` for a word, `$42.50` for an amount, `@20270105` for a
// day and `_7k2m9qx4ab` for an id. Each is one token to FTS5, and none has a quote or a space.

/** A document meets it if one of its terms starts with one of these. An empty one is never met. */
export type Condition = string[];

/** Scripts that put no spaces between words are found letter by letter. */
const UNSPACED = /[\u0e00-\u0eff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]/gu;
const PIECE =
  /(?:19|20)\d\d-[01]\d-[0-3]\d(?!\d)|\d\d?\/\d\d?\/(?:20)?\d\d(?!\d)|\d+(?:[.,]\d+)*|[\p{L}\p{M}]+/gu;
const LONGEST_TERM = 40;
/** Fewer letters would find documents by chance. */
const SHORTEST_ID_START = 6;
const SHORTEST_PART = 3;

/** A run of letters or digits. An amount or a day has its own `term`, however it is written. */
interface Piece {
  text: string;
  term?: string;
}

function readPiece(written: string): Piece[] {
  if (!/[-/.,]/.test(written)) return [{ text: written }];
  const text = written.replace(/\D/g, '');
  if (written.includes('-')) return [{ text, term: `@${text}` }];
  if (written.includes('/')) {
    const [first = '', second = '', year = ''] = written.split('/').map((n) => n.padStart(2, '0'));
    return [
      { text, term: `@20${year.slice(-2)}${first > '12' ? second + first : first + second}` },
    ];
  }
  const money = parseMoney(written);
  if ('cents' in money) return [{ text, term: `$${formatCents(money.cents)}` }];
  return written.split(/[.,]/).map((part) => ({ text: part }));
}

function splitWords(text: string): string[] {
  return fold(text).replace(/'/g, '').replace(UNSPACED, ' $& ').split(' ');
}

function splitPieces(word: string): Piece[] {
  return (word.match(PIECE) ?? []).flatMap(readPiece);
}

function joinPieces(pieces: Piece[]): string {
  const joined = pieces.map(({ text }) => text).join('');
  // By code points, since half a character is not text.
  return joined.length > LONGEST_TERM ? [...joined].slice(0, LONGEST_TERM).join('') : joined;
}

/** A word is stored from each of its pieces on, so `INV-0042` gives `inv0042`, `0042` and `42`. */
export function makeTextTerms(text: string): string[] {
  return splitWords(text)
    .map(splitPieces)
    .flatMap((pieces) =>
      pieces.flatMap(({ term }, at) => {
        const rest = term ?? joinPieces(pieces.slice(at, at + LONGEST_TERM));
        return rest.startsWith('0') ? [rest, rest.replace(/^0+(?=\d)/, '')] : rest;
      }),
    );
}

/** For a field's value, whose spaces are a matter of taste: `homedepot` finds Home Depot. */
export function makeValueTerms(value: string): string[] {
  return makeTextTerms(value.replace(/(\p{L}) +/gu, '$1_'));
}

/** People quote an id with or without its day. */
export function makeIdTerm(id: string): string {
  return `_${joinPieces(splitPieces(fold(id).replace(/^\d{8}-/, '')))}`;
}

export const isIdTerm = (term: string): boolean => term.startsWith('_');

/** `216` is the start of a word, or 216 and any cents. It never finds 2160.00. */
function readWord(word: string, pieces: Piece[]): Condition[] {
  const [first] = pieces;
  if (!first) return [];
  if (first.term) return [[first.term], ...readWord('', pieces.slice(1))];
  const [joined, id] = [joinPieces(pieces), makeIdTerm(word)];
  const starts = [joined];
  if (/^[^\d\p{L}]*[\d.,]+[^\d\p{L}]*$/u.test(word)) starts.push(`$${joined}.`);
  if (/^(\d{4}-\d*-?\d?|\d{8})$/.test(word)) starts.push(`@${joined}`);
  if (id.length > SHORTEST_ID_START) starts.push(id);
  // A page may have `WAL MART` for `wal-mart`.
  const mayBeApart = pieces.length > 1 && pieces.every(({ text }) => text.length >= SHORTEST_PART);
  if (!mayBeApart) return [starts];
  return pieces.map((piece) => [...starts, piece.term ?? joinPieces([piece])]);
}

/** A document must meet every condition. Text with no letter or digit finds nothing. */
export function parseSearch(typed: string): Condition[] {
  const conditions = splitWords(typed).flatMap((word) => readWord(word, splitPieces(word)));
  return conditions.length === 0 && typed.trim() ? [[]] : conditions;
}
