import type { Database } from '../store/database';
import { refOfFile } from '../store/pageFiles';

export interface DocumentPage {
  /** Of its document. */
  sequence: number;
  file: string;
  /** Null for a page that release 1.0 stored, until it is first checked. */
  bytes: number | null;
  /** For messages: the page's number, its document and its file. */
  name: string;
}

/** Few, since each of their pages may be in memory at once. */
const DOCUMENTS_AT_ONCE = 4;

/** The pages of every document that still has them, a few documents at a time. Two may have a page in common. */
export function* readDocumentPages(db: Database): Iterable<DocumentPage[]> {
  type Row = { sequence: number; id: string; pageFiles: string };
  const sql = `SELECT sequence, id, pageFiles FROM documents
    WHERE sequence > ? AND sequence NOT IN (SELECT sequence FROM removedPages)
    ORDER BY sequence LIMIT ${DOCUMENTS_AT_ONCE}`;
  const findStoredSize = (file: string): number | null =>
    db.value<number | null>('SELECT bytes FROM pages WHERE ref = ?', refOfFile(file)) ?? null;
  let rows = db.all<Row>(sql, 0);
  for (let last; (last = rows.at(-1)); rows = db.all<Row>(sql, last.sequence)) {
    yield rows.flatMap(({ sequence, id, pageFiles }) =>
      (JSON.parse(pageFiles) as string[]).map((file, at) => ({
        sequence,
        file,
        bytes: findStoredSize(file),
        name: `Page ${at + 1} of ${id} (pages/${file})`,
      })),
    );
  }
}
