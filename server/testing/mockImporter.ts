import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** Takes every visible file out of a watched folder the moment that it appears. */
export class MockImporter {
  /** Every file taken, in order, as it was when taken. */
  readonly taken: { name: string; bytes: Buffer }[] = [];
  readonly indexesBeforeTheirPdf: string[] = [];
  private running: Promise<void> | undefined;
  private stopping = false;

  constructor(
    private readonly watched: string,
    private readonly own: string,
  ) {}

  async start(): Promise<void> {
    await mkdir(this.own);
    this.running = (async () => {
      while (!this.stopping) await this.sweep().then(() => sleep(2));
    })();
  }

  async stop(): Promise<void> {
    this.stopping = true;
    await this.running;
    await this.sweep();
  }

  private async sweep(): Promise<void> {
    for (const name of await readdir(this.watched)) {
      if (name.startsWith('.')) continue;
      const pdf = name.replace(/\.json$/, '.pdf');
      if (![this.watched, this.own].some((folder) => existsSync(path.join(folder, pdf)))) {
        this.indexesBeforeTheirPdf.push(name);
      }
      const bytes = await readFile(path.join(this.watched, name));
      await rename(path.join(this.watched, name), path.join(this.own, name));
      this.taken.push({ name, bytes });
    }
  }
}
