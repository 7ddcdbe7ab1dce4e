import { Workbox } from 'workbox-window';
import { appFolder } from '../src/common/platform/storage/appFolder.web';
import { askForLock } from './activeTab';

/** How long launch waits for a downloaded version to take over before going on with this one. */
const ACTIVATION_MS = 3000;

/** Refused under a certificate that the user only clicked through. The app then works online. */
async function register(): Promise<Workbox> {
  const worker = new Workbox(new URL('sw.js', appFolder()).href);
  await worker.register().catch(() => undefined);
  return worker;
}

/**
 * Keeps the app available offline, where the browser allows, and downloads any new version. Call
 * once the first screen shows, so that on a slow link nothing competes with it.
 */
export function installOfflineCopy(): void {
  if ('serviceWorker' in navigator) void register();
}

/**
 * Switches to a version that was downloaded earlier. Doing so only at launch interrupts nobody's
 * work. Call before anything is shown: it may reload the page, and then never resolves.
 */
export async function switchToDownloadedVersion(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  const registration = await navigator.serviceWorker.getRegistration().catch(() => undefined);
  if (registration?.scope !== appFolder().href || !registration.waiting) return;
  const worker = await register();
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
