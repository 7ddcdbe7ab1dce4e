import type { PaperReading } from '../reading/types';
import type { FieldDef, FieldValues } from '../model/docTypes';
import type { Draft } from '../model/capture';
import { holdsOnlyPart } from '../model/correction';
import { REFUND_KEY } from '../model/earlierReading';
import { KINDS } from '../model/kinds';
import { learnedValue, type LearnedName } from '../model/learnedNames';
import { findLabelledEntries } from '../model/listValues';
import { isUnchecked, mapPages } from '../model/page';
import { findAskedPage } from '../model/request';
import { validate, type Lists } from '../model/validation';
import { findDifferences, listSettledKeys, rememberReading, writeRefund } from './differences';

export interface FormSetup {
  fields: readonly FieldDef[];
  lists: Lists;
  learned: readonly LearnedName[];
  today: string;
}

/** Leaves what the user settled, and what the draft was given at its start. */
function withoutSuggestions(draft: Draft): Draft {
  const { [REFUND_KEY]: carriedRefund, ...carriedValues } = draft.carriedValues ?? {};
  const carried = Object.entries(carriedValues).filter(([key]) => !draft.touchedKeys.includes(key));
  const refundSuggested = (draft.refundSuggested && !!carriedRefund) || undefined;
  const own = Object.entries(draft.fieldValues).filter(
    ([key]) => !draft.suggestedKeys.includes(key),
  );
  return {
    ...draft,
    fieldValues: Object.fromEntries([...own, ...carried]),
    suggestedKeys: carried.map(([key]) => key),
    refund: draft.refundSuggested ? refundSuggested : draft.refund,
    refundSuggested,
    readValues: undefined,
    letterhead: undefined,
    showsTwoReceipts: undefined,
  };
}

/** A later page's first lines are no letterhead. */
function lacksFirstPage(draft: Draft): boolean {
  return holdsOnlyPart(draft) && findAskedPage(draft.request) !== 1;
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
  const unreadKeys = [startsAsToday, lacksFirstPage(draft) && business];
  const readable = fields.filter(({ key }) => !unreadKeys.includes(key));
  const settledKeys = listSettledKeys(draft);
  const free = readable.filter(({ key }) => !settledKeys.includes(key));
  const { values } = validate(free, found, today, lists);
  const suggestsRefund = refundable && credit && draft.refund === undefined;
  const earlier =
    before.readValues || before.keptPages ? rememberReading(before) : before.earlierReading;
  const compared = { read: readValues, found, fields: readable };
  return {
    ...draft,
    earlierReading: earlier && {
      ...earlier,
      differences: findDifferences(draft, earlier, compared),
    },
    fieldValues: { ...draft.fieldValues, ...values },
    suggestedKeys: Array.from(new Set([...draft.suggestedKeys, ...Object.keys(values)])),
    listEntries: findLabelledEntries(fields, { ...draft.fieldValues, ...values }, lists),
    ...(suggestsRefund && { refund: true, refundSuggested: true }),
    readValues,
    letterhead: lacksFirstPage(draft) ? undefined : letterhead,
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
