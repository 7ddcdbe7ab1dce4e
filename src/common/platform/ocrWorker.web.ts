import { expose } from 'comlink';
import * as ort from 'onnxruntime-web/wasm';
import type { RecognizedPage } from '../receipt/types';
import { createEngine, type Engine, type Pixels } from './ocrEngine.web';
import { OCR_FILES, OCR_ROOT, ocrFolder } from './ocrFiles.web';
import type { QuarterTurns } from './types';

const FOLDER = ocrFolder(ort.env.versions.web);

// The Cache API, because a browser keeps no HTTP cache under a certificate that was clicked through.
async function download(cache: Cache, name: string): Promise<Response> {
  const url = new URL(FOLDER + name, location.href);
  const kept = await cache.match(url);
  if (kept) return kept;
  const response = await fetch(url, { redirect: 'error' });
  const isWebPage = response.headers.get('Content-Type')?.includes('html');
  if (!response.ok || isWebPage) throw new Error(`The server did not send ${name}`);
  // A full disk costs another download next time, not this reading.
  await cache.put(url, response.clone()).catch(() => undefined);
  return response;
}

async function dropOtherVersions(): Promise<void> {
  const stale = (await caches.keys()).filter((key) => key.startsWith(OCR_ROOT) && key !== FOLDER);
  await Promise.all(stale.map((key) => caches.delete(key)));
}

async function loadEngine(): Promise<Engine> {
  await dropOtherVersions();
  const cache = await caches.open(FOLDER);
  const [runtime, detection, recognition, characters] = await Promise.all([
    download(cache, OCR_FILES.runtime).then((file) => file.arrayBuffer()),
    download(cache, OCR_FILES.detection).then((file) => file.arrayBuffer()),
    download(cache, OCR_FILES.recognition).then((file) => file.arrayBuffer()),
    download(cache, OCR_FILES.characters).then((file) => file.text()),
  ]);
  ort.env.wasm.wasmBinary = runtime;
  try {
    return await createEngine(ort, { detection, recognition, characters });
  } catch (error) {
    // A damaged file would otherwise fail every later load.
    await caches.delete(FOLDER);
    throw error;
  }
}

async function decode(picture: Blob): Promise<Pixels> {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No 2D canvas');
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  return { width, height, data: new Uint8Array(data.buffer) };
}

let engine: Promise<Engine> | undefined;

const reader = {
  async read(picture: Blob, turns: QuarterTurns): Promise<RecognizedPage> {
    const pixels = await decode(picture);
    engine ??= loadEngine();
    return (await engine)(pixels, turns);
  },
};
export type OcrWorker = typeof reader;

// The runtime starts its threads from this same file, under a name.
if (!self.name) expose(reader);
