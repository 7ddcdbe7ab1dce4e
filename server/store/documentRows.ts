import type { PageText } from '../../src/common/api/protocol';
import type { Database } from './database';
import type { JournalEntry, StoredPage } from './journal';
import { refOfFile } from './pageFiles';
import type { DocumentRecord } from './record';

/** Stores a document, claims its pages and has it delivered. Call it within a write. Returns its sequence. */
export function storeDocument(db: Database, entry: JournalEntry): number {
  const { record, contentHash, pages, pageTexts, delivered } = entry;
  const receivedAt = Date.parse(record.receivedAt);
  for (const { ref, file, sha256, bytes } of pages) {
    db.run(
      `INSERT INTO pages (ref, userId, file, uploadedAt, sha256, bytes, claimed)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, 1)
       ON CONFLICT (ref) DO UPDATE
       SET claimed = 1, file = ?3, sha256 = ?5, bytes = ?6, uploadMetadata = NULL`,
      ref,
      record.userId,
      file,
      receivedAt,
      sha256,
      bytes,
    );
  }
  const [sequence] = db.column<number>(
    `INSERT INTO documents (id, userId, requestId, contentHash, receivedAt, record, pageFiles)
     VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING sequence`,
    record.serverDocId,
    record.userId,
    record.clientRequestId,
    contentHash,
    receivedAt,
    JSON.stringify(record),
    JSON.stringify(pages.map(({ file }) => file)),
  ) as [number];
  const deliver = 'INSERT INTO deliveries (sequence, queueId) VALUES (?, ?)';
  if (!delivered) db.run(deliver, sequence, record.routeQueueId);
  if (pageTexts) db.run('INSERT INTO pageTexts VALUES (?, ?)', sequence, JSON.stringify(pageTexts));
  return sequence;
}

/** The reverse of `storeDocument`. */
export function loadJournalEntry(db: Database, sequence: number): JournalEntry {
  type Row = { record: string; contentHash: string; pageFiles: string };
  const sql = 'SELECT record, contentHash, pageFiles FROM documents WHERE sequence = ?';
  const { record, contentHash, pageFiles } = db.get<Row>(sql, sequence) as Row;
  const pages = (JSON.parse(pageFiles) as string[]).map((file) => {
    const ref = refOfFile(file);
    const row = db.get<StoredPage>('SELECT sha256, bytes FROM pages WHERE ref = ?', ref);
    return { ref, file, sha256: row?.sha256 ?? null, bytes: row?.bytes ?? null };
  });
  const pageTexts = readPageTexts(db, sequence);
  const waits = db.count('deliveries WHERE sequence = ? AND NOT redelivery', sequence) > 0;
  return {
    record: JSON.parse(record) as DocumentRecord,
    contentHash,
    pages,
    ...(pageTexts.length > 0 && { pageTexts }),
    ...(!waits && { delivered: true }),
  };
}

/** The words that the phone read on each page of a document. Empty if it sent none. */
export function readPageTexts(db: Database, sequence: number): PageText[] {
  const texts = db.value<string>('SELECT texts FROM pageTexts WHERE sequence = ?', sequence);
  return JSON.parse(texts ?? '[]') as PageText[];
}

export function readPageRefs(db: Database, sequence: number): string[] {
  const files = db.value<string>('SELECT pageFiles FROM documents WHERE sequence = ?', sequence);
  return (JSON.parse(files ?? '[]') as string[]).map(refOfFile);
}

/** Equal for two pages with the same bytes, as far as those are known. */
export function identifyPicture(db: Database, ref: string): string {
  return db.value<string | null>('SELECT sha256 FROM pages WHERE ref = ?', ref) ?? ref;
}

/** Where these pages are among `refs`. A phone's correction sends the same pictures under new refs. */
export function findPagePlaces(db: Database, wanted: string[], refs: string[]): number[] {
  const pictures = refs.map((ref) => identifyPicture(db, ref));
  return wanted
    .map((ref) =>
      refs.includes(ref) ? refs.indexOf(ref) : pictures.indexOf(identifyPicture(db, ref)),
    )
    .filter((at) => at >= 0);
}

export function readLastSequence(db: Database): number {
  return db.value<number | null>('SELECT max(sequence) FROM documents') ?? 0;
}
