import { pipeline } from 'node:stream/promises';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { startOfDay } from 'date-fns/startOfDay';
import { canonicalName } from '../../src/common/api/protocol';
import { DOC_KINDS, type DocKind, type DocTypeDef } from '../../src/common/model/docTypes';
import { isDay, toLocalNoon } from '../../src/common/utils/days';
import { buildSettings } from '../config/settings';
import { Catalog } from '../office/catalog/catalog';
import type { Filters } from '../office/catalog/search';
import { searchWithoutWriting } from '../office/catalog/searchWithoutWriting';
import { streamCsv } from '../office/export/csv';
import { listSequences, type DocumentFilter } from '../delivery/deliveries';
import { PendingDeliveries } from '../delivery/pendingDeliveries';
import { AdminError, getErrorCode } from '../errors';
import { makeBatch, readBatch, resume } from './batches';
import { formatJson, formatTable, mayLackMarks, readListedGroups } from './documentListing';
import { addDataCommand, wholeNumber, withDatabase, type OpenFolder } from './options';
import { print, printAndWait, printError } from './output';

const EXPORTED_AT_ONCE = 1000;
const MAX_BATCH_NUMBER = 100_000;

type ListOptions = DocumentFilter & {
  limit: number;
  user?: string;
  search?: string;
  json?: boolean;
};

type ExportOptions = Pick<Filters, 'from' | 'to'> & {
  kind?: DocKind;
  new?: boolean;
  batch?: number;
  receivedThrough?: string;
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

/** Oldest first. Words are looked for by the office's search, which leaves out void and replaced ones. */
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
  const groups = readListedGroups(folder, sequences);
  // A mistake in the settings must not hide why documents wait.
  const docTypes = await loadDocTypes(folder).catch(() => []);
  for (const text of options.json ? formatJson(groups) : formatTable(groups, docTypes)) {
    if (!(await printAndWait(text))) return;
  }
  if (mayLackMarks(folder.db)) {
    printError(
      'Void and replaced documents may be unmarked until the server has indexed them all.',
    );
  }
  if (sequences.length === options.limit) {
    printError(`These are the newest ${options.limit}. Raise --limit for more.`);
  }
}

async function chooseCsv(
  folder: OpenFolder,
  options: ExportOptions,
): Promise<AsyncIterable<string> | string[]> {
  const { db } = folder;
  const { from, to, kind, receivedThrough } = options;
  if (options.new) return [await makeBatch(folder, { kind, through: receivedThrough })];
  if (receivedThrough) throw new AdminError('--received-through goes with --new.');
  if (options.batch) return [await readBatch(folder, options.batch)];
  const docTypes = await loadDocTypes(folder);
  if (from && to && from > to) throw new AdminError('--from is later than --to.');
  const sequences = await searchWithoutWriting(db.file, docTypes, { from, to, kind });
  const groups = new Catalog(db, () => docTypes).readInGroups(sequences, EXPORTED_AT_ONCE);
  return streamCsv(groups, docTypes);
}

async function printCsv(folder: OpenFolder, options: ExportOptions): Promise<void> {
  await pipeline(await chooseCsv(folder, options), process.stdout, { end: false }).catch(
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
    .option(
      '--search <text>',
      'those that count and have these words in their fields, sender or pages',
    )
    .option('--user <name>', 'those from this user')
    .option('--undelivered', 'those not yet in their folder')
    .option('--limit <n>', 'at most so many of the newest', wholeNumber(1, 1_000_000_000), 1000)
    .option('--json', 'print JSON, with the fields')
    .action(withDatabase(list));

  addDataCommand(documents, 'export', 'print a CSV of documents, corrected and void ones left out')
    .option('--from <day>', 'those dated this day or later', checkedDay)
    .option('--to <day>', 'those dated this day or earlier', checkedDay)
    .addOption(new Option('--kind <kind>', 'those of this kind').choices(DOC_KINDS))
    .addOption(
      new Option('--new', 'make the next batch, of all that has not been posted').conflicts([
        'from',
        'to',
        'batch',
      ]),
    )
    .option(
      '--received-through <day>',
      'with --new: those received on this day or earlier',
      checkedDay,
    )
    .addOption(
      new Option('--batch <n>', 'print this batch again')
        .argParser(wholeNumber(1, MAX_BATCH_NUMBER))
        .conflicts(['from', 'to', 'kind']),
    )
    .action(withDatabase(printCsv));

  addDataCommand(
    documents,
    'resume [files...]',
    'after a restore, give back the files of later batches',
  )
    .requiredOption(
      '--last <n>',
      'the number of the last batch in the books, or 0',
      wholeNumber(0, MAX_BATCH_NUMBER),
    )
    .option('--taken-out', 'the batches without a file have been taken out of the books')
    .action(withDatabase(resume));

  addDataCommand(documents, 'redeliver [ids...]', "write documents to their queue's folder again")
    .option(...since)
    .action(withDatabase(redeliver));
}
