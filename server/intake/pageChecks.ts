import { createHash } from 'node:crypto';
import { getErrorCode } from '../errors';
import { isDiskFull } from '../store/durable';
import { refOfFile } from '../store/pageFiles';
import type { Store } from '../store/store';
import { isWholeJpeg } from './jpeg';

export type PageFault = 'missing' | 'damaged';

const FAULT_OF_CODE: Partial<Record<string, PageFault>> = { ENOENT: 'missing', EIO: 'damaged' };

export class DamagedPage extends Error {
  constructor(
    readonly file: string,
    readonly fault: PageFault,
  ) {
    super(`The page file ${file} is ${fault}`);
  }
}

interface PageRow {
  sha256: string | null;
  bytes: number | null;
  damaged: number;
}

/** Compares page files with what arrived, and notes the damaged ones for phones to send again. */
export class PageChecks {
  constructor(private readonly store: Store) {}

  /** Throws a DamagedPage unless the bytes are those that arrived. */
  async read(file: string): Promise<Buffer> {
    const found = await this.examine(file);
    if (typeof found === 'string') throw new DamagedPage(file, found);
    return found;
  }

  async findFault(file: string): Promise<PageFault | undefined> {
    const found = await this.examine(file);
    return typeof found === 'string' ? found : undefined;
  }

  /** Goes by the file's size and by what earlier reads found, so it is cheap enough for a request. */
  async seemsWhole(file: string): Promise<boolean> {
    const { bytes, damaged } = this.readKnown(file);
    if (bytes !== null && !damaged && (await this.store.pageFiles.readSize(file)) === bytes) {
      return true;
    }
    return (await this.findFault(file)) === undefined;
  }

  private async examine(file: string): Promise<Buffer | PageFault> {
    const contents = await this.store.pageFiles.read(file).catch((error: unknown) => {
      const fault = FAULT_OF_CODE[getErrorCode(error) ?? ''];
      if (!fault) throw error;
      return fault;
    });
    const known = this.readKnown(file);
    if (typeof contents !== 'string') {
      const sha256 = createHash('sha256').update(contents).digest('hex');
      // A page that version 1.0 stored has no hash yet, so only its structure can be checked.
      if (known.sha256 === null ? isWholeJpeg(contents) : sha256 === known.sha256) {
        if (known.damaged || known.sha256 === null) {
          await this.note(file, { sha256, bytes: contents.length, damaged: 0 });
        }
        return contents;
      }
    }
    if (!known.damaged) await this.note(file, { sha256: null, bytes: null, damaged: 1 });
    return typeof contents === 'string' ? contents : 'damaged';
  }

  private readKnown(file: string): PageRow {
    const sql = 'SELECT sha256, bytes, damaged FROM pages WHERE ref = ?';
    const known = this.store.db.get<PageRow>(sql, refOfFile(file));
    return known ?? { sha256: null, bytes: null, damaged: 0 };
  }

  private async note(file: string, { sha256, bytes, damaged }: PageRow): Promise<void> {
    const sql = `UPDATE pages SET sha256 = coalesce(sha256, ?), bytes = coalesce(bytes, ?), damaged = ?
      WHERE ref = ?`;
    await this.store.db
      .commit(sql, sha256, bytes, damaged, refOfFile(file))
      .catch((error: unknown) => {
        // `check` and `backup` must work on a full disk. The next read notes it again.
        if (!isDiskFull(error)) throw error;
      });
  }
}
