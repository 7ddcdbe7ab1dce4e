import { createLog } from '../diagnostics/log';
import { createBackground } from './background';
import { systemClock } from './clock';
import { createDevice } from './device';
import { createFiles } from './files';
import { createGallery } from './gallery';
import { createHttp } from './http';
import { newId } from './ids';
import { createImages } from './images';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createOcr } from './ocr';
import { createRecords } from './records';
import { createSecrets } from './secrets';
import { createSnackbar } from './snackbar';
import type { Platform } from './types';

/** The bundler picks each part's twin: `x.ts` for a phone, `x.web.ts` for a browser. */
export function createPlatform(): Platform {
  const files = createFiles();
  const records = createRecords();
  const log = createLog(systemClock, records);
  return {
    clock: systemClock,
    log,
    newId,
    records,
    files,
    images: createImages(),
    ocr: createOcr(),
    secrets: createSecrets(),
    network: createNetwork(),
    lifecycle: createLifecycle(),
    background: createBackground(),
    gallery: createGallery(log),
    device: createDevice(),
    snackbar: createSnackbar(),
    http: createHttp(files),
  };
}
