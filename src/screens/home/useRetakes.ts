import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '../../common/api/failure';
import type { Retake } from '../../common/api/protocol';
import type { Cancel } from '../../common/interfaces/platform';
import { useAccount, useServices } from '../shared/services';

const INTERVAL_MS = 30_000;

/** The office's open requests. It asks whenever Home comes into view online, and while it stays. */
export function useRetakes(): Retake[] {
  const { session, outbox, platform } = useServices();
  const focused = useIsFocused();
  const account = useAccount();
  const owner = account && `${account.serverId} ${account.userId}`;
  const granted = useStore(session.state, ({ access }) => access === 'granted');
  const online = useStore(
    outbox.state,
    ({ foreground, connection }) => foreground && connection !== 'offline',
  );
  const [known, setKnown] = useState<{ owner: string; retakes: Retake[] }>();

  useEffect(() => {
    if (!focused || !granted || !online || !owner) return;
    const leaving = new AbortController();
    let cancel: Cancel | undefined;
    async function ask(owner: string): Promise<void> {
      try {
        const reply = await session.api()?.retakes(leaving.signal);
        if (reply && !leaving.signal.aborted) setKnown({ owner, retakes: reply.retakes });
      } catch (error) {
        // The requests that are known stay, and the outbox reports on the link.
        if (!(error instanceof ApiError)) throw error;
      }
      if (!leaving.signal.aborted)
        cancel = platform.clock.after(INTERVAL_MS, () => void ask(owner));
    }
    void ask(owner);
    return () => {
      leaving.abort();
      cancel?.();
    };
  }, [focused, granted, online, owner, platform, session]);

  return known && known.owner === owner ? known.retakes : [];
}
