import { appFolder } from './appFolder.web';
import type { Device } from './types';

export function createDevice(): Device {
  return {
    homeServer: appFolder().href.slice(0, -1),
    locale: () => navigator.language,
    async freeBytes() {
      const { quota, usage } = await navigator.storage
        .estimate()
        .catch((): StorageEstimate => ({}));
      return quota === undefined || usage === undefined ? null : Math.max(0, quota - usage);
    },
    keepData: () => navigator.storage.persist().catch(() => false),
    openSettings: () => Promise.resolve(false),
  };
}
