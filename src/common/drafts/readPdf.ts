import type { OpenPdf, PdfPageContent } from '../interfaces/pdfs';
import type { Picture } from '../interfaces/pictures';
import type { Platform } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import { showsCardNumber } from '../reading';
import type { Page } from '../model/page';
import { checkPdfLayer } from './checkPdfLayer';
import { hasUnnamedGlyphs, isReadableAlone, takeLayerAlone } from './pdfLayer';

const SIZE_FOR_OCR = { longEdgePx: 2000, quality: 0.9 };

export type ReadFailure =
  /** There is no engine yet, or none in this run, and that is no fault. */
  'notNow' | 'engineFailed' | 'pageFailed' | 'pageMissing';

export type ReadPicture = (
  open: () => Promise<Picture | null>,
) => Promise<RecognizedPage | ReadFailure>;

/** Takes the text of a PDF whose pictures are yet to be read. */
export type TakeLayers = (pages: RecognizedPage[]) => Promise<void>;

/** The file goes whole, so a card number counts wherever it is: in its text, or in its picture. */
function keepCardNumber(reading: RecognizedPage, sources: RecognizedPage[]): RecognizedPage {
  return [reading, ...sources].find(showsCardNumber) ?? reading;
}

async function readLayers(pdf: OpenPdf): Promise<PdfPageContent[]> {
  const layers: PdfPageContent[] = [];
  for (let number = 1; number <= pdf.pageCount; number++) layers.push(await pdf.content(number));
  return layers;
}

async function readPages(
  pdf: OpenPdf,
  readPicture: ReadPicture,
  takeLayers?: TakeLayers,
): Promise<RecognizedPage[] | ReadFailure> {
  const layers = await readLayers(pdf);
  const pages = layers.map(takeLayerAlone);
  if (layers.every(isReadableAlone)) {
    // Save is to ask about a card number, without waiting for the engine.
    if (pages.some(showsCardNumber)) return pages;
    await takeLayers?.([...pages]);
  }
  let isTrusted = false;
  let failure: ReadFailure | undefined;
  for (const [at, layer] of layers.entries()) {
    const mayGoUnseen = isReadableAlone(layer);
    // After a page that bears the file's text out, only what text cannot hold is looked for.
    const showsNoMore = isTrusted && !layer.hasArtwork && !hasUnnamedGlyphs(layer);
    if (mayGoUnseen && showsNoMore) continue;
    const seen = failure ?? (await readPicture(() => pdf.draw(at + 1, SIZE_FOR_OCR)));
    if (typeof seen === 'string') {
      if (!mayGoUnseen) return seen;
      failure = seen;
      continue;
    }
    const checked = checkPdfLayer(layer, seen);
    isTrusted = checked.isTrue;
    pages[at] = keepCardNumber(checked.page, [seen, pages[at]!]);
  }
  return pages;
}

/** Each page's own text, checked against its picture and completed from it. */
export async function readPdf(
  { files, pdfs }: Pick<Platform, 'files' | 'pdfs'>,
  page: Page,
  readPicture: ReadPicture,
  takeLayers?: TakeLayers,
): Promise<RecognizedPage[] | ReadFailure> {
  if (!pdfs) return 'notNow';
  if (!pdfs.open || page.pdf?.isPlaceholder) return 'pageFailed';
  const file = await files.open(page.fileName);
  if (!file) return 'pageMissing';
  const pdf = await pdfs.open(file).finally(file.release);
  if (!pdf) return 'engineFailed';
  try {
    return pdf.isPlaceholder ? 'pageFailed' : await readPages(pdf, readPicture, takeLayers);
  } finally {
    pdf.close();
  }
}
