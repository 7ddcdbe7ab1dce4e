import { countViewerPages, faultAtEnds, type PdfCount } from '../../src/common/utils/pdfFile';
import { serveJobs } from '../utils/serveJobs';

serveJobs(__filename, async (data): Promise<PdfCount> => {
  const fault = faultAtEnds(data);
  if (fault) return { fault };
  // While it loads, PDF.js builds a matrix and warns of what it lacks for drawing. Nothing is drawn.
  Object.assign(globalThis, { DOMMatrix: class {} });
  console.warn = () => undefined;
  await import('pdfjs-dist/legacy/build/pdf.worker.mjs' as string);
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loading = getDocument({ data, isEvalSupported: false });
  return countViewerPages(loading.promise).finally(() => loading.destroy());
});
