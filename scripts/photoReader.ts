import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DocKind } from '../src/common/model/docTypes';
import type { PaperPage } from '../src/common/reading';
import { scanFile } from '../test/node/scanFile';
import { createPictureReader } from './receiptsOcr';

export type PhotoReader = (path: string, kind: DocKind) => Promise<PaperPage[]>;

/** Treats a photo as the app does: the scanner makes pages of it, and the engine reads those. */
export async function createPhotoReader(): Promise<PhotoReader> {
  const readPicture = await createPictureReader();
  return async (path, kind) => {
    const folder = await mkdtemp(join(tmpdir(), 'scanned-'));
    try {
      const read: PaperPage[] = [];
      for (const { page } of (await scanFile(path, kind, folder)).pages) {
        read.push({ ...(await readPicture(page.uri)), continues: read.length > 0 });
      }
      return read;
    } finally {
      await rm(folder, { recursive: true });
    }
  };
}
