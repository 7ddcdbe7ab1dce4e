import { InvalidArgumentError, type Command } from 'commander';
import { startOfDay } from 'date-fns/startOfDay';
import { canonicalName } from '../../src/common/api/protocol';
import type { DocTypeDef } from '../../src/common/model/docTypes';
import { findNetCents } from '../../src/common/model/documentFacts';
import { isDay, noonOf } from '../../src/common/utils/days';
import type { DataFolder } from '../store/dataFolder';
import { deliveryBatches, type DocumentFilter } from '../delivery/deliveries';
import { plainRecord } from '../delivery/indexFile';
import { PendingDeliveries } from '../delivery/pendingDeliveries';
import { AdminError } from '../errors';
import { documentDay, fieldsOf } from '../office/catalog/facts';
import { keyFieldsOf } from '../office/documentView';
import type { Database } from '../store/database';
import { momentOf } from '../utils/time';
import { dataCommand, wholeNumber, withDatabase, type DataOption } from './options';
import { print, printAndWait, tableLayout } from './output';
import { docTypesIn, printCsv, searchDocuments, type DocumentStatus } from './documentSearch';

type ListOptions = DataOption &
  DocumentFilter & { limit: number; user?: string; search?: string; json?: boolean };

function checkedDay(day: string): string {
  if (!isDay(day)) throw new InvalidArgumentError('Give a day such as 2027-01-31.');
  return day;
}

function startOf(day: string): number {
  return startOfDay(noonOf(checkedDay(day))).getTime();
}

function describeDelivery({ state, problem }: DocumentStatus): string {
  if (state === 'delivered') return state;
  return problem ? `delayed: ${problem}` : 'waiting';
}

function detailsOf({ record }: DocumentStatus, docTypes: DocTypeDef[]): string {
  const fields = fieldsOf(record, docTypes);
  const cents = findNetCents(record, fields);
  const amount = cents === undefined ? [] : [(cents / 100).toFixed(2)];
  return [...keyFieldsOf(record), ...amount, documentDay(record, fields)].join(', ');
}

function rowOf(entry: DocumentStatus, docTypes: DocTypeDef[]): string[] {
  const { serverDocId, receivedAt, username, serverTypeId, pageCount, routeQueueId } = entry.record;
  const received = momentOf(receivedAt);
  const pages = String(pageCount);
  const facts = [serverDocId, received, username, serverTypeId, pages, routeQueueId];
  return [...facts, describeDelivery(entry), detailsOf(entry, docTypes)];
}

function* asTable(batches: Iterable<DocumentStatus[]>, docTypes: DocTypeDef[]): Iterable<string> {
  const layOut = tableLayout();
  let headings = [['ID', 'RECEIVED', 'USER', 'TYPE', 'PAGES', 'QUEUE', 'DELIVERY', 'DETAILS']];
  for (const entries of batches) {
    yield layOut([...headings, ...entries.map((entry) => rowOf(entry, docTypes))]);
    headings = [];
  }
  if (headings.length > 0) yield layOut(headings);
}

/** Direction marks and line separators are text that a terminal would obey, so they are escaped. */
function jsonOf(entry: DocumentStatus): string {
  const document = { ...plainRecord(entry.record), delivery: describeDelivery(entry) };
  return JSON.stringify(document, null, 2)
    .replace(
      /[\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
      (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
    )
    .replace(/^/gm, '  ');
}

function* asJson(batches: Iterable<DocumentStatus[]>): Iterable<string> {
  yield '[';
  let held: string | undefined;
  for (const entries of batches) {
    if (held) yield `${held},`;
    held = entries.map(jsonOf).join(',\n');
  }
  yield held ? `${held}\n]` : ']';
}

async function list(db: Database, data: DataFolder, options: ListOptions): Promise<void> {
  const username = options.user && canonicalName(options.user);
  const filter = { ...options, username };
  const batches =
    options.search === undefined
      ? deliveryBatches(db, filter)
      : await searchDocuments(db, await docTypesIn(data), filter);
  let count = 0;
  function* counted(): Iterable<DocumentStatus[]> {
    for (const entries of batches) {
      count += entries.length;
      yield entries;
    }
  }
  // A mistake in the settings must not hide why documents wait.
  const docTypes = await docTypesIn(data).catch(() => []);
  for (const text of options.json ? asJson(counted()) : asTable(counted(), docTypes)) {
    if (!(await printAndWait(text))) return;
  }
  if (count === options.limit) {
    process.stderr.write(`These are the newest ${options.limit}. Raise --limit for more.\n`);
  }
}

export function addDocumentCommands(program: Command): void {
  const documents = program
    .command('documents')
    .description('find, export and redeliver what has arrived');
  const since = ['--since <day>', 'those received on this day or later', startOf] as const;

  dataCommand(documents, 'list', 'show documents and their delivery, newest last')
    .option(...since)
    .option('--search <text>', 'those with all of these words in their fields, sender or pages')
    .option('--user <name>', 'those from this user')
    .option('--undelivered', 'those not yet in their folder')
    .option('--limit <n>', 'at most so many of the newest', wholeNumber(1, 1_000_000_000), 1000)
    .option('--json', 'print JSON, with the fields')
    .action((options: ListOptions) => withDatabase(options, (db, data) => list(db, data, options)));

  dataCommand(documents, 'export', 'print a CSV of documents, corrected ones left out')
    .option('--from <day>', 'those dated this day or later', checkedDay)
    .option('--to <day>', 'those dated this day or earlier', checkedDay)
    .action((options: DataOption & { from?: string; to?: string }) =>
      withDatabase(options, async (db, data) => printCsv(db, await docTypesIn(data), options)),
    );

  dataCommand(documents, 'redeliver [ids...]', "write documents to their queue's folder again")
    .option(...since)
    .action((named: string[], options: DataOption & { since?: number }) =>
      withDatabase(options, async (db) => {
        if (named.length > 0 === (options.since !== undefined)) {
          throw new AdminError('Give either document ids or --since.');
        }
        const pendingDeliveries = new PendingDeliveries(db);
        let count = named.length;
        if (options.since === undefined) pendingDeliveries.redeliver(named);
        else count = await pendingDeliveries.redeliverSince(options.since);
        print(`${count} to deliver again. A running server begins within seconds.`);
      }),
    );
}
