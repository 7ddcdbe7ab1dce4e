import type { Clock } from '../interfaces/platform';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { takeLastFour } from '../model/cardNumbers';
import { toDay } from '../utils/days';
import { findDocType, type FieldDef, type FieldValues } from '../model/docTypes';
import { belongsTo, type Capture, type Draft, type Page } from '../model/capture';
import { findChangedKeys } from '../model/content';
import { REFUND_KEY } from '../model/earlierReading';
import { findLabelledEntries } from '../model/listValues';
import { changesNothing, holdsOnlyPart, lacksPages } from '../model/correction';
import { dropSpentOriginal, mapPages, pageToAskAbout, pageWithCardNumber } from '../model/page';
import {
  findLetterheadToTeach,
  hasDifferences,
  isNewPaperUnread,
  keepOwnValues,
  settleDifferences,
  takeNewReading,
} from './differences';
import { learnFrom, type LearningStorage } from './learning';
import type { Pages } from './pages';
import { updateDraft, type DraftChange } from './updateDraft';
import { carryJob, countSeparatePapers, listRestOfStack } from '../model/stack';
import { queue } from '../model/transitions';
import { cardsToAskAbout, storableText } from '../model/typedText';
import type { FieldError } from '../model/fieldError';
import { validate, type Lists } from '../model/validation';

export type SaveResult =
  /** Also the answer to a second tap on Save. */
  | { outcome: 'saved' }
  | { outcome: 'invalid'; errors: Record<string, FieldError> }
  /** Ask the user. Save again with it masked, or after `settleField` with `notACard`. */
  | { outcome: 'cardInField'; field: FieldDef }
  /** The user retakes or removes the page, or says through `acceptPage` that it shows no card. */
  | { outcome: 'cardOnPage'; pageIndex: number }
  /** The user retakes the page, or keeps it anyway. */
  | { outcome: 'unreadablePage'; pageIndex: number }
  /** The pages changed after the fields were settled. `takeNewReading` or `keepOwnValues` answers. */
  | { outcome: 'readsDifferently' | 'newPaperUnread' }
  /** `Stacks.split` or `Stacks.keepAsOne` answers. */
  | { outcome: 'separatePapers' }
  | { outcome: 'noPages' }
  /** A correction that says what the office has. It goes away once its form is left. */
  | { outcome: 'unchanged' }
  /** The server no longer offers this kind to this user. The draft is kept. */
  | { outcome: 'kindUnavailable' };

/** A draft's fields, and Save. Each call rejects with a `StorageError` if its write fails. */
export interface Drafts {
  /** Autosaves a keystroke. Digits at the caret that may become a card number are held back. */
  typeField(id: string, field: FieldDef, text: string, caret?: number): Promise<void>;
  /** Stores a field that the user has left. Only a card number is held back, until it is denied. */
  settleField(
    id: string,
    field: FieldDef,
    text: string,
    answer?: { notACard: boolean },
  ): Promise<void>;
  setRefund(id: string, refund: boolean): Promise<void>;
  confirmSuggestions(id: string): Promise<void>;
  takeNewReading(id: string): Promise<void>;
  keepOwnValues(id: string): Promise<void>;
  acceptPage(id: string, pageId: string): Promise<void>;
  /** `typed` holds only the fields that the user changed on screen; the rest come from the draft. */
  save(id: string, typed: FieldValues): Promise<SaveResult>;
}

function markTouched(draft: Draft, keys: string[], values: FieldValues = {}): Draft {
  const fieldValues = { ...draft.fieldValues, ...values };
  return {
    ...settleDifferences(draft, findChangedKeys(draft.fieldValues, fieldValues)),
    fieldValues,
    suggestedKeys: draft.suggestedKeys.filter((key) => !keys.includes(key)),
    touchedKeys: Array.from(new Set([...draft.touchedKeys, ...keys])),
  };
}

/** A card number in a last-4 field needs no question: the field asks for its last four. */
function cutToLast4(field: FieldDef, text: string): string {
  return field.type === 'last4' ? takeLastFour(text) : text;
}

function withTyped(draft: Draft, field: FieldDef, text: string, caret?: number): Draft {
  const { key } = field;
  const storable = storableText(cutToLast4(field, text), draft.fieldValues[key], caret);
  return markTouched(draft, [key], { [key]: storable });
}

function vouchFor(page: Page): Page {
  return { ...page, cardCheck: { result: 'vouched', boxes: page.cardCheck?.boxes ?? [] } };
}

