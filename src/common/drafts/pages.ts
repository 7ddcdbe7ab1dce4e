import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../utils/observable';
import type { Picture, Platform, QuarterTurns } from '../interfaces/platform';
import type { Session } from '../session/session';
import type { CaptureStore, Change } from '../storage/captureStore';
import { StorageError } from '../storage/format';
import type { SettingsStore } from '../storage/settingsStore';
import type { DocKind } from '../model/docTypes';
import { MAX_PAGE_BYTES, MAX_PAGES } from '../model/limits';
import { pageIdsOf, type Capture, type Page } from '../model/capture';
import { unread } from '../model/page';
import { afterPageLeft } from './suggestions';
import { newDraft } from '../model/transitions';

/** On real receipts recognition is as good at 0.6 as at 0.92, for a third of the bytes. */
const PAGE_SIZE = {
  standard: { longEdgePx: 2000, quality: 0.6 },
  high: { longEdgePx: 3000, quality: 0.8 },
};
const THUMBNAIL_SIZE = { longEdgePx: 240, quality: 0.7 };

/** A new draft's id comes from `platform.newId()`. It is stored with its first page. */
export type DraftRef = Pick<Capture, 'id' | 'kind'>;

/** Why a picture did not become a page. `pageProblemText` puts it into words. */
export type PageProblem =
  | { code: 'pageLimit' | 'cameraFailed' | 'missing' | 'writeFailed' }
  | { code: 'tooLarge' | 'notPicture'; fileName: string | undefined }
  | { code: 'leftOut'; count: number };

/**
 * A draft's pages. Pictures are processed one at a time, in the order given, and always released.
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
  /** A quarter turn clockwise. Like a retake, it puts a new page in the old one's place. */
  rotate(draft: DraftRef, pageId: string): Promise<PageProblem[]>;
  /** Stores a draft for a form that is filled in while it has no page, unless one is stored. */
  startEmptyDraft(draft: DraftRef): Promise<void>;
  /** These two reject with a `StorageError`. A draft with nothing left in it goes away. */
  remove(id: string, pageId: string): Promise<void>;
  move(id: string, pageId: string, toIndex: number): Promise<void>;
  /** Resolves once every picture given so far is stored or refused. */
  settled(): Promise<void>;
}

interface IncomingPage {
  draft: DraftRef;
  /** The picture, or why there is none. */
  source: Promise<Picture | PageProblem>;
  replaces?: string;
  turns?: QuarterTurns;
}

/** A turned page is the same picture, so what was found on it or vouched for still holds. */
function turnedFrom({ cardCheck }: Page, page: Page): Page {
  return cardCheck === 'found' || cardCheck === 'vouched' ? { ...page, cardCheck } : page;
}

