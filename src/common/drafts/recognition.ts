import { createStore } from 'zustand/vanilla';
import type { Observable } from '../utils/observable';
import type { Cancel, Platform } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { StorageError } from '../storage/format';
import { KINDS } from '../model/kinds';
import type { Capture, Draft } from '../model/capture';
import {
  dropSpentOriginal,
  holdsUpSending,
  isUnchecked,
  mapPages,
  MOST_FAILED_READINGS,
  type Page,
} from '../model/page';
import { checkPage, storeWords } from './checkPage';
import { findSavedPapers, type Texts } from './findPapers';
import { createPageReader, type SendingPause } from './pageReader';
import type { Pages } from './pages';
import type { ReadFailure } from './readPdf';
import { suggestFields, wantsSuggestions } from './suggestFields';

export interface Recognition {
  /** The ids of the captures that are being read. */
  running: Observable<readonly string[]>;
  /** Fetches the engine whenever a user of paper kinds has a link that allows it. */
  start(): Cancel;
  /**
   * Finishes a paper document's new pages, checks them for a card number and stores their words. On a
   * draft it also fills in suggestions. A page that cannot be read stays unchecked. It never rejects.
   */
  run(id: string): Promise<void>;
  /** The same from the shutter on, without suggestions. A later `run` uses its text. */
  findText(id: string): Promise<void>;
  /** Starts the engine while the user aims at paper. */
  warmUp(): Promise<void>;
}

type Task = 'findText' | 'suggest';
/** By page id, what was read of a finished page on its whole photo. */
type PhotoTexts = Map<string, RecognizedPage>;

function pagesToRead(capture: Capture | undefined): Page[] {
  if (capture?.state === 'queued') return capture.pages.filter(holdsUpSending);
  if (capture?.state !== 'draft') return [];
  return wantsSuggestions(capture) ? capture.pages : capture.pages.filter(isUnchecked);
}

const isCacheable = (capture: Capture | undefined): capture is Draft =>
  capture?.state === 'draft' && KINDS[capture.kind].reads !== null;

