/** Letters that a poor scan confuses. Each group's first stands for all. */
const LOOKALIKES = ['il1tf', 'o0aec', 'nmh', 'uvy', 's5', 'b8'];
const STANDS_FOR = new Map(
  LOOKALIKES.flatMap((group) => Array.from(group, (it) => [it, group[0]])),
);
/** Shorter ones, such as `date`, look like too many other words. */
const FORM_WORDS = `invoice number customer account purchase amount total subtotal balance previous
  payment payable remit description quantity salesman salesperson project statement`.split(/\s+/);

function toShape(word: string): string {
  return Array.from(word.toLowerCase(), (letter) => STANDS_FOR.get(letter) ?? letter).join('');
}

const WORD_BY_SHAPE = new Map(FORM_WORDS.map((word) => [toShape(word), word]));

/** Mends `lnvolce` and `IOIAL`, so that labels are found on a poor scan. */
export function respellFormWords(text: string): string {
  return text.replace(/\b[a-z\d]{5,11}\b/gi, (word) => {
    const meant = /[a-z]{3}/i.test(word) && WORD_BY_SHAPE.get(toShape(word));
    return meant && meant !== word.toLowerCase() ? meant.toUpperCase() : word;
  });
}
