import type { Platform } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import { belongsTo, type Capture } from '../model/capture';
import { findDocType } from '../model/docTypes';
import { KINDS } from '../model/kinds';
import { continuedPages, mapPages, type Page } from '../model/page';
import type { Lists } from '../model/validation';
import type { PaperPage } from '../reading/types';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { toDay } from '../utils/days';
import { learnedNames } from './learning';
import { loadReaders } from './loadReaders';
import { runWithPauses } from './runWithPauses';
import { withSuggestions } from './suggestions';

/** By page id. A photo is one sheet, and a PDF has one for each of its pages. */
export type Texts = Map<string, RecognizedPage[]>;

export interface ReadingContext {
  platform: Platform;
  captures: CaptureStore;
  session: Session;
  isStopped(): boolean;
}

export function wantsSuggestions({ kind, state, pages }: Capture): boolean {
  return (
    KINDS[kind].reads !== null && state === 'draft' && pages.some((it) => it.awaitsSuggestions)
  );
}

function paperPages(pages: readonly Page[], texts: Texts): PaperPage[] {
  const continued = continuedPages(pages);
  return pages.flatMap((page, at) =>
    (texts.get(page.id) ?? []).map((sheet) => ({
      ...sheet,
      continues: continued.includes(at + 1),
    })),
  );
}

/** Fills in a draft from its pages' text. It reads outside the write, so keystrokes are stored meanwhile. */
export async function suggestFields(
  context: ReadingContext,
  id: string,
  texts: Texts,
): Promise<void> {
  const { platform, captures, session, isStopped } = context;
  const owner = captures.get(id);
  if (!owner || !wantsSuggestions(owner) || texts.size === 0) return;
  const [{ readPaperWithPauses }, lists, learned] = await Promise.all([
    loadReaders(),
    session.lists().catch((): Lists => ({})),
    learnedNames(platform, owner),
  ]);
  const { kind, pages } = captures.get(id) ?? owner;
  const read = paperPages(pages, texts);
  const { account } = session.state.getState();
  // After Switch user the form and lists are another's, so the draft waits for its owner.
  if (isStopped() || read.length === 0 || !belongsTo(owner, account)) return;
  const today = toDay(platform.clock.now());
  const fields = findDocType(account, kind)?.fields ?? [];
  const list = fields.find(({ key }) => key === KINDS[kind].business)?.list;
  const vendors = list === undefined ? undefined : lists[list];
  const hints = { locale: platform.device.locale(), today, vendors };
  const reading = await runWithPauses(platform.clock, readPaperWithPauses(kind, read, hints));
  if (isStopped()) return;
  const lacksPage = (draft: Capture): boolean =>
    pages.some((page) => !draft.pages.some((other) => other.id === page.id));
  const stored = await captures.update(id, (draft) => {
    if (draft.state !== 'draft' || !wantsSuggestions(draft) || lacksPage(draft)) return undefined;
    const taken = mapPages(draft, (page) =>
      texts.has(page.id) ? { ...page, awaitsSuggestions: undefined } : page,
    );
    const form = { fields, lists, learned, today };
    return withSuggestions(taken, reading, form);
  });
  const latest = captures.get(id);
  if (!stored && latest && lacksPage(latest)) await suggestFields(context, id, texts);
}
