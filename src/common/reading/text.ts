/** No printed line is this long. The cut bounds the work that any pattern can do on one. */
export const LONGEST_ROW = 240;

const FIGURE = /(^|[^A-Za-z])([\dOolI][\dOolI.,/]*\d)/g;

/** `$l2.O5`: inside a figure, these letters can only be digits. */
function withDigitsRestored(text: string): string {
  return text.replace(FIGURE, (whole, before: string, figure: string) =>
    /\d.*\d/.test(figure) ? before + figure.replace(/o/gi, '0').replace(/[lI]/g, '1') : whole,
  );
}

/** Folds the full-width forms and typographic marks that engines emit into plain ones. */
export function tidy(text: string): string {
  const plain = text
    .slice(0, LONGEST_ROW)
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’`´′]/g, "'")
    .replace(/[\u200b-\u200d\ufeff]/g, '')
    .replace(/。/g, '.')
    // Dots that lead to an amount, but not those that mask a card.
    .replace(/\.{5,}(?!\.|\d{4}(?![\d.,]))/g, ' ')
    .replace(/￥/g, '$')
    .replace(/\s+/g, ' ')
    // A faint decimal point is read as a space.
    .replace(/(\$ ?\d{1,4}) (\d\d)$/, '$1.$2');
  return withDigitsRestored(plain).trim();
}

/** Upper-case words one space apart: the form that `loosely` patterns are tried on. */
export function toPlainWords(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9À-Þ]+/g, ' ')
    .trim();
}

/** As `matchAll`, which copies its pattern at each call: on a short row that is most of its cost. */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match; (match = pattern.exec(text));) matches.push(match);
  return matches;
}

/** Each group is a letter and what engines take it for. */
const LOOKALIKES = 'B8 DO0 EF G6 IL1 LI1 MNH NMH O0DQ S5 TI1 UV VU'.split(' ');

/**
 * Makes each word of four or more capitals in a pattern match through stray spaces and look-alike
 * characters, and each space optional. Shorter words stay exact: loosened, they match anything.
 */
export function loosely(...patterns: RegExp[]): RegExp {
  const source = patterns
    .map((pattern) => pattern.source)
    .join('|')
    .replace(/ /g, ' ?')
    .replace(/[A-Z]{4,}/g, (word) =>
      Array.from(word, (letter) => `[${LOOKALIKES.find(([it]) => it === letter) ?? letter}]`).join(
        ' ?',
      ),
    );
  return new RegExp(source);
}

/** Whether one character changed, added or dropped turns one text into the other. */
export function oneEditApart(a: string, b: string): boolean {
  if (a === b) return false;
  let same = 0;
  while (a[same] === b[same]) same++;
  const [restA, restB] = [a.slice(same + 1), b.slice(same + 1)];
  return restA === restB || restA === b.slice(same) || restB === a.slice(same);
}
