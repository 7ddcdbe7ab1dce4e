import { readTable, rowMistake, type Row } from '../../config/table';
import { AdminError } from '../../errors';
import { findDocumentIds } from '../../intake/documentIds';
import {
  CORRECTS_HEADING,
  ID_HEADING,
  OTHER_HEADING,
  REVERSAL_MARK,
} from '../export/standardColumns';
import { parseAmount } from '../statements/import/amounts';

export interface FileRow {
  line: number;
  documentId: string;
  /** Only the standard columns give it. */
  correctedId?: string;
  /** Whether it is a reversing row, if it shows that. `cents` is its document's amount. */
  showsReversal(cents: number | undefined): boolean | undefined;
}

/** The administrator's columns show a reversal only by the sign of its amount. */
function showsNegated({ cells }: Row, cents: number | undefined): boolean | undefined {
  if (!cents) return undefined;
  const amounts = cells.map((cell) => parseAmount(cell)?.cents);
  const isNegated = amounts.includes(-cents);
  return isNegated === amounts.includes(cents) ? undefined : isNegated;
}

/** The rows of a batch's file that name a document, however a spreadsheet has saved it since. */
export function readBatchFile(csv: string): FileRow[] {
  const isStandard = ({ cells }: Row): boolean =>
    cells.includes(ID_HEADING) && cells.includes(OTHER_HEADING);
  const shape = {
    findColumns: (top: Row[]) => ({ headings: top.find(isStandard) }),
    noColumns: String,
    mostRows: Infinity,
  };
  const rows: FileRow[] = [];
  readTable(csv, shape, (row, { headings }) => {
    const read = (heading: string): string | undefined =>
      headings && (row.cells[headings.cells.indexOf(heading)] ?? '');
    const [documentId, otherId] = new Set(findDocumentIds(read(ID_HEADING) ?? row.cells.join()));
    if (otherId) throw rowMistake(row, 'has several document ids. Leave only its own');
    if (!documentId) return;
    const isMarked = read(OTHER_HEADING)?.startsWith(REVERSAL_MARK);
    const showsReversal = (cents?: number): boolean | undefined =>
      isMarked ?? showsNegated(row, cents);
    const [correctedId] = findDocumentIds(read(CORRECTS_HEADING) ?? '');
    rows.push({ line: row.line, documentId, correctedId, showsReversal });
  });
  if (rows.length > 0) return rows;
  throw new AdminError('it has no document ids. Take it out of the books, and leave its file out');
}
