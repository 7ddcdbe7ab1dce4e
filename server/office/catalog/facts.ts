import type { DocTypeDef, FieldDef } from '../../../src/common/model/docTypes';
import { KINDS } from '../../../src/common/model/kinds';
import { parseMoney } from '../../../src/common/model/money';
import { searchForm } from '../../../src/common/model/pickListSearch';
import { dayOf, isDay } from '../../../src/common/utils/days';
import type { DocumentRecord } from '../../intake/record';
import { digest } from '../../utils/digest';
import { filterTerm, idTerm, storedTerms } from './terms';

export function fieldsOf({ kind }: DocumentRecord, docTypes: DocTypeDef[]): FieldDef[] {
  return docTypes.find((type) => type.kind === kind)?.fields ?? [];
}

/** The day on the paper or, without one, the day on which it was photographed. */
export function documentDay(record: DocumentRecord, fields: FieldDef[]): string {
  const key = fields.find(({ type }) => type === 'date')?.key ?? 'date';
  const day = record.fieldValues.date ?? record.fieldValues[key] ?? '';
  return isDay(day) ? day : dayOf(Date.parse(record.capturedAt ?? record.receivedAt));
}

/** An amount of this document in cents, negative for a refund. */
export function signedCents(record: DocumentRecord, amount = ''): number | undefined {
  const money = parseMoney(amount);
  if (!('cents' in money)) return undefined;
  return record.refund ? 0 - money.cents : money.cents;
}

/** What the document adds to a sum: its total or amount, or else its first money field but tax. */
export function netCents(record: DocumentRecord, fields: FieldDef[]): number | undefined {
  const { fieldValues: values } = record;
  const other = fields.find(({ key, type }) => type === 'money' && key !== 'tax');
  return signedCents(record, values.total ?? values.amount ?? (other && values[other.key]));
}

/** Equal for two documents that the phone would warn of, had one user sent both. */
export function duplicateKeyOf({ kind, fieldValues, refund }: DocumentRecord): string | null {
  const values = Object.entries(KINDS[kind].duplicate?.fields ?? {}).map(([key, comparison]) => {
    const value = fieldValues[key] ?? '';
    return comparison === 'name' ? searchForm(value).replaceAll(' ', '') : value;
  });
  return values.length > 0 && values.every(Boolean) ? digest(kind, values, !refund) : null;
}

/** Everything by which the document is found. `printed` is the text on its pages. */
export function termsOf(record: DocumentRecord, fields: FieldDef[], printed: string[]): string[] {
  const { fieldValues, listLabels = {}, username, displayName, corrects } = record;
  const day = documentDay(record, fields).replaceAll('-', '');
  const texts = [...Object.values(fieldValues), ...Object.values(listLabels), ...printed];
  const terms = [
    filterTerm('all'),
    filterTerm('kind', record.kind),
    filterTerm('person', record.userId),
    filterTerm('day', day),
    filterTerm('month', day.slice(0, 6)),
    idTerm(record.serverDocId),
    corrects && idTerm(corrects),
    fieldValues.jobNumber && filterTerm('job', fieldValues.jobNumber),
    fieldValues.last4 && filterTerm('card', fieldValues.last4),
    record.suggestedKeys.length > 0 && filterTerm('look', 'suggested'),
    !!record.unreadablePages?.length && filterTerm('look', 'unreadable'),
    record.refund && 'refund',
    ...[username, displayName, ...texts].flatMap(storedTerms),
  ];
  return [...new Set(terms)].filter((term): term is string => !!term);
}
