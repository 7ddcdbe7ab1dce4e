import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Connection } from '../../common/interfaces/platform';
import { sleep } from '../../common/interfaces/sleep';
import { useServices } from './services';

const INTERVAL_MS = 30_000;

export const isOnline = (now: { foreground: boolean; connection: Connection }): boolean =>
  now.foreground && now.connection !== 'offline';

/** Calls `ask`, which is memoized, whenever the screen comes into view, and again while it stays. */
export function usePolling(ask: () => Promise<void>, enabled = true): void {
  const { clock } = useServices().platform;
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused || !enabled) return undefined;
    const leaving = new AbortController();
    async function poll(left: AbortSignal): Promise<void> {
      while (!left.aborted) await ask().then(() => sleep(clock, INTERVAL_MS, left));
    }
    void poll(leaving.signal);
    return () => leaving.abort();
  }, [ask, clock, enabled, focused]);
}

/** Keeps the office's requests, and its changes to the user's documents, up to date. */
export function useOfficeUpdates(): void {
  const { session, outbox, requests } = useServices();
  const granted = useStore(session.state, ({ access }) => access === 'granted');
  const online = useStore(outbox.state, isOnline);
  usePolling(requests.refresh, granted && online);
}
