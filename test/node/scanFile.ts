import { KINDS } from '../../src/common/model/kinds';
import { MAX_PAGES } from '../../src/common/model/limits';
import { PAGE_SIZE, THUMBNAIL_SIZE } from '../../src/common/scan/pageSizes';
import { scanPage, type Scan } from '../../src/common/scan/scanPage';
import type { DocKind } from '../../src/common/model/docTypes';
import { createNodePixels } from './nodePixels';

/** Scans a file as the app does at standard quality. Each page's `uri` is a path in `folder`. */
export function scanFile(path: string, kind: DocKind, folder: string): Promise<Scan> {
  return scanPage(
    createNodePixels(folder),
    { uri: path, release() {} },
    {
      paper: KINDS[kind].paper,
      size: PAGE_SIZE.standard,
      thumbnail: THUMBNAIL_SIZE,
      maxPages: MAX_PAGES,
    },
  );
}
