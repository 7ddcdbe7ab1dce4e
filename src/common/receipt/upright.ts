import type { QuarterTurns } from '../platform/types';
import type { RecognizedPage } from './types';

const TURNS: readonly QuarterTurns[] = [0, 1, 3, 2];
const ENOUGH_SIGNS = 3;
// What nearly every receipt prints, and junk from a page the wrong way up does not.
const SIGNS =
  /total|tax|cash|change|card|visa|debit|credit|thank|receipt|date|amount|sale|store|order|price|\d[.,]\d\d\b|\d\/\d\d?\/\d\d/gi;

function legibility(page: RecognizedPage): number {
  return page.lines.reduce((sum, line) => sum + (line.text.match(SIGNS)?.length ?? 0), 0);
}

/** Reads a page, turning it until it reads like a receipt. Failing that, the best reading wins. */
export async function recognizeUpright(
  read: (turns: QuarterTurns) => Promise<RecognizedPage>,
): Promise<RecognizedPage> {
  let best: RecognizedPage | undefined;
  for (const turns of TURNS) {
    const page = await read(turns);
    if (!best || legibility(page) > legibility(best)) best = page;
    if (legibility(best) >= ENOUGH_SIGNS) break;
  }
  return best ?? { lines: [] };
}
