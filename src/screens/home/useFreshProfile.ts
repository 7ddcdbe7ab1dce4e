import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { Cancel } from '../../common/interfaces/platform';
import { useServices } from '../shared/services';

const INTERVAL_MS = 30_000;

/** Keeps the tiles in step with the server while Home shows. An unchanged profile costs a 304. */
export function useFreshProfile(): void {
  const { session, outbox, platform } = useServices();
  const focused = useIsFocused();
  const wasCovered = useRef(false);
  // A long pick list on a slow link must not be fetched twice at once.
  const fetching = useRef(false);

  useEffect(() => {
    if (!focused) return void (wasCovered.current = true);
    let cancel: Cancel;
    function refresh(): void {
      cancel = platform.clock.after(INTERVAL_MS, refresh);
      const { foreground, connection } = outbox.state.getState();
      if (!foreground || connection === 'offline' || fetching.current) return;
      if (session.state.getState().access !== 'granted') return;
      fetching.current = true;
      void session.refresh().finally(() => (fetching.current = false));
    }
    // Launch and sign-in have just fetched it.
    if (wasCovered.current) refresh();
    else cancel = platform.clock.after(INTERVAL_MS, refresh);
    return () => cancel();
  }, [focused, outbox, platform, session]);
}
