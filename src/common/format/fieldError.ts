import type { FieldError } from '../model/validation';
import { strings, type Strings } from '../strings';

/** The server passes its own `words`, since its answers are in English whatever the app shows. */
export function fieldErrorText(
  error: FieldError,
  words: Strings['fieldErrors'] = strings().fieldErrors,
): string {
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
