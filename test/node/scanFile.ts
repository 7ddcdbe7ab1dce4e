import sharp from 'sharp';
import { checkScan } from '../../src/common/drafts/checkScan';
import type { RecognizedPage } from '../../src/common/interfaces/recognizedText';
import type { DocKind } from '../../src/common/model/docTypes';
import { KINDS } from '../../src/common/model/kinds';
import { MAX_PAGES } from '../../src/common/model/limits';
import { WHOLE } from '../../src/common/scan/geometry';
import { isLongPicture, PAGE_SIZE, THUMBNAIL_SIZE } from '../../src/common/scan/pageSizes';
import { measureText, type PhotoText } from '../../src/common/scan/photoText';
import type { ScanRequest } from '../../src/common/scan/planScan';
import { releaseScan, scanPage, type Scan } from '../../src/common/scan/scanPage';
import { createNodePixels, saveJpeg } from './nodePixels';

/** The scanner's own proposal at standard quality. Each page's `uri` is a path in `folder`. */
export function scanFile(
  path: string,
  kind: DocKind,
  folder: string,
  revision: Partial<ScanRequest> = {},
): Promise<Scan> {
  return scanPage(
    createNodePixels(folder),
    { uri: path, release() {} },
    {
      paper: KINDS[kind].paper,
      size: PAGE_SIZE.standard,
      thumbnail: THUMBNAIL_SIZE,
      maxPages: MAX_PAGES,
      ...revision,
    },
  );
}

/** Scans a file as the app does: the plain page is read, and its text checks the crop. */
export async function scanAndCheckFile(
  path: string,
  kind: DocKind,
  folder: string,
  read: (path: string) => Promise<RecognizedPage>,
): Promise<Scan & { text?: PhotoText }> {
  if (!KINDS[kind].paper) return scanFile(path, kind, folder);
  const plain = await saveJpeg(sharp(path, { autoOrient: true }), PAGE_SIZE.standard, folder);
  try {
    if (isLongPicture(plain)) return await scanFile(path, kind, folder, { crop: WHOLE });
    const text = measureText(await read(plain.uri), plain);
    const proposed = await scanFile(path, kind, folder);
    const revision = checkScan(proposed, text);
    if (!revision) return { ...proposed, text };
    releaseScan(proposed);
    return { ...(await scanFile(path, kind, folder, revision)), text };
  } finally {
    plain.release();
  }
}
