import type { DocTypeDef } from '../../../src/common/model/docTypes';
import { findNetCents } from '../../../src/common/model/documentFacts';
import { fold } from '../../../src/common/utils/fold';
import { readPageTexts } from '../../store/documentRows';
import type { DocumentRecord } from '../../store/record';
import type { Database } from '../../store/database';
import { digestSettings, documentDay, buildDuplicateKey, findFields, listTerms } from './facts';

const READ_AT_ONCE = 20;
/** An upload may wait this long for a batch, and then for its commit. */
const BATCH_MS = 2;
/** Under other settings than those given, every document is taken in again. */
const INDEXED_THROUGH = '(SELECT iif(settings = ?, sequence, 0) FROM catalogProgress)';

interface Version {
  sequence: number;
  id: string;
  corrects: string | null;
  replaced: number;
  duplicateKey: string | null;
}

/** Two rows are enough to look at: of three with one key, the first two are marked already. */
function markDuplicates(db: Database, key: string | null, newest: number | null = null): void {
  if (key === null) return;
  const sql = 'SELECT sequence FROM catalog WHERE duplicateKey = ? LIMIT 2';
  const [first, second] = db.column<number>(sql, key);
  if (!first || (!second && newest)) return;
  const marked = [first, second ?? null, newest];
  db.run('UPDATE catalog SET duplicate = ? WHERE sequence IN (?, ?, ?)', second ? 1 : 0, ...marked);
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
 * Only one version counts: the newest that nothing corrects. That goes by when they were captured,
 * since after a restore an older correction may arrive again after a newer one.
 */
function replaceOlderVersions(db: Database, family: string): void {
  const versions = db.all<Version>(
    `SELECT sequence, replaced, duplicateKey, id, record ->> 'corrects' AS corrects
     FROM catalog JOIN documents USING (sequence) WHERE family = ?
     ORDER BY coalesce(record ->> 'capturedAt', record ->> 'receivedAt') DESC, sequence DESC`,
    family,
  );
  const corrected = new Set(versions.map(({ corrects }) => corrects));
  const listed = versions.filter(({ replaced }) => !replaced);
  const latest = listed.find(({ id }) => !corrected.has(id)) ?? listed[0];
  for (const version of listed.filter((other) => other !== latest)) {
    db.run(
      'UPDATE catalog SET replaced = 1, duplicateKey = NULL, duplicate = 0 WHERE sequence = ?',
      version.sequence,
    );
    markDuplicates(db, version.duplicateKey);
  }
}

function addRow(
  db: Database,
  sequence: number,
  record: DocumentRecord,
  day: string,
  cents: number,
): void {
  const { jobNumber, last4 } = record.fieldValues;
  const duplicateKey = buildDuplicateKey(record);
  db.run(
    `INSERT INTO catalog (sequence, day, cents, kind, userId, receivedAt, job, card, suggested,
       unreadable, duplicateKey) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ? > 0, ? > 0, ?)`,
    ...[sequence, day, cents, record.kind, record.userId, Date.parse(record.receivedAt)],
    ...[jobNumber, last4].map((value) => (value ? fold(value) : null)),
    ...[record.suggestedKeys.length, record.unreadablePages?.length ?? 0, duplicateKey],
  );
  markDuplicates(db, duplicateKey, sequence);
  const family = joinFamily(db, sequence, record);
  if (family) replaceOlderVersions(db, family);
}

/** How many documents the catalog has yet to take in. */
export function countUnindexed(db: Database, docTypes: DocTypeDef[]): number {
  const sql = `SELECT max(sequence) - ${INDEXED_THROUGH} FROM documents`;
  return db.value<number | null>(sql, digestSettings(docTypes)) ?? 0;
}

/** Takes in the next documents, for a few milliseconds. Call it within a write. */
export function indexNext(db: Database, docTypes: DocTypeDef[]): void {
  const deadline = performance.now() + BATCH_MS;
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
      addRow(db, sequence, record, day, cents);
      const lines = readPageTexts(db, sequence).flatMap((page) =>
        page.lines.map(({ text }) => text),
      );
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
