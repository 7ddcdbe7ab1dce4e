import { PDF } from '@libpdf/core';
import { faultAtEnds, findPdfEnd, MAX_PDF_PAGES, type PdfFinding } from './pdfFile';

/** A multiple of four, and about a frame's work on a phone. */
const CHARACTERS_IN_A_RUN = 256 * 1024;

async function decodeWithPauses(base64: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.ceil(base64.length * 0.75));
  let length = 0;
  for (let start = 0; start < base64.length; start += CHARACTERS_IN_A_RUN) {
    if (start > 0) await new Promise((resume) => setTimeout(resume, 0));
    const run = atob(base64.slice(start, start + CHARACTERS_IN_A_RUN));
    for (let at = 0; at < run.length; at++) bytes[length++] = run.charCodeAt(at);
  }
  return bytes.subarray(0, length);
}

/**
 * For a phone, where PDF.js does not run. It reads only the file's index and page tree. This parser
 * mends less than a viewer does, so a file that it cannot follow is left for the server to judge.
 */
export async function countPdfPages(base64: string): Promise<PdfFinding> {
  const bytes = await decodeWithPauses(base64);
  const fault = faultAtEnds(bytes);
  if (fault) return { fault };
  const pdf = await PDF.load(bytes.subarray(0, findPdfEnd(bytes))).catch(() => undefined);
  // A file with only an owner's password opens with the empty one.
  if (pdf?.context.info.securityHandler && !pdf.isAuthenticated) return { fault: 'locked' };
  const pageCount = pdf?.getPageCount() ?? 0;
  if (pageCount > MAX_PDF_PAGES) return { fault: 'tooManyPages' };
  const isPlaceholder = pdf?.getCatalog().getBool('NeedsRendering')?.value;
  return pageCount > 0 ? { pageCount, isPlaceholder } : {};
}
