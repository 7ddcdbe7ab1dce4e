import { useEffect, useState } from 'react';
import type { OpenPdf } from '../common/interfaces/pdfs';
import type { Jpeg, Platform } from '../common/interfaces/platform';

const SIZE = { longEdgePx: 2400, quality: 0.9 };

type Parts = Pick<Platform, 'files' | 'pdfs'>;
type WhyNotShown = 'missing' | 'onPhone' | 'noViewerYet' | 'unreadable';

async function openStored({ files, pdfs }: Parts, name: string): Promise<OpenPdf | WhyNotShown> {
  const file = await files.open(name);
  if (!file) return 'missing';
  try {
    return pdfs?.open ? ((await pdfs.open(file)) ?? 'noViewerYet') : 'onPhone';
  } finally {
    file.release();
  }
}

/** One page of a stored PDF as a picture. The count is 0 unless the file is open. */
export function usePdfPage(
  { files, pdfs }: Parts,
  name: string,
  number: number,
): { pageCount: number; shown: Jpeg | WhyNotShown | undefined } {
  const [pdf, setPdf] = useState<OpenPdf | WhyNotShown>();
  const [drawn, setDrawn] = useState<Jpeg | WhyNotShown>();

  useEffect(() => {
    let wanted = true;
    const opening = openStored({ files, pdfs }, name).catch(() => 'unreadable' as const);
    void opening.then((opened) => wanted && setPdf(opened));
    return () => {
      wanted = false;
      setPdf(undefined);
      void opening.then((opened) => typeof opened === 'object' && opened.close());
    };
  }, [files, name, pdfs]);

  useEffect(() => {
    if (typeof pdf !== 'object') return undefined;
    let wanted = true;
    const drawing = pdf.draw(number, SIZE).catch(() => 'unreadable' as const);
    void drawing.then((picture) => wanted && setDrawn(picture));
    return () => {
      wanted = false;
      setDrawn(undefined);
      void drawing.then((picture) => typeof picture === 'object' && picture.release());
    };
  }, [number, pdf]);

  return typeof pdf === 'object'
    ? { pageCount: pdf.pageCount, shown: drawn }
    : { pageCount: 0, shown: pdf };
}
