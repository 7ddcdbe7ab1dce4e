import type { CoreParts } from '../coreParts';
import { PageChecks } from '../intake/pageChecks';
import type { DocumentRecord } from '../intake/record';
import { pdfOf } from './pdf';

export interface StoredDocument {
  sequence: number;
  record: DocumentRecord;
  pageFiles: string[];
}

export type PdfParts = Pick<CoreParts, 'db' | 'pageFiles' | 'settings'>;

/** The document's PDF, a page at a time. Throws DamagedPage if a page is missing or damaged. */
export function documentPdf(parts: PdfParts, document: StoredDocument): AsyncIterable<Buffer> {
  const checks = new PageChecks(parts);
  async function* photos(): AsyncIterable<Buffer> {
    for (const file of document.pageFiles) yield await checks.read(file);
  }
  return pdfOf(document.record, photos());
}
