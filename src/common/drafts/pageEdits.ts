import type { RenderedPage } from '../interfaces/pixels';
import type { Picture, Platform, QuarterTurns } from '../interfaces/platform';
import type { Capture, Page } from '../model/capture';
import { partsOf, unread, type PageBox } from '../model/page';
import type { Corners } from '../scan/geometry';
import { THUMBNAIL_SIZE } from '../scan/pageSizes';
import { editPage } from '../scan/scanPage';
import type { CaptureStore } from '../storage/captureStore';
import { originalFrom, type PageScanner } from './pageScanner';
import { newPages, replacing, writeDraft } from './pageWriter';

export type Crop = 'original' | Corners;
type Outcome = 'done' | 'missing' | 'editFailed';

/** Each puts new pages, with new ids, in the old one's place, or rejects with a `StorageError`. */
export interface PageEdits {
  rotate(draft: Capture, page: Page): Promise<Outcome>;
  crop(draft: Capture, page: Page, crop: Crop, pagesLeft: number): Promise<Outcome>;
  blackOut(draft: Capture, page: Page): Promise<Outcome>;
}

const PLAIN_TURN_QUALITY = 0.7;
/** A recognized box can end inside its first or last digit. As a share of the line's thickness. */
const BLACK_MARGIN = 0.3;

function turnedBox([left, top, width, height]: PageBox): PageBox {
  return [1 - top - height, left, height, width];
}

function withMargin([left, top, width, height]: PageBox, { widthPx, heightPx }: Page): PageBox {
  const marginPx = BLACK_MARGIN * Math.min(width * widthPx, height * heightPx);
  const [across, down] = [marginPx / widthPx, marginPx / heightPx];
  return [left - across, top - down, width + 2 * across, height + 2 * down];
}

/** What stays true of a page however it is changed. */
function lastingMarks({ kind }: Capture, page: Page): Partial<Page> {
  const { unreadable, keptAnyway, fingerprint } = page;
  return { ...unread(kind), unreadable, keptAnyway, fingerprint };
}

/** A turned page is the same picture, so what was found on it or vouched for still holds. */
function turnedMarks({ cardCheck, cardBoxes, original, part }: Page): Partial<Page> {
  const turns = (((original?.turns ?? 0) + 1) % 4) as QuarterTurns;
  const marks = { part, original: original && { ...original, turns } };
  if (cardCheck !== 'found' && cardCheck !== 'vouched') return marks;
  // Its words are stored under its file's name, so the new file is read for them again.
  return { ...marks, awaitsSuggestions: true, cardCheck, cardBoxes: cardBoxes?.map(turnedBox) };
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
    { id }: Capture,
    old: Page[],
    rendered: RenderedPage[] | null | undefined,
    marks: Partial<Page>,
    change = (draft: Capture): Capture => draft,
  ): Promise<Outcome> {
    if (!rendered) return 'editFailed';
    const made = newPages(rendered, newId, marks);
    const stored = await writeDraft(captures, id, made, (draft) =>
      replacing(change(draft), old, made.pages),
    );
    return stored ? 'done' : 'editFailed';
  }

  return {
    rotate: (draft, page) =>
      withFile(page.localUri, async (picture) => {
        const turn = { thumbnail: THUMBNAIL_SIZE, turns: 1 } as const;
        const longEdgePx = Math.max(page.widthPx, page.heightPx);
        const turned = await editPage(pixels, picture, turn)
          .catch(() =>
            images.encode(picture, { ...turn, page: { longEdgePx, quality: PLAIN_TURN_QUALITY } }),
          )
          .catch(failed);
        const marks = { ...lastingMarks(draft, page), ...turnedMarks(page) };
        return put(draft, [page], turned && [turned], marks);
      }),

    crop: (draft, page, crop, pagesLeft) =>
      withFile((page.original ?? page).localUri, async (picture) => {
        const old = page.original ? partsOf(page, draft.pages) : [page];
        const turns = old.length === 1 ? page.original?.turns : 0;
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
        return put(draft, old, scan.pages, { ...lastingMarks(draft, page), original });
      }),

    blackOut: (draft, page) =>
      withFile(page.localUri, async (picture) => {
        const blackBoxes = page.cardBoxes?.map((box) => withMargin(box, page)) ?? [];
        if (blackBoxes.length === 0) return 'editFailed';
        const edit = { thumbnail: THUMBNAIL_SIZE, blackBoxes };
        const covered = await editPage(pixels, picture, edit).catch(failed);
        // The other parts of split paper hold the same original, and it shows the number.
        const withoutOriginal = (latest: Capture): Capture => {
          const parts = partsOf(page, latest.pages);
          const pages = latest.pages.map((other) =>
            parts.includes(other) ? { ...other, original: undefined } : other,
          );
          return { ...latest, pages };
        };
        // The new page is read again, so a number that is still to be seen is found again.
        const marks = { ...lastingMarks(draft, page), part: page.part };
        return put(draft, [page], covered && [covered], marks, withoutOriginal);
      }),
  };
}
