import { Mutex } from 'async-mutex';
import type { Api } from '../api/client';
import { isConnectionFailure } from '../api/failure';
import type { Cancel, Platform } from '../interfaces/platform';
import { belongsTo, toInstant, type Capture, type Owner } from '../model/capture';
import { HISTORY_KEPT_MS } from '../model/limits';
import type { Decline, OfficeRequest } from '../model/request';
import type { Outbox } from '../outbox/outbox';
import { ownCaptures } from '../queries/captures';
import { logUnlessShown } from '../session/logUnlessShown';
import type { Session } from '../session/session';
import type { CaptureStore } from '../storage/captureStore';
import type { RequestRecord } from '../storage/requestRecords';
import type { Observable } from '../utils/observable';
import { listUnsentDeclines } from './openRequests';
import { planAnswer } from './planAnswer';
import { createRequestStore } from './requestStore';

const RETRY_MS = 30_000;

/** What the office asks of the signed-in user. Answers need no signal, and reject with a `StorageError`. */
export interface Requests {
  state: Observable<RequestRecord>;
  start(): void;
  stop(): Promise<void>;
  whenLoaded(): Promise<void>;
  /** Fetches the requests, and what the office has changed in History. It never rejects. */
  refresh(): Promise<void>;
  /** The draft that answers it. If an answer or a correction is on its way already, it gives that. */
  startAnswer(request: OfficeRequest): Promise<Capture | undefined>;
  decline(requestId: string, decline: Decline): Promise<void>;
  /** Tries the unsent declines now, which a timer otherwise does. It never rejects. */
  sendDeclines(): Promise<void>;
}

export function createRequests(
  { clock, log, newId, records }: Platform,
  session: Session,
  captures: CaptureStore,
  outbox: Pick<Outbox, 'state' | 'checkWithServer'>,
): Requests {
  const store = createRequestStore(records, session);
  /** One call at a time, so that an older list cannot take the place of a newer one. */
  const calls = new Mutex();
  const stopping = new AbortController();
  const watchers: Cancel[] = [];
  let cancelRetry: Cancel | undefined;
  let isSendWaiting = false;

  async function sendDeclines(owner: Owner, api: Api): Promise<void> {
    for (const { requestId, reason, job } of listUnsentDeclines(await store.read(owner))) {
      await api.declineRequest(requestId, { reason, job }, stopping.signal);
      await store.update(owner, (record) => ({
        ...record,
        requests: record.requests.filter(({ id }) => id !== requestId),
      }));
    }
  }

  async function fetchUpdates(owner: Owner, api: Api): Promise<void> {
    const keptSince = toInstant(clock.now() - HISTORY_KEPT_MS);
    const known = await store.read(owner);
    const { requests, cursor, changedIds } = await api.updates(known.cursor, stopping.signal);
    // A check that fails stays due, and a launch checks everything, so the cursor may move on.
    if (!changedIds || changedIds.length > 0) void outbox.checkWithServer(changedIds);
    await store.update(owner, (record) => {
      const unsent = listUnsentDeclines({ ...record, requests });
      const declines = record.declines.filter(
        (one) => unsent.includes(one) || one.declinedAt > keptSince,
      );
      return { requests, cursor, declines };
    });
    await sendDeclines(owner, api);
  }

  function callIfOnline(work: (owner: Owner, api: Api) => Promise<void>): Promise<void> {
    return calls.runExclusive(async () => {
      const [{ account, access }, api] = [session.state.getState(), session.api()];
      const isOffline = outbox.state.getState().connection === 'offline';
      if (!account || !api || access === 'signInNeeded' || isOffline) return;
      if (stopping.signal.aborted) return;
      await work(account, api).catch((error: unknown) =>
        logUnlessShown(log, "the office's requests", error),
      );
    });
  }

  /** Goes on, whatever the screen, until the server has every decline. */
  function sendUnsent(): void {
    cancelRetry?.();
    if (stopping.signal.aborted || listUnsentDeclines(store.state.getState()).length === 0) return;
    cancelRetry = clock.after(RETRY_MS, sendUnsent);
    if (isSendWaiting) return;
    isSendWaiting = true;
    void calls.waitForUnlock().then(() => {
      isSendWaiting = false;
      return callIfOnline(sendDeclines);
    });
  }

  function load(): void {
    store.load().catch((error: unknown) => log.error('requests not read', error));
  }

  session.beforeRevoking((owner, api) =>
    sendDeclines(owner, api).catch((error: unknown) => {
      // Only a lost link may put the revoking off. The declines wait for the next sign-in.
      if (isConnectionFailure(error)) throw error;
      logUnlessShown(log, 'declines not sent', error);
    }),
  );

  return {
    state: store.state,
    whenLoaded: store.idle,
    refresh: () => callIfOnline(fetchUpdates),
    sendDeclines: () => callIfOnline(sendDeclines),

    start() {
      watchers.push(
        session.state.subscribe(({ account }, before) => {
          if (!account || !belongsTo(account, before.account)) load();
        }),
        store.state.subscribe(sendUnsent),
        outbox.state.subscribe(sendUnsent),
      );
      load();
    },

    async stop() {
      watchers.forEach((unwatch) => unwatch());
      stopping.abort();
      cancelRetry?.();
      await calls.waitForUnlock();
      await store.idle();
    },

    async startAnswer(request) {
      await captures.whenLoaded();
      let answer: Capture | undefined;
      await captures.write((all) => {
        const { account } = session.state.getState();
        if (!account) return [];
        const own = ownCaptures(all, account);
        const { capture, changed } = planAnswer(request, own, account, { newId, now: clock.now() });
        answer = capture;
        return changed;
      });
      return answer;
    },

    async decline(requestId, decline) {
      const { account } = session.state.getState();
      if (!account) return;
      const added = { ...decline, requestId, declinedAt: toInstant(clock.now()) };
      await store.update(account, (record) =>
        record.declines.some((one) => one.requestId === requestId)
          ? record
          : { ...record, declines: [...record.declines, added] },
      );
    },
  };
}
