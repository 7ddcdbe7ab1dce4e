import type { OpenPdf } from '../interfaces/pdfs';
import type { Picture } from '../interfaces/pictures';
import type { Platform } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import { showsCardNumber } from '../reading';
import type { Page } from '../model/page';

/** A scanner app's watermark or a fax header is shorter than this, and is not the page's text. */
const LEAST_CHARACTERS = 80;
const SIZE_FOR_OCR = { longEdgePx: 2000, quality: 0.9 };

export type ReadFailure =
  /** There is no engine yet, or none in this run, and that is no fault. */
  'notNow' | 'engineFailed' | 'pageFailed' | 'pageMissing';

export type ReadPicture = (
  open: () => Promise<Picture | null>,
) => Promise<RecognizedPage | ReadFailure>;

async function readPage(
  pdf: OpenPdf,
  number: number,
  readPicture: ReadPicture,
): Promise<RecognizedPage | ReadFailure> {
  const { lines, hasLargePicture } = await pdf.content(number);
  const text = lines.map((line) => line.text).join('');
  // A font with no table of its characters gives control codes and symbols.
  const hasText =
    text.replace(/[^a-z\d]/gi, '').length >= Math.max(LEAST_CHARACTERS, text.length / 3);
  if (hasText && !hasLargePicture) return { lines };
  const seen = await readPicture(() => pdf.draw(number, SIZE_FOR_OCR));
  if (typeof seen === 'string' || showsCardNumber(seen)) return seen;
  // The file's own text is exact, so beside it a picture is only checked for a card number.
  return hasText || showsCardNumber({ lines }) ? { lines } : seen;
}

/** Each page's own text or, where it has none, what recognition makes of it. */
export async function readPdf(
  { files, pdfs }: Pick<Platform, 'files' | 'pdfs'>,
  page: Page,
  readPicture: ReadPicture,
): Promise<RecognizedPage[] | ReadFailure> {
  if (!pdfs) return 'notNow';
  if (!pdfs.open) return 'pageFailed';
  const file = await files.open(page.fileName);
  if (!file) return 'pageMissing';
  const pdf = await pdfs.open(file).finally(file.release);
  if (!pdf) return 'engineFailed';
  try {
    const pages: RecognizedPage[] = [];
    for (let number = 1; number <= pdf.pageCount; number++) {
      const reading = await readPage(pdf, number, readPicture);
      if (typeof reading === 'string') return reading;
      pages.push(reading);
    }
    return pages;
  } finally {
    pdf.close();
  }
}
