import { createHash } from 'node:crypto';
import { MAX_PAGE_BYTES } from '../../src/common/model/limits';
import { Refusal } from '../errors';
import type { Chunks, PartialPage } from '../store/pageFiles';
import { JpegCheck } from './jpeg';

export function checkPageSize(bytes: number): void {
  if (bytes <= MAX_PAGE_BYTES) return;
  throw new Refusal('too_large', `A page may be at most ${MAX_PAGE_BYTES / 1024 / 1024} MB.`);
}

/** The connection ended before the request's body did. */
export class UploadInterrupted extends Refusal {
  constructor() {
    super('bad_request', 'The upload was broken off.');
  }
}

export interface ArrivedPage {
  file: string;
  sha256: string;
  bytes: number;
}

/** One page on its way in. Its bytes are checked and hashed as they come, so none is read twice. */
export class Upload {
  /** How many bytes have come. */
  offset = 0;
  private readonly jpeg = new JpegCheck();
  private readonly hash = createHash('sha256');

  constructor(private readonly partial: PartialPage) {}

  /** `admit` sees each chunk first, and throws to stop. */
  async receive(chunks: Chunks, admit?: (chunk: Buffer) => void): Promise<void> {
    for await (const chunk of chunks) {
      admit?.(chunk);
      checkPageSize(this.offset + chunk.length);
      this.jpeg.feed(chunk);
      this.hash.update(chunk);
      this.offset += chunk.length;
      await this.partial.add(chunk);
    }
  }

  suspend(): Promise<void> {
    return this.partial.suspend();
  }

  /** Puts the page on disk, if it is a whole JPEG. */
  async finish(): Promise<ArrivedPage> {
    this.jpeg.finish();
    return { file: await this.partial.keep(), sha256: this.hash.digest('hex'), bytes: this.offset };
  }

  discard(): Promise<void> {
    return this.partial.discard();
  }
}
