import type { DocTypeDef, FieldDef } from '../../../src/common/model/docTypes';
import { findNetCents, parseSignedCents } from '../../../src/common/model/documentFacts';
import { english } from '../../../src/common/strings/english';
import { ISO_DATE_FORMAT } from '../../config/batchColumns';
import type { DocumentRecord } from '../../store/record';
import { spreadsheetCsv } from '../../utils/spreadsheetCsv';
import { formatMoment } from '../../utils/time';
import { documentDay, findFields } from '../catalog/facts';
import { formatDay, formatField, formatRowAmount, type Cell, type Columns, type Row } from './row';

/** These fields get no columns of their own, since they usually fill Date and Amount. */
const COMMON_KEYS = ['date', 'total', 'amount'];

export const ID_HEADING = 'Document';
export const CORRECTS_HEADING = 'Corrects';
export const OTHER_HEADING = 'Other fields';
export const REVERSAL_MARK = 'Reverses batch';

function fillFieldCell(row: Row, field: FieldDef, dateFormat: string): Cell {
  const value = row.record.fieldValues[field.key];
  if (!value || field.type === 'number') return value;
  return formatField(row, field, dateFormat) ?? { typed: value };
}

/** One column for each key, however many kinds have it. */
function listFieldColumns(docTypes: DocTypeDef[]): FieldDef[] {
  const fields = docTypes.flatMap((type) => type.fields);
  return fields.filter(
    ({ key }, at) => !COMMON_KEYS.includes(key) && fields.findIndex((f) => f.key === key) === at,
  );
}

function listOtherValues(
  record: DocumentRecord,
  fields: FieldDef[],
  columns: FieldDef[],
): string[] {
  const [day, cents] = [documentDay(record, fields), findNetCents(record, fields)];
  const hasColumn = (key: string, value: string): boolean =>
    COMMON_KEYS.includes(key)
      ? value === day || (cents !== undefined && parseSignedCents(record, value) === cents)
      : columns.some((column) => column.key === key);
  return Object.entries(record.fieldValues)
    .filter(([key, value]) => value && !hasColumn(key, value))
    .map(([key, value]) => `${key}: ${value}`);
}

/** Every value of a document, in a form that Excel leaves as it is. */
export function createStandardColumns(
  docTypes: DocTypeDef[],
  dateFormat = ISO_DATE_FORMAT,
): Columns {
  const columns = listFieldColumns(docTypes);
  // Excel takes a file that begins with "ID" for another format.
  const first = [ID_HEADING, 'Date', 'Kind', 'Amount', 'Refund'];
  const last = ['Sent by', 'Username', 'Received', 'Pages', 'Unconfirmed', CORRECTS_HEADING];
  const labels = columns.map(({ label }) => label);
  const headings = [...first, ...labels, 'List names', OTHER_HEADING, ...last];

  function fill(row: Row): Cell[] {
    const { record, reverses } = row;
    const fields = findFields(record, docTypes);
    const reversal = reverses ? [`${REVERSAL_MARK} ${reverses.batch}`] : [];
    return [
      record.serverDocId,
      formatDay(documentDay(record, fields), dateFormat),
      english.kinds[record.kind],
      formatRowAmount(row, fields),
      record.refund && 'yes',
      ...columns.map((field) => fillFieldCell(row, field, dateFormat)),
      { typed: Object.values(record.listLabels ?? {}).join(', ') },
      [...reversal, ...listOtherValues(record, fields, columns)].join(', '),
      { typed: record.displayName },
      { typed: record.username },
      formatMoment(record.receivedAt),
      record.pageCount,
      reverses ? '' : row.unconfirmedKeys.join(' '),
      record.corrects ?? undefined,
    ];
  }

  return { headingLine: spreadsheetCsv([headings], { bom: true }), fill };
}
