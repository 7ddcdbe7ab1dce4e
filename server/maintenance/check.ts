import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig, type ConfigFile } from '../config/configFile';
import { readLists } from '../config/liveLists';
import type { Config } from '../config/schema';
import { listQueues, openQueue } from '../delivery/queues';
import type { DataFolder } from '../store/dataFolder';
import { SILENCE_MS, describeSilence } from '../delivery/folderCalls';
import { readDeliveryGroups } from '../delivery/deliveries';
import { AdminError, getErrorMessage } from '../errors';
import { PageChecks } from '../intake/pageChecks';
import { hasPagesRemoved } from '../store/removedPages';
import { readDocumentPages } from './documentPages';
import { readJournaledThrough, refuseIfDatabaseBehind } from '../store/journalComparison';
import { openSoundDatabase } from '../recovery/openDatabase';
import { findStrayPages } from '../recovery/strayPages';
import type { Database } from '../store/database';
import { listDayFolders } from '../store/dayFolders';
import { countLostHistory, HISTORY_FILE } from '../store/historyJournal';
import { openPageFiles } from '../store/pageFiles';
import { describeNearExpiry, loadCertificate } from '../tls/serverCertificate';
import { withTimeout } from '../utils/withTimeout';
import { requireFreeSpace } from './freeSpace';

export interface Findings {
  fact(text: string): void;
  fault(text: string): void;
}

/** On a running server, a page's file is there a moment before its row. */
const ROW_WAIT_MS = 1000;

/** A check that throws is one fault, and the other checks still run. */
async function catchFault<Result>(
  found: Findings,
  subject: string,
  check: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await check();
  } catch (error) {
    found.fault(subject + getErrorMessage(error));
    return undefined;
  }
}

async function checkLists(data: DataFolder, file: ConfigFile, found: Findings): Promise<void> {
  for (const [name, { entries, problem }] of await readLists(data, file)) {
    const first = entries[0] ? `, beginning with ${JSON.stringify(entries[0])}` : '';
    if (problem) found.fault(problem);
    else found.fact(`List ${name}: ${entries.length} to pick from${first}`);
  }
}

async function checkQueues(data: DataFolder, config: Config, found: Findings): Promise<void> {
  for (const queue of listQueues(data, config)) {
    const { id, folder, format, fileName } = queue;
    await catchFault(found, `Queue ${id}: `, async () => {
      await withTimeout(
        SILENCE_MS,
        openQueue(queue).then(() => requireFreeSpace(folder)),
        () => {
          throw new AdminError(describeSilence(folder));
        },
      );
      const files = format === 'none' ? 'PDF' : `PDF and ${format.toUpperCase()}`;
      found.fact(`Queue ${id}: ${files} to ${folder}${fileName ? `, named ${fileName}` : ''}`);
    });
  }
}

async function checkCertificate(data: DataFolder, config: Config, found: Findings): Promise<void> {
  const certificate = await withTimeout(SILENCE_MS, loadCertificate(data, config), () => {
    throw new AdminError(
      'The files of the certificate do not answer. If they are on a share, check that.',
    );
  });
  const warning = describeNearExpiry(certificate, Date.now());
  if (warning) found[certificate.expiresAt < Date.now() ? 'fault' : 'fact'](warning);
}

async function checkPages(
  db: Database,
  data: DataFolder,
  readAll: boolean,
  found: Findings,
): Promise<void> {
  const checks = new PageChecks({ db, pageFiles: openPageFiles(data.pages) });
  let [count, bad] = [0, 0];
  for (const pages of readDocumentPages(db)) {
    for (const { sequence, file, name } of pages) {
      count += 1;
      await catchFault(found, `${name}: `, async () => {
        const fault =
          !readAll && (await checks.seemsWhole(file)) ? undefined : await checks.findFault(file);
        if (!fault || hasPagesRemoved(db, sequence)) return;
        bad += 1;
        found.fault(`${name} is ${fault}.`);
      });
    }
  }
  found.fact(`Pages: ${count} ${readAll ? 'read' : 'looked for'}, ${bad} missing or damaged`);
  if (bad > 0)
    found.fact(
      'Copy those files from a backup. A phone that still has one sends it again by itself.',
    );
}

