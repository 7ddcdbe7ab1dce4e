import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { Mutex } from 'async-mutex';
import { workerIn } from '../../utils/workerIn';
import type { Query, Reader } from './search';

/** Runs queries in turn on a read-only connection in another thread, so that uploads go on. */
export class SearchThread implements Reader {
  private worker: Worker | undefined;
  private readonly turns = new Mutex();

  constructor(private readonly file: string) {}

  all<Row>(...query: Query): Promise<Row[]> {
    return this.turns.runExclusive(async () => {
      const worker = (this.worker ??= this.startWorker());
      worker.postMessage(query);
      return ((await once(worker, 'message')) as [Row[]])[0];
    });
  }

  /** Drops the queries that wait, and lets the one that runs finish: libsql cannot be interrupted. */
  async stop(): Promise<void> {
    this.turns.cancel();
    // The turn is never given back, so no later query starts a worker.
    await this.turns.acquire();
    if (!this.worker) return;
    this.worker.postMessage(null);
    await once(this.worker, 'exit');
  }

  private startWorker(): Worker {
    const worker = workerIn(__dirname, 'searchWorker', { workerData: this.file });
    return worker.on('error', () => (this.worker = undefined));
  }
}
