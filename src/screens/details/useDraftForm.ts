import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { FieldDef, FieldValues } from '../../common/capture/docTypes';
import type { SaveResult } from '../../common/capture/drafts';
import type { Capture } from '../../common/capture/model';
import { validate } from '../../common/capture/validation';
import { strings } from '../../common/strings';
import type { Question } from '../../components/Dialog';
import { useServices, type Guard } from '../shared/services';

const words = strings.details;

interface Options {
  id: string;
  fields: readonly FieldDef[];
  today: string;
  guard: Guard;
  ask(question: Question): void;
}

export interface DraftForm {
  /** Absent until the first page is stored. */
  stored: Capture | undefined;
  values: FieldValues;
  suggestedKeys: string[];
  /** A field's error shows once the user has left it or tried to save, and not while they type. */
  errorOf(key: string): string | undefined;
  change(field: FieldDef, text: string): void;
  leave(field: FieldDef): void;
  askAboutCard(field: FieldDef, onCleared?: () => void): void;
  save(): Promise<SaveResult | undefined>;
}

/** What the user typed lies over the stored draft, so a late suggestion cannot replace it. */
export function useDraftForm({ id, fields, today, guard, ask }: Options): DraftForm {
  const { captures, drafts } = useServices();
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

  const change = useCallback(
    (field: FieldDef, text: string) => {
      typing.setState({ [field.key]: text });
      setJudged((before) => ({ ...before, [field.key]: false }));
      void guard(drafts.typeField(id, field, text));
    },
    [drafts, guard, id, typing],
  );

  const askAboutCard = useCallback(
    (field: FieldDef, onCleared?: () => void) => {
      const text = typing.getState()[field.key] ?? '';
      const vouch = (): void =>
        void guard(drafts.settleField(id, field, text, { notACard: true }).then(onCleared));
      ask({
        title: words.cardInFieldTitle,
        body: words.cardInFieldBody(field.label),
        actions: [{ label: words.notACard, onPress: vouch }],
        cancelLabel: words.changeIt,
      });
    },
    [ask, drafts, guard, id, typing],
  );

  const leave = useCallback(
    (field: FieldDef) => {
      const text = typing.getState()[field.key];
      if (text === undefined) return;
      setJudged((before) => ({ ...before, [field.key]: true }));
      void guard(drafts.settleField(id, field, text)).then((settled) => {
        if (settled === undefined || typing.getState()[field.key] !== text) return;
        if (settled === null) askAboutCard(field);
        else typing.setState({ [field.key]: settled });
      });
    },
    [askAboutCard, drafts, guard, id, typing],
  );

  // Back can end the screen with no blur, and a long number is stored only once it is checked.
  const leaveAll = useEffectEvent(() => fields.forEach(leave));
  useEffect(() => () => leaveAll(), []);

  return {
    stored,
    values,
    suggestedKeys: stored?.suggestedKeys.filter((key) => !(key in typed)) ?? [],
    errorOf: (key) => (judged[key] ? errors[key] : undefined),
    change,
    leave,
    askAboutCard,
    async save() {
      const result = await guard(drafts.save(id, typing.getState()));
      if (result?.outcome === 'invalid')
        setJudged(Object.fromEntries(fields.map(({ key }) => [key, true])));
      return result;
    },
  };
}
