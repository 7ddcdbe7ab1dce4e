import { stringify } from 'csv-stringify/sync';

const NEGATIVE_NUMBER = /^-\d*\.?\d+$/;
/** Text that Excel would alter: leading zeros, long numbers, and what looks like a date or 1E5. */
const ALTERED_BY_EXCEL = /^(0\d+|\d{12,}|\d+([-/:]\d+){1,2}|\d+\.\d*0|\d+e\d+)$/i;

/** Lines in which no text becomes a formula. Excel also leaves a cell `{ typed }` as it is. */
export function spreadsheetCsv(rows: unknown[][], { bom = false } = {}): string {
  return stringify(rows, {
    bom,
    record_delimiter: 'windows',
    // Quoted so that no spreadsheet splits a cell and finds a formula in the second half.
    quoted_match: /[\r\n\t;]/,
    escape_formulas: true,
    cast: {
      string: (value) => ({ value, escape_formulas: !NEGATIVE_NUMBER.test(value) }),
      object: ({ typed }) => {
        const value = String(typed);
        return ALTERED_BY_EXCEL.test(value)
          ? { value: `="${value}"`, escape_formulas: false }
          : value;
      },
    },
  });
}
