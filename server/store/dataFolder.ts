import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { AdminError } from '../errors';
import { makeFolder } from './durable';

/** The server's group may pass through, to reach a queue's folder, and see nothing else. */
export const PASS_THROUGH_FOLDER = 0o710;

/** Where each thing is kept in a data folder. Every path is absolute. */
export interface DataFolder {
  root: string;
  config: string;
  database: string;
  lock: string;
  /** Holds the server's id, in a backup and in a folder that was restored from one. */
  backupMark: string;
  lists: string;
  pages: string;
  /** Page files that the database does not know. */
  setAside: string;
  /** The ids of the documents that have been delivered. */
  delivered: string;
  queues: string;
  tls: string;
  authority: string;
  authorityKey: string;
  certificate: string;
  certificateKey: string;
}

export function dataFolderAt(folder: string): DataFolder {
  const at = (name: string): string => path.resolve(folder, name);
  return {
    root: at('.'),
    config: at('config.yaml'),
    database: at('server.db'),
    lock: at('server.lock'),
    backupMark: at('backup-of.txt'),
    lists: at('lists'),
    pages: at('pages'),
    setAside: at('set-aside'),
    delivered: at('delivered'),
    queues: at('queues'),
    tls: at('tls'),
    authority: at('tls/ca.pem'),
    authorityKey: at('tls/ca.key'),
    certificate: at('tls/server.pem'),
    certificateKey: at('tls/server.key'),
  };
}

export async function makeDataFolders(data: DataFolder): Promise<void> {
  await makeFolder(data.root, PASS_THROUGH_FOLDER);
  await makeFolder(data.queues, PASS_THROUGH_FOLDER);
  await makeFolder(data.pages);
}

/** SQLite would take an empty file for a new database, and delete the write-ahead log beside it. */
export function hasDatabase(data: DataFolder): boolean {
  return existsSync(data.database) && statSync(data.database).size > 0;
}

/** A mistyped path must not quietly become a new, empty server. */
export function requireDataFolder(folder: string): DataFolder {
  const data = dataFolderAt(folder);
  if (existsSync(data.database) || existsSync(data.pages)) return data;
  throw new AdminError(
    `${data.root} is not a data folder that this account can read. Check --data, or create one with the init command.`,
  );
}
