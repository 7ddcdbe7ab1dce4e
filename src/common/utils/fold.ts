import { INVISIBLE, withAsciiDigits } from './digits';

/** Letters whose stroke or ligature Unicode does not split off as an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
/** Latin, Greek and Cyrillic accents, and the vowel points that Hebrew and Arabic may leave out. */
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652]/g;

/** Undoes what a keyboard does by itself: curled quotes, long dashes and invisible marks. */
export function withPlainPunctuation(text: string): string {
  return text
    .replace(/[\u2018-\u201b\u2032\u02bb\u02bc\u00b4`]/g, "'")
    .replace(/[\u201c-\u201f\u2033]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(INVISIBLE, '');
}

/**
 * The form in which names are compared, and never shown or sent. Case, accents, spacing, the
 * script of digits and a keyboard's punctuation make no difference to it.
 */
export function fold(text: string): string {
  const plain = /^[ -_a-~]*$/.test(text)
    ? text.toLowerCase()
    : withAsciiDigits(withPlainPunctuation(text))
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.replace(/\s+/g, ' ').trim();
}
