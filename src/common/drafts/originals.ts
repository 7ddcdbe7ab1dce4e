import type { Picture } from '../interfaces/pictures';
import type { Platform } from '../interfaces/platform';
import type { Draft, Page } from '../model/capture';
import { mapPages, type Original } from '../model/page';
import { WHOLE } from '../scan/geometry';
import { isLongPicture, THUMBNAIL_SIZE } from '../scan/pageSizes';
import type { CaptureStore } from '../storage/captureStore';
import { writeDraft } from './pageWriter';

// Paper's original is stored with its plain page as the very file that came in, which costs no
// encoding. That file may be HEIC and may hold a location, so a JPEG soon takes its place.

/** A 12-megapixel photo keeps every pixel, and a long picture its width. */
const LONG_EDGE_PX = { photo: 4096, longPicture: 16_000 };
const QUALITY = 0.85;

export const nameIncomingFile = (pageId: string): string => `${pageId}.incoming.jpg`;

/** Its size is the plain page's, which has the same shape. */
export function describeIncomingFile({ id, widthPx, heightPx }: Page): Original {
  return { fileName: nameIncomingFile(id), widthPx, heightPx, corners: WHOLE, asTaken: true };
}

/** Replaces the incoming file by a JPEG with no metadata. If that fails, the file stays. */
export async function encodeOriginal(
  { images, log, newId }: Platform,
  captures: CaptureStore,
  { id, original, picture }: { id: string; original: Original; picture: Picture },
): Promise<void> {
  const isUser = (page: Page): boolean => page.original?.fileName === original.fileName;
  const isNeeded = original.fileName.endsWith(nameIncomingFile(''));
  if (!isNeeded || !captures.get(id)?.pages.some(isUser)) return;
  try {
    const longEdgePx = LONG_EDGE_PX[isLongPicture(original) ? 'longPicture' : 'photo'];
    const page = { longEdgePx, quality: QUALITY };
    const encoded = await images.encode(picture, { page, thumbnail: THUMBNAIL_SIZE, turns: 0 });
    encoded.thumbnail.release();
    const { widthPx, heightPx } = encoded.page;
    const file = { fileName: `${newId()}.jpg`, widthPx, heightPx };
    const renamed = (it: Page): Page =>
      it.original && isUser(it) ? { ...it, original: { ...it.original, ...file } } : it;
    await writeDraft(captures, id, { files: { [file.fileName]: encoded.page } }, (draft) =>
      draft.pages.some(isUser) ? mapPages(draft, renamed) : undefined,
    );
  } catch (error) {
    log.error('original not encoded', error);
  }
}

/** The page, and the other parts that were cut from its original. */
export function listSameOriginal(page: Page, pages: readonly Page[]): Page[] {
  const name = page.original?.fileName;
  return pages.filter((it) => it.id === page.id || (name && it.original?.fileName === name));
}

/** For a part that leaves or is covered: a crop of the other parts must not bring it back. */
export function forgetOriginal(draft: Draft, page: Page): Draft {
  const parts = listSameOriginal(page, draft.pages);
  return mapPages(draft, (it) => (parts.includes(it) ? { ...it, original: undefined } : it));
}
