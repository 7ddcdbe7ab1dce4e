import type { Suggestions } from '../reading/types';
import type { FieldDef } from '../model/docTypes';
import type { Capture } from '../model/capture';
import { validate } from '../model/validation';

function withoutSuggestions(draft: Capture): Capture {
  const own = Object.entries(draft.fieldValues).filter(
    ([key]) => !draft.suggestedKeys.includes(key),
  );
  return { ...draft, fieldValues: Object.fromEntries(own), suggestedKeys: [] };
}

/** Replaces earlier suggestions, and nothing that the user typed, cleared or confirmed. */
export function withSuggestions(
  draft: Capture,
  fields: FieldDef[],
  found: Suggestions,
  today: string,
): Capture {
  const free = fields.filter(({ key }) => !draft.touchedKeys.includes(key));
  const { values } = validate(free, found, today);
  const fieldValues = { ...withoutSuggestions(draft).fieldValues, ...values };
  return { ...draft, fieldValues, suggestedKeys: Object.keys(values) };
}

/** Drops every suggestion, since any may stem from the removed page. The other pages are read again. */
export function afterPageLeft(draft: Capture): Capture {
  if (draft.suggestedKeys.length === 0) return draft;
  const pages = draft.pages.map((page) => ({ ...page, awaitsSuggestions: true }));
  return { ...withoutSuggestions(draft), pages };
}
