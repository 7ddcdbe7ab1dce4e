import { existsSync } from 'node:fs';
import { mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';
import { makeDataFolders, type DataFolder } from '../dataFolder';
import { DeliveredLog } from '../delivery/deliveredLog';
import { deliveryBatches } from '../delivery/deliveries';
import { storeDocument } from '../intake/documentRows';
import type { DocumentRecord } from '../intake/record';
import { Database } from '../store/database';
import { makeFolder } from '../store/durable';
import type { JournalEntry } from '../store/journal';
import { lockForServing } from '../store/lock';
import { pageFilesIn, refOfFile } from '../store/pageFiles';
import { systemClock } from '../utils/time';
import { hasDocument } from './lostDocuments';
import { openSoundDatabase, UnusableDatabase } from './openDatabase';
import { setStraysAside, takeKnownPagesBack } from './strayPages';

const DOCUMENTS_AT_ONCE = 1000;

type Sender = Pick<DocumentRecord, 'username' | 'displayName'>;

export interface Recovery {
  newDatabase: boolean;
  /** The folder that now holds the files of a database that could not be used. */
  oldDatabaseIn?: string;
  documents: number;
  undelivered: number;
  /** Senders whom the database lacked. They are in it as removed users. */
  users: Sender[];
  setAside: number;
  takenBack: number;
}

/** Returns the folder to which the database's files went, if there were any worth keeping. */
async function setDatabaseAside(data: DataFolder): Promise<string | undefined> {
  const files = ['', '-wal', '-shm'].map((suffix) => data.database + suffix).filter(existsSync);
  if (files.length === 0) return undefined;
  await makeFolder(data.setAside);
  const folder = await mkdtemp(path.join(data.setAside, 'database-'));
  for (const file of files) await rename(file, path.join(folder, path.basename(file)));
  return folder;
}

/** A removed user gets their id back, and so their phone's work, when they are added again. */
function addAsRemoved(db: Database, { userId, username, displayName }: DocumentRecord): boolean {
  if (db.count('users WHERE id = ?', userId) > 0) return false;
  const isTaken = db.count('users WHERE username = ?', username) > 0;
  db.run(
    `INSERT INTO users (id, username, displayName, licensed, kinds)
     VALUES (?, ?, ?, 0, '[]')`,
    userId,
    // The same form in which `Users` stores the earlier holder of a username.
    isTaken ? `${username} ${userId}` : username,
    displayName,
  );
  return !isTaken;
}

async function putDocumentsBack(
  db: Database,
  data: DataFolder,
): Promise<{ documents: number; users: Sender[] }> {
  const users: Sender[] = [];
  let documents = 0;
  const putBack = (entries: JournalEntry[]): void =>
    db.transaction(() => {
      for (const entry of entries) {
        if (hasDocument(db, entry)) continue;
        const { username, displayName } = entry.record;
        if (addAsRemoved(db, entry.record)) users.push({ username, displayName });
        storeDocument(db, entry);
        documents += 1;
      }
    });
  const batch: JournalEntry[] = [];
  for await (const entry of pageFilesIn(data.pages, systemClock).journal.entries()) {
    if (batch.push(entry) === DOCUMENTS_AT_ONCE) putBack(batch.splice(0));
  }
  putBack(batch);
  return { documents, users };
}

/** The importer must not get again what it got while the lost database was in use. */
async function dropFinishedDeliveries(db: Database, data: DataFolder): Promise<void> {
  const log = new DeliveredLog(data);
  for (const entries of deliveryBatches(db, { undelivered: true })) {
    const finished: number[] = [];
    for (const { sequence, record, redelivery } of entries) {
      if (!redelivery && (await log.has(record))) finished.push(sequence);
    }
    const sql = 'DELETE FROM deliveries WHERE sequence IN (SELECT value FROM json_each(?))';
    db.run(sql, JSON.stringify(finished));
  }
}

/** Pages that the retention setting removed while the lost database was in use are not missing. */
async function markRemovedPages(db: Database, data: DataFolder): Promise<void> {
  const log = new DeliveredLog(data);
  for (const entries of deliveryBatches(db)) {
    const removed: typeof entries = [];
    for (const entry of entries) if (await log.hasPagesRemoved(entry.record)) removed.push(entry);
    db.transaction(() => {
      for (const { sequence, pageFiles } of removed) {
        db.run('INSERT OR IGNORE INTO removedPages (sequence) VALUES (?)', sequence);
        db.run('DELETE FROM deliveries WHERE sequence = ?', sequence);
        for (const file of pageFiles.filter((name) => !existsSync(path.join(data.pages, name)))) {
          db.run('DELETE FROM pages WHERE ref = ? AND file = ?', refOfFile(file), file);
        }
      }
    });
  }
}

/**
 * Brings the database up to the journal beside the pages, making a new one if it cannot be used.
 * It deletes no file, and can be run again after an interruption.
 */
export async function recover(data: DataFolder): Promise<Recovery> {
  const unlock = lockForServing(data);
  let db: Database | undefined;
  try {
    await makeDataFolders(data);
    let oldDatabaseIn: string | undefined;
    try {
      db = openSoundDatabase(data);
    } catch (error) {
      if (!(error instanceof UnusableDatabase)) throw error;
      oldDatabaseIn = await setDatabaseAside(data);
    }
    const newDatabase = !db;
    db ??= new Database(data.database);
    const found = await putDocumentsBack(db, data);
    await dropFinishedDeliveries(db, data);
    await markRemovedPages(db, data);
    return {
      ...found,
      newDatabase,
      oldDatabaseIn,
      undelivered: db.count('deliveries'),
      takenBack: await takeKnownPagesBack(db, data),
      setAside: await setStraysAside(db, data),
    };
  } finally {
    db?.close();
    unlock();
  }
}
