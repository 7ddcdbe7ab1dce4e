import { Mutex } from 'async-mutex';
import { isConnectionFailure } from '../api/failure';
import type { Api } from '../api/client';
import { MAX_REPORTED_USERS, type OutboxReport } from '../api/protocol';
import type { Cancel, Platform } from '../interfaces/platform';
import { belongsTo, type Owner } from '../model/capture';
import { countCaptures } from '../queries/captures';
import type { CaptureStore } from '../storage/captureStore';
import { loadDeviceId } from '../storage/deviceId';
import { logUnlessShown } from './logUnlessShown';
import type { Session } from './session';

/** Long enough for most documents to have gone, so that an ordinary send needs no report. */
const WAIT_MS = 15_000;
const RETRY_MS = 60_000;

type Counts = Required<Omit<OutboxReport, 'deviceId'>>;

/**
 * Tells the server how many documents are unsent here, for everyone who has signed in: beside the
 * uploads and rarely, and once more as a user leaves.
 */
export function startOutboxReports(
  platform: Pick<Platform, 'clock' | 'log' | 'records' | 'newId'>,
  session: Session,
  captures: Pick<CaptureStore, 'state' | 'whenLoaded'>,
): Cancel {
  const { clock, log } = platform;
  const stopping = new AbortController();
  /** One at a time, so that older counts do not overtake newer ones. */
  const sending = new Mutex();
  /** Without `counts` after a failure, when the server may hold either. */
  let told: { api: Api; counts?: Counts } | undefined;
  let cancelTimer: Cancel | undefined;

  function countUnsent(owner: Owner | null): number {
    return countCaptures(captures.state.getState().all, owner).unsent;
  }

  function countAllUsers(reporter: Owner): Counts {
    const others = session.state
      .getState()
      .people.filter((one) => one.serverId === reporter.serverId && !belongsTo(one, reporter))
      .slice(-MAX_REPORTED_USERS)
      .map((one) => ({ userId: one.userId, unsent: countUnsent(one) }));
    return { others, unsent: countUnsent(reporter) };
  }

  function send(reporter: Owner, api: Api): Promise<void> {
    return sending.runExclusive(async () => {
      await captures.whenLoaded();
      const counts = countAllUsers(reporter);
      if (told?.api === api && JSON.stringify(told.counts) === JSON.stringify(counts)) return;
      told = { api };
      const deviceId = await loadDeviceId(platform);
      const { removedUserIds } = await api.reportOutbox({ ...counts, deviceId }, stopping.signal);
      // Or a removed person could still sign in here with no connection.
      for (const userId of removedUserIds) await session.hashes.forget({ ...reporter, userId });
      told = { api, counts };
    });
  }

  function schedule(ms: number): void {
    if (stopping.signal.aborted) return;
    cancelTimer ??= clock.after(ms, report);
  }

  function report(): void {
    cancelTimer?.();
    cancelTimer = undefined;
    const [api, { account, access, serverVersion }] = [session.api(), session.state.getState()];
    if (!api || !account || access === 'signInNeeded' || serverVersion !== 'current') return;
    if (sending.isLocked()) return schedule(WAIT_MS);
    send(account, api).catch((error: unknown) => {
      logUnlessShown(log, 'reporting the outbox failed', error);
      schedule(RETRY_MS);
    });
  }

  session.beforeRevoking((owner, api) =>
    send(owner, api).catch((error: unknown) => {
      // Only a lost link may put the revoking off, since that would fail too.
      if (isConnectionFailure(error)) throw error;
      logUnlessShown(log, 'reporting the outbox failed', error);
    }),
  );

  const watchers = [
    session.state.subscribe(() => schedule(WAIT_MS)),
    captures.state.subscribe(({ changed, all }) => {
      // A background run ends with its last document, and would leave the phone looking stuck.
      const mayBeDone = told?.counts?.unsent && changed.some((id) => all.get(id)?.state === 'sent');
      if (mayBeDone && countUnsent(session.state.getState().account) === 0) report();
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
