import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import type { RecognizedLine } from '../../interfaces/recognizedText';
import { toJpeg } from '../pictures/images';
import type { JpegSize, Ocr } from '../../interfaces/platform';

const READING_SIZE: JpegSize = { longEdgePx: 3000, quality: 0.9 };

/** A line with no position cannot be placed in a row, so it is left out. */
function placedLine({ text, frame, cornerPoints }: TextLine): RecognizedLine[] {
  if (!frame) return [];
  const corners = cornerPoints?.map(({ x, y }) => [x, y] as const);
  return [{ text, box: [frame.left, frame.top, frame.width, frame.height], corners }];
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
