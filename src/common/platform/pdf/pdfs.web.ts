import { type Remote, wrap } from 'comlink';
import { faultAtEnds, type PdfCount, type PdfFault, type PdfForm } from '../../utils/pdfFile';
import { chooseFiles } from '../pictures/chooseFiles.web';
import { getBlob, lendBlob, lendJpeg } from '../pictures/pictures.web';
import type { PdfWorker } from './pdfWorker.web';
import type { OpenPdf, Pdfs } from '../../interfaces/pdfs';

/** On a slow link an import goes on without the viewer, which is fetched meanwhile. */
const IMPORT_WAITS_MS = 6000;
const DOWNLOAD_MS = 3 * 60_000;
/** A deadline is needed, since a file can keep the worker busy for good. */
const JOB_MS = 60_000;

interface RunningWorker {
  /** Wrapped once: the worker stops answering when its last wrapper is garbage collected. */
  viewer: Remote<PdfWorker>;
  close(): void;
}

function withDeadline<Result>(limitMs: number, job: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF viewer did not answer')), limitMs);
    void job.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Null if its script could not be fetched in time. Each file gets its own, which ends with it. */
async function startWorker(waitMs: number): Promise<RunningWorker | null> {
  const worker = new Worker(new URL('./pdfWorker.web.ts', import.meta.url), { type: 'module' });
  const viewer = wrap<PdfWorker>(worker);
  const close = (): void => worker.terminate();
  const loading = new Promise((resolve, reject) => {
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error('The PDF viewer did not load'));
    };
    void viewer.isLoaded().then(resolve);
  });
  return withDeadline(waitMs, loading).then(
    () => ({ viewer, close }),
    () => {
      void withDeadline(DOWNLOAD_MS, loading).then(close, close);
      return null;
    },
  );
}

/** Rejects if the viewer gives no verdict in time. */
async function openWithViewer(
  { viewer, close }: RunningWorker,
  file: Blob,
): Promise<OpenPdf | { fault: PdfFault }> {
  const opened = await withDeadline<PdfCount & PdfForm>(JOB_MS, viewer.open(file)).catch(
    (error: unknown) => {
      close();
      throw error;
    },
  );
  if ('fault' in opened) {
    close();
    return opened;
  }
  return {
    ...opened,
    close,
    content: (page) => withDeadline(JOB_MS, viewer.content(page)),
    draw: (page, size) => withDeadline(JOB_MS, viewer.draw(page, size)).then(lendJpeg),
  };
}

export const pdfs: Pdfs = {
  async pick({ multiple }) {
    const files = await chooseFiles({ accept: 'application/pdf,.pdf', multiple });
    return files.map((file) => ({ ...lendBlob(file), name: file.name, bytes: file.size }));
  },

  async inspect(file, thumbnailSize) {
    const blob = await getBlob(file);
    const fault = faultAtEnds(new Uint8Array(await blob.arrayBuffer()));
    if (fault) return { fault };
    const worker = await startWorker(IMPORT_WAITS_MS);
    const pdf = worker && (await openWithViewer(worker, blob).catch(() => null));
    // The server judges a file that could not be checked here.
    if (!pdf) return {};
    if ('fault' in pdf) return pdf;
    const thumbnail = await withDeadline(IMPORT_WAITS_MS, pdf.draw(1, thumbnailSize))
      .catch(() => undefined)
      .finally(pdf.close);
    return { pageCount: pdf.pageCount, isPlaceholder: pdf.isPlaceholder, thumbnail };
  },

  async open(file) {
    const blob = await getBlob(file);
    const worker = await startWorker(DOWNLOAD_MS);
    if (!worker) return null;
    const pdf = await openWithViewer(worker, blob);
    if ('fault' in pdf) throw new Error(`The PDF does not open: ${pdf.fault}`);
    return pdf;
  },
};
