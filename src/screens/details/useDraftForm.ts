import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { FieldDef, FieldValues } from '../../common/capture/docTypes';
import type { SaveResult } from '../../common/capture/drafts';
import type { Capture } from '../../common/capture/model';
import { validate } from '../../common/capture/validation';
import { strings } from '../../common/strings';
import { useServices, type Guard } from '../shared/services';

const words = strings.details;

interface Options {
  id: string;
  fields: readonly FieldDef[];
  today: string;
  guard: Guard;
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
  /** Stores the field's text, which the user says is no card number. */
  vouchFor(field: FieldDef): Promise<unknown>;
  save(): Promise<SaveResult | undefined>;
}

/** What the user typed lies over the stored draft, so a late suggestion cannot replace it. */
export function useDraftForm({ id, fields, today, guard }: Options): DraftForm {
  const { captures, drafts } = useServices();
  const stored = useStore(captures.state, ({ all }) => all.get(id));
  // A store, so that the callbacks can read the latest text and still stay the same.
  const [typing] = useState(() => createStore<FieldValues>(() => ({})));
  const typed = useStore(typing);
  const [judged, setJudged] = useState<Record<string, boolean>>({});
  // Told in place, since a blur often comes with a picker, over which iOS shows no dialog.
  const [withheld, setWithheld] = useState<FieldValues>({});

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

  const leave = useCallback(
    (field: FieldDef) => {
      const text = typing.getState()[field.key];
      if (text === undefined) return;
      setJudged((before) => ({ ...before, [field.key]: true }));
      void guard(drafts.settleField(id, field, text)).then((settled) => {
        if (settled === undefined || typing.getState()[field.key] !== text) return;
        if (settled === null) setWithheld((before) => ({ ...before, [field.key]: text }));
        else typing.setState({ [field.key]: settled });
      });
    },
    [drafts, guard, id, typing],
  );

  // Back can end the screen with no blur, and a long number is stored only once it is checked.
  const leaveAll = useEffectEvent(() => fields.forEach(leave));
  useEffect(() => () => leaveAll(), []);

  return {
    stored,
    values,
    suggestedKeys: stored?.suggestedKeys.filter((key) => !(key in typed)) ?? [],
    errorOf(key) {
      if (!judged[key]) return undefined;
      const unstored = values[key] !== stored?.fieldValues[key];
      return unstored && values[key] === withheld[key] ? words.cardWithheld : errors[key];
    },
    change,
    leave,
    vouchFor: (field) =>
      drafts.settleField(id, field, typing.getState()[field.key] ?? '', { notACard: true }),
    async save() {
      const result = await guard(drafts.save(id, typing.getState()));
      if (result?.outcome === 'invalid')
        setJudged(Object.fromEntries(fields.map(({ key }) => [key, true])));
      return result;
    },
  };
}
