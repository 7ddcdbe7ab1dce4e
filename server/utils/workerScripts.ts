import path from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** How to run the script `name`. Give the caller's `__dirname`: in the build, all scripts share one folder. */
export function locateScript(folder: string, name: string): { file: string; execArgv: string[] } {
  const extension = path.extname(__filename);
  const execArgv = extension === '.ts' ? ['--require', 'tsx/cjs'] : [];
  return { file: path.join(folder, name + extension), execArgv };
}

export function startWorkerScript(folder: string, name: string, options: WorkerOptions): Worker {
  const { file, execArgv } = locateScript(folder, name);
  return new Worker(file, { ...options, execArgv });
}
