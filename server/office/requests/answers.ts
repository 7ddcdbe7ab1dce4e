import type { Database } from '../../store/database';
import type { DocumentRecord } from '../../store/record';
import { readFamily } from '../review/family';
import { hasNewPhoto } from './askedPages';
import { readFamilyRequests } from './readRequests';

// A document is no entry of the history, so which one answers a request is derived: when the catalog
// takes a document in, and when a request is made.

const MARK = 'UPDATE requests SET answeredBy = ? WHERE id = ? AND answeredBy IS NULL';

/** Its photo counts even if the bytes are the same, as when the office has lost the file. */
function isSentFor({ answers, keptPages = [], pageCount }: DocumentRecord, id: string): boolean {
  return answers?.requestId === id && keptPages.length < pageCount;
}

/** Closes the family's open request if a later version has the photo that it asks for. */
export function markRetakesAnswered(db: Database, documentId: string): void {
  const family = readFamily(db, documentId);
  if (!family) return;
  for (const { id, state, ask } of readFamilyRequests(db, family)) {
    const at = family.versions.findIndex(({ record }) => record.serverDocId === ask.documentId);
    const [asked, ...later] = family.versions.slice(at);
    if (state !== 'open' || !asked) continue;
    const answer = later.find(
      (version) => isSentFor(version.record, id) || hasNewPhoto(db, asked, version, ask.page),
    );
    if (answer) db.run(MARK, answer.record.serverDocId, id);
  }
}

/** A receipt answers only a request to its own sender, and does so even if that has been closed. */
export function markReceiptAnswered(db: Database, record: DocumentRecord): void {
  const { serverDocId, userId, kind, answers } = record;
  if (!answers || kind !== 'cc_receipt') return;
  db.run(`${MARK} AND userId = ? AND chargeId IS NOT NULL`, serverDocId, answers.requestId, userId);
}

/** The charge that a version of this document was sent for, and the values that came from the bank. */
export function findAnsweredCharge(
  db: Database,
  documentIds: string[],
): { chargeId: string; copiedKeys: string[] } | undefined {
  const row = db.get<{ chargeId: string; keys: string }>(
    `SELECT chargeId, record -> '$.answers.copiedKeys' AS keys
     FROM requests JOIN documents ON documents.id = answeredBy
     WHERE answeredBy IN (SELECT value FROM json_each(?)) AND chargeId IS NOT NULL`,
    JSON.stringify(documentIds),
  );
  return row && { chargeId: row.chargeId, copiedKeys: JSON.parse(row.keys) as string[] };
}
