import { once } from 'node:events';
import { Mutex } from 'async-mutex';
import { MAX_PDF_BYTES } from '../../src/common/model/limits';
import { MAX_PDF_PAGES, type PdfCount, type PdfFault } from '../../src/common/utils/pdfFile';
import { codeOf, Refusal } from '../errors';
import { workerIn } from '../utils/workerIn';

const LONGEST_CHECK_MS = 20_000;
const MOST_HEAP_MB = 192;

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

/** PDFs take turns, so that memory has to hold only one of them. */
const workerMutex = new Mutex();

async function countInWorker(bytes: Buffer): Promise<PdfCount> {
  const worker = workerIn(__dirname, 'pdfWorker', {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(LONGEST_CHECK_MS);
    return ((await once(worker, 'message', { signal })) as [PdfCount])[0];
  } catch (error) {
    const isTooHeavy = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(codeOf(error) ?? '');
    if (isTooHeavy) return { fault: 'damaged' };
    throw error;
  } finally {
    await worker.terminate();
  }
}

/** Gives the page count or throws a Refusal, without holding up requests. */
export async function checkPdf(read: () => Promise<Buffer>): Promise<number> {
  const count = await workerMutex.runExclusive(async () => countInWorker(await read()));
  if ('fault' in count) throw pdfRefusal(count.fault);
  return count.pageCount;
}
