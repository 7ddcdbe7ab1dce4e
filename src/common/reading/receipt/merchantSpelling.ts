import { fold } from '../../utils/fold';
import { findBusinessName, toLooseKey, toNameKey } from '../businessNames';
import type { Row } from '../rows';
import { oneEditApart } from '../text';
import { findMisreadChain } from './chains';
import type { PrintedName } from './merchantHeader';

const SHORTEST_MENDED = 6;
const USUAL_CONFIDENCE = 0.8;
const CLEAR_PRINT = 0.97;

/** How sure the engine was of a name's lines, where it says. */
function findConfidence({ name, rows }: PrintedName): number | undefined {
  const confidences = rows
    .flatMap(({ pieces }) => pieces)
    .filter(({ text }) => toLooseKey(name).includes(toLooseKey(findBusinessName(text) ?? text)))
    .flatMap(({ line }) => line.leastConfidence ?? []);
  return confidences.length > 0 ? Math.min(...confidences) : undefined;
}

/** How many edits may make a name a chain's. Below 1, only the usual confusions do. */
function countEditsAllowed(
  name: string,
  confidence: number | undefined,
  isRepeated: boolean,
): number {
  const spare = toLooseKey(name).length - 3;
  if (confidence !== undefined && confidence > CLEAR_PRINT) return 0;
  if (confidence === undefined || isRepeated) return Math.min(0.9, 0.15 * spare);
  return spare * (confidence > USUAL_CONFIDENCE ? 0.25 : 0.33);
}

/** A logo is misread more often than plain print, so another spelling corrects one letter of it. */
function mendLetter(name: string, spelling: string): string | undefined {
  const letters = Array.from(name.matchAll(/[a-z0-9]/gi));
  const [key, meant] = [letters.join('').toUpperCase(), spelling.slice(0, letters.length)];
  if (meant.length < Math.max(key.length, SHORTEST_MENDED) || !oneEditApart(key, meant)) return;
  const at = Array.from(key).findIndex((letter, place) => letter !== meant[place]);
  const [{ 0: misread, index }, letter] = [letters[at]!, meant.charAt(at)];
  if (at === key.length - 1 || /\d/.test(letter)) return;
  const cased = /[a-z]/.test(misread) ? letter.toLowerCase() : letter;
  return name.slice(0, index) + cased + name.slice(index + 1);
}

/** The name as it was meant, by the list of chains, a web address or a surer line. */
export function respell(
  printed: PrintedName,
  sites: string[],
  rows: readonly Row[],
  isRepeated: boolean,
): PrintedName {
  const { name } = printed;
  const confidence = findConfidence(printed);
  const chain = findMisreadChain(name, countEditsAllowed(name, confidence, isRepeated));
  if (chain) {
    const isAsPrinted = toNameKey(fold(chain)) === toNameKey(fold(name));
    return { ...printed, name: isAsPrinted ? name : chain, clues: { chain: true } };
  }
  const surer = rows
    .flatMap(({ pieces }) => pieces)
    .filter(({ line }) => !isRepeated && (line.leastConfidence ?? 0) > (confidence ?? 1))
    .map(({ text }) => toNameKey(text));
  const mended = [...sites, ...surer].map((spelling) => mendLetter(name, spelling)).find(Boolean);
  // Most names are right down to a confidence of a half, and few below.
  const doubt = mended ? 0 : 4 * (1 - (confidence ?? USUAL_CONFIDENCE)) ** 3;
  return { ...printed, name: mended ?? name, clues: { doubt } };
}
