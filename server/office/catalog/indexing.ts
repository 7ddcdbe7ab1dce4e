import type { DocTypeDef } from '../../../src/common/model/docTypes';
import { findNetCents } from '../../../src/common/model/documentFacts';
import { fold } from '../../../src/common/utils/fold';
import { getIdPrefix } from '../../intake/documentIds';
import { readPageTexts } from '../../store/documentRows';
import type { DocumentRecord } from '../../store/record';
import type { Database } from '../../store/database';
import { applyEarlierPostings } from '../batches/postings';
import { markReceiptAnswered, markRetakesAnswered } from '../requests/answers';
import { findDoubts } from '../review/doubts';
import { markDuplicates } from './duplicates';
import { FLAGS, refreshDocumentFlags } from './flags';
import {
  digestSettings,
  documentDay,
  buildDuplicateKey,
  buildJobKey,
  findFields,
  findTitle,
  listTerms,
} from './facts';
import { buildPurchaseKey } from './tickets';

const READ_AT_ONCE = 20;
/** An upload may wait this long for a step, and then for its commit. */
const STEP_MS = 2;
/** Under other settings than those given, every document is taken in again. */
const INDEXED_THROUGH = '(SELECT iif(settings = ?, sequence, 0) FROM catalogProgress)';

interface Facts {
  day: string;
  cents: number;
  doubtKeys: string[];
}

interface Version {
  sequence: number;
  id: string;
  corrects: string | null;
  replaced: number;
  duplicateKey: string | null;
}

/** Joins a document to its versions, if it has any. After a restore they arrive in any order. */
function joinFamily(db: Database, sequence: number, record: DocumentRecord): string | undefined {
  const { userId, serverDocId, corrects } = record;
  const own = `${userId} ${serverDocId}`;
  if (!corrects && db.count('catalog WHERE family = ?', own) === 0) return undefined;
  const original = db.get<{ sequence: number; family: string | null }>(
    'SELECT sequence, family FROM documents JOIN catalog USING (sequence) WHERE id = ? AND catalog.userId = ?',
    corrects,
    userId,
  );
  const family = original?.family ?? `${userId} ${corrects ?? serverDocId}`;
  const sql = 'UPDATE catalog SET family = ? WHERE family = ? OR sequence IN (?, ?)';
  db.run(sql, family, own, sequence, original?.sequence ?? null);
  return family;
}

/**
 * Only one version counts, of those that nothing corrects. A phone's goes before a clerk's fix that
 * it missed, since a clerk can put values back but not a photo. Of a phone's, the last made counts,
 * since after a restore they arrive in any order. None was made after its arrival.
 */
function replaceOlderVersions(db: Database, family: string): void {
  const versions = db.all<Version>(
    `SELECT sequence, replaced, duplicateKey, id, record ->> 'corrects' AS corrects
     FROM catalog JOIN documents USING (sequence) WHERE family = ?
     ORDER BY record ->> 'correctedBy' IS NULL DESC,
       min(coalesce(record ->> 'capturedAt', record ->> 'receivedAt'), record ->> 'receivedAt') DESC,
       sequence DESC`,
    family,
  );
  const corrected = new Set(versions.map(({ corrects }) => corrects));
  const listed = versions.filter(({ replaced }) => !replaced);
  const latest = listed.find(({ id }) => !corrected.has(id)) ?? listed[0];
  for (const version of listed.filter((other) => other !== latest)) {
    db.run(
      `UPDATE catalog SET replaced = 1, voided = 0, duplicateKey = NULL, notDuplicateAt = NULL,
         unconfirmedKeys = NULL, ${FLAGS.map((flag) => `${flag} = 0`).join()} WHERE sequence = ?`,
      version.sequence,
    );
    markDuplicates(db, version.duplicateKey, version.sequence);
  }
}

function addRow(db: Database, sequence: number, record: DocumentRecord, facts: Facts): void {
  const { serverDocId, kind, userId, receivedAt, suggestedKeys, unreadablePages } = record;
  const { jobNumber = '', last4 } = record.fieldValues;
  const { day, cents, doubtKeys } = facts;
  const duplicateKey = buildDuplicateKey(record);
  db.run(
    `INSERT INTO catalog (sequence, day, cents, kind, userId, receivedAt, title, sender, job, card,
       purchase, suggested, doubtful, unreadable, doubtKeys, duplicateKey)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ? > 0, ? > 0, ? > 0, nullif(?, '[]'), ?)`,
    ...[sequence, day, cents, kind, userId, Date.parse(receivedAt)],
    ...[fold(findTitle(record)), fold(record.displayName), buildJobKey(jobNumber)],
    ...[last4 ? fold(last4) : null, buildPurchaseKey(record)],
    ...[suggestedKeys.length, doubtKeys.length, unreadablePages?.length ?? 0],
    ...[JSON.stringify(doubtKeys), duplicateKey],
  );
  markDuplicates(db, duplicateKey, sequence);
  const family = joinFamily(db, sequence, record);
  if (family) replaceOlderVersions(db, family);
  if (family) markRetakesAnswered(db, serverDocId);
  markReceiptAnswered(db, record);
  // After a recovery, a document's history is there before its row.
  applyEarlierPostings(db, sequence, serverDocId);
  const ids = [serverDocId, getIdPrefix(serverDocId)];
  if (family || db.count('history WHERE documentId IN (?, ?)', ...ids) > 0) {
    refreshDocumentFlags(db, serverDocId);
  }
}

/** How many documents the catalog has yet to take in. */
export function countUnindexed(db: Database, docTypes: DocTypeDef[]): number {
  const sql = `SELECT max(sequence) - ${INDEXED_THROUGH} FROM documents`;
  return db.value<number | null>(sql, digestSettings(docTypes)) ?? 0;
}

/** Takes in the next documents, for a few milliseconds. Call it within a write. */
export function indexNext(db: Database, docTypes: DocTypeDef[]): void {
  const deadline = performance.now() + STEP_MS;
  const settings = digestSettings(docTypes);
  const documents = db.all<{ sequence: number; json: string }>(
    `SELECT sequence, record AS json FROM documents WHERE sequence > ${INDEXED_THROUGH}
     ORDER BY sequence LIMIT ${READ_AT_ONCE}`,
    settings,
  );
  const terms: [sequence: number, terms: string][] = [];
  for (const { sequence, json } of documents) {
    const record = JSON.parse(json) as DocumentRecord;
    const fields = findFields(record, docTypes);
    const [day, cents] = [documentDay(record, fields), findNetCents(record, fields) ?? 0];
    if (!db.run('UPDATE catalog SET day = ?, cents = ? WHERE sequence = ?', day, cents, sequence)) {
      const pageTexts = readPageTexts(db, sequence);
      const doubtKeys = findDoubts(record, fields, pageTexts).map(({ key }) => key);
      addRow(db, sequence, record, { day, cents, doubtKeys });
      const lines = pageTexts.flatMap((page) => page.lines.map(({ text }) => text));
      terms.push([sequence, listTerms(record, fields, lines.join(' ')).join(' ')]);
    }
    db.run('UPDATE catalogProgress SET sequence = ?, settings = ?', sequence, settings);
    if (performance.now() > deadline) break;
  }
  // In one statement, since FTS5 may write a segment for each.
  db.run(
    'INSERT INTO catalogTerms (rowid, terms) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    JSON.stringify(terms),
  );
}
