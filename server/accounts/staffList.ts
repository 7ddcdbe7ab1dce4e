import { canonicalName } from '../../src/common/api/protocol';
import type { DocKind } from '../../src/common/model/docTypes';
import { isReportLine } from '../config/reportLines';
import {
  readCell,
  readTable,
  requireFit,
  requireUnshortened,
  rowMistake,
  type Row,
  type TableShape,
} from '../config/table';
import { AdminError } from '../errors';
import { readCardList } from './cardDigits';
import { parseKinds } from './kinds';
import { findStaffColumns, listUsedColumns, type StaffColumns } from './staffColumns';
import { isMarkedGone, readYesOrNo } from './staffStatus';

const MAX_NAME_LENGTH = 200;
const HEAD_COUNT =
  /^(totals?:? )?\d+ (employees|users|people|staff)$|^total (employees|users|people|staff)\b/i;

/** What a row leaves blank is undefined. */
export interface StaffMember {
  line: number;
  username: string;
  displayName?: string;
  kinds?: DocKind[];
  office?: boolean;
  /** The last four digits of each company card. */
  cards?: string[];
}

export interface StaffList {
  members: StaffMember[];
  /** The usernames of those whom the list marks as having left. */
  gone: string[];
  /** One for each bad row, each beginning with its line. */
  mistakes: string[];
  unusedHeadings: string[];
}

const SHAPE: TableShape<StaffColumns> = {
  mostRows: 10_000,
  findColumns: findStaffColumns,
  noColumns: (firstLine) =>
    `found no heading "Username"; the file begins ${firstLine}. Give that heading to the column of usernames`,
};

function readKinds(row: Row, cell: string): DocKind[] | undefined {
  try {
    return cell ? parseKinds([cell]) : undefined;
  } catch (error) {
    throw error instanceof AdminError ? rowMistake(row, `has "${cell}". ${error.message}`) : error;
  }
}

/** A report's footer is in its first cell, whichever column holds the usernames. */
function belongsToReport({ cells }: Row, columns: StaffColumns): boolean {
  const [first = '', ...rest] = cells.filter(Boolean);
  if (cells[columns.username] === columns.headings.cells[columns.username]) return true;
  return HEAD_COUNT.test(first) || isReportLine(first, rest.join(''));
}

function readMember(row: Row, columns: StaffColumns): StaffMember {
  const cell = (column: number | undefined): string => readCell(row, column);
  const username = canonicalName(cell(columns.username));
  if (!username) throw rowMistake(row, 'has no username. Fill it in or delete the row');
  requireUnshortened(row, username);
  const displayName =
    cell(columns.displayName) || `${cell(columns.firstName)} ${cell(columns.lastName)}`.trim();
  if (displayName.length > MAX_NAME_LENGTH) {
    throw rowMistake(row, `has a name of more than ${MAX_NAME_LENGTH} characters`);
  }
  return {
    line: row.line,
    username,
    displayName: displayName || undefined,
    kinds: readKinds(row, cell(columns.kinds)),
    office: readYesOrNo(row, cell(columns.office), 'office access'),
    cards: readCardList(row, cell(columns.cards)),
  };
}

function isSameRow(a: StaffMember, b: StaffMember): boolean {
  return JSON.stringify({ ...a, line: 0 }) === JSON.stringify({ ...b, line: 0 });
}

/** Reads a CSV export of staff. A row that is repeated exactly counts once. */
export function parseStaffList(text: string, now = Date.now()): StaffList {
  const gone = new Set<string>();
  const members = new Map<string, StaffMember>();
  const mistakes: string[] = [];
  let found: StaffColumns | undefined;
  readTable(text, SHAPE, (row, columns) => {
    found = columns;
    if (belongsToReport(row, columns)) return;
    try {
      requireFit(row, columns);
      if (isMarkedGone(row, columns, now)) {
        gone.add(canonicalName(readCell(row, columns.username)));
        return;
      }
      const member = readMember(row, columns);
      const earlier = members.get(member.username);
      if (!earlier) members.set(member.username, member);
      else if (!isSameRow(earlier, member)) {
        throw rowMistake(
          row,
          `has "${member.username}" again, with other details than line ${earlier.line}`,
        );
      }
    } catch (error) {
      if (!(error instanceof AdminError)) throw error;
      mistakes.push(error.message);
    }
  });
  if (!found) throw new AdminError('it has nobody below its headings');
  const used = listUsedColumns(found);
  const unusedHeadings = found.headings.cells.filter((cell, at) => cell && !used.includes(at));
  // Someone who was hired again may have a row for each time.
  const stillGone = [...gone].filter((username) => username && !members.has(username));
  return { members: [...members.values()], gone: stillGone, mistakes, unusedHeadings };
}
