import { formatCents, parseMoney } from '../../../src/common/model/money';
import { fold } from '../../../src/common/utils/fold';

// A term is what the catalog looks up: a word, or the value of a filter. Each is one token to FTS5.

/** Scripts that put no spaces between words are found letter by letter. */
const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}';
const WORD = new RegExp(
  `\\d{4}-\\d\\d-\\d\\d(?!\\d)|\\d+(?:[.,]\\d+)+|[${UNSPACED}]|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`,
  'gu',
);
const MAX_WORD_LENGTH = 40;

/** A document needs one of these terms. One that ends in * is the start of any word. */
export type Condition = string[];

type Filter = 'all' | 'id' | 'kind' | 'person' | 'job' | 'card' | 'day' | 'month' | 'look';

/** No word has an underscore, so nothing that is typed or printed can pass for one of these. */
export function filterTerm(filter: Filter, value = ''): string {
  const spelled = (mark: string): string => `.${mark.charCodeAt(0).toString(16)}.`;
  return `_${filter}_${fold(value).replace(/[^a-z0-9]/g, spelled)}`;
}

/** For FTS5. Terms hold no quotes, so nothing typed can become its syntax. */
export function quoted(term: string): string {
  return term.replace(/[^*]+/, '"$&"');
}

/** People quote an id with or without its day. */
export function idTerm(id: string): string {
  return filterTerm('id', id.replace(/^\d{8}-/, ''));
}

function wordsIn(text: string): string[] {
  return fold(text).replaceAll("'", '').match(WORD) ?? [];
}

/** An amount has one term however it is written: `1.234,5` and `1,234.50` give `1234.50`. */
function termOf(word: string): string {
  const money = /[.,]/.test(word) && parseMoney(word);
  if (money && 'cents' in money) return formatCents(money.cents);
  return word.replace(/[.,]/g, '').replaceAll('-', '.').slice(0, MAX_WORD_LENGTH);
}

/** What a document must have to match typed text. */
export function typedTerms(text: string): string[] {
  return wordsIn(text).map(termOf);
}

/** Adds the parts that people type, so that `216` finds 216.00 and `42` finds INV0042. */
export function storedTerms(text: string): string[] {
  return wordsIn(text).flatMap((word) => {
    const term = termOf(word);
    if (!/\d/.test(term)) return term;
    const isAmount = /^\d+\.\d\d$/.test(term);
    const parts = isAmount ? [term.slice(0, -3)] : (word.match(/\d+|[^\d.,-]+/g) ?? []);
    return [term, ...parts, ...parts.map((part) => part.replace(/^0+(?=\d)/, ''))].map((part) =>
      part.slice(0, MAX_WORD_LENGTH),
    );
  });
}
