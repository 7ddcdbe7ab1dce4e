import { appendFile, open } from 'node:fs/promises';
import path from 'node:path';
import type { PageText } from '../../src/common/api/protocol';
import { dayOf } from '../../src/common/utils/days';
import { coalesce } from '../utils/coalesce';
import type { DocumentRecord } from '../intake/record';
import type { Clock } from '../utils/time';
import { dayFoldersIn } from './dayFolders';
import { inFolder, PRIVATE_FILE, unlessMissing } from './durable';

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
}

/** A second record of every document, kept beside the pages. */
export interface Journal {
  append(entry: JournalEntry): Promise<void>;
  /** Oldest first. `fromDay` leaves out what was written before that local day. */
  entries(fromDay?: string): AsyncIterable<JournalEntry>;
}

/** A line that a crash or a full disk cut short gives nothing. */
function entryOf(line: string): JournalEntry | undefined {
  try {
    const entry = JSON.parse(line) as Partial<JournalEntry>;
    return entry.record && entry.pages ? (entry as JournalEntry) : undefined;
  } catch {
    return undefined;
  }
}

export function journalIn(root: string, clock: Clock): Journal {
  const waiting: string[] = [];
  const flush = coalesce(async () => {
    const lines = waiting.length;
    const text = waiting.join('');
    const folder = path.join(root, dayOf(clock.now()));
    await inFolder(folder, () =>
      appendFile(path.join(folder, JOURNAL_FILE), text, { mode: PRIVATE_FILE }),
    );
    // After a failure the lines stay, and go with the next.
    waiting.splice(0, lines);
  });

  return {
    append(entry) {
      // The line break comes first, so that a line that was cut short does not spoil the next.
      waiting.push(`\n${JSON.stringify(entry)}`);
      return flush();
    },

    async *entries(fromDay = '') {
      for (const day of (await dayFoldersIn(root)).filter((name) => name >= fromDay)) {
        const handle = await unlessMissing(open(path.join(root, day, JOURNAL_FILE)));
        try {
          for await (const line of handle?.readLines() ?? []) {
            const entry = entryOf(line);
            if (entry) yield entry;
          }
        } finally {
          await handle?.close();
        }
      }
    },
  };
}
