import type { DeclineReason } from '../../../src/common/model/request';
import type { Database } from '../../store/database';
import type { Entry } from '../history/events';
import type { Family } from '../review/family';
import type { AskEvent } from './requestEvents';

export type RetakeEntry = Entry<Extract<AskEvent, { type: 'askRetake' }>>;
export type ReceiptEntry = Entry<Extract<AskEvent, { type: 'askReceipt' }>>;

export interface StoredRequest<Ask = RetakeEntry | ReceiptEntry> {
  id: string;
  state: 'open' | 'answered' | 'declined' | 'withdrawn';
  userId: string;
  /** The display name of who asked. */
  askedBy: string;
  /** ISO 8601, in UTC. */
  askedAt: string;
  ask: Ask;
  /** The `serverDocId` of what was sent for it. */
  answeredBy: string | null;
  /** These three belong to a decline. */
  reason: DeclineReason | null;
  job: string | null;
  jobLabel: string | null;
}

/** Oldest first. */
function selectRequests<Ask extends RetakeEntry | ReceiptEntry>(
  db: Database,
  where: string,
  value: string,
): StoredRequest<Ask>[] {
  type Row = Omit<StoredRequest, 'ask' | 'askedBy' | 'askedAt'> & { entry: string };
  const sql = `SELECT id, state, userId, answeredBy, reason, job, jobLabel, entry
    FROM requests CROSS JOIN history USING (id) WHERE ${where} ORDER BY number`;
  return db.all<Row>(sql, value).map(({ entry, ...row }) => {
    const ask = JSON.parse(entry) as Ask;
    return { ...row, ask, askedBy: ask.by?.displayName ?? '', askedAt: ask.at };
  });
}

export function readRequest(db: Database, id: string): StoredRequest | undefined {
  return selectRequests(db, 'id = ?', id)[0];
}

export function readOpenRequests(db: Database, userId: string): StoredRequest[] {
  return selectRequests(db, "userId = ? AND state = 'open'", userId);
}

export function readFamilyRequests(db: Database, family: Family): StoredRequest<RetakeEntry>[] {
  const ids = family.versions.map(({ record }) => record.serverDocId);
  const where = 'requests.documentId IN (SELECT value FROM json_each(?))';
  return selectRequests(db, where, JSON.stringify(ids));
}

export function readChargeRequests(db: Database, chargeId: string): StoredRequest<ReceiptEntry>[] {
  return selectRequests(db, 'requests.chargeId = ?', chargeId);
}
