import type { DocKind } from '../../../src/common/model/docTypes';
import { rowMistake } from '../../config/table';
import { AdminError } from '../../errors';
import { getIdPrefix, isDerivedId } from '../../intake/documentIds';
import type { Database } from '../../store/database';
import type { AddEvent } from '../history/history';
import { readFamily } from '../review/family';
import { judgeStanding } from '../review/standing';
import { sumByKind } from './batches';
import { readBatchFile, type FileRow } from './batchFile';
import { findPostingBatch, readLastBatchNumber, type BatchEvent } from './postings';

/** A batch that the books hold and a restored server lacks. Without a file, they no longer hold it. */
export interface LostBatch {
  number: number;
  csv?: string;
}

export interface Resumption {
  /** The documents that the books hold and the server lacks. If they arrive, they count as posted. */
  lacking: string[];
  /** The documents of which the books have a fix or a void that is lost. They are now void. */
  voided: string[];
}

const POSTED_AGAIN = 'which is posted already. Check that each file is named after its own batch';
const NEVER_POSTED =
  "which no earlier batch has posted. Check the files' names, or take this batch out of the books too";

/** A document's rows take turns: each posts it, or reverses it if it is posted. The file must agree. */
function rebuildBatch(db: Database, { number, csv }: LostBatch, fileRows: FileRow[]): BatchEvent {
  const isPosted = new Map<string, boolean>();
  const rows = fileRows.map((row) => {
    const { documentId } = row;
    const reversal = isPosted.get(documentId) ?? findPostingBatch(db, documentId) !== undefined;
    isPosted.set(documentId, !reversal);
    const sql = 'SELECT kind, cents FROM documents JOIN catalog USING (sequence) WHERE id = ?';
    const known = db.get<{ kind: DocKind; cents: number }>(sql, documentId);
    // A change of the settings gives a document two rows, which may have been sorted apart.
    const isOnlyRow = (): boolean =>
      !fileRows.some((one) => one !== row && one.documentId === documentId);
    if (row.showsReversal(known?.cents) === !reversal && isOnlyRow()) {
      throw rowMistake(
        row,
        reversal
          ? `posts ${documentId}, ${POSTED_AGAIN}`
          : `reverses ${documentId}, ${NEVER_POSTED}`,
      );
    }
    return { documentId, reversal, known };
  });
  return {
    type: 'batch',
    number,
    csv: csv ?? '',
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

/**
 * Voids a document that the books have reversed or hold a lost change of, or does so once it arrives.
 * Returns its id if it is here, and was neither void nor posted since.
 */
function voidLostChange(db: Database, rowId: string, batch: number, add: AddEvent): string[] {
  const prefix = getIdPrefix(rowId);
  const sql = `SELECT id FROM documents WHERE id BETWEEN ?1 AND ?1 || '~' ORDER BY sequence DESC`;
  const documentId = db.value<string>(sql, prefix) ?? prefix;
  const family = readFamily(db, documentId);
  const voided = family && judgeStanding(family).voided;
  if ((family?.lastBatch ?? 0) >= batch || (voided && (voided.batch ?? Infinity) >= batch))
    return [];
  // Later versions are left to need a look.
  const ids = family?.versions.map(({ record }) => record.serverDocId) ?? [];
  const otherIds = ids.slice(0, ids.indexOf(documentId));
  const reason = `A restore has lost a change that batch ${batch} has. Unless a phone sends that again, leave this void, or it may be posted twice.`;
  add({ type: 'void', documentId, otherIds, reason, batch });
  return family && !voided ? [documentId] : [];
}

/** Gives a restored server the batches that followed its backup, oldest first. Call it within a write. */
export function resumeBatches(db: Database, batches: LostBatch[], add: AddEvent): Resumption {
  const known = readLastBatchNumber(db);
  const lastBatches = new Map<string, { batch: number; correctedId?: string }>();
  for (const batch of batches.filter(({ number }) => number > known)) {
    try {
      const rows = batch.csv === undefined ? [] : readBatchFile(batch.csv);
      add(rebuildBatch(db, batch, rows));
      for (const { documentId, correctedId } of rows) {
        lastBatches.set(documentId, { batch: batch.number, correctedId });
      }
    } catch (error) {
      if (!(error instanceof AdminError)) throw error;
      throw new AdminError(
        `The file of batch ${batch.number}: ${error.message}. Nothing was changed.`,
      );
    }
  }

  const outcome: Resumption = { lacking: [], voided: [] };
  const oldestFirst = [...lastBatches].sort(([, one], [, other]) => one.batch - other.batch);
  for (const [id, { batch, correctedId }] of oldestFirst) {
    const isPosted = findPostingBatch(db, id) !== undefined;
    const isLacking = db.count('documents WHERE id = ?', id) === 0;
    if (!isPosted || (isLacking && !isDerivedId(id))) {
      outcome.voided.push(...voidLostChange(db, id, batch, add));
    } else if (isLacking) {
      outcome.lacking.push(id);
      if (correctedId) outcome.voided.push(...voidLostChange(db, correctedId, batch, add));
    }
  }
  return outcome;
}
