import type { Background } from '../../interfaces/platform';

/** Background Sync, which only Chromium has. */
type Registration = ServiceWorkerRegistration & { sync?: { register(tag: string): Promise<void> } };

export const background: Background = {
  async requestRuns(wanted) {
    // A request cannot be withdrawn: it ends with the first run that leaves nothing waiting.
    if (!wanted || !('serviceWorker' in navigator)) return;
    const registration: Registration = await navigator.serviceWorker.ready;
    await registration.sync?.register('send-outbox');
  },
};
