import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { maskCardNumbers } from '../../common/model/cardNumbers';
import type { FieldDef, FieldValues } from '../../common/model/docTypes';
import type { SaveResult } from '../../common/drafts/drafts';
import type { Capture } from '../../common/model/capture';
import type { DraftRef } from '../../common/drafts/pages';
import { cardsToAskAbout, caretAfter } from '../../common/model/typedText';
import { validate } from '../../common/model/validation';
import { strings } from '../../common/strings';
import { NUMBER_NOT_KEPT } from '../../common/strings/fields';
import { useServices, type Guard } from '../shared/services';
import type { Choices } from './useChoices';

interface Options {
  draft: DraftRef;
  choices: readonly Choices[];
  today: string;
  guard: Guard;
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
  save(): Promise<SaveResult | undefined>;
}

/** What the user typed lies over the stored draft, so a late suggestion cannot replace it. */
export function useDraftForm({ draft, choices, today, guard }: Options): DraftForm {
  const { captures, drafts, pages, platform } = useServices();
  const { id } = draft;
  const fields = choices.map(({ def }) => def);
  const stored = useStore(captures.state, ({ all }) => all.get(id));
  // A store, so that the callbacks can read the latest text and still stay the same.
  const [typing] = useState(() => createStore<FieldValues>(() => ({})));
  const typed = useStore(typing);
  const [judged, setJudged] = useState<Record<string, boolean>>({});

  const values = useMemo(
    () => ({ ...stored?.fieldValues, ...typed }),
    [stored?.fieldValues, typed],
  );
  const { errors } = validate(fields, values, today);

  const textOf = useCallback(
    (key: string) => typing.getState()[key] ?? captures.get(id)?.fieldValues[key] ?? '',
    [captures, id, typing],
  );

  const change = useCallback(
    (field: FieldDef, text: string) => {
      const caret = caretAfter(textOf(field.key), text);
      typing.setState({ [field.key]: text });
      setJudged((before) => ({ ...before, [field.key]: false }));
      if (!captures.get(id)) void guard(pages.startEmptyDraft(draft));
      void guard(drafts.typeField(id, field, text, caret));
    },
    [captures, draft, drafts, guard, id, pages, textOf, typing],
  );

  /** Text that can mean only one entry of the field's list becomes that entry's value. */
  const takeListValue = useCallback(
    ({ key }: FieldDef) => {
      const isSuggestion = captures.get(id)?.suggestedKeys.includes(key);
      if (isSuggestion && !(key in typing.getState())) return;
      const entry = choices.find(({ def }) => def.key === key)?.list?.resolve(textOf(key));
      if (entry && entry.value !== textOf(key)) typing.setState({ [key]: entry.value });
    },
    [captures, choices, id, textOf, typing],
  );

  const settle = useCallback(
    (field: FieldDef) => {
      const text = typing.getState()[field.key];
      if (text !== undefined) void guard(drafts.settleField(id, field, text));
    },
    [drafts, guard, id, typing],
  );

  const leave = useCallback(
    (field: FieldDef) => {
      takeListValue(field);
      if (field.key in typing.getState()) setJudged((before) => ({ ...before, [field.key]: true }));
      settle(field);
    },
    [settle, takeListValue, typing],
  );

  // Back, or a switch to another app, comes with no blur, and a long number may still be held back.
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

  return {
    stored,
    values,
    suggestedKeys: stored?.suggestedKeys.filter((key) => !(key in typed)) ?? [],
    errorOf(key) {
      const cameBackCut = !(key in typed) && values[key]?.includes(NUMBER_NOT_KEPT);
      if (!judged[key] && !cameBackCut) return undefined;
      // Told in place, since a blur often comes with a picker, over which iOS shows no dialog.
      return cardsIn(key).length > 0 ? strings().details.cardWithheld : errors[key];
    },
    change,
    leave,
    vouchFor: (field) => drafts.settleField(id, field, textOf(field.key), { notACard: true }),
    maskCards: (field) => change(field, maskCardNumbers(textOf(field.key), cardsIn(field.key))),
    async save() {
      fields.forEach(takeListValue);
      const result = await guard(drafts.save(id, typing.getState()));
      if (result?.outcome === 'invalid')
        setJudged(Object.fromEntries(fields.map(({ key }) => [key, true])));
      return result;
    },
  };
}
