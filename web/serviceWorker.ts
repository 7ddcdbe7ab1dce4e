import { type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { scopedName } from '../src/common/platform/storage/appFolder.web';
import { sendFromWorker } from './backgroundRun';

// The build fills these in.
declare const SHELL_FILES: PrecacheEntry[];
declare const ON_DEMAND_FILES: PrecacheEntry[];

// TypeScript's library for workers cannot be loaded beside the one for pages.
declare const self: {
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
  addEventListener(
    type: 'activate' | 'message' | 'sync',
    listener: (event: {
      data?: { type?: string };
      waitUntil(work: Promise<unknown>): void;
    }) => void,
  ): void;
};

const onDemandCache = scopedName('scripts');
const onDemandUrls = ON_DEMAND_FILES.map(({ url }) => new URL(url, location.href).href);

async function dropOlderScripts(): Promise<void> {
  const cache = await caches.open(onDemandCache);
  const older = (await cache.keys()).filter(({ url }) => !onDemandUrls.includes(url));
  await Promise.all(older.map((request) => cache.delete(request)));
}

precacheAndRoute(SHELL_FILES, { ignoreURLParametersMatching: [/./] });
registerRoute(
  ({ url }) => onDemandUrls.includes(url.href),
  new CacheFirst({ cacheName: onDemandCache }),
);

self.addEventListener('activate', (event) => {
  event.waitUntil(Promise.all([self.clients.claim(), dropOlderScripts()]));
});
self.addEventListener('message', (event) => {
  if (event.data?.type === 'SKIP_WAITING') event.waitUntil(self.skipWaiting());
});
self.addEventListener('sync', (event) => event.waitUntil(sendFromWorker()));
