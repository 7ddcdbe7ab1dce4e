import type { FieldDef } from '../model/docTypes';
import { NUMBER_NOT_KEPT } from '../model/typedText';
import { languageInUse, strings } from '../strings';
import { english } from '../strings/english';

// Text that is stored or sent in English, put into the user's language where it is shown.

type Labelled = Pick<FieldDef, 'label' | 'labels'>;

/** The sentence of `words` that stands where `text` does in `englishWords`. */
function counterpart<Words extends object>(
  text: string,
  englishWords: Words,
  words: Words,
): string | undefined {
  const key = (Object.keys(englishWords) as (keyof Words)[]).find(
    (it) => englishWords[it] === text,
  );
  return key === undefined ? undefined : String(words[key]);
}

/** The administrator's translation, or ours of a default label, or the label as they wrote it. */
export function fieldLabel({ label, labels }: Labelled): string {
  return (
    labels?.[languageInUse.getState().language] ??
    counterpart(label, english.defaultLabels, strings().defaultLabels) ??
    label
  );
}

export function withTranslatedLabel(field: FieldDef): FieldDef {
  return { ...field, label: fieldLabel(field) };
}

/** A field's text, with the mark of a withheld number in the user's language. */
export function textToShow(stored: string): string {
  return stored.split(NUMBER_NOT_KEPT).join(strings().numberNotKept);
}

export function textToStore(shown: string): string {
  return shown.split(strings().numberNotKept).join(NUMBER_NOT_KEPT);
}

function translatedFieldError(field: Labelled, fault: string): string | undefined {
  const [sent, words] = [english.fieldErrors, strings().fieldErrors];
  const number = Number(/\d+/.exec(fault)?.[0]);
  if (fault === sent.required(field.label)) return words.required(fieldLabel(field));
  if (fault === sent.tooLong(number)) return words.tooLong(number);
  if (fault === sent.moreThanLast4(number)) return words.moreThanLast4(number);
  return counterpart(fault, sent, words);
}

export function translatedRefusal(detail: string): string {
  return (
    counterpart(detail, english.refusals, strings().refusals) ?? strings().serverDetail(detail)
  );
}

/** Faults of these come under a name of the protocol, which means nothing to the user. */
const NOT_FIELDS = ['serverTypeId', 'routeQueueId', 'corrects'];

/** One of the server's faults as a sentence. The server words them from the English catalogue. */
export function translatedFault({ fault, ...field }: Labelled & { fault: string }): string {
  const text = translatedFieldError(field, fault) ?? translatedRefusal(fault);
  return NOT_FIELDS.includes(field.label) ? `${text}.` : `${fieldLabel(field)}: ${text}.`;
}

/** A failure that storage format 1 kept as a finished message. */
export function translatedFailure(text: string): string {
  return (
    counterpart(text, english.sendProblems, strings().sendProblems) ?? strings().storedFailure(text)
  );
}
