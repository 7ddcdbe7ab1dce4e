import { parse } from 'csv-parse/sync';
import { maskCardNumbers } from '../../src/common/model/cardNumbers';
import { AdminError, getErrorCode } from '../errors';

export interface Row {
  line: number;
  cells: string[];
}

/** What a reader of a table knows about its columns. */
export interface TableShape<Columns> {
  /** Finds the columns among a file's first rows, below any title. */
  findColumns(rows: Row[]): Columns | undefined;
  /** Words the failure to find them. The line comes in quotes. */
  noColumns(firstLine: string): string;
  mostRows: number;
}

interface Headed {
  /** The row of headings, if there is one. */
  headings?: Row;
}

const MOST_QUOTED = 80;
const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a report's title may push the headings. */
const TOP_ROWS = 20;
/** How far down the headings may be when blank rows are counted too. */
const TOP_LINES = 200;
/** What shows in place of a letter that was saved in another encoding than the rest of its file. */
const GARBLED = /\uFFFD|â€|[ÂÃ][\u00A1-\u00BF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘“•–—˜™š›œžŸ]/;

export function rowMistake({ line }: Pick<Row, 'line'>, problem: string): AdminError {
  return new AdminError(`line ${line} ${problem}`);
}

/** Quotes a file's text in a message. A card number is masked first, since a cut one would pass. */
export function quote(text: string): string {
  return `"${maskCardNumbers(text.slice(0, 2 * MOST_QUOTED)).slice(0, MOST_QUOTED)}"`;
}

/** Undoes the two ways of making Excel keep leading zeros: `="007"` and `'007`. */
function cleanCell(cell: string): string {
  if (!cell) return cell;
  const text = cell.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return text.replace(/^="(.*)"$|^'(\d.*)$/, '$1$2').normalize();
}

/** Hands over the rows one by one, so that a wide file is never in memory as cells. */
function forEachRow(
  text: string,
  delimiter: string,
  take: (row: Row, raw: string[]) => void,
  most?: number,
): void {
  let line = 1;
  try {
    parse(text, {
      delimiter,
      ltrim: delimiter !== '\t',
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      on_record(raw: string[], { lines }) {
        const row = { line, cells: raw.map(cleanCell) };
        line = lines + 1;
        if (row.cells.some(Boolean)) take(row, raw);
        return null;
      },
      to: most,
    });
  } catch (error) {
    if (getErrorCode(error) !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw rowMistake({ line }, 'opens a quote that is never closed. Close it or delete it');
  }
}

/** The delimiter is the one that makes columns of the headings. */
function findLayout<Columns extends Headed>(
  text: string,
  shape: TableShape<Columns>,
): { columns: Columns; delimiter: string; width: number } {
  const layouts = DELIMITERS.flatMap((delimiter) => {
    const rows: Row[] = [];
    forEachRow(text, delimiter, (row) => rows.length < TOP_ROWS && rows.push(row), TOP_LINES);
    const columns = shape.findColumns(rows);
    const width = (columns?.headings ?? rows[0])?.cells.length ?? 0;
    const rowsThatFit = rows.filter(({ cells }) => cells.length === width).length;
    return columns ? [{ columns, delimiter, width, rowsThatFit }] : [];
  });
  const [best] = layouts.sort(
    (a, b) => Number(b.width > 1) - Number(a.width > 1) || b.rowsThatFit - a.rowsThatFit,
  );
  if (best) return best;
  const [firstLine = ''] = text.trimStart().split('\n', 1);
  throw new AdminError(shape.noColumns(quote(firstLine)));
}

/**
 * A stray quote runs on to the next one, and makes one cell of the rows between. Unlike an address
 * of several lines, it starts and ends on lines that are whole rows by themselves.
 */
function joinsRows(raw: string[], delimiter: string, width: number): boolean {
  if (!raw.some((cell) => cell.includes('\n'))) return false;
  const spanning = raw.map((cell) => (cell.trim().includes('\n') ? cell : ''));
  const lines = spanning.join(delimiter).split('\n');
  const isWholeRow = (line = ''): boolean => width === 1 || line.split(delimiter).length === width;
  return lines.length > 1 && isWholeRow(lines[0]) && isWholeRow(lines.at(-1));
}

/** The text of a cell that is going to be used. Damage in the other columns does no harm. */
export function readCell(row: Row, column: number | undefined): string {
  const cell = column === undefined ? '' : (row.cells[column] ?? '');
  if (!GARBLED.test(cell)) return cell;
  throw rowMistake(
    row,
    `has garbled letters in ${quote(cell)}, as when a file mixes encodings. Retype them, and save it as CSV UTF-8`,
  );
}

/** Throws if Excel has turned a long number into one such as 1.23E+11. */
export function requireUnshortened(row: Row, cell: string): void {
  if (!/^\d[.,]\d+E\+\d+$/i.test(cell)) return;
  throw rowMistake(
    row,
    `has "${cell}", a number that Excel has shortened. Format its column as text`,
  );
}

/** Throws if a row has spilled over its headings, since its cells may then be in the wrong columns. */
export function requireFit(row: Row, { headings }: Headed): void {
  if (!headings || row.cells.findLastIndex(Boolean) < headings.cells.length) return;
  throw rowMistake(
    row,
    'has more cells than there are headings. Put quotes around text that holds a separator',
  );
}

/**
 * Reads a CSV export, and gives `take` each row below the headings that is not blank. Every cell
 * stays text, so leading zeros survive.
 */
export function readTable<Columns extends Headed>(
  csv: string,
  shape: TableShape<Columns>,
  take: (row: Row, columns: Columns) => void,
): void {
  if (!csv.trim()) throw new AdminError('the file is empty, and has not even headings');
  if (csv.includes('\0')) {
    throw new AdminError('it is not text. If it is a workbook, save it as CSV');
  }
  const text = csv.replace(/\r\n?/g, '\n');
  const { columns, delimiter, width } = findLayout(text, shape);
  let count = 0;
  forEachRow(text, delimiter, (row, raw) => {
    if (row.line <= (columns.headings?.line ?? 0)) return;
    if (++count > shape.mostRows) throw new AdminError(`it has more than ${shape.mostRows} rows`);
    if (joinsRows(raw, delimiter, width)) {
      throw rowMistake(
        row,
        'opens a quote that takes in the rows below it. Delete the quote, or put the cell on one line',
      );
    }
    take(row, columns);
  });
}
