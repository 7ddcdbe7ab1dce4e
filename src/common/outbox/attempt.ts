import type { Api } from '../api/client';
import { ApiError, failedWith, isConnectionFailure } from '../api/failure';
import { docTypeOf } from '../model/docTypes';
import type { Capture } from '../model/capture';
import { fail, markSent, putBack, startSending } from '../model/transitions';
import { StorageError } from '../storage/format';
import type { ByteWindow } from './byteWindow';
import type { OutboxContext } from './context';
import { sendCapture } from './sendCapture';
import type { Progress } from './progress';
import { sendFailureOf } from './sendFailure';

/** A request often fails just before the system reports the lost network or the suspension. */
const REPORT_LAG_MS = 1000;
const STALLED_MS = 2000;

export interface Attempt {
  /** Resolves, and never rejects, once the outcome is stored. */
  done: Promise<void>;
  /** Aborts its requests. A connection lost meanwhile does not count as a failed attempt. */
  cancel(): void;
  /** The network changed or the app was suspended, so a lost connection is not this item's fault. */
  markInterrupted(): void;
  /** Another attempt lost the link. That excuses this one, unless it had lost the link already. */
  markLinkLost(): void;
  /** Whether the server has confirmed nothing for long enough that a user would call it stuck. */
  isStalled(): boolean;
}

export interface AttemptLink {
  api: Api;
  window: ByteWindow;
  progress: Progress;
  /** No other attempt is running. */
  isFirst: boolean;
}

export interface AttemptHooks {
  onUnderWay(): void;
  /** This attempt met a lost connection first, so no other is charged for it. */
  onLostLink(): void;
}

/** One try at sending one capture, from `queued` to `sent`, `failed` or `queued` again. */
export function startAttempt(
  { platform, captures, session, pauseMonitor }: OutboxContext,
  { id, kind, pages, uploadBegun = false }: Capture,
  { api, window, progress, isFirst }: AttemptLink,
  hooks: AttemptHooks,
): Attempt {
  const { clock, files, log, records } = platform;
  const controller = new AbortController();
  const advancesAtStart = progress.advances();
  let lastProgressAt = clock.now();
  let advanced = false;
  let interrupted = false;
  let reported = false;

  function reportToPauseMonitor(error: unknown): void {
    if (failedWith(error, 'serverFull')) pauseMonitor.reportServerFull();
    if (reported || !isConnectionFailure(error)) return;
    reported = true;
    if (!interrupted) hooks.onLostLink();
    pauseMonitor.reportLostLink();
  }

  function onConfirmed(pageId: string, offset: number): void {
    if (!progress.record(pageId, offset)) return;
    advanced = true;
    lastProgressAt = clock.now();
  }

  /** A lost connection is not counted while uploads advance, since they will finish in the end. */
  function costsNoAttempt(error: unknown): boolean {
    if (!isConnectionFailure(error)) return false;
    if (interrupted) return true;
    if (failedWith(error, 'unreachable', 'timeout')) return progress.advances() > advancesAtStart;
    const isAskedToWait =
      error instanceof ApiError &&
      'retryAfterMs' in error.failure &&
      error.failure.retryAfterMs > 0;
    return advanced && !isAskedToWait;
  }

  async function waitForInterruptionReport(error: unknown): Promise<void> {
    const mayHaveSlept = failedWith(error, 'timeout') && !pauseMonitor.state.getState().foreground;
    const mayBeInterrupted = mayHaveSlept || failedWith(error, 'unreachable');
    if (!mayBeInterrupted || costsNoAttempt(error)) return;
    await new Promise<void>((resolve) => {
      const cancelTimer = clock.after(REPORT_LAG_MS, resolve);
      controller.signal.addEventListener('abort', () => {
        cancelTimer();
        resolve();
      });
    });
  }

  function forgetProgress(): void {
    pages.forEach((page) => progress.forget(page.id));
  }

  async function recordFailure(error: unknown): Promise<void> {
    reportToPauseMonitor(error);
    if (failedWith(error, 'kindDisabled', 'invalidFields', 'refused')) void session.refresh();
    // A 1.0 server knows no resumable uploads.
    if (failedWith(error, 'notFound')) await session.checkVersion();
    await waitForInterruptionReport(error);
    const docType = docTypeOf(session.state.getState().account, kind);
    const waits = costsNoAttempt(error) || session.state.getState().serverOutdated;
    const outcome = waits
      ? 'wait'
      : sendFailureOf(error, docType?.fields ?? [], pages[0]?.pdf?.name);
    if (outcome !== 'wait') forgetProgress();
    if (!failedWith(error, 'cancelled')) {
      log.error('sending failed', error, { id, charged: outcome !== 'wait' });
    }
    await captures.update(id, (capture) =>
      outcome === 'wait' ? putBack(capture) : fail(capture, outcome, clock.now()),
    );
  }

  async function run(): Promise<void> {
    const begin = (capture: Capture): Capture | undefined =>
      startSending({ ...capture, uploadBegun: true });
    if (!(await captures.update(id, begin))) return;
    try {
      const reply = await sendCapture({
        id,
        api,
        window,
        clock,
        isFirst,
        mayResume: uploadBegun,
        onConfirmed,
        forgetProgress,
        onUnprovenFailure() {
          hooks.onLostLink();
          interrupted = true;
        },
        captures,
        files,
        records,
        signal: controller.signal,
        isPaused: () => pauseMonitor.state.getState().pause !== null,
        onUnderWay: hooks.onUnderWay,
        onPageError: reportToPauseMonitor,
      });
      forgetProgress();
      await captures.update(id, (capture) => markSent(capture, reply, clock.now()));
    } catch (error) {
      if (error instanceof StorageError) throw error;
      await recordFailure(error);
    }
  }

  return {
    // An item left in `sending` by a failed write is put back once writes work again.
    done: run().catch(pauseMonitor.reportFailedWrite),
    cancel() {
      interrupted = true;
      controller.abort();
    },
    markInterrupted: () => (interrupted = true),
    markLinkLost: () => (interrupted ||= !reported),
    isStalled: () => Math.abs(clock.now() - lastProgressAt) >= STALLED_MS,
  };
}
