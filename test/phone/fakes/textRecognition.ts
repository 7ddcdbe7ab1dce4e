import { readFile } from 'node:fs/promises';
import type TextRecognition from '@react-native-ml-kit/text-recognition';
import { phone } from '../phone';
import { pathOfFileUri } from './cache';

export default {
  async recognize(url) {
    phone.picturesRead.push(await readFile(pathOfFileUri(url)));
    if (phone.textLines instanceof Error) throw phone.textLines;
    // A block for each line, as when a label and its amount stand far apart.
    const blocks = phone.textLines.map((line) => ({
      ...line,
      recognizedLanguages: [],
      lines: [{ elements: [], ...line, recognizedLanguages: [] }],
    }));
    return { text: blocks.map(({ text }) => text).join('\n'), blocks };
  },
} satisfies typeof TextRecognition;
