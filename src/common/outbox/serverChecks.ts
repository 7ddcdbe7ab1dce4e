import { Mutex } from 'async-mutex';
import { failedWith } from '../api/failure';
import { belongsTo, holdsAllSent, type Capture } from '../model/capture';
import type { Cancel } from '../interfaces/platform';
import type { CapturesState } from '../storage/captureStore';
import { awaitsAnswer, compareWithServer } from './compareWithServer';
import type { OutboxContext } from './context';
import type { PauseState } from './pauseMonitor';
import { isDueToLeaveHistory } from './retention';
import { settleDeletes } from './settleDeletes';
import { compareInstants, ownCaptures } from '../queries/captures';

const TICK_MS = 60_000;
const TICKS_BETWEEN_RESENDABLE_CHECKS = 15;
/** Edit goes ahead without an answer after this long. */
const EDIT_WAIT_MS = 3000;

/** Which captures a check asks about. Stored deletes are settled by every check. */
const SCOPES = {
  /** In doubt, with no scheduled retry that would find out. */
  inDoubt: (capture: Capture) => awaitsAnswer(capture) && !capture.retryAt,
  /** Sent, with its pages still on the phone, or about to be forgotten. */
  resendable: (capture: Capture, now: number) =>
    capture.state === 'sent' && (holdsAllSent(capture) || isDueToLeaveHistory(capture, now)),
  all: (capture: Capture) => capture.state === 'sent' || awaitsAnswer(capture),
};
type Scope = keyof typeof SCOPES;
type Selection = (capture: Capture, now: number) => boolean;

/** A document that the user took for unsent had reached the office: as it is, or before a change. */
export type LateArrival = 'arrivedAfterAll' | 'editedTooLate' | 'deletedTooLate';

/** Decides when to ask the server what became of the signed-in user's documents. */
export interface ServerChecks {
  start(): void;
  stop(): Promise<void>;
  /** Never rejects: a check that fails, or cannot be made now, stays due. */
  check(scope: Scope): Promise<void>;
  /** The same for the sent documents with these ids. */
  checkSent(serverDocIds: string[]): Promise<void>;
  /** Asks about one capture in doubt, and waits only briefly. */
  checkBeforeEdit(capture: Capture): Promise<void>;
  /** Until this is cancelled, checks leave the draft alone, even if the server has it. */
  keepDraftOpen(id: string): Cancel;
  /** Whether no screen keeps the draft open. */
  isClosed(id: string): boolean;
  /** Reports the signed-in user's late arrivals, while the app is in view. */
  onLateArrival(listener: (arrival: LateArrival) => void): Cancel;
}

function canAsk({ pause }: PauseState): boolean {
  return pause !== 'offline' && pause !== 'unreachable' && pause !== 'signIn';
}

