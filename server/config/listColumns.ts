import type { ListSource } from './schema';

export interface Row {
  line: number;
  cells: string[];
}

/** Where a list's entries are in its file. */
export interface Columns {
  /** The row of headings, if there is one. */
  headings?: Row;
  value: number;
  label?: number;
}

const SUBJECT = 'job|project|site|vendor|supplier|customer|company|account|item|cost|display|full';
const IDENTIFIER = 'number|num|nr|no|id|code|key|value|#';
const DESCRIPTION = 'name|description|desc|label|title';
const heading = (last: string): RegExp => new RegExp(`^(?:(?:${SUBJECT})s?)*(?:${last})s?$`);
const [SUBJECT_HEADING, IDENTIFIER_HEADING, DESCRIPTION_HEADING] = [
  heading(SUBJECT),
  heading(IDENTIFIER),
  heading(DESCRIPTION),
];

/** `Job No.`, `job_no` and `JobNo` are the same heading. */
function plain(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

function firstOf(cells: string[], patterns: RegExp[], skip = -1): number | undefined {
  return patterns
    .map((pattern) => cells.findIndex((cell, at) => at !== skip && pattern.test(plain(cell))))
    .find((at) => at >= 0);
}

function chosen(cells: string[], column: string | number): number | undefined {
  if (typeof column === 'number') return column - 1;
  const at = cells.findIndex((cell) => plain(cell) === plain(column));
  return at < 0 ? undefined : at;
}

function headedBy(row: Row, source: ListSource): Columns | undefined {
  const { cells } = row;
  const value =
    source.value === undefined
      ? firstOf(cells, [IDENTIFIER_HEADING, SUBJECT_HEADING, DESCRIPTION_HEADING])
      : chosen(cells, source.value);
  if (value === undefined) return undefined;
  if (source.label === undefined) {
    const label = firstOf(cells, [DESCRIPTION_HEADING, SUBJECT_HEADING], value);
    return { headings: row, value, label };
  }
  const label = chosen(cells, source.label);
  return label === undefined ? undefined : { headings: row, value, label };
}

/** Finds the columns among a file's first rows, below any title. */
export function findColumns(rows: Row[], source: ListSource): Columns | undefined {
  if (typeof source.value === 'number') {
    const label = source.label === undefined ? undefined : chosen([], source.label);
    return { value: source.value - 1, label };
  }
  const candidates = rows.flatMap((row) => headedBy(row, source) ?? []);
  // A title such as "Jobs" reads as a heading too, but has no second column.
  return candidates.find(({ label }) => label !== undefined) ?? candidates[0];
}
