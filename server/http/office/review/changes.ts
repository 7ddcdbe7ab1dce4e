import type { FieldDef, FieldValues } from '../../../../src/common/model/docTypes';
import { nameEntry } from '../../../../src/common/model/listValues';
import { english } from '../../../../src/common/strings/english';
import type { DocumentRecord } from '../../../store/record';

/** One field, with its value in each of several versions. */
export interface Difference {
  label: string;
  values: string[];
}

function showValues({ fieldValues, listLabels, refund }: DocumentRecord): FieldValues {
  const named = Object.entries(fieldValues).map(([key, value]): [string, string] => [
    key,
    nameEntry({ value, label: listLabels?.[key] }),
  ]);
  return { ...Object.fromEntries(named), refund: refund ? 'yes' : 'no' };
}

/** The fields in which the versions do not all agree, in the order of the form. */
export function listDifferences(versions: DocumentRecord[], fields: FieldDef[]): Difference[] {
  const labels = new Map(fields.map(({ key, label }) => [key, label]));
  for (const key of versions.flatMap(({ fieldValues }) => Object.keys(fieldValues))) {
    if (!labels.has(key)) labels.set(key, key);
  }
  labels.set('refund', english.refund.label);
  const stored = versions.map(({ fieldValues, refund }): FieldValues => ({
    ...fieldValues,
    refund: String(!!refund),
  }));
  const shown = versions.map(showValues);
  return [...labels]
    .filter(([key]) => new Set(stored.map((values) => values[key] ?? '')).size > 1)
    .map(([key, label]) => ({ label, values: shown.map((values) => values[key] ?? 'empty') }));
}
