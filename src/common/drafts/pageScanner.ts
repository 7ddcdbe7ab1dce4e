import type { Picture } from '../interfaces/pictures';
import type { Platform } from '../interfaces/platform';
import type { DraftRef, Page } from '../model/capture';
import { MAX_PAGE_BYTES } from '../model/limits';
import { mapPages, markUnread, type Original, type PicturePage } from '../model/page';
import { PAGE_SIZE, THUMBNAIL_SIZE } from '../scan/pageSizes';
import { planScan, type ScanRequest } from '../scan/planScan';
import { releaseScan, scanPage, type Scan as RenderedScan } from '../scan/scanPage';
import type { CaptureStore } from '../storage/captureStore';
import type { SettingsStore } from '../storage/settingsStore';
import { computeFingerprint } from './fingerprint';
import { newPages, withFirstId, type NewPages } from './pageWriter';
import { updateDraft } from './updateDraft';

export type Scan = RenderedScan & Pick<Page, 'fingerprint'> & Pick<ScanRequest, 'turns'>;

/** None of these rejects: where scanning fails, the plain page stays. */
export interface PageScanner {
  /** Null if the pixel work failed. */
  scan(picture: Picture, request: Omit<ScanRequest, 'size'>): Promise<Scan | null>;
  /** A scan's pages. If it changed the picture, they take over the plain page's original. */
  toPages(draft: DraftRef, scan: Scan, plain: Page): NewPages;
  /** Marks a hopeless job photo. */
  judgePhoto(draft: DraftRef, plain: Page, picture: Picture): Promise<void>;
}

export function originalFrom({ fileName, widthPx, heightPx }: Page, scan: Scan): Original {
  return { fileName, widthPx, heightPx, corners: scan.corners };
}

export function createPageScanner(
  { log, newId, pixels }: Platform,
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
      const fingerprint = await computeFingerprint(pixels, made.pages[0].thumbnail).catch(failed);
      return { ...made, turns: request.turns, fingerprint: fingerprint ?? undefined };
    }
    releaseScan(made);
    return null;
  };

  const toPages: PageScanner['toPages'] = ({ kind }, made, plain) => {
    const { changed, corners, fingerprint, flaw, shown, turns } = made;
    const marks = { ...markUnread(kind), unreadable: flaw ? { flaw } : undefined, fingerprint };
    const { pages, files } = withFirstId(newPages(made.pages, newId, marks), plain.id);
    if (!changed) return { pages, files };
    const photo = { ...(plain.original ?? originalFrom(plain, made)), asTaken: undefined };
    const withOriginal = (page: PicturePage, at: number): PicturePage => ({
      ...page,
      original: { ...photo, corners, turns, shown: shown[at] },
    });
    return { pages: pages.map(withOriginal), files };
  };

  async function judgePhoto({ id }: DraftRef, plain: Page, picture: Picture): Promise<void> {
    const photo = await pixels.open(picture);
    const request = { paper: false, size: size(), maxPages: 1 };
    const { flaw } = await planScan(photo, request).finally(() => photo.close());
    if (!flaw) return;
    const mark = (page: Page): Page =>
      page.id === plain.id && !page.pdf ? { ...page, unreadable: { flaw } } : page;
    await updateDraft(captures, id, (draft) => mapPages(draft, mark));
  }

  return {
    scan,
    toPages,
    judgePhoto: async (...given) => void (await judgePhoto(...given).catch(failed)),
  };
}
