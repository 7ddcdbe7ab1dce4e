import { useEffect, useMemo, useState } from 'react';
import { toDay } from '../../common/utils/days';
import { useServices } from './services';

const MINUTE_MS = 60_000;

export interface LocalTime {
  today: string;
  zoneOffset: number;
}

/** A new object after midnight and in a new time zone, so that the times on screen follow. */
export function useLocalTime(): LocalTime {
  const { clock, lifecycle } = useServices().platform;
  const [today, setToday] = useState(() => toDay(clock.now()));
  const [zoneOffset, setZoneOffset] = useState(() => new Date(clock.now()).getTimezoneOffset());
  useEffect(() => {
    let cancel = clock.after(MINUTE_MS, readClock);
    function readClock(): void {
      cancel();
      setToday(toDay(clock.now()));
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
