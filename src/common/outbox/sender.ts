import { toInstant, type Capture } from '../model/capture';
import { putBack, retryIfDue } from '../model/transitions';
import type { Cancel } from '../interfaces/platform';
import type { CapturesState } from '../storage/captureStore';
import { startAttempt, type Attempt } from './attempt';
import { createBacklog } from './backlog';
import { createByteWindow } from './byteWindow';
import type { OutboxContext } from './context';
import type { PauseState, Pause } from './pauseMonitor';
import { createProgress } from './progress';
import { createCardCheckWaits } from './cardCheckWaits';

/** Timers stand still while a device sleeps, so a long wait is measured again this often. */
const LONGEST_TIMER_MS = 60_000;

/** Under these pauses, requests in flight are left to finish. */
const PAUSES_WITHOUT_CANCEL: Pause[] = ['unreachable', 'serverFull', 'storage'];

/** Sends the signed-in user's queued captures, oldest first, unless sending is paused. */
export interface Sender {
  start(): void;
  stop(): Promise<void>;
  /** Looks for the server now, and restarts the attempts that have stalled. */
  retryNow(): void;
  /** Looks for the server, and resolves once nothing more can be sent now. */
  whenIdle(): Promise<void>;
  /** Runs `action` after cancelling these captures' attempts, and starts none for them meanwhile. */
  withSendingStopped<T>(ids: string[], action: () => Promise<T>): Promise<T>;
}

export function createSender(context: OutboxContext): Sender {
  const { platform, captures, session, pauseMonitor } = context;
  const { clock } = platform;
  const window = createByteWindow(clock);
  const progress = createProgress();
  const backlog = createBacklog(captures, session);
  const cardChecks = createCardCheckWaits(clock, context.recognition, sendNext);
  const attempts = new Map<string, Attempt>();
  const stoppedIdSets = new Set<Set<string>>();
  const idleWaiters: (() => void)[] = [];
  let watchers: Cancel[] = [];
  let cancelTimer: Cancel | undefined;
  /** The attempt whose pages are waiting for the window. The next one starts behind it. */
  let waitingForWindowId: string | undefined;
  let requeuing = false;

  function isAvailable({ id }: Capture): boolean {
    return !attempts.has(id) && !Array.from(stoppedIdSets).some((stoppedIds) => stoppedIds.has(id));
  }

  /** Items that a crash or a failed write left in `sending`, and retries that are due. */
  function dueForQueue(): (Capture | undefined)[] {
    const now = toInstant(clock.now());
    return [
      ...backlog.filter('sending', isAvailable).map(putBack),
      ...backlog.filter('failed', isAvailable).map((capture) => retryIfDue(capture, now)),
    ];
  }

  function requeue(): void {
    requeuing = true;
    void captures
      .write(dueForQueue)
      .catch(pauseMonitor.reportFailedWrite)
      .finally(() => {
        requeuing = false;
        sendNext();
      });
  }

  function begin(capture: Capture): void {
    const api = session.api();
    if (!api) return;
    const { id } = capture;
    const onUnderWay = (): void => {
      if (waitingForWindowId === id) waitingForWindowId = undefined;
      sendNext();
    };
    const others = (): Attempt[] => Array.from(attempts.values()).filter((one) => one !== attempt);
    waitingForWindowId = id;
    const options = { api, window, progress, isFirst: attempts.size === 0, onUnderWay, others };
    const attempt: Attempt = startAttempt(context, capture, options);
    attempts.set(id, attempt);
    void attempt.done.then(() => {
      attempts.delete(id);
      onUnderWay();
    });
  }

  function isIdle(): boolean {
    const { pause, writeFailed, checking } = pauseMonitor.state.getState();
    if (watchers.length === 0) return true;
    if (!captures.state.getState().loaded || requeuing || attempts.size > 0) return false;
    return pause || writeFailed ? !checking : !backlog.first('queued', isAvailable);
  }

  function sendNext(): void {
    startNext();
    if (idleWaiters.length > 0 && isIdle()) idleWaiters.splice(0).forEach((resolve) => resolve());
  }

  function startNext(): void {
    cancelTimer?.();
    const { pause, writeFailed } = pauseMonitor.state.getState();
    if (watchers.length === 0 || !captures.state.getState().loaded || requeuing || writeFailed) {
      return;
    }
    const now = clock.now();
    const nextRetry = backlog.first('failed', isAvailable);
    const retryIsDue = nextRetry && retryIfDue(nextRetry, toInstant(now));
    if (retryIsDue || backlog.first('sending', isAvailable)) return requeue();
    if (nextRetry?.retryAt) {
      const waitMs = Date.parse(nextRetry.retryAt) - now;
      cancelTimer = clock.after(Math.min(waitMs, LONGEST_TIMER_MS), sendNext);
    }
    if (pause || waitingForWindowId) return;
    const next = backlog.first('queued', (item) => isAvailable(item) && !cardChecks.mustWait(item));
    if (next) begin(next);
  }

  function onCapturesChange({ changed }: CapturesState): void {
    backlog.update(changed);
    sendNext();
  }

  function onPauseChange(now: PauseState, before: PauseState): void {
    if (now.connection !== before.connection || now.foreground !== before.foreground) {
      attempts.forEach((attempt) => attempt.excuse());
    }
    if (now.pause && !PAUSES_WITHOUT_CANCEL.includes(now.pause)) {
      attempts.forEach((attempt) => attempt.cancel());
    }
    sendNext();
  }

  async function cancel(ids: string[]): Promise<void> {
    const running = ids.flatMap((id) => attempts.get(id) ?? []);
    running.forEach((attempt) => attempt.cancel());
    await Promise.all(running.map((attempt) => attempt.done));
  }

  return {
    start() {
      watchers = [
        captures.state.subscribe(onCapturesChange),
        pauseMonitor.state.subscribe(onPauseChange),
        pauseMonitor.start(),
      ];
      sendNext();
    },

    async stop() {
      watchers.splice(0).forEach((unwatch) => unwatch());
      cancelTimer?.();
      cardChecks.cancel();
      await cancel(Array.from(attempts.keys()));
      sendNext();
    },

    retryNow() {
      attempts.forEach((attempt) => attempt.isStalled() && attempt.cancel());
      pauseMonitor.recheck();
    },

    whenIdle() {
      // A background run wakes an app that the system may have frozen in mid-request.
      attempts.forEach((attempt) => attempt.excuse());
      pauseMonitor.recheck();
      return new Promise((resolve) => {
        idleWaiters.push(resolve);
        sendNext();
      });
    },

    async withSendingStopped(ids, action) {
      const stoppedIds = new Set(ids);
      stoppedIdSets.add(stoppedIds);
      try {
        await cancel(ids);
        return await action();
      } finally {
        stoppedIdSets.delete(stoppedIds);
        sendNext();
      }
    },
  };
}
