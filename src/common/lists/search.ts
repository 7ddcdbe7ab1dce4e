import type { ListEntry } from '../capture/docTypes';

export interface Matches {
  /** The best matches, best first. */
  entries: ListEntry[];
  total: number;
}

export interface ListSearch {
  find(value: string): ListEntry | undefined;
  search(query: string, most: number): Matches;
}

/** Drops what people leave out when they search: case, accents and punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u2010-\u201f!-/:-@[-`{-~]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Searches by number or name: every word of the query must occur, in any order. */
export function createListSearch(list: readonly ListEntry[]): ListSearch {
  // Built at the first search, so that opening a form costs nothing.
  let keys: string[] | undefined;

  function search(query: string, most: number): Matches {
    const wanted = fold(query);
    if (!wanted) return { entries: list.slice(0, most), total: list.length };
    keys ??= list.map(({ value, label = '' }) => ` ${fold(value)}\n ${fold(label)}`);

    const words = wanted.split(' ');
    const [whole, start] = [` ${wanted}\n`, ` ${wanted}`];
    const exact: ListEntry[] = [];
    const atWordStart: ListEntry[] = [];
    const inside: ListEntry[] = [];
    let total = 0;
    keys.forEach((key, index) => {
      const entry = list[index];
      if (!entry || !words.every((word) => key.includes(word))) return;
      total++;
      const rank = key.startsWith(whole) ? exact : key.includes(start) ? atWordStart : inside;
      if (rank.length < most) rank.push(entry);
    });
    return { entries: [...exact, ...atWordStart, ...inside].slice(0, most), total };
  }

  return { search, find: (value) => list.find((entry) => entry.value === value) };
}
