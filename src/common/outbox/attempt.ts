import type { Api } from '../api/client';
import { failedWith, isConnectionFailure } from '../api/failure';
import { sleep } from '../interfaces/sleep';
import { findDocType } from '../model/docTypes';
import type { Capture } from '../model/capture';
import { fail, markSent, putBack, startSending } from '../model/transitions';
import { StorageError } from '../storage/format';
import { costsAttempt, type Circumstances } from './attemptCost';
import type { ByteWindow } from './byteWindow';
import type { OutboxContext } from './context';
import { requireOnePaper } from './requireOnePaper';
import { sendCapture } from './sendCapture';
import type { Progress } from './progress';
import { describeFailure } from './sendFailure';

/** A request often fails just before the system reports the lost network or the suspension. */
const REPORT_LAG_MS = 1000;
const STALLED_MS = 2000;

export interface Attempt {
  /** Resolves, and never rejects, once the outcome is stored. */
  done: Promise<void>;
  /** Aborts its requests. A connection lost meanwhile does not count as a failed attempt. */
  cancel(): void;
  /** The network changed or the app was suspended, so a lost connection is not this item's fault. */
  excuse(): void;
  /** One dead zone costs one attempt, so this excuses the attempt unless it lost the link first. */
  noteOtherLostLink(): void;
  noteOtherProgress(): void;
  /** Whether the server has confirmed nothing for long enough that a user would call it stuck. */
  isStalled(): boolean;
}

export interface AttemptOptions {
  api: Api;
  window: ByteWindow;
  progress: Progress;
  /** No other attempt is running. */
  isFirst: boolean;
  onUnderWay(): void;
  /** The attempts that are running beside this one. */
  others(): Attempt[];
}

/** One try at sending one capture, from `queued` to `sent`, `failed` or `queued` again. */
export function startAttempt(
  context: OutboxContext,
  { id, kind, pages, uploadBegun = false }: Capture,
  { api, window, progress, isFirst, onUnderWay, others }: AttemptOptions,
): Attempt {
  const { platform, captures, session, pauseMonitor } = context;
  const { clock, files, log, records } = platform;
  const controller = new AbortController();
  const circumstances: Circumstances = { progress: 'nobody', excused: false };
  let lastProgressAt = clock.now();
  let hasLostLink = false;

  const excuse = (): void => void (circumstances.excused = true);
  const excuseOthers = (): void => others().forEach((other) => other.noteOtherLostLink());

  function reportToPauseMonitor(error: unknown): void {
    if (failedWith(error, 'serverFull')) pauseMonitor.reportServerFull();
    if (hasLostLink || !isConnectionFailure(error)) return;
    hasLostLink = true;
    // Two attempts that excused each other in turn would never fail.
    if (!circumstances.excused) excuseOthers();
    pauseMonitor.reportLostLink();
  }

  function onConfirmed(pageId: string, offset: number): void {
    if (!progress.record(pageId, offset)) return;
    lastProgressAt = clock.now();
    circumstances.progress = 'own';
    others().forEach((other) => other.noteOtherProgress());
  }

  function mayBeInterruption(error: unknown): boolean {
    const mayHaveSlept = failedWith(error, 'timeout') && !pauseMonitor.state.getState().foreground;
    return mayHaveSlept || failedWith(error, 'unreachable');
  }

  function forgetProgress(): void {
    pages.forEach((page) => progress.forget(page.id));
  }

  async function recordFailure(error: unknown): Promise<void> {
    reportToPauseMonitor(error);
    if (failedWith(error, 'kindDisabled', 'invalidFields', 'refused')) void session.refresh();
    if (mayBeInterruption(error) && costsAttempt(error, circumstances)) {
      await sleep(clock, REPORT_LAG_MS, controller.signal);
    }
    const charged = costsAttempt(error, circumstances);
    if (!failedWith(error, 'cancelled')) log.error('sending failed', error, { id, charged });
    if (!charged) return void (await captures.update(id, putBack));
    forgetProgress();
    const fields = findDocType(session.state.getState().account, kind)?.fields ?? [];
    const failure = describeFailure(error, fields, pages[0]?.pdf?.name);
    await captures.update(id, (capture) => fail(capture, failure, clock.now()));
  }

  async function run(): Promise<void> {
    if (!(await captures.update(id, startSending))) return;
    try {
      await requireOnePaper(context, id);
      const reply = await sendCapture({
        id,
        api,
        window,
        clock,
        isFirst,
        mayResume: uploadBegun,
        onConfirmed,
        forgetProgress,
        excuseFailure() {
          excuse();
          excuseOthers();
        },
        captures,
        files,
        records,
        signal: controller.signal,
        isPaused: () => pauseMonitor.state.getState().pause !== null,
        onUnderWay,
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
    excuse,
    cancel() {
      excuse();
      controller.abort();
    },
    noteOtherLostLink() {
      if (!hasLostLink) excuse();
    },
    noteOtherProgress() {
      if (circumstances.progress === 'nobody') circumstances.progress = 'others';
    },
    isStalled: () => Math.abs(clock.now() - lastProgressAt) >= STALLED_MS,
  };
}
