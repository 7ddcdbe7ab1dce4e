import type { DocTypeDef } from '../../../src/common/model/docTypes';
import { Database } from '../../store/database';
import { countUnindexed, indexNext } from './indexing';
import { Search, type Filters } from './search';

/**
 * Temporary tables are in memory, and hide those of the same name. Indexing writes to all four, but
 * needs no earlier terms or requests.
 */
function copyCatalogToMemory(db: Database): void {
  const definitions = db.all<{ sql: string }>(
    `SELECT sql FROM sqlite_schema WHERE type <> 'trigger' AND sql IS NOT NULL
     AND tbl_name IN ('catalog', 'catalogProgress', 'catalogTerms', 'requests') ORDER BY type DESC`,
  );
  for (const { sql } of definitions) db.run(sql.replace(/ (TABLE|INDEX) /, '$&temp.'));
  db.run('INSERT INTO temp.catalog SELECT * FROM main.catalog');
  db.run('INSERT INTO temp.catalogProgress SELECT * FROM main.catalogProgress');
}

/**
 * Every match, oldest first. What the catalog lacks is indexed in memory, so this works on a full
 * disk, and a command takes no lock that the server would wait for.
 */
export async function searchWithoutWriting(
  file: string,
  docTypes: DocTypeDef[],
  filters: Filters,
): Promise<number[]> {
  const db = new Database(file, { readOnly: true });
  try {
    if (countUnindexed(db, docTypes) === 0) return await new Search(db, filters).all();
    db.transaction(() => copyCatalogToMemory(db));
    while (countUnindexed(db, docTypes) > 0) db.transaction(() => indexNext(db, docTypes));
    return await new Search(db, filters, ['main.catalogTerms', 'temp.catalogTerms']).all();
  } finally {
    db.close();
  }
}
