import type { Database } from '../../store/database';
import type { Statement } from './report';
import type { StatementOutline } from './statementEvents';

export interface StoredStatement extends Statement, StatementOutline {
  linesKept: number;
  /** A later download has all of its lines, and is shown in its place. */
  isReplaced: boolean;
}

/** Those that have not been removed, the latest days first. */
export function readStatements(db: Database): StoredStatement[] {
  const rows = db.all<Omit<StoredStatement, 'incomplete' | 'isReplaced'> & { replaces: string }>(
    `SELECT number, fileName, importedAt, firstDay, lastDay, lineCount, cents, linesKept, replaces
     FROM statements WHERE NOT removed ORDER BY lastDay DESC, number DESC`,
  );
  const complete = rows.filter(({ linesKept, lineCount }) => linesKept === lineCount);
  const replaced = new Set(complete.flatMap(({ replaces }) => JSON.parse(replaces) as number[]));
  return rows.map(({ replaces: _, ...row }) => ({
    ...row,
    incomplete: row.linesKept < row.lineCount,
    isReplaced: replaced.has(row.number),
  }));
}
