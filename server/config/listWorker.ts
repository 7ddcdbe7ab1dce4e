import { parentPort, workerData } from 'node:worker_threads';
import { buildPickList, type ListContents } from './listFile';

parentPort?.postMessage(buildPickList(workerData as ListContents));
