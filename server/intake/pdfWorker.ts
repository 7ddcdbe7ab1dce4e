import { parentPort, workerData } from 'node:worker_threads';
import { countPdfPages } from '../../src/common/utils/countPdfPages';

// pdf-lib warns of each bad object, which would fill the server's log.
console.warn = () => undefined;

void countPdfPages(workerData as Uint8Array).then((count) => parentPort?.postMessage(count));
