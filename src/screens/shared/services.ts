import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Capture, Captures } from '../../common/model/capture';
import type { Pause } from '../../common/outbox/pauseMonitor';
import { countCaptures, ownCaptures, type Counts } from '../../common/queries/captures';
import type { Services } from '../../common/services';
import type { Account } from '../../common/storage/sessionRecords';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('A screen was rendered outside ServicesContext');
  return services;
}

export function useAccount(): Account | null {
  return useStore(useServices().session.state, (state) => state.account);
}

export function usePause(): Pause | null {
  return useStore(useServices().outbox.state, (state) => state.pause);
}

export function useCapturesLoaded(): boolean {
  return useStore(useServices().captures.state, (state) => state.loaded);
}

export function useOwnCaptures(): Capture[] {
  const account = useAccount();
  const all = useStore(useServices().captures.state, (state) => state.all);
  return useMemo(() => ownCaptures(all, account), [all, account]);
}

/** A view of the stored captures. It redraws its user only when a member of the view changes. */
export function useCaptures<View>(select: (all: Captures, account: Account | null) => View): View {
  const account = useAccount();
  return useStore(
    useServices().captures.state,
    useShallow(({ all }) => select(all, account)),
  );
}

export function useCounts(): Counts {
  return useCaptures(countCaptures);
}
