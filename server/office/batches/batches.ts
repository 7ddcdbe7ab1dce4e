import { existsSync } from 'node:fs';
import path from 'node:path';
import { DOC_KINDS } from '../../../src/common/model/docTypes';
import type { ServerContext } from '../../context';
import { AdminError } from '../../errors';
import { dataFolderAt } from '../../store/dataFolder';
import type { Person } from '../../store/record';
import { spreadsheetCsv } from '../../utils/spreadsheetCsv';
import type { Catalog } from '../catalog/catalog';
import type { Reader } from '../catalog/reader';
import type { History } from '../history/history';
import { createBatchColumns } from './batchColumns';
import { findDueRows, sumDueRows, type BatchFilters, type DueRow, type DueTotal } from './dueRows';
import {
  findPostingBatch,
  readLastBatchNumber,
  type BatchEvent,
  type BatchSummary,
  type KindTotal,
  type Posting,
} from './postings';

export function sumByKind(rows: Pick<DueRow, 'kind' | 'cents' | 'reversal'>[]): KindTotal[] {
  return DOC_KINDS.flatMap((kind) => {
    const own = rows.filter((row) => row.kind === kind);
    const cents = own.reduce((sum, row) => sum + (row.reversal ? -row.cents : row.cents), 0);
    return own.length > 0 ? { kind, rows: own.length, cents } : [];
  });
}

/** Numbered exports that post each document once, and each later change as a change. */
export class Batches {
  constructor(
    private readonly context: Pick<ServerContext, 'db' | 'settings'>,
    private readonly parts: { catalog: Catalog; history: History; searchThread: Reader },
  ) {}

  readNextNumber(): number {
    return readLastBatchNumber(this.context.db) + 1;
  }

  /** Why no batch may be made: a backup does not know of the batches that followed it. */
  findObstacle(): string | undefined {
    if (!existsSync(dataFolderAt(path.dirname(this.context.db.file)).backupMark)) return undefined;
    return `This server was restored from a backup, so the books may hold batches from number ${this.readNextNumber()} on that it does not know. An administrator must first run the command "documents resume".`;
  }

  async sumDue(): Promise<DueTotal[]> {
    await this.parts.catalog.takeInRecent();
    return sumDueRows(this.parts.searchThread);
  }

  /**
   * Makes the batch with this number, which is the next. Says `taken` if that has been made already,
   * as by a second click or another clerk.
   */
  async make(
    number: number,
    filters: BatchFilters,
    by: Person | null,
  ): Promise<'made' | 'empty' | 'taken'> {
    const { catalog, history, searchThread } = this.parts;
    const obstacle = this.findObstacle();
    if (obstacle) throw new AdminError(obstacle);
    if (number !== this.readNextNumber()) return 'taken';
    await catalog.catchUp();
    const rows = await findDueRows(searchThread, filters);
    if (rows.length === 0) return number === this.readNextNumber() ? 'empty' : 'taken';
    // A document that changes while the file is being written goes into the next batch as a change.
    const event = await this.prepare(number, rows);
    return history.record(by, (add) => {
      if (number !== this.readNextNumber()) return 'taken';
      add(event);
      return 'made';
    });
  }

  /** Newest first, from the number `through` down. */
  list(through: number, limit: number): BatchSummary[] {
    const sql = 'SELECT summary FROM batches WHERE number <= ? ORDER BY number DESC LIMIT ?';
    return this.context.db.column<string>(sql, through, limit).map((json) => JSON.parse(json));
  }

  /** A file that had left without its entry in the journal could be posted again after a recovery. */
  async readCsv(number: number): Promise<string | undefined> {
    await this.parts.history.updateJournal();
    const sql = `SELECT entry ->> 'csv' FROM batches JOIN history ON id = entryId
      WHERE batches.number = ?`;
    return this.context.db.value<string>(sql, number);
  }

  /** The documents that the batch posted, in its order. */
  listSequences(number: number): number[] {
    const sql = `SELECT sequence FROM postings JOIN documents ON id = documentId
      WHERE batch = ? AND NOT reversal ORDER BY place`;
    return this.context.db.column<number>(sql, number);
  }

  private async prepare(number: number, rows: DueRow[]): Promise<BatchEvent> {
    const { db, settings } = this.context;
    const columns = createBatchColumns(settings.current, number);
    const postings: Posting[] = [];
    let csv = columns.headingLine;
    for await (const group of this.parts.catalog.readInGroups(rows.map((row) => row.sequence))) {
      const cells = group.map((document) => {
        const { cents, reversal } = rows[postings.length] as DueRow;
        const documentId = document.record.serverDocId;
        postings.push({ documentId, cents, ...(!!reversal && { reversal: true }) });
        const batch = reversal ? findPostingBatch(db, documentId) : undefined;
        return columns.fill({ ...document, reverses: batch ? { batch, cents } : undefined });
      });
      csv += spreadsheetCsv(cells);
    }
    const needingLook = rows.filter(({ needsLook }) => needsLook).length;
    return { type: 'batch', number, postings, csv, totals: sumByKind(rows), needingLook };
  }
}
