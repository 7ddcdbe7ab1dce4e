import type { Database } from '../store/database';
import type { JournalEntry } from '../store/journal';

/** Stores a document, claims its pages for good and has it delivered. Call it within a write. */
export function storeDocument(db: Database, { record, contentHash, pages }: JournalEntry): void {
  const receivedAt = Date.parse(record.receivedAt);
  for (const { ref, file, sha256, bytes } of pages) {
    db.run(
      `INSERT INTO pages (ref, userId, file, uploadedAt, sha256, bytes, claimed)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, 1)
       ON CONFLICT (ref) DO UPDATE SET claimed = 1, file = ?3, sha256 = ?5, bytes = ?6`,
      ref,
      record.userId,
      file,
      receivedAt,
      sha256,
      bytes,
    );
  }
  db.run(
    `INSERT INTO documents (id, userId, requestId, contentHash, receivedAt, record, pageFiles)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    record.serverDocId,
    record.userId,
    record.clientRequestId,
    contentHash,
    receivedAt,
    JSON.stringify(record),
    JSON.stringify(pages.map(({ file }) => file)),
  );
  const sql = 'INSERT INTO deliveries (sequence, queueId) VALUES (last_insert_rowid(), ?)';
  db.run(sql, record.routeQueueId);
}
