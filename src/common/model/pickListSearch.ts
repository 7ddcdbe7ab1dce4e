import type { ListEntry } from './docTypes';
import { fold } from '../utils/fold';

export interface Matches {
  /** The best matches, best first. */
  entries: ListEntry[];
  total: number;
}

export interface ListSearch {
  find(value: string): ListEntry | undefined;
  /** The entry that typed text means, if it can mean only one. */
  resolve(typed: string, options?: { wholeNameOnly: boolean }): ListEntry | undefined;
  /** Builds the index now, which the first search would otherwise wait for. */
  prepare(): void;
  search(query: string, most: number): Matches;
}

/** Folds, and drops the punctuation that people leave out when they search. */
export function searchForm(text: string): string {
  return fold(text)
    .replace(/[!-/:-@[-`{-~]/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Recognition drops spaces, so "ACMETOOL" is "Acme Tool". */
export function nameForm(text: string): string {
  return searchForm(text).replace(/ /g, '');
}

/** With no spaces and no leading zeros: `J 0042` is `j42`. */
function compact(form: string): string {
  return form.replace(/ /g, '').replace(/(^|\D)0+(?=\d)/g, '$1');
}

/** `77204` can mean `77-204`, but `772-04` is another number. */
function groupsAgree(typed: string, value: string): boolean {
  const [mine = [], listed = []] = [typed, value].map((text) => fold(text).match(/\d+/g) ?? []);
  return mine.length <= 1 || mine.map(compact).join() === listed.map(compact).join();
}

/** Searches by number or name: every word of the query must occur, in any order. */
export function createListSearch(list: readonly ListEntry[]): ListSearch {
  // Built when first needed, so that opening a form costs nothing.
  let built: { keys: string[]; compactValues: string[] } | undefined;
  function index(): NonNullable<typeof built> {
    if (built) return built;
    const values = list.map(({ value }) => searchForm(value));
    const keys = list.map(({ label = '' }, at) => ` ${values[at]}\n ${searchForm(label)} `);
    return (built = { keys, compactValues: values.map(compact) });
  }

  const find: ListSearch['find'] = (value) => list.find((entry) => entry.value === value);

  function search(query: string, most: number): Matches {
    const wanted = searchForm(query);
    if (!wanted) return { entries: list.slice(0, most), total: list.length };

    const { keys, compactValues } = index();
    const words = wanted.split(' ');
    const [whole, start] = [compact(wanted), ` ${wanted}`];
    const exact: ListEntry[] = [];
    const atWordStart: ListEntry[] = [];
    const inside: ListEntry[] = [];
    let total = 0;
    keys.forEach((key, at) => {
      const entry = list[at];
      const isExact = compactValues[at] === whole;
      if (!entry || !(isExact || words.every((word) => key.includes(word)))) return;
      total++;
      const rank = isExact ? exact : key.includes(start) ? atWordStart : inside;
      if (rank.length < most) rank.push(entry);
    });
    return { entries: [...exact, ...atWordStart, ...inside].slice(0, most), total };
  }

  /** The closest kind of match decides. Part of a value is none: it may be a new job or vendor. */
  function meanings(typed: string, wanted: string, wholeNameOnly = false): ListEntry[] {
    const { keys, compactValues } = index();
    const whole = compact(wanted);
    const byValue = list.filter(
      ({ value }, at) => compactValues[at] === whole && groupsAgree(typed, value),
    );
    const sameSpelling = byValue.filter(({ value }) => fold(value) === fold(typed));
    if (byValue.length > 0) return sameSpelling.length > 0 ? sameSpelling : byValue;
    if (!/[^\d ]/.test(wanted)) return [];

    const [wholeName, words] = [`\n ${wanted} `, ` ${wanted} `];
    const byName = list.filter((_, at) => keys[at]?.endsWith(wholeName));
    if (byName.length > 0 || wholeNameOnly) return byName;
    // Words of a name mean its entry only if the search finds nothing else for them.
    const { entries } = search(wanted, 2);
    const isInName = ({ label = '' }: ListEntry): boolean =>
      ` ${searchForm(label)} `.includes(words);
    return entries.every(isInName) ? entries : [];
  }

  return {
    prepare: index,
    search,
    find,
    resolve(typed, options) {
      const wanted = searchForm(typed);
      const listed = typed.trim() ? find(typed.trim()) : undefined;
      if (listed || !wanted) return listed;
      const [first, ...others] = meanings(typed, wanted, options?.wholeNameOnly);
      return others.every(({ value }) => value === first?.value) ? first : undefined;
    },
  };
}
