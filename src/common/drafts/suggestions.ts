import type { PaperReading } from '../reading/types';
import type { FieldDef, FieldValues } from '../model/docTypes';
import type { Draft } from '../model/capture';
import { KINDS } from '../model/kinds';
import { learnedValue, type LearnedName } from '../model/learnedNames';
import { findLabelledEntries } from '../model/listValues';
import { isUnchecked, mapPages } from '../model/page';
import { validate, type Lists } from '../model/validation';
import { findDifferences, rememberReading, writeRefund } from './differences';

export interface FormSetup {
  fields: readonly FieldDef[];
  lists: Lists;
  learned: readonly LearnedName[];
  today: string;
}

function withoutSuggestions(draft: Draft): Draft {
  const own = Object.entries(draft.fieldValues).filter(
    ([key]) => !draft.suggestedKeys.includes(key),
  );
  return {
    ...draft,
    fieldValues: Object.fromEntries(own),
    suggestedKeys: [],
    refund: draft.refundSuggested ? undefined : draft.refund,
    refundSuggested: undefined,
    readValues: undefined,
    letterhead: undefined,
    showsTwoReceipts: undefined,
  };
}

/** Replaces earlier suggestions, and nothing that the user typed, cleared or confirmed. */
export function withSuggestions(
  before: Draft,
  { suggestions, credit, marks, showsTwoReceipts }: PaperReading,
  { fields, lists, learned, today }: FormSetup,
): Draft {
  const draft = withoutSuggestions(before);
  const { business, refundable, startsAsToday } = KINDS[draft.kind];
  const readValues: FieldValues = { ...suggestions, ...writeRefund(refundable && credit) };
  const letterhead = { name: (business && readValues[business]) ?? '', marks };
  const name = business && learnedValue(learned, business, letterhead);
  const found = business && name ? { ...readValues, [business]: name } : readValues;
  const readable = fields.filter(({ key }) => key !== startsAsToday);
  const free = readable.filter(({ key }) => !draft.touchedKeys.includes(key));
  const { values } = validate(free, found, today, lists);
  const suggestsRefund = refundable && credit && draft.refund === undefined;
  const earlier = before.readValues ? rememberReading(before) : before.earlierReading;
  const compared = { read: readValues, found, fields: readable };
  return {
    ...draft,
    earlierReading: earlier && {
      ...earlier,
      differences: findDifferences(draft, earlier, compared),
    },
    fieldValues: { ...draft.fieldValues, ...values },
    suggestedKeys: Object.keys(values),
    listEntries: findLabelledEntries(fields, { ...draft.fieldValues, ...values }, lists),
    ...(suggestsRefund && { refund: true, refundSuggested: true }),
    readValues,
    letterhead,
    showsTwoReceipts,
  };
}

/** Drops every suggestion, since any may stem from the removed page. The other pages are read again. */
export function afterPageLeft(before: Draft): Draft {
  const earlier = rememberReading(before);
  const isAllNew = before.pages.every(isUnchecked);
  const draft = {
    ...before,
    earlierReading: earlier && isAllNew ? { ...earlier, differences: undefined } : earlier,
  };
  if (draft.suggestedKeys.length === 0 && !draft.readValues) return draft;
  return mapPages(withoutSuggestions(draft), (page) => ({ ...page, awaitsSuggestions: true }));
}
