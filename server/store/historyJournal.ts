import { appendFileSync, existsSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { AdminError } from '../errors';
import type { Database } from './database';
import { createPrivateFile, PRIVATE_FILE, syncFolder, unlessMissing } from './durable';

export const HISTORY_FILE = 'history.jsonl';

/** A second record of the table `history`, kept beside the pages. An entry may be in it twice. */
export interface HistoryJournal {
  /** Makes the journal if there is none, so that its name survives a power cut. */
  create(): Promise<void>;
  readLength(): number;
  /** Returns once they are on disk. After a failure, some may be there. */
  append(entries: string[]): void;
  /** Oldest first, from a length that the journal has had. */
  read(from: number): AsyncIterable<{ id: string }>;
}

interface Progress {
  /** The number of the last entry that the journal is known to have, and its length then. */
  through: number;
  length: number;
}

/** A line that a crash or a full disk cut short gives nothing. */
function parseEntry(line: string): { id: string } | undefined {
  try {
    return JSON.parse(line) as { id: string };
  } catch {
    return undefined;
  }
}

export function openHistoryJournal(root: string): HistoryJournal {
  const file = path.join(root, HISTORY_FILE);
  return {
    async create() {
      if (existsSync(file)) return;
      createPrivateFile(file);
      await syncFolder(root);
    },
    readLength: () => (existsSync(file) ? statSync(file).size : 0),
    append(entries) {
      // The line break comes first, so that a line that was cut short does not spoil the next.
      const lines = entries.map((entry) => `\n${entry}`).join('');
      appendFileSync(file, lines, { mode: PRIVATE_FILE, flush: true });
    },
    async *read(start) {
      const handle = await unlessMissing(open(file));
      try {
        for await (const line of handle?.readLines({ start }) ?? []) {
          const entry = parseEntry(line);
          if (entry) yield entry;
        }
      } finally {
        await handle?.close();
      }
    },
  };
}

/** A journal that has become shorter is known to have nothing. */
function readProgress(db: Database, journal: HistoryJournal): Progress {
  const progress = db.get<Progress>('SELECT through, length FROM historyProgress') as Progress;
  return journal.readLength() < progress.length ? { through: 0, length: 0 } : progress;
}

export function storeHistoryProgress(db: Database, { through, length }: Progress): void {
  db.run('UPDATE historyProgress SET through = ?, length = ?', through, length);
}

/**
 * Appends whatever the journal lacks. It holds the database's write lock meanwhile, so that the
 * server and a command never append at once.
 */
export function copyHistoryToJournal(db: Database, journal: HistoryJournal): void {
  if (db.count('history WHERE number > ?', readProgress(db, journal).through) === 0) return;
  db.transaction(() => {
    const rows = db.all<{ number: number; entry: string }>(
      'SELECT number, entry FROM history WHERE number > ? ORDER BY number',
      readProgress(db, journal).through,
    );
    const last = rows.at(-1);
    if (!last) return;
    journal.append(rows.map(({ entry }) => entry));
    storeHistoryProgress(db, { through: last.number, length: journal.readLength() });
  });
}

export function hasHistoryEntry(db: Database, id: string): boolean {
  return db.count('history WHERE id = ?', id) > 0;
}

/** How many entries the journal once had and has lost, as to a damaged line. */
export async function countLostHistory(db: Database, journal: HistoryJournal): Promise<number> {
  const sql = 'SELECT id FROM history WHERE number <= (SELECT through FROM historyProgress)';
  const lost = new Set(db.column<string>(sql));
  for await (const { id } of journal.read(0)) lost.delete(id);
  return lost.size;
}

/** Throws if the journal has entries that the database lacks, such as a batch that was posted. */
export async function refuseIfHistoryBehind(db: Database, journal: HistoryJournal): Promise<void> {
  for await (const { id } of journal.read(readProgress(db, journal).length)) {
    if (hasHistoryEntry(db, id)) continue;
    throw new AdminError(
      `The database ${db.file} is older than the pages beside it: it lacks some of the office's work. Put the newer server.db back, or run the recover command, which adds it to this one.`,
    );
  }
}
