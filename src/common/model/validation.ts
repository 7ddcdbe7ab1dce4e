import { earliestDay, isDay } from '../utils/days';
import { asAsciiNumber } from '../utils/digits';
import type { FieldDef, FieldValues, ListEntry } from './docTypes';
import type { FieldError } from './fieldError';
import { MAX_VALUE_LENGTH } from './limits';
import { formatCents, listInterpretations, parseMoney } from './money';
import { NUMBER_NOT_KEPT } from './typedText';

export interface Validated {
  /** The valid, non-empty values of the given fields, in the form in which they travel. */
  values: FieldValues;
  /** The error of each field at fault, by key, in the fields' order. */
  errors: Record<string, FieldError>;
}

/** The pick lists, by name. */
export type Lists = Readonly<Record<string, readonly ListEntry[] | undefined>>;

type Checked = { value: string } | { error: FieldError };

/** In thousands, or in lakhs and crores. */
const GROUPED_NUMBER = /^-?[1-9](\d{0,2}([,']\d{3})+|\d?(,\d\d)+,\d{3})(\.\d+)?$/;

function checkNumber(text: string): Checked {
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(text)) return { error: { code: 'ambiguousNumber' } };
  if (GROUPED_NUMBER.test(text)) {
    return { value: text.replace(/[,']/g, '') };
  }
  if (!/^-?(\d+|\d*[.,]\d+)$/.test(text)) return { error: { code: 'notNumber' } };
  return { value: text.replace(',', '.') };
}

function checkLast4(text: string): Checked {
  if (/^\d{5,}$/.test(text)) return { error: { code: 'moreThanLast4', digitCount: text.length } };
  return /^\d{4}$/.test(text) ? { value: text } : { error: { code: 'notLast4' } };
}

function checkMoney(text: string): Checked {
  const money = parseMoney(text);
  if ('cents' in money) return { value: formatCents(money.cents) };
  if (money.fault !== 'ambiguousMoney') return { error: { code: money.fault } };
  const [asCents, asThousands] = listInterpretations(text);
  return { error: { code: 'ambiguousMoney', asCents, asThousands } };
}

function checkDay(text: string, today: string | undefined): Checked {
  if (!isDay(text)) return { error: { code: 'notDate' } };
  if (today && text > today) return { error: { code: 'futureDate' } };
  if (today && text < earliestDay(today)) return { error: { code: 'oldDate' } };
  return { value: text };
}

function checkType(field: FieldDef, text: string, today: string | undefined): Checked {
  switch (field.type) {
    case 'text':
      return { value: text };
    case 'date':
      return checkDay(text, today);
    case 'number':
      return checkNumber(asAsciiNumber(text));
    case 'last4':
      return checkLast4(asAsciiNumber(text));
    case 'money':
      return checkMoney(text);
  }
}

/** An empty list allows anything, or nobody could save. */
function isOutsideList({ list, listOnly }: FieldDef, text: string, lists: Lists): boolean {
  const entries = (listOnly && list !== undefined && lists[list]) || [];
  return entries.length > 0 && !entries.some(({ value }) => value === text);
}

function checkField(
  field: FieldDef,
  text: string,
  today: string | undefined,
  lists: Lists,
): Checked {
  if (!text)
    return field.required ? { error: { code: 'required', label: field.label } } : { value: '' };
  if (today && text.includes(NUMBER_NOT_KEPT)) return { error: { code: 'numberNotKept' } };
  if (today && field.choices && !field.choices.includes(text))
    return { error: { code: 'notChoice' } };
  if (isOutsideList(field, text, lists)) return { error: { code: 'notListed' } };
  const checked = checkType(field, text, today);
  const maxLength = Math.min(field.maxLength ?? MAX_VALUE_LENGTH, MAX_VALUE_LENGTH);
  const tooLong = 'value' in checked && checked.value.length > maxLength;
  return tooLong ? { error: { code: 'tooLong', maxLength } } : checked;
}

function taxExceedsTotal(fields: readonly FieldDef[], typed: FieldValues): boolean {
  const [tax, total] = ['tax', 'total'].map((key) => {
    const isMoney = fields.some((field) => field.key === key && field.type === 'money');
    const money = parseMoney(isMoney ? (typed[key] ?? '') : '');
    return 'cents' in money ? money.cents : undefined;
  });
  return tax !== undefined && total !== undefined && tax > total;
}

/**
 * The field rules, for the form and the server alike. Only the phone passes `today` and
 * `lists`, and so judges the date window, lists and choices. A document that waited for a signal
 * must not fall out of them on its way.
 */
export function validate(
  fields: readonly FieldDef[],
  typed: FieldValues,
  today?: string,
  lists: Lists = {},
): Validated {
  const result: Validated = { values: {}, errors: {} };
  for (const field of fields) {
    const checked: Checked =
      field.key === 'tax' && taxExceedsTotal(fields, typed)
        ? { error: { code: 'taxAboveTotal' } }
        : checkField(field, typed[field.key]?.trim() ?? '', today, lists);
    if ('error' in checked) result.errors[field.key] = checked.error;
    else if (checked.value) result.values[field.key] = checked.value;
  }
  return result;
}
