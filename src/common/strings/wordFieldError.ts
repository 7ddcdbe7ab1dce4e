import type { FieldError } from '../model/fieldError';
import type { fieldErrors } from './fields';

/** The error in the given words: the user's language in the app, and English on the server. */
export function wordFieldError(words: typeof fieldErrors, error: FieldError): string {
  switch (error.code) {
    case 'required':
      return words.required(error.label);
    case 'tooLong':
      return words.tooLong(error.maxLength);
    case 'ambiguousMoney':
      return words.ambiguousMoney(error.asCents, error.asThousands);
    case 'moreThanLast4':
      return words.moreThanLast4(error.digitCount);
    default:
      return words[error.code];
  }
}
