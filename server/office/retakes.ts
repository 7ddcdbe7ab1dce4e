import type { Retake } from '../../src/common/api/protocol';
import type { User } from '../accounts/user';
import type { ServerContext } from '../context';
import type { Catalog, ListedDocument } from './catalog/catalog';

export const MAX_NOTE_LENGTH = 500;
/** The rest follow as these are dealt with. */
const MAX_SENT_AT_ONCE = 50;
const CATCH_UP_MS = 20;

export interface RetakeRequest {
  note: string;
  /** The display name of who asked. */
  askedBy: string;
  askedAt: number;
}

/** The office's open requests for a document to be sent again. A correction closes one. */
export class Retakes {
  constructor(
    private readonly context: Pick<ServerContext, 'db' | 'clock'>,
    private readonly catalog: Catalog,
  ) {}

  /** A removed user's phone can no longer fetch requests. */
  canReachSender({ record }: ListedDocument): boolean {
    return (
      this.context.db.count('users WHERE id = ? AND passwordHash IS NOT NULL', record.userId) > 0
    );
  }

  /** Asking again changes the note. A replaced document, or a removed user's, gets no request. */
  async ask(document: ListedDocument, note: string, asker: User): Promise<void> {
    if (!this.canReachSender(document)) return;
    const { sequence, record } = document;
    const { db, clock } = this.context;
    const sql = `INSERT OR REPLACE INTO retakes
      SELECT sequence, ?, ?, ?, ? FROM documents LEFT JOIN catalog USING (sequence)
      WHERE sequence = ? AND replaced IS NOT 1`;
    const values = [record.userId, note, asker.displayName, Math.round(clock.now()), sequence];
    await db.commit(sql, ...values);
  }

  async withdraw({ sequence }: ListedDocument): Promise<void> {
    await this.context.db.commit('DELETE FROM retakes WHERE sequence = ?', sequence);
  }

  find({ sequence }: Pick<ListedDocument, 'sequence'>): RetakeRequest | undefined {
    const sql = 'SELECT note, askedBy, askedAt FROM retakes WHERE sequence = ?';
    return this.context.db.get<RetakeRequest>(sql, sequence);
  }

  count(): number {
    return this.context.db.count('retakes');
  }

  /** Those for the user's own documents, oldest first. */
  async listOpen(user: User): Promise<Retake[]> {
    const { db } = this.context;
    if (db.count('retakes WHERE userId = ?', user.id) === 0) return [];
    await this.catalog.catchUp(CATCH_UP_MS);
    const sql = `SELECT * FROM retakes WHERE userId = ? ORDER BY askedAt LIMIT ${MAX_SENT_AT_ONCE}`;
    const requests = db.all<RetakeRequest & { sequence: number }>(sql, user.id);
    return requests.flatMap(({ sequence, note, askedBy, askedAt }) =>
      this.catalog
        .read([sequence])
        .map(({ record: { serverDocId, kind, fieldValues, refund } }) => ({
          serverDocId,
          kind,
          fieldValues,
          refund,
          note,
          askedBy,
          askedAt: new Date(askedAt).toISOString(),
        })),
    );
  }
}
