import {
  type Box,
  DetectionService,
  type Image,
  normalizeInputToRgb,
  type OrtModule,
  RecognitionService,
} from 'paddleocr';
import type { RecognizedLine, RecognizedPage } from '../receipt/types';
import type { QuarterTurns } from './types';

export interface Models {
  detection: ArrayBuffer;
  recognition: ArrayBuffer;
  /** The recognition model's alphabet, one character a line. */
  characters: string;
}

export interface Pixels {
  width: number;
  height: number;
  /** RGB or RGBA. */
  data: Uint8Array;
}

export type Engine = (pixels: Pixels, turns: QuarterTurns) => Promise<RecognizedPage>;

const LEAST_CONFIDENCE = 0.5;

function turned(image: Image, turns: QuarterTurns): Image {
  if (turns === 1) return image.rotateClockwise();
  if (turns === 2) return image.rotate180();
  return turns === 3 ? image.rotateCounterClockwise() : image;
}

/** Skipping upright boxes makes a sideways page read as nothing, at the cost of detection alone. */
function runsAcross(box: Box): boolean {
  return box.height < box.width * 1.5;
}

function toLine(text: string, { x, y, width, height, points }: Box): RecognizedLine {
  return { text, box: [x, y, width, height], corners: points?.map((at) => [at.x, at.y]) };
}

/** PP-OCRv4 on ONNX Runtime. It needs no DOM, so the scoring script runs the same code. */
export async function createEngine(runtime: unknown, models: Models): Promise<Engine> {
  // paddleocr declares a narrower copy of the runtime's types, which the real ones do not fit.
  const ort = runtime as OrtModule;
  const detector = new DetectionService(ort, await ort.InferenceSession.create(models.detection), {
    channelOrder: 'bgr',
  });
  const recognizer = new RecognitionService(
    ort,
    await ort.InferenceSession.create(models.recognition),
    {
      channelOrder: 'bgr',
      charactersDictionary: [...models.characters.split('\n'), ' '],
      imageWidth: 48,
    },
  );

  return async (pixels, turns) => {
    const image = turned(normalizeInputToRgb(pixels), turns);
    const lines: RecognizedLine[] = [];
    for (const box of (await detector.run(image)).filter(runsAcross)) {
      // One box at a time: given several, paddleocr pads each to the widest.
      const [read] = await recognizer.run(image, [box]);
      if (read && read.confidence >= LEAST_CONFIDENCE) lines.push(toLine(read.text, box));
    }
    return { lines };
  };
}
