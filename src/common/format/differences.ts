import type { FieldDef, FieldValues, ListEntry } from '../model/docTypes';
import { REFUND_KEY } from '../model/earlierReading';
import { nameEntry } from '../model/listValues';
import { strings } from '../strings';
import { formatShortDay } from './time';

interface ShownField {
  def: FieldDef;
  entries?: readonly ListEntry[];
}

/** What a new reading says, field by field in the form's order. */
export function describeDifferences(
  differences: FieldValues,
  fields: readonly ShownField[],
): string[] {
  const words = strings().details.differences;
  const lines = fields.flatMap(({ def, entries }) => {
    const value = differences[def.key];
    if (value === undefined) return [];
    if (value === '') return `${def.label}: ${words.blank}`;
    const entry = entries?.find((it) => it.value === value) ?? { value };
    return `${def.label}: ${def.type === 'date' ? formatShortDay(value) : nameEntry(entry)}`;
  });
  if (!(REFUND_KEY in differences)) return lines;
  return [...lines, differences[REFUND_KEY] ? strings().refund.label : words.noRefund];
}
