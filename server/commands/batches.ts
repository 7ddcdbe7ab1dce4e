import { isUtf8 } from 'node:buffer';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { decodeText } from '../config/text';
import { AdminError } from '../errors';
import { MAX_NEW_IN_BATCH, type BatchFilters } from '../office/batches/dueRows';
import { resumeBatches, type LostBatch } from '../office/batches/resume';
import { openCore } from './openCore';
import type { OpenFolder } from './options';
import { print, printError, printNames } from './output';

export async function readBatch(folder: OpenFolder, number: number): Promise<string> {
  const csv = await (await openCore(folder)).batches.readCsv(number);
  if (!csv) throw new AdminError(`There is no file of batch ${number}.`);
  return csv;
}

/** Returns its file, or nothing if all has been posted. */
export async function makeBatch(folder: OpenFolder, filters: BatchFilters): Promise<string> {
  const { batches, searchThread } = await openCore(folder);
  const number = batches.readNextNumber();
  const outcome = await batches.make(number, filters, null).finally(() => searchThread.stop());
  if (outcome === 'taken') throw new AdminError(`Someone else has just made batch ${number}.`);
  const [summary] = outcome === 'made' ? batches.list(number, 1) : [];
  if (!summary) {
    printError('Nothing is new, so no batch was made.');
    return '';
  }
  printError(
    `Made batch ${number}. Of its documents, ${summary.needingLook} still need a look. To print it again: documents export --batch ${number}`,
  );
  if (batches.listSequences(number).length >= MAX_NEW_IN_BATCH) {
    printError('The batch is full. Export again for the rest.');
  }
  return (await batches.readCsv(number)) ?? '';
}

async function readBatchFiles(files: string[]): Promise<Map<number, string>> {
  const texts = new Map<number, string>();
  for (const file of files) {
    const number = Number(/batch\D*(\d+)/i.exec(path.basename(file))?.[1]);
    if (!number) throw new AdminError(`Name ${file} after its batch, as in batch-12.csv.`);
    const bytes = await readFile(file);
    const csv = isUtf8(bytes) && !bytes.includes(0) ? bytes.toString() : decodeText(bytes);
    if ((texts.get(number) ?? csv) !== csv) {
      throw new AdminError(`Two different files are named after batch ${number}. Give only one.`);
    }
    texts.set(number, csv);
  }
  return texts;
}

export async function resume(
  folder: OpenFolder,
  files: string[],
  { last, takenOut }: { last: number; takenOut?: boolean },
): Promise<void> {
  const { batches, catalog, history } = await openCore(folder);
  const texts = await readBatchFiles(files);
  const beyond = [...texts.keys()].find((number) => number > last);
  if (beyond) throw new AdminError(`There is a file of batch ${beyond}, but --last is ${last}.`);
  const next = batches.readNextNumber();
  const lost: LostBatch[] = [];
  for (let number = next; number <= last; number++) {
    if (!texts.has(number) && !takenOut) {
      throw new AdminError(
        `Give the file of batch ${number}. If there is none, take that batch out of the books and add --taken-out.`,
      );
    }
    lost.push({ number, csv: texts.get(number) });
  }
  await catalog.catchUp();
  const { lacking, voided } = await history.record(null, (add) => {
    catalog.catchUpWithinWrite();
    return resumeBatches(folder.db, lost, add);
  });
  await rm(folder.data.backupMark, { force: true });
  printNames('In the books, but not on this server unless a phone sends them again', lacking);
  printNames('Now void, since the books have a change that is lost here', voided);
  if (last + 1 < next) print(`Batches from ${last + 1} on were made, and must still be posted.`);
  print(`The next batch is number ${batches.readNextNumber()}.`);
}
