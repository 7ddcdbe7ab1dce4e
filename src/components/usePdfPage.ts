import { useCallback } from 'react';
import type { OpenPdf } from '../common/interfaces/pdfs';
import type { Jpeg } from '../common/interfaces/pictures';
import type { Platform } from '../common/interfaces/platform';
import { useOpened } from './useOpened';

const SIZE = { longEdgePx: 2400, quality: 0.9 };

type PdfPlatform = Pick<Platform, 'files' | 'pdfs'>;
type WhyNotShown = 'missing' | 'onPhone' | 'noViewerYet' | 'unreadable';

async function openStored(
  { files, pdfs }: PdfPlatform,
  name: string,
): Promise<OpenPdf | WhyNotShown> {
  const file = await files.open(name);
  if (!file) return 'missing';
  try {
    return pdfs?.open ? ((await pdfs.open(file)) ?? 'noViewerYet') : 'onPhone';
  } finally {
    file.release();
  }
}

const close = (pdf: OpenPdf | WhyNotShown): unknown => typeof pdf === 'object' && pdf.close();
const release = (page?: Jpeg | WhyNotShown): unknown => typeof page === 'object' && page.release();

/** One page of a stored PDF as a picture. The count is 0 unless the file is open. */
export function usePdfPage(
  { files, pdfs }: PdfPlatform,
  name: string,
  number: number,
): { pageCount: number; shown: Jpeg | WhyNotShown | undefined } {
  const open = useCallback(
    () => openStored({ files, pdfs }, name).catch(() => 'unreadable' as const),
    [files, name, pdfs],
  );
  const pdf = useOpened(open, close);
  const draw = useCallback(
    async () =>
      typeof pdf === 'object' ? pdf.draw(number, SIZE).catch(() => 'unreadable' as const) : pdf,
    [number, pdf],
  );

  return {
    pageCount: typeof pdf === 'object' ? pdf.pageCount : 0,
    shown: useOpened(draw, release),
  };
}
