import { Workbox } from 'workbox-window';
import { appFolder } from '../src/common/platform/storage/appFolder.web';
import { askForLock } from './activeTab';

/** How long launch waits for a downloaded version to take over before going on with this one. */
const ACTIVATION_MS = 3000;

/**
 * Keeps the app available offline, where the browser allows. A new version downloads in the
 * background and is switched to here, at the next launch, so it never interrupts anyone's work.
 * Call before anything is shown: it may reload the page, and then never resolves.
 */
export async function prepareOffline(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  const worker = new Workbox(new URL('sw.js', appFolder()).href);
  const registration = await navigator.serviceWorker.getRegistration().catch(() => undefined);

  // Refused under a certificate that the user only clicked through. The app then works online.
  const registered = worker.register().catch(() => undefined);

  if (registration?.scope !== appFolder().href || !registration.waiting) return;
  await registered;
  // The old worker is not replaced while it is sending.
  askForLock().close();
  let inUse = false;
  for (const input of ['pointerdown', 'keydown']) {
    addEventListener(input, () => (inUse = true), { once: true, capture: true });
  }
  await new Promise((resolve) => {
    const giveUp = setTimeout(resolve, ACTIVATION_MS);
    worker.addEventListener('controlling', () => {
      clearTimeout(giveUp);
      if (!inUse) location.reload();
    });
    worker.messageSkipWaiting();
  });
}
