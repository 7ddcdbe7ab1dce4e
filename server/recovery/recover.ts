import { existsSync } from 'node:fs';
import { mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';
import { makeDataFolders, type DataFolder } from '../store/dataFolder';
import { storeDocument } from '../store/documentRows';
import { Database } from '../store/database';
import { makeFolder } from '../store/durable';
import type { JournalEntry } from '../store/journal';
import { lockForServing } from '../store/lock';
import { openPageFiles } from '../store/pageFiles';
import { FinishedWork } from './finishedWork';
import { findSequence, storeJournaledThrough } from '../store/journalComparison';
import { listLostSenders, restoreSender, type LostSender } from './lostSenders';
import { openSoundDatabase, UnusableDatabase } from './openDatabase';
import { replayHistory } from './replayHistory';
import { setStraysAside, takeKnownPagesBack } from './strayPages';

const DOCUMENTS_AT_ONCE = 1000;

export interface Recovery {
  newDatabase: boolean;
  /** The folder that now holds the files of a database that could not be used. */
  oldDatabaseFolder?: string;
  documents: number;
  /** Entries of the office's history. */
  entries: number;
  undelivered: number;
  /** Senders whom the database lacked. They are in it as removed users. */
  users: LostSender[];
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

/** Returns how many. A document is never in the database without what has been done with it. */
async function putDocumentsBack(db: Database, data: DataFolder): Promise<number> {
  const finishedWork = new FinishedWork(db, data);
  finishedWork.applyToAll();
  let documents = 0;
  const putBack = (entries: JournalEntry[]): void =>
    db.transaction(() => {
      for (const entry of entries) {
        if (findSequence(db, entry)) continue;
        const { record, pages } = entry;
        restoreSender(db, record);
        const sequence = storeDocument(db, entry);
        finishedWork.applyTo({ sequence, record, pageFiles: pages.map(({ file }) => file) });
        documents += 1;
      }
    });
  const group: JournalEntry[] = [];
  for await (const entry of openPageFiles(data.pages).journal.entries()) {
    if (group.push(entry) === DOCUMENTS_AT_ONCE) putBack(group.splice(0));
  }
  putBack(group);
  return documents;
}

/**
 * Brings the database up to the journal beside the pages, making a new one if it cannot be used.
 * It deletes no file, and can be stopped at any moment: the server starts only if no document is lacking.
 */
export async function recover(data: DataFolder): Promise<Recovery> {
  const unlock = lockForServing(data);
  let db: Database | undefined;
  try {
    await makeDataFolders(data);
    let oldDatabaseFolder: string | undefined;
    try {
      db = openSoundDatabase(data);
    } catch (error) {
      if (!(error instanceof UnusableDatabase)) throw error;
      oldDatabaseFolder = await setDatabaseAside(data);
    }
    const newDatabase = !db;
    db ??= new Database(data.database);
    // So the next start compares the whole journal, and writes to it whatever it lacks.
    storeJournaledThrough(db, 0);
    return {
      documents: await putDocumentsBack(db, data),
      entries: await replayHistory(db, openPageFiles(data.pages).history),
      users: listLostSenders(db),
      newDatabase,
      oldDatabaseFolder,
      undelivered: db.count('deliveries'),
      takenBack: await takeKnownPagesBack(db, data),
      setAside: await setStraysAside(db, data),
    };
  } finally {
    db?.close();
    unlock();
  }
}
