import { open } from 'node:fs/promises';
import path from 'node:path';
import type { PageText } from '../../src/common/api/protocol';
import { toDay } from '../../src/common/utils/days';
import type { DocumentRecord } from './record';
import type { Clock } from '../utils/time';
import { listDayFolders } from './dayFolders';
import { inFolder, PRIVATE_FILE, syncFolder, unlessMissing } from './durable';

export const JOURNAL_FILE = 'documents.jsonl';

export interface StoredPage {
  ref: string;
  file: string;
  /** Both are null for a page that version 1.0 stored, until it is first checked. */
  sha256: string | null;
  bytes: number | null;
}

/** All that is needed to put a document back into a database that has lost it. */
export interface JournalEntry {
  record: DocumentRecord;
  contentHash: string;
  pages: StoredPage[];
  pageTexts?: PageText[];
  /** It was delivered before this entry was written, so `delivered/` may not say so. */
  delivered?: true;
}

/** A second record of every document, kept beside the pages. */
export interface Journal {
  /** Settles once they are on disk. Calls must not overlap. After a failure, some may be there. */
  append(entries: JournalEntry[]): Promise<void>;
  /** Oldest first. `fromDay` leaves out what was written before that local day. */
  entries(fromDay?: string): AsyncIterable<JournalEntry>;
}

/** A line that a crash or a full disk cut short gives nothing. */
function parseEntry(line: string): JournalEntry | undefined {
  try {
    const entry = JSON.parse(line) as Partial<JournalEntry>;
    return entry.record && entry.pages ? (entry as JournalEntry) : undefined;
  } catch {
    return undefined;
  }
}

export function openJournal(root: string, clock: Clock): Journal {
  let syncedFolder: string | undefined;

  return {
    async append(entries) {
      const folder = path.join(root, toDay(clock.now()));
      const file = path.join(folder, JOURNAL_FILE);
      const handle = await inFolder(folder, () => open(file, 'a', PRIVATE_FILE));
      try {
        // The line break comes first, so that a line that was cut short does not spoil the next.
        await handle.appendFile(entries.map((entry) => `\n${JSON.stringify(entry)}`).join(''));
        await handle.datasync();
      } finally {
        await handle.close();
      }
      if (syncedFolder !== folder) await syncFolder(folder);
      syncedFolder = folder;
    },

    async *entries(fromDay = '') {
      for (const day of (await listDayFolders(root)).filter((name) => name >= fromDay)) {
        const handle = await unlessMissing(open(path.join(root, day, JOURNAL_FILE)));
        try {
          for await (const line of handle?.readLines() ?? []) {
            const entry = parseEntry(line);
            if (entry) yield entry;
          }
        } finally {
          await handle?.close();
        }
      }
    },
  };
}
