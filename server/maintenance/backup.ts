import { existsSync } from 'node:fs';
import { access, chmod, constants, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { hasPagesRemoved, markPagesRemoved } from '../store/removedPages';
import { BackupFiles, markAsBackup, findNewestBackup } from './backupFiles';
import { dataFolderAt, PASS_THROUGH_FOLDER, type DataFolder } from '../store/dataFolder';
import { AdminError, getErrorMessage } from '../errors';
import { DamagedPage, PageChecks } from '../intake/pageChecks';
import {
  readJournaledThrough,
  refuseIfDatabaseBehind,
  storeJournaledThrough,
} from '../store/journalComparison';
import { readDocumentPages, type DocumentPage } from './documentPages';
import { Database } from '../store/database';
import { listDayFolders } from '../store/dayFolders';
import { createPrivateFile, makeFolder, syncFile, syncFolder } from '../store/durable';
import { HISTORY_FILE } from '../store/historyJournal';
import { JOURNAL_FILE } from '../store/journal';
import { openPageFiles } from '../store/pageFiles';

export interface BackupOutcome {
  documents: number;
  /** How many pages were copied, and how many are hard links into an earlier backup. */
  copied: number;
  shared: number;
  /** How many files could not be saved. Each has been reported. */
  leftOut: number;
}

async function syncFolders(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    if (entry.isDirectory()) await syncFolders(path.join(folder, entry.name));
  }
  await syncFolder(folder);
}

class Backup {
  readonly outcome: BackupOutcome = { documents: 0, copied: 0, shared: 0, leftOut: 0 };
  private readonly checks: PageChecks;

  constructor(
    private readonly db: Database,
    private readonly data: DataFolder,
    private readonly files: BackupFiles,
    private readonly report: (problem: string) => void,
  ) {
    this.checks = new PageChecks({ db, pageFiles: openPageFiles(data.pages) });
  }

  async write(copy: DataFolder): Promise<void> {
    await makeFolder(copy.pages);
    const journaledThrough = readJournaledThrough(this.db);
    // Before the database, which must not look older than the journals beside it.
    await this.saveJournals();
    await this.saveDocuments(copy, journaledThrough);
    await this.saveTree(this.data.root);
  }

  private async saveJournals(): Promise<void> {
    const { pages } = this.data;
    const days = await listDayFolders(pages);
    const journals = days.map((day) => path.join(pages, day, JOURNAL_FILE)).filter(existsSync);
    // A restored server appends to the newest journal, so that file is never hard-linked.
    for (const journal of journals) await this.save(journal, journal !== journals.at(-1));
    const history = path.join(pages, HISTORY_FILE);
    if (existsSync(history)) await this.save(history, false);
  }

  private async saveDocuments(copy: DataFolder, journaledThrough: number): Promise<void> {
    createPrivateFile(copy.database);
    this.db.run('VACUUM INTO ?', copy.database);
    await syncFile(copy.database);
    const snapshot = new Database(copy.database);
    try {
      storeJournaledThrough(snapshot, journaledThrough);
      // Unclaimed pages may expire while we copy, and a phone sends them again when asked.
      snapshot.run('DELETE FROM pages WHERE claimed = 0');
      // Staged files are not copied, so a restored server stages them again.
      snapshot.run(`DELETE FROM deliveries WHERE state = 'moved'`);
      snapshot.run(`UPDATE deliveries SET state = 'waiting', stagedIn = NULL`);
      // A full disk or a missing share is no fault of the backup.
      snapshot.run('DELETE FROM queueProblems');
      for (const pages of readDocumentPages(snapshot)) {
        const distinct = new Map(pages.map((page) => [page.file, page]));
        // All must have ended before a failure removes the folder that they write to.
        const saved = await Promise.allSettled(
          [...distinct.values()].map((page) => this.savePage(page)),
        );
        for (const result of saved) if (result.status === 'rejected') throw result.reason;
        const removed = pages.filter(
          ({ sequence, file }) =>
            hasPagesRemoved(this.db, sequence) && !existsSync(path.join(copy.pages, file)),
        );
        snapshot.transaction(() => {
          for (const { sequence, file } of removed) markPagesRemoved(snapshot, sequence, file);
        });
      }
      // Folds the write-ahead log in, so that the database is one file.
      snapshot.get('PRAGMA journal_mode = DELETE');
      this.outcome.documents = snapshot.count('documents');
    } finally {
      snapshot.close();
    }
  }

