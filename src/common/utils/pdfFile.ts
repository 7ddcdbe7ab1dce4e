export type PdfFault = 'notPdf' | 'damaged' | 'locked' | 'tooLarge' | 'tooManyPages';

export type PdfCount = { fault: PdfFault } | { pageCount: number };

export interface PdfForm {
  /** A dynamic (XFA) form. Outside Adobe's reader it shows a notice in place of its content. */
  isPlaceholder?: boolean;
}

/** The count is absent where the file could not be opened, and only its two ends were checked. */
export type PdfFinding = { fault: PdfFault } | ({ pageCount?: number } & PdfForm);

export const MAX_PDF_PAGES = 20;

/** Viewers allow this much before a PDF's header. */
export const PDF_MARGIN_BYTES = 1024;

const toLatin1 = (bytes: Uint8Array): string => String.fromCharCode(...Array.from(bytes));

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return toLatin1(bytes.subarray(0, PDF_MARGIN_BYTES)).includes('%PDF-');
}

const END_MARKER = '%%EOF';
const LAST_LETTER = END_MARKER.charCodeAt(END_MARKER.length - 1);

/** Where the last end marker ends. A web server may have added a whole page of HTML after it. */
export function findPdfEnd(bytes: Uint8Array): number | undefined {
  for (let at = bytes.length; (at = bytes.lastIndexOf(LAST_LETTER, at - 1)) > 0;) {
    if (toLatin1(bytes.subarray(at + 1 - END_MARKER.length, at + 1)) === END_MARKER) return at + 1;
  }
  return undefined;
}

/** What a file's two ends show. Parsers accept a download that was cut off, without its last pages. */
export function faultAtEnds(bytes: Uint8Array): PdfFault | undefined {
  if (!hasPdfHeader(bytes)) return 'notPdf';
  // Some writers leave out only the marker.
  if (/startxref\s+\d+[\s%EO]*$/.test(toLatin1(bytes.subarray(-PDF_MARGIN_BYTES))))
    return undefined;
  const end = findPdfEnd(bytes);
  if (end === undefined) return 'damaged';
  // A file may have several markers, so one with more of the PDF after it is not the last.
  const after = toLatin1(bytes.subarray(end, end + PDF_MARGIN_BYTES));
  return /\d\s+\d+\s+obj|endstream/.test(after) ? 'damaged' : undefined;
}

/** The verdict of PDF.js, which the server and the browser both go by. */
export async function countViewerPages(
  opening: Promise<{ numPages: number; getPage(number: number): Promise<unknown> }>,
): Promise<PdfCount> {
  try {
    const pdf = await opening;
    if (pdf.numPages > MAX_PDF_PAGES) return { fault: 'tooManyPages' };
    await pdf.getPage(1);
    for (let number = 2; number <= pdf.numPages; number++) await pdf.getPage(number);
    return { pageCount: pdf.numPages };
  } catch (error) {
    return { fault: (error as Error).name === 'PasswordException' ? 'locked' : 'damaged' };
  }
}

export function isPdfFile(name: string): boolean {
  return name.endsWith('.pdf');
}
