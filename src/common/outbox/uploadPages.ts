import type { Api } from '../api/client';
import { ApiError, failedWith } from '../api/failure';
import type { Capture } from '../model/capture';
import { pageWithCardNumber, withPage, type Page } from '../model/page';
import type { Files, Records } from '../interfaces/platform';
import type { CaptureStore } from '../storage/captureStore';
import { FULL_BYTES, type Leave } from './byteWindow';
import { uploadPage, type PageSending } from './uploadPage';
import { UnsendableError } from './sendFailure';

export interface Sending extends PageSending {
  id: string;
  api: Api;
  captures: CaptureStore;
  files: Files;
  records: Records;
  /** No other document was on its way when this one began. */
  isFirst: boolean;
  isPaused(): boolean;
  /** The server has dropped pages, so their bytes count as progress again. */
  forgetProgress(): void;
  /** All of its pages are on their way, so the next document may start. */
  onUnderWay(): void;
  /** A page failed. Called at once, while the other pages are still in flight. */
  onPageError(error: unknown): void;
}

/** Gives the latest record, or throws if sending must stop. Called before every request. */
export function requireStillSending({ id, captures, signal, isPaused }: Sending): Capture {
  const capture = captures.get(id);
  if (capture?.state !== 'sending' || signal.aborted || isPaused())
    throw new ApiError({ kind: 'cancelled' });
  const cardPage = pageWithCardNumber(capture);
  if (cardPage >= 0) throw new UnsendableError({ code: 'cardNumber', page: cardPage + 1 });
  return capture;
}

export async function uploadPages(sending: Sending): Promise<void> {
  const { id, captures, window, signal } = sending;
  const errors: unknown[] = [];

  async function upload(page: Page, leaveWindow: Leave): Promise<void> {
    let uploadedRef: string | undefined;
    try {
      uploadedRef = await uploadPage(sending, page, () => requireStillSending(sending));
    } catch (error) {
      sending.onPageError(error);
      throw error;
    } finally {
      leaveWindow();
    }
    await captures.update(id, (capture) => withPage(capture, page.id, { uploadedRef }));
  }

  const uploads: Promise<unknown>[] = [];
  const keepError = (error: unknown): void => void errors.push(error);
  const pages = requireStillSending(sending).pages.filter((page) => !page.uploadedRef);
  for (const page of pages) {
    const leaveWindow = await window.enter(page.bytes, signal).catch(keepError);
    if (!leaveWindow || errors.length > 0) {
      if (leaveWindow) leaveWindow();
      break;
    }
    uploads.push(upload(page, leaveWindow).catch(keepError));
  }
  // The first document has the link to itself if it can fill it, so that it is confirmed soonest.
  const bytes = pages.reduce((sum, page) => sum + page.bytes, 0);
  if (sending.isFirst && bytes >= FULL_BYTES / 2) await Promise.all(uploads);
  sending.onUnderWay();
  // Pages in flight may finish after a neighbour fails, so that their bytes are not wasted.
  await Promise.all(uploads);
  if (errors.length > 0) throw errors.find((error) => !failedWith(error, 'cancelled')) ?? errors[0];
}
