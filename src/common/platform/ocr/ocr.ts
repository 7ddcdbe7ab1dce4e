import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import type { RecognizedLine } from '../../interfaces/recognizedText';
import { toJpeg } from '../pictures/images';
import type { JpegSize } from '../../interfaces/pictures';
import type { Ocr } from '../../interfaces/platform';

const READING_SIZE: JpegSize = { longEdgePx: 3000, quality: 0.9 };

/** Spreads each word's characters evenly over its place on the line. Undefined if one has none. */
function placeCharacters({ text, elements, cornerPoints }: TextLine): number[] | undefined {
  if (!cornerPoints || elements.map((word) => word.text).join(' ') !== text) return undefined;
  const [from, to] = cornerPoints;
  const [across, down] = [to.x - from.x, to.y - from.y];
  const centres = elements.flatMap((word) => {
    const [left = NaN, right = NaN] = (word.cornerPoints ?? []).map(
      ({ x, y }) => ((x - from.x) * across + (y - from.y) * down) / (across ** 2 + down ** 2),
    );
    const { length } = word.text;
    // One more for the space that follows.
    return Array.from(
      { length: length + 1 },
      (_, at) => left + ((right - left) * (at + 0.5)) / length,
    );
  });
  return centres.every(Number.isFinite) ? centres.slice(0, text.length) : undefined;
}

/** A line with no position cannot be placed in a row, so it is left out. */
function placedLine(line: TextLine): RecognizedLine[] {
  const { text, frame, cornerPoints } = line;
  if (!frame) return [];
  const corners = cornerPoints?.map(({ x, y }) => [x, y] as const);
  const box = [frame.left, frame.top, frame.width, frame.height] as const;
  return [{ text, box, corners, centres: placeCharacters(line) }];
}

export function createOcr(): Ocr {
  return {
    async read(picture, turns) {
      // Always a fresh copy: on iOS the library hands ML Kit a missing or damaged file unchecked.
      const copy = await toJpeg(picture.uri, READING_SIZE, turns);
      try {
        const { blocks } = await TextRecognition.recognize(copy.uri);
        const lines = blocks.flatMap((block) => block.lines).flatMap(placedLine);
        return { lines, width: copy.widthPx, height: copy.heightPx };
      } finally {
        copy.release();
      }
    },
  };
}
