import { toLooseKey } from '../businessNames';
import { best } from '../evidence';
import { toPlainWords } from '../text';
import chainNames from './chainNames.generated.json';

/** Each chain's name by its loose key. */
const CHAINS: Record<string, string | undefined> = chainNames;
const KEYS = Object.keys(CHAINS);
const MOST_WORDS = 4;
/** Pairs of a letter and what engines take it for, in either case. */
const CONFUSIONS =
  /[MW][NH]|N[HM]|HN|[ODQC][ODQC]|[UVWY][UV]|[IT][IT]|E[FC]|FE|B[8E]|S5|G[6CQ]|R[AH]/;
const CONFUSION_COST = 0.4;
const SURVEY_SITE = /^(?:WWW)?(?:TELL|TALKTO|MY)?(.{4,}?)(?:LISTENS|FEEDBACK|SURVEY|CARES|VISIT)?$/;

/** The number of edits from one key to the other, where a usual confusion counts for less. */
function measureMisreading(meant: string, read: readonly string[], most: number): number {
  let costs = [0, ...read.map((_, at) => at + 1)];
  for (const letter of meant) {
    if (Math.min(...costs) > most) return Infinity;
    const next = [costs[0]! + 1];
    read.forEach((seen, at) => {
      const swap = seen === letter ? 0 : CONFUSIONS.test(letter + seen) ? CONFUSION_COST : 1;
      next.push(Math.min(costs[at]! + swap, costs[at + 1]! + 1, next[at]! + 1));
    });
    costs = next;
  }
  return costs[read.length]!;
}

/** The chain that this name is, or is the nearest misreading of within `most` edits. */
export function findMisreadChain(name: string, most: number): string | undefined {
  const key = toLooseKey(name);
  if (CHAINS[key] || most < CONFUSION_COST) return CHAINS[key];
  const [start, end] = [key.slice(0, 2), key.slice(-2)];
  const near = KEYS.filter(
    (meant) =>
      Math.abs(meant.length - key.length) <= most &&
      (meant.startsWith(start) || meant.endsWith(end)),
  );
  const rate = (meant: string): number => -measureMisreading(meant, Array.from(key), most);
  const nearest = best(near, rate);
  return nearest && -rate(nearest) <= most ? CHAINS[nearest] : undefined;
}

/** The chains that a line names in whole words, or in a web address such as `tellacme.com`. */
export function findNamedChains(text: string): string[] {
  const keys = toPlainWords(text)
    .split(' ')
    .map((word, at, words) => (words[at + 1] === 'COM' ? word.replace(SURVEY_SITE, '$1') : word))
    .map((word) => (/^\d\d/.test(word) ? '#' : toLooseKey(word)));
  return keys.flatMap((_, at) => {
    const runs = keys.slice(at, at + MOST_WORDS).map((_, more) => keys.slice(at, at + more + 1));
    return runs.flatMap((run) => (run.join('').length > 2 && CHAINS[run.join('')]) || []).slice(-1);
  });
}
