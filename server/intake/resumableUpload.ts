import { Refusal } from '../errors';
import type { Chunks } from '../store/pageFiles';
import type { Clock } from '../utils/time';
import { UploadInterrupted, type ArrivedPage, type Upload } from './upload';

export interface UploadProgress {
  offset: number;
  length: number;
  /** Given once the page is whole and on disk. */
  uploadedRef?: string;
}

interface UploadOptions {
  length: number;
  /** The client's Upload-Metadata. */
  metadata?: string;
  clock: Clock;
  /** Returns the page's ref. */
  store(arrived: ArrivedPage): Promise<string>;
  /** The page is stored or dropped. */
  onEnd(): void;
}

/** A page that may arrive over several requests. Only the newest request may add to it. */
export class ResumableUpload {
  activeAt: number;
  private writer: symbol | undefined;
  private stored: Promise<UploadProgress> | undefined;

  constructor(
    private readonly upload: Upload,
    readonly options: UploadOptions,
  ) {
    this.activeAt = options.clock.now();
  }

  get isIdle(): boolean {
    return !this.writer && !this.stored;
  }

  async append(offset: number, chunks: Chunks): Promise<UploadProgress> {
    const { upload, options } = this;
    if (offset !== upload.offset) {
      throw new Refusal('offset_mismatch', `The server has ${upload.offset} bytes of this page.`);
    }
    if (this.stored) return this.stored;
    const writer = (this.writer = Symbol());
    const requireNewest = (): void => {
      if (this.writer === writer) return;
      throw new Refusal('offset_mismatch', 'Another request has taken over or ended this upload.');
    };

    try {
      await upload
        .receive(chunks, (chunk) => {
          requireNewest();
          this.activeAt = options.clock.now();
          if (upload.offset + chunk.length <= options.length) return;
          throw new Refusal('bad_request', 'The page is longer than its Upload-Length.');
        })
        // The bytes of a request that was cut count.
        .catch((error: unknown) => {
          if (!(error instanceof UploadInterrupted)) throw error;
        });
      requireNewest();
      if (upload.offset === options.length) return await this.store();
      const progress = { offset: upload.offset, length: options.length };
      await upload.suspend();
      if (this.writer === writer) this.writer = undefined;
      return progress;
    } catch (error) {
      if (this.writer === writer) await this.drop();
      throw error;
    }
  }

  /** Never says that all bytes have come before the page is stored. Nothing if that failed. */
  async progress(): Promise<UploadProgress | undefined> {
    const { offset } = this.upload;
    const { length } = this.options;
    return offset < length ? { offset, length } : this.store().catch(() => undefined);
  }

  /** A page that is already being stored is waited for instead. */
  async drop(): Promise<void> {
    if (this.stored) return void (await this.stored.catch(() => undefined));
    this.writer = undefined;
    this.options.onEnd();
    await this.upload.discard();
  }

  private store(): Promise<UploadProgress> {
    const { upload, options } = this;
    return (this.stored ??= (async () => {
      try {
        const uploadedRef = await options.store(await upload.finish());
        return { offset: options.length, length: options.length, uploadedRef };
      } catch (error) {
        await upload.discard();
        throw error;
      } finally {
        options.onEnd();
      }
    })());
  }
}
