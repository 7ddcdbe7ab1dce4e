import { hasCardNumber, lastFourOf, maskCardNumbers } from './cardNumbers';
import type { FieldDef } from './docTypes';

/** Invoice, PO and job numbers can look like card numbers, and masking would ruin them. */
function isIdentifier(field: FieldDef): boolean {
  return field.type === 'number' || (field.type === 'text' && /number$/i.test(field.key));
}

/** The text as it may be stored, or null if the user must first say that it is no card number. */
export function withoutCardNumbers(field: FieldDef, text: string): string | null {
  if (!hasCardNumber(text)) return text;
  if (field.type === 'last4') return lastFourOf(text);
  return isIdentifier(field) ? null : maskCardNumbers(text);
}
