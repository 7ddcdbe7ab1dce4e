import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { DocKind } from '../../src/common/model/docTypes';
import { buildSettings } from '../config/settings';
import { AdminError } from '../errors';
import { Batches } from '../office/batches/batches';
import { resumeBatches, type LostBatch } from '../office/batches/resume';
import { Catalog } from '../office/catalog/catalog';
import { History } from '../office/history/history';
import { openPageFiles } from '../store/pageFiles';
import { createSharedPause } from '../utils/sharedPause';
import { systemClock } from '../utils/time';
import type { OpenFolder } from './options';
import { print, printError, printNames } from './output';

interface Office {
  batches: Batches;
  catalog: Catalog;
  history: History;
}

async function openOffice({ db, data, loadConfig }: OpenFolder): Promise<Office> {
  const settings = { current: buildSettings(await loadConfig()) };
  const catalog = new Catalog(db, () => settings.current.docTypes, db, createSharedPause());
  const history = new History({ db, pageFiles: openPageFiles(data.pages), clock: systemClock });
  const batches = new Batches({ db, settings }, { catalog, history, searchThread: db });
  return { batches, catalog, history };
}

export async function readBatch(folder: OpenFolder, number: number): Promise<string> {
  const csv = (await openOffice(folder)).batches.readCsv(number);
  if (csv === undefined) throw new AdminError(`There is no batch ${number}.`);
  return csv;
}

/** Returns its file, or nothing if all has been posted. */
export async function makeBatch(
  folder: OpenFolder,
  filters: { kind?: DocKind; before?: number },
): Promise<string> {
  const { batches } = await openOffice(folder);
  const number = batches.readNextNumber();
  const outcome = await batches.make(number, filters, null);
  if (outcome === 'taken') throw new AdminError(`Someone else has just made batch ${number}.`);
  const [summary] = outcome === 'made' ? batches.list(number, 1) : [];
  printError(
    summary
      ? `Made batch ${number}. Of its documents, ${summary.needingLook} still need a look. To print it again: documents export --batch ${number}`
      : 'Nothing is new, so no batch was made.',
  );
  return batches.readCsv(number) ?? '';
}

async function readBatchFiles(files: string[]): Promise<Map<number, string>> {
  const numbered = files.map(async (file): Promise<[number, string]> => {
    const number = /batch\D*(\d+)/i.exec(path.basename(file))?.[1];
    if (!number) throw new AdminError(`Name ${file} after its batch, as in batch-12.csv.`);
    return [Number(number), await readFile(file, 'utf8')];
  });
  return new Map(await Promise.all(numbered));
}

export async function resume(
  folder: OpenFolder,
  files: string[],
  { last, takenOut }: { last: number; takenOut?: boolean },
): Promise<void> {
  const { batches, catalog, history } = await openOffice(folder);
  const texts = await readBatchFiles(files);
  const beyond = [...texts.keys()].find((number) => number > last);
  if (beyond) throw new AdminError(`There is a file of batch ${beyond}, but --last is ${last}.`);
  const lost: LostBatch[] = [];
  for (let number = batches.readNextNumber(); number <= last; number++) {
    if (!texts.has(number) && !takenOut) {
      throw new AdminError(
        `Give the file of batch ${number}. If there is none, take that batch out of the books and add --taken-out.`,
      );
    }
    lost.push({ number, csv: texts.get(number) });
  }
  await catalog.catchUp();
  const { lacking, voided } = await history.record(null, (add) =>
    resumeBatches(folder.db, lost, add),
  );
  await rm(folder.data.backupMark, { force: true });
  printNames('In the books, but not on this server unless a phone sends them again', lacking);
  printNames('Now void, since the books have a change that is lost here', voided);
  print(`The next batch is number ${batches.readNextNumber()}.`);
}
