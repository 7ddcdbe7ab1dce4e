import { parentPort, workerData } from 'node:worker_threads';
import { AdminError } from '../../../errors';
import type { Job, Outcome } from './parseInBackground';
import { parseStatementFile } from './statementFile';

function run({ bytes, answers }: Job): Outcome {
  try {
    return parseStatementFile(bytes, answers);
  } catch (error) {
    if (error instanceof AdminError) return { mistake: error.message };
    throw error;
  }
}

// JSON is parsed several times faster than a message of as many objects is received.
parentPort?.postMessage(JSON.stringify(run(workerData as Job)));
