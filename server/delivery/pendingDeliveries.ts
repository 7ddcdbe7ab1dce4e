import { setTimeout as sleep } from 'node:timers/promises';
import { AdminError } from '../errors';
import type { Database } from '../store/database';
import { readLastSequence } from '../store/documentRows';
import { selectDeliveries, type Delivery } from './deliveries';

const DOCUMENTS_AT_ONCE = 1000;
/** New documents are due at 0, so with this a million redeliveries do not hold them up. */
const DUE_AFTER_NEW_DOCUMENTS = 1;

const REDELIVER = `INSERT OR REPLACE INTO deliveries (sequence, queueId, dueAt, redelivery)
  SELECT sequence, record ->> 'routeQueueId', ${DUE_AFTER_NEW_DOCUMENTS}, 1 FROM documents`;
const HAS_PAGES = 'sequence NOT IN (SELECT sequence FROM removedPages)';

/** The documents that have yet to reach their queue's folder. */
export class PendingDeliveries {
  constructor(private readonly db: Database) {}

  /** Steps through the index from queue to queue, so the number of waiting documents costs nothing. */
  listBusyQueues(): string[] {
    const sql = 'SELECT queueId FROM deliveries WHERE queueId > ? ORDER BY queueId LIMIT 1';
    const queues: string[] = [];
    for (let next; (next = this.db.value<string>(sql, queues.at(-1) ?? ''));) queues.push(next);
    return queues;
  }

  nextDue(queueId: string, now: number): Delivery | undefined {
    const source = `deliveries CROSS JOIN documents USING (sequence)
      WHERE queueId = ? AND dueAt <= ? ORDER BY dueAt, sequence LIMIT 1`;
    return selectDeliveries(this.db, source, queueId, now)[0];
  }

  async advance(sequence: number, state: 'staged' | 'moved', stagedIn: string): Promise<void> {
    const sql = 'UPDATE deliveries SET state = ?, stagedIn = ?, problem = NULL WHERE sequence = ?';
    await this.db.commit(sql, state, stagedIn, sequence);
  }

  async finish(sequence: number): Promise<void> {
    const sql = `DELETE FROM deliveries WHERE sequence = ? AND state = 'moved'`;
    await this.db.commit(sql, sequence);
  }

  /** Notes why a document waits, and when to try it again. */
  async delay(sequence: number, problem: string, dueAt: number): Promise<void> {
    const sql = `UPDATE deliveries SET problem = ?, dueAt = ?, failures = failures + 1 WHERE sequence = ?`;
    await this.db.commit(sql, problem, dueAt, sequence);
  }

  /** Notes why a whole queue waits or, with null, that it no longer does. Says whether that is news. */
  async noteQueueProblem(queueId: string, problem: string | null): Promise<boolean> {
    const sql = 'SELECT problem FROM queueProblems WHERE queue = ?';
    if ((this.db.value(sql, queueId) ?? null) === problem) return false;
    if (problem === null)
      await this.db.commit('DELETE FROM queueProblems WHERE queue = ?', queueId);
    else
      await this.db.commit('INSERT OR REPLACE INTO queueProblems VALUES (?, ?)', queueId, problem);
    return true;
  }

  /** Ends the wait of every document whose delivery has failed. */
  async makeAllDue(): Promise<void> {
    const sql = `UPDATE deliveries SET dueAt = ${DUE_AFTER_NEW_DOCUMENTS}, failures = 0 WHERE failures > 0`;
    await this.db.commit(sql);
  }

  /** Moves a document to another queue, which its index will then name. */
  async reroute(sequence: number, queueId: string): Promise<void> {
    await this.db.write(() => {
      this.db.run('UPDATE deliveries SET queueId = ? WHERE sequence = ?', queueId, sequence);
      const sql = `UPDATE documents SET record = json_set(record, '$.routeQueueId', ?) WHERE sequence = ?`;
      this.db.run(sql, queueId, sequence);
    });
  }

  /** Has these documents delivered again: all of them or, if an id is unknown, none. */
  redeliver(ids: string[]): void {
    this.db.transaction(() => {
      for (const id of ids) {
        const stored = id.trim().toUpperCase();
        if (this.db.run(`${REDELIVER} WHERE id = ? AND ${HAS_PAGES}`, stored) > 0) continue;
        throw new AdminError(
          this.db.count('documents WHERE id = ?', stored) > 0
            ? `The pages of "${id}" were removed after keepPagesDays, so it cannot be delivered again.`
            : `There is no document "${id}".`,
        );
      }
    });
  }

  /** Returns how many. A running server's writes wait for ours, so ours are short and far apart. */
  async redeliverSince(since: number): Promise<number> {
    const last = readLastSequence(this.db);
    const window = `WHERE sequence > ?1 AND sequence <= ?2 AND receivedAt >= ?3 AND ${HAS_PAGES}`;
    let count = 0;
    for (let after = 0; after < last; after += DOCUMENTS_AT_ONCE) {
      const values = [after, Math.min(after + DOCUMENTS_AT_ONCE, last), since];
      if (this.db.count(`documents ${window}`, ...values) === 0) continue;
      const began = performance.now();
      count += this.db.run(`${REDELIVER} ${window}`, ...values);
      await sleep(3 * (performance.now() - began));
    }
    return count;
  }
}
