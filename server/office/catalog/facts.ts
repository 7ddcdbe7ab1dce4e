import type { DocTypeDef, FieldDef } from '../../../src/common/model/docTypes';
import { findPaperDay } from '../../../src/common/model/documentFacts';
import { KINDS } from '../../../src/common/model/kinds';
import { nameForm } from '../../../src/common/model/pickListSearch';
import { makeIdTerm, makeTextTerms, makeValueTerms } from '../../../src/common/model/searchTerms';
import { english } from '../../../src/common/strings/english';
import { toDay } from '../../../src/common/utils/days';
import { fold } from '../../../src/common/utils/fold';
import type { DocumentRecord } from '../../store/record';
import { digest } from '../../utils/digest';
import { JOB_MARK } from './termMatch';
import { getTimeZone } from './timeZone';

const JOB_DIGITS = 12;
const SUMMARY_FIELDS = Object.values(KINDS).flatMap(({ summary }) => summary);

export function findFields({ kind }: DocumentRecord, docTypes: DocTypeDef[]): FieldDef[] {
  return docTypes.find((type) => type.kind === kind)?.fields ?? [];
}

/** The day on the paper or, without one, the day on which it was photographed. */
export function documentDay(record: DocumentRecord, fields: FieldDef[]): string {
  return findPaperDay(record, fields) ?? toDay(Date.parse(record.capturedAt ?? record.receivedAt));
}

/** Changes with any setting that a document's day or amount depends on. */
export function digestSettings(docTypes: DocTypeDef[]): string {
  const used = docTypes.map(({ kind, fields }) => [
    kind,
    fields.flatMap(({ key, type }) => (type === 'date' || type === 'money' ? [key, type] : [])),
  ]);
  return `${digest(used)} ${getTimeZone()}`;
}

/** Equal for two documents that the phone would warn of, had one user sent both. */
export function buildDuplicateKey({ kind, fieldValues, refund }: DocumentRecord): string | null {
  const values = Object.entries(KINDS[kind].duplicate?.fields ?? {}).map(([key, comparison]) => {
    const value = fieldValues[key] ?? '';
    return comparison === 'name' ? nameForm(value) : value;
  });
  return values.length > 0 && values.every(Boolean) ? digest(kind, values, !refund) : null;
}

/** Equal for jobs 1040 and 01040, and in the order of their numbers. */
export function buildJobKey(jobNumber: string): string {
  return fold(jobNumber).replace(/^\d+/, (digits) => digits.padStart(JOB_DIGITS, '0'));
}

/** What people know a document by, such as its merchant and then its job. A code gives way to its name. */
export function describeKeyFields({
  kind,
  fieldValues,
  listLabels = {},
}: DocumentRecord): string[] {
  const keyFields = KINDS[kind].summary.flatMap(({ key, wording }) => {
    const [value, label] = [fieldValues[key], listLabels[key]];
    if (!value || !wording) return label ?? (value || []);
    const reference = english.summary[wording](value);
    return label ? `${label} (${reference})` : reference;
  });
  // An administrator may have replaced every default field.
  return keyFields.length > 0 ? keyFields : Object.values(fieldValues).filter(Boolean).slice(0, 1);
}

export function findTitle(record: DocumentRecord): string {
  return describeKeyFields(record)[0] ?? english.kinds[record.kind];
}

/** Everything by which the document is found. `printed` is the text on its pages. */
export function listTerms(record: DocumentRecord, fields: FieldDef[], printed: string): string[] {
  const { fieldValues, listLabels = {}, username, displayName, serverDocId, corrects } = record;
  const references = SUMMARY_FIELDS.map(({ key, wording }) => {
    const value = fieldValues[key];
    return wording && value ? english.summary[wording](value) : '';
  });
  const values = [...Object.values(fieldValues), ...Object.values(listLabels), ...references];
  const kind = `${english.kinds[record.kind]} ${record.refund ? english.refund.label : ''}`;
  const job = [fieldValues.jobNumber ?? '', listLabels.jobNumber ?? ''].flatMap(makeValueTerms);
  const terms = new Set([
    ...job.map((term) => JOB_MARK + term),
    ...[serverDocId, corrects ?? serverDocId].map(makeIdTerm),
    ...[...new Set(values), displayName].flatMap(makeValueTerms),
    ...[username, kind, documentDay(record, fields), printed].flatMap(makeTextTerms),
  ]);
  return [...terms];
}
