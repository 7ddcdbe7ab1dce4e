import type { Platform } from '../interfaces/platform';
import { belongsTo, type Capture } from '../model/capture';
import { findDocType } from '../model/docTypes';
import { KINDS } from '../model/kinds';
import { isUnchecked, mapPages } from '../model/page';
import { maySplit } from '../model/stack';
import type { Lists } from '../model/validation';
import type { PaperReading } from '../reading/types';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { toDay } from '../utils/days';
import { findPapers, listPhotoTexts, type Texts } from './findPapers';
import { computeFiguresChecksum } from './fingerprint';
import { learnedNames } from './learning';
import { listBusinesses } from './listBusinesses';
import { loadReaders } from './loadReaders';
import { runWithPauses } from './runWithPauses';
import { withSuggestions } from './suggestions';

/** A stack's values would be a mix of its papers'. */
const NOTHING_READ: PaperReading = { suggestions: {}, credit: false, marks: [] };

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
  const capture = captures.get(id) ?? owner;
  const { kind, pages } = capture;
  const read = listPhotoTexts(pages, texts).flat();
  const { account } = session.state.getState();
  // After Switch user the form and lists are another's, so the draft waits for its owner.
  if (isStopped() || read.length === 0 || !belongsTo(owner, account)) return;
  const today = toDay(platform.clock.now());
  const fields = findDocType(account, kind)?.fields ?? [];
  const vendors = listBusinesses(kind, account?.docTypes ?? [], lists);
  const hints = { locale: platform.device.locale(), today, vendors };
  const found = maySplit(capture)
    ? await findPapers(capture, texts, hints, (steps) => runWithPauses(platform.clock, steps))
    : [];
  const isStack = found.length > 1;
  // A page that is read later may yet show another paper.
  const papers = isStack || pages.every((page) => texts.has(page.id)) ? found : [];
  const reading = isStack
    ? NOTHING_READ
    : await runWithPauses(platform.clock, readPaperWithPauses(kind, read, hints));
  if (isStopped()) return;
  const lacksPage = (draft: Capture): boolean =>
    pages.some((page) => !draft.pages.some((other) => other.id === page.id));
  const stored = await captures.update(id, (draft) => {
    if (draft.state !== 'draft' || !wantsSuggestions(draft) || lacksPage(draft)) return undefined;
    // An unchecked page is a PDF whose picture is still being read, and may say more.
    const taken = mapPages(draft, (page) =>
      texts.has(page.id) && !isUnchecked(page) ? { ...page, awaitsSuggestions: undefined } : page,
    );
    const form = { fields, lists, learned, today };
    return {
      ...withSuggestions(taken, reading, form),
      papers: papers.length > 0 ? papers : undefined,
      figuresChecksum: computeFiguresChecksum(read[0]!),
    };
  });
  const latest = captures.get(id);
  if (!stored && latest && lacksPage(latest)) await suggestFields(context, id, texts);
}
