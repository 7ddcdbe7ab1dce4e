// In place of paddleocr's RecognitionService, which pads every line to the widest, drops most
// spaces and answers with Chinese characters for smudges.
import type * as Ort from 'onnxruntime-web';
import type { Image } from 'paddleocr';

export interface LineReading {
  text: string;
  /** For each character, its place along the line from 0 to 1. */
  centres: number[];
  /** 0 to 1, on average and for the most doubtful character. */
  confidence: number;
  leastConfidence: number;
}

const HEIGHT = 48;
const BLANK = 0;
/** The model was trained mostly on text without spaces, so a faint one is real. */
const LEAST_SPACE_CHANCE = 0.15;
/** A heading with a character below this is read again in wider print, which suits logos. */
const DOUBTFUL = 0.55;
const FAR_EASTERN = /[\u2e80-\ufe4f]/;

/** The model often loses the digit that follows a card's mask, and finds it in wider print. */
const SHORT_OF_A_DIGIT = /[*#x×]{3} ?\d{2,3}(?!\d)/i;

/** Greedy CTC decoding: the likeliest character at each step, less blanks and repeats. */
function decode(chances: Float32Array, alphabet: string[], allowed: number[]): LineReading {
  const space = alphabet.length - 1;
  let [text, sure, letters, previous] = ['', 0, 0, BLANK];
  let leastConfidence = 1;
  const centres: number[] = [];
  for (let step = 0; step < chances.length; step += alphabet.length) {
    const chance = (index: number): number => chances[step + index] ?? 0;
    let pick = allowed.reduce((top, index) => (chance(index) > chance(top) ? index : top), BLANK);
    if (pick === BLANK && chance(space) > LEAST_SPACE_CHANCE) pick = space;
    const isSpareSpace = pick === space && (text === '' || text.endsWith(' '));
    if (pick !== previous && !isSpareSpace) text += alphabet[pick];
    while (centres.length < text.length)
      centres.push((step + alphabet.length / 2) / chances.length);
    if (pick !== previous && pick !== BLANK && pick !== space) {
      sure += chance(pick);
      leastConfidence = Math.min(leastConfidence, chance(pick));
      letters++;
    }
    previous = pick;
  }
  text = text.trimEnd();
  return {
    text,
    centres: centres.slice(0, text.length),
    confidence: letters && sure / letters,
    leastConfidence,
  };
}

export async function createLineReader(
  ort: typeof Ort,
  model: ArrayBuffer,
  characters: string,
): Promise<(line: Image, isAtTop: boolean) => Promise<LineReading>> {
  const session = await ort.InferenceSession.create(model);
  const alphabet = ['', ...characters.split('\n'), ' '];
  const allowed = alphabet.flatMap((character, index) =>
    FAR_EASTERN.test(character) ? [] : index,
  );

  async function read(line: Image, stretch: number): Promise<LineReading> {
    const width = Math.max(HEIGHT / 2, Math.ceil((stretch * HEIGHT * line.width) / line.height));
    const input = line.resize({ width, height: HEIGHT }).tensor({
      mean_values: [127.5, 127.5, 127.5],
      norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
      channel_order: 'bgr',
    });
    const outputs = await session.run({
      x: new ort.Tensor('float32', input, [1, 3, HEIGHT, width]),
    });
    return decode(Object.values(outputs)[0]?.data as Float32Array, alphabet, allowed);
  }

  return async (line, isAtTop) => {
    const reading = await read(line, 1);
    const isShort = SHORT_OF_A_DIGIT.test(reading.text);
    if (!isShort && !(isAtTop && reading.leastConfidence < DOUBTFUL)) return reading;
    const wider = await read(line, 1.5);
    return isShort || wider.confidence > reading.confidence ? wider : reading;
  };
}
