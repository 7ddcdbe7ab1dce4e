import type { Connection, Network } from '../../interfaces/platform';

/** The Network Information API. Only Chromium on Android and ChromeOS gives a `type`. */
type Link = EventTarget & { type?: string };

export function createNetwork(): Network {
  const link = (navigator as { connection?: Link }).connection;

  function current(): Connection {
    if (!navigator.onLine) return 'offline';
    if (link?.type === 'wifi') return 'wifi';
    return link?.type === 'ethernet' ? 'wired' : 'other';
  }

  return {
    tellsLinksApart: link?.type !== undefined,
    watch(listener) {
      const watching = new AbortController();
      const { signal } = watching;
      let reported: Connection | undefined;
      // The link also announces each new estimate of its speed, which is no change to us.
      const report = (): void => {
        if (signal.aborted || current() === reported) return;
        reported = current();
        listener(reported);
      };
      addEventListener('online', report, { signal });
      addEventListener('offline', report, { signal });
      link?.addEventListener('change', report, { signal });
      queueMicrotask(report);
      return () => watching.abort();
    },
  };
}
