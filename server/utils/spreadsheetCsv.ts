import { stringify } from 'csv-stringify/sync';

const NEGATIVE_NUMBER = /^-\d*\.?\d+$/;
const FORMULA_START = /^[=+\-@\t\r]/;
const SHORT_WHOLE_NUMBER = /^[1-9]\d{0,10}$/;
const TRUTH_VALUE = /^\s*(true|false|verdadero|falso)\s*$/i;
/** No date, time or amount has so many letters, even with its weekday and month spelled out. */
const PROSE = /^(\P{L}*\p{L}){32}/u;
/** Excel takes at most 255 characters between two quotes. */
const QUOTABLE = /.{1,120}/gu;

/** What a spreadsheet makes of digits depends on its language, so few texts with one are safe. */
function staysAsTyped(text: string): boolean {
  if (/[\n\r\u2028\u2029]/.test(text.trim())) return true;
  if (/\p{N}/u.test(text)) return SHORT_WHOLE_NUMBER.test(text) || PROSE.test(text);
  return !TRUTH_VALUE.test(text) && !text.startsWith('#');
}

function guardTyped(text: string): string | { value: string; escape_formulas: false } {
  if (FORMULA_START.test(text) || staysAsTyped(text)) return text;
  const parts = (text.match(QUOTABLE) ?? []).map((part) => `"${part.replaceAll('"', '""')}"`);
  return { value: `=${parts.join('&')}`, escape_formulas: false };
}

/** Lines in which no text becomes a formula. A spreadsheet also leaves a cell `{ typed }` as it is. */
export function spreadsheetCsv(rows: unknown[][], { bom = false } = {}): string {
  return stringify(rows, {
    bom,
    record_delimiter: 'windows',
    // Quoted so that no spreadsheet splits a cell and finds a formula in the second half.
    quoted_match: /[\r\n\t;]/,
    escape_formulas: true,
    cast: {
      string: (value) => ({ value, escape_formulas: !NEGATIVE_NUMBER.test(value) }),
      object: ({ typed }) => guardTyped(String(typed)),
    },
  });
}