export function createRecognition(
  platform: Platform,
  captures: CaptureStore,
  session: Session,
  sending: SendingPause,
  pages: Pick<Pages, 'finish'>,
): Recognition {
  const reader = createPageReader(platform, sending);
  const running = createStore<readonly string[]>(() => []);
  const runs = new Map<string, { task: Task; ended: Promise<void> }>();
  /** Drafts with a page that could not be read. They are read again once the engine is there. */
  const postponed = new Map<string, Task>();
  /** The text of one draft or stack, so that a new page or a split does not cost reading it all. */
  let cache: { ids: string[]; texts: Texts } | undefined;
  let stopped = false;
  const context = { platform, captures, session, isStopped: () => stopped };

  /** A failed reading counts only if the document could otherwise have been sent. */
  async function countFailures(id: string, failures: Map<string, number>): Promise<void> {
    if (captures.get(id)?.state !== 'queued' || sending.state.getState().pause) return;
    if (!(await sending.isServerReachable()) || stopped) return;
    const count = (page: Page): Page => {
      if (page.cardCheck?.result !== 'pending') return page;
      const failedReadings = page.cardCheck.failedReadings + (failures.get(page.id) ?? 0);
      return { ...page, cardCheck: { result: 'pending', failedReadings } };
    };
    await captures.update(id, (capture) => {
      const after = mapPages(capture, count);
      // Paper that goes unread goes uncut.
      return after.state === 'draft' ? after : mapPages(after, dropSpentOriginal);
    });
  }

  /** Undefined if the pages that took an unfinished one's place are to be read for themselves. */
  async function finishAndCheck(
    id: string,
    read: Page,
    sheets: RecognizedPage[],
    photoTexts: PhotoTexts,
  ): Promise<RecognizedPage[] | undefined> {
    if (!read.unfinished)
      return checkPage(context, id, read, sheets, photoTexts.get(read.id)).then(() => sheets);
    const finished = await pages.finish(id, read, sheets[0]!);
    finished.forEach(({ page, text }) => photoTexts.set(page.id, text));
    const [first] = finished;
    if (!first || first.isRough || stopped) return undefined;
    return checkPage(context, id, first.page, [first.text]).then(() => [first.text]);
  }

  /** A reading that cannot be checked counts as failed, or its document would wait for good. */
  async function readAndCheck(
    id: string,
    page: Page,
    options: { userWaits: boolean; photoTexts: PhotoTexts },
  ): Promise<RecognizedPage[] | ReadFailure | undefined> {
    const reading = await reader.read(page, {
      userWaits: options.userWaits,
      async takeLayers(sheets) {
        await suggestFields(context, id, new Map([[page.id, sheets]]));
        // The PDF goes with these if its pictures cannot be read.
        await storeWords(context, id, page, sheets);
      },
    });
    if (stopped) return undefined;
    if (typeof reading === 'string') return reading;
    return finishAndCheck(id, page, [reading].flat(), options.photoTexts).catch(
      (error: unknown) => {
        if (error instanceof StorageError) throw error;
        platform.log.error('page not checked', error, { pageId: page.id });
        return 'pageFailed';
      },
    );
  }

  async function readAll(id: string, task: Task): Promise<void> {
    const texts: Texts = new Map(cache?.ids.includes(id) ? cache.texts : []);
    const photoTexts: PhotoTexts = new Map();
    const failures = new Map<string, number>();
    const tried = new Set<string>();
    const untried = (): Page[] =>
      stopped ? [] : pagesToRead(captures.get(id)).filter((page) => !tried.has(page.id));

    for (let [page] = untried(); page; [page] = untried()) {
      const userWaits = captures.get(id)?.state === 'draft';
      // A cached text is that of a page that has been checked.
      const reading =
        texts.get(page.id) ?? (await readAndCheck(id, page, { userWaits, photoTexts }));
      if (stopped) return;
      if (typeof reading === 'string') {
        const unreadPages = reading === 'notNow' || reading === 'engineFailed' ? untried() : [page];
        for (const unread of unreadPages) {
          tried.add(unread.id);
          if (reading === 'notNow') continue;
          failures.set(unread.id, reading === 'pageMissing' ? MOST_FAILED_READINGS : 1);
        }
        if (userWaits) postponed.set(id, task);
      } else if (reading) {
        tried.add(page.id);
        texts.set(page.id, reading);
      }
      if (task === 'suggest' && untried().length === 0) await suggestFields(context, id, texts);
    }
    if (isCacheable(captures.get(id))) cacheTexts([id], texts);
    if (failures.size > 0) await countFailures(id, failures);
    if (!stopped) await findSavedPapers(platform, captures, id);
  }

  /** Caches the drafts' text, and drops that of removed pages and of a draft that is saved or gone. */
  function cacheTexts(draftIds: string[], texts: Texts): void {
    const ids = Array.from(new Set(draftIds.flatMap((id) => captures.get(id)?.stack ?? id)));
    const drafts = ids.map(captures.get).filter(isCacheable);
    // Text with a card number is held only until its suggestions are made.
    const isKept = (page: Page): boolean =>
      page.cardCheck?.result === 'clear' || (!isUnchecked(page) && !!page.awaitsSuggestions);
    const keptIds = drafts.flatMap((draft) => draft.pages.filter(isKept)).map((page) => page.id);
    const kept = new Map(Array.from(texts).filter(([it]) => keptIds.includes(it)));
    cache = drafts.length > 0 ? { ids, texts: kept } : undefined;
  }

  async function perform(id: string, asked: Task): Promise<void> {
    // The Capture screen stays open under the form, and must not cancel its postponed suggestions.
    const task = postponed.get(id) === 'suggest' ? 'suggest' : asked;
    while (task === 'suggest' && runs.get(id)?.task === 'findText') await runs.get(id)?.ended;
    if (!runs.has(id) && pagesToRead(captures.get(id)).length > 0) {
      postponed.delete(id);
      const ended = readAll(id, task)
        .catch((error: unknown) => platform.log.error('recognition', error, { captureId: id }))
        .finally(() => {
          runs.delete(id);
          running.setState(Array.from(runs.keys()), true);
        });
      runs.set(id, { task, ended });
      running.setState(Array.from(runs.keys()), true);
    }
    await runs.get(id)?.ended;
  }

  async function prepare(): Promise<void> {
    const kinds = session.state.getState().account?.enabledKinds ?? [];
    const isNeeded = postponed.size > 0 || kinds.some((kind) => KINDS[kind].paper);
    if (sending.state.getState().pause || !isNeeded || (await reader.prepare())) return;
    for (const [id, task] of Array.from(postponed)) void perform(id, task);
  }

  return {
    running,
    run: (id) => perform(id, 'suggest'),
    warmUp: reader.warmUp,
    findText: (id) => perform(id, 'findText'),
    start() {
      const watchers = [
        sending.state.subscribe(({ pause }, before) => {
          if (pause === 'wifiOnly' || pause === 'offline') reader.cancelDownload();
          else if (before.pause) void prepare();
        }),
        session.state.subscribe(({ account }, before) => {
          if (account !== before.account) void prepare();
        }),
        captures.state.subscribe(() => cache && cacheTexts(cache.ids, cache.texts)),
      ];
      void prepare();
      return () => {
        stopped = true;
        watchers.forEach((unwatch) => unwatch());
        reader.cancelDownload();
      };
    },
  };
}
