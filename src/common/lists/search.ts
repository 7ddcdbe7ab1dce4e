import type { ListEntry } from '../capture/docTypes';

export interface Matches {
  /** The best matches, best first. */
  entries: ListEntry[];
  total: number;
}

export interface ListSearch {
  find(value: string): ListEntry | undefined;
  /** Builds the index now, which the first search would otherwise wait for. */
  prepare(): void;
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
  // Built when first needed, so that opening a form costs nothing.
  let built: string[] | undefined;
  const keys = (): string[] =>
    (built ??= list.map(({ value, label = '' }) => ` ${fold(value)}\n ${fold(label)}`));

  function search(query: string, most: number): Matches {
    const wanted = fold(query);
    if (!wanted) return { entries: list.slice(0, most), total: list.length };

    const words = wanted.split(' ');
    const [whole, start] = [` ${wanted}\n`, ` ${wanted}`];
    const exact: ListEntry[] = [];
    const atWordStart: ListEntry[] = [];
    const inside: ListEntry[] = [];
    let total = 0;
    keys().forEach((key, index) => {
      const entry = list[index];
      if (!entry || !words.every((word) => key.includes(word))) return;
      total++;
      const rank = key.startsWith(whole) ? exact : key.includes(start) ? atWordStart : inside;
      if (rank.length < most) rank.push(entry);
    });
    return { entries: [...exact, ...atWordStart, ...inside].slice(0, most), total };
  }

  return { prepare: keys, search, find: (value) => list.find((entry) => entry.value === value) };
}
