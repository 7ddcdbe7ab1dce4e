import type { Api } from '../api/client';
import { failedWith, isConnectionFailure } from '../api/failure';
import { docTypeOf } from '../capture/docTypes';
import type { Capture } from '../capture/model';
import { fail, markSent, putBack, startSending } from '../capture/transitions';
import { StorageError } from '../storage/format';
import type { ByteWindow } from './byteWindow';
import type { OutboxContext } from './context';
import { deliver } from './deliver';
import { verdictOn } from './verdict';

/** A request often fails just before the system reports the lost network or the suspension. */
const REPORT_LAG_MS = 1000;
const QUIET_MS = 2000;

export interface Attempt {
  /** Resolves, and never rejects, once the outcome is stored. */
  done: Promise<void>;
  /** A lost connection costs a cancelled attempt nothing. */
  cancel(): void;
  /** The network changed or the app was suspended, so a lost connection is not this item's fault. */
  excuse(): void;
  /** Whether the server has confirmed nothing for long enough that a user would call it stuck. */
  isQuiet(): boolean;
}

export interface AttemptHooks {
  onUnderWay(): void;
  /** This attempt is the one charged for a lost connection. */
  onLostLink(): void;
}

/** One try at sending one capture, from `queued` to `sent`, `failed` or `queued` again. */
export function startAttempt(
  { platform, captures, session, gate }: OutboxContext,
  { id, kind }: Capture,
  link: { api: Api; window: ByteWindow },
  hooks: AttemptHooks,
): Attempt {
  const { clock, files } = platform;
  const controller = new AbortController();
  const heardAt = clock.now();
  let excused = false;
  let reported = false;

  function reportToGate(error: unknown): void {
    if (failedWith(error, 'serverFull')) gate.reportServerFull();
    if (reported || !isConnectionFailure(error)) return;
    reported = true;
    if (!excused) hooks.onLostLink();
    gate.reportLostLink();
  }

  async function waitForExcuse(error: unknown): Promise<void> {
    const mayHaveSlept = failedWith(error, 'timeout') && !gate.state.getState().foreground;
    const mayBeExcused = mayHaveSlept || failedWith(error, 'unreachable');
    if (!mayBeExcused || excused) return;
    await new Promise<void>((resolve) => {
      const cancelTimer = clock.after(REPORT_LAG_MS, resolve);
      controller.signal.addEventListener('abort', () => {
        cancelTimer();
        resolve();
      });
    });
  }

  async function recordFailure(error: unknown): Promise<void> {
    reportToGate(error);
    if (failedWith(error, 'kindDisabled', 'invalidFields', 'refused')) void session.refresh();
    await waitForExcuse(error);
    const docType = docTypeOf(session.state.getState().account, kind);
    const verdict =
      excused && isConnectionFailure(error) ? 'wait' : verdictOn(error, docType?.fields ?? []);
    await captures.update(id, (capture) =>
      verdict === 'wait' ? putBack(capture) : fail(capture, verdict, clock.now()),
    );
  }

  async function run(): Promise<void> {
    if (!(await captures.update(id, startSending))) return;
    try {
      const receipt = await deliver({
        id,
        ...link,
        captures,
        files,
        signal: controller.signal,
        isPaused: () => gate.state.getState().pause !== null,
        onUnderWay: hooks.onUnderWay,
        onPageError: reportToGate,
      });
      await captures.update(id, (capture) => markSent(capture, receipt, clock.now()));
    } catch (error) {
      if (error instanceof StorageError) throw error;
      await recordFailure(error);
    }
  }

  return {
    // An item left in `sending` by a failed write is put back once writes work again.
    done: run().catch(gate.reportFailedWrite),
    cancel() {
      excused = true;
      controller.abort();
    },
    excuse: () => (excused = true),
    isQuiet: () => Math.abs(clock.now() - heardAt) >= QUIET_MS,
  };
}
