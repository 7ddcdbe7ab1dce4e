import { parentPort, workerData } from 'node:worker_threads';
import { Database } from '../../store/database';
import type { Query } from './reader';

const db = new Database(workerData as string, { readOnly: true });

// Null asks it to end. A query that fails ends it too, and the next gets a new worker.
parentPort?.on('message', (query: Query | null) => {
  if (query) return parentPort?.postMessage(db.all(...query));
  db.close();
  parentPort?.close();
});
