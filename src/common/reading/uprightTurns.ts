import type { QuarterTurns } from '../interfaces/platform';
import type { RecognizedPage } from '../interfaces/recognizedText';
import { readsLikePaper } from './upright';

/** Of the characters, the share that must run one way. */
const LEAST_AGREEMENT = 0.75;

/**
 * The quarter turns clockwise that put a picture's text upright: 0 in doubt. The browser's engine
 * is given the picture turned; a phone's reads it as it lies, and its corners show the way.
 */
export function findUprightTurns(page: RecognizedPage): QuarterTurns {
  if (!readsLikePaper(page)) return 0;
  const characters = [0, 0, 0, 0];
  for (const { text, corners: [from, to] = [] } of page.lines) {
    const angle = from && to ? Math.atan2(to[1] - from[1], to[0] - from[0]) : 0;
    const turns = (4 + (page.turns ?? 0) - Math.round(angle / (Math.PI / 2))) % 4;
    characters[turns]! += text.length;
  }
  const all = characters.reduce((sum, count) => sum + count);
  const agreed = characters.findIndex((count) => count >= LEAST_AGREEMENT * all);
  return Math.max(0, agreed) as QuarterTurns;
}
