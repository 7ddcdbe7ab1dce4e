import type { PageReceipt } from '../../src/common/api/protocol';
import { MAX_PAGE_BYTES } from '../../src/common/capture/limits';
import { requireLicence, type User } from '../accounts/users';
import type { CoreParts } from '../coreParts';
import { digest } from '../digest';
import { Refusal } from '../errors';
import type { Chunks } from '../store/pageFiles';
import { DAY_MS } from '../time';
import { JpegCheck } from './jpeg';

export function checkPageSize(bytes: number): void {
  if (bytes <= MAX_PAGE_BYTES) return;
  throw new Refusal('too_large', `A page may be at most ${MAX_PAGE_BYTES / 1024 / 1024} MB.`);
}

async function* checked(chunks: Chunks): AsyncIterable<Buffer> {
  const jpeg = new JpegCheck();
  let bytes = 0;
  for await (const chunk of chunks) {
    checkPageSize((bytes += chunk.length));
    jpeg.feed(chunk);
    yield chunk;
  }
  jpeg.finish();
}

export class Pages {
  /** Uploads under way, by user id. They count towards the user's limit. */
  private readonly arriving = new Map<string, number>();

  constructor(private readonly parts: CoreParts) {}

  /** The ref depends only on the user and the page's id. A repeat keeps the first bytes. */
  async put(user: User, pageId: string, chunks: Chunks): Promise<PageReceipt> {
    const { db, pageFiles, clock } = this.parts;
    const ref = digest(user.id, pageId.toLowerCase());
    requireLicence(user);
    this.requireRoom(user, ref);

    this.countArriving(user, 1);
    try {
      const file = await pageFiles.write(ref, checked(chunks));
      const kept = await db.write(() =>
        db.get<{ file: string }>(
          `INSERT INTO pages (ref, userId, file, uploadedAt) VALUES (?1, ?2, ?3, ?4)
           ON CONFLICT (ref) DO UPDATE SET uploadedAt = ?4 RETURNING file`,
          ref,
          user.id,
          file,
          clock.now(),
        ),
      );
      if (kept?.file !== file) await pageFiles.remove(file);
      return { uploadedRef: ref };
    } finally {
      this.countArriving(user, -1);
    }
  }

  /** Keeps the user's pages for good and returns their files. Call it within a write. */
  claim(user: User, refs: string[]): string[] {
    const files = refs.map((ref) => this.fileOf(user, ref));
    const unknown = refs.filter((_, at) => !files[at]);
    if (unknown.length > 0) {
      throw new Refusal('unknown_refs', 'Upload these pages again.', { refs: unknown });
    }
    for (const ref of refs) this.parts.db.run('UPDATE pages SET claimed = 1 WHERE ref = ?', ref);
    return files.filter((file) => file !== undefined);
  }

  async removeExpired(): Promise<void> {
    const { db, pageFiles, clock, settings } = this.parts;
    const cutoff = clock.now() - settings.current.config.unclaimedPageDays * DAY_MS;
    const expired = await db.write(() =>
      db.all<{ file: string }>(
        'DELETE FROM pages INDEXED BY unclaimedPages WHERE claimed = 0 AND uploadedAt <= ? RETURNING file',
        cutoff,
      ),
    );
    for (const { file } of expired) await pageFiles.remove(file);
  }

  /** Deletes the files that a crash left without a row. Call it before any upload begins. */
  async removeStrays(): Promise<void> {
    const { db, pageFiles, settings } = this.parts;
    const days = Math.ceil(settings.current.config.unclaimedPageDays) + 2;
    for await (const { ref, file } of pageFiles.recent(days)) {
      if (db.count('pages WHERE ref = ? AND file = ?', ref, file) === 0)
        await pageFiles.remove(file);
    }
  }

  private fileOf(user: User, ref: string): string | undefined {
    const sql = 'SELECT file FROM pages WHERE ref = ? AND userId = ?';
    return this.parts.db.get<{ file: string }>(sql, ref, user.id)?.file;
  }

  private requireRoom(user: User, ref: string): void {
    const { db, settings } = this.parts;
    const most = settings.current.config.unclaimedPagesPerUser;
    const waiting = db.count('pages WHERE userId = ? AND claimed = 0', user.id);
    if (waiting + (this.arriving.get(user.id) ?? 0) < most || this.fileOf(user, ref)) return;
    throw new Refusal('rate_limited', `${most} of your pages are waiting for their documents.`, {
      retryAfterSeconds: 60,
    });
  }

  private countArriving(user: User, change: number): void {
    this.arriving.set(user.id, (this.arriving.get(user.id) ?? 0) + change);
  }
}
