import { stringify } from 'csv-stringify/sync';
import XMLBuilder from 'fast-xml-builder';
import type { FieldDef } from '../../src/common/model/docTypes';
import type { IndexFormat } from '../config/schema';
import { plainText } from '../intake/plainText';
import type { DocumentRecord } from '../intake/record';

const INDEX_VERSION = 1;
const BARRED_FROM_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const NEGATIVE_NUMBER = /^-\d*\.?\d+$/;

type Index = DocumentRecord & { indexVersion: number; file: string };

const xmlBuilder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  suppressBooleanAttributes: false,
});

/** Release 1.0 stored text as it came, with control characters and halves of characters. */
export function plainRecord(record: DocumentRecord): DocumentRecord {
  const values = Object.entries(record.fieldValues).map(([key, text]) => [key, plainText(text)]);
  const fieldValues = Object.fromEntries(values) as DocumentRecord['fieldValues'];
  return { ...record, displayName: plainText(record.displayName), fieldValues };
}

function asXml({ suggestedKeys, uncheckedPages, fieldValues, ...facts }: Index): string {
  const xml = xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    document: {
      ...facts,
      suggestedKeys: { key: suggestedKeys },
      fieldValues,
      ...(uncheckedPages && { uncheckedPages: { page: uncheckedPages } }),
    },
  });
  return xml.replace(BARRED_FROM_XML, '\uFFFD');
}

/** Importers map columns by position, so every field of the type has one, filled or not. */
function asCsv(
  { suggestedKeys, uncheckedPages, fieldValues, ...facts }: Index,
  fields: FieldDef[],
): string {
  const keys = new Set([...fields.map(({ key }) => key), ...Object.keys(fieldValues)]);
  const headings = [
    ...Object.keys(facts),
    'suggestedKeys',
    ...[...keys].map((key) => `field.${key}`),
    ...(uncheckedPages ? ['uncheckedPages'] : []),
  ];
  const cells = [
    ...Object.values(facts),
    suggestedKeys.join(' '),
    ...[...keys].map((key) => fieldValues[key]),
    ...(uncheckedPages ? [uncheckedPages.join(' ')] : []),
  ];
  return stringify([headings, cells], {
    bom: true,
    record_delimiter: 'windows',
    // Quoted so that no spreadsheet splits a cell and finds a formula in the second half.
    quoted_match: /[\r\n\t;]/,
    escape_formulas: true,
    cast: { string: (value) => ({ value, escape_formulas: !NEGATIVE_NUMBER.test(value) }) },
  });
}

/** `fields` are those that the document's type has today. */
export function indexOf(record: DocumentRecord, format: IndexFormat, fields: FieldDef[]): string {
  const index = {
    indexVersion: INDEX_VERSION,
    file: `${record.serverDocId}.pdf`,
    ...plainRecord(record),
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
