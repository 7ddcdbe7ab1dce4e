import path from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts the script `name`. Give the caller's `__dirname`: in the build, all scripts share one folder. */
export function workerIn(folder: string, name: string, options: WorkerOptions): Worker {
  const extension = path.extname(__filename);
  const execArgv = extension === '.ts' ? ['--require', 'tsx/cjs'] : [];
  return new Worker(path.join(folder, name + extension), { ...options, execArgv });
}
