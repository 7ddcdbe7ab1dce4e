import type { Database } from '../../store/database';
import { applyBatch } from '../batches/postings';
import { refreshDocumentFlags } from '../catalog/flags';
import { applyRequestEntry } from '../requests/applyRequestEntry';
import { applyStatementEntry } from '../statements/applyStatementEntry';
import type { Entry } from './events';

/**
 * Stores an entry and changes the tables that follow from it. `recover` does the same, so this reads
 * no clock and no setting. Call it within a write.
 */
export function applyEntry(db: Database, entry: Entry): void {
  const { documentId = null, chargeId = null } = entry as {
    documentId?: string;
    chargeId?: string;
  };
  const sql = 'INSERT INTO history (id, documentId, chargeId, entry) VALUES (?, ?, ?, ?)';
  db.run(sql, entry.id, documentId, chargeId, JSON.stringify(entry));
  applyRequestEntry(db, entry);
  applyStatementEntry(db, entry);
  if (entry.type === 'batch') applyBatch(db, entry);
  if (documentId) refreshDocumentFlags(db, documentId);
}
