import type { DocTypeDef, FieldDef } from '../../../src/common/model/docTypes';
import { findNetCents, parseSignedCents } from '../../../src/common/model/documentFacts';
import { english } from '../../../src/common/strings/english';
import type { DocumentRecord } from '../../store/record';
import { spreadsheetCsv } from '../../utils/spreadsheetCsv';
import { formatMoment } from '../../utils/time';
import type { ListedDocument } from '../catalog/catalog';
import { documentDay, findFields } from '../catalog/facts';

/** These fields get no columns of their own, since they usually fill Date and Amount. */
const COMMON_KEYS = ['date', 'total', 'amount'];

/** Text that a person typed, as opposed to a date or an amount. */
type Cell = string | number | undefined | { typed: string };

function amountCell(cents: number | undefined): Cell {
  return cents === undefined ? undefined : (cents / 100).toFixed(2);
}

function fieldCell(record: DocumentRecord, { key, type }: FieldDef): Cell {
  const value = record.fieldValues[key];
  if (!value || type === 'date' || type === 'number') return value;
  return (type === 'money' && amountCell(parseSignedCents(record, value))) || { typed: value };
}

/** One column for each key, however many kinds have it. */
function listFieldColumns(docTypes: DocTypeDef[]): FieldDef[] {
  const fields = docTypes.flatMap((type) => type.fields);
  return fields.filter(
    ({ key }, at) => !COMMON_KEYS.includes(key) && fields.findIndex((f) => f.key === key) === at,
  );
}

function toCsvRow(record: DocumentRecord, docTypes: DocTypeDef[], columns: FieldDef[]): Cell[] {
  const fields = findFields(record, docTypes);
  const [day, cents] = [documentDay(record, fields), findNetCents(record, fields)];
  const hasColumn = (key: string, value: string): boolean =>
    COMMON_KEYS.includes(key)
      ? value === day || (cents !== undefined && parseSignedCents(record, value) === cents)
      : columns.some((column) => column.key === key);
  const others = Object.entries(record.fieldValues).filter(
    ([key, value]) => value && !hasColumn(key, value),
  );
  return [
    record.serverDocId,
    day,
    english.kinds[record.kind],
    amountCell(cents),
    record.refund && 'yes',
    ...columns.map((field) => fieldCell(record, field)),
    { typed: Object.values(record.listLabels ?? {}).join(', ') },
    others.map(([key, value]) => `${key}: ${value}`).join(', '),
    { typed: record.displayName },
    { typed: record.username },
    formatMoment(record.receivedAt),
    record.pageCount,
    record.suggestedKeys.join(' '),
    record.corrects ?? undefined,
  ];
}

/** A CSV for Excel, a batch at a time. */
export async function* streamCsv(
  batches: AsyncIterable<ListedDocument[]>,
  docTypes: DocTypeDef[],
): AsyncIterable<string> {
  const columns = listFieldColumns(docTypes);
  // Excel takes a file that begins with "ID" for another format.
  const first = ['Document', 'Date', 'Kind', 'Amount', 'Refund'];
  const last = ['Sent by', 'Username', 'Received', 'Pages', 'Unconfirmed', 'Corrects'];
  const labels = columns.map(({ label }) => label);
  yield spreadsheetCsv([[...first, ...labels, 'List names', 'Other fields', ...last]], {
    bom: true,
  });
  for await (const documents of batches) {
    yield spreadsheetCsv(documents.map(({ record }) => toCsvRow(record, docTypes, columns)));
  }
}
