/** Letters that a poor scan confuses. */
const LOOKALIKES = ['il1tf', 'o0aec', 'nmh', 'uvy', 's5', 'b8'];
/** Shorter ones, such as `date`, look like too many other words. */
const FORM_WORDS = `invoice number customer account purchase amount total subtotal balance previous
  payment payable remit description quantity salesman salesperson project statement`.split(/\s+/);

const toClass = (letter: string): string =>
  `[${LOOKALIKES.find((group) => group.includes(letter)) ?? letter}]`;
/** One group for each word. */
const SHAPES = FORM_WORDS.map((word) => `(${Array.from(word, toClass).join('')})`);
const FORM_WORD = new RegExp(`\\b(?:${SHAPES.join('|')})\\b`, 'gi');

/** Mends `lnvolce` and `IOIAL`, so that labels are found on a poor scan. */
export function respellFormWords(text: string): string {
  return text.replace(FORM_WORD, (word, ...groups: unknown[]) => {
    const meant = FORM_WORDS[groups.indexOf(word)] ?? word;
    return meant === word.toLowerCase() || !/[a-z]{3}/i.test(word) ? word : meant.toUpperCase();
  });
}
