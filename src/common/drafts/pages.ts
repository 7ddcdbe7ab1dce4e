import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../utils/observable';
import type { PickedPdf } from '../interfaces/pdfs';
import type { Picture } from '../interfaces/pictures';
import type { Platform } from '../interfaces/platform';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { StorageError } from '../storage/format';
import type { SettingsStore } from '../storage/settingsStore';
import { MAX_PAGES } from '../model/limits';
import { listPageIds, type Capture, type DraftRef } from '../model/capture';
import { KINDS } from '../model/kinds';
import { holdsPdf } from '../model/page';
import { encodeOriginal } from './originals';
import { createPageEdits, type Crop, type PageEdits, type PlacedBar } from './pageEdits';
import { createPageFinisher, type PageFinisher } from './pageFinisher';
import { createPageScanner } from './pageScanner';
import { keepUnreadablePage, movePage, removePage } from './pageList';
import { pausingPixels } from './pausingPixels';
import { fetchUnlessTooLarge, storePdf, type PdfOutcome } from './pdfImport';
import {
  storePicture,
  type PageProblem,
  type PictureOutcome,
  type StoredPicture,
} from './pictureImport';
import { updateDraft } from './updateDraft';
import { newDraft } from '../model/transitions';

/** The higher goes first, so that no finished page waits behind the originals of earlier ones. */
const PRIORITY = { scan: 1, original: 0 };

export type { DraftRef, PageProblem };

/**
 * A draft's pages. Pictures and PDFs are stored one at a time, in the order given, and always released.
 * A picture is stored as a plain page first and scanned afterwards, so a kill or a failure loses nothing.
 * Paper stays that page until `finish` is given its text.
 * The calls that take pictures resolve with each thing that went wrong.
 */
export interface Pages {
  /** By draft id, the ids of the pages being added. An id stays briefly after its page is stored. */
  pending: Observable<Record<string, readonly string[]>>;
  /** The draft's pages, stored or pending. */
  count(id: string): number;
  pagesLeft(id: string): number;
  /** Holds the page's place before the shot, so that rapid taps keep order and the limit. */
  shoot(draft: DraftRef, take: () => Promise<Picture>): Promise<PageProblem[]>;
  add(draft: DraftRef, pictures: Picture[]): Promise<PageProblem[]>;
  retake(draft: DraftRef, pageId: string, take: () => Promise<Picture>): Promise<PageProblem[]>;
  /** Makes the file the draft's only page, in place of any earlier PDF. */
  importPdf(draft: DraftRef, file: PickedPdf): Promise<PdfOutcome>;
  /** A quarter turn clockwise. Like a retake, it puts a new page in the old one's place. */
  rotate(draft: DraftRef, pageId: string): Promise<PageProblem[]>;
  /** Makes paper's page anew from its original, as taken or within these corners. */
  crop(draft: DraftRef, pageId: string, crop: Crop): Promise<PageProblem[]>;
  /** Covers `bar`, or else the card numbers found, and removes every earlier copy of the page. */
  blackOut(draft: DraftRef, pageId: string, bar?: PlacedBar): Promise<PageProblem[]>;
  /** Scans the pages that a kill left unfinished. */
  resume(draft: DraftRef): Promise<void>;
  finish: PageFinisher['finish'];
  /** Stores a draft for a form that is filled in while it has no page, unless one is stored. */
  startEmptyDraft(draft: DraftRef): Promise<void>;
  /** These three reject with a `StorageError`. A draft with nothing left in it goes away. */
  remove(id: string, pageId: string): Promise<void>;
  move(id: string, pageId: string, toIndex: number): Promise<void>;
  keepAnyway(id: string, pageId: string): Promise<void>;
  /** For a draft that is being deleted, so that a pending page does not store it again. */
  abandon(id: string): void;
  /**
   * Resolves once every picture and PDF given so far is refused, or stored and scanned. With a
   * draft's id it waits for no other draft's PDF.
   */
  settled(id?: string): Promise<void>;
}

/** The picture, or why there is none. */
type Source = Promise<Picture | PageProblem>;

function storageProblem(error: unknown): PageProblem[] {
  if (error instanceof StorageError) return [{ code: 'writeFailed' }];
  throw error;
}

