import type { DocTypeDef } from '../../src/common/model/docTypes';
import { findNetCents } from '../../src/common/model/documentFacts';
import type { Delivery } from '../delivery/deliveries';
import { describeKeyFields, documentDay, findFields } from '../office/catalog/facts';
import { cleanRecord } from '../store/record';
import { formatAmount } from '../utils/formatAmount';
import { formatMoment } from '../utils/time';
import { formatJsonArray } from './jsonArray';
import { createTableLayout } from './output';

function describeDelivery({ state, problem }: Delivery): string {
  if (state === 'delivered') return state;
  return problem ? `delayed: ${problem}` : 'waiting';
}

function describeDetails({ record }: Delivery, docTypes: DocTypeDef[]): string {
  const fields = findFields(record, docTypes);
  const cents = findNetCents(record, fields);
  const amount = cents === undefined ? [] : [formatAmount(cents)];
  return [...describeKeyFields(record), ...amount, documentDay(record, fields)].join(', ');
}

function toTableRow(entry: Delivery, docTypes: DocTypeDef[]): string[] {
  const { serverDocId, receivedAt, username, serverTypeId, pageCount, routeQueueId } = entry.record;
  const received = formatMoment(receivedAt);
  const pages = String(pageCount);
  const facts = [serverDocId, received, username, serverTypeId, pages, routeQueueId];
  return [...facts, describeDelivery(entry), describeDetails(entry, docTypes)];
}

export function* formatTable(
  groups: Iterable<Delivery[]>,
  docTypes: DocTypeDef[],
): Iterable<string> {
  const layOut = createTableLayout();
  let headings = [['ID', 'RECEIVED', 'USER', 'TYPE', 'PAGES', 'QUEUE', 'DELIVERY', 'DETAILS']];
  for (const entries of groups) {
    yield layOut([...headings, ...entries.map((entry) => toTableRow(entry, docTypes))]);
    headings = [];
  }
  if (headings.length > 0) yield layOut(headings);
}

export function formatJson(groups: Iterable<Delivery[]>): Iterable<string> {
  return formatJsonArray(groups, (entry) => ({
    ...cleanRecord(entry.record),
    delivery: describeDelivery(entry),
  }));
}
