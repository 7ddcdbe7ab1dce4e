import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';
import type { Cancel, Connection, Platform } from '../platform/types';
import type { Session } from '../session/session';
import type { SettingsStore } from '../storage/settingsStore';

const RECHECK_MS = 30_000;

/** Why nothing is being sent. `offline` and `unreachable` both read "Waiting for connection". */
export type Pause = 'signIn' | 'unlicensed' | 'offline' | 'wifiOnly' | 'unreachable' | 'storage';

export interface GateState {
  pause: Pause | null;
  connection: Connection;
  foreground: boolean;
  /** The outbox could not store its progress, and leaves storage alone until the next recheck. */
  writeFailed: boolean;
}

/** Decides whether sending may go on, and watches for the end of each pause. */
export interface Gate {
  state: Observable<GateState>;
  start(): Cancel;
  /** Pauses until the server answers a probe. */
  reportLostLink(): void;
  /** Pauses until the next recheck. */
  reportFailedWrite(): void;
  recheck(): void;
}

export function createGate(
  { clock, network, lifecycle }: Platform,
  session: Session,
  settings: SettingsStore,
): Gate {
  const state = createStore<GateState>(() => ({
    pause: 'offline',
    connection: 'offline',
    foreground: true,
    writeFailed: false,
  }));
  let running = false;
  let linkLost = false;
  let probe: AbortController | undefined;
  let cancelRecheck: Cancel | undefined;

  function pauseOn({ connection, writeFailed }: GateState): Pause | null {
    const { access } = session.state.getState();
    if (access === 'unlicensed') return 'unlicensed';
    if (connection === 'offline') return 'offline';
    if (access === 'signInNeeded') return 'signIn';
    if (connection === 'other' && settings.state.getState().wifiOnly) return 'wifiOnly';
    if (writeFailed) return 'storage';
    return linkLost ? 'unreachable' : null;
  }

  function update(change: Partial<GateState> = {}): void {
    const next = { ...state.getState(), ...change };
    const pause = pauseOn(next);
    if (running && (next.writeFailed || pause === 'unlicensed' || pause === 'unreachable')) {
      cancelRecheck ??= clock.after(RECHECK_MS, recheck);
    }
    state.setState({ ...change, pause });
  }

  function startProbe(): void {
    probe?.abort();
    probe = new AbortController();
    session
      .api()
      ?.info(probe.signal)
      .then(
        () => {
          linkLost = false;
          update();
        },
        // The next recheck is already on the clock.
        () => undefined,
      );
  }

  function recheck(): void {
    cancelRecheck?.();
    cancelRecheck = undefined;
    if (running && state.getState().connection !== 'offline') {
      if (linkLost) startProbe();
      if (session.state.getState().access === 'unlicensed') void session.refresh();
    }
    update({ writeFailed: false });
  }

  function wake(change: Partial<GateState>): void {
    update(change);
    const { connection, foreground } = state.getState();
    if (connection === 'offline' || !foreground) return;
    if (session.state.getState().access !== 'unlicensed') void session.refresh();
    recheck();
  }

  return {
    state,
    recheck,

    start() {
      running = true;
      const watchers = [
        network.watch((connection) => {
          if (connection !== state.getState().connection) wake({ connection });
        }),
        lifecycle.watch((foreground) => wake({ foreground })),
        session.state.subscribe(({ access }, before) =>
          access === 'granted' && before.access !== 'granted' ? recheck() : update(),
        ),
        settings.state.subscribe(() => update()),
      ];
      return () => {
        running = false;
        watchers.forEach((cancel) => cancel());
        cancelRecheck?.();
        probe?.abort();
      };
    },

    reportLostLink() {
      if (linkLost) return;
      linkLost = true;
      recheck();
    },

    reportFailedWrite: () => update({ writeFailed: true }),
  };
}
