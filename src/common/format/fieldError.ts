import type { FieldError } from '../model/fieldError';
import { strings } from '../strings';
import { wordFieldError } from '../strings/wordFieldError';

export function fieldErrorText(error: FieldError): string {
  return wordFieldError(strings().fieldErrors, error);
}
