import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { maskCardNumbers } from '../../common/model/cardNumbers';
import type { FieldDef, FieldValues } from '../../common/model/docTypes';
import type { SaveResult } from '../../common/drafts/drafts';
import type { Capture } from '../../common/model/capture';
import type { DraftRef } from '../../common/drafts/pages';
import { cardsToAskAbout, caretAfter, NUMBER_NOT_KEPT } from '../../common/model/typedText';
import { findMeantEntry } from '../../common/model/listValues';
import { parseMoney, withoutMinus } from '../../common/model/money';
import { countSeparatePapers } from '../../common/model/stack';
import { validate } from '../../common/model/validation';
import { fieldErrorText } from '../../common/format/fieldError';
import { strings } from '../../common/strings';
import { useServices } from '../shared/services';
import type { StorageAlert } from '../shared/useStorageAlert';
import type { FieldWithLists } from './useFormFields';

interface Options {
  draft: DraftRef;
  formFields: readonly FieldWithLists[];
  today: string;
  alertIfFails: StorageAlert;
}

export interface DraftForm {
  /** Absent until the first page, or the first keystroke, is stored. */
  stored: Capture | undefined;
  formFields: readonly FieldWithLists[];
  values: FieldValues;
  /** By field, the text that was last typed, unless a value has been picked since. */
  unpicked: Partial<FieldValues>;
  suggestedKeys: string[];
  /** A field's error shows once the user has left it or tried to save, and not while they type. */
  getError(key: string): string | undefined;
  change(field: FieldDef, text: string): void;
  /** Takes the value as it is, whatever entry of a list it resembles. */
  pick(field: FieldDef, value: string): void;
  leave(field: FieldDef): void;
  /** The fields with a card-like number that is stored only once the user has answered for it. */
  findCardFields(): FieldDef[];
  /** The first of those that the user has left. */
  cardFieldLeft: FieldDef | undefined;
  /** The two answers: store it as typed, or keep its last four digits. False if the write failed. */
  vouchFor(field: FieldDef): Promise<boolean>;
  maskCards(field: FieldDef): Promise<boolean>;
  /** What a changed paper says against the fields, and the two answers to that. */
  getDifferences(): FieldValues;
  takeNewReading(): void;
  keepOwnValues(): Promise<boolean>;
  /** How many papers the pages read as, or 0 if there is nothing to ask, and the two answers. */
  countSeparatePapers(): number;
  split(): void;
  keepAsOne(): void;
  setRefund(refund: boolean): void;
  /** Set while an amount has a minus. It takes the minus away, and marks the draft as a refund. */
  acceptRefund?(): void;
  save(): Promise<SaveResult | undefined>;
}

