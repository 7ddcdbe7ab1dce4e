import { createStore } from 'zustand/vanilla';
import type { Observable } from '../utils/observable';
import type { Cancel, Connection, Platform } from '../interfaces/platform';
import type { Session } from '../session/session';
import type { SettingsStore } from '../storage/settingsStore';

const RECHECK_MS = 30_000;
/** Most cuts are brief, so the wait between probes starts here and doubles up to `RECHECK_MS`. */
const FIRST_PROBE_WAIT_MS = 2000;

/** Why nothing is being sent. `offline` and `unreachable` both read "Waiting for connection". */
export type Pause =
  | 'signIn'
  | 'unlicensed'
  | 'upgradeNeeded'
  | 'offline'
  | 'wifiOnly'
  | 'unreachable'
  | 'serverFull'
  | 'storage';

/** No event reports the end of these pauses, so a timer checks for it. */
const RECHECKED: (Pause | null)[] = ['unlicensed', 'upgradeNeeded', 'unreachable', 'serverFull'];

export interface PauseState {
  pause: Pause | null;
  connection: Connection;
  foreground: boolean;
  /** The outbox could not store its progress, and leaves storage alone until the next recheck. */
  writeFailed: boolean;
  /** An answer that may end the pause is awaited: the first network report, or a probe's. */
  checking: boolean;
}

/** Decides whether sending may go on, and watches for the end of each pause. */
export interface PauseMonitor {
  state: Observable<PauseState>;
  start(): Cancel;
  /** Asks the server, unless the link is known to be down. No answer counts as a lost link. */
  isServerReachable(): Promise<boolean>;
  /** Pauses until the server answers a probe. */
  reportLostLink(): void;
  /** Pauses until the next recheck. */
  reportServerFull(): void;
  /** Pauses until the next recheck. */
  reportFailedWrite(error?: unknown): void;
  /** Looks for the end of the pause now. It probes even if the system says "offline". */
  recheck(): void;
}

export function createPauseMonitor(
  { clock, log, network, lifecycle }: Platform,
  session: Session,
  settings: SettingsStore,
): PauseMonitor {
  const state = createStore<PauseState>(() => ({
    pause: 'offline',
    connection: 'offline',
    foreground: true,
    writeFailed: false,
    checking: true,
  }));
  let running = false;
  let networkKnown = false;
  let linkLost = false;
  let lossCount = 0;
  let serverFull = false;
  let probes = new AbortController();
  let probeWaitMs = RECHECK_MS;
  let latestCheck: Promise<unknown> | undefined;
  let cancelRecheck: Cancel | undefined;

  function findPause({ connection, writeFailed }: PauseState): Pause | null {
    const { access, serverVersion, signInPending } = session.state.getState();
    if (access === 'unlicensed') return 'unlicensed';
    if (connection === 'offline') return 'offline';
    if (access === 'signInNeeded') return signInPending ? 'unreachable' : 'signIn';
    if (serverVersion === 'outdated') return 'upgradeNeeded';
    if (connection === 'other' && settings.state.getState().wifiOnly) return 'wifiOnly';
    if (writeFailed) return 'storage';
    if (serverFull) return 'serverFull';
    return linkLost || serverVersion === 'unchecked' ? 'unreachable' : null;
  }

  function update(change: Partial<PauseState> = {}): void {
    const next = { ...state.getState(), ...change };
    const pause = findPause(next);
    if (running && (next.writeFailed || RECHECKED.includes(pause))) {
      cancelRecheck ??= clock.after(pause === 'unreachable' ? probeWaitMs : RECHECK_MS, () => {
        probeWaitMs = Math.min(2 * probeWaitMs, RECHECK_MS);
        check({ awaited: false });
      });
    }
    if (pause !== next.pause)
      log.info(pause ? 'sending paused' : 'sending resumed', { pause: pause ?? undefined });
    state.setState({ ...change, pause, checking: !networkKnown || latestCheck !== undefined });
  }

  /** Probes overlap, since a slow link may answer one only after the next is due. */
  async function probe(): Promise<boolean> {
    const lossesBefore = lossCount;
    // A failure shows in the log as a pause.
    const answer = await session
      .api()
      ?.info(probes.signal)
      .catch(() => undefined);
    if (!answer) return false;
    // The server may have answered before the link was lost.
    if (lossCount > lossesBefore) return probe();
    linkLost = false;
    // If the system still says offline, its report of the new link was missed: its kind is unknown.
    const wasOffline = state.getState().connection === 'offline';
    update(wasOffline ? { connection: 'other' } : {});
    if (wasOffline) void session.refresh();
    return true;
  }

  async function isServerReachable(): Promise<boolean> {
    if (linkLost || state.getState().connection === 'offline' || !session.api()) return false;
    if (await probe()) return true;
    reportLostLink();
    return false;
  }

  function reportLostLink(): void {
    lossCount++;
    if (linkLost) return;
    linkLost = true;
    probeWaitMs = FIRST_PROBE_WAIT_MS;
    // A check would end a full server's pause early. The one on its timer will probe.
    if (!serverFull) check();
  }

  /** Whether only a refresh of the session can end the pause, so that each check makes one. */
  function awaitsSession(): boolean {
    const { access, serverVersion, signInPending } = session.state.getState();
    return access === 'unlicensed' || serverVersion !== 'current' || signInPending;
  }

  /** Looks for the end of the pause. Nobody awaits the timer's checks, which may go on for ever. */
  function check({ awaited = true, evenOffline = false } = {}): void {
    cancelRecheck?.();
    cancelRecheck = undefined;
    serverFull = false;
    const offline = state.getState().connection === 'offline';
    const requests: Promise<unknown>[] = [];
    if (running && (evenOffline || !offline)) {
      if (linkLost || offline) requests.push(probe());
      if (!offline && awaitsSession()) requests.push(session.refresh());
    }
    const thisCheck = requests.length > 0 ? Promise.all(requests) : undefined;
    if (awaited) latestCheck = thisCheck;
    void thisCheck?.finally(() => {
      if (latestCheck === thisCheck) latestCheck = undefined;
      update();
    });
    update({ writeFailed: false });
  }

  function recheck(): void {
    check({ evenOffline: networkKnown });
  }

  function refreshSession(): void {
    const { connection, foreground } = state.getState();
    if (awaitsSession()) return;
    if (connection !== 'offline' && foreground) void session.refresh();
  }

  function onConnection(connection: Connection): void {
    networkKnown = true;
    if (connection === state.getState().connection) return update();
    // An answer that crossed the old link says nothing about this one.
    probes.abort();
    probes = new AbortController();
    update({ connection });
    refreshSession();
    check();
  }

  function onForeground(foreground: boolean): void {
    update({ foreground });
    if (!foreground) return;
    refreshSession();
    recheck();
  }

  return {
    state,
    recheck,
    isServerReachable,
    reportLostLink,

    start() {
      running = true;
      const watchers = [
        network.watch(onConnection),
        lifecycle.watch(onForeground),
        session.state.subscribe(({ access }, before) =>
          access === 'granted' && before.access !== 'granted' ? check() : update(),
        ),
        settings.state.subscribe(() => update()),
      ];
      return () => {
        running = false;
        watchers.forEach((cancel) => cancel());
        cancelRecheck?.();
        probes.abort();
      };
    },

    reportServerFull() {
      serverFull = true;
      cancelRecheck?.();
      cancelRecheck = undefined;
      update();
    },

    reportFailedWrite(error) {
      log.error('the outbox could not store its progress', error);
      update({ writeFailed: true });
    },
  };
}
