import type { PageReply } from '../../src/common/api/protocol';
import { MAX_PAGES } from '../../src/common/model/limits';
import { requireLicense, type User } from '../accounts/user';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import type { Chunks } from '../store/pageFiles';
import { DAY_MS } from '../utils/time';
import { deriveRef, type Pages } from './pages';
import { ResumableUpload, type UploadProgress } from './resumableUpload';
import type { UnclaimedPages } from './unclaimedPages';
import { checkFileSize, Upload } from './upload';

/** Beyond this many idle ones for one user, the one that has waited longest is dropped. */
export const MAX_PARTIAL_PAGES = 2 * MAX_PAGES;
export const PARTIAL_PAGE_MS = DAY_MS;

interface UsersUploads {
  resumable: Map<string, ResumableUpload>;
  /** How many pages are arriving by PUT. */
  whole: number;
}

function noSuchUpload(): Refusal {
  return new Refusal('not_found', 'No upload of yours has that page id. Begin it again.');
}

/** The pages that are arriving. They are known only to this process, so a restart begins them again. */
export class Uploads {
  private readonly byUser = new Map<string, UsersUploads>();

  constructor(
    private readonly context: ServerContext,
    private readonly pages: Pages,
    private readonly unclaimed: UnclaimedPages,
  ) {}

  /** Takes a page in one request. If that is cut, nothing is kept. */
  async put(user: User, pageId: string, chunks: Chunks, length = 0): Promise<PageReply> {
    const ref = deriveRef(user, pageId);
    const own = this.findOwn(user);
    requireLicense(user);
    while (this.isFull(user, ref)) await this.evictOrRefuse(user);

    const upload = new Upload(this.context.pageFiles.begin(ref), length);
    own.whole++;
    try {
      await upload.receive(chunks);
      await this.pages.store(user, ref, await upload.finish());
      return { uploadedRef: ref };
    } catch (error) {
      await upload.discard();
      throw error;
    } finally {
      own.whole--;
    }
  }

  /** Begins a page of `length` bytes afresh, with as many of them as `chunks` holds. */
  async begin(
    user: User,
    pageId: string,
    length: number,
    chunks: Chunks,
    metadata?: string,
  ): Promise<UploadProgress> {
    const { pageFiles, clock } = this.context;
    const ref = deriveRef(user, pageId);
    const { resumable } = this.findOwn(user);
    requireLicense(user);
    checkFileSize(length);
    while (this.isFull(user, ref)) await this.evictOrRefuse(user);

    const replaced = resumable.get(ref);
    const upload: ResumableUpload = new ResumableUpload(new Upload(pageFiles.begin(ref), length), {
      length,
      metadata,
      clock,
      store: (arrived) => this.pages.store(user, ref, arrived, metadata).then(() => ref),
      onEnd: () => resumable.get(ref) === upload && resumable.delete(ref),
    });
    resumable.set(ref, upload);
    const [progress] = await Promise.all([upload.append(0, chunks), replaced?.drop()]);
    await this.dropSurplus(user);
    return progress;
  }

  async append(
    user: User,
    pageId: string,
    offset: number,
    chunks: Chunks,
  ): Promise<UploadProgress> {
    requireLicense(user);
    const upload = this.findOwn(user).resumable.get(deriveRef(user, pageId));
    if (upload) return upload.append(offset, chunks).finally(() => this.dropSurplus(user));
    const stored = await this.getProgress(user, pageId);
    if (stored.offset === offset) return stored;
    throw new Refusal('offset_mismatch', 'The server has all of this page.');
  }

  /** Leaves a running request alone, so a phone may ask while it sends. */
  async getProgress(user: User, pageId: string): Promise<UploadProgress> {
    const ref = deriveRef(user, pageId);
    const progress = await this.findOwn(user).resumable.get(ref)?.progress();
    if (progress) return progress;
    const isDamaged = (await this.pages.findDamagedRefs(user, [ref])).length > 0;
    const length = this.pages.find(user, ref)?.bytes;
    if (isDamaged || !length) throw noSuchUpload();
    return { offset: length, length, uploadedRef: ref };
  }

  /** The Upload-Metadata with which a page was begun, until a document claims it. */
  findMetadata(user: User, pageId: string): string | undefined {
    const ref = deriveRef(user, pageId);
    return this.findOwn(user).resumable.get(ref)?.options.metadata ?? this.pages.findMetadata(ref);
  }

  /** Deletes these pages, partial or whole, unless a document has claimed them. */
  async remove(user: User, pageIds: string[]): Promise<void> {
    const refs = pageIds.map((pageId) => deriveRef(user, pageId));
    for (const ref of refs) await this.findOwn(user).resumable.get(ref)?.drop();
    await this.unclaimed.remove(user, refs);
  }

  async removeExpired(): Promise<void> {
    const cutoff = this.context.clock.now() - PARTIAL_PAGE_MS;
    for (const { resumable } of this.byUser.values()) {
      for (const upload of resumable.values()) if (upload.activeAt <= cutoff) await upload.drop();
    }
  }

  private findOwn(user: User): UsersUploads {
    const own = this.byUser.get(user.id) ?? { resumable: new Map(), whole: 0 };
    this.byUser.set(user.id, own);
    return own;
  }

  /** The one that has waited longest comes last. */
  private listIdle(user: User): ResumableUpload[] {
    const idle = [...this.findOwn(user).resumable.values()].filter(({ isIdle }) => isIdle);
    return idle.sort((a, b) => a.activeAt - b.activeAt).reverse();
  }

  /** Runs as each request ends, since that is when a page becomes idle. */
  private async dropSurplus(user: User): Promise<void> {
    await Promise.all(
      this.listIdle(user)
        .slice(MAX_PARTIAL_PAGES)
        .map((upload) => upload.drop()),
    );
  }

  private get quota(): number {
    return this.context.settings.current.config.unclaimedPagesPerUser;
  }

  private isFull(user: User, ref: string): boolean {
    const { resumable, whole } = this.findOwn(user);
    const taken = this.unclaimed.countFor(user) + resumable.size + whole;
    return taken >= this.quota && !resumable.has(ref) && !this.pages.find(user, ref);
  }

  private async evictOrRefuse(user: User): Promise<void> {
    if (await this.unclaimed.evictOldestPage(user)) return;
    const idle = this.listIdle(user).at(-1);
    if (idle) return idle.drop();
    throw new Refusal(
      'quota_exceeded',
      `The server already holds ${this.quota} of your pages that belong to no finished document, which is its limit.`,
      { retryAfterSeconds: 60 },
    );
  }
}
