import { type DBSchema, type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';
import { scopedName } from './appFolder.web';

interface Schema extends DBSchema {
  records: { key: string; value: string };
  /** Bytes, since Safari cannot store a Blob in a private window. */
  files: { key: string; value: ArrayBuffer };
  secrets: { key: string; value: string };
  writer: { key: typeof WRITER_KEY; value: string };
}

type StoreName = 'records' | 'files' | 'secrets';
type WritableStore<Name extends StoreName> = IDBPObjectStore<
  Schema,
  ('writer' | Name)[],
  Name,
  'readwrite'
>;

const WRITER_KEY = 'tab';
const WORKER_PREFIX = 'worker ';

// These belong to the tab, not to any one store: the tab is what holds the right to write.
let connection: Promise<IDBPDatabase<Schema>> | undefined;
let claim: Promise<string> | undefined;

/** The open database. Safari closes it under a tab in the background, so it reopens. */
export function database(): Promise<IDBPDatabase<Schema>> {
  connection ??= openDB<Schema>(scopedName('data'), 1, {
    upgrade(created) {
      for (const name of ['records', 'files', 'secrets', 'writer'] as const) {
        created.createObjectStore(name);
      }
    },
    terminated() {
      connection = undefined;
    },
  }).catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

function claimAs(writerId: string): Promise<string> {
  claim = (async (): Promise<string> => {
    await (await database()).put('writer', writerId, WRITER_KEY);
    return writerId;
  })().catch((error: unknown) => {
    claim = undefined;
    throw error;
  });
  return claim;
}

/** Makes this tab the only writer. Once another has replaced it, it must load again to write. */
export function claimDatabase(): Promise<string> {
  return claim ?? claimAs(crypto.randomUUID());
}

/** Unlike a tab, the service worker claims the database afresh for each run. */
export function claimDatabaseForWorker(): Promise<string> {
  return claimAs(WORKER_PREFIX + crypto.randomUUID());
}

export async function workerClaimedLast(): Promise<boolean> {
  const writerId = await (await database()).get('writer', WRITER_KEY);
  return writerId?.startsWith(WORKER_PREFIX) ?? false;
}

/**
 * Runs `change` in one transaction and resolves once that is on disk. The writer is checked inside
 * the transaction, so a tab that was frozen while another took over cannot write when it wakes.
 */
export async function write<Name extends StoreName>(
  name: Name,
  change: (store: WritableStore<Name>) => Promise<unknown>,
): Promise<void> {
  const tabId = await claimDatabase();
  const stores: ('writer' | Name)[] = ['writer', name];
  const transaction = (await database()).transaction(stores, 'readwrite', { durability: 'strict' });
  const undoUnlessWriter = async (): Promise<void> => {
    if ((await transaction.objectStore('writer').get(WRITER_KEY)) === tabId) return;
    transaction.abort();
    throw new Error('Another tab has taken over.');
  };
  await Promise.all([undoUnlessWriter(), change(transaction.objectStore(name)), transaction.done]);
}
