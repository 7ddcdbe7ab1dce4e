import { access, constants } from 'node:fs/promises';
import type { ServerContext } from '../context';
import { listQueues, openQueue } from '../delivery/queues';
import type { DataFolder } from '../store/dataFolder';
import { withTimeout } from '../utils/withTimeout';
import { requireFreeSpace } from './freeSpace';

/** Anyone may ask, so an answer is reused for this long. */
const FRESH_MS = 2000;
const TIMEOUT_MS = 3000;

export interface Health {
  canStore: boolean;
  canDeliver: boolean;
}

/** A call to a hung share holds a thread, so a test is never begun while the last is unfinished. */
function shareRuns({ clock }: ServerContext, test: () => Promise<boolean>): () => Promise<boolean> {
  let last: { passes: Promise<boolean>; staleAt: number } | undefined;
  return async () => {
    if (!last || clock.now() >= last.staleAt) {
      const run = { passes: test().catch(() => false), staleAt: Infinity };
      void run.passes.then(() => (run.staleAt = clock.now() + FRESH_MS));
      last = run;
    }
    return withTimeout(TIMEOUT_MS, last.passes, () => false);
  };
}

async function canStore({ db }: ServerContext, data: DataFolder): Promise<boolean> {
  for (const folder of [data.root, data.pages]) {
    await access(folder, constants.W_OK);
    await requireFreeSpace(folder);
  }
  await db.commit('UPDATE server SET id = id');
  return true;
}

async function canDeliver({ db, settings }: ServerContext, data: DataFolder): Promise<boolean> {
  const { config } = settings.current;
  for (const queue of listQueues(data, config)) {
    await openQueue(queue);
    await requireFreeSpace(queue.folder);
  }
  return !db.get(`SELECT 1 FROM deliveries WHERE failures > 0 UNION ALL SELECT 1 FROM queueProblems
    WHERE EXISTS (SELECT 1 FROM deliveries WHERE queueId = queue) LIMIT 1`);
}

export function createHealthCheck(context: ServerContext, data: DataFolder): () => Promise<Health> {
  const storing = shareRuns(context, () => canStore(context, data));
  const delivering = shareRuns(context, () => canDeliver(context, data));
  return async () => {
    const [stores, delivers] = await Promise.all([storing(), delivering()]);
    return { canStore: stores, canDeliver: delivers };
  };
}