export function createPages(
  platform: Platform,
  captures: CaptureStore,
  session: Session,
  settings: SettingsStore,
): Pages {
  const pending = createStore<Record<string, readonly string[]>>(() => ({}));
  const oneAtATime = new Mutex();

  function changePending(id: string, change: (pageIds: readonly string[]) => string[]): void {
    const { [id]: before = [], ...others } = pending.getState();
    const after = change(before);
    pending.setState(after.length > 0 ? { ...others, [id]: after } : others, true);
  }

  function count(id: string): number {
    return pageIdsOf(captures.get(id)?.pages, pending.getState()[id]).length;
  }

  const pagesLeft = (id: string): number => MAX_PAGES - count(id);

  function startDraft(id: string, kind: DocKind): Capture | undefined {
    const { account } = session.state.getState();
    const ids = { id, clientRequestId: platform.newId() };
    return account ? newDraft(ids, kind, account, platform.clock.now()) : undefined;
  }

  function place(
    page: Page,
    { draft, replaces, turns }: IncomingPage,
    stored?: Capture,
  ): Capture | undefined {
    const capture = stored ?? startDraft(draft.id, draft.kind);
    if (capture?.state !== 'draft') return undefined;
    if (!replaces) {
      // `pagesLeft` cannot count the pages of a draft that is still being loaded.
      const fits = capture.pages.length < MAX_PAGES;
      return fits ? { ...capture, pages: [...capture.pages, page] } : undefined;
    }
    const old = capture.pages.find(({ id }) => id === replaces);
    if (!old) return undefined;
    const placed = turns ? turnedFrom(old, page) : page;
    const pages = capture.pages.map((other) => (other === old ? placed : other));
    return turns ? { ...capture, pages } : afterPageLeft({ ...capture, pages });
  }

  async function store(
    id: string,
    picture: Picture,
    incoming: IncomingPage,
  ): Promise<PageProblem[]> {
    const size = PAGE_SIZE[settings.state.getState().imageQuality];
    const encoded = await platform.images
      .encode(picture, { page: size, thumbnail: THUMBNAIL_SIZE, turns: incoming.turns ?? 0 })
      .catch(() => null);
    if (!encoded) return [{ code: 'notPicture', fileName: picture.name }];
    try {
      const { widthPx, heightPx, bytes } = encoded.page;
      if (bytes > MAX_PAGE_BYTES) return [{ code: 'tooLarge', fileName: picture.name }];
      const names = { localUri: `${id}.jpg`, thumbnailUri: `${id}.thumb.jpg` };
      const stored = await captures.writeWithFiles(
        { [names.localUri]: encoded.page, [names.thumbnailUri]: encoded.thumbnail },
        (all) =>
          place(
            { id, ...names, widthPx, heightPx, bytes, ...unread(incoming.draft.kind) },
            incoming,
            all.get(incoming.draft.id),
          ),
      );
      const isFull = captures.get(incoming.draft.id)?.pages.length === MAX_PAGES;
      return !stored && isFull && !incoming.replaces ? [{ code: 'pageLimit' }] : [];
    } catch (error) {
      if (error instanceof StorageError) return [{ code: 'writeFailed' }];
      throw error;
    } finally {
      encoded.page.release();
      encoded.thumbnail.release();
    }
  }

  function addIncoming(incoming: IncomingPage): Promise<PageProblem[]> {
    const pageId = platform.newId();
    if (!incoming.replaces) changePending(incoming.draft.id, (ids) => [...ids, pageId]);
    return oneAtATime.runExclusive(async () => {
      const picture = await incoming.source;
      try {
        return 'code' in picture ? [picture] : await store(pageId, picture, incoming);
      } finally {
        if (!('code' in picture)) picture.release();
        changePending(incoming.draft.id, (ids) => ids.filter((id) => id !== pageId));
      }
    });
  }

  function fromCamera(take: () => Promise<Picture>): IncomingPage['source'] {
    return take().catch(() => ({ code: 'cameraFailed' }));
  }

  async function openPage(id: string, pageId: string): IncomingPage['source'] {
    const page = captures.get(id)?.pages.find((candidate) => candidate.id === pageId);
    const picture = page && (await platform.files.open(page.localUri).catch(() => null));
    return picture ?? { code: 'missing' };
  }

  async function rearrange(id: string, change: Change): Promise<void> {
    await captures.update(id, (draft) => (draft.state === 'draft' ? change(draft) : undefined));
  }

  return {
    pending,
    count,
    pagesLeft,
    settled: () => oneAtATime.runExclusive(() => undefined),

    shoot: async (draft, take) =>
      pagesLeft(draft.id) > 0
        ? addIncoming({ draft, source: fromCamera(take) })
        : [{ code: 'pageLimit' }],

    async add(draft, pictures) {
      const problems: PageProblem[] = [];
      const waiting = [...pictures];
      // A refused picture frees its place for one that did not fit at first.
      while (waiting.length > 0 && pagesLeft(draft.id) > 0) {
        const batch = waiting.splice(0, pagesLeft(draft.id));
        const taken = batch.map((picture) =>
          addIncoming({ draft, source: Promise.resolve(picture) }),
        );
        problems.push(...(await Promise.all(taken)).flat());
      }
      waiting.forEach((picture) => picture.release());
      if (waiting.length > 0) problems.push({ code: 'leftOut', count: waiting.length });
      const distinct = new Map(problems.map((problem) => [JSON.stringify(problem), problem]));
      return Array.from(distinct.values());
    },

    retake: (draft, replaces, take) => addIncoming({ draft, replaces, source: fromCamera(take) }),
    rotate: (draft, replaces) =>
      addIncoming({ draft, replaces, turns: 1, source: openPage(draft.id, replaces) }),

    async startEmptyDraft({ id, kind }) {
      await captures.write((all) => [all.has(id) ? undefined : startDraft(id, kind)]);
    },

    async remove(id, pageId) {
      await rearrange(id, (draft) =>
        afterPageLeft({ ...draft, pages: draft.pages.filter((page) => page.id !== pageId) }),
      );
      await captures.remove((all) => {
        const draft = all.get(id);
        const isBlank = draft?.pages.length === 0 && draft.touchedKeys.length === 0;
        return isBlank && draft.state === 'draft' && !draft.routing ? [draft] : [];
      });
    },

    move: (id, pageId, toIndex) =>
      rearrange(id, (draft) => {
        const { pages } = draft;
        const others = pages.filter((page) => page.id !== pageId);
        const moved = pages.filter((page) => page.id === pageId);
        const at = Math.max(0, toIndex);
        return { ...draft, pages: [...others.slice(0, at), ...moved, ...others.slice(at)] };
      }),
  };
}
