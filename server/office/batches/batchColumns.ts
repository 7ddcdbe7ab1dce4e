import { english } from '../../../src/common/strings/english';
import type { BatchFact } from '../../config/batchColumns';
import { PLACEHOLDER, readPlaceholder } from '../../config/fileNamePattern';
import type { Settings } from '../../config/settings';
import { spreadsheetCsv } from '../../utils/spreadsheetCsv';
import { documentDay, findFields } from '../catalog/facts';
import { formatDay, formatField, formatRowAmount, type Columns, type Row } from '../export/row';
import { createStandardColumns } from '../export/standardColumns';

/** The administrator's columns, whose values are plain for an accounting import, or the standard ones. */
export function createBatchColumns({ config, docTypes }: Settings, batch: number): Columns {
  const { columns, dateFormat } = config.batches;
  if (!columns) return createStandardColumns(docTypes, dateFormat);

  function fill(row: Row, patterns: string[]): string[] {
    const { record, reverses } = row;
    const fields = findFields(record, docTypes);
    const facts: Record<BatchFact, string> = {
      date: formatDay(documentDay(record, fields), dateFormat),
      received: formatDay(readPlaceholder(record, 'received'), dateFormat),
      amount: formatRowAmount(row, fields) ?? '',
      kind: english.kinds[record.kind],
      batch: String(batch),
      reverses: String(reverses?.batch ?? ''),
    };
    const read = (_: string, name: string): string => {
      if (Object.hasOwn(facts, name)) return facts[name as BatchFact];
      const field = fields.find(({ key }) => key === name);
      return (field && formatField(row, field, dateFormat)) ?? readPlaceholder(record, name);
    };
    return patterns.map((pattern) =>
      pattern.replace(PLACEHOLDER, read).replace(/\s+/g, ' ').trim(),
    );
  }

  const patterns = columns.map(({ value }) => value);
  return {
    headingLine: spreadsheetCsv([columns.map(({ heading }) => heading)]),
    fill: (row) => fill(row, patterns),
  };
}
