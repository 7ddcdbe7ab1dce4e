import { EventEmitter } from 'node:events';
import { refusals } from '../../src/common/strings/refusals';
import type { User } from '../accounts/user';
import type { ServerContext } from '../context';
import { digest } from '../utils/digest';
import { Refusal } from '../errors';
import type { StoredPage } from '../store/journal';
import { readPdfPageCount } from '../store/pageFiles';
import type { PageChecks } from './pageChecks';
import type { ArrivedPage } from './upload';

type PageRow = StoredPage & { claimed: number };

/** The ref depends only on the user and the page's id. */
export function deriveRef(user: User, pageId: string): string {
  return digest(user.id, pageId.toLowerCase());
}

/** The pages that have arrived whole. */
export class Pages {
  readonly events = new EventEmitter<{ repaired: [] }>();

  constructor(
    private readonly context: ServerContext,
    private readonly checks: PageChecks,
  ) {}

  find(user: User, ref: string): StoredPage | undefined {
    const sql = 'SELECT ref, file, sha256, bytes FROM pages WHERE ref = ? AND userId = ?';
    return this.context.db.get<StoredPage>(sql, ref, user.id);
  }

  findMetadata(ref: string): string | undefined {
    const sql = 'SELECT uploadMetadata FROM pages WHERE ref = ?';
    return this.context.db.value<string | null>(sql, ref) ?? undefined;
  }

  /** Takes over the arrived file. A repeat keeps the first bytes, unless those are damaged. */
  async store(user: User, ref: string, arrived: ArrivedPage, metadata?: string): Promise<void> {
    const { db, pageFiles, clock } = this.context;
    let kept: PageRow | undefined;
    try {
      kept = await db.write(() =>
        db.get<PageRow>(
          `INSERT INTO pages (ref, userId, file, uploadedAt, sha256, bytes, uploadMetadata)
           VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7)
           ON CONFLICT (ref) DO UPDATE
           SET uploadedAt = ?4, released = 0, uploadMetadata = iif(claimed, NULL, ?7)
           RETURNING ref, file, sha256, bytes, claimed`,
          ref,
          user.id,
          arrived.file,
          clock.now(),
          arrived.sha256,
          arrived.bytes,
          metadata ?? null,
        ),
      );
      const isRepeat = kept?.file !== arrived.file;
      if (kept && isRepeat && (await this.checks.findFault(kept.file)))
        await this.repair(kept, arrived);
    } finally {
      if (kept?.file !== arrived.file) await pageFiles.remove(arrived.file);
    }
  }

  /** Those of the user's stored pages whose files are lost or damaged. */
  async findDamagedRefs(user: User, refs: string[]): Promise<string[]> {
    const whole = await Promise.all(
      refs.map(async (ref) => {
        const page = this.find(user, ref);
        return !page || this.checks.seemsWhole(page.file);
      }),
    );
    return refs.filter((_, at) => !whole[at]);
  }

  /** The file keeps its name, which documents and the journal hold. */
  private async repair(damaged: PageRow, arrived: ArrivedPage): Promise<void> {
    const { db, pageFiles, log } = this.context;
    const differs = damaged.claimed && damaged.sha256 !== null && damaged.sha256 !== arrived.sha256;
    if (differs || readPdfPageCount(damaged.file) !== readPdfPageCount(arrived.file)) {
      throw new Refusal('page_differs', refusals.page_differs);
    }
    await pageFiles.move(arrived.file, damaged.file);
    const sql = 'UPDATE pages SET sha256 = ?, bytes = ?, damaged = 0 WHERE ref = ?';
    await db.commit(sql, arrived.sha256, arrived.bytes, damaged.ref);
    log('info', 'Repaired a page', { file: damaged.file });
    this.events.emit('repaired');
  }
}
