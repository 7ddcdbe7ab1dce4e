import { existsSync, readFileSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import type { DataFolder } from '../store/dataFolder';
import type { DocumentRecord } from '../store/record';
import { inFolder, PRIVATE_FILE } from '../store/durable';

/** A line with this after its id says that the retention setting has removed the pages. */
export const PAGES_REMOVED = ' pages removed';

/**
 * The ids of delivered documents, in a file for each day of receipt. It is outside the database so
 * that, once that is lost, `recover` does not give the importer everything a second time. It is not
 * synced: a line lost in a power cut costs one repeat at most.
 */
export class DeliveredLog {
  private lastRead: { file: string; lines: Set<string> } | undefined;

  constructor(private readonly data: DataFolder) {}

  async add(record: DocumentRecord, suffix = ''): Promise<void> {
    // The line break comes first, so that a line that was cut short does not spoil the next.
    await inFolder(this.data.delivered, () =>
      appendFile(this.locateFile(record), `\n${record.serverDocId}${suffix}`, {
        mode: PRIVATE_FILE,
      }),
    );
  }

  /** For use while nothing is added. It is quick when asked in order of receipt. */
  has(record: DocumentRecord, suffix = ''): boolean {
    const file = this.locateFile(record);
    if (this.lastRead?.file !== file) {
      const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
      this.lastRead = { file, lines: new Set(text.split('\n')) };
    }
    return this.lastRead.lines.has(record.serverDocId + suffix);
  }

  private locateFile({ receivedAt }: DocumentRecord): string {
    return path.join(this.data.delivered, `${receivedAt.slice(0, 10)}.txt`);
  }
}
