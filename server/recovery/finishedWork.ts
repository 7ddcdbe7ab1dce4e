import { existsSync } from 'node:fs';
import path from 'node:path';
import type { DataFolder } from '../store/dataFolder';
import { DeliveredLog, PAGES_REMOVED } from '../delivery/deliveredLog';
import { readDeliveryGroups } from '../delivery/deliveries';
import type { Database } from '../store/database';
import type { DocumentRecord, StoredDocument } from '../store/record';
import { markPagesRemoved } from '../store/removedPages';

/** Tells a database that is behind what `delivered/` says has been done since. */
export class FinishedWork {
  private readonly log: DeliveredLog;

  constructor(
    private readonly db: Database,
    private readonly data: DataFolder,
  ) {
    this.log = new DeliveredLog(data);
  }

  /** For every document, or for those that wait for delivery. */
  applyToAll(filter?: { undelivered: true }): void {
    for (const group of readDeliveryGroups(this.db, filter)) {
      this.db.transaction(() => group.forEach((document) => this.applyTo(document)));
    }
  }

  /** Call it within a write. */
  applyTo({ sequence, record, pageFiles }: StoredDocument): void {
    // A delivery that has moved its files only has its staging folder to clear.
    const drop = `DELETE FROM deliveries WHERE sequence = ? AND NOT redelivery AND state <> 'moved'`;
    if (this.log.has(record)) this.db.run(drop, sequence);
    if (!this.log.has(record, PAGES_REMOVED) && !this.isFixWithoutPages(record)) return;
    // Pages that are still there are left for the retention setting to remove.
    for (const file of pageFiles) {
      if (!existsSync(path.join(this.data.pages, file))) markPagesRemoved(this.db, sequence, file);
    }
  }

  /** A fix that was made after its pages had gone has no line in `delivered/`. */
  private isFixWithoutPages({ correctedBy, corrects }: DocumentRecord): boolean {
    const source = 'documents JOIN removedPages USING (sequence) WHERE id = ?';
    return !!correctedBy && this.db.count(source, corrects) > 0;
  }
}
