import type { PageChecks } from '../../../intake/pageChecks';
import type { ListedDocument } from '../../../office/catalog/catalog';
import { readPdfPageCount } from '../../../store/pageFiles';

/** A page file, as the document's page shows it. One that is a PDF holds all of the pages. */
export interface Sheet {
  documentId: string;
  number: number;
  count: number;
  shows: 'photo' | 'pdf' | 'damage';
  unreadable: boolean;
}

export function listSheets(pageChecks: PageChecks, document: ListedDocument): Promise<Sheet[]> {
  const { record, pageFiles, pagesRemoved } = document;
  const sheets = (pagesRemoved ? [] : pageFiles).map(async (file, at): Promise<Sheet> => {
    const kind = readPdfPageCount(file) ? 'pdf' : 'photo';
    return {
      documentId: record.serverDocId,
      number: at + 1,
      count: pageFiles.length,
      shows: (await pageChecks.seemsWhole(file)) ? kind : 'damage',
      unreadable: !!record.unreadablePages?.includes(at + 1),
    };
  });
  return Promise.all(sheets);
}
