import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { Mutex } from 'async-mutex';
import type { ListEntry } from '../../src/common/model/docTypes';
import { digest } from '../utils/digest';
import { startWorkerScript } from '../utils/workerScripts';
import { AdminError } from '../errors';
import { parsePickList } from './pickList';
import type { ListSource } from './schema';
import { decodeText } from './text';

const MAX_LIST_BYTES = 20 * 1024 * 1024;
/** A smaller file is parsed in less time than a thread takes to start. */
const WORKER_FROM_BYTES = 32 * 1024;

export interface PickList {
  entries: ListEntry[];
  /** Changes with the entries. */
  version: string;
}

export interface ListContents {
  bytes: Uint8Array;
  source: ListSource;
}

export async function readListFile(file: string): Promise<Buffer> {
  const stats = await stat(file);
  if (!stats.isFile()) throw new AdminError('it is not a file');
  if (stats.size > MAX_LIST_BYTES) {
    throw new AdminError(`it is larger than ${MAX_LIST_BYTES / 1024 / 1024} MB`);
  }
  return readFile(file);
}

export function buildPickList({ bytes, source }: ListContents): PickList {
  const entries = parsePickList(decodeText(bytes, source.encoding), source);
  return { entries, version: digest(entries) };
}

/** Large lists take turns, so that memory has to hold only one of them. */
const workerMutex = new Mutex();

/** As `buildPickList`, without holding up requests. */
export async function parseListInBackground(contents: ListContents): Promise<PickList> {
  if (contents.bytes.length < WORKER_FROM_BYTES) return buildPickList(contents);
  return workerMutex.runExclusive(async () => {
    const worker = startWorkerScript(__dirname, 'listWorker', { workerData: contents });
    const [list] = await once(worker, 'message');
    return list as PickList;
  });
}
