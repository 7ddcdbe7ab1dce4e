import type { Log } from '../../interfaces/platform';

export function logUncaughtErrors(log: Log): void {
  addEventListener('error', ({ error }) => log.error('Uncaught error', error));
  addEventListener('unhandledrejection', ({ reason }) => log.error('Unhandled rejection', reason));
}
