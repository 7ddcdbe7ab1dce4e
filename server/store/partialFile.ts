import { createHash } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { inFolder, PRIVATE_FILE } from './durable';

/** A usual page goes to disk in one write, and 200 large ones at once still fit in memory. */
const WRITE_BUFFER_BYTES = 256 * 1024;

/** A file that grows over several requests. Its steps run in order, and none after one has failed. */
export class PartialFile {
  private readonly hash = createHash('sha256');
  private handle: FileHandle | undefined;
  private held: Buffer[] = [];
  private heldBytes = 0;
  private written = 0;
  private steps: Promise<void> = Promise.resolve();

  constructor(readonly location: string) {}

  async add(chunk: Buffer): Promise<void> {
    this.held.push(chunk);
    this.heldBytes += chunk.length;
    if (this.heldBytes >= WRITE_BUFFER_BYTES) await this.flush();
  }

  /** Gives up its memory and its file handle until more is added. */
  close({ sync }: { sync: boolean }): Promise<void> {
    return this.flush(async () => {
      if (sync) await (await this.opened()).datasync();
      await this.closeHandle();
    });
  }

  /** Of the whole file. Call it once, after the last `close`. */
  sha256(): string {
    return this.hash.digest('hex');
  }

  async discard(): Promise<void> {
    this.held = [];
    await this.steps.catch(() => undefined);
    await this.closeHandle();
    await rm(this.location, { force: true });
  }

  private flush(afterwards?: () => Promise<void>): Promise<void> {
    const chunks = this.held;
    this.held = [];
    this.heldBytes = 0;
    return (this.steps = this.steps.then(() => this.writeAndHash(chunks)).then(afterwards));
  }

  /** Hashing is the largest part of a page's work on this thread, so it runs while the disk writes. */
  private async writeAndHash(chunks: Buffer[]): Promise<void> {
    if (chunks.length === 0) return;
    const writing = this.write(await this.opened(), chunks);
    for (const chunk of chunks) this.hash.update(chunk);
    await writing;
  }

  private async write(handle: FileHandle, chunks: Buffer[]): Promise<void> {
    const { bytesWritten } = await handle.writev(chunks, this.written);
    this.written += bytesWritten;
    // A disk that fills takes part of a write, and names the cause only at the next.
    if (bytesWritten < chunks.reduce((sum, { length }) => sum + length, 0)) {
      await this.write(handle, [Buffer.concat(chunks).subarray(bytesWritten)]);
    }
  }

  private async opened(): Promise<FileHandle> {
    this.handle ??= await inFolder(path.dirname(this.location), () =>
      open(this.location, this.written === 0 ? 'w' : 'r+', PRIVATE_FILE),
    );
    return this.handle;
  }

  private async closeHandle(): Promise<void> {
    const { handle } = this;
    this.handle = undefined;
    await handle?.close();
  }
}
