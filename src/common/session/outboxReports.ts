import { failedWith, isConnectionFailure } from '../api/failure';
import type { Api } from '../api/client';
import type { Cancel, Platform } from '../interfaces/platform';
import { countCaptures } from '../queries/captures';
import type { CaptureStore } from '../storage/captureStore';
import type { Session } from './session';

/** Long enough for most documents to have gone, so that an ordinary send needs no report. */
const WAIT_MS = 15_000;
const RETRY_MS = 60_000;

/** Tells the server how many of the user's documents are unsent, beside the uploads and rarely. */
export function startOutboxReports(
  { clock, log }: Pick<Platform, 'clock' | 'log'>,
  session: Session,
  captures: Pick<CaptureStore, 'state'>,
): Cancel {
  const stopping = new AbortController();
  /** Without `unsent` after a failure, when the server may hold either number. */
  let told: { api: Api; unsent?: number } | undefined;
  let cancelTimer: Cancel | undefined;
  let reporting = false;

  function countUnsent(): number {
    return countCaptures(captures.state.getState().all, session.state.getState().account).unsent;
  }

  function schedule(ms: number): void {
    if (stopping.signal.aborted) return;
    cancelTimer ??= clock.after(ms, () => void report());
  }

  async function report(): Promise<void> {
    cancelTimer?.();
    cancelTimer = undefined;
    const [api, { access, serverOutdated }] = [session.api(), session.state.getState()];
    if (!api || access === 'signInNeeded' || serverOutdated) return;
    if (reporting || !captures.state.getState().loaded) return schedule(WAIT_MS);
    const unsent = countUnsent();
    if (told?.api === api && told.unsent === unsent) return;
    reporting = true;
    try {
      await api.reportOutbox({ unsent }, stopping.signal);
      told = { api, unsent };
    } catch (error) {
      told = { api };
      const isExpected =
        isConnectionFailure(error) || failedWith(error, 'cancelled', 'unauthorized');
      if (!isExpected) log.error('reporting the outbox failed', error);
      schedule(RETRY_MS);
    } finally {
      reporting = false;
    }
  }

  const watchers = [
    session.state.subscribe(() => schedule(WAIT_MS)),
    captures.state.subscribe(({ changed }) => {
      // A background run ends with its last document, and would leave the phone looking stuck.
      const mayBeDone =
        told?.unsent &&
        changed.some((id) => captures.state.getState().all.get(id)?.state === 'sent');
      if (mayBeDone && countUnsent() === 0) void report();
      else schedule(WAIT_MS);
    }),
  ];
  schedule(WAIT_MS);

  return () => {
    stopping.abort();
    cancelTimer?.();
    watchers.forEach((unwatch) => unwatch());
  };
}
