import { once } from 'node:events';
import { MessageChannel, type Worker } from 'node:worker_threads';
import { asBuffer } from '../utils/asBuffer';
import { startWorkerScript } from '../utils/workerScripts';
import type { PdfContents } from './pdf/pdfWriter';
import type { PdfJob, PdfReply } from './pdfWriterWorker';

let worker: Worker | undefined;
let openJobs = 0;

function startWorker(): Worker {
  const started = startWorkerScript(__dirname, 'pdfWriterWorker', {
    // Photos lie outside the heap, and are freed only as often as this fills.
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  const forget = (): void => {
    if (worker === started) worker = undefined;
  };
  started.on('error', forget).setMaxListeners(0);
  started.on('message', () => {
    if (openJobs > 0) return;
    forget();
    void started.terminate();
  });
  started.unref();
  return started;
}

/** Makes a PDF on another thread, so that uploads go on. Only one photo is in memory at a time. */
export async function* makePdfInBackground(
  contents: PdfContents,
  photos: AsyncIterable<Buffer>,
): AsyncIterable<Buffer> {
  const { port1: port, port2 } = new MessageChannel();
  const thread = (worker ??= startWorker());
  const crash = new AbortController();
  const onCrash = (error: Error): void => crash.abort(error);
  const exchange = async (photo: Buffer | null): Promise<Buffer> => {
    port.postMessage(photo);
    const [reply] = (await once(port, 'message', { signal: crash.signal }).catch(() => {
      throw crash.signal.reason;
    })) as [PdfReply];
    if ('failure' in reply) throw new Error(`The PDF could not be made: ${reply.failure}`);
    return asBuffer(reply.bytes);
  };
  openJobs += 1;
  thread.on('error', onCrash);
  try {
    thread.postMessage({ contents, port: port2 } satisfies PdfJob, [port2]);
    for await (const photo of photos) yield await exchange(photo);
    yield await exchange(null);
  } finally {
    openJobs -= 1;
    thread.off('error', onCrash);
    port.close();
  }
}
