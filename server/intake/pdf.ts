import { MAX_PDF_BYTES } from '../../src/common/model/limits';
import { MAX_PDF_PAGES, type PdfCount, type PdfFault } from '../../src/common/utils/pdfFile';
import { Refusal } from '../errors';
import { LimitedProcess, MOST_CPU_SECONDS, MOST_MEMORY_MB } from '../utils/limitedProcess';

const TOO_COMPLEX = `The PDF takes more than ${MOST_MEMORY_MB} MB or ${MOST_CPU_SECONDS} seconds to open. Print it to a new PDF, and send that.`;

const DETAILS: Record<PdfFault, string> = {
  notPdf: 'The file is not a PDF.',
  damaged: 'The PDF is damaged or incomplete.',
  locked: 'The PDF is locked with a password.',
  tooLarge: `A PDF may be at most ${MAX_PDF_BYTES / 1024 / 1024} MB.`,
  tooManyPages: `A PDF may have at most ${MAX_PDF_PAGES} pages.`,
};

export function pdfRefusal(fault: PdfFault): Refusal {
  if (fault === 'tooLarge') return new Refusal('too_large', DETAILS[fault]);
  if (fault === 'tooManyPages') return new Refusal('pdf_too_long', DETAILS[fault]);
  return new Refusal(fault === 'locked' ? 'pdf_locked' : 'pdf_damaged', DETAILS[fault]);
}

const counter = new LimitedProcess<PdfCount>(__dirname, 'pdfProcess');

/** Gives the page count or throws a Refusal, without holding up requests. */
export async function checkPdf(read: () => Promise<Buffer>): Promise<number> {
  const outcome = await counter.run(read);
  if ('failure' in outcome) {
    if (outcome.failure === 'overLimit') throw new Refusal('pdf_too_complex', TOO_COMPLEX);
    throw new Refusal('busy', 'The PDF could not be checked just now.', { retryAfterSeconds: 30 });
  }
  if ('fault' in outcome.result) throw pdfRefusal(outcome.result.fault);
  return outcome.result.pageCount;
}
