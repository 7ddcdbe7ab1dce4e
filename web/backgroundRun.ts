import { createLog } from '../src/common/platform/system/log';
import { startBackgroundSending } from '../src/common/services/backgroundSending';
import { systemClock } from '../src/common/platform/system/clock';
import { device } from '../src/common/platform/system/device.web';
import { createFiles } from '../src/common/platform/storage/files.web';
import { createHttp } from '../src/common/platform/network/http.web';
import { newId } from '../src/common/platform/system/ids.web';
import { createNetwork } from '../src/common/platform/network/network.web';
import { createRecords } from '../src/common/platform/storage/records.web';
import { secrets } from '../src/common/platform/storage/secrets.web';
import type { Platform } from '../src/common/interfaces/platform';
import { createServices } from '../src/common/services';
import { runUnlessTabRuns } from './workerLock';

const needsTab = (): Promise<never> => Promise.reject(new Error('Only a tab can do this.'));

/** The tab's storage and network. A service worker has no screen, and can start no worker. */
function createWorkerPlatform(): Platform {
  const files = createFiles();
  const records = createRecords();
  return {
    clock: systemClock,
    newId,
    log: createLog(systemClock, records),
    records,
    files,
    secrets,
    passwordHasher: { rounds: 0, derive: needsTab },
    network: createNetwork(),
    http: createHttp(files),
    device: { ...device, keepData: () => navigator.storage.persisted() },
    lifecycle: { watch: () => () => undefined },
    background: { requestRuns: () => Promise.resolve() },
    ocr: { read: needsTab, isReady: () => Promise.resolve(false) },
    images: { encode: needsTab },
    pixels: { open: needsTab },
    gallery: { pick: needsTab },
    snackbar: { show: () => undefined },
  };
}

/** Runs the outbox in the service worker. It rejects while work waits, so the browser tries again. */
export function sendFromWorker(): Promise<void> {
  return runUnlessTabRuns(async (replaced) => {
    const services = createServices(createWorkerPlatform());
    const sending = startBackgroundSending(services, { readsPages: false });
    const stillWaiting = await Promise.race([sending.run(), replaced]).finally(() => {
      sending.stop();
      return services.stop();
    });
    if (stillWaiting) throw new Error('Some documents are still waiting.');
  });
}
