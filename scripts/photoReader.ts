import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reuseText } from '../src/common/drafts/checkScan';
import type { DocKind } from '../src/common/model/docTypes';
import type { PaperPage } from '../src/common/reading';
import { scanAndCheckFile } from '../test/node/scanFile';
import { createPictureReader } from './receiptsOcr';

export type PhotoReader = (path: string, kind: DocKind) => Promise<PaperPage[]>;

/** Treats a photo as the app does: it is read whole, and small print again from its pages. */
export async function createPhotoReader(): Promise<PhotoReader> {
  const readPicture = await createPictureReader();
  return async (path, kind) => {
    const folder = await mkdtemp(join(tmpdir(), 'scanned-'));
    try {
      const scan = await scanAndCheckFile(path, kind, folder, readPicture);
      const reused = scan.text && reuseText(scan, scan.text);
      if (reused) return [reused];
      const read: PaperPage[] = [];
      for (const { page } of scan.pages) {
        read.push({ ...(await readPicture(page.uri)), continues: read.length > 0 });
      }
      return read;
    } finally {
      await rm(folder, { recursive: true });
    }
  };
}