  private async savePage({ sequence, file, bytes, name }: DocumentPage): Promise<void> {
    const source = path.join(this.data.pages, file);
    if (this.files.has(source)) return;
    if (await this.files.share(source, bytes)) {
      this.outcome.shared += 1;
      const isWhole = await this.checks.seemsWhole(file).catch(() => false);
      if (isWhole || hasPagesRemoved(this.db, sequence)) return;
      return this.report(
        `${name} is missing or damaged. The backup has a good copy, from an earlier one.`,
      );
    }
    let contents: Buffer;
    try {
      contents = await this.checks.read(file);
    } catch (error) {
      if (hasPagesRemoved(this.db, sequence)) return;
      return this.leaveOut(
        name,
        error instanceof DamagedPage ? `it is ${error.fault}` : getErrorMessage(error),
      );
    }
    await this.files.write(source, contents);
    this.outcome.copied += 1;
  }

  /** Follows links, so that the copy stands on its own. */
  private async saveTree(folder: string): Promise<void> {
    const { database, pages, queues, lock, setAside } = this.data;
    for (const name of await readdir(folder)) {
      const source = path.join(folder, name);
      if (source.startsWith(database) || [pages, queues, lock].includes(source)) continue;
      const isFolder = (await stat(source).catch(() => undefined))?.isDirectory();
      if (isFolder) await this.saveTree(source);
      else await this.save(source, source.startsWith(setAside));
    }
  }

  /** `mayShare` is for a file that never changes unless its size does. */
  private async save(source: string, mayShare: boolean): Promise<void> {
    if (mayShare && (await this.files.share(source, null))) return;
    try {
      await access(source, constants.R_OK);
    } catch (error) {
      return this.leaveOut(source, getErrorMessage(error));
    }
    await this.files.copy(source);
  }

  private leaveOut(name: string, why: string): void {
    this.outcome.leftOut += 1;
    this.report(`${name} is not in the backup: ${why}.`);
  }
}

/**
 * Writes a copy that is itself a data folder. The server may be running. The copy gets its name
 * only once it is finished. A file that is missing or damaged is reported, and the rest are saved.
 */
export async function backUp(
  db: Database,
  data: DataFolder,
  target: string,
  report: (problem: string) => void,
): Promise<BackupOutcome> {
  const destination = path.resolve(target);
  if (`${destination}${path.sep}`.startsWith(`${data.root}${path.sep}`)) {
    throw new AdminError('A backup cannot be inside the data folder.');
  }
  if (existsSync(destination) && (await readdir(destination)).length > 0) {
    throw new AdminError(
      `${destination} is not empty. Give each backup a folder of its own; beside an earlier one, it costs only what is new.`,
    );
  }
  if (!existsSync(path.dirname(destination))) {
    throw new AdminError(`The folder ${path.dirname(destination)} does not exist.`);
  }
  await refuseIfDatabaseBehind({ db, pageFiles: openPageFiles(data.pages) }, data);

  const earlier = await findNewestBackup(path.dirname(destination), db, data);
  const copy = dataFolderAt(await mkdtemp(`${destination}.unfinished-`));
  try {
    const backup = new Backup(db, data, new BackupFiles(data.root, copy.root, earlier), report);
    await backup.write(copy);
    await markAsBackup(copy.root, db);
    await chmod(copy.root, PASS_THROUGH_FOLDER);
    await syncFolders(copy.root);
    await rename(copy.root, destination);
    await syncFolder(path.dirname(destination));
    return backup.outcome;
  } catch (error) {
    await rm(copy.root, { recursive: true, force: true });
    throw error;
  }
}
