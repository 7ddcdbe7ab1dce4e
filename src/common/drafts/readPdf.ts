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

/** Takes the text of a PDF before the pictures of its readable pages have checked it. */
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

  /** Resolves with whether the picture bore out all of the page's text. */
  async function checkLayer(at: number): Promise<boolean | ReadFailure> {
    const seen = await readPicture(() => pdf.draw(at + 1, SIZE_FOR_OCR));
    if (typeof seen === 'string') return seen;
    const { page, isTrue } = checkPdfLayer(layers[at]!, seen);
    pages[at] = keepCardNumber(page, [seen, pages[at]!]);
    return isTrue;
  }

  /** A page that cannot be read must not hide a card number that another has shown. */
  const giveUp = (failure: ReadFailure): RecognizedPage[] | ReadFailure =>
    pages.some(showsCardNumber) ? pages : failure;

  const places = Array.from(layers.keys());
  const readable = places.filter((at) => isReadableAlone(layers[at]!));
  for (const at of places.filter((it) => !readable.includes(it))) {
    const outcome = await checkLayer(at);
    if (typeof outcome === 'string') return giveUp(outcome);
  }
  // Save is to ask about a card number without waiting for the engine.
  if (readable.length === 0 || pages.some(showsCardNumber)) return pages;
  await takeLayers?.([...pages]);

  let wasTrue = false;
  for (const at of readable) {
    // After a page whose text was borne out, only what text cannot hold is looked for.
    if (wasTrue && !layers[at]!.hasArtwork && !hasUnnamedGlyphs(layers[at]!)) continue;
    const outcome = await checkLayer(at);
    if (typeof outcome === 'string') return giveUp(outcome);
    wasTrue = outcome;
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
