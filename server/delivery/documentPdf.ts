import { findDocType } from '../../src/common/model/docTypes';
import type { ServerContext } from '../context';
import { PageChecks } from '../intake/pageChecks';
import { readPageTexts } from '../store/documentRows';
import type { StoredDocument } from '../store/record';
import { readPdfPageCount } from '../store/pageFiles';
import { buildCaption } from './pdf/caption';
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
  if (pageFiles.some(readPdfPageCount)) return storedFiles();

  const settings = context.settings.current;
  const contents = {
    caption: buildCaption(record, findDocType(settings, record.kind)?.fields ?? []),
    paperSize: settings.config.paperSize,
    pageTexts: readPageTexts(context.db, sequence),
    continuedPages: record.continuedPages ?? [],
  };
  return makePdfInBackground(contents, storedFiles());
}
