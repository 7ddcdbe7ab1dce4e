import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { Mutex } from 'async-mutex';
import { startWorkerScript } from '../../utils/workerScripts';
import type { Query, Reader } from './reader';

/** An unused thread gives its memory back. */
const IDLE_MS = 15_000;

/** Runs queries in turn on a read-only connection in another thread, so that uploads go on. */
export class SearchThread implements Reader {
  private worker: Worker | undefined;
  private idleTimer: NodeJS.Timeout | undefined;
  private readonly turns = new Mutex();

  constructor(private readonly file: string) {}

  all<Row>(...query: Query): Promise<Row[]> {
    return this.turns.runExclusive(async () => {
      clearTimeout(this.idleTimer);
      const worker = (this.worker ??= this.startWorker());
      worker.postMessage(query);
      const [rows] = (await once(worker, 'message')) as [Row[]];
      this.idleTimer = setTimeout(() => void this.endWorker(), IDLE_MS);
      return rows;
    });
  }

  /** Drops the queries that wait, and lets the one that runs finish. */
  async stop(): Promise<void> {
    this.turns.cancel();
    // The turn is never given back, so no later query starts a worker.
    await this.turns.acquire();
    clearTimeout(this.idleTimer);
    await this.endWorker();
  }

  private startWorker(): Worker {
    const worker = startWorkerScript(__dirname, 'searchWorker', { workerData: this.file });
    return worker.on('error', () => {
      if (this.worker === worker) this.worker = undefined;
    });
  }

  private async endWorker(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    worker?.postMessage(null);
    if (worker) await new Promise((resolve) => worker.once('exit', resolve));
  }
}
