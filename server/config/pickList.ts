import { parse, type Info } from 'csv-parse/sync';
import type { ListEntry } from '../../src/common/capture/docTypes';
import { AdminError } from '../errors';
import { findColumns, type Columns, type Row } from './listColumns';
import type { ListSource } from './schema';

export const MAX_LIST_BYTES = 20 * 1024 * 1024;
const MAX_ENTRIES = 100_000;
const MAX_TEXT_LENGTH = 200;
const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a report's title may push the headings. */
const TOP_ROWS = 20;
/** What a report puts among its rows: a blank, a ruled line or the total. */
const FURNITURE = /^(?:[^\p{L}\p{N}]*|(?:grand |sub)?totals?:?)$/iu;

/** Undoes the two ways of making Excel keep leading zeros: `="007"` and `'007`. */
function cleanCell(cell: string): string {
  const text = cell.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return text.replace(/^="(.*)"$|^'(\d.*)$/, '$1$2').normalize();
}

function readRows(text: string, delimiter: string, most: number): Row[] {
  const records = parse(text, {
    delimiter,
    to: most,
    info: true,
    ltrim: delimiter !== '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({ line: info.lines, cells: record.map(cleanCell) }));
}

function widthOf(row: Row): number {
  return row.cells.findLastIndex(Boolean) + 1;
}

/** The delimiter is the one that makes columns of the headings. */
function findLayout(text: string, source: ListSource): Columns & { delimiter: string } {
  const layouts = DELIMITERS.flatMap((delimiter) => {
    const rows = readRows(text, delimiter, TOP_ROWS);
    const columns = findColumns(rows, source);
    const width = (columns?.headings ?? rows[0])?.cells.length ?? 0;
    const rowsThatFit = rows.filter(({ cells }) => cells.length === width).length;
    return columns ? [{ ...columns, delimiter, width, rowsThatFit }] : [];
  });
  const [best] = layouts.sort(
    (a, b) => Number(b.width > 1) - Number(a.width > 1) || b.rowsThatFit - a.rowsThatFit,
  );
  if (best) return best;
  const wanted = [source.value, source.label].filter(Boolean).map((name) => `"${name}"`);
  const [firstLine] = text.trimStart().split(/[\r\n]/, 1);
  throw new AdminError(
    `found no headings ${wanted.join(' and ') || 'such as "Job Number"'}; the file begins "${firstLine?.slice(0, 80)}". ` +
      'Set this list\'s "value" and "label" to the headings of two columns, or to their numbers if it has no headings',
  );
}

function entryOf(row: Row, columns: Columns): ListEntry {
  const value = row.cells[columns.value] ?? '';
  const label = columns.label === undefined ? '' : (row.cells[columns.label] ?? '');
  const fail = (problem: string): never => {
    throw new AdminError(`line ${row.line} ${problem}`);
  };
  if (columns.headings && widthOf(row) > columns.headings.cells.length) {
    fail('has more cells than there are headings. Put quotes around text that holds a separator');
  }
  if (!value && label) fail(`has the label "${label}" but no value. Fill it in or delete the row`);
  if (/^\d[.,]\d+E\+\d+$/i.test(value)) {
    fail(`has "${value}", a number that Excel has shortened. Format its column as text`);
  }
  if (Math.max(value.length, label.length) > MAX_TEXT_LENGTH) {
    fail(`has a cell of more than ${MAX_TEXT_LENGTH} characters`);
  }
  return label && label !== value ? { value, label } : { value };
}

/** Reads a CSV export. Every cell stays text, so leading zeros survive. A repeated value counts once. */
export function parsePickList(text: string, source: ListSource): ListEntry[] {
  if (!text.trim()) throw new AdminError('the file is empty. A list needs at least its headings');
  if (text.includes('\0'))
    throw new AdminError('it is not text. If it is a workbook, save it as CSV');
  const layout = findLayout(text, source);
  const { headings } = layout;
  const rows = readRows(text, layout.delimiter, TOP_ROWS + MAX_ENTRIES + 1).filter(
    ({ line }) => line > (headings?.line ?? 0),
  );
  if (rows.length > MAX_ENTRIES) throw new AdminError(`it has more than ${MAX_ENTRIES} rows`);

  const entries = new Map<string, ListEntry>();
  for (const row of rows) {
    const entry = entryOf(row, layout);
    const isFurniture =
      entry.value === headings?.cells[layout.value] ||
      (!entry.label && FURNITURE.test(entry.value));
    if (!isFurniture && !entries.has(entry.value)) entries.set(entry.value, entry);
  }
  return [...entries.values()];
}
