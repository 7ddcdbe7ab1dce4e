import { docTypeOf } from '../../src/common/model/docTypes';
import type { ServerContext } from '../context';
import { PageChecks } from '../intake/pageChecks';
import { pageTextsOf } from '../store/documentRows';
import type { StoredDocument } from '../store/record';
import { pdfPageCountOf } from '../store/pageFiles';
import { captionOf } from './pdf/caption';
import { makePdfInBackground } from './pdfInBackground';

/**
 * The document's PDF, a page at a time. An imported one comes back byte for byte, which keeps its
 * signatures valid. Throws DamagedPage if a page is missing or damaged.
 */
export function makeDocumentPdf(
  context: ServerContext,
  document: StoredDocument,
): AsyncIterable<Buffer> {
  const { sequence, record, pageFiles } = document;
  const checks = new PageChecks(context);
  async function* storedFiles(): AsyncIterable<Buffer> {
    for (const file of pageFiles) yield await checks.read(file);
  }
  if (pageFiles.some(pdfPageCountOf)) return storedFiles();

  const settings = context.settings.current;
  const contents = {
    caption: captionOf(record, docTypeOf(settings, record.kind)?.fields ?? []),
    paperSize: settings.config.paperSize,
    pageTexts: pageTextsOf(context.db, sequence),
    continuedPages: record.continuedPages ?? [],
  };
  return makePdfInBackground(contents, storedFiles());
}
