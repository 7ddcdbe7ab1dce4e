import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readPdf, type ReadPicture } from '../src/common/drafts/readPdf';
import type { OpenPdf } from '../src/common/interfaces/pdfs';
import type { Jpeg, JpegSize, Picture } from '../src/common/interfaces/pictures';
import type { Platform } from '../src/common/interfaces/platform';
import type { RecognizedPage } from '../src/common/interfaces/recognizedText';
import type { Page } from '../src/common/model/page';
import { isPlaceholder, readPageContent } from '../src/common/platform/pdf/pdfContent.web';
import type { PictureReader } from './receiptsOcr';

const VIEWER = dirname(require.resolve('pdfjs-dist/package.json'));

interface CanvasFactory {
  create(width: number, height: number): { canvas: HTMLCanvasElement };
}

const lend = (uri: string): Picture => ({ uri, release: () => undefined });

async function drawPage(
  page: PDFPageProxy,
  canvases: CanvasFactory,
  size: JpegSize,
): Promise<Jpeg> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: size.longEdgePx / Math.max(width, height) });
  const { canvas } = canvases.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  const uri = canvas.toDataURL('image/jpeg', size.quality);
  return { ...lend(uri), widthPx: canvas.width, heightPx: canvas.height, bytes: uri.length };
}

/** The browser's viewer under Node. Only the canvas differs. */
async function openPdf({ uri }: Picture): Promise<OpenPdf> {
  const pdf = await getDocument({
    data: new Uint8Array(await readFile(uri)),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    standardFontDataUrl: join(VIEWER, 'standard_fonts/'),
    wasmUrl: join(VIEWER, 'wasm/'),
  }).promise;
  return {
    pageCount: pdf.numPages,
    isPlaceholder: await isPlaceholder(pdf),
    content: async (number) => readPageContent(await pdf.getPage(number)),
    draw: async (number, size) =>
      drawPage(await pdf.getPage(number), pdf.canvasFactory as CanvasFactory, size),
    close: () => void pdf.destroy(),
  };
}

/** Treats a PDF as the browser app treats an import. */
export async function readPdfFile(path: string, read: PictureReader): Promise<RecognizedPage[]> {
  const platform = { files: { open: async (name: string) => lend(name) }, pdfs: { open: openPdf } };
  const readPicture: ReadPicture = async (open) => {
    const picture = await open();
    if (!picture) return 'pageMissing';
    return read(Buffer.from(await (await fetch(picture.uri)).arrayBuffer()));
  };
  const pages = await readPdf(platform as Platform, { fileName: path } as Page, readPicture);
  if (typeof pages === 'string') throw new Error(`The PDF was not read: ${pages}`);
  return pages;
}
