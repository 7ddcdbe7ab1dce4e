import type * as Ort from 'onnxruntime-web';
import {
  type Box,
  DetectionService,
  type Image,
  normalizeInputToRgb,
  type OrtModule,
} from 'paddleocr';
import { median } from '../../utils/statistics';
import type { RecognizedLine, RecognizedPage } from '../../interfaces/recognizedText';
import { joinTouchingBoxes } from './joinTouchingBoxes.web';
import { createLineReader } from './ocrLines.web';
import type { QuarterTurns } from '../../interfaces/platform';

export interface Models {
  detection: ArrayBuffer;
  recognition: ArrayBuffer;
  /** The recognition model's alphabet, one character a line. */
  characters: string;
}

export interface DecodedPicture {
  width: number;
  height: number;
  /** RGB or RGBA. */
  data: Uint8Array;
}

export type Engine = (pixels: DecodedPicture, turns: QuarterTurns) => Promise<RecognizedPage>;

// Looser than the defaults, which lose faint thermal print and clip the ends of lines.
const DETECTION = {
  channelOrder: 'bgr',
  limitType: 'resize_long',
  boxScoreThreshold: 0.45,
  unclipRatio: 1.8,
} as const;
const USUAL_SIDE = 960;
const FINE_SIDE = 1600;
/** In the detector's pixels. Below this it merges rows and clips letters. */
const SMALLEST_LINE = 20;
const LEAST_CONFIDENCE = 0.5;
const HEADING_LINES = 6;

function turned(image: Image, turns: QuarterTurns): Image {
  if (turns === 1) return image.rotateClockwise();
  if (turns === 2) return image.rotate180();
  return turns === 3 ? image.rotateCounterClockwise() : image;
}

/** Skipping upright boxes makes a sideways page read as nothing, at the cost of detection alone. */
function runsAcross(box: Box): boolean {
  return box.height < box.width * 1.5;
}

function thickness({ height, points }: Box): number {
  return points ? Math.hypot(points[3].x - points[0].x, points[3].y - points[0].y) : height;
}

/** Detection costs by the pixel, so only small print, as on a long receipt, gets a finer look. */
async function detect(detector: DetectionService, image: Image): Promise<Box[]> {
  const at = async (maxSideLength: number): Promise<Box[]> =>
    (await detector.run(image, { maxSideLength })).filter(runsAcross);
  const boxes = await at(USUAL_SIDE);
  const side = Math.max(image.width, image.height);
  const lineHeight = ((median(boxes.map(thickness)) ?? Infinity) * USUAL_SIDE) / side;
  return lineHeight < SMALLEST_LINE && side > USUAL_SIDE ? at(FINE_SIDE) : boxes;
}

function placeLine({ x, y, width, height, points }: Box): Pick<RecognizedLine, 'box' | 'corners'> {
  return { box: [x, y, width, height], corners: points?.map((at) => [at.x, at.y]) };
}

/** PP-OCRv4 on ONNX Runtime. It needs no DOM, so the scoring script runs the same code. */
export async function createEngine(ort: typeof Ort, models: Models): Promise<Engine> {
  // paddleocr declares its own copy of the runtime's types, which the real ones do not fit.
  const runtime = ort as unknown as OrtModule;
  const detection = await runtime.InferenceSession.create(models.detection);
  const detector = new DetectionService(runtime, detection, DETECTION);
  const readLine = await createLineReader(ort, models.recognition, models.characters);

  return async (pixels, turns) => {
    const image = turned(normalizeInputToRgb(pixels), turns);
    const lines: RecognizedLine[] = [];
    const boxes = joinTouchingBoxes(await detect(detector, image)).sort((a, b) => a.y - b.y);
    for (const [at, box] of boxes.entries()) {
      const reading = await readLine(
        box.points ? image.cropRotated(box.points) : image.crop(box),
        at < HEADING_LINES,
      );
      if (reading.confidence >= LEAST_CONFIDENCE) lines.push({ ...reading, ...placeLine(box) });
    }
    return { lines, width: image.width, height: image.height };
  };
}
