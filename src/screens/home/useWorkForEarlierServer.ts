import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { countForEarlierServer } from '../../common/session/earlierWork';
import { useServices } from '../shared/services';

export function useWorkForEarlierServer(): { unsent: number; sent: number } {
  const { session, captures } = useServices();
  const state = useStore(session.state);
  return useStore(
    captures.state,
    useShallow(({ all }) => countForEarlierServer(all, state)),
  );
}
