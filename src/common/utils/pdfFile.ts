export type PdfFault = 'notPdf' | 'damaged' | 'locked' | 'tooLarge' | 'tooManyPages';

export type PdfCount = { fault: PdfFault } | { pageCount: number };

export const MAX_PDF_PAGES = 20;

/** Readers allow this much before a PDF's header, and about as much after its end marker. */
export const PDF_MARGIN_BYTES = 1024;

const textOf = (bytes: Uint8Array): string => String.fromCharCode(...Array.from(bytes));

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return textOf(bytes.subarray(0, PDF_MARGIN_BYTES)).includes('%PDF-');
}

/** What a file's two ends show. Parsers accept a download that was cut off, without its last pages. */
export function faultAtEnds(bytes: Uint8Array): PdfFault | undefined {
  if (!hasPdfHeader(bytes)) return 'notPdf';
  let end = bytes.length;
  while (bytes[end - 1] === 0) end--;
  const tail = bytes.subarray(Math.max(0, end - PDF_MARGIN_BYTES), end);
  return textOf(tail).includes('%%EOF') ? undefined : 'damaged';
}

export function isPdfFile(name: string): boolean {
  return name.endsWith('.pdf');
}
