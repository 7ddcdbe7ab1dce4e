import type { Clock } from '../platform/types';
import type { Session } from '../session/session';
import type { CaptureStore, Change } from '../storage/captureStore';
import { withoutLongDigitRuns } from './cardNumbers';
import { dayOf } from './days';
import { docTypeOf, type FieldDef, type FieldValues } from './docTypes';
import { belongsTo, pageWithCardNumber, withPage, type Capture } from './model';
import type { Pages } from './pages';
import { queue } from './transitions';
import { withoutCardNumbers } from './typedText';
import { validate } from './validation';

export type SaveResult =
  /** Also the answer to a second tap on Save. */
  | { outcome: 'saved' }
  | { outcome: 'invalid'; errors: Record<string, string> }
  /** Ask the user. If it is no card number, call `settleField` with `notACard`, and save again. */
  | { outcome: 'cardInField'; field: FieldDef }
  /** The user retakes or removes the page, or says through `acceptPage` that it shows no card. */
  | { outcome: 'cardOnPage'; pageIndex: number }
  | { outcome: 'noPages' }
  /** The server no longer offers this kind to this user. The draft is kept. */
  | { outcome: 'kindUnavailable' };

/** A draft's fields, and Save. Each call rejects with a `StorageError` if its write fails. */
export interface Drafts {
  /** Autosaves a keystroke. Digits that may become a card number wait for `settleField`. */
  typeField(id: string, field: FieldDef, text: string): Promise<void>;
  /**
   * Checks and stores a field when the user leaves it. Resolves with the text to show, in which a
   * card number is masked, or with null, storing nothing, if the user must be asked.
   */
  settleField(
    id: string,
    field: FieldDef,
    text: string,
    answer?: { notACard: boolean },
  ): Promise<string | null>;
  confirmSuggestions(id: string): Promise<void>;
  acceptPage(id: string, pageId: string): Promise<void>;
  /** `typed` holds only the fields that the user changed on screen; the rest come from the draft. */
  save(id: string, typed: FieldValues): Promise<SaveResult>;
}

function touch(draft: Capture, keys: string[], values: FieldValues = {}): Capture {
  return {
    ...draft,
    fieldValues: { ...draft.fieldValues, ...values },
    suggestedKeys: draft.suggestedKeys.filter((key) => !keys.includes(key)),
    touchedKeys: Array.from(new Set([...draft.touchedKeys, ...keys])),
  };
}

/** Text that is already stored was checked, or vouched for, when it was stored. */
function storable(draft: Capture, field: FieldDef, text: string): string | null {
  return text === draft.fieldValues[field.key] ? text : withoutCardNumbers(field, text);
}

export function createDrafts(
  clock: Clock,
  captures: CaptureStore,
  session: Session,
  pages: Pages,
): Drafts {
  async function edit(id: string, change: Change): Promise<void> {
    await captures.update(id, (draft) => (draft.state === 'draft' ? change(draft) : undefined));
  }

  function trySave(stored: Capture, typed: FieldValues): [SaveResult, Capture?] {
    const { account } = session.state.getState();
    const docType = docTypeOf(account, stored.kind);
    if (!account || !docType || !belongsTo(stored, account))
      return [{ outcome: 'kindUnavailable' }];

    let draft = stored;
    for (const field of docType.fields) {
      const entered = typed[field.key];
      if (entered === undefined) continue;
      const text = storable(stored, field, entered);
      if (text === null) return [{ outcome: 'cardInField', field }];
      draft = touch(draft, [field.key], { [field.key]: text });
    }

    if (draft.pages.length === 0) return [{ outcome: 'noPages' }, draft];
    const pageIndex = pageWithCardNumber(draft);
    if (pageIndex >= 0) return [{ outcome: 'cardOnPage', pageIndex }, draft];
    const { values, errors } = validate(docType.fields, draft.fieldValues, dayOf(clock.now()));
    if (Object.keys(errors).length > 0) return [{ outcome: 'invalid', errors }, draft];

    const { serverTypeId, routeQueueId } = docType;
    const routing = { serverTypeId, routeQueueId, setupVersion: account.setupVersion };
    return [{ outcome: 'saved' }, queue(draft, values, routing)];
  }

  return {
    typeField: (id, { key }, text) =>
      edit(id, (draft) => {
        const isNew = text !== draft.fieldValues[key];
        return touch(draft, [key], isNew ? { [key]: withoutLongDigitRuns(text) } : {});
      }),

    async settleField(id, field, entered, answer) {
      let text: string | null = entered;
      await edit(id, (draft) => {
        text = answer?.notACard ? entered : storable(draft, field, entered);
        if (text === null || text === (draft.fieldValues[field.key] ?? '')) return undefined;
        return touch(draft, [field.key], { [field.key]: text });
      });
      return text;
    },

    confirmSuggestions: (id) => edit(id, (draft) => touch(draft, draft.suggestedKeys)),
    acceptPage: (id, pageId) =>
      edit(id, (draft) => withPage(draft, pageId, { cardCheck: undefined })),

    async save(id, typed) {
      await pages.settled();
      let result: SaveResult = { outcome: captures.get(id) ? 'saved' : 'noPages' };
      await edit(id, (draft) => {
        const [outcome, changed] = trySave(draft, typed);
        result = outcome;
        return changed;
      });
      return result;
    },
  };
}
