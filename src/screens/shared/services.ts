import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dayOf } from '../../common/utils/days';
import type { Capture } from '../../common/model/capture';
import type { Pause } from '../../common/outbox/pauseMonitor';
import {
  arrivalOf,
  countCaptures,
  lastSent,
  oncePerWrite,
  ownCaptures,
  type Counts,
} from '../../common/queries/captures';
import type { Services } from '../../common/services/index';
import { StorageError } from '../../common/storage/format';
import type { Account } from '../../common/storage/sessionRecords';
import { strings } from '../../common/strings';

const MINUTE_MS = 60_000;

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

const countsOf = oncePerWrite(countCaptures);

export function useCounts(): Counts {
  const account = useAccount();
  return useStore(
    useServices().captures.state,
    useShallow(({ all }) => countsOf(all, account)),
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

export interface LocalTime {
  today: string;
  zoneOffset: number;
}

/** A new object after midnight and in a new time zone, so that the times on screen follow. */
export function useLocalTime(): LocalTime {
  const { clock, lifecycle } = useServices().platform;
  const [today, setToday] = useState(() => dayOf(clock.now()));
  const [zoneOffset, setZoneOffset] = useState(() => new Date(clock.now()).getTimezoneOffset());
  useEffect(() => {
    let cancel = clock.after(MINUTE_MS, readClock);
    function readClock(): void {
      cancel();
      setToday(dayOf(clock.now()));
      setZoneOffset(new Date(clock.now()).getTimezoneOffset());
      cancel = clock.after(MINUTE_MS, readClock);
    }
    const unwatch = lifecycle.watch(readClock);
    return () => {
      cancel();
      unwatch();
    };
  }, [clock, lifecycle]);
  return useMemo(() => ({ today, zoneOffset }), [today, zoneOffset]);
}

export function useToday(): string {
  return useLocalTime().today;
}

/** Resolves with what the work gave, or with undefined once a failed write has been shown. */
export type Guard = <Result>(work: Promise<Result>) => Promise<Result | undefined>;

/** A failed write goes to `show`, or to the snackbar. */
export function useGuard(show?: (message: string) => void): Guard {
  const { snackbar } = useServices().platform;
  return useCallback(
    (work) =>
      work.catch((error: unknown) => {
        if (!(error instanceof StorageError)) throw error;
        (show ?? snackbar.show)(strings().storageProblems[error.code]);
        return undefined;
      }),
    [show, snackbar],
  );
}
