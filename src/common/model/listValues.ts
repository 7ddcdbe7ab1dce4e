import type { FieldDef, FieldValues, ListEntry } from './docTypes';
import { KINDS } from './kinds';
import type { ListSearch } from './pickListSearch';
import type { Lists } from './validation';

const BUSINESS_FIELDS = Object.values(KINDS).map(({ business }) => business);

/**
 * The entry that the office gets for a field's text. Only text that has just been typed is taken to
 * mean an entry, so that what the user picked, kept or confirmed stays as it is.
 */
export function findMeantEntry(
  { key, listOnly }: FieldDef,
  list: ListSearch,
  text: string,
  isJustTyped: boolean,
): ListEntry | undefined {
  if (listOnly) return list.resolve(text);
  if (!isJustTyped) return list.find(text.trim());
  // Part of one business's name is often the whole of another's.
  return list.resolve(text, { wholeNameOnly: BUSINESS_FIELDS.includes(key) });
}

/** Its name first, which is what people know it by. `code` may be the value with its wording. */
export function nameEntry({ value, label }: ListEntry, code = value): string {
  return label ? `${label} (${code})` : code;
}

/** So that lists can name a value without loading its pick list. */
export function findLabelledEntries(
  fields: readonly FieldDef[],
  values: FieldValues,
  lists: Lists,
): Record<string, ListEntry> | undefined {
  const entries = fields.flatMap(({ key, list = '' }) => {
    const entry = lists[list]?.find(({ value }) => value === values[key]);
    return entry?.label ? [[key, entry] as const] : [];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
