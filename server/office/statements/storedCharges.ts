import type { DeclineReason } from '../../../src/common/model/request';
import type { Pausable } from '../../../src/common/utils/pausable';
import type { Database } from '../../store/database';
import type { StoredRequest } from '../requests/readRequests';
import { toDayNumber } from './dayNumbers';
import type { Holders } from './holders';
import type { ChargeFacts } from './matching/facts';
import type { Charge, ChargeState } from './report';

const READ_AT_ONCE = 100;

export interface StoredCharge extends Charge {
  isPostingDay: number;
  postedDay: string;
  documentId: string | null;
  tiedByClerk: number;
  state: ChargeState;
  /** These two are a clerk's explanation. */
  reason: string | null;
  job: string | null;
  /** These four belong to the last request for its receipt. */
  requestState: StoredRequest['state'] | null;
  askedUserId: string | null;
  declineReason: DeclineReason | null;
  declineJob: string | null;
  /** Of the statements that it is in. Null while the import of each is unfinished. */
  firstDay: string | null;
  lastDay: string | null;
}

export const JOIN_LAST_REQUEST =
  'LEFT JOIN requests ON requests.rowid = (SELECT max(rowid) FROM requests WHERE chargeId = charges.id)';

/** A holder who says that the charge is not theirs, or that they sent its receipt, explains nothing. */
export const STATE = `CASE WHEN charges.documentId IS NOT NULL THEN 'tied'
  WHEN charges.reason IS NOT NULL THEN 'explained'
  WHEN requests.state = 'declined' AND requests.reason NOT IN ('notMine', 'alreadySent') THEN 'explained'
  ELSE 'open' END`;

const OWN_STATEMENTS = `FROM statementLines AS own JOIN statements ON number = own.statement
  WHERE own.chargeId = charges.id AND linesKept = lineCount`;

const COLUMNS = `charges.*, ${STATE} AS state, requests.state AS requestState, requests.userId AS askedUserId,
  requests.reason AS declineReason, requests.job AS declineJob,
  (SELECT min(firstDay) ${OWN_STATEMENTS}) AS firstDay, (SELECT max(lastDay) ${OWN_STATEMENTS}) AS lastDay`;

/** Reads a query some rows at a time. Its last parameter is the `position` after which to go on. */
export function* readWithPauses<Row>(
  db: Database,
  sql: string,
  ...values: (string | number)[]
): Pausable<Row[]> {
  const rows: Row[] = [];
  for (let after = 0; ;) {
    const page = db.all<Row & { position: number }>(
      `${sql} ORDER BY position LIMIT ${READ_AT_ONCE}`,
      ...values,
      after,
    );
    rows.push(...page);
    yield;
    if (page.length < READ_AT_ONCE) return rows;
    after = page.at(-1)!.position;
  }
}

export function readCharge(db: Database, id: string): StoredCharge | undefined {
  return db.get(`SELECT ${COLUMNS} FROM charges ${JOIN_LAST_REQUEST} WHERE charges.id = ?`, id);
}

export function readDayCharges(db: Database, day: string): Pausable<StoredCharge[]> {
  const sql = `SELECT charges.rowid AS position, ${COLUMNS} FROM charges ${JOIN_LAST_REQUEST}
    WHERE day = ? AND position > ?`;
  return readWithPauses(db, sql, day);
}

function selectStatementLines(columns: string, bound = 'position > ?'): string {
  return `SELECT line.rowid AS position, ${columns}
    FROM statementLines AS line CROSS JOIN charges ON charges.id = line.chargeId ${JOIN_LAST_REQUEST}
    WHERE line.statement = ? AND ${bound}`;
}

/** In the statement's order, which is by day. */
export function readStatementCharges(db: Database, statement: number): Pausable<StoredCharge[]> {
  return readWithPauses(db, selectStatementLines(COLUMNS), statement);
}

/** Where a charge stands in a statement, if it is there. */
export function findPosition(
  db: Database,
  statement: number,
  chargeId: string,
): number | undefined {
  const sql = 'SELECT rowid FROM statementLines WHERE statement = ? AND chargeId = ?';
  return db.value<number>(sql, statement, chargeId);
}

/** A few of a statement's charges on one side of a position, nearest first. */
export function readChargesBeside(
  db: Database,
  { statement, position }: { statement: number; position: number },
  side: 'previous' | 'next',
  state?: ChargeState,
): (StoredCharge & { position: number })[] {
  const [beyond, direction] = side === 'next' ? ['>', 'ASC'] : ['<', 'DESC'];
  const bound = `position ${beyond} ? AND coalesce(${STATE} = ?, 1)`;
  const sql = `${selectStatementLines(COLUMNS, bound)} ORDER BY position ${direction} LIMIT ${READ_AT_ONCE}`;
  return db.all(sql, statement, position, state ?? null);
}

export function readStatementStates(
  db: Database,
  statement: number,
): Pausable<Pick<StoredCharge, 'id' | 'state' | 'cents'>[]> {
  return readWithPauses(
    db,
    selectStatementLines(`charges.id, cents, ${STATE} AS state`),
    statement,
  );
}

/** The charge that any of these documents is tied to. */
export function findTiedChargeId(db: Database, documentIds: string[]): string | undefined {
  const sql = 'SELECT id FROM charges WHERE documentId IN (SELECT value FROM json_each(?))';
  return db.value<string>(sql, JSON.stringify(documentIds));
}

export function buildChargeFacts(charge: StoredCharge, holders: Holders): ChargeFacts {
  const { id, day, cents, description, card, last4, firstDay, lastDay } = charge;
  const holderIds = holders.list(charge).map((holder) => holder.id);
  return {
    ...{ id, cents, description, card, holderIds },
    dayNumber: toDayNumber(day),
    isPostingDay: !!charge.isPostingDay,
    statementDays: [toDayNumber(firstDay ?? day), toDayNumber(lastDay ?? day)],
    digits: last4 ? [last4] : holderIds.flatMap((userId) => holders.listDigits(userId)),
  };
}
