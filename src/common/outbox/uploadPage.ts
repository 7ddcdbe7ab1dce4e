import type { PageCalls, UploadStatus } from '../api/pageCalls';
import { failedWith } from '../api/failure';
import type { Page } from '../model/capture';
import type { Cancel, Clock } from '../interfaces/platform';
import type { ByteWindow, Piece } from './byteWindow';

/** While a piece is in flight, the server is asked this often how much of it has arrived. */
const ASK_EVERY_MS = 4000;
/** A status request can hang on a dead connection, so the next does not wait for its answer. */
const MOST_STATUS_REQUESTS = 3;
const UNTIL_FIRST_ANSWER_MS = 1500;
/** How often the server may turn out to hold less than it had confirmed. */
const MOST_SETBACKS = 2;

export interface PageSending {
  api: PageCalls;
  clock: Clock;
  window: ByteWindow;
  signal: AbortSignal;
  /** An earlier attempt may have left part of a page on the server. */
  mayResume: boolean;
  onConfirmed(pageId: string, offset: number): void;
  /** Makes the coming failure free, since bytes may have arrived unseen. Smaller pieces follow. */
  excuseFailure(): void;
}

/** Asks how far a page has got while a piece is on its way, and says when that is further. */
function watchProgress(
  { api, clock, signal, onConfirmed }: PageSending,
  pageId: string,
  from: number,
  onProgress: () => void,
): Cancel {
  let furthest = from;
  let statusRequests = 0;
  let isAnswered = false;

  async function ask(): Promise<void> {
    cancelTimer = clock.after(isAnswered ? ASK_EVERY_MS : UNTIL_FIRST_ANSWER_MS, () => void ask());
    if (statusRequests === MOST_STATUS_REQUESTS) return;
    statusRequests++;
    // No answer is no progress, and the piece's own deadline deals with that.
    const status = await api.uploadStatus(pageId, signal).catch(() => undefined);
    statusRequests--;
    isAnswered = true;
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

async function sendPiece(
  sending: PageSending,
  page: Page,
  start: number,
  piece: Piece,
): Promise<UploadStatus> {
  let hasMoved = false;
  try {
    const status = await sending.api.sendPiece(
      page,
      { start, end: start + piece.bytes },
      {
        signal: sending.signal,
        watchProgress: (onProgress) =>
          watchProgress(sending, page.id, start, () => {
            hasMoved = true;
            onProgress();
          }),
      },
    );
    piece.arrived();
    return status;
  } catch (error) {
    // A proxy that buffers requests hides their progress, and then only small pieces show any.
    const mayBeHidden = failedWith(error, 'timeout') && !hasMoved;
    if (mayBeHidden && piece.mayOutlastTimeout()) sending.excuseFailure();
    // While the server is full, each new try then wastes only one small piece.
    if (mayBeHidden || failedWith(error, 'serverFull')) piece.wasStuck();
    else if (failedWith(error, 'unreachable', 'timeout')) piece.wasCut();
    throw error;
  }
}

/** Sends what the server lacks of a page, and resolves with its ref. `checkMayGoOn` may throw. */
export async function uploadPage(
  sending: PageSending,
  page: Page,
  checkMayGoOn: () => void,
): Promise<string> {
  const askStatus = (): Promise<UploadStatus> => sending.api.uploadStatus(page.id, sending.signal);
  let setbacks = 0;

  async function recover(error: unknown, start: number, piece: Piece): Promise<UploadStatus> {
    const isOutOfStep = start > 0 && failedWith(error, 'wrongOffset', 'notFound');
    if (!isOutOfStep && !failedWith(error, 'unreachable')) throw error;
    const status = await askStatus().catch((unanswered: unknown) => {
      if (!isOutOfStep && piece.canShrink) sending.excuseFailure();
      throw unanswered;
    });
    if (status.offset > start || (isOutOfStep && ++setbacks <= MOST_SETBACKS)) return status;
    throw error;
  }

  checkMayGoOn();
  let status: UploadStatus = sending.mayResume ? await askStatus() : { offset: 0 };
  for (;;) {
    const { offset, uploadedRef } = status;
    sending.onConfirmed(page.id, offset);
    if (uploadedRef) return uploadedRef;
    checkMayGoOn();
    const piece = sending.window.startPiece(page.bytes - offset);
    status = await sendPiece(sending, page, offset, piece).catch((error: unknown) =>
      recover(error, offset, piece),
    );
  }
}
