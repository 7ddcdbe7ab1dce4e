import type { DocTypeDef } from '../../src/common/model/docTypes';
import { findNetCents } from '../../src/common/model/documentFacts';
import type { Delivery } from '../delivery/deliveries';
import { describeKeyFields, documentDay, findFields } from '../office/catalog/facts';
import { cleanRecord } from '../store/record';
import { formatMoment } from '../utils/time';
import { createTableLayout } from './output';

function describeDelivery({ state, problem }: Delivery): string {
  if (state === 'delivered') return state;
  return problem ? `delayed: ${problem}` : 'waiting';
}

function describeDetails({ record }: Delivery, docTypes: DocTypeDef[]): string {
  const fields = findFields(record, docTypes);
  const cents = findNetCents(record, fields);
  const amount = cents === undefined ? [] : [(cents / 100).toFixed(2)];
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
  batches: Iterable<Delivery[]>,
  docTypes: DocTypeDef[],
): Iterable<string> {
  const layOut = createTableLayout();
  let headings = [['ID', 'RECEIVED', 'USER', 'TYPE', 'PAGES', 'QUEUE', 'DELIVERY', 'DETAILS']];
  for (const entries of batches) {
    yield layOut([...headings, ...entries.map((entry) => toTableRow(entry, docTypes))]);
    headings = [];
  }
  if (headings.length > 0) yield layOut(headings);
}

/** Direction marks and line separators are text that a terminal would obey, so they are escaped. */
function toJson(entry: Delivery): string {
  const document = { ...cleanRecord(entry.record), delivery: describeDelivery(entry) };
  return JSON.stringify(document, null, 2)
    .replace(
      /[\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
      (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
    )
    .replace(/^/gm, '  ');
}

export function* formatJson(batches: Iterable<Delivery[]>): Iterable<string> {
  yield '[';
  let held: string | undefined;
  for (const entries of batches) {
    if (held) yield `${held},`;
    held = entries.map(toJson).join(',\n');
  }
  yield held ? `${held}\n]` : ']';
}
