import type { Database } from '../../store/database';
import type { Entry } from '../history/events';
import { markRetakesAnswered } from './answers';

/** Keeps the table `requests` in line with the history. Other entries leave it alone. */
export function applyRequestEntry(db: Database, entry: Entry): void {
  const ask = 'INSERT INTO requests (id, userId, documentId, chargeId) VALUES (?, ?, ?, ?)';
  const close = 'UPDATE requests SET closedAs = ?, reason = ?, job = ?, jobLabel = ? WHERE id = ?';
  if (entry.type === 'askRetake') {
    db.run(ask, entry.id, entry.userId, entry.documentId, null);
    markRetakesAnswered(db, entry.documentId);
  } else if (entry.type === 'askReceipt') {
    db.run(ask, entry.id, entry.userId, null, entry.chargeId);
  } else if (entry.type === 'withdrawRequest') {
    db.run(close, 'withdrawn', null, null, null, entry.requestId);
  } else if (entry.type === 'declineRequest') {
    const { reason, job = null, jobLabel = null, requestId } = entry;
    db.run(close, 'declined', reason, job, jobLabel, requestId);
  }
}