export function createDrafts(
  clock: Clock,
  captures: CaptureStore,
  session: Session,
  pages: Pages,
  storage: LearningStorage,
): Drafts {
  const edit = (id: string, change: DraftChange): Promise<void> =>
    updateDraft(captures, id, change);

  /** So that the Outbox names a draft's job or vendor. It is a write of its own, since lists load slowly. */
  async function nameListValue(id: string, field: FieldDef): Promise<void> {
    const lists = await session.lists().catch(() => ({}));
    await edit(id, (draft) => {
      const found = findLabelledEntries([field], draft.fieldValues, lists);
      const isNew = found && found[field.key]?.value !== draft.listEntries?.[field.key]?.value;
      return isNew ? { ...draft, listEntries: { ...draft.listEntries, ...found } } : undefined;
    });
  }

  function trySave(stored: Draft, typed: FieldValues, lists: Lists): [SaveResult, Capture?] {
    const { account } = session.state.getState();
    const docType = findDocType(account, stored.kind);
    if (!account || !docType || !belongsTo(stored, account))
      return [{ outcome: 'kindUnavailable' }];

    let draft = stored;
    for (const field of docType.fields) {
      const text = typed[field.key];
      if (text === undefined) continue;
      const cards = cardsToAskAbout(cutToLast4(field, text), stored.fieldValues[field.key]);
      if (cards.length > 0) return [{ outcome: 'cardInField', field }];
      draft = withTyped(draft, field, text);
    }

    if (lacksPages(draft)) return [{ outcome: 'noPages' }, draft];
    if (changesNothing(draft)) return [{ outcome: 'unchanged' }, draft];
    if (countSeparatePapers(draft) > 0) return [{ outcome: 'separatePapers' }, draft];
    const pageIndex = pageWithCardNumber(draft);
    if (pageIndex >= 0) return [{ outcome: 'cardOnPage', pageIndex }, draft];
    const unreadable = pageToAskAbout(draft.pages);
    if (unreadable >= 0) return [{ outcome: 'unreadablePage', pageIndex: unreadable }, draft];
    if (hasDifferences(draft)) return [{ outcome: 'readsDifferently' }, draft];
    if (isNewPaperUnread(draft)) return [{ outcome: 'newPaperUnread' }, draft];
    const { values, errors } = validate(
      docType.fields,
      draft.fieldValues,
      toDay(clock.now()),
      lists,
    );
    if (Object.keys(errors).length > 0) return [{ outcome: 'invalid', errors }, draft];
    const checked = { ...draft, fieldValues: values };
    if (changesNothing(checked)) return [{ outcome: 'unchanged' }, checked];

    const { serverTypeId, routeQueueId } = docType;
    const routing = { serverTypeId, routeQueueId, setupVersion: account.setupVersion };
    const finished = {
      ...mapPages(draft, dropSpentOriginal),
      keptPages: holdsOnlyPart(draft) ? draft.keptPages : undefined,
      letterhead: findLetterheadToTeach(draft),
      fingerprint: draft.pages[0]?.fingerprint,
      listEntries: findLabelledEntries(docType.fields, values, lists),
    };
    return [{ outcome: 'saved' }, queue(finished, values, routing)];
  }

  return {
    typeField: (id, field, text, caret = text.length) =>
      edit(id, (draft) => withTyped(draft, field, text, caret)),

    async settleField(id, field, text, answer) {
      await edit(id, (draft) => {
        const { key } = field;
        if (text === (draft.fieldValues[key] ?? '')) return undefined;
        return answer?.notACard
          ? markTouched(draft, [key], { [key]: text })
          : withTyped(draft, field, text);
      });
      if (field.list !== undefined) await nameListValue(id, field);
    },

    setRefund: (id, refund) =>
      edit(id, (draft) => ({
        ...settleDifferences(draft, [REFUND_KEY]),
        refund,
        refundSuggested: undefined,
      })),
    confirmSuggestions: (id) =>
      edit(id, (draft) => ({
        ...markTouched(draft, draft.suggestedKeys),
        refundSuggested: undefined,
      })),
    takeNewReading: (id) => edit(id, takeNewReading),
    keepOwnValues: (id) => edit(id, keepOwnValues),
    acceptPage: (id, pageId) =>
      edit(id, (draft) => mapPages(draft, (page) => (page.id === pageId ? vouchFor(page) : page))),

    async save(id, typed) {
      await pages.settled(id);
      // Lists that cannot be loaded must not keep a document from the office.
      const lists = await session.lists().catch(() => ({}));
      let result: SaveResult = { outcome: captures.get(id) ? 'saved' : 'noPages' };
      const [stored] = await captures.write((all) => {
        const draft = all.get(id);
        if (draft?.state !== 'draft') return [];
        const [outcome, changed] = trySave(draft, typed, lists);
        result = outcome;
        if (!changed || changed.state === 'draft') return [changed];
        return [changed, ...listRestOfStack(all, draft).map((next) => carryJob(changed, next))];
      });
      if (stored && stored.state !== 'draft') await learnFrom(storage, stored);
      return result;
    },
  };
}
