import type { MemoryServer } from '../../server/testing/memoryServer';

type Row = Record<string, string | number | null>;

const ORDINARY_TABLES = `SELECT name FROM pragma_table_list
  WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`;

/** Copies all that the server has stored. The function that it returns puts the copy back. */
export function backUp({ context: { db }, pagesFolder }: MemoryServer): () => void {
  const tables = db
    .all<{ name: string }>(ORDINARY_TABLES)
    .map(({ name }) => ({ name, rows: db.all<Row>(`SELECT * FROM ${name}`) }));
  const files = [...pagesFolder.files];
  const journal = [...pagesFolder.journal];
  const history = [...pagesFolder.history];

  return () => {
    db.transaction(() => {
      db.run('PRAGMA defer_foreign_keys = ON');
      // No phone reads the office's search index, so it is only emptied.
      db.run(`INSERT INTO catalogTerms (catalogTerms) VALUES ('delete-all')`);
      for (const { name } of tables) db.run(`DELETE FROM ${name}`);
      for (const { name, rows } of tables) {
        for (const values of rows.map(Object.values)) {
          db.run(`INSERT INTO ${name} VALUES (${values.map(() => '?').join()})`, ...values);
        }
      }
    });
    pagesFolder.files = new Map(files);
    pagesFolder.journal = [...journal];
    pagesFolder.history = [...history];
  };
}
