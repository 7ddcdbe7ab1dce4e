import { existsSync, readFileSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import type { DataFolder } from '../store/dataFolder';
import type { DocumentRecord } from '../store/record';
import { inFolder, PRIVATE_FILE } from '../store/durable';

const PAGES_REMOVED = ' pages removed';

/**
 * The ids of delivered documents, in a file for each day of receipt. It is outside the database so
 * that, once that is lost, `recover` does not give the importer everything a second time. It is not
 * synced: a line lost in a power cut costs one repeat at most.
 */
export class DeliveredLog {
  private lastRead: { file: string; lines: Set<string> } | undefined;

  constructor(private readonly data: DataFolder) {}

  add(record: DocumentRecord): Promise<void> {
    return this.append(record, record.serverDocId);
  }

  addPagesRemoved(record: DocumentRecord): Promise<void> {
    return this.append(record, record.serverDocId + PAGES_REMOVED);
  }

  /** For use while nothing is added. It is quick when asked in order of receipt. */
  has(record: DocumentRecord): boolean {
    return this.hasLine(record, record.serverDocId);
  }

  /** As `has`, for the documents whose pages the retention setting has removed. */
  hasPagesRemoved(record: DocumentRecord): boolean {
    return this.hasLine(record, record.serverDocId + PAGES_REMOVED);
  }

  private async append(record: DocumentRecord, line: string): Promise<void> {
    // The line break comes first, so that a line that was cut short does not spoil the next.
    await inFolder(this.data.delivered, () =>
      appendFile(this.fileOf(record), `\n${line}`, { mode: PRIVATE_FILE }),
    );
  }

  private hasLine(record: DocumentRecord, line: string): boolean {
    const file = this.fileOf(record);
    if (this.lastRead?.file !== file) {
      const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
      this.lastRead = { file, lines: new Set(text.split('\n')) };
    }
    return this.lastRead.lines.has(line);
  }

  private fileOf({ receivedAt }: DocumentRecord): string {
    return path.join(this.data.delivered, `${receivedAt.slice(0, 10)}.txt`);
  }
}