/** Throws if the database is behind. */
async function checkJournal(db: Database, data: DataFolder, found: Findings): Promise<void> {
  const through = readJournaledThrough(db);
  const store = { db, pageFiles: openPageFiles(data.pages) };
  const journaled = await refuseIfDatabaseBehind(store, data, 0);
  const present = [...journaled].filter((sequence) => sequence <= through).length;
  const lacking = db.count('documents WHERE sequence <= ?', through) - present;
  const remedy =
    'which would be lost with server.db. Stop the server, run the recover command, and start it again.';
  if (lacking > 0) {
    found.fault(
      `The documents.jsonl files beside the pages lack documents (${lacking}), ${remedy}`,
    );
  }
  const lost = await countLostHistory(db, store.pageFiles.history);
  if (lost > 0) found.fault(`${HISTORY_FILE} lacks some of the office's work (${lost}), ${remedy}`);
}

async function checkStrays(db: Database, data: DataFolder, found: Findings): Promise<void> {
  const unknown = new Set<string>();
  for await (const file of findStrayPages(db, data)) unknown.add(file);
  let strays = 0;
  if (unknown.size > 0) {
    await sleep(ROW_WAIT_MS);
    for await (const file of findStrayPages(db, data)) strays += Number(unknown.has(file));
  }
  if (strays > 0) {
    found.fault(
      `server.db does not know some page files (${strays}). It may be older than they are: put the newer one back. Otherwise the recover command sets them aside.`,
    );
  }
  if ((await listDayFolders(data.setAside)).length > 0) {
    found.fact(`Page files that server.db did not know are kept in ${data.setAside}`);
  }
}

function checkDeliveries(db: Database, config: Config, found: Findings): void {
  const waiting = new Map<string, { count: number; isFault: boolean }>();
  for (const entries of readDeliveryGroups(db, { undelivered: true })) {
    for (const { record, problem } of entries) {
      const { kind, routeQueueId } = record;
      const present = config.documentTypes[kind]?.queue;
      const gone = `for the queue "${routeQueueId}", which config.yaml no longer has`;
      let why = problem ? `after a failure: ${problem}` : 'for their turn';
      if (!config.queues[routeQueueId]) {
        why = present
          ? `${gone}; the server sends them to "${present}"`
          : `${gone}, nor their type ${kind}`;
      }
      const isFault = config.queues[routeQueueId] ? problem !== null : !present;
      waiting.set(why, { count: (waiting.get(why)?.count ?? 0) + 1, isFault });
    }
  }
  for (const [why, { count, isFault }] of waiting) {
    found[isFault ? 'fault' : 'fact'](`Documents (${count}) wait ${why}`);
  }
}

/** Looks at everything that the server needs, and goes on after a fault. The server may be running. */
export async function checkServer(
  data: DataFolder,
  readAllPages: boolean,
  found: Findings,
): Promise<void> {
  const file = await catchFault(found, '', () => readConfig(data.config));
  if (file) {
    await checkLists(data, file, found);
    await checkQueues(data, file.config, found);
    await catchFault(found, '', () => checkCertificate(data, file.config, found));
  }
  await catchFault(found, 'Disk: ', async () => {
    // The pages may be on a volume of their own.
    const free = await Promise.all(
      [data.root, data.pages].filter(existsSync).map(requireFreeSpace),
    );
    found.fact(`Disk: ${Math.min(...free)} MB free`);
  });

  const db = await catchFault(found, '', () => openSoundDatabase(data));
  if (!db) return;
  try {
    await catchFault(found, '', () =>
      checkJournal(db, data, found).then(() => checkStrays(db, data, found)),
    );
    await checkPages(db, data, readAllPages, found);
    if (file) checkDeliveries(db, file.config, found);
    if (existsSync(data.backupMark)) {
      found.fact(
        'This is a backup, or restored from one: it makes no batch before "documents resume"',
      );
    }
  } finally {
    db.close();
  }
}
