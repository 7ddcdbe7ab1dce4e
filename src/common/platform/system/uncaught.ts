import type { Log } from '../../interfaces/platform';

declare const HermesInternal:
  | {
      enablePromiseRejectionTracker(options: {
        allRejections: boolean;
        onUnhandled(id: number, reason: unknown): void;
      }): void;
    }
  | undefined;

export function logUncaughtErrors(log: Log): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    log.error('Uncaught error', error, { fatal });
    // Reporting a fatal error ends the app, and reading the log first waits for it to be stored.
    void log.read().finally(() => report(error, fatal));
  });
  // Hermes has one tracker, which debug builds use for their own warning.
  if (__DEV__ || typeof HermesInternal === 'undefined') return;
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => log.error('Unhandled rejection', reason),
  });
}
