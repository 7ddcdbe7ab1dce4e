import { createLog } from './system/log';
import { createBackground } from './system/background';
import { systemClock } from './system/clock';
import { createDevice } from './system/device';
import { createFiles } from './storage/files';
import { createGallery } from './pictures/gallery';
import { createHttp } from './network/http';
import { newId } from './system/ids';
import { createImages } from './pictures/images';
import { createLifecycle } from './system/lifecycle';
import { createNetwork } from './network/network';
import { createOcr } from './ocr/ocr';
import { passwordHasher } from './system/passwordHasher';
import { createPdfs } from './pdf/pdfs';
import { createPixels } from './pictures/pixels';
import { createRecords } from './storage/records';
import { createSecrets } from './storage/secrets';
import { createSnackbar } from './system/snackbar';
import type { Platform } from '../interfaces/platform';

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
    pixels: createPixels(),
    pdfs: createPdfs(),
    ocr: createOcr(),
    secrets: createSecrets(),
    passwordHasher,
    network: createNetwork(),
    lifecycle: createLifecycle(),
    background: createBackground(),
    gallery: createGallery(log),
    device: createDevice(),
    snackbar: createSnackbar(),
    http: createHttp(files),
  };
}
