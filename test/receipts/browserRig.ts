import { createOcr } from '../../src/common/platform/ocr/ocr.web';
import { recognizeUpright } from '../../src/common/reading';
import { readReceipt } from './readReceipt';

// The page's half of e2e/ocrEngine.spec.ts.
const ocr = createOcr();

async function suggest(base64: string, today: string) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const uri = URL.createObjectURL(new Blob([bytes]));
  const page = await recognizeUpright((turns) => ocr.read({ uri }, turns));
  return readReceipt([page], { locale: 'en-US', today });
}

Object.assign(globalThis, { suggest });
