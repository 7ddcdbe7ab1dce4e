import { createLog } from './system/log';
import { background } from './system/background';
import { systemClock } from './system/clock';
import { device } from './system/device';
import { createFiles } from './storage/files';
import { createGallery } from './pictures/gallery';
import { createHttp } from './network/http';
import { newId } from './system/ids';
import { createImages } from './pictures/images';
import { lifecycle } from './system/lifecycle';
import { createNetwork } from './network/network';
import { createOcr } from './ocr/ocr';
import { passwordHasher } from './system/passwordHasher';
import { pdfs } from './pdf/pdfs';
import { pixels } from './pictures/pixels';
import { createRecords } from './storage/records';
import { secrets } from './storage/secrets';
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
    pixels,
    pdfs,
    ocr: createOcr(),
    secrets,
    passwordHasher,
    network: createNetwork(),
    lifecycle,
    background,
    gallery: createGallery(log),
    device,
    snackbar: createSnackbar(),
    http: createHttp(files),
  };
}
