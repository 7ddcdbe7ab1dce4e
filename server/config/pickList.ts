import type { ListEntry } from '../../src/common/model/docTypes';
import { findColumns, type Columns } from './listColumns';
import { isReportLine } from './reportLines';
import type { ListSource } from './schema';
import {
  readCell,
  readTable,
  requireFit,
  requireUnshortened,
  rowMistake,
  type Row,
  type TableShape,
} from './table';

const MAX_ENTRIES = 100_000;
const MAX_TEXT_LENGTH = 200;

function buildTableShape(source: ListSource): TableShape<Columns> {
  const wanted = [source.value, source.label].filter(Boolean).map((name) => `"${name}"`);
  return {
    mostRows: MAX_ENTRIES,
    findColumns: (rows) => findColumns(rows, source),
    noColumns: (firstLine) =>
      `found no headings ${wanted.join(' and ') || 'such as "Job Number"'}; the file begins ${firstLine}. ` +
      'Set this list\'s "value" and "label" to the headings of two columns, or to their numbers if it has no headings',
  };
}

/** Undefined for a row that belongs to the report and not to the list. */
function readListEntry(row: Row, columns: Columns): ListEntry | undefined {
  const value = readCell(row, columns.value);
  const label = readCell(row, columns.label);
  if (value === columns.headings?.cells[columns.value]) return undefined;
  if (value ? isReportLine(value, label) : isReportLine(label, '')) return undefined;
  const fail = (problem: string): never => {
    throw rowMistake(row, problem);
  };
  requireFit(row, columns);
  if (!value) fail(`has the label "${label}" but no value. Fill it in or delete the row`);
  requireUnshortened(row, value);
  if (Math.max(value.length, label.length) > MAX_TEXT_LENGTH) {
    fail(`has a cell of more than ${MAX_TEXT_LENGTH} characters`);
  }
  return label && label !== value ? { value, label } : { value };
}

/** Makes a pick list of a CSV export. A repeated value counts once. */
export function parsePickList(text: string, source: ListSource): ListEntry[] {
  const entries = new Map<string, ListEntry>();
  /** The first of the lines of bare words that end a list of labelled codes. */
  let footer: { line: number; value: string } | undefined;
  let onlyCodes = true;
  let labelled = false;

  readTable(text, buildTableShape(source), (row, columns) => {
    const entry = readListEntry(row, columns);
    if (!entry || entries.has(entry.value)) return;
    entries.set(entry.value, entry);
    const isWords = entry.value.includes(' ');
    if (isWords && !entry.label && labelled) {
      footer ??= { line: row.line, value: entry.value };
      return;
    }
    onlyCodes &&= !isWords && !footer;
    labelled ||= entry.label !== undefined;
  });
  if (footer && onlyCodes) {
    throw rowMistake(
      footer,
      `has "${footer.value}", which looks like a report's footer. Delete it, or give it a label`,
    );
  }
  return [...entries.values()];
}
