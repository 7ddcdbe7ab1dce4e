import type { Draft } from '../model/capture';
import { holdsOnlyPart } from '../model/correction';
import type { FieldDef, FieldValues } from '../model/docTypes';
import { REFUND_KEY, type EarlierReading } from '../model/earlierReading';
import { JOB_KEY, KINDS } from '../model/kinds';
import { shareOwnMark, type Letterhead } from '../model/learnedNames';
import { nameForm } from '../model/pickListSearch';
import { validate } from '../model/validation';

// A reading never replaces what the user settled. When the pages change and then read differently,
// the user chooses between the two.

export const writeRefund = (refund: boolean | undefined): FieldValues =>
  refund ? { [REFUND_KEY]: 'true' } : {};

const omitKeys = (values: FieldValues, keys: readonly string[]): FieldValues =>
  Object.fromEntries(Object.entries(values).filter(([key]) => !keys.includes(key)));

export function hasDifferences({ earlierReading }: Draft): boolean {
  return Object.keys(earlierReading?.differences ?? {}).length > 0;
}

/** Whether the fields of one paper, or of a whole stack, are about to go with a paper that is unread. */
export function isNewPaperUnread({ earlierReading: earlier, stack }: Draft): boolean {
  if (!earlier || earlier.differences) return false;
  return earlier.keys.some((key) => key in earlier.values || (stack && key !== JOB_KEY));
}

/** The fields that a reading may change only by asking. Part of a paper overrules no value at all. */
export function listSettledKeys(draft: Draft): string[] {
  const carried = holdsOnlyPart(draft) ? Object.keys(draft.carriedValues ?? {}) : [];
  return Array.from(new Set([...draft.touchedKeys, ...carried]));
}

/** What the next reading is to be compared with. Undefined if the user has settled nothing. */
export function rememberReading(draft: Draft): EarlierReading | undefined {
  const { earlierReading: earlier, readValues, refund, refundSuggested } = draft;
  const { reads, business = '' } = KINDS[draft.kind];
  const settled = listSettledKeys(draft);
  const keys = refund === undefined || refundSuggested ? settled : [...settled, REFUND_KEY];
  if (!reads || keys.length === 0) return undefined;
  return {
    keys,
    // A reading whose differences are still open is no basis for the next.
    values: (hasDifferences(draft) ? undefined : readValues) ?? earlier?.values ?? {},
    letterhead: earlier?.keys.includes(business) ? earlier.letterhead : draft.letterhead,
    differences: earlier ? earlier.differences : {},
  };
}

interface NewReading {
  read: FieldValues;
  /** As `read`, with a learned name in place of the printed one. */
  found: FieldValues;
  fields: readonly FieldDef[];
}

/** A field differs if the paper now says neither what it said before nor what the user entered. */
export function findDifferences(
  draft: Draft,
  earlier: EarlierReading,
  { read, found, fields }: NewReading,
): FieldValues {
  const own = { ...validate(fields, draft.fieldValues).values, ...writeRefund(draft.refund) };
  const typeByKey = new Map<string, string>(fields.map(({ key, type }) => [key, type]));
  const isSame = (key: string, one: FieldValues, other: FieldValues): boolean => {
    const normalize = typeByKey.get(key) === 'text' ? nameForm : String;
    return normalize(one[key] ?? '') === normalize(other[key] ?? '');
  };
  const differing = earlier.keys
    .filter((key) => typeByKey.has(key) || key === REFUND_KEY)
    .filter((key) => !isSame(key, read, earlier.values) && !isSame(key, found, own));
  // A value that is merely missed this time says nothing against the earlier one.
  const isContradicted = differing.some((key) => found[key] || key === REFUND_KEY);
  return Object.fromEntries(isContradicted ? differing.map((key) => [key, found[key] ?? '']) : []);
}

/** For fields that the user has changed, having seen the present paper. */
export function settleDifferences(draft: Draft, keys: readonly string[]): Draft {
  const { earlierReading: earlier } = draft;
  if (!earlier) return draft;
  const differences = earlier.differences && omitKeys(earlier.differences, keys);
  const left = earlier.keys.filter((key) => !keys.includes(key));
  return { ...draft, earlierReading: { ...earlier, keys: left, differences } };
}

export function keepOwnValues(draft: Draft): Draft {
  const { earlierReading: earlier } = draft;
  return { ...draft, earlierReading: earlier && { ...earlier, differences: {} } };
}

/** The differing fields become suggestions again, or blank where the paper has nothing. */
export function takeNewReading(draft: Draft): Draft {
  const differences = draft.earlierReading?.differences ?? {};
  const keys = Object.keys(differences);
  const taken = omitKeys(differences, [REFUND_KEY, ...keys.filter((key) => !differences[key])]);
  const refund = Boolean(differences[REFUND_KEY]) || undefined;
  return {
    ...settleDifferences(draft, keys),
    fieldValues: { ...omitKeys(draft.fieldValues, keys), ...taken },
    suggestedKeys: Array.from(new Set([...draft.suggestedKeys, ...Object.keys(taken)])),
    carriedValues: draft.carriedValues && omitKeys(draft.carriedValues, keys),
    touchedKeys: draft.touchedKeys.filter((key) => !keys.includes(key)),
    ...(REFUND_KEY in differences && { refund, refundSuggested: refund }),
  };
}

/** The letterhead under which Save may learn the name, unless that was entered for another business's paper. */
export function findLetterheadToTeach(draft: Draft): Letterhead | undefined {
  const { earlierReading: earlier, letterhead: now, kind } = draft;
  if (!now || !earlier?.keys.includes(KINDS[kind].business ?? '')) return now;
  const { name = '', marks = [] } = earlier.letterhead ?? {};
  const isSameName = name !== '' && nameForm(name) === nameForm(now.name);
  return isSameName || shareOwnMark(now.marks, marks) ? now : undefined;
}
