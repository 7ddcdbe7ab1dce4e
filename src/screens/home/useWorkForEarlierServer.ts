import { useStore } from 'zustand';
import { countForEarlierServer } from '../../common/session/earlierWork';
import { useCaptures, useServices } from '../shared/services';

export function useWorkForEarlierServer(): { unsent: number; sent: number } {
  const state = useStore(useServices().session.state);
  return useCaptures((all) => countForEarlierServer(all, state));
}
