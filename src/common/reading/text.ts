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

const LOOKALIKES: Record<string, string> = {
  B: 'B8',
  D: 'DO0',
  E: 'EF',
  G: 'G6',
  I: 'IL1',
  L: 'LI1',
  M: 'MNH',
  N: 'NMH',
  O: 'O0DQ',
  S: 'S5',
  T: 'TI1',
  U: 'UV',
  V: 'VU',
};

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
      Array.from(word, (letter) => `[${LOOKALIKES[letter] ?? letter}]`).join(' ?'),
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
