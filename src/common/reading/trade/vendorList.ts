import { flatMapWithPauses, forEachWithPauses, type Pausable } from '../../utils/pausable';
import type { ListEntry } from '../../model/docTypes';
import { fold } from '../../utils/fold';
import { isOnlyTrade } from '../businessWords';
import { oneEditApart } from '../text';
import { companyKey } from './companyNames';

const SHORTEST_PART = 5;
const SHORTEST_MISREAD = 9;

/** Each list's keys, in its order. */
const knownKeys = new WeakMap<readonly ListEntry[], string[]>();

/** The value of the one entry that is this name, or the name less the words for its trade. */
export function* listedValue(
  name: string,
  vendors: readonly ListEntry[],
): Pausable<string | undefined> {
  const key = companyKey(fold(name));
  const words = fold(name).split(' ');
  const shortForms = words.flatMap((_, at) =>
    at > 0 && isOnlyTrade(words.slice(at).join(' '))
      ? companyKey(words.slice(0, at).join(' '))
      : [],
  );
  const fits: ((listed: string) => boolean)[] = [
    (listed) => listed === key,
    (listed) =>
      key.length >= SHORTEST_MISREAD && listed.length === key.length && oneEditApart(listed, key),
    (listed) => shortForms.includes(listed),
    (listed) =>
      key.length >= SHORTEST_PART &&
      listed.startsWith(key) &&
      isOnlyTrade(listed.slice(key.length)),
  ];
  const keys =
    knownKeys.get(vendors) ??
    (yield* flatMapWithPauses(vendors, ({ value, label }) => companyKey(fold(label ?? value))));
  knownKeys.set(vendors, keys);
  const byFit = fits.map((): string[] => []);
  yield* forEachWithPauses(keys, (listed, at) => {
    if (listed) byFit[fits.findIndex((fit) => fit(listed))]?.push(vendors[at]!.value);
  });
  const closest = byFit.find((values) => values.length > 0);
  return closest?.length === 1 ? closest[0] : undefined;
}
