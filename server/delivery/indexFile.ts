import XMLBuilder from 'fast-xml-builder';
import type { FieldDef } from '../../src/common/model/docTypes';
import type { IndexFormat } from '../config/schema';
import { cleanRecord, type DocumentRecord } from '../store/record';
import { spreadsheetCsv } from '../utils/spreadsheetCsv';

const INDEX_VERSION = 1;
const BARRED_FROM_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

type Index = DocumentRecord & { indexVersion: number; file: string };

const xmlBuilder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  suppressBooleanAttributes: false,
});

function asXml(index: Index): string {
  const { suggestedKeys, fieldValues, listLabels, refund, correctedBy, ...others } = index;
  const { uncheckedPages, unreadablePages, continuedPages, ...facts } = others;
  const xml = xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    document: {
      ...facts,
      suggestedKeys: { key: suggestedKeys },
      fieldValues,
      listLabels,
      refund,
      uncheckedPages: uncheckedPages && { page: uncheckedPages },
      unreadablePages: unreadablePages && { page: unreadablePages },
      continuedPages: continuedPages && { page: continuedPages },
      correctedBy,
    },
  });
  return xml.replace(BARRED_FROM_XML, '\uFFFD');
}

/**
 * Importers map columns by position. So each column is there whether filled or not, and those that
 * release 1.0 lacked come after the fields. Who fixed a document is in its PDF, and gets no column.
 */
function asCsv(index: Index, fields: FieldDef[]): string {
  const { suggestedKeys, fieldValues, listLabels, refund, correctedBy: _, ...others } = index;
  const { uncheckedPages, unreadablePages, continuedPages, ...facts } = others;
  const keys = new Set([...fields.map(({ key }) => key), ...Object.keys(fieldValues)]);
  const columns = [
    ...Object.entries(facts),
    ['suggestedKeys', suggestedKeys.join(' ')],
    ...[...keys].map((key) => [`field.${key}`, fieldValues[key]]),
    ['refund', refund && 'true'],
    ['uncheckedPages', uncheckedPages?.join(' ')],
    ['unreadablePages', unreadablePages?.join(' ')],
    ['continuedPages', continuedPages?.join(' ')],
    // Every text field has one, since a field has its list only while that has entries.
    ...fields
      .filter(({ type }) => type === 'text')
      .map(({ key }) => [`label.${key}`, listLabels?.[key]]),
  ];
  const [headings, cells] = [columns.map(([heading]) => heading), columns.map(([, cell]) => cell)];
  return spreadsheetCsv([headings, cells], { bom: true });
}

/** `fields` are those that the document's type has today. */
export function indexOf(
  record: DocumentRecord,
  format: IndexFormat,
  fields: FieldDef[],
  fileStem = record.serverDocId,
): string {
  const { keptPages, answers, ...indexed } = cleanRecord(record);
  const index = {
    indexVersion: INDEX_VERSION,
    file: `${fileStem}.pdf`,
    ...indexed,
  };
  switch (format) {
    case 'json':
      return `${JSON.stringify(index, null, 2)}\n`;
    case 'xml':
      return asXml(index);
    case 'csv':
      return asCsv(index, fields);
  }
}
