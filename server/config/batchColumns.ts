import { findUnknownPlaceholder } from './fileNamePattern';

/** What a batch's column may hold, besides all that a file's name may. */
export const BATCH_FACTS = ['date', 'received', 'amount', 'kind', 'batch', 'reverses'] as const;
export type BatchFact = (typeof BATCH_FACTS)[number];

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const DATE_FORMAT = /^(YYYY|YY|MM?|DD?)([-/. ]?)(MM?|DD?)\2(YYYY|YY|MM?|DD?)$/;

export function isDateFormat(format: string): boolean {
  return DATE_FORMAT.test(format) && [...'YMD'].every((letter) => format.includes(letter));
}

/** What is wrong with a column's `value`, if anything. */
export function findColumnMistake(value: string, fieldKeys: string[]): string | undefined {
  return findUnknownPlaceholder(value, fieldKeys, BATCH_FACTS);
}
