import { expose } from 'comlink';
// The legacy build runs in older browsers. With its parser loaded here, it starts no other worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfPageContent } from '../../interfaces/pdfs';
import type { JpegSize } from '../../interfaces/pictures';
import { countViewerPages, type PdfCount, type PdfForm } from '../../utils/pdfFile';
import type { EncodedJpeg } from '../pictures/pictures.web';
import { isPlaceholder, readPageContent } from './pdfContent.web';
import { BinaryDataFactory, CanvasFactory, FilterFactory } from './pdfFactories.web';

let pdf: PDFDocumentProxy;

async function withPage<Result>(
  number: number,
  job: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result> {
  const page = await pdf.getPage(number);
  return job(page).finally(() => page.cleanup());
}

// A PDF's scripts run only in pdf.js's sandbox, which is not part of the app.
const viewer = {
  isLoaded: (): boolean => true,

  async open(file: Blob): Promise<PdfCount & PdfForm> {
    const { promise } = getDocument({
      data: await file.arrayBuffer(),
      isEvalSupported: false,
      disableFontFace: true,
      useWorkerFetch: false,
      verbosity: VerbosityLevel.ERRORS,
      BinaryDataFactory,
      CanvasFactory,
      FilterFactory,
    });
    const count = await countViewerPages(promise.then((opened) => (pdf = opened)));
    return 'fault' in count ? count : { ...count, isPlaceholder: await isPlaceholder(pdf) };
  },

  content: (number: number): Promise<PdfPageContent> => withPage(number, readPageContent),

  draw: (number: number, { longEdgePx, quality }: JpegSize): Promise<EncodedJpeg> =>
    withPage(number, async (page) => {
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: longEdgePx / Math.max(width, height) });
      const canvas = new OffscreenCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
      await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { blob, widthPx: canvas.width, heightPx: canvas.height };
    }),
};
export type PdfWorker = typeof viewer;

expose(viewer);