export function createServerChecks(context: OutboxContext): ServerChecks {
  const { platform, captures, session, pauseMonitor } = context;
  const { clock, log } = platform;
  const mutex = new Mutex();
  const due = new Set<Selection>();
  const openDrafts = new Set<{ id: string }>();
  const listeners = new Set<(arrival: LateArrival) => void>();
  let stopping = new AbortController();
  let watchers: Cancel[] = [];
  let cancelTick: Cancel | undefined;
  /** Other accounts' captures, which a sign-in after a restore can hand to this one. */
  let othersIds = new Set<string>();

  const isClosed = (id: string): boolean => !Array.from(openDrafts).some((open) => open.id === id);

  function logFailure(error: unknown): void {
    if (!failedWith(error, 'cancelled')) log.error('server check failed', error);
  }

  function announce(arrived: Capture[], arrival: LateArrival): void {
    const { account } = session.state.getState();
    const visible = pauseMonitor.state.getState().foreground;
    if (visible && arrived.some((capture) => belongsTo(capture, account))) {
      listeners.forEach((listener) => listener(arrival));
    }
  }

  async function runDue(): Promise<void> {
    await captures.whenLoaded();
    const [{ account }, api] = [session.state.getState(), session.api()];
    if (due.size === 0 || watchers.length === 0) return;
    if (!account || !api || !canAsk(pauseMonitor.state.getState())) return;
    const selections = Array.from(due);
    due.clear();
    const { signal } = stopping;
    try {
      announce(await settleDeletes(context, account, api, signal), 'deletedTooLate');
      const asked = ownCaptures(captures.state.getState().all, account)
        .filter(
          (item) => isClosed(item.id) && selections.some((selects) => selects(item, clock.now())),
        )
        // Oldest first, so that a lost original is queued no later than its correction.
        .sort((a, b) => compareInstants(a.createdAt, b.createdAt));
      const arrived = await compareWithServer(context, api, asked, { signal, mayChange: isClosed });
      const edited = arrived.some(({ lateEdits }) => lateEdits);
      announce(arrived, edited ? 'editedTooLate' : 'arrivedAfterAll');
    } catch (error) {
      selections.forEach((selection) => due.add(selection));
      logFailure(error);
    }
  }

  function checkSelection(selection: Selection): Promise<void> {
    due.add(SCOPES.inDoubt).add(selection);
    return mutex.runExclusive(runDue);
  }

  const check = (scope: Scope): Promise<void> => checkSelection(SCOPES[scope]);

  function tick(count: number): void {
    cancelTick = clock.after(TICK_MS, () => {
      tick(count + 1);
      void check(count % TICKS_BETWEEN_RESENDABLE_CHECKS === 0 ? 'resendable' : 'inDoubt');
    });
  }

  function checkAccount(): void {
    const { account } = session.state.getState();
    const all = Array.from(captures.state.getState().all.values());
    othersIds = new Set(all.filter((item) => !belongsTo(item, account)).map(({ id }) => id));
    void check('all');
  }

  function onCapturesChange({ loaded, changed }: CapturesState, before: CapturesState): void {
    const isHandedOver = (id: string): boolean => {
      const capture = othersIds.has(id) ? captures.get(id) : undefined;
      return capture !== undefined && belongsTo(capture, session.state.getState().account);
    };
    if (loaded !== before.loaded || changed.some(isHandedOver)) checkAccount();
  }

  function onPauseChange(now: PauseState, before: PauseState): void {
    const reconnected = before.connection === 'offline' && now.connection !== 'offline';
    if (reconnected || (now.foreground && !before.foreground)) void check('resendable');
    else if (canAsk(now) && !canAsk(before)) void check('inDoubt');
  }

  return {
    check,
    isClosed,
    checkSent: (ids) =>
      checkSelection(({ state, serverDocId }) => state === 'sent' && ids.includes(serverDocId)),

    onLateArrival(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    start() {
      stopping = new AbortController();
      watchers = [
        captures.state.subscribe(onCapturesChange),
        pauseMonitor.state.subscribe(onPauseChange),
        session.state.subscribe(({ account, access }, before) => {
          const signedIn = access === 'granted' && before.access === 'signInNeeded';
          if (account && (signedIn || !belongsTo(account, before.account))) checkAccount();
        }),
      ];
      tick(1);
      checkAccount();
    },

    stop() {
      watchers.splice(0).forEach((unwatch) => unwatch());
      cancelTick?.();
      stopping.abort();
      return mutex.waitForUnlock();
    },

    async checkBeforeEdit(capture) {
      const api = session.api();
      if (!api || pauseMonitor.state.getState().connection === 'offline') return;
      const waiting = new AbortController();
      const cancelTimer = clock.after(EDIT_WAIT_MS, () => waiting.abort());
      const options = { signal: waiting.signal, mayChange: () => true };
      await compareWithServer(context, api, [capture], options)
        .catch(logFailure)
        .finally(cancelTimer);
    },

    keepDraftOpen(id) {
      const open = { id };
      openDrafts.add(open);
      return () => {
        openDrafts.delete(open);
        if (captures.get(id)?.mayHaveArrived) void check('inDoubt');
      };
    },
  };
}