export function createPages(
  platform: Platform,
  captures: CaptureStore,
  session: Session,
  settings: SettingsStore,
): Pages {
  const pending = createStore<Record<string, readonly string[]>>(() => ({}));
  const abandonedIds = new Set<string>();
  /** By draft id, the end of its PDF imports. */
  const pdfImports = new Map<string, Promise<unknown>>();
  const storeQueue = new Mutex();
  const finishQueue = new Mutex();
  const inTurn = <T>(step: keyof typeof PRIORITY, work: () => Promise<T> | T): Promise<T> =>
    finishQueue.runExclusive(work, PRIORITY[step]);
  const scanner = createPageScanner(platform, captures, settings);
  // A scan pauses for each new picture, whose thumbnail the user is waiting for.
  const pixels = pausingPixels(platform.pixels, () => storeQueue.waitForUnlock());
  const pausingScanner = createPageScanner({ ...platform, pixels }, captures, settings);
  const finisher = createPageFinisher(platform, captures, pausingScanner, (id) => pagesLeft(id));
  const edits = createPageEdits(platform, captures, scanner);

  function changePending(id: string, change: (pageIds: readonly string[]) => string[]): void {
    const { [id]: before = [], ...others } = pending.getState();
    const after = change(before);
    pending.setState(after.length > 0 ? { ...others, [id]: after } : others, true);
  }

  function count(id: string): number {
    return listPageIds(captures.get(id)?.pages, pending.getState()[id]).length;
  }

  const pagesLeft = (id: string): number => MAX_PAGES - count(id);

  function startDraft(
    { id, kind }: DraftRef,
    { account } = session.state.getState(),
  ): Capture | undefined {
    if (!account || abandonedIds.has(id)) return undefined;
    return newDraft({ id, clientRequestId: platform.newId() }, kind, account, platform.clock.now());
  }

  /** A page that adds to the draft is pending until `work` has ended. */
  function holdPlace<T>(
    id: string,
    isAdded: boolean,
    work: (pageId: string) => Promise<T>,
  ): Promise<T> {
    const pageId = platform.newId();
    if (isAdded) changePending(id, (ids) => [...ids, pageId]);
    return work(pageId).finally(() =>
      changePending(id, (ids) => ids.filter((it) => it !== pageId)),
    );
  }

  function importPdf(draft: DraftRef, picked: PickedPdf): Promise<PdfOutcome> {
    const { id } = draft;
    // Someone else may have signed in by the time that the file is there.
    const importer = session.state.getState();
    const storing = holdPlace(id, !holdsPdf(captures.get(id)?.pages), async (pageId) => {
      // Before its turn, since a file in the cloud may take minutes.
      const file = await fetchUnlessTooLarge(picked);
      const incoming = { draft, pageId, file, startDraft: () => startDraft(draft, importer) };
      return storeQueue.runExclusive(() => storePdf(platform, captures, incoming));
    }).finally(picked.release);
    pdfImports.set(id, Promise.allSettled([pdfImports.get(id), storing]));
    return storing;
  }

  async function settled(id?: string): Promise<void> {
    const imports = id ? [pdfImports.get(id)] : Array.from(pdfImports.values());
    await Promise.all([inTurn('original', () => undefined), ...imports]);
  }

  /** Both steps are queued at once, so that `settled` and the user's edits come after them. */
  function followUp(draft: DraftRef, stored: Promise<StoredPicture | undefined>): Promise<unknown> {
    const { id, kind } = draft;
    const queue = (
      step: keyof typeof PRIORITY,
      work: (it: StoredPicture) => unknown,
    ): Promise<unknown> => inTurn(step, () => stored.then((it) => it && work(it)));
    return Promise.allSettled([
      queue('scan', ({ plain, picture, isSplit }) => {
        if (isSplit) return undefined;
        if (KINDS[kind].paper) return finisher.propose(id, plain, picture);
        return pausingScanner.judgePhoto(draft, plain, picture);
      }),
      queue(
        'original',
        ({ plain: { original }, picture }) =>
          original && encodeOriginal(platform, captures, { id, original, picture }),
      ),
    ]);
  }

  async function addPicture(
    draft: DraftRef,
    source: Source,
    replaces?: string,
  ): Promise<PageProblem[]> {
    const store = async (pageId: string): Promise<PictureOutcome> => {
      const picture = await source;
      if ('code' in picture) return [picture];
      return storePicture(platform, captures, settings, scanner, {
        draft,
        pageId,
        picture,
        replaces,
        startDraft: () => startDraft(draft),
        countPagesLeft: () => pagesLeft(draft.id),
      }).catch(storageProblem);
    };
    const storing = holdPlace(draft.id, !replaces, (pageId) =>
      storeQueue.runExclusive(() => store(pageId)),
    );
    await followUp(
      draft,
      storing.then((stored) => ('plain' in stored ? stored : undefined)),
    );
    const picture = await source;
    if (!('code' in picture)) picture.release();
    const stored = await storing;
    return 'plain' in stored ? [] : stored;
  }

  function fromCamera(take: () => Promise<Picture>): Source {
    return take().catch(() => ({ code: 'cameraFailed' }));
  }

  function edit(id: string, pageId: string, change: PageEdits['rotate']): Promise<PageProblem[]> {
    return inTurn('scan', async (): Promise<PageProblem[]> => {
      const draft = captures.get(id);
      const page = draft?.pages.find((candidate) => candidate.id === pageId);
      if (page?.pdf) return [{ code: 'holdsPdf' }];
      const outcome = draft?.state === 'draft' && page ? await change(draft, page) : 'missing';
      return outcome === 'done' ? [] : [{ code: outcome }];
    }).catch(storageProblem);
  }

  /** A missing file is left for the reading to report. */
  async function resume(draft: DraftRef): Promise<void> {
    // Listed at once: a page that is stored later has its own scan.
    const left =
      captures.get(draft.id)?.pages.flatMap((page) => (page.unfinished ? page : [])) ?? [];
    await Promise.all(
      left.map(async (plain) => {
        const opening = platform.files.open((plain.original ?? plain).fileName).catch(() => null);
        await followUp(
          draft,
          opening.then((picture) => (picture ? { picture, plain } : undefined)),
        );
        (await opening)?.release();
      }),
    );
  }

  return {
    pending,
    count,
    pagesLeft,
    abandon: (id) => void abandonedIds.add(id),
    settled,

    shoot: async (draft, take) =>
      pagesLeft(draft.id) > 0 ? addPicture(draft, fromCamera(take)) : [{ code: 'pageLimit' }],

    async add(draft, pictures) {
      const problems: PageProblem[] = [];
      const waiting = [...pictures];
      // A refused picture frees its place for one that did not fit at first.
      while (waiting.length > 0 && pagesLeft(draft.id) > 0) {
        const batch = waiting.splice(0, pagesLeft(draft.id));
        const taken = batch.map((picture) => addPicture(draft, Promise.resolve(picture)));
        problems.push(...(await Promise.all(taken)).flat());
      }
      waiting.forEach((picture) => picture.release());
      if (waiting.length > 0) problems.push({ code: 'leftOut', count: waiting.length });
      const distinct = new Map(problems.map((problem) => [JSON.stringify(problem), problem]));
      return Array.from(distinct.values());
    },

    retake: (draft, replaces, take) => addPicture(draft, fromCamera(take), replaces),
    rotate: ({ id }, pageId) => edit(id, pageId, edits.rotate),
    blackOut: ({ id }, pageId, bar) =>
      edit(id, pageId, (draft, page) => edits.blackOut(draft, page, bar)),
    crop: ({ id }, pageId, crop) =>
      edit(id, pageId, (draft, page) => edits.crop(draft, page, crop, pagesLeft(id))),
    importPdf,
    resume,

    finish(id, plain, reading) {
      const finish = (): ReturnType<Pages['finish']> => finisher.finish(id, plain, reading);
      // Saved paper has no edit to wait for, and another draft's scan must not hold it back.
      return captures.get(id)?.state === 'draft' ? inTurn('scan', finish) : finish();
    },

    keepAnyway: (id, pageId) => updateDraft(captures, id, (it) => keepUnreadablePage(it, pageId)),
    move: (id, pageId, toIndex) => updateDraft(captures, id, (it) => movePage(it, pageId, toIndex)),

    async startEmptyDraft(draft) {
      await captures.write((all) => [all.has(draft.id) ? undefined : startDraft(draft)]);
    },

    async remove(id, pageId) {
      await updateDraft(captures, id, (draft) => removePage(draft, pageId));
      await captures.remove((all) => {
        const draft = all.get(id);
        const isBlank = draft?.pages.length === 0 && draft.touchedKeys.length === 0;
        const isNew = draft?.state === 'draft' && !draft.routing && !draft.correctionBasis;
        return isBlank && isNew ? [draft] : [];
      });
    },
  };
}
