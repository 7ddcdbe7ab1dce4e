import { appendFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { DataFolder } from '../dataFolder';
import type { DocumentRecord } from '../intake/record';
import { inFolder, PRIVATE_FILE, unlessMissing } from '../store/durable';

/**
 * The ids of delivered documents, in a file for each day of receipt. It is outside the database so
 * that, once that is lost, `recover` does not give the importer everything a second time. It is not
 * synced: a line lost in a power cut costs one repeat at most.
 */
export class DeliveredLog {
  private lastRead: { file: string; ids: Set<string> } | undefined;

  constructor(private readonly data: DataFolder) {}

  async add(record: DocumentRecord): Promise<void> {
    await inFolder(this.data.delivered, () =>
      appendFile(this.fileOf(record), `${record.serverDocId}\n`, { mode: PRIVATE_FILE }),
    );
  }

  /** For use while nothing is added. It is quick when asked in order of receipt. */
  async has(record: DocumentRecord): Promise<boolean> {
    const file = this.fileOf(record);
    if (this.lastRead?.file !== file) {
      const text = await unlessMissing(readFile(file, 'utf8'));
      this.lastRead = { file, ids: new Set(text?.split('\n')) };
    }
    return this.lastRead.ids.has(record.serverDocId);
  }

  private fileOf({ receivedAt }: DocumentRecord): string {
    return path.join(this.data.delivered, `${receivedAt.slice(0, 10)}.txt`);
  }
}
