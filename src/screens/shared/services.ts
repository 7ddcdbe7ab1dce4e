import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Capture } from '../../common/model/capture';
import { docTypeOf, type DocKind, type FieldDef } from '../../common/model/docTypes';
import type { Pause } from '../../common/outbox/pauseMonitor';
import {
  arrivalOf,
  countCaptures,
  lastSent,
  ownCaptures,
  type Counts,
} from '../../common/queries/captures';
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

export function useFields(kind: DocKind): FieldDef[] | undefined {
  return docTypeOf(useAccount(), kind)?.fields;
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

export function useCounts(): Counts {
  const account = useAccount();
  return useStore(
    useServices().captures.state,
    useShallow(({ all }) => countCaptures(all, account)),
  );
}

export function useLastSent(): Capture | undefined {
  const account = useAccount();
  return useStore(useServices().captures.state, ({ all }) => lastSent(all, account));
}

/** When a document of this account last reached the server. */
export function useLastSync(): string | undefined {
  const last = useLastSent();
  return last && arrivalOf(last);
}
