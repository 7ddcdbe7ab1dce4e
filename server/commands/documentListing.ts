import type { DocTypeDef } from '../../src/common/model/docTypes';
import { findNetCents } from '../../src/common/model/documentFacts';
import { DeliveredLog } from '../delivery/deliveredLog';
import { readDeliveries, type Delivery } from '../delivery/deliveries';
import { describeKeyFields, documentDay, findFields } from '../office/catalog/facts';
import type { Database } from '../store/database';
import { cleanRecord } from '../store/record';
import { hasPagesRemoved } from '../store/removedPages';
import { formatAmount } from '../utils/formatAmount';
import { formatMoment } from '../utils/time';
import { formatJsonArray } from './jsonArray';
import type { OpenFolder } from './options';
import { createTableLayout } from './output';

interface Entry extends Delivery {
  voided?: true;
  replaced?: true;
  /** A clerk's fix that was made after its pages had been removed. */
  isUndeliverable: boolean;
}

export function* readListedGroups(
  { db, data }: OpenFolder,
  sequences: number[],
): Iterable<Entry[]> {
  const deliveredLog = new DeliveredLog(data);
  for (const group of readDeliveries(db, sequences)) {
    yield group.map((delivery) => {
      const { sequence, record } = delivery;
      const sql = 'SELECT voided, replaced FROM catalog WHERE sequence = ?';
      const row = db.get<{ voided: number; replaced: number }>(sql, sequence);
      return {
        ...delivery,
        voided: !!row?.voided || undefined,
        replaced: !!row?.replaced || undefined,
        isUndeliverable:
          !!record.correctedBy && hasPagesRemoved(db, sequence) && !deliveredLog.has(record),
      };
    });
  }
}

/** As after a recovery: the catalog, which knows what is void or replaced, has yet to reach some that may be. */
export function mayLackMarks(db: Database): boolean {
  return !!db.get(`SELECT 1 FROM documents
    WHERE sequence > (SELECT coalesce(max(sequence), 0) FROM catalog)
      AND (record ->> 'corrects' IS NOT NULL OR id IN (SELECT documentId FROM history)) LIMIT 1`);
}

function describeDelivery({ state, problem, isUndeliverable }: Entry): string {
  if (isUndeliverable) return 'never: its pages were removed';
  if (state === 'delivered') return state;
  return problem ? `delayed: ${problem}` : 'waiting';
}

function describeDetails({ record, voided, replaced }: Entry, docTypes: DocTypeDef[]): string {
  const fields = findFields(record, docTypes);
  const cents = findNetCents(record, fields);
  const amount = cents === undefined ? [] : [formatAmount(cents)];
  const fixed = record.correctedBy && `fixed by ${record.correctedBy.username}`;
  const marks = [fixed, voided && 'void', replaced && 'replaced'].filter(Boolean);
  return [...describeKeyFields(record), ...amount, documentDay(record, fields), ...marks].join(
    ', ',
  );
}

function toTableRow(entry: Entry, docTypes: DocTypeDef[]): string[] {
  const { serverDocId, receivedAt, username, serverTypeId, pageCount, routeQueueId } = entry.record;
  const received = formatMoment(receivedAt);
  const pages = String(pageCount);
  const facts = [serverDocId, received, username, serverTypeId, pages, routeQueueId];
  return [...facts, describeDelivery(entry), describeDetails(entry, docTypes)];
}

export function* formatTable(groups: Iterable<Entry[]>, docTypes: DocTypeDef[]): Iterable<string> {
  const layOut = createTableLayout();
  let headings = [['ID', 'RECEIVED', 'USER', 'TYPE', 'PAGES', 'QUEUE', 'DELIVERY', 'DETAILS']];
  for (const entries of groups) {
    yield layOut([...headings, ...entries.map((entry) => toTableRow(entry, docTypes))]);
    headings = [];
  }
  if (headings.length > 0) yield layOut(headings);
}

export function formatJson(groups: Iterable<Entry[]>): Iterable<string> {
  return formatJsonArray(groups, (entry) => ({
    ...cleanRecord(entry.record),
    voided: entry.voided,
    replaced: entry.replaced,
    delivery: describeDelivery(entry),
  }));
}
