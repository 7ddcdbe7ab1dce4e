// In place of paddleocr's RecognitionService, which pads every line to the widest, drops most
// spaces and answers with Chinese characters for smudges.
import type * as Ort from 'onnxruntime-web';
import type { Image } from 'paddleocr';
import { clamp } from '../../utils/statistics';
import { createLineDecoder, type LineReading } from './decodeLine.web';
import { measureStrokeDensity } from './strokeDensity.web';
import { whitenPaper } from './whitenPaper.web';

const HEIGHT = 48;
/**
 * The model gives six steps to a length of one height, and a character needs two. So print with
 * more strokes than the first of these to that length is widened. Print with fewer than the second
 * is narrowed, which saves the time again.
 */
const DENSE_PRINT = 3.7;
const WIDE_PRINT = 3;
const MOST_STRETCH = 1.5;
const LEAST_STRETCH = 0.9;
/** A heading with a character below this is read again in wider print, which suits logos. */
const DOUBTFUL = 0.55;

/** The model often loses the digit that follows a card's mask, and finds it in wider print. */
const SHORT_OF_A_DIGIT = /[*#x×]{3} ?\d{2,3}(?!\d)/i;

function chooseStretch(density: number): number {
  return clamp(density / clamp(density, WIDE_PRINT, DENSE_PRINT), LEAST_STRETCH, MOST_STRETCH);
}

/** Only dense print is whitened. It is sharp, whereas blurred print would lose its faint strokes. */
function toInput(line: Image, isDense: boolean): Float32Array {
  if (!isDense) {
    return line.tensor({
      mean_values: [127.5, 127.5, 127.5],
      norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
      channel_order: 'bgr',
    });
  }
  const grey = whitenPaper(line.data, line.width);
  const input = new Float32Array(3 * grey.length);
  for (const channel of [0, 1, 2]) input.set(grey, channel * grey.length);
  return input;
}

export async function createLineReader(
  ort: typeof Ort,
  model: ArrayBuffer,
  characters: string,
): Promise<(line: Image, isAtTop: boolean) => Promise<LineReading>> {
  const session = await ort.InferenceSession.create(model);
  const decode = createLineDecoder(characters);

  async function read(line: Image, stretch: number, isDense: boolean): Promise<LineReading> {
    const width = Math.max(HEIGHT / 2, Math.ceil((stretch * HEIGHT * line.width) / line.height));
    const input = toInput(line.resize({ width, height: HEIGHT }), isDense);
    const outputs = await session.run({
      x: new ort.Tensor('float32', input, [1, 3, HEIGHT, width]),
    });
    return decode(Object.values(outputs)[0]?.data as Float32Array);
  }

  return async (line, isAtTop) => {
    const density = measureStrokeDensity(line.data, line.width);
    const isDense = density > DENSE_PRINT;
    const reading = await read(line, chooseStretch(density), isDense);
    const isShort = SHORT_OF_A_DIGIT.test(reading.text);
    if (!isShort && !(isAtTop && reading.leastConfidence < DOUBTFUL)) return reading;
    const wider = await read(line, MOST_STRETCH, isDense);
    return isShort || wider.confidence > reading.confidence ? wider : reading;
  };
}
