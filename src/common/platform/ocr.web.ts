import { Mutex } from 'async-mutex';
import { type Remote, wrap } from 'comlink';
import type { RecognizedPage } from '../receipt/types';
import { OCR_WORKER } from './ocrFiles.web';
import type { OcrWorker } from './ocrWorker.web';
import type { Ocr, Picture, QuarterTurns } from './types';

/** Long enough to download the engine at 1 Mbit/s. A worker that the browser kills says nothing. */
const GIVE_UP_MS = 5 * 60_000;
/** The engine holds a few hundred megabytes, which a phone's browser needs for the camera. */
const IDLE_MS = 2 * 60_000;

interface Running {
  worker: Worker;
  reader: Remote<OcrWorker>;
}

function start(): Running {
  const worker = new Worker(new URL(`${OCR_WORKER}.js`, document.baseURI), { type: 'module' });
  return { worker, reader: wrap<OcrWorker>(worker) };
}

export function createOcr(): Ocr {
  const oneAtATime = new Mutex();
  let running: Running | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(timer);
    running?.worker.terminate();
    running = undefined;
  }

  function ask(picture: Blob, turns: QuarterTurns): Promise<RecognizedPage> {
    const { worker, reader } = (running ??= start());
    return new Promise((resolve, reject) => {
      clearTimeout(timer);
      timer = setTimeout(() => reject(new Error('The text reader did not answer')), GIVE_UP_MS);
      worker.onerror = (event) => {
        event.preventDefault();
        stop();
        reject(new Error(event.message ?? 'The text reader did not load'));
      };
      reader.read(picture, turns).then(resolve, reject);
    });
  }

  async function read(picture: Picture, turns: QuarterTurns): Promise<RecognizedPage> {
    const blob = await (await fetch(picture.uri)).blob();
    return oneAtATime.runExclusive(async () => {
      try {
        const page = await ask(blob, turns);
        clearTimeout(timer);
        timer = setTimeout(stop, IDLE_MS);
        return page;
      } catch (error) {
        // The runtime cannot start twice in one worker, so the next page gets a new one.
        stop();
        throw error;
      }
    });
  }

  return { read };
}
