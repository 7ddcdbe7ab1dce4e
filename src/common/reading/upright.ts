import { hasCardNumber } from '../model/cardNumbers';
import type { QuarterTurns } from '../interfaces/platform';
import { clamp, sum } from '../utils/statistics';
import { tidy } from './text';
import { measureAngle } from './tilt';
import type { RecognizedLine, RecognizedPage } from '../interfaces/recognizedText';

// Sideways first: a phone held flat over paper often guesses a quarter turn wrong.
const OTHER_TURNS: readonly QuarterTurns[] = [1, 3, 2];
const ENOUGH_LEGIBILITY = 7;
/** With less, a page may be junk. */
const LEAST_LEGIBILITY = 4;
/** Of the characters, the share that must run one way. */
const LEAST_AGREEMENT = 0.75;
// What nearly every paper prints. Junk from a page the wrong way up has stray figures, but no words.
const WORDS =
  /total|tax|cash|change|card|visa|debit|credit|thank|receipt|date|amount|sale|store|order|price|invoice|ticket|ship|deliver|customer|description|quantity|qty|terms|page|payment/gi;
const FIGURES = /\d[.,]\d\d\b|\d\/\d\d?\/\d\d/g;

function legibility({ lines }: RecognizedPage): number {
  const text = lines.map((line) => tidy(line.text)).join('|');
  const words = text.match(WORDS)?.length ?? 0;
  const figures = text.match(FIGURES)?.length ?? 0;
  // A card number must reach the check for one, however little else the page says.
  return 2 * words + figures + (hasCardNumber(text) ? 3 : 0);
}

/**
 * Reads a page, turning it until it reads like a paper. Failing that, the best reading wins.
 * It rejects if any turn fails, since a card number may show in that turn alone.
 */
export async function recognizeUpright(
  read: (turns: QuarterTurns) => Promise<RecognizedPage>,
): Promise<RecognizedPage> {
  let best = await read(0);
  for (const turns of OTHER_TURNS) {
    if (legibility(best) >= ENOUGH_LEGIBILITY) break;
    const page = await read(turns);
    if (legibility(page) > legibility(best)) best = { ...page, turns };
  }
  return best;
}

/**
 * The quarter turns clockwise that put a picture's text upright: 0 in doubt. The browser's engine
 * is given the picture turned; a phone's reads it as it lies, and its corners show the way.
 */
export function findUprightTurns(page: RecognizedPage): QuarterTurns {
  if (legibility(page) < LEAST_LEGIBILITY) return 0;
  const characters = [0, 0, 0, 0];
  for (const { text, corners } of page.lines) {
    const turns = (4 + (page.turns ?? 0) - Math.round(measureAngle(corners) / (Math.PI / 2))) % 4;
    characters[turns]! += text.length;
  }
  const agreed = characters.findIndex((count) => count >= LEAST_AGREEMENT * sum(characters));
  return Math.max(0, agreed) as QuarterTurns;
}

/** Where a box lies on the unturned picture, in fractions of its width and height. */
export function onPage(
  box: RecognizedLine['box'],
  page: RecognizedPage,
): [number, number, number, number] {
  const extent = (axis: 0 | 1): number =>
    page.lines.reduce((most, line) => Math.max(most, line.box[axis] + line.box[axis ? 3 : 2]), 1);
  const [across, down] = [page.width ?? extent(0), page.height ?? extent(1)];
  const within = (share: number): number => clamp(share, 0, 1);
  let [left, top] = [within(box[0] / across), within(box[1] / down)];
  let [right, bottom] = [within((box[0] + box[2]) / across), within((box[1] + box[3]) / down)];
  for (let turn = 0; turn < (page.turns ?? 0); turn++) {
    [left, top, right, bottom] = [top, 1 - right, bottom, 1 - left];
  }
  return [left, top, right - left, bottom - top];
}
