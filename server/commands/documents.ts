import { InvalidArgumentError, type Command } from 'commander';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { isDay, noonOf } from '../../src/common/capture/days';
import { canonicalName } from '../accounts/users';
import { Ledger, type DocumentFilter, type LedgerEntry } from '../delivery/ledger';
import { AdminError } from '../errors';
import { dataCommand, print, printTable, wholeNumber, withDatabase } from './common';
import type { DataOption } from './common';

type ListOptions = DataOption & DocumentFilter & { limit: number; user?: string; json?: boolean };

function startOf(day: string): number {
  if (!isDay(day)) throw new InvalidArgumentError('Give a day such as 2027-01-31.');
  return startOfDay(noonOf(day)).getTime();
}

function deliveryOf({ state, problem }: LedgerEntry): string {
  if (state === 'delivered') return state;
  return problem ? `delayed: ${problem}` : 'waiting';
}

function printDocuments(entries: LedgerEntry[]): void {
  const rows = entries.map((entry) => {
    const { serverDocId, receivedAt, username, serverTypeId, pageCount, routeQueueId } =
      entry.record;
    const received = lightFormat(new Date(receivedAt), 'yyyy-MM-dd HH:mm');
    const pages = String(pageCount);
    return [serverDocId, received, username, serverTypeId, pages, routeQueueId, deliveryOf(entry)];
  });
  printTable(['ID', 'RECEIVED', 'USER', 'TYPE', 'PAGES', 'QUEUE', 'DELIVERY'], rows);
}

export function addDocumentCommands(program: Command): void {
  const documents = program.command('documents').description('see and redeliver what has arrived');
  const since = ['--since <day>', 'those received on this day or later', startOf] as const;

  dataCommand(documents, 'list', 'show documents and their delivery, newest last')
    .option(...since)
    .option('--user <name>', 'those from this user')
    .option('--undelivered', 'those not yet in their folder')
    .option('--limit <n>', 'at most so many of the newest', wholeNumber(1, 1_000_000), 1000)
    .option('--json', 'print JSON, with the fields')
    .action((options: ListOptions) =>
      withDatabase(options, (db) => {
        const username = options.user && canonicalName(options.user);
        const entries = new Ledger(db).list({ ...options, username });
        if (options.json) {
          const records = entries.map((entry) => ({
            ...entry.record,
            delivery: deliveryOf(entry),
          }));
          print(JSON.stringify(records, null, 2));
        } else {
          printDocuments(entries);
        }
        if (entries.length === options.limit) {
          process.stderr.write(`These are the newest ${options.limit}. Raise --limit for more.\n`);
        }
      }),
    );

  dataCommand(documents, 'redeliver [ids...]', "write documents to their queue's folder again")
    .option(...since)
    .action((named: string[], options: DataOption & { since?: number }) =>
      withDatabase(options, (db) => {
        if (named.length > 0 === (options.since !== undefined)) {
          throw new AdminError('Give either document ids or --since.');
        }
        const ledger = new Ledger(db);
        const ids =
          named.length > 0 ? named : ledger.list(options).map(({ record }) => record.serverDocId);
        ledger.redeliver(ids);
        print(`${ids.length} to deliver again. A running server does so within seconds.`);
      }),
    );
}
