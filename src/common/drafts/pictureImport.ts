import type { Picture } from '../interfaces/pictures';
import type { Platform } from '../interfaces/platform';
import type { Capture, Draft, DraftRef } from '../model/capture';
import { KINDS } from '../model/kinds';
import { MAX_PAGE_BYTES, MAX_PAGES } from '../model/limits';
import { holdsPdf, markUnread, type PicturePage } from '../model/page';
import { WHOLE } from '../scan/geometry';
import { isLongPicture, PAGE_SIZE, THUMBNAIL_SIZE } from '../scan/pageSizes';
import type { CaptureStore } from '../storage/captureStore';
import type { SettingsStore } from '../storage/settingsStore';
import { describeIncomingFile, nameIncomingFile } from './originals';
import { appendPages, retakePage } from './pageList';
import type { PageScanner } from './pageScanner';
import { newPages, releaseFiles, type NewPages } from './pageWriter';
import { ifDraft } from './updateDraft';

/** Why a picture did not become a page. `pageProblemText` puts it into words. */
export type PageProblem =
  | { code: 'pageLimit' | 'cameraFailed' | 'missing' | 'writeFailed' | 'editFailed' | 'holdsPdf' }
  | { code: 'tooLarge' | 'notPicture'; fileName: string | undefined }
  | { code: 'leftOut'; count: number };

interface IncomingPicture {
  draft: DraftRef;
  pageId: string;
  picture: Picture;
  /** The id of the page that it is a retake of. */
  replaces?: string;
  /** Gives the draft if it is not stored yet, or undefined if it has been deleted. */
  startDraft(): Capture | undefined;
  countPagesLeft(): number;
}

export interface StoredPicture {
  picture: Picture;
  plain: PicturePage;
  /** Its parts were stored in the plain page's place. */
  isSplit?: boolean;
}
export type PictureOutcome = StoredPicture | PageProblem[];

/** Stores a picture as a plain page, or rejects with a `StorageError`. `Pages` gives it its turn. */
export function storePicture(
  { images }: Platform,
  captures: CaptureStore,
  settings: SettingsStore,
  scanner: PageScanner,
  { draft, pageId, picture, replaces, startDraft, countPagesLeft }: IncomingPicture,
): Promise<PictureOutcome> {
  const { paper } = KINDS[draft.kind];

  async function write(made: NewPages): Promise<PageProblem[] | undefined> {
    // The limit is checked again here, since the pages of a draft being loaded were not counted.
    const place = (it: Draft): Draft | undefined =>
      replaces ? retakePage(it, replaces, made.pages) : appendPages(it, made.pages);
    const stored = await captures
      .writeWithFiles(made.files, (all) => ifDraft(all.get(draft.id) ?? startDraft(), place))
      .finally(() => releaseFiles(made));
    if (stored) return undefined;
    const pages = captures.get(draft.id)?.pages ?? [];
    if (holdsPdf(pages)) return [{ code: 'holdsPdf' }];
    const isFull = pages.length + made.pages.length > MAX_PAGES;
    return isFull && !replaces ? [{ code: 'pageLimit' }] : [];
  }

  async function encodeAndWrite(hasOriginal?: Promise<boolean>): Promise<PictureOutcome> {
    const size = PAGE_SIZE[settings.state.getState().imageQuality];
    const encoded = await images
      .encode(picture, { page: size, thumbnail: THUMBNAIL_SIZE, turns: 0 })
      .catch(() => null);
    if (!encoded) return [{ code: 'notPicture', fileName: picture.name }];
    const marks = { ...markUnread(draft.kind), unfinished: paper || undefined };
    const made = newPages([encoded], () => pageId, marks);
    const page = made.pages[0]!;
    if (page.bytes > MAX_PAGE_BYTES) {
      releaseFiles(made);
      return [{ code: 'tooLarge', fileName: picture.name }];
    }
    const plain = (await hasOriginal) ? { ...page, original: describeIncomingFile(page) } : page;
    // The plain page of a long picture is too narrow to check a crop by, so it is split uncut.
    const request = { paper, crop: WHOLE, maxPages: countPagesLeft() + 1 };
    const scan = isLongPicture(plain) && (await scanner.scan(picture, request));
    if (!scan) return (await write({ ...made, pages: [plain] })) ?? { picture, plain };
    const parts = scanner.toPages(draft, scan, plain);
    encoded.thumbnail.release();
    if (scan.changed && !plain.original) parts.files[plain.fileName] = encoded.page;
    else encoded.page.release();
    return (await write(parts)) ?? { picture, plain, isSplit: true };
  }

  if (!paper) return encodeAndWrite();
  return captures.withEarlyFile(nameIncomingFile(pageId), picture, encodeAndWrite);
}
