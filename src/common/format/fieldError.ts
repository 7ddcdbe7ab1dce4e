import type { FieldError } from '../model/fieldError';
import { strings } from '../strings';
import { fieldErrorIn } from '../strings/fieldErrorIn';

export function fieldErrorText(error: FieldError): string {
  return fieldErrorIn(strings().fieldErrors, error);
}
