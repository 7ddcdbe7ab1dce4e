import type { PageCalls, UploadStatus } from '../api/calls/pages';
import { failedWith } from '../api/failure';
import type { Page } from '../capture/model';
import type { Cancel, Clock } from '../platform/types';
import type { ByteWindow } from './byteWindow';

/** A piece that takes longer than this is asked after, as often. */
const ASK_EVERY_MS = 5000;
/** A question can go down a dead connection, so the next does not wait for its answer. */
const MOST_OPEN_QUESTIONS = 3;
/** How often the server may turn out to hold less than it had confirmed. */
const MOST_SETBACKS = 2;

export interface PageLink {
  api: PageCalls;
  clock: Clock;
  window: ByteWindow;
  signal: AbortSignal;
  /** An earlier attempt may have left part of a page on the server. */
  mayResume: boolean;
  onConfirmed(pageId: string, offset: number): void;
  /** A timeout is coming that a link which is merely slow would explain. */
  onOverload(): void;
}

/** Asks how far a page has got while a piece is on its way, and says when that is further. */
function watchProgress(
  { api, clock, signal, onConfirmed }: PageLink,
  pageId: string,
  from: number,
  onProgress: () => void,
): Cancel {
  let furthest = from;
  let openQuestions = 0;

  async function ask(): Promise<void> {
    cancelTimer = clock.after(ASK_EVERY_MS, () => void ask());
    if (openQuestions === MOST_OPEN_QUESTIONS) return;
    openQuestions++;
    // No answer is no progress, and the piece's own deadline deals with that.
    const status = await api.uploadStatus(pageId, signal).catch(() => undefined);
    openQuestions--;
    if (!status || status.offset <= furthest) return;
    furthest = status.offset;
    onConfirmed(pageId, furthest);
    onProgress();
  }

  let cancelTimer = clock.after(ASK_EVERY_MS, () => void ask());
  return () => {
    cancelTimer();
    furthest = Infinity;
  };
}

async function sendPiece(link: PageLink, page: Page, start: number): Promise<UploadStatus> {
  const piece = link.window.startPiece(page.bytes - start);
  try {
    const status = await link.api.sendPiece(
      page,
      { start, end: start + piece.bytes },
      {
        signal: link.signal,
        watchProgress: (onProgress) => watchProgress(link, page.id, start, onProgress),
      },
    );
    piece.arrived();
    return status;
  } catch (error) {
    if (failedWith(error, 'timeout') && piece.mayBeTooLarge()) link.onOverload();
    if (failedWith(error, 'unreachable')) piece.wasCut();
    // While the server is full, each new try then wastes one small piece.
    if (failedWith(error, 'timeout', 'serverFull')) piece.wasStuck();
    throw error;
  }
}

/** Sends what the server lacks of a page, and resolves with its ref. `checkMayGoOn` may throw. */
export async function uploadPage(
  link: PageLink,
  page: Page,
  checkMayGoOn: () => void,
): Promise<string> {
  const askStatus = (): Promise<UploadStatus> => link.api.uploadStatus(page.id, link.signal);
  let setbacks = 0;

  async function recover(error: unknown, start: number): Promise<UploadStatus> {
    const isOutOfStep = start > 0 && failedWith(error, 'wrongOffset', 'notFound');
    if (!isOutOfStep && !failedWith(error, 'unreachable')) throw error;
    const status = await askStatus();
    if (status.offset > start || (isOutOfStep && ++setbacks <= MOST_SETBACKS)) return status;
    throw error;
  }

  checkMayGoOn();
  let status: UploadStatus = link.mayResume ? await askStatus() : { offset: 0 };
  for (;;) {
    const { offset, uploadedRef } = status;
    link.onConfirmed(page.id, offset);
    if (uploadedRef) return uploadedRef;
    checkMayGoOn();
    status = await sendPiece(link, page, offset).catch((error: unknown) => recover(error, offset));
  }
}
