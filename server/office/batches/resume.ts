import { parse } from 'csv-parse/sync';
import type { DocKind } from '../../../src/common/model/docTypes';
import { AdminError } from '../../errors';
import { findDocumentId } from '../../intake/documentIds';
import type { Database } from '../../store/database';
import type { AddEvent } from '../history/history';
import { readFamily } from '../review/family';
import { sumByKind } from './batches';
import { findPostingBatch, readLastBatchNumber, type BatchEvent } from './postings';

/** A batch that the books hold and a restored server lacks. Without a file, they no longer hold it. */
export interface LostBatch {
  number: number;
  csv?: string;
}

export interface Resumption {
  /** The documents that the books hold and the server lacks. If they arrive, they count as posted. */
  lacking: string[];
  /** The documents that the books have reversed for a fix or a void that is lost. They are now void. */
  voided: string[];
}

/** The document of each row, however a spreadsheet has saved the file since. */
function readDocumentIds({ number, csv }: LostBatch): string[] {
  if (csv === undefined) return [];
  const options = { delimiter: [',', ';', '\t'], relax_column_count: true, bom: true };
  const ids = parse(csv, options).flatMap((cells) => findDocumentId(cells.join(' ')) ?? []);
  if (ids.length > 0) return ids;
  throw new AdminError(
    `The file of batch ${number} has no document ids. Take that batch out of the books, and leave its file out.`,
  );
}

/** A document's rows take turns: each posts it, or reverses it if it is posted. */
function rebuildBatch(db: Database, batch: LostBatch): BatchEvent {
  const isPosted = new Map<string, boolean>();
  const rows = readDocumentIds(batch).map((documentId) => {
    const reversal = isPosted.get(documentId) ?? findPostingBatch(db, documentId) !== undefined;
    isPosted.set(documentId, !reversal);
    const sql = 'SELECT kind, cents FROM documents JOIN catalog USING (sequence) WHERE id = ?';
    const known = db.get<{ kind: DocKind; cents: number }>(sql, documentId);
    return { documentId, reversal, known };
  });
  return {
    type: 'batch',
    number: batch.number,
    csv: batch.csv ?? '',
    postings: rows.map(({ documentId, reversal, known }) => ({
      documentId,
      cents: known?.cents ?? null,
      ...(reversal && { reversal }),
    })),
    totals: sumByKind(
      rows.flatMap(({ known, reversal }) =>
        known ? { ...known, reversal: Number(reversal) } : [],
      ),
    ),
    needingLook: 0,
  };
}

/** Gives a restored server the batches that followed its backup, oldest first. Call it within a write. */
export function resumeBatches(db: Database, batches: LostBatch[], add: AddEvent): Resumption {
  const known = readLastBatchNumber(db);
  const lastBatches = new Map<string, number>();
  for (const batch of batches.filter(({ number }) => number > known)) {
    const event = rebuildBatch(db, batch);
    add(event);
    for (const { documentId } of event.postings) lastBatches.set(documentId, batch.number);
  }

  const outcome: Resumption = { lacking: [], voided: [] };
  const counting = 'documents JOIN catalog USING (sequence) WHERE id = ? AND NOT replaced + voided';
  for (const [documentId, number] of lastBatches) {
    if (findPostingBatch(db, documentId)) {
      if (db.count('documents WHERE id = ?', documentId) === 0) outcome.lacking.push(documentId);
    } else if (db.count(counting, documentId) > 0) {
      const reason = `Batch ${number} reversed it, for a fix or a void that a restore has lost. The books have that change.`;
      add({ type: 'void', documentId, otherIds: listOtherVersionIds(db, documentId), reason });
      outcome.voided.push(documentId);
    }
  }
  return outcome;
}

function listOtherVersionIds(db: Database, documentId: string): string[] {
  const versions = readFamily(db, documentId)?.versions ?? [];
  return versions.map(({ record }) => record.serverDocId).filter((id) => id !== documentId);
}