/** The form's values. Typed text overrides the stored draft's, so a late suggestion cannot replace it. */
export function useDraftForm({ draft, formFields, today, alertIfFails }: Options): DraftForm {
  const { captures, drafts, pages, platform, stacks } = useServices();
  const { id } = draft;
  const fields = formFields.map(({ def }) => def);
  const stored = useStore(captures.state, ({ all }) => all.get(id));
  // Typed text is in a store, not in state, so that the memoized callbacks read its latest value.
  const [typedStore] = useState(() => createStore<FieldValues>(() => ({})));
  const typed = useStore(typedStore);
  const [unpickedStore] = useState(() => createStore<Partial<FieldValues>>(() => ({})));
  const unpicked = useStore(unpickedStore);
  const [showsError, setShowsError] = useState<Record<string, boolean>>({});

  const values = useMemo(
    () => ({ ...stored?.fieldValues, ...typed }),
    [stored?.fieldValues, typed],
  );
  const lists = Object.fromEntries(
    formFields.flatMap(({ def, entries }) => (def.list ? [[def.list, entries]] : [])),
  );
  const { errors } = validate(fields, values, today, lists);

  const getText = useCallback(
    (key: string) => typedStore.getState()[key] ?? captures.get(id)?.fieldValues[key] ?? '',
    [captures, id, typedStore],
  );

  const change = useCallback(
    (field: FieldDef, text: string) => {
      const caret = caretAfter(getText(field.key), text);
      typedStore.setState({ [field.key]: text });
      unpickedStore.setState({ [field.key]: text });
      setShowsError((before) => ({ ...before, [field.key]: false }));
      // Even if the draft is stored now: deleting its last page may be about to remove it.
      void alertIfFails(pages.startEmptyDraft(draft));
      void alertIfFails(drafts.typeField(id, field, text, caret));
    },
    [draft, drafts, alertIfFails, id, pages, getText, typedStore, unpickedStore],
  );

  /** Text that can mean only one entry of the field's list becomes that entry's value. */
  const takeListValue = useCallback(
    (field: FieldDef) => {
      const { key } = field;
      const isSuggestion = captures.get(id)?.suggestedKeys.includes(key);
      if (isSuggestion && !(key in typedStore.getState())) return;
      const list = formFields.find(({ def }) => def.key === key)?.list;
      const isJustTyped = unpickedStore.getState()[key] === getText(key);
      const entry = list && findMeantEntry(field, list, getText(key), isJustTyped);
      if (entry && entry.value !== getText(key)) typedStore.setState({ [key]: entry.value });
    },
    [captures, formFields, id, getText, typedStore, unpickedStore],
  );

  const settle = useCallback(
    (field: FieldDef) => {
      const text = typedStore.getState()[field.key];
      if (text !== undefined) void alertIfFails(drafts.settleField(id, field, text));
    },
    [drafts, alertIfFails, id, typedStore],
  );

  const leave = useCallback(
    (field: FieldDef) => {
      takeListValue(field);
      if (field.key in typedStore.getState())
        setShowsError((before) => ({ ...before, [field.key]: true }));
      settle(field);
    },
    [settle, takeListValue, typedStore],
  );

  const pick = useCallback(
    (field: FieldDef, value: string) => {
      change(field, value);
      unpickedStore.setState({ [field.key]: undefined });
      leave(field);
    },
    [change, leave, unpickedStore],
  );

  // Back and a switch to another app fire no blur. Every field is settled then, to store a long
  // number that autosave withheld as a possible card number.
  const settleAll = useEffectEvent(() => fields.forEach(settle));
  const leaveAll = useEffectEvent(() => fields.forEach(leave));
  useEffect(() => {
    const unwatch = platform.lifecycle.watch((foreground) => foreground || settleAll());
    return () => {
      unwatch();
      leaveAll();
    };
  }, [platform]);

  const findTypedCards = (key: string): ReturnType<typeof cardsToAskAbout> =>
    cardsToAskAbout(getText(key), captures.get(id)?.fieldValues[key]);

  const findCardFields = (): FieldDef[] =>
    captures.get(id)?.state === 'draft'
      ? fields.filter(({ key }) => findTypedCards(key).length > 0)
      : [];
  const isStored = async (write: Promise<void>): Promise<boolean> =>
    (await alertIfFails(write.then(() => true))) ?? false;

  const getDifferences = (): FieldValues => captures.get(id)?.earlierReading?.differences ?? {};
  function takeNewReading(): void {
    const differences = getDifferences();
    for (const store of [typedStore, unpickedStore]) {
      const others = Object.entries(store.getState()).filter(([key]) => !(key in differences));
      store.setState(Object.fromEntries(others) as FieldValues, true);
    }
    void alertIfFails(drafts.takeNewReading(id));
  }

  function setRefund(refund: boolean): void {
    void alertIfFails(pages.startEmptyDraft(draft));
    void alertIfFails(drafts.setRefund(id, refund));
  }

  const negative = fields.filter(({ key, type }) => {
    const money = parseMoney(type === 'money' ? (values[key] ?? '') : '');
    return 'fault' in money && money.fault === 'negative';
  });
  function acceptRefund(): void {
    negative.forEach((field) => change(field, withoutMinus(getText(field.key))));
    setRefund(true);
  }

  return {
    stored,
    formFields,
    values,
    unpicked,
    suggestedKeys: stored?.suggestedKeys.filter((key) => !(key in typed)) ?? [],
    getError(key) {
      const lacksWithheldNumber = !(key in typed) && values[key]?.includes(NUMBER_NOT_KEPT);
      if (!showsError[key] && !lacksWithheldNumber) return undefined;
      if (findTypedCards(key).length > 0) return strings().details.cardWithheld;
      return errors[key] && fieldErrorText(errors[key]);
    },
    change,
    pick,
    leave,
    findCardFields,
    cardFieldLeft: findCardFields().find(({ key }) => showsError[key]),
    vouchFor: (field) =>
      isStored(drafts.settleField(id, field, getText(field.key), { notACard: true })),
    maskCards(field) {
      change(field, maskCardNumbers(getText(field.key), findTypedCards(field.key)));
      return isStored(drafts.settleField(id, field, getText(field.key)));
    },
    getDifferences,
    takeNewReading,
    keepOwnValues: () => isStored(drafts.keepOwnValues(id)),
    countSeparatePapers() {
      const latest = captures.get(id);
      return latest?.state === 'draft' ? countSeparatePapers(latest) : 0;
    },
    split: () => void alertIfFails(stacks.split(id)),
    keepAsOne: () => void alertIfFails(stacks.keepAsOne(id)),
    setRefund,
    acceptRefund: negative.length > 0 ? acceptRefund : undefined,
    async save() {
      fields.forEach(takeListValue);
      const result = await alertIfFails(drafts.save(id, typedStore.getState()));
      if (result?.outcome === 'invalid')
        setShowsError(Object.fromEntries(fields.map(({ key }) => [key, true])));
      return result;
    },
  };
}
