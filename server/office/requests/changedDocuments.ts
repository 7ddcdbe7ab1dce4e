import type { Database } from '../../store/database';
import { readFamily } from '../review/family';

/** The cursor of an empty history. Any other is an entry's id, which a restore does not reuse. */
const START = 'start';
/** Further behind than this, asking about every document is the quicker way. */
const MOST_ENTRIES_BEHIND = 5000;
const MOST_CHANGED = 200;

export interface Changes {
  cursor: string;
  /** Every version of each changed document. Absent if that cannot be told. */
  changedIds?: string[];
}

/** Reads only the entries since the cursor, however many documents the user has. */
export function findChangedDocuments(db: Database, userId: string, after?: string): Changes {
  const last = db.get<{ number: number; id: string }>(
    'SELECT number, id FROM history ORDER BY number DESC LIMIT 1',
  ) ?? { number: 0, id: START };
  const from =
    after === START ? 0 : db.value<number>('SELECT number FROM history WHERE id = ?', after ?? '');
  if (from === undefined || last.number - from > MOST_ENTRIES_BEHIND) return { cursor: last.id };

  const changed = db.column<string>(
    `SELECT DISTINCT documentId FROM history NOT INDEXED CROSS JOIN documents ON documents.id = documentId
     WHERE number > ? AND userId = ?`,
    from,
    userId,
  );
  if (changed.length > MOST_CHANGED) return { cursor: last.id };
  const versions = changed.flatMap((id) => readFamily(db, id)?.versions ?? []);
  const ids = versions.map(({ record }) => record.serverDocId);
  return { cursor: last.id, changedIds: [...new Set([...changed, ...ids])] };
}
