import type { PickedPdf } from '../interfaces/pdfs';
import type { Jpeg, Platform } from '../interfaces/platform';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import { StorageError } from '../storage/format';
import { belongsTo, type Capture } from '../model/capture';
import { maskCardNumbers } from '../model/cardNumbers';
import { MAX_PDF_BYTES } from '../model/limits';
import { MOST_FAILED_READINGS, unread, type Page } from '../model/page';
import type { PdfFault } from '../utils/pdfFile';
import { newDraft } from '../model/transitions';
import { THUMBNAIL_SIZE } from '../scan/pageSizes';
import type { DraftRef } from './pages';
import { afterPageLeft } from './suggestions';

export type PdfOutcome = 'added' | 'draftGone' | 'hasPhotos' | 'writeFailed' | PdfFault;

export interface PdfImport {
  /** Makes the file the draft's only page, in place of any earlier PDF. It releases the file. */
  add(draft: DraftRef, file: PickedPdf): Promise<PdfOutcome>;
}

const hasPhotos = (capture: Capture | undefined): boolean =>
  capture?.pages.some((page) => !page.pdf) ?? false;

export function createPdfImport(
  { clock, newId, pdfs }: Platform,
  captures: CaptureStore,
  session: Session,
): PdfImport {
  function pageOf(draft: DraftRef, file: PickedPdf, pageCount?: number, thumbnail?: Jpeg): Page {
    const id = newId();
    return {
      id,
      localUri: `${id}.pdf`,
      thumbnailUri: thumbnail ? `${id}.thumb.jpg` : `${id}.pdf`,
      widthPx: thumbnail?.widthPx ?? 0,
      heightPx: thumbnail?.heightPx ?? 0,
      bytes: file.bytes,
      pdf: { name: maskCardNumbers(file.name), pageCount },
      ...unread(draft.kind),
      // A phone cannot read a PDF, so sending does not wait for a reading.
      ...(!pdfs?.open && { failedReadings: MOST_FAILED_READINGS }),
    };
  }

  async function add(draft: DraftRef, file: PickedPdf): Promise<PdfOutcome> {
    const { account } = session.state.getState();
    if (!account || !pdfs) return 'draftGone';
    if (file.bytes > MAX_PDF_BYTES) return 'tooLarge';
    const { thumbnail, ...found } = await pdfs.inspect(file, THUMBNAIL_SIZE);
    if ('fault' in found) return found.fault;
    const page = pageOf(draft, file, found.pageCount, thumbnail);
    const contents = { [page.thumbnailUri]: thumbnail ?? file, [page.localUri]: file };
    try {
      const stored = await captures.writeWithFiles(contents, (all) => {
        const ids = { id: draft.id, clientRequestId: newId() };
        const capture = all.get(draft.id) ?? newDraft(ids, draft.kind, account, clock.now());
        const isOpen =
          capture.state === 'draft' && belongsTo(capture, session.state.getState().account);
        if (!isOpen || hasPhotos(capture)) return undefined;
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

  return { add: (draft, file) => add(draft, file).finally(file.release) };
}
