import { toDay } from '../../src/common/utils/days';
import type { User } from '../accounts/user';
import type { ServerContext } from '../context';
import { DAY_MS } from '../utils/time';

const UNCLAIMED = 'pages INDEXED BY unclaimedPages WHERE claimed = 0';
/** A page that no document has claimed for this long was probably deleted on its phone. */
const ABANDONED_AFTER_MS = DAY_MS;

/** The pages that wait for their document: how many there are, and every way in which they go. */
export class UnclaimedPages {
  private filesToSpare: Promise<Set<string>> | undefined;

  constructor(private readonly context: ServerContext) {}

  countFor(user: User): number {
    return this.context.db.count(`${UNCLAIMED} AND userId = ?`, user.id);
  }

  /** The pages stay usable, but are deleted first when the user's quota is full. */
  async release(user: User, refs: string[]): Promise<void> {
    const { db } = this.context;
    const sql = 'UPDATE pages SET released = 1 WHERE ref = ? AND userId = ? AND claimed = 0';
    await db.write(() => refs.forEach((ref) => db.run(sql, ref, user.id)));
  }

  async remove(user: User, refs: string[]): Promise<void> {
    const among = 'userId = ? AND ref IN (SELECT value FROM json_each(?))';
    if (refs.length > 0) await this.removeWhere(among, user.id, JSON.stringify(refs));
  }

  /** Deletes the user's oldest page that is released or abandoned. Says whether there was one. */
  async evictOldestPage(user: User): Promise<boolean> {
    const oldest = `rowid = (SELECT rowid FROM ${UNCLAIMED} AND userId = ?
      AND (released OR uploadedAt <= ?) ORDER BY released DESC, uploadedAt LIMIT 1)`;
    const abandonedBefore = this.context.clock.now() - ABANDONED_AFTER_MS;
    return (await this.removeWhere(oldest, user.id, abandonedBefore)) > 0;
  }

  async removeExpired(): Promise<void> {
    const { clock, settings } = this.context;
    const cutoff = clock.now() - settings.current.config.unclaimedPageDays * DAY_MS;
    await this.removeWhere('uploadedAt <= ?', cutoff);
  }

  private async removeWhere(condition: string, ...values: (string | number)[]): Promise<number> {
    const { db, pageFiles } = this.context;
    const spared = await (this.filesToSpare ??= this.filesOfLostDocuments());
    const sql = `DELETE FROM ${UNCLAIMED} AND ${condition} RETURNING file`;
    const removed = await db.write(() => db.column<string>(sql, ...values));
    for (const file of removed) if (!spared.has(file)) await pageFiles.remove(file);
    return removed.length;
  }

  /** A database that is behind takes the pages of the documents that it has lost for unclaimed. */
  private async filesOfLostDocuments(): Promise<Set<string>> {
    const { db, pageFiles } = this.context;
    const rows = db.all<{ file: string; uploadedAt: number; sha256: string | null }>(
      `SELECT file, uploadedAt, sha256 FROM ${UNCLAIMED} ORDER BY uploadedAt`,
    );
    const unclaimed = new Set(rows.map(({ file }) => file));
    // Version 1.0 kept no journal, so any of its pages may belong to such a document.
    const lost = new Set(rows.filter(({ sha256 }) => sha256 === null).map(({ file }) => file));
    if (!rows[0]) return lost;
    try {
      for await (const { pages } of pageFiles.journal.entries(toDay(rows[0].uploadedAt))) {
        for (const { file } of pages) if (unclaimed.has(file)) lost.add(file);
      }
      return lost;
    } catch (error) {
      this.filesToSpare = undefined;
      throw error;
    }
  }
}
