import { lightFormat } from 'date-fns/lightFormat';
import type { FieldDef } from '../../../src/common/model/docTypes';
import { findNetCents, parseSignedCents } from '../../../src/common/model/documentFacts';
import { isDay, toLocalNoon } from '../../../src/common/utils/days';
import type { DocumentRecord } from '../../store/record';
import { formatAmount } from '../../utils/formatAmount';

/** `typed` is text that a person typed, as opposed to a date or an amount. */
export type Cell = string | number | undefined | { typed: string };

/** A document as a line of a CSV. */
export interface Row {
  record: DocumentRecord;
  /** The suggested values that neither the sender, a clerk nor a statement has confirmed. */
  unconfirmedKeys: string[];
  /** Given if the row takes back what that batch posted, with the amount that it posted. */
  reverses?: { batch: number; cents: number };
}

export interface Columns {
  /** The file's first line. */
  headingLine: string;
  fill(row: Row): Cell[];
}

/** `format` is such as MM/DD/YYYY. */
export function formatDay(day: string, format: string): string {
  if (!isDay(day)) return day;
  return lightFormat(toLocalNoon(day), format.replaceAll('Y', 'y').replaceAll('D', 'd'));
}

/** What the row adds to the books. Nothing for a document without an amount. */
export function formatRowAmount({ record, reverses }: Row, fields: FieldDef[]): string | undefined {
  const cents = findNetCents(record, fields);
  if (cents === undefined && !reverses?.cents) return undefined;
  return formatAmount(reverses ? 0 - reverses.cents : (cents ?? 0));
}

/** A money or date field's value. Nothing for any other, or for a value that is no amount. */
export function formatField(
  { record, reverses }: Row,
  { key, type }: FieldDef,
  dateFormat: string,
): string | undefined {
  const value = record.fieldValues[key];
  if (value && type === 'date') return formatDay(value, dateFormat);
  const cents = type === 'money' ? parseSignedCents(record, value) : undefined;
  return cents === undefined ? undefined : formatAmount(reverses ? 0 - cents : cents);
}
