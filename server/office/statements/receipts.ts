import { JOB_KEY } from '../../../src/common/model/kinds';
import { parseMoney } from '../../../src/common/model/money';
import { flatMapWithPauses, type Pausable } from '../../../src/common/utils/pausable';
import type { Database } from '../../store/database';
import { readPageTexts } from '../../store/documentRows';
import { cleanRecord, type DocumentRecord } from '../../store/record';
import { DAY_MS } from '../../utils/time';
import { fromDayNumber, toDayNumber } from './dayNumbers';
import type { ReceiptFacts } from './matching/facts';
import { readPrintedFacts } from './matching/printedFacts';
import type { ReceiptRow } from './report';
import { readWithPauses } from './storedCharges';

export interface Receipt extends ReceiptFacts, ReceiptRow {
  /** It is neither void nor replaced by a correction. */
  counts: boolean;
  isTied: boolean;
}

interface CatalogRow extends Pick<Receipt, 'documentId' | 'day' | 'cents'> {
  position: number;
  counts: number;
  isTied: number;
  isNotDuplicate: number;
}

type Contents = Omit<Receipt, keyof CatalogRow | 'dayNumber'>;

const SELECT = `SELECT catalog.sequence AS position, id AS documentId, day, cents,
    NOT (replaced OR voided) AS counts, notDuplicateAt IS NOT NULL AS isNotDuplicate,
    EXISTS (SELECT 1 FROM charges WHERE charges.documentId = documents.id) AS isTied
  FROM documents JOIN catalog USING (sequence)`;
/** The plus keeps SQLite from walking every receipt by the index of kinds. */
const IS_RECEIPT = "+kind = 'cc_receipt'";

function readContents(db: Database, sequence: number): Contents {
  const json = db.value<string>('SELECT record FROM documents WHERE sequence = ?', sequence)!;
  const { fieldValues, userId, username, displayName } = cleanRecord(
    JSON.parse(json) as DocumentRecord,
  );
  const { merchant = '', last4 = '', tax = '', [JOB_KEY]: job = '' } = fieldValues;
  const taxMoney = parseMoney(tax);
  return {
    ...{ merchant, last4, job, senderId: userId },
    sender: { id: userId, username, displayName },
    taxCents: 'cents' in taxMoney ? taxMoney.cents : undefined,
    ...readPrintedFacts(merchant, readPageTexts(db, sequence)),
  };
}

/** Reads card receipts. What a stored document says never changes, so it is parsed once. */
export class Receipts {
  private contents = new Map<number, Contents>();
  private olderContents = new Map<number, Contents>();

  constructor(private readonly db: Database) {}

  /** Frees what has not been read since the last call. */
  forgetUnused(): void {
    [this.olderContents, this.contents] = [this.contents, new Map()];
  }

  find(documentId: string): Receipt | undefined {
    const row = this.db.get<CatalogRow>(`${SELECT} WHERE id = ? AND ${IS_RECEIPT}`, documentId);
    return row && this.build(row);
  }

  readDated(dayNumber: number): Pausable<Receipt[]> {
    return this.read(`WHERE day = ? AND ${IS_RECEIPT}`, fromDayNumber(dayNumber));
  }

  /** Those that arrived on a day and are dated long before it, as when the month was misread. */
  readLongDelayed(arrivalDayNumber: number, days: number): Pausable<Receipt[]> {
    const where = `WHERE kind = 'cc_receipt' AND catalog.receivedAt / ${DAY_MS} = ? AND +day < ?`;
    return this.read(where, arrivalDayNumber, fromDayNumber(arrivalDayNumber - days));
  }

  private *read(where: string, ...values: (string | number)[]): Pausable<Receipt[]> {
    const sql = `${SELECT} ${where} AND position > ?`;
    const rows = yield* readWithPauses<CatalogRow>(this.db, sql, ...values);
    return yield* flatMapWithPauses(rows, (row) => (row.counts ? this.build(row) : []));
  }

  private build({
    position,
    documentId,
    day,
    cents,
    counts,
    isTied,
    isNotDuplicate,
  }: CatalogRow): Receipt {
    const contents =
      this.contents.get(position) ??
      this.olderContents.get(position) ??
      readContents(this.db, position);
    this.contents.set(position, contents);
    return {
      ...contents,
      ...{ documentId, day, cents, dayNumber: toDayNumber(day) },
      ...{ counts: !!counts, isTied: !!isTied, isNotDuplicate: !!isNotDuplicate },
    };
  }
}
