import { hasCardNumber } from '../model/cardNumbers';
import type { QuarterTurns } from '../interfaces/platform';
import { tidy } from './text';
import type { RecognizedPage } from '../interfaces/recognizedText';

// Sideways first: a phone held flat over paper often guesses a quarter turn wrong.
const OTHER_TURNS: readonly QuarterTurns[] = [1, 3, 2];
const ENOUGH_LEGIBILITY = 7;
// What nearly every receipt prints. Junk from a page the wrong way up has stray figures, but no words.
const WORDS =
  /total|tax|cash|change|card|visa|debit|credit|thank|receipt|date|amount|sale|store|order|price/gi;
const FIGURES = /\d[.,]\d\d\b|\d\/\d\d?\/\d\d/g;

function legibility({ lines }: RecognizedPage): number {
  const text = lines.map((line) => tidy(line.text)).join('|');
  const words = text.match(WORDS)?.length ?? 0;
  const figures = text.match(FIGURES)?.length ?? 0;
  // A card number must reach the check for one, however little else the page says.
  return 2 * words + figures + (hasCardNumber(text) ? 3 : 0);
}

/**
 * Reads a page, turning it until it reads like a receipt. Failing that, the best reading wins.
 * It rejects if any turn fails, since a card number may show in that turn alone.
 */
export async function recognizeUpright(
  read: (turns: QuarterTurns) => Promise<RecognizedPage>,
): Promise<RecognizedPage> {
  let best = await read(0);
  for (const turns of OTHER_TURNS) {
    if (legibility(best) >= ENOUGH_LEGIBILITY) break;
    const page = await read(turns);
    if (legibility(page) > legibility(best)) best = page;
  }
  return best;
}
