import type { FieldDef, FieldValues, ListEntry } from '../../src/common/model/docTypes';
import { plainText } from '../utils/plainText';

/** A list may have 100,000 entries, so each version of it is indexed once. */
const indexes = new WeakMap<ListEntry[], Map<string, ListEntry>>();

function findListEntry(entries: ListEntry[], value: string): ListEntry | undefined {
  const index = indexes.get(entries) ?? new Map(entries.map((entry) => [entry.value, entry]));
  indexes.set(entries, index);
  return index.get(value);
}

/** By field key, the labels that these values have in their pick lists. Undefined if none has one. */
export function findListLabels(
  fields: FieldDef[],
  values: FieldValues,
  lists: Map<string, ListEntry[]>,
): Record<string, string> | undefined {
  const labels = fields.flatMap(({ key, list }): [string, string][] => {
    const entries = list === undefined ? undefined : lists.get(list);
    const label = entries && findListEntry(entries, values[key] ?? '')?.label;
    return label ? [[key, plainText(label)]] : [];
  });
  return labels.length > 0 ? Object.fromEntries(labels) : undefined;
}
