import { docTypeOf } from '../../src/common/model/docTypes';
import type { CoreParts } from '../coreParts';
import { PageChecks } from '../intake/pageChecks';
import { pageTextsOf } from '../intake/recognizedWords';
import type { DocumentRecord } from '../intake/record';
import { pdfPageCountOf } from '../store/pageFiles';
import { captionOf } from './pdf/caption';
import { pdfInBackground } from './pdfInBackground';

export interface StoredDocument {
  sequence: number;
  record: DocumentRecord;
  pageFiles: string[];
}

export type PdfParts = Pick<CoreParts, 'db' | 'pageFiles' | 'settings'>;

/**
 * The document's PDF, a page at a time. An imported one comes back byte for byte, which keeps its
 * signatures valid. Throws DamagedPage if a page is missing or damaged.
 */
export function documentPdf(parts: PdfParts, document: StoredDocument): AsyncIterable<Buffer> {
  const { sequence, record, pageFiles } = document;
  const checks = new PageChecks(parts);
  async function* storedFiles(): AsyncIterable<Buffer> {
    for (const file of pageFiles) yield await checks.read(file);
  }
  if (pageFiles.some(pdfPageCountOf)) return storedFiles();

  const settings = parts.settings.current;
  const contents = {
    caption: captionOf(record, docTypeOf(settings, record.kind)?.fields ?? []),
    paperSize: settings.config.paperSize,
    pageTexts: pageTextsOf(parts.db, sequence),
    continuedPages: record.continuedPages ?? [],
  };
  return pdfInBackground(contents, storedFiles());
}
