import { getIdPrefix } from '../../intake/documentIds';
import type { Database } from '../../store/database';
import type { DocumentRecord } from '../../store/record';
import { findLastPostingBatch } from '../batches/postings';
import type { Entry } from '../history/events';
import { readDocumentEntries } from '../history/readEntries';

export interface Version {
  sequence: number;
  record: DocumentRecord;
}

/** A document with its corrections, and all that the office has done to them. Both are oldest first. */
export interface Family {
  versions: Version[];
  /** The one version that counts. */
  present: Version;
  entries: Entry[];
  /** The last batch that posted a version, or 0. */
  lastBatch: number;
}

/** The family of any of its versions, or nothing if the catalog has not taken that in. */
export function readFamily(db: Database, documentId: string): Family | undefined {
  const rows = db.all<{ sequence: number; json: string; replaced: number }>(
    `WITH own AS (SELECT sequence, family FROM documents JOIN catalog USING (sequence) WHERE id = ?)
     SELECT sequence, record AS json, replaced FROM catalog JOIN documents USING (sequence)
     WHERE sequence = (SELECT sequence FROM own) OR family = (SELECT family FROM own)
     ORDER BY sequence`,
    documentId,
  );
  const versions = rows.map(({ sequence, json }) => ({
    sequence,
    record: JSON.parse(json) as DocumentRecord,
  }));
  const present = versions[rows.findIndex(({ replaced }) => !replaced)];
  if (!present) return undefined;
  const ids = versions.map(({ record }) => record.serverDocId);
  const entries = readDocumentEntries(db, [...ids, ...ids.map(getIdPrefix)]);
  return { versions, present, entries, lastBatch: findLastPostingBatch(db, ids) };
}
