import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { isOnline, usePolling } from '../shared/polling';
import { useServices } from '../shared/services';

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
