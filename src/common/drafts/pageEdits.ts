import type { RenderedPage } from '../interfaces/pixels';
import type { Picture } from '../interfaces/pictures';
import type { Platform, QuarterTurns } from '../interfaces/platform';
import type { Draft, Page } from '../model/capture';
import { markUnread, type PicturePage } from '../model/page';
import { sliceBar } from '../scan/bars';
import { turned, type Corners } from '../scan/geometry';
import { THUMBNAIL_SIZE } from '../scan/pageSizes';
import { editPage } from '../scan/scanPage';
import type { CaptureStore } from '../storage/captureStore';
import {
  carryFindings,
  keepFindings,
  listFindings,
  listUncoveredFindings,
  turnFinding,
} from './cardFindings';
import { forgetOriginal, listSameOriginal } from './originals';
import { replacePages } from './pageList';
import { originalFrom, type PageScanner } from './pageScanner';
import { newPages, writeDraft } from './pageWriter';

export type Crop = 'original' | Corners;
/** A bar, and the file that it was placed on. A page that is finished meanwhile has another. */
export interface PlacedBar {
  corners: Corners;
  fileName: string;
}
type Outcome = 'done' | 'missing' | 'editFailed';

/** Each puts new pages, with new ids, in the old one's place, or rejects with a `StorageError`. */
export interface PageEdits {
  rotate(draft: Draft, page: PicturePage): Promise<Outcome>;
  crop(draft: Draft, page: PicturePage, crop: Crop, pagesLeft: number): Promise<Outcome>;
  /** With no bar, it covers the card numbers that were found. */
  blackOut(draft: Draft, page: PicturePage, bar?: PlacedBar): Promise<Outcome>;
}

const PLAIN_TURN_QUALITY = 0.7;

/** What stays true of a page however it is changed. */
function lastingMarks({ kind }: Draft, { unreadable, fingerprint }: Page): Partial<PicturePage> {
  return { ...markUnread(kind), unreadable, fingerprint };
}

/** A turned page is the same picture, so what was found on it or vouched for still holds. */
function turnedMarks(page: Page): Partial<PicturePage> {
  const { cardCheck, original, part, unfinished } = page;
  const turns = (((original?.turns ?? 0) + 1) % 4) as QuarterTurns;
  const shown = original?.shown && turned(original.shown, 1);
  const marks = { part, unfinished, original: original && { ...original, turns, shown } };
  if (!cardCheck?.boxes) return marks;
  return { ...marks, cardCheck: { ...cardCheck, boxes: cardCheck.boxes.map(turnFinding) } };
}

export function createPageEdits(
  { files, images, log, newId, pixels }: Platform,
  captures: CaptureStore,
  scanner: PageScanner,
): PageEdits {
  async function withFile(
    name: string,
    edit: (picture: Picture) => Promise<Outcome>,
  ): Promise<Outcome> {
    const picture = await files.open(name).catch(() => null);
    return picture ? edit(picture).finally(() => picture.release()) : 'missing';
  }

  function failed(error: unknown): null {
    log.error('page not changed', error);
    return null;
  }

  async function put(
    { id }: Draft,
    old: Page[],
    rendered: RenderedPage[] | null | undefined,
    markPage: (index: number) => Partial<PicturePage>,
    change = (draft: Draft): Draft => draft,
  ): Promise<Outcome> {
    if (!rendered) return 'editFailed';
    const made = newPages(rendered, newId, {});
    const pages = made.pages.map((page, index) => ({ ...markPage(index), ...page }));
    // A part that was deleted or retaken meanwhile has taken the shared original with it.
    const isAsBefore = ({ pages: latest }: Draft): boolean =>
      old.every((page) =>
        latest.some((it) => it.id === page.id && it.original?.fileName === page.original?.fileName),
      );
    const stored = await writeDraft(captures, id, made, (draft) =>
      isAsBefore(draft) ? replacePages(change(draft), old, pages) : undefined,
    );
    return stored ? 'done' : 'editFailed';
  }

  return {
    rotate: (draft, page) =>
      withFile(page.fileName, async (picture) => {
        const turn = { thumbnail: THUMBNAIL_SIZE, turns: 1 } as const;
        const longEdgePx = Math.max(page.widthPx, page.heightPx);
        const rotated = await editPage(pixels, picture, turn)
          .catch(() =>
            images.encode(picture, { ...turn, page: { longEdgePx, quality: PLAIN_TURN_QUALITY } }),
          )
          .catch(failed);
        const marks = { ...lastingMarks(draft, page), ...turnedMarks(page) };
        return put(draft, [page], rotated && [rotated], () => marks);
      }),

    crop: (draft, page, crop, pagesLeft) =>
      withFile((page.original ?? page).fileName, async (picture) => {
        const old = listSameOriginal(page, draft.pages);
        const areTurnedAlike = old.every((it) => it.original?.turns === page.original?.turns);
        const turns = areTurnedAlike ? page.original?.turns : 0;
        const scan = await scanner.scan(picture, {
          paper: true,
          crop,
          turns,
          maxPages: pagesLeft + old.length,
        });
        if (!scan) return 'editFailed';
        const original = {
          ...(page.original ?? originalFrom(page, scan)),
          // The last corners are kept, as the way back from the original.
          ...(crop !== 'original' && { corners: scan.corners }),
          asTaken: crop === 'original',
          turns,
        };
        const part = old.length === 1 ? page.part : undefined;
        return put(draft, old, scan.pages, (index) => {
          const shown = scan.shown[index]!;
          const findings = keepFindings(carryFindings(old, shown));
          return {
            ...lastingMarks(draft, page),
            ...findings,
            part,
            original: { ...original, shown },
          };
        });
      }),

    blackOut: (draft, page, bar) =>
      withFile(page.fileName, async (picture) => {
        if (bar && bar.fileName !== page.fileName) return 'editFailed';
        const bars = bar ? [bar.corners] : listFindings(page);
        const blackBoxes = bars.flatMap((it) => sliceBar(it, page.widthPx, page.heightPx));
        if (blackBoxes.length === 0) return 'editFailed';
        const edit = { thumbnail: THUMBNAIL_SIZE, blackBoxes };
        const covered = await editPage(pixels, picture, edit).catch(failed);
        // The new page is read again, so a number that is still to be seen is found again.
        const uncovered = keepFindings(listUncoveredFindings(page, bars));
        const marks = { ...lastingMarks(draft, page), ...uncovered, part: page.part };
        return put(
          draft,
          [page],
          covered && [covered],
          () => marks,
          (latest) => forgetOriginal(latest, page),
        );
      }),
  };
}
