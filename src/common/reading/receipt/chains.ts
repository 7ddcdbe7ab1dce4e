import { fold } from '../../utils/fold';
import { toLooseKey, withoutLookalikes } from '../businessNames';
import { best } from '../evidence';
import chainNames from './chainNames.generated.json';

/** Each chain's name by its loose key. */
const CHAINS: Record<string, string | undefined> = chainNames;
/** Listed when first needed. */
let chainKeys: string[] | undefined;
const MOST_WORDS = 4;
/** Pairs of a letter and what engines take it for, in either case. */
const CONFUSIONS =
  /[MW][NH]|N[HM]|HN|[ODQC][ODQC]|[UVWY][UV]|[IT][IT]|E[FC]|FE|B[8E]|S5|G[6CQ]|R[AH]/;
const CONFUSION_COST = 0.4;
const SURVEY_SITE =
  /\b(?:WWW)?(?:TELL|TALKTO|MY)?(\w{4,}?)(?:LISTENS|FEEDBACK|SURVEY|CARES|VISIT)?(?= COM\b)/g;

/** The number of edits from one key to the other, where a usual confusion counts for less. */
function measureMisreading(meant: string, read: readonly string[], most: number): number {
  let costs = [0, ...read.map((_, at) => at + 1)];
  for (const letter of meant) {
    if (costs.every((cost) => cost > most)) return Infinity;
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
  const near = (chainKeys ??= Object.keys(CHAINS)).filter(
    (it) => Math.abs(it.length - key.length) <= most && (it.startsWith(start) || it.endsWith(end)),
  );
  const rate = (meant: string): number => -measureMisreading(meant, Array.from(key), most);
  const nearest = best(near, rate);
  return nearest && -rate(nearest) <= most ? CHAINS[nearest] : undefined;
}

/** The chains that plain words name in full, or in a web address such as `tellacme.com`. */
export function findNamedChains(words: string): string[] {
  const marked = words.replace(SURVEY_SITE, '$1').replace(/\b\d\d\w*/g, '#');
  const keys = withoutLookalikes(fold(marked).toUpperCase()).split(' ');
  return keys.flatMap((_, at) => {
    let [run, longest]: [string, string?] = [''];
    for (const key of keys.slice(at, at + MOST_WORDS))
      if ((run += key).length > 2) longest = CHAINS[run] ?? longest;
    return longest ?? [];
  });
}
