import { searchForm } from '../../../../src/common/model/pickListSearch';

/** A payment service puts its own mark before the merchant's name: `SQ *`, `TST* `, `PAYPAL *`. */
const SERVICE_MARK = /^(?:[a-z]{2,3}|paypal|google) ?\* ?(?=[a-z]{3})/i;
/** These are in too many names to tell one business from another. */
const COMMON_WORDS = new Set(
  'the and inc llc ltd corp company store stores shop www com los las'.split(' '),
);
const SHORTEST_WORD = 3;
/** A bank's description begins with the name, and goes on with a store's number and its town. */
const WORDS_IN_NAME = 2;
/** So many letters in a row are the same name, whatever was misread around them. */
const TELLING_LETTERS = 6;

/** The words with which a description begins. */
export function listNameWords(description: string): string[] {
  const name = description.replace(SERVICE_MARK, '').replace(/[*./#-]/g, ' ');
  const words = searchForm(name).match(/\p{L}+/gu) ?? [];
  return words
    .filter((word) => word.length >= SHORTEST_WORD && !COMMON_WORDS.has(word))
    .slice(0, WORDS_IN_NAME);
}

/** A bank shortens a word by leaving letters out: AMZN, HDWE. */
function isShortFor(word: string, text: string): boolean {
  let found = 0;
  for (const letter of text.slice(0, word.length * 2)) if (letter === word[found]) found++;
  return found === word.length && word[0] === text[0];
}

/** Whether `text` shows the name's first word, or a long piece of the name. It is in `nameForm`. */
export function showsName(text: string, words: string[]): boolean {
  const [first] = words;
  if (!first) return false;
  const isLong = first.length > SHORTEST_WORD;
  if (isLong ? text.includes(first) || isShortFor(first, text) : text.startsWith(first))
    return true;
  const name = words.join('');
  for (let end = TELLING_LETTERS; end <= name.length; end++) {
    if (text.includes(name.slice(end - TELLING_LETTERS, end))) return true;
  }
  return false;
}

/** Whether the description has the whole of this name, so that it cannot have been misread. */
export function spellsMerchant(description: string, merchant: string): boolean {
  const removeCommonWords = (text: string): string[] =>
    searchForm(text.replace(/[*./#]/g, ' '))
      .split(' ')
      .filter((word) => !COMMON_WORDS.has(word));
  const name = removeCommonWords(merchant).join('');
  const words = removeCommonWords(description.replace(SERVICE_MARK, ''));
  const beginnings = words.map((_, at) => words.slice(0, at + 1).join(''));
  return name.length > 1 && beginnings.some((one) => [one, one.replace(/\d+$/, '')].includes(name));
}

/** The name as a person would write it: `SQ *RIVER CAFE 0412 TULSA` becomes `River Cafe`. */
export function extractMerchant(description: string): string {
  const name = description
    .replace(SERVICE_MARK, '')
    .replace(/(?<=\p{L}.*?)[\s_-]*(?:[#*]|\b[A-Z]\d{3}|\d{3}).*/u, '');
  return name.toLowerCase().replace(/(?<![\p{L}'.])\p{L}/gu, (letter) => letter.toUpperCase());
}
