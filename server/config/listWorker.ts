import { parentPort, workerData } from 'node:worker_threads';
import { pickListOf, type ListContents } from './listFile';

parentPort?.postMessage(pickListOf(workerData as ListContents));
