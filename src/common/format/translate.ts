import type { FieldDef } from '../model/docTypes';
import { NUMBER_NOT_KEPT } from '../model/typedText';
import { languageInUse, strings } from '../strings';

// Text that is stored or sent in English, put into the user's language where it is shown.

/** The entry under a key that comes from outside, and so may be `constructor`. */
export function findEntry(words: Record<string, string>, key = ''): string | undefined {
  return Object.keys(words).includes(key) ? words[key] : undefined;
}

/** The administrator's translation, or ours of a default label, or the label as they wrote it. */
export function fieldLabel({ label, labels }: Pick<FieldDef, 'label' | 'labels'>): string {
  return (
    labels?.[languageInUse.getState().language] ??
    findEntry(strings().defaultLabels, label) ??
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
