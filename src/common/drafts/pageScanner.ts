import type { Picture, Platform } from '../interfaces/platform';
import { withPage, type Capture, type Page } from '../model/capture';
import { KINDS } from '../model/kinds';
import { MAX_PAGE_BYTES } from '../model/limits';
import { unread, type Original } from '../model/page';
import { PAGE_SIZE, THUMBNAIL_SIZE } from '../scan/pageSizes';
import { planScan, type ScanRequest } from '../scan/planScan';
import { scanPage, type Scan as RenderedScan } from '../scan/scanPage';
import type { CaptureStore } from '../storage/captureStore';
import type { SettingsStore } from '../storage/settingsStore';
import { fingerprintOf } from './fingerprint';
import { newPages, replacing, withFirstId, writeDraft, type NewPages } from './pageWriter';
import { updateDraft } from './updateDraft';

type Scan = RenderedScan & Pick<Page, 'fingerprint'>;
type Draft = Pick<Capture, 'id' | 'kind'>;

/** Larger would keep a crop by hand sharper, but the next shot's thumbnail can wait for its encoding. */
const ORIGINAL_SIZE = { longEdgePx: 3000, quality: 0.85 };

/** None of these rejects: where scanning fails, the plain page stays. */
export interface PageScanner {
  /** Null if the pixel work failed. */
  scan(picture: Picture, request: Omit<ScanRequest, 'size'>): Promise<Scan | null>;
  /** A scan's pages. If it changed the picture, they name the plain page as their original. */
  pagesOf(draft: Draft, scan: Scan, plain: Page): NewPages;
  /** Replaces a stored plain page by the scanned one, or marks a hopeless job photo. */
  finish(draft: Draft, plain: Page, picture: Picture, maxPages: number): Promise<void>;
  /** Replaces an original that is only the plain page by a sharper copy of the photo. */
  sharpenOriginal(draft: Draft, plain: Page, picture: Picture): Promise<void>;
}

export function originalFrom({ localUri, widthPx, heightPx }: Page, scan: Scan): Original {
  return { localUri, widthPx, heightPx, corners: scan.corners };
}

export function createPageScanner(
  { images, log, newId, pixels }: Platform,
  captures: CaptureStore,
  settings: SettingsStore,
): PageScanner {
  const size = (): ScanRequest['size'] => PAGE_SIZE[settings.state.getState().imageQuality];

  function failed(error: unknown): null {
    log.error('scan failed', error);
    return null;
  }

  const scan: PageScanner['scan'] = async (picture, request) => {
    const whole = { ...request, size: size(), thumbnail: THUMBNAIL_SIZE };
    const made = await scanPage(pixels, picture, whole).catch(failed);
    if (!made?.pages[0]) return null;
    if (made.pages.every(({ page }) => page.bytes <= MAX_PAGE_BYTES)) {
      const fingerprint = await fingerprintOf(pixels, made.pages[0].thumbnail).catch(failed);
      return { ...made, fingerprint: fingerprint ?? undefined };
    }
    made.pages.forEach(({ page, thumbnail }) => [page, thumbnail].forEach((it) => it.release()));
    return null;
  };

  const pagesOf: PageScanner['pagesOf'] = ({ kind }, made, plain) => {
    const marks = {
      ...unread(kind),
      unreadable: made.flaw ?? undefined,
      fingerprint: made.fingerprint,
      original: made.changed ? originalFrom(plain, made) : undefined,
    };
    return withFirstId(newPages(made.pages, newId, marks), plain.id);
  };

  const mark = (id: string, pageId: string, marks: Partial<Page>): Promise<void> =>
    updateDraft(captures, id, (draft) => withPage(draft, pageId, marks));

  async function judgePhoto({ id }: Draft, plain: Page, picture: Picture): Promise<void> {
    const photo = await pixels.open(picture);
    const request = { paper: false, size: size(), maxPages: 1 };
    const { flaw } = await planScan(photo, request).finally(() => photo.close());
    if (flaw) await mark(id, plain.id, { unreadable: flaw });
  }

  async function finishPaper(
    ...[draft, plain, picture, maxPages]: Parameters<PageScanner['finish']>
  ): Promise<void> {
    const made = await scan(picture, { paper: true, maxPages });
    const finished = made && pagesOf(draft, made, plain);
    const stored =
      finished &&
      (await writeDraft(captures, draft.id, finished, (latest) =>
        replacing(latest, [plain], finished.pages),
      ).catch(failed));
    if (!stored)
      await mark(draft.id, plain.id, {
        unfinished: undefined,
        unreadable: made?.flaw ?? undefined,
      });
  }

  async function sharpenOriginal({ id }: Draft, plain: Page, picture: Picture): Promise<void> {
    const namesPlain = ({ original }: Page): boolean => original?.localUri === plain.localUri;
    const wasShrunk = Math.max(plain.widthPx, plain.heightPx) >= size().longEdgePx;
    if (!wasShrunk || !captures.get(id)?.pages.some(namesPlain)) return;
    const options = { page: ORIGINAL_SIZE, thumbnail: THUMBNAIL_SIZE, turns: 0 } as const;
    const { page: jpeg, thumbnail } = await images.encode(picture, options);
    thumbnail.release();
    const file = { localUri: `${newId()}.jpg`, widthPx: jpeg.widthPx, heightPx: jpeg.heightPx };
    const sharpened = (page: Page): Page =>
      page.original && namesPlain(page)
        ? { ...page, original: { ...page.original, ...file } }
        : page;
    await writeDraft(captures, id, { files: { [file.localUri]: jpeg } }, (draft) =>
      draft.pages.some(namesPlain) ? { ...draft, pages: draft.pages.map(sharpened) } : undefined,
    );
  }

  return {
    scan,
    pagesOf,
    async finish(draft, plain, picture, maxPages) {
      // A finished page has the same id, and other files.
      if (!captures.get(draft.id)?.pages.some(({ localUri }) => localUri === plain.localUri))
        return;
      const work = KINDS[draft.kind].paper ? finishPaper : judgePhoto;
      await work(draft, plain, picture, maxPages).catch(failed);
    },
    sharpenOriginal: async (...given) => void (await sharpenOriginal(...given).catch(failed)),
  };
}
