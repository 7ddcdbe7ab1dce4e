import type { Pdfs, PickedPdf } from '../interfaces/pdfs';
import type { Jpeg } from '../interfaces/pictures';
import type { Clock, Platform } from '../interfaces/platform';
import type { CaptureStore } from '../storage/captureStore';
import { StorageError } from '../storage/format';
import type { Capture, DraftRef } from '../model/capture';
import { maskCardNumbers } from '../model/cardNumbers';
import { MAX_PDF_BYTES } from '../model/limits';
import { MOST_FAILED_READINGS, markUnread, type Page } from '../model/page';
import type { PdfFault, PdfForm } from '../utils/pdfFile';
import { THUMBNAIL_SIZE } from '../scan/pageSizes';
import { afterPageLeft } from './suggestions';

/** Other pages wait to be stored meanwhile. Past it the file is taken, for the server to judge. */
const LONGEST_INSPECTION_MS = 20_000;

export type PdfOutcome = 'added' | 'draftGone' | 'hasPhotos' | 'writeFailed' | PdfFault;

interface IncomingPdf {
  draft: DraftRef;
  pageId: string;
  file: PickedPdf;
  /** Gives the draft if it is not stored yet, or undefined if it has been deleted. */
  startDraft(): Capture | undefined;
}

const hasPhotos = (capture: Capture | undefined): boolean =>
  capture?.pages.some((page) => !page.pdf) ?? false;

function describePdf(
  { pageId, file }: IncomingPdf,
  { pageCount, isPlaceholder }: { pageCount?: number } & PdfForm,
  thumbnail?: Jpeg,
): Page {
  return {
    id: pageId,
    fileName: `${pageId}.pdf`,
    thumbnailName: thumbnail ? `${pageId}.thumb.jpg` : `${pageId}.pdf`,
    widthPx: thumbnail?.widthPx ?? 0,
    heightPx: thumbnail?.heightPx ?? 0,
    bytes: file.bytes,
    pdf: { name: maskCardNumbers(file.name), pageCount, ...(isPlaceholder && { isPlaceholder }) },
  };
}

function inspectInTime(clock: Clock, pdfs: Pdfs, file: PickedPdf): ReturnType<Pdfs['inspect']> {
  return new Promise((resolve, reject) => {
    const inspection = pdfs.inspect(file, THUMBNAIL_SIZE);
    const cancel = clock.after(LONGEST_INSPECTION_MS, () => {
      resolve({});
      inspection.then(({ thumbnail }) => thumbnail?.release(), reject);
    });
    void inspection.then(resolve, reject).finally(cancel);
  });
}

export async function fetchUnlessTooLarge(file: PickedPdf): Promise<PickedPdf> {
  return file.fetch && file.bytes <= MAX_PDF_BYTES ? { ...file, bytes: await file.fetch() } : file;
}

/** Makes the file the draft's only page, in place of any earlier PDF. `Pages` gives it its turn. */
export async function storePdf(
  { clock, pdfs }: Pick<Platform, 'clock' | 'pdfs'>,
  captures: CaptureStore,
  incoming: IncomingPdf,
): Promise<PdfOutcome> {
  const { draft, file, startDraft } = incoming;
  if (!pdfs) return 'draftGone';
  if (file.bytes > MAX_PDF_BYTES) return 'tooLarge';
  const { thumbnail, ...found } = await inspectInTime(clock, pdfs, file);
  if ('fault' in found) return found.fault;
  const page = {
    ...describePdf(incoming, found, thumbnail),
    // A phone cannot read a PDF, nor a browser a placeholder, so sending does not wait for that.
    ...markUnread(draft.kind, pdfs.open && !found.isPlaceholder ? 0 : MOST_FAILED_READINGS),
  };
  const contents = { [page.thumbnailName]: thumbnail ?? file, [page.fileName]: file };
  try {
    const stored = await captures.writeWithFiles(contents, (all) => {
      const capture = all.get(draft.id) ?? startDraft();
      if (capture?.state !== 'draft' || hasPhotos(capture)) return undefined;
      return { ...afterPageLeft({ ...capture, pages: [] }), pages: [page] };
    });
    if (stored) return 'added';
    return hasPhotos(captures.get(draft.id)) ? 'hasPhotos' : 'draftGone';
  } catch (error) {
    if (error instanceof StorageError) return 'writeFailed';
    throw error;
  } finally {
    thumbnail?.release();
  }
}
