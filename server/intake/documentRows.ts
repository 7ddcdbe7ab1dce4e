import type { Database } from '../store/database';
import type { JournalEntry } from '../store/journal';

/** Stores a document, claims its pages for good and has it delivered. Call it within a write. */
export function storeDocument(db: Database, entry: JournalEntry): void {
  const { record, contentHash, pages, pageTexts } = entry;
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
  const [{ sequence }] = db.all<{ sequence: number }>(
    `INSERT INTO documents (id, userId, requestId, contentHash, receivedAt, record, pageFiles)
     VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING sequence`,
    record.serverDocId,
    record.userId,
    record.clientRequestId,
    contentHash,
    receivedAt,
    JSON.stringify(record),
    JSON.stringify(pages.map(({ file }) => file)),
  ) as [{ sequence: number }];
  db.run('INSERT INTO deliveries (sequence, queueId) VALUES (?, ?)', sequence, record.routeQueueId);
  if (pageTexts) db.run('INSERT INTO pageTexts VALUES (?, ?)', sequence, JSON.stringify(pageTexts));
}
