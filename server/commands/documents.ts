import { pipeline } from 'node:stream/promises';
import { InvalidArgumentError, type Command } from 'commander';
import { startOfDay } from 'date-fns/startOfDay';
import { canonicalName } from '../../src/common/api/protocol';
import type { DocTypeDef } from '../../src/common/model/docTypes';
import { isDay, toLocalNoon } from '../../src/common/utils/days';
import { buildSettings } from '../config/settings';
import { Catalog } from '../office/catalog/catalog';
import type { Filters } from '../office/catalog/search';
import { searchWithoutWriting } from '../office/catalog/searchWithoutWriting';
import { streamCsv } from '../office/export/csv';
import { listSequences, readDeliveries, type DocumentFilter } from '../delivery/deliveries';
import { PendingDeliveries } from '../delivery/pendingDeliveries';
import { AdminError, getErrorCode } from '../errors';
import { formatJson, formatTable } from './documentListing';
import { addDataCommand, wholeNumber, withDatabase, type OpenFolder } from './options';
import { print, printAndWait, printError } from './output';

const EXPORTED_AT_ONCE = 1000;

type ListOptions = DocumentFilter & {
  limit: number;
  user?: string;
  search?: string;
  json?: boolean;
};

function checkedDay(day: string): string {
  if (!isDay(day)) throw new InvalidArgumentError('Give a day such as 2027-01-31.');
  return day;
}

function toDayStart(day: string): number {
  return startOfDay(toLocalNoon(checkedDay(day))).getTime();
}

async function loadDocTypes({ loadConfig }: OpenFolder): Promise<DocTypeDef[]> {
  return buildSettings(await loadConfig()).docTypes;
}

/** Oldest first. Words are looked for by the office's search, which leaves out corrected documents. */
async function findSequences(folder: OpenFolder, options: ListOptions): Promise<number[]> {
  const { db } = folder;
  const { search, since, undelivered, limit } = options;
  const username = options.user && canonicalName(options.user);
  if (search === undefined) return listSequences(db, { ...options, username });
  const docTypes = await loadDocTypes(folder);
  const person = db.value<string>('SELECT id FROM users WHERE username = ?', username ?? null);
  if (username && !person) return [];
  const filters: Filters = { search, person, since, look: undelivered ? 'undelivered' : undefined };
  return (await searchWithoutWriting(db.file, docTypes, filters)).slice(-limit);
}

async function list(folder: OpenFolder, options: ListOptions): Promise<void> {
  const sequences = await findSequences(folder, options);
  const batches = readDeliveries(folder.db, sequences);
  // A mistake in the settings must not hide why documents wait.
  const docTypes = await loadDocTypes(folder).catch(() => []);
  for (const text of options.json ? formatJson(batches) : formatTable(batches, docTypes)) {
    if (!(await printAndWait(text))) return;
  }
  if (sequences.length === options.limit) {
    printError(`These are the newest ${options.limit}. Raise --limit for more.`);
  }
}

async function printCsv(folder: OpenFolder, { from, to }: Filters): Promise<void> {
  const { db } = folder;
  const docTypes = await loadDocTypes(folder);
  if (from && to && from > to) throw new AdminError('--from is later than --to.');
  const sequences = await searchWithoutWriting(db.file, docTypes, { from, to });
  const batches = new Catalog(db, () => docTypes).readInBatches(sequences, EXPORTED_AT_ONCE);
  await pipeline(streamCsv(batches, docTypes), process.stdout, { end: false }).catch(
    (error: unknown) => {
      // The reader of a pipe may leave early, as `head` does.
      if (getErrorCode(error) !== 'EPIPE') throw error;
    },
  );
}

async function redeliver(
  { db }: OpenFolder,
  ids: string[],
  { since }: DocumentFilter,
): Promise<void> {
  if (ids.length > 0 === (since !== undefined)) {
    throw new AdminError('Give either document ids or --since.');
  }
  const pendingDeliveries = new PendingDeliveries(db);
  let count = ids.length;
  if (since === undefined) pendingDeliveries.redeliver(ids);
  else count = await pendingDeliveries.redeliverSince(since);
  print(`${count} to deliver again. A running server begins within seconds.`);
}

export function addDocumentCommands(program: Command): void {
  const documents = program
    .command('documents')
    .description('find, export and redeliver what has arrived');
  const since = ['--since <day>', 'those received on this day or later', toDayStart] as const;

  addDataCommand(documents, 'list', 'show documents and their delivery, newest last')
    .option(...since)
    .option('--search <text>', 'those with all of these words in their fields, sender or pages')
    .option('--user <name>', 'those from this user')
    .option('--undelivered', 'those not yet in their folder')
    .option('--limit <n>', 'at most so many of the newest', wholeNumber(1, 1_000_000_000), 1000)
    .option('--json', 'print JSON, with the fields')
    .action(withDatabase(list));

  addDataCommand(documents, 'export', 'print a CSV of documents, corrected ones left out')
    .option('--from <day>', 'those dated this day or later', checkedDay)
    .option('--to <day>', 'those dated this day or earlier', checkedDay)
    .action(withDatabase(printCsv));

  addDataCommand(documents, 'redeliver [ids...]', "write documents to their queue's folder again")
    .option(...since)
    .action(withDatabase(redeliver));
}
