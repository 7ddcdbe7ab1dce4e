import { searchForm } from '../../../src/common/model/pickListSearch';

/** A card has room for about so many letters, and a bank cuts a longer name short. */
const SHORTEST_CUT_NAME = 19;

function splitName(name: string): string[] {
  return searchForm(name.replace(/[,/.-]/g, ' '))
    .split(' ')
    .filter(Boolean);
}

const sortLetters = (words: string[]): string => [...words].sort().join('');

/** Whether each word of the shorter name is a word of the longer, or its initial. */
function isShorterForm(onCard: string[], listed: string[]): boolean {
  const cutWord = onCard.join(' ').length >= SHORTEST_CUT_NAME ? onCard.at(-1) : undefined;
  const abbreviates = (short: string, long: string): boolean =>
    (short.length === 1 || short === cutWord) && long.startsWith(short);
  const [shorter, longer] = onCard.length <= listed.length ? [onCard, listed] : [listed, onCard];
  const left = longer.filter((word) => !shorter.includes(word));
  const abbreviated = shorter.filter((word) => !longer.includes(word));
  const takeMatch = (word: string): boolean => {
    const at = left.findIndex((other) => abbreviates(word, other) || abbreviates(other, word));
    return at >= 0 && left.splice(at, 1).length > 0;
  };
  return shorter.length > 1 && abbreviated.every(takeMatch);
}

/**
 * Returns a search for people by a name as banks write it: without accents, surname first, with or
 * without a middle name, or cut short. Those whose whole name it is leave out any others.
 */
export function indexByName<Person extends { displayName: string }>(
  people: Person[],
): (cardName: string) => Person[] {
  const byWord = new Map<string, { person: Person; words: string[] }[]>();
  for (const person of people) {
    const words = splitName(person.displayName);
    for (const word of new Set(words.filter(({ length }) => length > 1))) {
      if (!byWord.get(word)?.push({ person, words })) byWord.set(word, [{ person, words }]);
    }
  }
  return (cardName) => {
    const onCard = splitName(cardName);
    const near = onCard.flatMap((word) => byWord.get(word) ?? []);
    const whole = near.filter(
      ({ words }) =>
        sortLetters(words) === sortLetters(onCard) || words.join('') === onCard.join(''),
    );
    const found =
      whole.length > 0 ? whole : near.filter(({ words }) => isShorterForm(onCard, words));
    return [...new Set(found.map(({ person }) => person))];
  };
}
