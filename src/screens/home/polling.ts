import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '../../common/api/failure';
import type { Retake } from '../../common/api/protocol';
import type { Connection } from '../../common/interfaces/platform';
import { sleep } from '../../common/interfaces/sleep';
import { useAccount, useServices } from '../shared/services';

const INTERVAL_MS = 30_000;

const isOnline = (now: { foreground: boolean; connection: Connection }): boolean =>
  now.foreground && now.connection !== 'offline';

/** Calls `ask`, which is memoized, whenever Home comes into view, and again while it stays. */
function usePolling(ask: (left: AbortSignal) => Promise<void>, enabled = true): void {
  const { clock } = useServices().platform;
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused || !enabled) return undefined;
    const leaving = new AbortController();
    async function poll(left: AbortSignal): Promise<void> {
      while (!left.aborted) await ask(left).then(() => sleep(clock, INTERVAL_MS, left));
    }
    void poll(leaving.signal);
    return () => leaving.abort();
  }, [ask, clock, enabled, focused]);
}

/** Keeps the tiles in step with the server. An unchanged profile costs a 304. */
export function useFreshProfile(): void {
  const { session, outbox } = useServices();
  // Launch and sign-in have just fetched it.
  const isFresh = useRef(useIsFocused());
  // A long pick list on a slow link must not be fetched twice at once.
  const fetching = useRef(false);
  const refresh = useCallback(async () => {
    if (isFresh.current) return void (isFresh.current = false);
    if (fetching.current || !isOnline(outbox.state.getState())) return;
    if (session.state.getState().access !== 'granted') return;
    fetching.current = true;
    await session.refresh().finally(() => (fetching.current = false));
  }, [outbox, session]);
  usePolling(refresh);
}

/** The office's open requests. */
export function useRetakes(): Retake[] {
  const { session, outbox } = useServices();
  const granted = useStore(session.state, ({ access }) => access === 'granted');
  const online = useStore(outbox.state, isOnline);
  const account = useAccount();
  const owner = account && `${account.serverId} ${account.userId}`;
  const [known, setKnown] = useState<{ owner: typeof owner; retakes: Retake[] }>();
  const ask = useCallback(
    async (left: AbortSignal) => {
      try {
        const reply = await session.api()?.retakes(left);
        if (reply && !left.aborted) setKnown({ owner, retakes: reply.retakes });
      } catch (error) {
        // The requests that are known stay, and the outbox reports on the link.
        if (!(error instanceof ApiError)) throw error;
      }
    },
    [owner, session],
  );
  usePolling(ask, granted && online);
  return known && known.owner === owner ? known.retakes : [];
}
