import { fold } from '../../utils/fold';
import { findBusinessName, toLooseKey, toNameKey } from '../businessNames';
import { isOnlyTrade } from '../businessWords';
import type { Row } from '../rows';
import { oneEditApart } from '../text';
import { findMisreadChain } from './chains';
import type { Clues } from './chances';

/** A name as it is printed in one place, and the rows that it covers. */
export interface PrintedName {
  name: string;
  rows: readonly Row[];
  clues: Clues;
}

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
  // `Family Restaurant` makes no name more like a chain's, so it earns no edit.
  const own = name.replace(/\S+/g, (word) => (isOnlyTrade(word) ? '' : word));
  const spare = toLooseKey(own).length - 3;
  if (confidence !== undefined && confidence > CLEAR_PRINT) return 0;
  if (confidence === undefined || isRepeated)
    return Math.min(0.9, 0.15 * (toLooseKey(name).length - 3));
  return spare * (confidence > USUAL_CONFIDENCE ? 0.25 : 0.33);
}

/** A logo is misread more often than plain print, so another spelling corrects one letter of it. */
function mendLetter(name: string, spellings: readonly string[]): string | undefined {
  const letters = Array.from(name.matchAll(/[a-z0-9]/gi));
  const key = letters.join('').toUpperCase();
  if (key.length < SHORTEST_MENDED) return;
  // An ornate initial is not read at all, which leaves the name in lower case.
  const whole = /^[a-z]/.test(name) && spellings.find((it) => it.startsWith(key, 1));
  if (whole) return whole.charAt(0) + name;
  const last = key.length - 1;
  const meant = spellings.find(
    (it) => it[last] === key[last] && oneEditApart(key, it.slice(0, key.length)),
  );
  const misread = meant && letters.find((_, at) => key[at] !== meant[at]);
  if (!misread) return;
  const letter = meant.charAt(letters.indexOf(misread));
  const cased = /[a-z]/.test(misread[0]) ? letter.toLowerCase() : letter;
  return /\d/.test(letter)
    ? undefined
    : name.slice(0, misread.index) + cased + name.slice(misread.index + 1);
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
  const surer = (isRepeated || confidence === undefined ? [] : rows)
    .flatMap(({ pieces }) => pieces)
    .filter(
      ({ line, text }) =>
        (line.leastConfidence ?? 0) > confidence! && text.length >= SHORTEST_MENDED,
    )
    .map(({ text }) => toNameKey(text));
  const mended = mendLetter(name, [...sites, ...surer]);
  // Most names are right down to a confidence of a half, and few below.
  const doubt = mended ? 0 : 4 * (1 - (confidence ?? USUAL_CONFIDENCE)) ** 3;
  return { ...printed, name: mended ?? name, clues: { doubt } };
}
