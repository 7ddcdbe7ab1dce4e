import { expose } from 'comlink';
import * as ort from 'onnxruntime-web/wasm';
import type { RecognizedPage } from '../../interfaces/recognizedText';
import { openEngineFiles } from './ocrCache.web';
import { createEngine, type Engine, type DecodedPicture } from './ocrEngine.web';
import { OCR_FILES, ocrFolder } from './ocrFiles.web';
import { settleForLessMemory } from './ocrMemory.web';
import type { QuarterTurns } from '../../interfaces/platform';

const files = openEngineFiles(ocrFolder(ort.env.versions.web));

async function loadEngine(): Promise<Engine> {
  await files.forgetOtherVersions();
  const [runtime, detection, recognition, characters] = await Promise.all([
    files.get(OCR_FILES.runtime).then((file) => file.arrayBuffer()),
    files.get(OCR_FILES.detection).then((file) => file.arrayBuffer()),
    files.get(OCR_FILES.recognition).then((file) => file.arrayBuffer()),
    files.get(OCR_FILES.characters).then((file) => file.text()),
  ]);
  ort.env.wasm.wasmBinary = runtime;
  settleForLessMemory();
  try {
    return await createEngine(ort, { detection, recognition, characters });
  } catch (error) {
    // A damaged file would otherwise fail every later load.
    await files.forgetDamaged();
    throw error;
  }
}

async function decode(picture: Blob): Promise<DecodedPicture> {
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
  isReady: files.areKept,

  /** One file at a time, so that a cut link loses the least. */
  async download(): Promise<void> {
    await files.forgetOtherVersions();
    for (const name of Object.values(OCR_FILES)) await files.get(name);
  },

  async warmUp(): Promise<void> {
    await (engine ??= loadEngine());
  },

  async read(picture: Blob, turns: QuarterTurns): Promise<RecognizedPage> {
    const pixels = await decode(picture);
    engine ??= loadEngine();
    return (await engine)(pixels, turns);
  },
};
export type OcrWorker = typeof reader;

// The runtime starts its threads from this same file, under a name.
if (!self.name) expose(reader);
