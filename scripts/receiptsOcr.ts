import { readFile } from 'node:fs/promises';
import * as ort from 'onnxruntime-web';
import sharp from 'sharp';
import { createEngine } from '../src/common/platform/ocr/ocrEngine.web';
import { OCR_FILES } from '../src/common/platform/ocr/ocrFiles.web';
import { recognizeUpright } from '../src/common/reading';
import type { RecognizedPage } from '../src/common/interfaces/recognizedText';
import { installedOcrFile } from './ocrAssets';

export type PictureReader = (picture: string | Buffer) => Promise<RecognizedPage>;

async function model(name: string): Promise<ArrayBuffer> {
  return new Uint8Array(await readFile(installedOcrFile(name))).buffer;
}

/** The browser's engine, models and WebAssembly runtime under Node. Only the decoder differs. */
export async function createPictureReader(): Promise<PictureReader> {
  const engine = await createEngine(ort, {
    detection: await model(OCR_FILES.detection),
    recognition: await model(OCR_FILES.recognition),
    characters: await readFile(installedOcrFile(OCR_FILES.characters), 'utf8'),
  });
  return async (picture) => {
    const { data, info } = await sharp(picture)
      .autoOrient()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pixels = { width: info.width, height: info.height, data };
    return recognizeUpright((turns) => engine(pixels, turns));
  };
}
