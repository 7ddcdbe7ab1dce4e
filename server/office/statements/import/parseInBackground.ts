import { once } from 'node:events';
import { AdminError } from '../../../errors';
import { startWorkerScript } from '../../../utils/workerScripts';
import { parseStatementFile, type FileAnswers, type Reading } from './statementFile';

/** A smaller file is parsed in a few milliseconds. */
const WORKER_FROM_BYTES = 16 * 1024;

export interface Job {
  bytes: Uint8Array;
  answers: FileAnswers;
}

export type Outcome = Reading | { mistake: string };

/** As `parseStatementFile`, without holding up requests. */
export async function parseInBackground(job: Job): Promise<Reading> {
  if (job.bytes.length < WORKER_FROM_BYTES) return parseStatementFile(job.bytes, job.answers);
  const worker = startWorkerScript(__dirname, 'statementWorker', { workerData: job });
  const [json] = (await once(worker, 'message')) as [string];
  const outcome = JSON.parse(json) as Outcome;
  if ('mistake' in outcome) throw new AdminError(outcome.mistake);
  return outcome;
}
