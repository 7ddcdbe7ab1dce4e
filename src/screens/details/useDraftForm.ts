import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { maskCardNumbers } from '../../common/model/cardNumbers';
import type { FieldDef, FieldValues } from '../../common/model/docTypes';
import type { SaveResult } from '../../common/drafts/drafts';
import type { Capture } from '../../common/model/capture';
import type { DraftRef } from '../../common/drafts/pages';
import { cardsToAskAbout, caretAfter, NUMBER_NOT_KEPT } from '../../common/model/typedText';
import { parseMoney, withoutMinus } from '../../common/model/money';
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
  values: FieldValues;
  suggestedKeys: string[];
  /** A field's error shows once the user has left it or tried to save, and not while they type. */
  errorOf(key: string): string | undefined;
  change(field: FieldDef, text: string): void;
  leave(field: FieldDef): void;
  /** The two answers about a card-like number: store it as typed, or keep its last four digits. */
  vouchFor(field: FieldDef): Promise<void>;
  maskCards(field: FieldDef): void;
  setRefund(refund: boolean): void;
  /** Set while an amount has a minus. It takes the minus away, and marks the draft as a refund. */
  acceptRefund?(): void;
  save(): Promise<SaveResult | undefined>;
}

/** The form's values. Typed text overrides the stored draft's, so a late suggestion cannot replace it. */
export function useDraftForm({ draft, formFields, today, alertIfFails }: Options): DraftForm {
  const { captures, drafts, pages, platform } = useServices();
  const { id } = draft;
  const fields = formFields.map(({ def }) => def);
  const stored = useStore(captures.state, ({ all }) => all.get(id));
  // Typed text is in a store, not in state, so that the memoized callbacks read its latest value.
  const [typedStore] = useState(() => createStore<FieldValues>(() => ({})));
  const typed = useStore(typedStore);
  const [showsError, setShowsError] = useState<Record<string, boolean>>({});

  const values = useMemo(
    () => ({ ...stored?.fieldValues, ...typed }),
    [stored?.fieldValues, typed],
  );
  const lists = Object.fromEntries(
    formFields.flatMap(({ def, entries }) => (def.list ? [[def.list, entries]] : [])),
  );
  const { errors } = validate(fields, values, today, lists);

  const textOf = useCallback(
    (key: string) => typedStore.getState()[key] ?? captures.get(id)?.fieldValues[key] ?? '',
    [captures, id, typedStore],
  );

  const change = useCallback(
    (field: FieldDef, text: string) => {
      const caret = caretAfter(textOf(field.key), text);
      typedStore.setState({ [field.key]: text });
      setShowsError((before) => ({ ...before, [field.key]: false }));
      // Even if the draft is stored now: deleting its last page may be about to remove it.
      void alertIfFails(pages.startEmptyDraft(draft));
      void alertIfFails(drafts.typeField(id, field, text, caret));
    },
    [draft, drafts, alertIfFails, id, pages, textOf, typedStore],
  );

  /** Text that can mean only one entry of the field's list becomes that entry's value. */
  const takeListValue = useCallback(
    ({ key }: FieldDef) => {
      const isSuggestion = captures.get(id)?.suggestedKeys.includes(key);
      if (isSuggestion && !(key in typedStore.getState())) return;
      const entry = formFields.find(({ def }) => def.key === key)?.list?.resolve(textOf(key));
      if (entry && entry.value !== textOf(key)) typedStore.setState({ [key]: entry.value });
    },
    [captures, formFields, id, textOf, typedStore],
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

  // Back and a switch to another app fire no blur. Every field is settled then, to store a long
  // number that autosave withheld as a possible card number.
  const settleAll = useEffectEvent(() => fields.forEach(settle));
  useEffect(() => {
    const unwatch = platform.lifecycle.watch((foreground) => foreground || settleAll());
    return () => {
      unwatch();
      settleAll();
    };
  }, [platform]);

  const cardsIn = (key: string): ReturnType<typeof cardsToAskAbout> =>
    cardsToAskAbout(textOf(key), captures.get(id)?.fieldValues[key]);

  function setRefund(refund: boolean): void {
    void alertIfFails(pages.startEmptyDraft(draft));
    void alertIfFails(drafts.setRefund(id, refund));
  }

  const negative = fields.filter(({ key, type }) => {
    const money = parseMoney(type === 'money' ? (values[key] ?? '') : '');
    return 'fault' in money && money.fault === 'negative';
  });
  function acceptRefund(): void {
    negative.forEach((field) => change(field, withoutMinus(textOf(field.key))));
    setRefund(true);
  }

  return {
    stored,
    values,
    suggestedKeys: stored?.suggestedKeys.filter((key) => !(key in typed)) ?? [],
    errorOf(key) {
      const lacksWithheldNumber = !(key in typed) && values[key]?.includes(NUMBER_NOT_KEPT);
      if (!showsError[key] && !lacksWithheldNumber) return undefined;
      // A card number is reported under its field and not in a dialog: a blur often opens a picker,
      // over which iOS shows no dialog.
      if (cardsIn(key).length > 0) return strings().details.cardWithheld;
      return errors[key] && fieldErrorText(errors[key]);
    },
    change,
    leave,
    vouchFor: (field) => drafts.settleField(id, field, textOf(field.key), { notACard: true }),
    maskCards: (field) => change(field, maskCardNumbers(textOf(field.key), cardsIn(field.key))),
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
