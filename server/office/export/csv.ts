import type { DocTypeDef } from '../../../src/common/model/docTypes';
import { spreadsheetCsv } from '../../utils/spreadsheetCsv';
import type { ListedDocument } from '../catalog/catalog';
import { createStandardColumns } from './standardColumns';

/** A CSV for Excel, some documents at a time. */
export async function* streamCsv(
  groups: AsyncIterable<ListedDocument[]>,
  docTypes: DocTypeDef[],
): AsyncIterable<string> {
  const columns = createStandardColumns(docTypes);
  yield columns.headingLine;
  for await (const documents of groups) yield spreadsheetCsv(documents.map(columns.fill));
}
