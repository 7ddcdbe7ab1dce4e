import { Mutex } from 'async-mutex';
import { type Remote, wrap } from 'comlink';
import { OCR_WORKER } from './ocrFiles.web';
import type { OcrWorker } from './ocrWorker.web';
import type { Ocr } from '../../interfaces/platform';

/** A deadline is needed, since a worker that the browser kills sends no error. */
const GIVE_UP_MS = 2 * 60_000;
/** The engine holds a few hundred megabytes, which a phone's browser needs for the camera. */
const IDLE_MS = 2 * 60_000;

interface RunningWorker {
  worker: Worker;
  reader: Remote<OcrWorker>;
}

type Job<Result> = (reader: Remote<OcrWorker>) => Promise<Result>;

function start(): RunningWorker {
  const worker = new Worker(new URL(`${OCR_WORKER}.js`, document.baseURI), { type: 'module' });
  return { worker, reader: wrap<OcrWorker>(worker) };
}

function toLoadError(event: ErrorEvent): Error {
  event.preventDefault();
  return new Error(event.message ?? 'The text reader did not load');
}

/** Runs a job in a worker that ends with it, and so never holds the engine's memory. */
async function inOwnWorker<Result>(job: Job<Result>, signal: AbortSignal): Promise<Result> {
  signal.throwIfAborted();
  const { worker, reader } = start();
  return new Promise<Result>((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    worker.onerror = (event) => reject(toLoadError(event));
    job(reader).then(resolve, reject);
  }).finally(() => worker.terminate());
}

export function createOcr(): Ocr {
  let ready = false;
  const oneAtATime = new Mutex();
  let running: RunningWorker | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timer);
    running?.worker.terminate();
    running = undefined;
  }

  function ask<Result>(job: Job<Result>): Promise<Result> {
    const { worker, reader } = (running ??= start());
    return new Promise((resolve, reject) => {
      clearTimeout(timer);
      timer = setTimeout(() => reject(new Error('The text reader did not answer')), GIVE_UP_MS);
      worker.onerror = (event) => {
        stop();
        reject(toLoadError(event));
      };
      job(reader).then(resolve, reject);
    });
  }

  function inEngineWorker<Result>(job: Job<Result>): Promise<Result> {
    return oneAtATime.runExclusive(async () => {
      try {
        const result = await ask(job);
        clearTimeout(timer);
        timer = setTimeout(stop, IDLE_MS);
        return result;
      } catch (error) {
        // The runtime cannot start twice in one worker, so the next page gets a new one.
        stop();
        ready = false;
        throw error;
      }
    });
  }

  return {
    async read(picture, turns) {
      const blob = await (await fetch(picture.uri)).blob();
      return inEngineWorker((reader) => reader.read(blob, turns));
    },
    warmUp: () => inEngineWorker((reader) => reader.warmUp()),
    isReady: async () =>
      (ready ||= await inOwnWorker((reader) => reader.isReady(), AbortSignal.timeout(GIVE_UP_MS))),
    async download(signal) {
      await inOwnWorker((reader) => reader.download(), signal);
      ready = true;
    },
  };
}
