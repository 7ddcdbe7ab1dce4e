import { MAX_PAGE_BYTES, MAX_PDF_BYTES } from '../../src/common/model/limits';
import { hasPdfHeader, PDF_MARGIN_BYTES } from '../../src/common/utils/pdfFile';
import { Refusal } from '../errors';
import type { Chunks, PartialPage } from '../store/pageFiles';
import { JpegCheck } from './jpeg';
import { checkPdf, pdfRefusal } from './pdf';

const JPEG_FIRST_BYTE = 0xff;

function photoTooLarge(): Refusal {
  return new Refusal('too_large', `A page may be at most ${MAX_PAGE_BYTES / 1024 / 1024} MB.`);
}

/** Before its first bytes show what it is, a file is held to the larger limit. */
export function checkFileSize(bytes: number): void {
  if (bytes <= MAX_PDF_BYTES) return;
  throw new Refusal('too_large', `${photoTooLarge().message} ${pdfRefusal('tooLarge').message}`);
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

/** A photo or PDF on its way in. A photo is checked as its bytes come, and a PDF once it is whole. */
export class Upload {
  /** How many bytes have come. */
  offset = 0;
  private format: 'jpeg' | 'pdf' | undefined;
  /** The first bytes, for as long as they leave the format open. */
  private head = Buffer.alloc(0);
  private readonly jpeg = new JpegCheck();

  constructor(
    private readonly partial: PartialPage,
    private readonly declaredBytes = 0,
  ) {}

  /** `admit` sees each chunk first, and throws to stop. */
  async receive(chunks: Chunks, admit?: (chunk: Buffer) => void): Promise<void> {
    for await (const chunk of chunks) {
      admit?.(chunk);
      this.check(chunk);
      this.offset += chunk.length;
      await this.partial.add(chunk);
    }
  }

  suspend(): Promise<void> {
    return this.partial.suspend();
  }

  /** Puts the file on disk, if it is a whole JPEG or a PDF that opens. */
  async finish(): Promise<ArrivedPage> {
    const pdfPageCount =
      this.format === 'pdf' ? await checkPdf(() => this.partial.read()) : undefined;
    if (!pdfPageCount) this.jpeg.finish();
    return { ...(await this.partial.keep(pdfPageCount)), bytes: this.offset };
  }

  discard(): Promise<void> {
    return this.partial.discard();
  }

  private check(chunk: Buffer): void {
    this.format ??= this.formatAfter(chunk);
    const bytes = Math.max(this.declaredBytes, this.offset + chunk.length);
    checkFileSize(bytes);
    if (this.format !== 'jpeg') return;
    if (bytes > MAX_PAGE_BYTES) throw photoTooLarge();
    this.jpeg.feed(chunk);
  }

  /** What is no PDF goes to the JPEG check, which names the fault. */
  private formatAfter(chunk: Buffer): Upload['format'] {
    this.head = Buffer.concat([this.head, chunk.subarray(0, PDF_MARGIN_BYTES)]);
    if (this.head[0] === JPEG_FIRST_BYTE) return 'jpeg';
    if (hasPdfHeader(this.head)) return 'pdf';
    if (this.head.length < PDF_MARGIN_BYTES) return undefined;
    this.jpeg.feed(this.head);
    return 'jpeg';
  }
}
