import type { DocTypeDef } from '../../../src/common/model/docTypes';
import { pageTextsOf } from '../../intake/recognizedWords';
import type { DocumentRecord } from '../../intake/record';
import type { Database } from '../../store/database';
import { addFullBlocks, removeFromBlock } from './blocks';
import { duplicateKeyOf, fieldsOf, netCents, termsOf } from './facts';
import { TermChanges, type CatalogRow } from './termChanges';

/** Follows FROM: the documents that the catalog has yet to take in. */
export const UNINDEXED = `documents WHERE sequence > (SELECT coalesce(max(sequence), 0) FROM catalog)`;

interface Version extends CatalogRow {
  id: string;
  corrects: string | null;
  replaced: number;
  duplicateKey: string | null;
}

/** Two rows are enough to look at: of three with one key, the first two are marked already. */
function markDuplicates(db: Database, key: string | null, newest: number | null = null): void {
  if (key === null) return;
  const sql = 'SELECT sequence FROM catalog WHERE duplicateKey = ? LIMIT 2';
  const [first, second] = db.all<{ sequence: number }>(sql, key).map(({ sequence }) => sequence);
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
    'SELECT sequence, family FROM documents JOIN catalog USING (sequence) WHERE id = ? AND userId = ?',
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
function replaceOlderVersions(db: Database, changes: TermChanges, family: string): void {
  const versions = db.all<Version>(
    `SELECT sequence, kind, cents, replaced, duplicateKey, id, record ->> 'corrects' AS corrects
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
    db.run('DELETE FROM retakes WHERE sequence = ?', version.sequence);
    changes.remove(version);
    removeFromBlock(db, version.sequence);
    markDuplicates(db, version.duplicateKey);
  }
}

/** Takes up to `limit` more documents into the catalog. Call it within a write. */
export function indexNext(db: Database, docTypes: DocTypeDef[], limit: number): void {
  const changes = new TermChanges(db);
  const sql = `SELECT sequence, record FROM ${UNINDEXED} ORDER BY sequence LIMIT ?`;
  for (const { sequence, record: json } of db.all<{ sequence: number; record: string }>(
    sql,
    limit,
  )) {
    const record = JSON.parse(json) as DocumentRecord;
    const { kind } = record;
    const fields = fieldsOf(record, docTypes);
    const cents = netCents(record, fields) ?? 0;
    const duplicateKey = duplicateKeyOf(record);
    const insert = 'INSERT INTO catalog (sequence, kind, cents, duplicateKey) VALUES (?, ?, ?, ?)';
    db.run(insert, sequence, kind, cents, duplicateKey);
    const printed = pageTextsOf(db, sequence).map(({ lines }) =>
      lines.map(({ text }) => text).join(' '),
    );
    changes.add({ sequence, kind, cents }, termsOf(record, fields, printed));
    markDuplicates(db, duplicateKey, sequence);
    const family = joinFamily(db, sequence, record);
    if (family) replaceOlderVersions(db, changes, family);
  }
  changes.save();
  addFullBlocks(db);
}
