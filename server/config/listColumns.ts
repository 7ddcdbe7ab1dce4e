import type { ListSource } from './schema';
import type { Row } from './table';

/** Where a list's entries are in its file. */
export interface Columns {
  /** The row of headings, if there is one. */
  headings?: Row;
  value: number;
  label?: number;
}

const SUBJECT = '(?:job|project|vendor|supplier)s?';
const IDENTIFIER = '(?:number|num|nr|no|id|code|ref|key|value|#)';
const SUBJECT_HEADING = new RegExp(`^${SUBJECT}$`);
/** The most certain heading first. `Customer ID` and `Account No.` mean something else. */
const VALUE_HEADINGS = [
  new RegExp(`^${SUBJECT}${IDENTIFIER}$`),
  new RegExp(`^${IDENTIFIER}$`),
  SUBJECT_HEADING,
];
const NAME_HEADING = new RegExp(
  `^(?:${SUBJECT}|company|display|full)?(?:name|description|desc|label|title)$`,
);

/** `Job No.`, `job_no` and `JobNo` are the same heading. */
function foldHeading(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

function findFirstMatch(cells: string[], patterns: RegExp[], skip = -1): number | undefined {
  return patterns
    .map((pattern) => cells.findIndex((cell, at) => at !== skip && pattern.test(foldHeading(cell))))
    .find((at) => at >= 0);
}

function findNamedColumn(cells: string[], column: string | number): number | undefined {
  if (typeof column === 'number') return column - 1;
  const at = cells.findIndex((cell) => foldHeading(cell) === foldHeading(column));
  return at < 0 ? undefined : at;
}

/** A name is the value only if it comes first: a column before it may well hold the numbers. */
function findValueColumn(cells: string[]): number | undefined {
  const first = cells.findIndex(Boolean);
  const startsWithName = NAME_HEADING.test(foldHeading(cells[first] ?? ''));
  return findFirstMatch(cells, VALUE_HEADINGS) ?? (startsWithName ? first : undefined);
}

function readHeadings(row: Row, source: ListSource): Columns | undefined {
  const { cells } = row;
  const value =
    source.value === undefined ? findValueColumn(cells) : findNamedColumn(cells, source.value);
  if (value === undefined) return undefined;
  if (source.label === undefined) {
    return {
      headings: row,
      value,
      label: findFirstMatch(cells, [NAME_HEADING, SUBJECT_HEADING], value),
    };
  }
  const label = findNamedColumn(cells, source.label);
  return label === undefined ? undefined : { headings: row, value, label };
}

/** Finds the columns among a file's first rows, below any title. */
export function findColumns(rows: Row[], source: ListSource): Columns | undefined {
  if (typeof source.value === 'number') {
    const label = source.label === undefined ? undefined : findNamedColumn([], source.label);
    return { value: source.value - 1, label };
  }
  const candidates = rows.flatMap((row) => readHeadings(row, source) ?? []);
  // A title such as "Jobs" reads as a heading too, but has no second column.
  return candidates.find(({ label }) => label !== undefined) ?? candidates[0];
}
